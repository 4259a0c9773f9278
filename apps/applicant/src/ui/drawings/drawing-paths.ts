interface DrawingLayers {
  /** Closed outlines filled with the page colour, from back to front. */
  shapes: string[];
  faintLines: string;
  lines: string;
  accentLines: string;
}

const card = 'M13 14h70a2 2 0 0 1 2 2v40a2 2 0 0 1-2 2H13a2 2 0 0 1-2-2V16a2 2 0 0 1 2-2z';
const viewfinder = 'M5 17V8h9M82 8h9v9M91 55v9h-9M14 64H5v-9';
const sheet = 'M26 6h34l10 10v50H26z';
const sheetCorner = 'M60 6v10h10';

/** Outlines on a 96 × 72 grid. */
export const drawingPaths = {
  cardFront: {
    shapes: [card],
    faintLines: 'M45 39h32M45 45h24M45 51h32',
    lines:
      'M17 24h21v28H17zM27.5 30a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9M20 52c0-12 15-12 15 0M45 25h20M45 31h27',
    accentLines: viewfinder,
  },
  cardBack: {
    shapes: [card],
    faintLines: 'M56 21h22M56 27h14',
    lines:
      'M17 20h13v13H17zM22 25h3v3h-3zM36 20h13v13H36zM41 25h3v3h-3zM17 41h26M48 41h31M17 46.5h40M62 46.5h17M17 52h18M40 52h39',
    accentLines: viewfinder,
  },
  bill: {
    shapes: [sheet],
    faintLines: 'M33 46h30M33 52h30M33 58h14',
    lines: `${sheetCorner}M33 40h22M55 58h8`,
    accentLines: 'M32 23l10-9l10 9M35 21v12h14V21M40 33v-6h4v6',
  },
  permit: {
    shapes: ['M28 6h38a3 3 0 0 1 3 3v54a3 3 0 0 1-3 3H28z'],
    faintLines: 'M44 57h14',
    lines: 'M33 6v60M41 51h20',
    accentLines:
      'M51 17a12 12 0 1 0 0 24a12 12 0 1 0 0-24M39 29h24M51 17c-7 6-7 18 0 24c7-6 7-18 0-24',
  },
  certificate: {
    shapes: [sheet],
    faintLines: 'M33 46h30M33 52h12',
    lines: `${sheetCorner}M33 40h22M48 59c3-8 5-6 5-1c3-4 4 2 10-1`,
    accentLines: 'M39 14h6v6h6v6h-6v6h-6v-6h-6v-6h6z',
  },
  signature: {
    shapes: ['M8 20h74v42H8z', 'M64 44l2-9L84 9l7 5L73 40z'],
    faintLines: 'M15 54h60',
    lines: 'M66 35l7 5M80.5 14l7 5',
    accentLines:
      'M17 48c8-6 14-20 9-20c-6 0-3 26 2 20c3-4 5-10 7-8s-1 8 3 7s5-8 8-6s0 6 5 6c3 0 6-2 9-2',
  },
  ballotBox: {
    shapes: ['M22 40h52v27H22z', 'M27 29h42l9 11H18z', 'M36 35V5h24v30z'],
    faintLines: 'M6 67h10M80 67h10M41 28h14',
    lines: 'M32 35h32M39 48h18v10H39zM44 53h8',
    accentLines: 'M42 16l4.5 4.5l8-9.5M28 14l-5-3M27 21h-6M68 14l5-3M69 21h6',
  },
  codeMail: {
    shapes: ['M18 32l30-20l30 20v34H18z', 'M25 8h46v44H25z', 'M18 32l30 20l30-20v34H18z'],
    faintLines: 'M32 16h20M4 66h8M84 66h8',
    lines: 'M18 66l23-18.5M78 66L55 47.5',
    accentLines:
      'M30 23h36v11H30zM35.5 28.5h.1M40.5 28.5h.1M45.5 28.5h.1M50.5 28.5h.1M55.5 28.5h.1M60.5 28.5h.1',
  },
  interrupted: {
    shapes: [sheet, 'M68 38l16 28H52z'],
    faintLines: 'M33 32h28M33 40h22M33 48h16M10 66h10',
    lines: `${sheetCorner}M33 22h18`,
    accentLines: 'M68 49v8M68 61.5v.1',
  },
} satisfies Record<string, DrawingLayers>;

export type DrawingName = keyof typeof drawingPaths;

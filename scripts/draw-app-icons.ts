// Draws the images in apps/applicant/assets. Run it with `npx tsx scripts/draw-app-icons.ts`.
import { fileURLToPath } from 'node:url';
import { BALLOT_CHECK_PATH, BALLOT_OUTLINE_PATH, darkPalette, lightPalette } from '@voter/palette';
import sharp from 'sharp';

const ACCENT = lightPalette.accent;
const WHITE = lightPalette.onAccent;

const GRID_UNITS = 24;

interface IconDesign {
  sidePixels: number;
  /** The share of the image's side that the grid covers. */
  coverage: number;
  ink: string;
  check?: string;
  background?: string;
}

const designs: Record<string, IconDesign> = {
  icon: { sidePixels: 1024, coverage: 0.72, ink: WHITE, background: ACCENT },
  // Android's masks keep only a central circle of 61% of the side.
  'adaptive-icon': { sidePixels: 1024, coverage: 0.48, ink: WHITE },
  'notification-icon': { sidePixels: 96, coverage: 1, ink: WHITE },
  favicon: { sidePixels: 48, coverage: 0.86, ink: WHITE, background: ACCENT },
  splash: { sidePixels: 1024, coverage: 0.8, ink: lightPalette.text, check: ACCENT },
  'splash-dark': {
    sidePixels: 1024,
    coverage: 0.8,
    ink: darkPalette.text,
    check: darkPalette.accent,
  },
};

function drawIcon({ sidePixels, coverage, ink, check = ink }: IconDesign): string {
  const side = GRID_UNITS / coverage;
  const origin = (GRID_UNITS - side) / 2;
  const strokeWidth = sidePixels < 100 ? 2 : 1.3;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}"
      viewBox="${origin} ${origin} ${side} ${side}" fill="none" stroke-width="${strokeWidth}">
    <path d="${BALLOT_OUTLINE_PATH}" stroke="${ink}" />
    <path d="${BALLOT_CHECK_PATH}" stroke="${check}" />
  </svg>`;
}

for (const [name, design] of Object.entries(designs)) {
  const { background } = design;
  await sharp(Buffer.from(drawIcon(design)))
    .flatten(background ? { background } : false)
    .toFile(fileURLToPath(new URL(`../apps/applicant/assets/${name}.png`, import.meta.url)));
}

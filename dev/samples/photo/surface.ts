import { loadFont } from '../fonts';
import type { Random } from '../random';
import { drawRectangle, drawRepeated, drawStroke, drawText, formatHsl } from '../svg';

const SIDE = 600;
export const SURFACE_SIZE = { width: SIDE, height: SIDE };

const PRINTED_WORDS = 'recibo total fecha cuenta PAGO servicio 2025 NOMBRE saldo 1480 mes'.split(
  ' ',
);

/** Draws what the card lies on. */
export function drawSurface(random: Random, isTextured: boolean): string {
  if (!isTextured) return fillSurface(formatHsl(0, 0, random.float(94, 100)));
  return random.pick([drawDesk, drawWood, drawTablecloth, drawGranite, drawPrintedPage])(random);
}

function fillSurface(color: string): string {
  return drawRectangle({ x: 0, y: 0, ...SURFACE_SIZE }, color);
}

function drawDesk(random: Random): string {
  return fillSurface(formatHsl(random.float(0, 360), random.float(0, 25), random.float(12, 92)));
}

function drawWood(random: Random): string {
  const lightness = random.float(25, 62);
  const grain = drawRepeated(90, () => {
    const path = `M0 ${random.float(-20, SIDE)}q150 ${random.float(-14, 14)} 300 8t300 8`;
    const color = formatHsl(26, 45, lightness + random.float(-18, 10), 0.45);
    return drawStroke(path, color, random.float(0.5, 5));
  });
  return fillSurface(formatHsl(28, 42, lightness)) + grain;
}

function drawTablecloth(random: Random): string {
  const period = random.float(24, 80);
  const color = formatHsl(random.float(0, 360), 60, 38, 0.5);
  const drawStripes = (traceStripe: (offset: number) => string): string =>
    drawStroke(
      drawRepeated(SIDE / period + 2, (index) => traceStripe(index * period)),
      color,
      period / 2,
    );
  return (
    fillSurface('#eee9df') +
    drawStripes((offset) => `M${offset} -20l-30 ${SIDE + 40}`) +
    drawStripes((offset) => `M-20 ${offset - 30}l${SIDE + 40} 30`)
  );
}

function drawGranite(random: Random): string {
  const hue = random.float(0, 60);
  const grains = drawRepeated(
    1200,
    () => `<circle cx="${random.float(0, SIDE)}" cy="${random.float(0, SIDE)}"
      r="${random.float(1, 7)}" fill="${formatHsl(hue, 12, random.float(8, 88), 0.7)}"/>`,
  );
  return fillSurface(formatHsl(hue, 10, random.float(30, 70))) + grains;
}

function drawPrintedPage(random: Random): string {
  const style = { font: loadFont('arimo', 400), capHeight: 11, color: '#444' };
  const lines = drawRepeated(16, (row) => {
    const text = Array.from({ length: 12 }, () => random.pick(PRINTED_WORDS)).join(' ');
    return drawText(text, { x: 16, y: 26 + row * 37 }, style);
  });
  return fillSurface('#efede8') + lines;
}

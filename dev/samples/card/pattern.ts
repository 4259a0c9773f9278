import type { Random } from '../random';
import { drawRectangle, drawRepeated, drawStroke, formatHsl } from '../svg';
import { CARD_SIZE, type CardDesign } from './design';

/** Draws a tinted background with line work, which the card reader must not take for ink. */
export function drawCardPattern(random: Random, { hue, hasLineWork }: CardDesign): string {
  const backgroundColor = formatHsl(hue, random.float(10, 40), random.float(86, 95));
  const tints = drawRepeated(3, () => {
    const color = formatHsl(hue + random.float(-60, 60), 45, 65, random.float(0.05, 0.18));
    return `<circle cx="${random.float(0, CARD_SIZE.width)}" r="${random.float(60, 260)}"
      cy="${random.float(0, CARD_SIZE.height)}" fill="${color}"/>`;
  });
  const lineWork = drawRepeated(hasLineWork ? random.integer(1, 2) : 0, () => {
    const tracePattern = random.pick([traceWaves, traceRings, traceLattice, traceDashes]);
    const color = formatHsl(hue + random.float(-40, 40), 35, 45, random.float(0.12, 0.32));
    return drawStroke(tracePattern(random), color, random.float(0.7, 1.5));
  });
  return drawRectangle({ x: 0, y: 0, ...CARD_SIZE }, backgroundColor) + tints + lineWork;
}

function traceWaves(random: Random): string {
  const spacing = random.float(8, 16);
  const halfPeriod = random.float(45, 110);
  const amplitude = random.float(12, 45);
  const phaseStep = random.float(2, 12);
  const wave =
    `q${halfPeriod / 2} ${amplitude} ${halfPeriod} 0` +
    `t${halfPeriod} 0`.repeat(CARD_SIZE.width / halfPeriod + 3);
  return drawRepeated(
    CARD_SIZE.height / spacing + 2,
    (index) => `M${-((index * phaseStep) % (2 * halfPeriod))} ${index * spacing}${wave}`,
  );
}

function traceRings(random: Random): string {
  const spacing = random.float(9, 16);
  const center = { x: random.float(300, 750), y: random.float(150, 420) };
  return drawRepeated(random.integer(14, 40), (index) => {
    const radius = (index + 1) * spacing;
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${center.x - radius} ${center.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
}

function traceLattice(random: Random): string {
  const spacing = random.float(16, 30);
  const { width, height } = CARD_SIZE;
  return drawRepeated((width + height) / spacing, (index) => {
    const x = index * spacing;
    return `M${x} 0l${-height} ${height}M${x - height} 0l${height} ${height}`;
  });
}

function traceDashes(random: Random): string {
  return drawRepeated(random.integer(300, 700), () => {
    const start = `${random.float(0, CARD_SIZE.width)} ${random.float(0, CARD_SIZE.height)}`;
    return `M${start}l${random.float(3, 9)} ${random.float(-6, 3)}`;
  });
}

import { loadFont } from './fonts';
import { toTitleCase } from './names';
import type { SamplePerson } from './person';
import { createRandom } from './random';
import { drawRectangle, drawStroke, drawText, rasterizeSvg, type Point } from './svg';

const SIGNATURE_SIZE = { width: 900, height: 360 };

/** Draws the same signature for one person each time, so that a request matches its card. */
export function drawSignature({ name, card }: SamplePerson, origin: Point, width: number): string {
  const random = createRandom(card.voterKey, 'signature');
  const color = random.pick(['#14213d', '#1a1a1a', '#1b2f7a']);
  const text = toTitleCase(`${name.givenNames.replace(/ .*/, '')} ${name.firstSurname}`);
  const style = { font: loadFont('dancing-script', 700), capHeight: 130, color, maxWidth: 740 };
  const flourish = `M90 ${random.float(255, 285)} C300 ${random.float(220, 320)} 900 215 790 265
    S${random.float(300, 520)} 310 ${random.float(220, 420)} 295`;

  return `<g transform="translate(${origin.x} ${origin.y}) scale(${width / SIGNATURE_SIZE.width})
    rotate(${random.float(-7, 1)} 450 180)">
    ${drawText(text, { x: 70, y: 215 }, style)}${drawStroke(flourish, color, 6)}</g>`;
}

/** Renders dark ink on white, as a PNG. */
export function renderSignature(person: SamplePerson): Promise<Buffer> {
  const origin = { x: 0, y: 0 };
  const content =
    drawRectangle({ ...origin, ...SIGNATURE_SIZE }, 'white') +
    drawSignature(person, origin, SIGNATURE_SIZE.width);
  return rasterizeSvg(content, SIGNATURE_SIZE, SIGNATURE_SIZE).removeAlpha().png().toBuffer();
}

import { generateMrzLines, MRZ_LINE_LENGTH } from '../codes';
import { loadMrzFont } from '../fonts';
import type { SamplePerson } from '../person';
import type { Random } from '../random';
import { drawSignature } from '../signature';
import { drawRectangle, drawRepeated, drawText, type Box, type Size } from '../svg';
import { CARD_SIZE, hasInlineLabels, type CardDesign } from './design';
import { drawCardPattern } from './pattern';

export function drawCardBack(random: Random, person: SamplePerson, design: CardDesign): string {
  const noticeStyle = { ...design.title, capHeight: 14 };
  return [
    drawCardPattern(random, design),
    hasInlineLabels(person.model) ? drawLinearCodes(random, person) : drawSquareCodes(random),
    drawText('MUESTRA SIN VALOR OFICIAL', { x: 440, y: 296 }, noticeStyle),
    drawText('PERSONA Y DATOS INVENTADOS', { x: 440, y: 320 }, design.label),
    drawMrz(random, person, design),
  ].join('');
}

function drawLinearCodes(random: Random, person: SamplePerson): string {
  return [
    drawBarcode(random, { x: 44, y: 30, width: 270, height: 52 }, { width: 3, height: 52 }),
    drawBarcode(random, { x: 44, y: 104, width: 560, height: 120 }, { width: 4, height: 8 }),
    drawBarcode(random, { x: 655, y: 60, width: 160, height: 160 }, { width: 5, height: 5 }),
    drawSignature(person, { x: 60, y: 240 }, 260),
  ].join('');
}

function drawSquareCodes(random: Random): string {
  const moduleSize = { width: 5, height: 5 };
  return [
    drawBarcode(random, { x: 110, y: 44, width: 210, height: 210 }, moduleSize),
    drawBarcode(random, { x: 360, y: 44, width: 210, height: 210 }, moduleSize),
    drawBarcode(random, { x: 640, y: 64, width: 125, height: 125 }, moduleSize),
  ].join('');
}

/** Draws random modules, which have a barcode's texture and encode nothing. */
function drawBarcode(random: Random, box: Box, { width, height }: Size): string {
  const modules = drawRepeated(box.height / height, (row) =>
    drawRepeated(box.width / width, (column) =>
      random.boolean(0.5)
        ? `M${box.x + column * width} ${box.y + row * height}h${width}v${height}h${-width}z`
        : '',
    ),
  );
  const quietZone = { x: box.x - 6, y: box.y - 6, width: box.width + 12, height: box.height + 12 };
  return `${drawRectangle(quietZone, '#fafafa')}<path d="${modules}" fill="#1c1c1c"/>`;
}

function drawMrz(random: Random, { card, name }: SamplePerson, design: CardDesign): string {
  const sex = design.isMrzSexHidden ? '<' : card.sex;
  const lines = generateMrzLines(random, { ...card, ...name, sex });
  const pitch = random.float(25, 26.4);
  const lineHeight = random.float(41, 48);
  const left = (CARD_SIZE.width - MRZ_LINE_LENGTH * pitch) / 2;
  const top = random.float(392, 408);
  const style = { ...design.value, font: loadMrzFont(), capHeight: random.float(23, 26) };
  const band = { x: 0, y: 350, width: CARD_SIZE.width, height: 190 };

  const characters = lines.flatMap((line, row) =>
    Array.from(line, (character, column) =>
      drawText(character, { x: left + column * pitch, y: top + row * lineHeight }, style),
    ),
  );
  return drawRectangle(band, `rgba(255, 255, 255, ${random.float(0, 0.8)})`) + characters.join('');
}

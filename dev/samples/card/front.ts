import type { SamplePerson } from '../person';
import type { Random } from '../random';
import { drawSignature } from '../signature';
import { drawRectangle, drawText, formatHsl, measureText, type Box } from '../svg';
import { hasInlineLabels, isIssuedAbroad, type CardDesign } from './design';
import { generatePrintedFields, type FieldName, type PrintedField } from './fields';
import { drawCardPattern } from './pattern';

const TEXT_RIGHT = 836;

/** `left` and `right` are fractions of the text column; `row` counts lines from the first label. */
type Slot = [name: FieldName, left: number, right: number, row: number, value: 'beside' | 'below'];

const INLINE_LAYOUT: Slot[] = [
  ['name', 0, 0.64, 0, 'below'],
  ['birthDate', 0.66, 1, 0, 'below'],
  ['sex', 0.78, 1, 2.1, 'beside'],
  ['address', 0, 0.9, 4.3, 'below'],
  ['voterKey', 0, 0.92, 8.7, 'beside'],
  ['populationCode', 0, 0.56, 10, 'beside'],
  ['registrationYear', 0.6, 1, 10, 'beside'],
  ['state', 0, 0.26, 11.3, 'beside'],
  ['municipality', 0.3, 0.56, 11.3, 'beside'],
  ['section', 0.6, 1, 11.3, 'beside'],
  ['locality', 0, 0.26, 12.6, 'beside'],
  ['issueYear', 0.3, 0.57, 12.6, 'beside'],
  ['validity', 0.6, 1, 12.6, 'beside'],
];

const STACKED_LAYOUT: Slot[] = [
  ['name', 0, 0.8, 0, 'below'],
  ['sex', 0.8, 1, 0, 'beside'],
  ['gender', 0.76, 1, 0, 'beside'],
  ['address', 0, 0.8, 4.3, 'below'],
  ['voterKey', 0, 0.95, 8.6, 'beside'],
  ['populationCode', 0, 0.56, 9.7, 'below'],
  ['registrationYear', 0.66, 1, 9.7, 'below'],
  ['birthDate', 0, 0.42, 11.8, 'below'],
  ['section', 0.46, 0.62, 11.8, 'below'],
  ['validity', 0.66, 1, 11.8, 'below'],
];

export function drawCardFront(random: Random, person: SamplePerson, design: CardDesign): string {
  const fields = generatePrintedFields(random, person, design);
  const isInline = hasInlineLabels(person.model);
  const subtitle = isIssuedAbroad(person.model)
    ? 'CREDENCIAL FICTICIA DESDE EL EXTRANJERO'
    : 'CREDENCIAL FICTICIA PARA PRUEBAS';
  const titleLeft = random.float(170, design.textLeft);

  return [
    drawCardPattern(random, design),
    drawText('MUESTRA SIN VALOR OFICIAL', { x: titleLeft, y: 58 }, design.title),
    drawText(subtitle, { x: titleLeft, y: 94 }, { ...design.label, capHeight: 15 }),
    drawPortrait({ x: 32, y: isInline ? 165 : 135, width: 212, height: 270 }, design.hue),
    isInline ? '' : drawPortrait({ x: 756, y: 250, width: 66, height: 84 }, design.hue),
    isInline ? '' : drawSignature(person, { x: 26, y: 420 }, 225),
    ...(isInline ? INLINE_LAYOUT : STACKED_LAYOUT).map((slot) => {
      const field = fields.get(slot[0]);
      return field ? drawField(field, slot, design) : '';
    }),
  ].join('');
}

function drawField({ label, lines }: PrintedField, slot: Slot, design: CardDesign): string {
  const [, left, right, row, valuePosition] = slot;
  const columnWidth = TEXT_RIGHT - design.textLeft;
  const x = design.textLeft + left * columnWidth;
  const y = design.textTop + row * design.lineHeight;
  const maxWidth = (right - left) * columnWidth;

  if (valuePosition === 'below') {
    const values = lines.map((line, index) =>
      drawText(line, { x, y: y + (index + 1) * design.lineHeight }, { ...design.value, maxWidth }),
    );
    return drawText(label, { x, y }, { ...design.label, maxWidth }) + values.join('');
  }

  const value = lines.join(' ');
  const labelWidth = measureText(label, design.label);
  const valueWidth = measureText(value, design.value);
  const scale = Math.min(1, (maxWidth - design.labelGap) / (labelWidth + valueWidth));
  const valueOrigin = { x: x + labelWidth * scale + design.labelGap, y };
  return (
    drawText(label, { x, y }, { ...design.label, maxWidth: labelWidth * scale }) +
    drawText(value, valueOrigin, { ...design.value, maxWidth: valueWidth * scale })
  );
}

function drawPortrait(box: Box, hue: number): string {
  return `${drawRectangle(box, formatHsl(hue, 8, 80))}
    <g transform="translate(${box.x} ${box.y}) scale(${box.width / 100} ${box.height / 128})"
      fill="${formatHsl(hue, 8, 46)}">
      <ellipse cx="50" cy="52" rx="22" ry="28"/><path d="M6 128C6 72 94 72 94 128Z"/>
    </g>`;
}

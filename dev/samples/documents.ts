import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { loadFont, type FontWeight } from './fonts';
import { toTitleCase } from './names';
import type { SamplePerson } from './person';
import { createRandom } from './random';
import { formatAddressLines } from './residences';
import { drawRectangle, drawText, rasterizeSvg, type Box } from './svg';

/** US Letter, in points. */
const PAGE_SIZE = { width: 612, height: 792 };
const IMAGE_SIZE = { width: 935, height: 1210 };
const MARGIN = 56;
const INK_COLOR = '#1c1c1c';
const CAP_HEIGHT_PER_EM = 0.69;

interface DocumentOptions {
  /** Default: `pdf`. */
  format?: 'pdf' | 'jpeg';
  /** Default: now. */
  issuedAt?: Date;
}

interface Letter {
  issuer: string;
  title: string;
  color: string;
  rows: [label: string, value: string][];
}

interface Page {
  boxes: (Box & { color: string })[];
  texts: { text: string; x: number; y: number; size: number; weight: FontWeight; color: string }[];
}

/** Renders a utility bill in the person's name, at their address. */
export function renderAddressProof(
  person: SamplePerson,
  { format = 'pdf', issuedAt = new Date() }: DocumentOptions = {},
): Promise<Buffer> {
  const random = createRandom(person.card.voterKey, 'address-proof');
  const page = layOutLetter(person, {
    issuer: random.pick(['Sample Power & Light', 'Imaginary Energy Co.', 'Fictional Electric']),
    title: 'Electricity statement',
    color: random.pick(['#17466b', '#1d5c48', '#7a3d12']),
    rows: [
      ['Statement date', formatDate(issuedAt, 'en-US')],
      ['Account number', `${random.digits(4)}-${random.digits(6)}`],
      ['Meter number', random.digits(8)],
      ['Usage this month', `${random.integer(140, 720)} kWh`],
      ['Amount due', random.float(38, 190).toFixed(2)],
    ],
  });
  return format === 'pdf' ? renderPdf(page, issuedAt) : renderJpeg(page);
}

/** Renders a medical certificate that justifies an early vote. */
export function renderJustification(
  person: SamplePerson,
  { format = 'pdf', issuedAt = new Date() }: DocumentOptions = {},
): Promise<Buffer> {
  const random = createRandom(person.card.voterKey, 'justification');
  const page = layOutLetter(person, {
    issuer: 'Clínica Imaginaria del Centro',
    title: 'Constancia médica',
    color: '#22585e',
    rows: [
      ['Fecha', formatDate(issuedAt, 'es-MX')],
      ['Expediente', random.digits(7)],
      ['Motivo', random.pick(['Movilidad reducida', 'Recuperación de una cirugía'])],
      ['Indicación', 'Reposo en casa; no puede acudir a la casilla'],
      ['Duración prevista', `${random.integer(8, 12)} meses`],
    ],
  });
  return format === 'pdf' ? renderPdf(page, issuedAt) : renderJpeg(page);
}

function formatDate(date: Date, locale: string): string {
  return date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

function layOutLetter({ name, address }: SamplePerson, letter: Letter): Page {
  const body = { x: MARGIN, size: 13, weight: 400, color: INK_COLOR } as const;
  const bold = { ...body, weight: 700 } as const;
  const addressee = [name.givenNames, name.firstSurname, name.secondSurname].filter(Boolean);
  const addressLines = formatAddressLines(address);
  const getRowY = (index: number): number => 330 + index * 40;
  const rule = { x: MARGIN, width: PAGE_SIZE.width - 2 * MARGIN, height: 1, color: '#b9b9b9' };

  return {
    boxes: [
      { x: 0, y: 0, ...PAGE_SIZE, color: '#ffffff' },
      { x: 0, y: 0, width: PAGE_SIZE.width, height: 104, color: letter.color },
      ...letter.rows.map((_, index) => ({ ...rule, y: getRowY(index) + 14 })),
    ],
    texts: [
      { ...bold, text: letter.issuer, y: 62, size: 26, color: '#ffffff' },
      { ...bold, text: letter.title, y: 160, size: 20, color: letter.color },
      { ...bold, text: toTitleCase(addressee.join(' ')), y: 210 },
      ...addressLines.map((text, index) => ({ ...body, text, y: 232 + index * 20 })),
      ...letter.rows.flatMap(([label, value], index) => [
        { ...body, text: label, y: getRowY(index) },
        { ...bold, text: value, x: 240, y: getRowY(index) },
      ]),
      { ...bold, text: 'MUESTRA SIN VALOR / SAMPLE, NOT VALID', y: 720, color: '#8f1d1d' },
    ],
  };
}

function renderPdf({ boxes, texts }: Page, createdAt: Date): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'LETTER', margin: 0, info: { CreationDate: createdAt } });
  for (const { x, y, width, height, color } of boxes) pdf.rect(x, y, width, height).fill(color);
  for (const { text, x, y, size, weight, color } of texts) {
    pdf.font(weight === 700 ? 'Helvetica-Bold' : 'Helvetica', size).fillColor(color);
    pdf.text(text, x, y, { baseline: 'alphabetic', lineBreak: false });
  }
  pdf.end();
  return buffer(pdf);
}

function renderJpeg({ boxes, texts }: Page): Promise<Buffer> {
  const content = [
    ...boxes.map((box) => drawRectangle(box, box.color)),
    ...texts.map(({ text, size, weight, color, ...origin }) => {
      const font = loadFont('arimo', weight);
      return drawText(text, origin, { font, capHeight: size * CAP_HEIGHT_PER_EM, color });
    }),
  ];
  return rasterizeSvg(content.join(''), PAGE_SIZE, IMAGE_SIZE).jpeg().toBuffer();
}

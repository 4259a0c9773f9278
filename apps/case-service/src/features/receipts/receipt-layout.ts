import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { BALLOT_MARK_PATH, lightPalette as colors } from '@voter/palette';
import PDFDocument from 'pdfkit';

// Lengths are in points. Each function draws at the cursor, `page.y`, and moves it down.
type Page = PDFKit.PDFDocument;

const MARGIN = 56;
const WIDTH = 500;
const LABEL_WIDTH = 110;

// The built-in PDF fonts cover only Western European letters, so all data is set in these.
const serifFont = readFont('400Regular');
const boldSerifFont = readFont('700Bold');

const textStyles = {
  brand: ['serif-bold', 16, colors.text],
  title: ['serif-bold', 26, colors.text],
  heading: ['serif-bold', 15, colors.text],
  numeral: ['serif-bold', 12, colors.accent],
  value: ['serif', 12, colors.text],
  footnote: ['serif', 9.5, colors.mutedText],
  body: ['Helvetica', 11, colors.text],
  strong: ['Helvetica-Bold', 11, colors.text],
  label: ['Helvetica', 11, colors.mutedText],
  folio: ['Courier-Bold', 30, colors.text],
} as const;

function readFont(weight: string): Buffer {
  const specifier = `@expo-google-fonts/source-serif-4/${weight}/SourceSerif4_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

function applyStyle(page: Page, style: keyof typeof textStyles): Page {
  const [font, size, color] = textStyles[style];
  return page.font(font).fontSize(size).fillColor(color);
}

export function createPage(title: string, languageTag: string): Page {
  return new PDFDocument({
    size: 'LETTER',
    margins: { top: 40, bottom: 32, left: MARGIN, right: MARGIN },
    lang: languageTag,
    displayTitle: true,
    info: { Title: title },
  })
    .registerFont('serif', serifFont)
    .registerFont('serif-bold', boldSerifFont);
}

export function drawMasthead(page: Page, productName: string): void {
  const top = page.y;
  page.save().translate(MARGIN, top).path(BALLOT_MARK_PATH).lineWidth(2).stroke(colors.accent);
  page.restore();
  applyStyle(page, 'brand').text(productName, MARGIN + 32, top + 2);
  page.rect(MARGIN, top + 32, WIDTH, 3).fill(colors.text);
  page.rect(MARGIN, top + 37, WIDTH, 1).fill(colors.text);
  page.y = top + 54;
}

export function drawTitle(page: Page, title: string, summary: string): void {
  applyStyle(page, 'title').text(title, MARGIN, page.y);
  applyStyle(page, 'body').text(summary, MARGIN, page.y + 4);
  page.y += 16;
}

export function drawFolio(page: Page, label: string, folio: string): void {
  const top = page.y;
  const height = 76;
  page.rect(MARGIN, top, WIDTH, height).lineWidth(2).stroke(colors.text);
  page.lineWidth(0.75).rect(MARGIN + 4, top + 4, WIDTH - 8, height - 8);
  page.stroke();
  applyStyle(page, 'label').text(label, MARGIN, top + 16, { align: 'center' });
  applyStyle(page, 'folio').text(folio, MARGIN, top + 37, { align: 'center' });
  page.y = top + height + 12;
}

export function drawRow(page: Page, label: string, value: string): void {
  const top = page.y + 7;
  applyStyle(page, 'label').text(label, MARGIN, top + 4.5);
  applyStyle(page, 'value').text(value, MARGIN + LABEL_WIDTH, top);
  page.y += 7;
  page.rect(MARGIN, page.y, WIDTH, 0.75).fill(colors.divider);
}

export function drawNumberedList(page: Page, heading: string, items: string[]): void {
  applyStyle(page, 'heading').text(heading, MARGIN, page.y + 16);
  for (const [index, item] of items.entries()) {
    const top = page.y + 4;
    applyStyle(page, 'numeral').text(String(index + 1), MARGIN, top);
    applyStyle(page, 'value').text(item, MARGIN + 20, top);
  }
  page.y += 16;
}

export function drawNotice(page: Page, title: string, text: string): void {
  const top = page.y;
  const height = 50;
  page.rect(MARGIN, top, WIDTH, height).fill(colors.infoSurface);
  page.rect(MARGIN, top, 4, height).fill(colors.info);
  applyStyle(page, 'strong').text(title, MARGIN + 16, top + 12);
  applyStyle(page, 'body').text(text, MARGIN + 16, top + 29);
  page.y = top + height + 16;
}

export function drawFootnote(page: Page, lines: string[]): void {
  applyStyle(page, 'footnote').text(lines.join('\n'), MARGIN, page.y);
}

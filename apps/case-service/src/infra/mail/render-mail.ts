import { wording, type Locale } from '@voter/rules';
import { html, type Html } from '../html/html';
import { lightPalette as colors } from '@voter/palette';
import type { MailContent } from './mailer';

export type MailBlock =
  | { type: 'paragraph'; text: string }
  /** A value to copy, such as a code or a folio. */
  | { type: 'value'; label: string; value: string }
  | { type: 'callout' | 'section'; title: string; lines: string[] }
  | { type: 'link'; label: string; url: string };

interface MailDocument {
  locale: Locale;
  subject: string;
  title: string;
  blocks: MailBlock[];
  footerLines: string[];
}

// Many mail clients drop style sheets, so every style is inline.
const SERIF = 'Georgia,serif';
const styles = {
  body: `margin:0;background:${colors.background};color:${colors.text};font:18px/26px -apple-system,Roboto,Arial,sans-serif`,
  column: 'max-width:600px;margin:0 auto;padding:16px 20px 32px;overflow-wrap:break-word',
  masthead: `padding:12px 0;border-bottom:3px solid ${colors.text};font:bold 20px/26px ${SERIF}`,
  mastheadRule: `margin-top:2px;border-top:1px solid ${colors.text}`,
  mark: `display:inline-block;width:20px;margin-right:8px;border:2px solid ${colors.accent};color:${colors.accent};font:bold 16px/20px Arial,sans-serif;text-align:center`,
  title: `margin:24px 0 16px;font:bold 30px/36px ${SERIF}`,
  heading: `margin:0 0 8px;font:bold 22px/28px ${SERIF}`,
  paragraph: 'margin:0 0 16px',
  line: 'margin:4px 0;white-space:pre-line',
  caption: `color:${colors.mutedText};font-size:16px;line-height:22px`,
  valueFrame: `margin:24px 0;padding:16px 8px;border:6px double ${colors.text};text-align:center`,
  value: 'font:bold 28px/40px Menlo,Consolas,monospace;letter-spacing:1px',
  callout: `margin:0 0 24px;padding:12px 16px;border-left:4px solid ${colors.accent};background:${colors.surface}`,
  section: `margin:0 0 16px;padding-top:16px;border-top:1px solid ${colors.divider}`,
  button: `display:block;margin:24px 0 8px;padding:16px;border-radius:2px;background:${colors.accent};color:${colors.onAccent};font-weight:bold;text-align:center;text-decoration:none`,
};

/** Renders one document as plain text and as HTML, so that the two parts cannot differ. */
export function renderMail(document: MailDocument): MailContent {
  const { subject, title, blocks, footerLines, locale } = document;
  const signature = ['-- ', wording[locale].productName, ...footerLines].join('\n');
  return {
    subject,
    text: [title, ...blocks.map(renderTextBlock), signature].join('\n\n'),
    html: renderHtmlDocument(document).markup,
  };
}

function renderTextBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'value':
      return `${block.label}: ${block.value}`;
    case 'link':
      return `${block.label}:\n${block.url}`;
    case 'callout':
    case 'section':
      return [block.title, ...block.lines].join('\n');
  }
}

function renderHtmlDocument({ locale, subject, title, blocks, footerLines }: MailDocument): Html {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${styles.body}">
        <div role="main" style="${styles.column}">
          <div style="${styles.masthead}">
            <span aria-hidden="true" style="${styles.mark}">✓</span>${wording[locale].productName}
          </div>
          <div style="${styles.mastheadRule}"></div>
          <h1 style="${styles.title}">${title}</h1>
          ${blocks.map(renderHtmlBlock)}
          <div style="${styles.section};${styles.caption}">${footerLines.map(renderLine)}</div>
        </div>
      </body>
    </html>`;
}

function renderHtmlBlock(block: MailBlock): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p style="${styles.paragraph}">${block.text}</p>`;
    case 'value':
      return html`<div style="${styles.valueFrame}">
        <div style="${styles.caption}">${block.label}</div>
        <div style="${styles.value}">${block.value}</div>
      </div>`;
    case 'link':
      // The address is also printed, so that a wary reader can check it before opening it.
      return html`<a href="${block.url}" style="${styles.button}">${block.label}</a>
        <p style="${styles.paragraph};${styles.caption}">${block.url}</p>`;
    case 'callout':
      return html`<div style="${styles.callout}">
        <strong>${block.title}</strong>${block.lines.map(renderLine)}
      </div>`;
    case 'section':
      return html`<div style="${styles.section}">
        <h2 style="${styles.heading}">${block.title}</h2>
        ${block.lines.map(renderLine)}
      </div>`;
  }
}

function renderLine(line: string): Html {
  return html`<p style="${styles.line}">${line}</p>`;
}

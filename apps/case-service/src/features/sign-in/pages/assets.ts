import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { ISSUER_PATH } from '../../../infra/credentials/access-token';
import { darkPalette, lightPalette, type Palette } from '@voter/palette';

/** Relative to the issuer. */
export const HEADING_FONT_PATH = '/assets/source-serif-4-bold.woff2';

const RESUBMIT_DELAY_MS = 10_000;

export function readHeadingFont(): Promise<Buffer> {
  return readFile(
    createRequire(import.meta.url).resolve(
      '@fontsource/source-serif-4/files/source-serif-4-latin-700-normal.woff2',
    ),
  );
}

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

/** Inlined in each page, which then paints after one round trip. */
export const styleSheet = `
@font-face { font-family: 'Source Serif 4'; font-weight: 700; font-display: swap;
  src: url(${ISSUER_PATH}${HEADING_FONT_PATH}) format('woff2'); }
:root { color-scheme: light dark; ${declareColors(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(darkPalette)} } }

* { box-sizing: border-box; }
[hidden] { display: none !important; }
:focus-visible { outline: 3px solid var(--focus); outline-offset: 2px; }
body { max-width: 600px; margin: 0 auto; padding: 0 20px 48px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1.125rem/1.625rem system-ui, sans-serif; }
h1, h2, .brand { font-family: 'Source Serif 4', Georgia, serif; font-weight: 700; }
h1 { margin: 24px 0 12px; font-size: 1.875rem; line-height: 2.25rem; }
h2 { margin: 12px 0 8px; font-size: 1.375rem; line-height: 1.75rem; }
p { margin: 0 0 16px; }
a { display: flex; align-items: center; width: fit-content; min-height: 48px;
  color: var(--accent); font-weight: 700; text-underline-offset: 3px; }
a:active, button:active, .busy button { opacity: 0.75; }
svg { flex: none; width: 24px; height: 24px; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round; }

header { display: flex; flex-wrap: wrap; gap: 0 8px; min-height: 56px; border-bottom: 3px solid; }
main { margin-top: 2px; border-top: 1px solid; }
.back { margin-left: -6px; font-size: 1rem; text-decoration: none; }
.back + .brand { margin: 0 auto; }
.brand { display: flex; align-items: center; gap: 4px; font-size: 1.0625rem; }
.brand path { stroke: var(--accent); }

.field { margin: 24px 0; }
.field > label { display: block; font-weight: 700; }
.hint { margin: 0; color: var(--mutedText); font-size: 1rem; line-height: 1.375rem; }
.field > input { width: 100%; min-height: 56px; margin-top: 8px; padding: 8px 12px; font: inherit;
  border: 2px solid var(--inputBorder); border-radius: 2px; background: none; color: inherit; }
#code { font: 1.5rem/2rem ui-monospace, monospace; letter-spacing: 0.2em; }
.invalid { padding-left: 12px; border-left: 4px solid var(--danger); }
.invalid > input { border-color: var(--danger); }
.toggle { display: flex; align-items: center; gap: 12px; min-height: 48px; margin: -16px 0 16px; }
.toggle input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--accent); }

.message { display: flex; gap: 8px; margin: 4px 0 0; color: var(--danger); font-weight: 700; }
.band { margin: 16px 0; padding: 12px; border-left: 4px solid; background: var(--dangerSurface); }
.band[role='status'] { color: var(--info); background: var(--infoSurface); }

button, .button { justify-content: center; width: 100%; min-height: 56px; padding: 8px 16px;
  border: 2px solid var(--accent); border-radius: 2px; background: var(--accent);
  color: var(--onAccent); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
.alternatives { margin-top: 32px; padding-top: 12px; border-top: 1px solid var(--divider); }
.alternatives a + a { margin-top: 8px; }
.alternatives button { margin-bottom: 8px; background: none; color: var(--accent); }
`;

/**
 * Every page works without it. It offers to show a password, and ignores a second tap while a form
 * is on its way, which on a slow link would replace the code or interrupt the return to the app.
 */
export const pageScript = `
for (const toggle of document.querySelectorAll('.toggle')) {
  toggle.hidden = false;
  toggle.addEventListener('change', (event) => {
    document.querySelector('#password').type = event.target.checked ? 'text' : 'password';
  });
}
document.addEventListener('submit', (event) => {
  const { classList } = event.target;
  if (classList.contains('busy')) return event.preventDefault();
  classList.add('busy');
  setTimeout(() => classList.remove('busy'), ${RESUBMIT_DELAY_MS});
});
`;

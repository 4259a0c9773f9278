@font-face {
  font-family: 'Source Serif 4';
  font-weight: 700;
  src: url('/assets/heading.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #151313);
  --surface: light-dark(#f4f3f1, #242020);
  --text: light-dark(#1a1717, #f4f0ec);
  --muted-text: light-dark(#59524f, #bdb4ae);
  --divider: light-dark(#d6d1cd, #433c3a);
  --accent: light-dark(#6e1423, #edb3ba);
  --on-accent: light-dark(#ffffff, #2b070d);
  --focus: light-dark(#0b57d0, #ffd54a);
  --serif: 'Source Serif 4', Georgia, serif;
}

* {
  box-sizing: border-box;
}
:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 20px 48px;
  background: var(--background);
  color: var(--text);
  font:
    16px/24px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  counter-reset: section;
}

header {
  padding-bottom: 2px;
  border-bottom: 1px solid;
}
header p {
  display: flex;
  gap: 12px;
  align-items: center;
  margin: 0;
  padding: 16px 0 12px;
  border-bottom: 3px solid;
  font: 700 22px/28px var(--serif);
}

h1 {
  margin: 32px 0 8px;
  font: 700 30px/36px var(--serif);
}
h2 {
  margin: 32px 0 8px;
  padding-top: 16px;
  border-top: 1px solid;
  font: 700 22px/28px var(--serif);
}
h2::before {
  margin-right: 12px;
  color: var(--accent);
  font-size: 30px;
  content: counter(section);
  counter-increment: section;
}
h3 {
  margin: 16px 0 8px;
  font-size: 16px;
}
p {
  margin: 0 0 12px;
}
a {
  color: var(--accent);
}
code {
  font-family: ui-monospace, monospace;
  font-size: 15px;
  user-select: all;
}

.hint {
  color: var(--muted-text);
}
.code {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 2px;
  white-space: nowrap;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 16px 0 0;
}

.button {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  padding: 0 20px;
  border: 2px solid var(--accent);
  border-radius: 2px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  text-decoration: underline;
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.columns {
  display: grid;
  column-gap: 48px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  gap: 16px;
  align-items: baseline;
  padding: 8px 0;
  border-top: 1px solid var(--divider);
}
.rows > li > :first-child {
  flex: 1;
}
.empty {
  padding: 16px;
  background: var(--surface);
  color: var(--muted-text);
}

.files {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 8px;
}
.files img {
  display: block;
  width: 100%;
  margin-bottom: 4px;
  aspect-ratio: 4 / 3;
  background: var(--surface);
  object-fit: contain;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 12px;
  align-items: baseline;
  margin: 0;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
dt {
  color: var(--muted-text);
}
dd {
  margin: 0;
}
.secret {
  color: var(--muted-text);
  font-size: 13px;
}

@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import '@fontsource/source-serif-4/latin-700.css';

:root {
  --page-margin: 20px;
  scrollbar-color: var(--input-border) transparent;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: -3px;
}

.lucide {
  flex: none;
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-surface: var(--danger-surface);
}

[data-tone='info'] {
  --tone: var(--info);
  --tone-surface: var(--info-surface);
}

[data-tone='neutral'] {
  --tone: var(--muted-text);
  --tone-surface: var(--surface);
}

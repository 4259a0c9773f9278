.key {
  display: inline-block;
  min-width: 1.125rem;
  padding-inline: 4px;
  border: 1px solid color-mix(in srgb, currentcolor 55%, transparent);
  border-radius: 2px;
  font: 400 0.6875rem/1rem var(--mantine-font-family-monospace);
  text-align: center;
}

.heading {
  margin: 0;
  border-bottom: 1px solid var(--text);
  font: 700 0.9375rem/1.4 var(--mantine-font-family-headings);
}

.row {
  display: flex;
  gap: 6px;
  align-items: baseline;
  width: 100%;
  min-height: 24px;
  padding: 2px 4px;
  line-height: 1.35;

  & + & {
    border-top: 1px solid var(--divider);
  }

  &:is(:hover, :focus) {
    background: var(--accent-surface);
  }
}

.label {
  flex: 0 0 44%;
  color: var(--muted-text);
  font-size: 0.8125rem;
}

.value {
  flex: 1;
  font-weight: 600;

  &[data-code='true'] {
    font-family: var(--mantine-font-family-monospace);
    letter-spacing: 0.04em;
  }
}

.mark {
  display: flex;
  align-self: center;
  color: var(--warning);
}

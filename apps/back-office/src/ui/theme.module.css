.focus:focus-visible,
.input:focus-within {
  outline: 3px solid var(--focus);
  outline-offset: 1px;
}

.link {
  text-align: start;
  text-underline-offset: 2px;
}

.buttonLabel {
  overflow: visible;
}

.input {
  border: 2px solid var(--input-border);
  background: var(--background);

  &[data-error] {
    border-color: var(--danger);
    color: var(--text);
  }
}

.choice:not(:checked) {
  border: 2px solid var(--input-border);
  background: var(--background);
}

.fieldError {
  padding-left: 8px;
  border-left: 4px solid var(--danger);
  font-size: 0.8125rem;
  font-weight: 700;

  &::before {
    content: '⚠︎ ' / '';
  }
}

.menu {
  border: 2px solid var(--text);
  background: var(--background);
}

.menuItem:is(:hover, :focus) {
  background: var(--accent-surface);
}

.menuDivider {
  border-color: var(--divider);
}

.dialog {
  border: 2px solid var(--text);
  box-shadow: none;
}

.notification {
  padding-block: 6px;
  border: 1px solid var(--notification-color);
  border-left-width: 4px;
  background: color-mix(in srgb, var(--notification-color) 9%, var(--background));
  box-shadow: none;

  &::before {
    display: none;
  }
}

.notificationText {
  color: var(--text);
  font-weight: 600;
}

.table {
  font-variant-numeric: tabular-nums;
}

.tableHead {
  color: var(--muted-text);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;

  & tr {
    border-bottom: 1px solid var(--text);
  }
}

.tabs {
  --tab-border-color: var(--divider);
  --tab-hover-color: var(--surface);
}

.tab {
  padding-inline: 10px;
  outline-offset: -3px;
  color: var(--muted-text);
  font-weight: 600;

  &[data-active] {
    color: var(--accent);
  }
}

.viewer {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  min-height: 38px;
  padding-right: var(--page-margin);
  border-bottom: 1px solid var(--divider);
}

.view {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 6px 12px;
  outline-offset: -3px;
  color: var(--muted-text);
  font-weight: 600;

  &:hover {
    background: var(--surface);
  }

  &[aria-pressed='true'] {
    background: var(--accent-surface);
    box-shadow: inset 0 -2px var(--accent);
    color: var(--accent);
  }
}

.legend {
  display: flex;
  gap: 4px;
  align-items: center;
  margin-left: auto;
  color: var(--muted-text);
  font-size: 0.75rem;

  & > :last-child {
    margin-left: 8px;
  }
}

.panes {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-auto-rows: minmax(0, 1fr);
  gap: 1px;
  background: var(--divider);
}

.panes:is([data-view='all'], [data-view='signature']) > * {
  grid-area: var(--area);
}

.panes[data-view='all'] {
  grid-template:
    'card_front card_front address_proof' minmax(0, 3fr)
    'card_back signature address_proof' minmax(0, 2fr)
    / minmax(0, 5fr) minmax(0, 4fr) minmax(0, 7fr);

  &:has([data-area='stay_proof']) {
    grid-template-areas:
      'card_front card_front address_proof'
      'card_back signature stay_proof';
  }
}

.panes[data-view='signature'] {
  grid-template-areas:
    'card_front signature'
    'card_back signature';

  &:has([data-area='earlier']) {
    grid-template-areas:
      'card_front signature'
      'card_back earlier';
  }
}

.pane:not([hidden]) {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  margin: 0;
  background: var(--surface);
}

.caption {
  display: flex;
  align-items: center;
  padding: 1px 4px 1px 10px;
}

.pane[data-area='earlier'] .caption {
  background: var(--warning-surface);
  color: var(--warning);
}

.title {
  flex: 1;
  overflow: hidden;
  font-size: 0.75rem;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.viewport {
  container-type: size;
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0 8px 8px;
  overflow: auto;
  overflow-anchor: none;
  user-select: none;

  &[data-zoomed='true'] {
    cursor: grab;
  }

  /* Pages fit the width, so a scrollbar that came and went would resize them in a loop. */
  &:has([data-fit='width']) {
    scrollbar-gutter: stable;
  }
}

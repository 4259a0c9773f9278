.workspace {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.navigation {
  display: flex;
  flex: auto;
  flex-wrap: wrap;
  align-self: stretch;
}

.link {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 8px 12px;
  color: var(--muted-text);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    background: var(--surface);
  }

  &[aria-current] {
    background: var(--accent-surface);
    box-shadow: inset 0 3px var(--accent);
    color: var(--accent);
  }
}

.main {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: auto;

  &:focus-visible {
    outline: none;
  }
}

/* Fits inside the decision bar, so that it covers none of the next case. */
.notifications[data-position='bottom-left'] {
  bottom: 8px;
}

.timeline {
  width: 100%;
  margin: 0;
  padding: 0;
  list-style: none;
}

.entry {
  position: relative;
  padding: 0 0 16px 22px;

  &::before {
    content: '';
    position: absolute;
    top: 6px;
    left: 0;
    width: 10px;
    height: 10px;
    border: 2px solid var(--accent);
    border-radius: 50%;
  }

  &:first-child::before {
    background: var(--accent);
  }

  &:not(:last-child)::after {
    content: '';
    position: absolute;
    inset: 16px auto -6px 4px;
    border-left: 2px solid var(--divider);
  }

  &:last-child {
    padding-bottom: 0;
  }
}

.heading {
  display: flex;
  gap: 12px;
  align-items: baseline;
  justify-content: space-between;

  & time {
    flex: none;
    color: var(--muted-text);
    font-size: 0.75rem;
  }
}

.queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  border-block: 1px solid var(--divider);
}

.queue {
  display: grid;
  align-content: space-between;
  padding: 10px 16px 8px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;

  & + & {
    border-left: 1px solid var(--divider);
  }

  &:hover {
    background: var(--surface);
  }

  &[aria-current] {
    background: var(--accent-surface);
    box-shadow: inset 0 -4px var(--accent);
    color: var(--accent);
  }
}

.count {
  font: 700 2rem/1.25 var(--mantine-font-family-headings);
}

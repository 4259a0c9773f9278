.masthead {
  flex: none;
  padding-bottom: 2px;
  border-bottom: 1px solid var(--text);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  align-items: center;
  justify-content: space-between;
  min-height: 47px;
  padding-inline: var(--page-margin);
  border-bottom: 3px solid var(--text);
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  font: 700 1.1875rem var(--mantine-font-family-headings);
  white-space: nowrap;
}

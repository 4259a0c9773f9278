.band {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
  border-left: 4px solid var(--tone);
  background: var(--tone-surface);
  line-height: 1.4;
}

.icon {
  margin-top: 1px;
  color: var(--tone);
}

.body {
  display: grid;
  flex: 1;
  gap: 2px;
  justify-items: start;
  overflow-wrap: anywhere;
}

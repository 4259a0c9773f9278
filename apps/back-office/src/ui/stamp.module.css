.stamp {
  display: inline-flex;
  flex: none;
  gap: 5px;
  align-items: center;
  padding: 1px 6px;
  border: 2px solid var(--tone);
  border-radius: 2px;
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.4;
  white-space: nowrap;
  vertical-align: middle;
}

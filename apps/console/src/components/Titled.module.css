.titled {
  flex: 1;
  min-width: 7rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: var(--mantine-line-height-sm);
  overflow-wrap: anywhere;
}

.detail {
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
  line-height: var(--mantine-line-height-xs);
}

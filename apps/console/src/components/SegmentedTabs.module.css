.tabs {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  padding: 3px;
  border-radius: 0.875rem;
  background: var(--tenon-hairline);
}

.tab {
  min-width: 7.25rem;
  padding: 0.45rem 1rem;
  border-radius: 0.7rem;
  color: var(--tenon-other-ink);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-align: center;
  text-decoration: none;

  &:hover,
  &[aria-current] {
    color: var(--tenon-text);
  }

  &[aria-current] {
    background: var(--tenon-card);
  }
}

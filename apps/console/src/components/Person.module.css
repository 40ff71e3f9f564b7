.person {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  text-decoration: none;

  &:any-link:hover {
    color: var(--tenon-accent);
  }
}

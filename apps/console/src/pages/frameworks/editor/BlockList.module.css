.block {
  padding: 0.375rem 0.5rem 0.375rem 0.25rem;

  &:hover {
    background: var(--tenon-free-fill);
  }

  &:has([aria-current='true']) {
    background: var(--tenon-accent-ground);
    outline: 1px solid var(--tenon-accent-bright);
  }
}

.name {
  flex: 1;
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.5;

  & strong {
    display: -webkit-box;
    overflow: hidden;
    color: var(--tenon-text);
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

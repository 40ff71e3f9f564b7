.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}

.card {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.75rem;
  min-height: 5.375rem;
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--tenon-card);
}

.value {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
  white-space: nowrap;
}

.label {
  display: block;
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: 1.3;
  text-decoration: none;

  /* The link covers its card. */
  &:any-link::before {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: var(--mantine-radius-xl);
  }

  &:any-link:hover::before {
    box-shadow: inset 0 0 0 1.5px var(--tenon-accent-bright);
  }

  & svg {
    position: absolute;
    top: 1rem;
    right: 0.875rem;
  }
}

/* Four still fit side by side on a small laptop. */
@media (width < 80rem) {
  .card {
    gap: 0.5rem;
    padding-inline: 0.75rem;
  }

  .value {
    font-size: 1.25rem;
  }
}

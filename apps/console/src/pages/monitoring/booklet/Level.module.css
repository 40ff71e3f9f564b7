.level {
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);

  &[data-rated] {
    --ink: var(--tenon-accent-bright);
    color: var(--tenon-text);
    font-weight: 600;
  }

  &[data-acquired] {
    --ink: var(--tenon-done-ink);
    color: var(--ink);
  }
}

.steps {
  display: flex;
  gap: 2px;
  width: 4.5rem;
  margin-block: 0.25rem;

  & > * {
    flex: 1;
    height: 0.3125rem;
    border-radius: 1rem;
    background: var(--tenon-other-ground);
  }

  & > [data-reached] {
    background: var(--ink);
  }
}

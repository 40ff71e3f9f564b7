.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.125rem 0.55rem;
  border-radius: 1rem;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.5;
  vertical-align: middle;
  white-space: nowrap;
}

.filter {
  composes: chip;
  padding: 0.375rem 0.75rem;
  background: var(--tenon-other-ground);
  color: var(--tenon-other-ink);

  &[aria-pressed='true'] {
    background: var(--tenon-accent-ground);
    box-shadow: inset 0 0 0 1px currentcolor;
    color: var(--tenon-accent-ink);
  }
}

.list {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  margin: 0;
  padding: 0;

  &:empty {
    display: none;
  }
}

.item {
  display: flex;
  align-items: flex-start;
  gap: 0.25rem;
  border-radius: var(--mantine-radius-lg);

  &[data-dragged] {
    z-index: 2;
    background: var(--tenon-card);
    box-shadow: var(--mantine-shadow-md);
  }

  @media (prefers-reduced-motion) {
    transition: none !important;
  }
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 2.625rem;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: var(--tenon-secondary-text);
  cursor: grab;
  touch-action: none;
}

.questions {
  display: grid;
  gap: 1.25rem;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

.field {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.6rem 0.85rem;
  border-radius: var(--mantine-radius-md);
  background: var(--tenon-field);
  font-size: var(--mantine-font-size-sm);
}

.blank {
  composes: field;
  color: var(--tenon-secondary-text);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin: 0;
  padding: 0;
  list-style: none;
}

.choice {
  composes: blank;
  position: relative;

  &[data-chosen='true'] {
    background: var(--tenon-accent-ground);
    box-shadow: inset 0 0 0 1.5px currentcolor;
    color: var(--tenon-accent-ink);
    font-weight: 600;
  }
}

.step {
  composes: choice;
  flex: 0 1 3rem;
  justify-content: center;
}

.thumbnail {
  display: block;
  max-width: 100%;
  height: 10rem;
  border-radius: var(--mantine-radius-md);
  object-fit: cover;
  cursor: zoom-in;
}

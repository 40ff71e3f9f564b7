.shell {
  display: grid;
  grid-template-columns: clamp(12.5rem, 16vw, 14.5rem) minmax(0, 1fr);
  align-items: start;
  padding-left: 1rem;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  width: 100%;
  max-width: 100rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 1.75rem clamp(1rem, 2.2vw, 2rem);
}

.skip {
  position: fixed;
  z-index: 10;
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--tenon-card);
  color: var(--tenon-accent);

  &:not(:focus) {
    translate: 0 -100%;
  }
}

.sidebar {
  position: sticky;
  top: 1rem;
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  height: calc(100dvh - 2rem);
  padding: 1.25rem 0.75rem 0.75rem;
  overflow-y: auto;
  border-radius: var(--mantine-radius-xl);
  background: var(--tenon-timber);
  color: white;
}

.item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0.375rem 0.8rem;
  border-radius: 0.875rem;
  color: var(--tenon-on-timber-inactive);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: 1.25;
  text-decoration: none;

  &:hover {
    background: rgb(255 255 255 / 7%);
    color: white;
  }

  &[aria-current] {
    background: var(--tenon-timber-selected);
    color: white;
  }
}

.entrance {
  display: flex;
  gap: 1rem;
  min-height: 100dvh;
  padding: 1rem;
}

.welcome {
  position: sticky;
  top: 1rem;
  display: flex;
  flex: 0 0 min(42%, 44rem);
  flex-direction: column;
  gap: 0.75rem;
  height: calc(100dvh - 2rem);
  padding: clamp(1.5rem, 3.5vw, 3.5rem);
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
  background: var(--tenon-timber);
  color: white;

  @media (width < 56em) {
    display: none;
  }
}

.joint {
  display: grid;
  gap: 0.5rem;
  margin-block: auto;
}

.band {
  display: flex;
  gap: 0.5rem;
  height: clamp(1.5rem, 5vh, 3.25rem);

  & > * {
    display: flex;
    align-items: center;
    padding-left: 0.875rem;
    border-radius: var(--mantine-radius-md);
    color: var(--tenon-timber);
  }
}

.form {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

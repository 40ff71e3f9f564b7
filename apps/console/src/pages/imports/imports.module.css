.steps {
  display: flex;
  flex-wrap: wrap;
  margin: 0;
  padding: 0.25rem;
  border-radius: 1rem;
  background: var(--mantine-color-white);
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  & li {
    display: flex;
    align-items: center;
    gap: 0.4rem;
    padding: 0.45rem 0.75rem;
    border-radius: 0.75rem;
    outline: none;
  }

  & span {
    display: grid;
    place-content: center;
    width: 1.25rem;
    height: 1.25rem;
    border: 1.5px solid;
    border-radius: 50%;
    font-size: 0.6875rem;
  }

  & [aria-current] {
    background: var(--tenon-accent-ground);
    color: var(--tenon-accent-ink);
  }
}

.problem {
  display: grid;
  grid-template-columns: 6.5rem 5rem 1fr;
  align-items: baseline;
  justify-items: start;
  gap: 0.5rem;
  padding-block: 0.5rem;
  border-top: 1px solid var(--tenon-hairline);
  overflow-wrap: anywhere;

  & > :first-child {
    align-self: start;
  }
}

.cohort {
  padding-top: 0.75rem;
  border-top: 1px solid var(--tenon-hairline);
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12.5rem, 1fr));
  align-items: start;
  gap: 0.75rem;
}

.track {
  display: flex;
  height: 0.5625rem;
  overflow: hidden;
  border-radius: 1rem;
  background: var(--tenon-other-ground);

  & > * {
    min-width: 0.25rem;
  }
}

.thin {
  composes: track;
  height: 0.3125rem;

  & > * {
    min-width: 0;
    border-radius: inherit;
    background: var(--tenon-accent-bright);
  }
}

.percent {
  display: grid;
  grid-template-columns: minmax(3rem, 1fr) 2.9rem;
  align-items: center;
  gap: 0.625rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.ring {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  width: 3.375rem;
  height: 3.375rem;
  font-size: 0.75rem;
  font-weight: 700;

  & svg {
    position: absolute;
    inset: 0;
    rotate: -90deg;
    fill: none;
    stroke: var(--tenon-other-ground);
    stroke-linecap: round;
    stroke-width: 6;
  }

  & circle + circle {
    stroke: var(--tenon-accent-bright);
  }
}

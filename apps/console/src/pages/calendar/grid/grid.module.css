.grid {
  display: flex;
  flex-direction: column;
  gap: 0.4rem;
  user-select: none;

  &:not([aria-readonly='true']) .day {
    cursor: cell;
    touch-action: pan-y;

    &:hover {
      filter: brightness(0.94);
    }

    [data-due] {
      cursor: grab;
    }
  }
}

.row {
  display: grid;
  grid-template-columns: 2.125rem repeat(31, minmax(0, 1fr));
  align-items: center;
  column-gap: 0.35%;
  color: var(--tenon-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.numbers {
  container-type: inline-size;
  text-align: center;

  span {
    justify-self: center;
    font-size: 0.6875rem;
  }

  @container (width < 34rem) {
    span:nth-child(odd) {
      visibility: hidden;
    }
  }
}

.day {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: clamp(2.125rem, 4.3dvh, 3.25rem);
  padding: 0.25rem 0 0.1875rem;
  border-radius: min(0.5rem, 0.5vw);

  svg {
    max-width: 85%;
  }

  &[data-faded] {
    opacity: 0.4;
  }

  &[aria-current] {
    box-shadow: 0 0 0 2px var(--tenon-timber);
  }

  &[aria-selected='true'] {
    box-shadow:
      inset 0 0 0 1px white,
      0 0 0 2px var(--tenon-accent);
    opacity: 1;
  }

  &:focus-visible {
    z-index: 1;
    opacity: 1;
  }
}

.due {
  display: flex;
  align-items: center;
  justify-content: center;
  width: min(0.9375rem, 90%);
  height: 0.9375rem;
  margin-top: auto;
  border-radius: 0.5rem;
  background: white;
}

.history:disabled {
  background: none;
  opacity: 0.45;
}

.preview {
  border-radius: var(--mantine-radius-xl);

  @media (min-width: 75em) {
    position: sticky;
    top: 5.25rem;
    max-height: calc(100dvh - 7.5rem);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

.question {
  padding: 0.375rem 0.75rem 0.375rem 0.25rem;
  border: 1px solid var(--tenon-hairline);

  &:has(.summary[aria-expanded='true']) {
    border-color: var(--tenon-accent-bright);
  }
}

/* Of 200 questions, only those near the screen are laid out and painted. */
.question:has(.summary[aria-expanded='false']),
.preview ol > li {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 2.625rem;
}

.body {
  flex: 1;
  min-width: 0;
}

.summary {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  width: 100%;
  border-radius: var(--mantine-radius-sm);

  &[aria-expanded='true'] > svg {
    rotate: 180deg;
  }
}

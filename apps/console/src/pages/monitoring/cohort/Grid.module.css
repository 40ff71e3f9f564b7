/* A year's activities are wider than the screen, so names and titles stay in view as the grid scrolls. */
.grid {
  min-width: 0;
  isolation: isolate;

  & :has(> table) {
    max-height: max(24rem, 100vh - 9rem);
    scroll-padding-top: 5rem;
  }

  & thead {
    position: sticky;
    top: 0;
    z-index: 2;
    background: var(--tenon-card);
    vertical-align: bottom;
  }

  & tr > :is(:first-child, :last-child) {
    position: sticky;
    z-index: 1;
    background: var(--tenon-card);
    /* The columns in between fade as they pass under. */
    box-shadow: 0 0 0.5rem 0.25rem var(--tenon-card);
    clip-path: inset(1px -1rem);
  }

  & tr > :first-child {
    left: 0;
    min-width: 13.5rem;
  }

  @media (width >= 80rem) {
    & tr > :last-child {
      right: 0;
      padding-left: 1rem;
      box-shadow:
        inset 1px 0 var(--tenon-hairline),
        0 0 0.75rem 0.375rem var(--tenon-card);
    }
  }

  & td a:not(.end) {
    color: inherit;
    text-decoration: none;
  }
}

.title {
  width: max-content;
  max-width: 7.5rem;
  white-space: normal;
}

.end {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);
  text-decoration: none;
  white-space: nowrap;
}

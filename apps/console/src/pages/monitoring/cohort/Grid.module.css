/* A year's activities are wider than the screen, so names and titles stay in view as the grid scrolls. */
.grid {
  min-width: 0;
  isolation: isolate;

  & :has(> table) {
    max-height: max(24rem, 100vh - 11rem);
    scroll-padding: 4rem 3rem 0 15rem;
  }

  & th {
    position: sticky;
    top: 0;
    z-index: 2;
    background: var(--tenon-card);
    box-shadow: 0 1px var(--tenon-hairline);
    vertical-align: bottom;
  }

  & tr > :is(:first-child, :last-child) {
    position: sticky;
    z-index: 1;
    background: var(--tenon-card);
  }

  & tr > :first-child {
    left: 0;
    min-width: 14rem;
  }

  & tr > :last-child {
    right: 0;
  }

  & tr > th:is(:first-child, :last-child) {
    z-index: 3;
  }

  & td a {
    color: inherit;
    text-decoration: none;
  }
}

.title {
  width: max-content;
  max-width: 7.5rem;
  white-space: normal;
}

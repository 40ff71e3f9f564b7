/* Where the grid fits the page, its titles stay in view as the rows go by. */
@media (width >= 80em) {
  .grid :has(> table) {
    overflow: visible;
  }

  .grid thead {
    position: sticky;
    top: 0;
    z-index: 1;
    background: var(--tenon-card);
    box-shadow: 0 1px var(--tenon-hairline);
  }
}

.grid th {
  vertical-align: bottom;
}

.grid :is(th, td) {
  padding-inline: 0.5rem;
}

.activity {
  display: block;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
  text-wrap: balance;
  overflow-wrap: anywhere;

  &:hover {
    color: var(--tenon-accent);
  }
}

.lastSync {
  color: var(--tenon-secondary-text);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

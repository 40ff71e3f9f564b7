/* A block that is a link as a whole. */
.tile {
  display: grid;
  align-content: end;
  padding: 0.5rem;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
  text-wrap: balance;
  overflow-wrap: anywhere;

  &:hover,
  &[aria-current='true'] {
    background: var(--tenon-free-fill);
  }

  &[aria-current='true'] {
    box-shadow: inset 0 0 0 1.5px var(--tenon-accent-bright);
  }
}

/* Four across, or fewer where they would be too narrow. */
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(11rem, 24%), 1fr));
  margin: -0.5rem -0.5rem 0;
}

/* What people typed, with their line breaks. */
.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

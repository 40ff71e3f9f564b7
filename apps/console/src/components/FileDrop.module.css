.dropzone {
  display: grid;
  place-content: center;
  height: 100%;
  min-height: 21rem;
  border: 2px dashed var(--tenon-hairline);

  &:hover,
  &[data-accept] {
    border-color: var(--tenon-accent-bright);
    background: var(--mantine-color-gray-0);
    color: inherit;
  }
}

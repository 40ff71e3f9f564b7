.scroller {
  position: relative;
  overflow-x: auto;
}

.row {
  position: relative;
  height: 3.25rem;

  /* Above the row's own link. */
  & :is(a, button, input):not(.rowLink) {
    position: relative;
  }
}

.rowLink {
  display: block;
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &::before {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.end {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 0.5rem;
  color: var(--tenon-secondary-text);
}

.sorter {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  font: inherit;

  :not([aria-sort]) > &:not(:hover, :focus-visible) svg {
    visibility: hidden;
  }
}

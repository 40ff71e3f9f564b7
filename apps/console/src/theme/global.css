body {
  background: var(--tenon-canvas);
}

:focus-visible:not(input, textarea) {
  outline: 2px solid var(--tenon-accent-bright);
  outline-offset: 2px;
}

svg {
  flex-shrink: 0;
}

/* Keeps a focused field clear of an editor's sticky header. */
html {
  scroll-padding-block: 8rem 4rem;
}

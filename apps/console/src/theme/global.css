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

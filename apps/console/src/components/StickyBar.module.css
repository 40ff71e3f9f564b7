.bar {
  position: sticky;
  bottom: 0.75rem;
  z-index: 5;
  /* The second shadow hides what scrolls by underneath. */
  box-shadow:
    0 4px 24px rgb(28 25 23 / 12%),
    0 2rem 0 1px var(--tenon-canvas);
}

/* Keeps the focused control clear of the bar. */
:global(html):has(.bar) {
  scroll-padding-bottom: 6rem;
}

.button[data-variant='default'],
.iconButton[data-variant='default'] {
  border-color: transparent;
}

.iconButton[data-disabled] {
  opacity: 0.4;
}

/* White on the canvas, and tinted on a card. */
:global(.mantine-Paper-root) :is(.button, .iconButton)[data-variant='default'] {
  background: var(--tenon-field);

  &:hover {
    background: var(--tenon-other-ground);
  }
}

.inputWrapper[data-variant='default'] {
  --input-bg: var(--tenon-field);
  --input-bd: transparent;
  --input-bd-focus: var(--tenon-accent-bright);

  &[data-error] {
    --input-bd: var(--tenon-late-ink);
    --input-color: var(--tenon-text);
    --input-placeholder-color: var(--tenon-secondary-text);
  }
}

.inputWrapper:not([data-size='xs']) {
  --input-height-sm: 2.625rem;
  --input-padding-y-sm: 0.55rem;
}

.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.input:disabled {
  opacity: 1;
}

.box:not(:checked, :indeterminate, :disabled) {
  border-color: var(--tenon-secondary-text);
}

.label {
  margin-bottom: 0.375rem;
  color: var(--tenon-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}

.note {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
}

.th {
  color: var(--tenon-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}

.dialogTitle {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.title {
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.segments {
  background: var(--tenon-other-ground);
}

.segment {
  padding: 0.385rem 0.75rem;
  font-weight: 600;

  &:not([data-active]) {
    color: var(--tenon-other-ink);
  }
}

.day {
  &[aria-current] {
    box-shadow: inset 0 0 0 1.5px var(--tenon-accent-bright);
    font-weight: 700;
  }

  &[data-weekend]:not([data-selected], [data-disabled]) {
    color: var(--tenon-secondary-text);
  }
}

.pill {
  background: var(--tenon-card);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.notifications {
  pointer-events: none;
}

.notification {
  border: 1px solid var(--notification-color);
  background: var(--tenon-done-ground);

  &[role='alert'] {
    background: var(--tenon-late-ground);
    pointer-events: auto;
  }
}

.notificationText {
  font-weight: 500;
}

.months {
  display: flex;
  height: 14rem;
}

.month {
  display: grid;
  flex: 1;
  grid-template: 1.25rem minmax(0, 1fr) 2.5rem / minmax(0, 1fr);
  min-width: 0;
  border-radius: var(--mantine-radius-md);
  color: var(--tenon-secondary-text);
  font-size: 0.75rem;
  font-weight: 500;
  line-height: 1.3;
  white-space: nowrap;

  &:hover {
    background: var(--tenon-free-fill);
  }
}

.column {
  position: relative;
  grid-row: 2;
  place-self: end center;
  width: min(2.5rem, 70%);
  min-height: 2px;
}

.parts {
  display: flex;
  flex-direction: column-reverse;
  height: 100%;
  overflow: hidden;
  border-radius: 0.5rem;
  background: var(--tenon-other-ground);
}

.total {
  position: absolute;
  bottom: 100%;
  left: 50%;
  color: var(--tenon-text);
  font-weight: 600;
  translate: -50% -2px;
}

.name {
  grid-row: 3;
  justify-self: center;
  width: min-content;
  padding-top: 0.375rem;
  text-align: center;
  white-space: normal;
}

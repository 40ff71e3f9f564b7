.planner {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
}

.weekdays {
  display: flex;
  gap: 0.1875rem;
}

.weekday {
  flex: 1;
  height: 2.25rem;
  border: 0;
  background: var(--tenon-field);
  color: var(--tenon-secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;

  &[data-checked] {
    background: var(--tenon-timber);
    color: white;
  }
}

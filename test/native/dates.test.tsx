import { createDates } from '../../apps/mobile/src/i18n/dates';

test('what has just happened was today, even where the center is already in tomorrow', () => {
  jest.useFakeTimers({ now: new Date(2026, 8, 15, 21, 30) });
  const dates = createDates('en', '2026-09-16', (key, values) => values?.day ?? key);
  expect(dates.dayAndTime(new Date().toISOString())).toBe('common.dates.today');
});

import {
  addDays,
  isWithin,
  type Holiday,
  type HolidayRegions,
  type HolidaysQuery,
  type Language,
} from '@tenon/domain';
import type Holidays from 'date-holidays';
import moment from 'moment';
import { Refusal } from '../http/refusal';

// Its tables are large, and only an admin who fills a year needs them.
async function loadHolidays(): Promise<typeof Holidays> {
  return (await import('date-holidays')).default;
}

/** Countries, as FR, and their parts that have holidays of their own, as FR-57. */
export async function listHolidayRegions(language: Language, timeZone: string): Promise<HolidayRegions> {
  const Calendar = await loadHolidays();
  const world = new Calendar();
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const countries = Object.keys(world.getCountries());
  const regions = countries.flatMap((code) => {
    const name = names.of(code) ?? code;
    const states = Object.entries(world.getStates(code, language) ?? {});
    return [
      { code, name },
      ...states.map(([state, part]) => ({ code: `${code}-${state}`, name: `${name} · ${part}` })),
    ];
  });
  return {
    regions: regions.sort((one, other) => one.name.localeCompare(other.name, language)),
    suggested: countries.find((code) => new Calendar(code).getTimezones()?.includes(timeZone)) ?? null,
  };
}

export async function readHolidays({ region, language, ...range }: HolidaysQuery): Promise<Holiday[]> {
  const Calendar = await loadHolidays();
  const world = new Calendar();
  const [country = '', state] = region.split('-');
  if (!(country in world.getCountries()) || (state && !world.getStates(country)?.[state])) {
    throw new Refusal('not_found', `No public holidays are known for “${region}”.`);
  }
  const calendar = new Calendar({ country, state }, { types: ['public'] });
  const holidays: Holiday[] = [];
  for (let year = parseInt(range.start); year <= parseInt(range.end); year += 1) {
    for (const { date, start, end, name } of calendar.getHolidays(year, language)) {
      // Some last several days. One that takes only an evening rounds to none.
      const length = Math.round(moment(end).diff(start, 'days', true));
      const days = Array.from({ length }, (_, index) => addDays(date.slice(0, 10), index));
      holidays.push(...days.map((day) => ({ day, title: name })));
    }
  }
  return holidays.filter(({ day }) => isWithin(range, day));
}

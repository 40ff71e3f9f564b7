import { afterEach, describe, expect, test, vi } from 'vitest';
import { readCalendarFile } from '../../apps/server/src/calendar/ics/read';
import { allDay, event, icsFile, lesson } from './icsFiles';

const read = async (file, setting = {}) =>
  readCalendarFile(Buffer.from(file), { timeZone: 'Europe/Paris', ...setting }, 'en');
const rowsOf = async (file, setting) =>
  (await read(file, setting)).rows.map(({ title, kind, start, end }) => `${start} ${end} ${kind} ${title}`);
const startsOf = async (file, setting) => (await read(file, setting)).rows.map(({ start }) => start);

afterEach(() => vi.unstubAllEnvs());

describe.each(['Europe/Paris', 'America/Martinique', 'America/Santiago', 'Pacific/Auckland'])(
  'on a server in %s',
  (zone) => {
    test('all-day events keep their days, however their end is written', async () => {
      vi.stubEnv('TZ', zone);
      const file = icsFile(
        allDay('Next day', '20270301', '20270302'),
        allDay('Same day', '20270303', '20270303'),
        event('No end', 'DTSTART:20270305'),
        event('Duration', 'DTSTART;VALUE=DATE:20270327', 'DURATION:P3D'),
        event(
          'Outlook',
          'DTSTART;TZID="Romance Standard Time":20270405T000000',
          'DTEND;TZID="Romance Standard Time":20270407T000000',
        ),
        event('Vacances', 'DTSTART:20271022T220000Z', 'DTEND:20271101T230000Z'),
      );
      expect(await rowsOf(file)).toEqual([
        '2027-03-01 2027-03-01 other Next day',
        '2027-03-03 2027-03-03 other Same day',
        '2027-03-05 2027-03-05 other No end',
        '2027-03-27 2027-03-29 other Duration',
        '2027-04-05 2027-04-06 other Outlook',
        '2027-10-23 2027-11-01 other Vacances',
      ]);
    });

    test('a UTC time falls on the organization’s day', async () => {
      vi.stubEnv('TZ', zone);
      const file = icsFile(event('Maths', 'DTSTART:20270110T200000Z', 'DURATION:PT2H'));
      expect(await startsOf(file, { timeZone: 'Pacific/Auckland' })).toEqual(['2027-01-11']);
      expect(await startsOf(file, { timeZone: 'America/Martinique' })).toEqual(['2027-01-10']);
    });
  },
);

test('a timetable’s lessons fold into periods at the center, without the cancelled ones', async () => {
  const file = icsFile(
    lesson('Gestion d’entreprise', '20270112'),
    lesson('Technologie', '20270111'),
    lesson('Préparation à l’examen', '20270113'),
    lesson('Examen blanc', '20270113'),
    lesson('Anglais', '20270114', 'STATUS:CANCELLED'),
    lesson('Annulation : Anglais', '20270115'),
    lesson('Entreprise', '20270118'),
    lesson('Entreprise', '20270119'),
    event('Fournil de nuit', 'DTSTART:20270125T220000', 'DTEND:20270126T050000'),
  );
  expect(await rowsOf(file)).toEqual([
    '2027-01-11 2027-01-13 center At the center',
    '2027-01-13 2027-01-13 exam Examen blanc',
    '2027-01-18 2027-01-19 company Entreprise',
    '2027-01-25 2027-01-25 center Fournil de nuit',
  ]);
  expect((await read(file)).problems).toEqual([{ message: 'Cancelled events left out: 2.' }]);
});

test('repeats are expanded with their exclusions, moves and additions, in a zone that the file does not define', async () => {
  const at = (name, day) => `${name};TZID=Pacific/Auckland:${day}T090000`;
  const file = icsFile(
    event(
      'Maths',
      'UID:m',
      at('DTSTART', '20270322'),
      'DURATION:PT3H',
      'RRULE:FREQ=WEEKLY;UNTIL=20270502T210000Z',
      at('EXDATE', '20270329'),
      'EXDATE:20270425T210000Z',
      at('RDATE', '20270520'),
    ),
    event('Maths', 'UID:m', at('RECURRENCE-ID', '20270405'), at('DTSTART', '20270407')),
    event('Maths', 'UID:m', at('RECURRENCE-ID', '20270412'), at('DTSTART', '20270412'), 'STATUS:CANCELLED'),
  );
  expect(await startsOf(file)).toEqual([
    '2027-03-22',
    '2027-04-07',
    '2027-04-19',
    '2027-05-03',
    '2027-05-20',
  ]);
});

test('a byte order mark, spaces before bare line feeds and a fold inside a letter change nothing', async () => {
  const [head, tail] = `\uFEFF${icsFile(allDay('Lundi de Pâques\\, f#rié', '20270329', '20270330'))}`
    .replaceAll('\r', ' ')
    .split('#');
  const file = Buffer.concat([Buffer.from(head), Buffer.from([0xc3, 0x0a, 0x20, 0xa9]), Buffer.from(tail)]);
  expect(await rowsOf(file)).toEqual(['2027-03-29 2027-03-29 other Lundi de Pâques, férié']);
});

test('each event that is left out is named with its line, and the rest are read', async () => {
  const { rows, problems } = await read(
    icsFile(
      allDay('Backwards', '20270310', '20270301'),
      allDay('No such day', '20270231', '20270305'),
      lesson('For ever', '20270111', 'RRULE:FREQ=WEEKLY'),
      lesson('Every second', '20270111', 'RRULE:FREQ=SECONDLY;COUNT=999999999'),
      lesson('Broken', '20270111', 'a line of nothing'),
      lesson('Sound', '20270112'),
    ),
  );
  expect(rows).toMatchObject([{ title: 'Sound' }]);
  expect(problems).toEqual([
    { line: 3, message: '“Backwards” ends before it starts, and is left out.' },
    { line: 8, message: expect.stringContaining('does not exist') },
    { line: 13, message: expect.stringContaining('repeats with no end') },
    { line: 19, message: expect.stringContaining('more than once a day') },
    { line: 25, message: 'An event cannot be read, and is left out.' },
  ]);
});

test('for a cohort, an endless repeat stops with the training and other years are left out', async () => {
  const file = icsFile(event('Christmas', 'DTSTART;VALUE=DATE:20241225', 'RRULE:FREQ=YEARLY'));
  const { rows, problems } = await read(file, { training: { start: '2026-09-01', end: '2028-08-31' } });
  expect(rows.map(({ start }) => start)).toEqual(['2026-12-25', '2027-12-25']);
  expect(problems.map(({ message }) => message).join()).toMatch(/last day.*outside the cohort’s dates: 2/);
});

test('a file is never read as empty in silence', async () => {
  await expect(read('name,date\nExam,2027-01-01')).rejects.toThrow('not an iCalendar file');
  await expect(read('')).rejects.toThrow('not an iCalendar file');
  expect((await read(icsFile())).problems[0].message).toContain('holds no events');
  expect((await read(icsFile(lesson('Maths', '20270111')).slice(0, 70))).problems[0].message).toContain(
    'stops before its end',
  );
});

test('a repeat that is too long, or that never reaches a day, refuses the file', async () => {
  const repeating = (rule) => read(icsFile(lesson('Maths', '20270111', `RRULE:${rule}`)));
  await expect(repeating('FREQ=DAILY;COUNT=999999999')).rejects.toThrow('at most 20,000 events');
  await expect(repeating('FREQ=DAILY;INTERVAL=7;BYDAY=TU;COUNT=5')).rejects.toThrow('on line 3');
});

test.each(['utf8', 'latin1', 'utf16le'])('a file in %s keeps its accents', async (encoding) => {
  for (const title of ['Réunion', 'Fête du Travail', 'Jour de Noël']) {
    const file = Buffer.from(icsFile(lesson(title, '20270111')), encoding);
    const problems = encoding === 'latin1' ? [{ message: expect.stringContaining('not in UTF-8') }] : [];
    expect(await read(file)).toMatchObject({ rows: [{ title }], problems });
  }
});

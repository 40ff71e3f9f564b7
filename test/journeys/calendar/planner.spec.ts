import { allDay, icsFile, lesson } from '../../calendar/icsFiles';
import { button, dropFile, menuItem } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { cell, drag, test } from './bakery';

const expectDay = (page, day, words) =>
  expect(cell(page, day)).toHaveAccessibleName(new RegExp(`\\d{4}\\. ${words}$`));

test('an admin plans by dragging, by keyboard and by form, with undo', async ({ bakery }) => {
  await bakery.fill();
  const desk = await bakery.planner();

  await drag(desk, cell(desk, '2027-02-10'), cell(desk, '2027-02-04'));
  await menuItem(desk, /^At the company/).click();
  await expectDay(desk, '2027-02-09', 'At the company');
  await expectDay(desk, '2027-02-06', 'Nothing planned');
  await expectDay(desk, '2027-02-11', 'At the center');
  await button(desk, 'Undo').click();
  await expectDay(desk, '2027-02-09', 'At the center');
  await button(desk, 'Redo').click();
  await expectDay(desk, '2027-02-09', 'At the company');

  await cell(desk, '2027-05-14').focus();
  for (const key of ['ArrowDown', 'Shift+ArrowRight', 'Enter']) await desk.keyboard.press(key);
  await expect(menuItem(desk, /^At the center/)).toBeFocused();
  // Mantine focuses a menu from two timers, and the second would undo a key pressed between them.
  await desk.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  for (const key of ['ArrowDown', 'ArrowDown']) await desk.keyboard.press(key);
  await expect(menuItem(desk, /^Exam/)).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(desk.getByLabel('Title')).toBeFocused();
  await desk.keyboard.type('Finals\n');
  await expectDay(desk, '2027-06-15', 'Exam: Finals. At the center');
  await expect(cell(desk, '2027-06-15')).toBeFocused();
  await desk.keyboard.press('Delete');
  await expectDay(desk, '2027-06-15', 'Nothing planned');
  await desk.keyboard.press('ControlOrMeta+z');
  await expectDay(desk, '2027-06-15', 'Exam: Finals. At the center');

  await cell(desk, '2027-06-14').click();
  await menuItem(desk, 'Edit “Finals”').click();
  await desk.getByLabel('Last day').fill('01/06/2027');
  await desk.getByLabel('Title').press('Enter');
  await expect(desk.getByText('The last day cannot be before the first')).toBeVisible();
  await desk.getByLabel('Last day').fill('16/06/2027');
  const [finals] = (await bakery.admin.get('/admin/highlights?search=finals')).items;
  await bakery.admin.patch(`/admin/highlights/${finals.id}`, { title: 'Final exams' });
  await expectDay(desk, '2027-06-14', 'Exam: Final exams. At the center');
  await desk.getByLabel('Title').press('Enter');
  await button(desk, 'Load their version').click();
  await expect(desk.getByLabel('Title')).toHaveValue('Final exams');
  await button(desk, 'Remove').click();
  await expectDay(desk, '2027-06-14', 'At the center');

  await desk.getByRole('textbox', { name: 'Pattern' }).click();
  await desk.getByRole('option', { name: 'Same days every week' }).click();
  await desk.getByRole('link', { name: 'Templates' }).click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'Apply').click();
  await expect(button(desk, 'Preview')).toBeVisible();
  await expectDay(desk, '2027-02-02', 'At the center');
  await expectDay(desk, '2027-02-09', 'At the company');
});

test('an admin imports a timetable, updates it, and copies another cohort', async ({ bakery }) => {
  const other = await bakery.admin.post('/admin/cohorts', {
    name: 'Pastry 2026',
    startDate: '2026-09-07',
    endDate: '2027-08-31',
  });
  await bakery.fill({ cohortId: other.id });
  const desk = await bakery.planner();
  const timetable = icsFile(
    lesson('Maths', '20270111'),
    lesson('English', '20270112'),
    allDay('Jury', '20270614', '20270615'),
  );

  await button(desk, 'Import .ics').click();
  await dropFile(desk, 'timetable.ics', 'name;date');
  await expect(desk.getByText('This is not an iCalendar file')).toBeVisible();
  await dropFile(desk, 'timetable.ics', timetable);
  await desk.getByLabel('Kind of Jury').selectOption('Exam');
  await button(desk, 'Add 2 highlights').click();
  await expectDay(desk, '2027-01-12', 'At the center');
  await expectDay(desk, '2027-06-14', 'Exam: Jury');

  await button(desk, 'Import .ics').click();
  await dropFile(desk, 'timetable.ics', timetable);
  await expect(desk.getByText('Everything in this file is already on the calendar.')).toBeVisible();
  await button(desk, 'Choose another file').click();
  const changed = icsFile(
    allDay('Bakehouse', '20270112', '20270113'),
    lesson('English', '20270114'),
    allDay('Jury', '20270621', '20270622'),
  );
  await dropFile(desk, 'timetable.ics', changed);
  await expect(button(desk, 'Add 3 highlights')).toBeVisible();
  const removeAll = desk.getByLabel('Remove what was imported earlier');
  await removeAll.check();
  await desk.getByLabel('Kind of Bakehouse').selectOption('center');
  await expect(button(desk, 'Add 2 and remove 1')).toBeVisible();
  await removeAll.check();
  await button(desk, 'Add 2 and remove 2').click();
  for (const day of ['2027-01-11', '2027-06-14']) await expectDay(desk, day, 'Nothing planned');
  await expectDay(desk, '2027-01-12', 'At the center');
  await expectDay(desk, '2027-06-21', 'Other: Jury');

  await button(desk, 'Copy a cohort').click();
  await desk.getByRole('textbox', { name: 'Copy from' }).click();
  await desk.getByRole('option', { name: 'Pastry 2026' }).click();
  await button(desk, /^Add \d+ highlights/).click();
  await expectDay(desk, '2026-11-11', 'Other: Armistice.*');
  await expectDay(desk, '2027-01-12', 'At the center');
  await expectDay(desk, '2027-01-13', 'At the company');
});

import { addDays, isDigestTime } from '@tenon/domain';
import { codeIn, invite } from '../../support/accounts';
import {
  button,
  confirm,
  downloaded,
  field,
  figure,
  follow,
  heading,
  menuItem,
  press,
  row,
  shown,
  tableRow,
} from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { createCenter } from '../../support/center';
import { addPhoto } from '../activities/forms';

test('acceptance 7: an activity 2 days past due has the late badge, and monitoring counts it, live', async ({
  center,
  openPhone,
  openConsole,
}) => {
  await center.distribute({ title: 'First month' }, addDays(center.today, -2));
  await center.distribute({ title: 'Second month' }, addDays(center.today, 28));
  const [phone, desk] = await Promise.all([openPhone(center.apprentice), openConsole(center.admin)]);

  await expect(row(phone, 'First month')).toContainText('Late');
  await expect(row(phone, 'Second month')).not.toContainText('Late');
  await expect(figure(desk, 'Late activity')).toHaveText(/^1Late/);
  await follow(desk, center.cohort.name);
  await expect(tableRow(desk, 'Léa Martin')).toContainText('LateTo do');
  await tableRow(desk, 'Léa Martin').getByRole('link', { name: 'Late' }).click();
  await expect(heading(desk, 'First month')).toBeVisible();

  await test.step('a submission shows in the console by itself, with its photo', async () => {
    await row(phone, 'First month').click();
    await field(phone, 'What was hardest').fill('Getting up at <b>three</b>');
    await addPhoto(phone);
    await phone.getByRole('img', { name: 'A photo of your work' }).waitFor();
    await button(phone, 'Submit').click();

    await expect(figure(desk, 'Waiting for validation')).toHaveText(/^1Waiting/);
    await expect(figure(desk, 'Late activities')).toHaveText(/^0Late/);
    await expect(desk.getByText('Getting up at <b>three</b>')).toBeVisible();
    await expect(desk.getByAltText('A photo of your work')).toHaveJSProperty('naturalHeight', 1600);
    await expect(desk.getByText('Léa Martin handed in')).toBeVisible();
  });

  await test.step('the admin moves, withdraws and restores one activity, and the phone follows', async () => {
    await follow(desk, 'Second month');
    await press(desk, 'Actions for Second month');
    await menuItem(desk, 'Move the due date').click();
    await field(desk, 'Due date').fill(addDays(center.today, -5));
    await field(desk, 'Due date').press('Enter');
    await expect(row(phone, 'Second month')).toContainText('Late');

    await press(desk, 'Actions for Second month');
    await menuItem(desk, 'Withdraw').click();
    await confirm(desk, 'Withdraw');
    await expect(shown(phone, 'Second month')).toBeHidden();
    await expect(figure(desk, 'Activities validated')).toContainText('0 of 1');

    await press(desk, 'Actions for Second month');
    await menuItem(desk, 'Restore').click();
    await expect(row(phone, 'Second month')).toBeVisible();
    await expect(figure(desk, 'Activities validated')).toContainText('0 of 2');
  });
});

test('an admin exports who is late, reminds them, and finds it in the log', async ({
  server,
  openConsole,
}) => {
  // Somewhere that the hourly job sends no digest while this test runs.
  const timeZone = ['UTC', 'Pacific/Auckland'].find((zone) =>
    [0, 600_000].every((later) => !isDigestTime(zone, new Date(Date.now() + later))),
  );
  const center = await createCenter(server, { timeZone });
  const quiet = await center.addPerson('apprentice', '=Noah Garcia');
  await quiet.patch('/me', { remindersEnabled: false });
  await center.enroll(quiet);
  await center.distribute({}, addDays(center.today, -3));
  await center.enroll(await center.addPerson('apprentice', 'Chloé Roux'));

  const desk = await openConsole(center.admin);
  await tableRow(desk, center.cohort.name).getByRole('link').click();
  await expect(tableRow(desk, 'Chloé Roux')).toContainText('To do');
  await follow(desk, 'Late activities');
  await expect(button(desk, 'Late 2')).toHaveAttribute('aria-pressed', 'true');
  await expect(tableRow(desk, 'Chloé Roux')).toBeHidden();
  await desk.reload();
  const { name, content } = await downloaded(desk, () => press(desk, 'Export'));
  expect(name).toMatch(/Bakery, first year\.csv$/);
  expect(
    content
      .trim()
      .split('\r\n')
      .map((line) => line.split(',')[0]),
  ).toEqual(['Apprentice', `"'=Noah Garcia"`, 'Léa Martin']);

  await press(desk, 'Remind 2 late');
  await expect(figure(desk, '1 person will get an e-mail')).toContainText('Léa Martin');
  await confirm(desk, 'Send');
  await expect(figure(desk, 'An e-mail is on its way to 1 person')).toContainText('Léa Martin');
  await expect(figure(desk, '1 person skipped')).toContainText(/Noah Garcia.*Turned reminders off/);
  expect((await server.inbox.waitFor(center.apprentice.email)).text).toContain('Follow-up point');

  await desk.getByRole('link', { name: 'Reminder log' }).click();
  await expect(tableRow(desk, 'Léa Martin')).toContainText(/Late: 1.*Amélie Durand.*Sent/);
});

test('a late apprentice who never joined gets a new invitation in place of a reminder', async ({
  server,
  center,
  openConsole,
}) => {
  const absent = await invite(server, center.admin);
  await center.enroll(absent);
  await center.distribute({}, addDays(center.today, -3));

  const desk = await openConsole(center.admin);
  await press(desk, 'Remind 2 late');
  await confirm(desk, 'Resend invitation');
  await expect(desk.getByText('A new invitation is on its way')).toBeVisible();
  expect(codeIn(await server.inbox.waitFor(absent.email, 2))).not.toBe(absent.code);
});

test('by keyboard, the grid opens on the activities around today, and keeps its place', async ({
  center,
  openConsole,
}) => {
  for (let week = 1; week <= 10; week++)
    await center.distribute({ title: `Week ${week}` }, addDays(center.today, 7 * week - 50));
  const desk = await openConsole(center.admin);
  const titles = desk.getByRole('columnheader').getByText('Week');

  await tableRow(desk, center.cohort.name).getByRole('link').press('Enter');
  await expect(titles).toHaveText(['Week 5', 'Week 6', 'Week 7', 'Week 8']);
  await button(desk, 'Earlier activities').press('Enter');
  await expect(titles).toHaveText(['Week 1', 'Week 2', 'Week 3', 'Week 4']);
  await expect(button(desk, 'Earlier activities')).toBeFocused();
  await tableRow(desk, 'Léa Martin').getByRole('link', { name: 'Léa Martin' }).press('Enter');
  await expect(heading(desk, 'Week 1')).toBeVisible();
  await desk.goBack();
  await expect(titles).toHaveText(['Week 1', 'Week 2', 'Week 3', 'Week 4']);
});

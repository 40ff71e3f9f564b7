import { button, heading, tab } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { cell, drag, test } from './bakery';

test('a year filled from a rhythm shows on the phone, then offline', async ({ bakery, server }) => {
  const [desk, phone] = await Promise.all([bakery.planner(), bakery.phoneOf(bakery.apprentice)]);
  await desk.getByLabel('First center day').fill('14/09/2026');
  await desk.getByRole('heading', { name: 'Preview: nothing is saved yet' }).click();
  await expect(cell(desk, '2027-01-18')).toHaveAccessibleName(/At the center/);
  expect((await bakery.admin.get('/admin/highlights')).total).toBe(0);
  await button(desk, 'Apply').click();
  await expect(phone.getByText('At the company this week')).toBeVisible();

  await phone.route(`${server.url}/**`, (route) => route.abort());
  await phone.reload();
  await tab(phone, 'Calendar').click();
  await expect(phone.getByText('Next at the center: Mon 18 Jan')).toBeVisible();
  await expect(phone.getByText('4 – 15 Jan · day 4 of 10')).toBeVisible();
  await expect(button(phone, 'Friday 1 January. Other: New Year’s Day')).toBeVisible();

  await drag(phone, button(phone, /^Saturday 16 January/), button(phone, /^Monday 11 January/));
  await expect(heading(phone, 'February 2027')).toBeVisible();
  await expect(heading(phone, 'Monday 1 February')).toBeVisible();
  await button(phone, /^Tuesday 9 February/).click();
  await expect(heading(phone, 'Tuesday 9 February')).toBeVisible();
  await tab(phone, 'Year').click();
  await phone.getByRole('switch', { name: 'Reminders' }).click();
  await expect(phone.getByText('This needs a connection.')).toBeVisible();
  await button(phone, /^March 2027/).click();
  await expect(button(phone, /^\w+day \d+ March\./)).toHaveCount(31);
  await button(phone, 'Today').click();
  await expect(heading(phone, 'Today, Thursday 7 January')).toBeVisible();
});

test('a moved due date moves on the phone and in the feed, and a tap opens the activity', async ({
  bakery,
}) => {
  await bakery.fill();
  await bakery.distribute({ title: 'Workshop review' }, '2027-01-15');
  const [desk, phone] = await Promise.all([bakery.planner(), bakery.phoneOf(bakery.tutor)]);

  await button(phone, /^The week/).click();
  await button(phone, 'Next week').click();
  await expect(button(phone, /^Workshop review Due Fri 15 Jan/)).toBeVisible();
  await button(phone, /^Léa Martin Company Mon–Fri/).click();
  await tab(phone, 'Year').click();
  await phone.getByRole('switch', { name: 'Reminders' }).click();
  await expect.poll(async () => (await bakery.tutor.get('/me')).remindersEnabled).toBe(false);
  await button(phone, /^Add to my calendar/).click();
  await button(phone, 'Create my link').click();
  const url = await phone.getByText(/tenon\.ics$/).textContent();
  const feed = async () => (await fetch(url)).text();
  expect(await feed()).toContain('DTSTART;VALUE=DATE:20270115');
  await button(phone, 'Close').click();

  await drag(desk, cell(desk, '2027-01-15').locator('[data-due]'), cell(desk, '2027-01-20'));
  await button(desk, 'Save').click();
  await tab(phone, 'Month').click();
  await button(phone, 'Wednesday 20 January. At the center. Due: Workshop review').click();
  expect(await feed()).toContain('DTSTART;VALUE=DATE:20270120');
  expect(await feed()).not.toContain('DTSTART;VALUE=DATE:20270115');

  await button(phone, /^At the center 18 – 22 Jan/).click();
  await button(phone.getByRole('dialog'), /^Workshop review/).click();
  await expect(phone.getByText('What was hardest this month?')).toBeVisible();
  await button(desk, 'Undo').click();
  await expect(cell(desk, '2027-01-15')).toHaveAccessibleName(/Due: Workshop review/);
});

test('phones in any time zone agree with the console on “late”, and roll over at the center’s midnight', async ({
  bakery,
  server,
}) => {
  await bakery.distribute({ title: 'Workshop review' }, '2027-01-07');
  server.clock.now = new Date('2027-01-07T23:50:00+01:00');
  const zones = ['Europe/Paris', 'America/Martinique', 'America/Santiago', 'Pacific/Auckland'];
  const pages = await Promise.all([
    bakery.planner({ timezoneId: 'Pacific/Auckland' }),
    ...zones.map((timezoneId) => bakery.phoneOf(bakery.apprentice, { timezoneId })),
  ]);
  const [desk, ...phones] = pages;
  for (const phone of phones) await tab(phone, 'Calendar').click();

  async function expectAt(time, today, mark) {
    server.clock.now = new Date(time);
    for (const page of pages) {
      await page.clock.setFixedTime(server.clock.now);
      await page.clock.fastForward(30_000);
    }
    await expect(cell(desk, '2027-01-07')).toHaveAccessibleName(
      `Thursday 7 January 2027. ${mark}: Workshop review`,
    );
    for (const phone of phones) {
      await expect(heading(phone, `Today, ${today}`)).toBeVisible();
      await expect(button(phone, new RegExp(`Thursday 7 January. ${mark}: Workshop review`))).toBeVisible();
    }
  }
  await expectAt('2027-01-07T23:59:00+01:00', 'Thursday 7 January', 'Due');
  await expectAt('2027-01-08T00:01:00+01:00', 'Friday 8 January', 'Late');
});

import { csv, workbook } from '../../imports/files';
import { choose, downloaded, dropFile, figure, heading, press } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { createOrganization } from '../../support/center';
import { asCsv, rosterRows } from './roster';

test('an empty organization gets a framework and 30 paired apprentices from two files', async ({
  server,
  openConsole,
}) => {
  const { admin, orgId } = await createOrganization(server);
  const domain = `${orgId.slice(0, 8)}.example.org`;
  const page = await openConsole(admin);

  await page.getByRole('navigation').getByRole('link', { name: 'Frameworks' }).click();
  await page.getByRole('link', { name: 'Import a file' }).first().click();
  expect((await downloaded(page, () => press(page, 'Download a model file'))).name).toBe('framework.csv');
  await dropFile(
    page,
    'Baker.csv',
    csv('Chapter;Skill;Hours', 'Bread;Weigh, mix;8', ';Shape;4', 'Shop;Serve;2'),
  );
  await expect(page.getByText('The file names no blocks')).toBeVisible();
  await choose(page, 'Import “Chapter” as', 'Block');
  await expect(page.getByText('The file names no blocks')).toBeHidden();
  await press(page, 'Preview');
  await expect(page.getByText('The file holds 2 blocks and 3 skills.')).toBeVisible();
  await press(page, 'Import the framework');
  await expect(page.getByText('“Baker” is imported')).toBeVisible();

  const list = await workbook({
    Apprentis: [['Rentrée'], [], ...rosterRows(domain), ['Petit', 'Zoé', null, 'zoe@']],
  });
  await page.goto('users/import');
  await dropFile(page, 'apprentis.xlsx', list);
  await press(page, 'Preview');
  await expect(page.getByRole('listitem').filter({ hasText: 'Line 34' })).toContainText(
    '“zoe@” is not a valid',
  );
  await press(page, 'Import 41 people');
  await expect(page.getByLabel('Start date')).toBeFocused();
  await page.getByLabel('Start date').fill('01/09/2026');
  await page.getByLabel('End date').fill('30/06/2099');
  await choose(page, 'Framework', 'Baker');
  expect((await admin.get('/admin/users')).total).toBe(1);
  await press(page, 'Import 41 people');
  await expect(figure(page, 'Apprentices enrolled')).toContainText('30');

  const [cohort] = (await admin.get('/admin/cohorts')).items;
  expect(cohort).toMatchObject({ name: 'CAP Boulanger', frameworkTitle: 'Baker', startDate: '2026-09-01' });
  const { items } = await admin.get(`/admin/enrollments?cohortId=${cohort.id}`);
  expect(items.filter(({ tutorIds, referentIds }) => tutorIds[0] && referentIds[0])).toHaveLength(30);
  await server.inbox.waitFor(`tuteur0@${domain}`);

  await page.goto(`cohorts/${cohort.id}/apprentices`);
  await page.getByRole('link', { name: 'Import a list' }).click();
  await dropFile(page, 'apprentis.xlsx', list);
  await press(page, 'Preview');
  await expect(figure(page, 'Unchanged')).toContainText('41');
  await expect(page.getByText('Everything in this file is already here.')).toBeVisible();
});

test('a long import whose connection drops goes on from where it stopped', async ({
  center,
  openConsole,
}) => {
  const page = await openConsole(center.admin);
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.goto(`users/import?into=${center.cohort.id}`);
  await dropFile(page, 'long.csv', asCsv(rosterRows(`${center.orgId}.example.org`, 200)));
  await press(page, 'Preview');
  await expect(page.getByRole('textbox', { name: 'Enroll them in' })).toHaveValue(center.cohort.name);

  // The second part is saved, and its answer is lost.
  let sent = 0;
  await page.route('**/admin/imports/roster', async (route) => {
    const response = await route.fetch();
    await ((sent += 1) === 2 ? route.abort() : route.fulfill({ response }));
  });
  await press(page, 'Import 211 people');
  await expect(page.getByRole('alert')).toHaveText('200 of 211 people saved');
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(heading(page, 'Stop the import?')).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Resume');
  await expect(figure(page, 'People invited')).toContainText('211');
  expect((await center.admin.get('/admin/cohorts')).items).toMatchObject([{ apprenticeCount: 201 }]);
});

test('a file that names more than 100 new cohorts is stopped at its preview', async ({
  center,
  openConsole,
}) => {
  const page = await openConsole(center.admin);
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.goto('users/import');
  const lines = Array.from({ length: 101 }, (_, n) => [
    `A ${n}`,
    `a${n}@${center.orgId}.example.org`,
    `Class ${n}`,
  ]);
  await dropFile(page, 'classes.csv', asCsv([['Name', 'E-mail', 'Cohort'], ...lines]));
  await press(page, 'Preview');
  await expect(page.getByText('The file names more than 100 new cohorts.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 101 people' })).toBeDisabled();
});

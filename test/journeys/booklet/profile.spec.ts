import { readFile } from 'node:fs/promises';
import { button, choice, confirm, field, openTab, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { ratingChange } from '../../support/changes';
import { pagesOf } from '../../support/pdf';
import { closeCohort } from './steps';

test('acceptance 10: the record is hidden until the cohort is closed, then downloads as a PDF of the skills', async ({
  center,
  openPhone,
}) => {
  const [apprentice, tutor] = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  await center.tutor.push(ratingChange(center.enrollment, center.skills[0], 3));
  await openTab(apprentice, 'Profile');
  await expect(shown(apprentice, 'Apprentice · Bakery, first year')).toBeVisible();
  await expect(row(apprentice, 'Apprenticeship record')).toBeHidden();

  await closeCohort(center);
  await row(apprentice, 'Apprenticeship record').click();
  await expect(shown(apprentice, '1 of 4')).toBeVisible();
  await apprentice.context().setOffline(true);
  await button(apprentice, 'Download').click();
  await expect(shown(apprentice, 'Downloading needs a connection.')).toBeVisible();
  await apprentice.context().setOffline(false);
  const [download] = await Promise.all([
    apprentice.waitForEvent('download'),
    button(apprentice, 'Download').click(),
  ]);

  expect(download.suggestedFilename()).toBe('apprenticeship-record-lea-martin.pdf');
  const text = (await pagesOf(await readFile(await download.path()))).join(' ');
  for (const { label } of center.skills) expect(text).toContain(label);
  expect(text).toContain('Weigh and mix a dough — 3 Marc Lefèvre');

  await row(tutor, 'Léa Martin').click();
  await openTab(tutor, 'Profile');
  await expect(row(tutor, 'Sync now')).toBeVisible();
  await expect(row(tutor, 'Apprenticeship record')).toBeHidden();
});

test('acceptance 12: a deletion request is pending in the console, which rejects or executes it', async ({
  center,
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([openPhone(center.apprentice), openConsole(center.admin)]);
  await openTab(phone, 'Profile');
  await row(phone, 'Request data deletion').click();
  await button(phone, 'Send my request').click();
  await expect(shown(phone, 'Your request is pending')).toBeVisible();

  await desk.getByRole('link', { name: 'Deletion requests 1 pending' }).click();
  await expect(desk.getByRole('row', { name: 'Léa Martin' })).toContainText('Pending');
  await button(desk, 'Reject').click();
  await field(desk, 'Reason').fill('Your contract runs until August.');
  await confirm(desk, 'Reject the request');
  await expect(shown(phone, 'Your contract runs until August.')).toBeVisible();

  await button(phone, 'Send my request').click();
  await button(desk, 'Approve').click();
  await expect(desk.getByRole('dialog')).toContainText('the answers, comments and photos');
  await confirm(desk, 'Approve and erase');
  await expect(desk.getByRole('row', { name: 'Deleted user' })).toHaveText([/Erased/, /Rejected/]);
  await expect(desk.getByRole('link', { name: 'Deletion requests', exact: true })).toBeVisible();
  await expect(field(phone, 'E-mail')).toBeVisible();

  await desk.getByRole('link', { name: 'Users' }).click();
  await button(desk, 'Actions for Marc Lefèvre').click();
  await desk.getByRole('menuitem', { name: 'Request data deletion' }).click();
  await confirm(desk, 'Request data deletion');
  await expect(desk.getByRole('row', { name: 'Marc Lefèvre' })).toContainText('Pending');
});

test('Profile serves an apprentice with no training, then one with a second', async ({
  center,
  openPhone,
}) => {
  const { admin, addPerson, enroll } = center;
  const newcomer = await addPerson('apprentice', 'Hugo Petit');
  const phone = await openPhone(newcomer);
  await openTab(phone, 'Profile');
  await expect(shown(phone, 'Apprentice · Riverside Training Center')).toBeVisible();
  await expect(row(phone, 'My tutor and referent')).toBeHidden();

  const past = await admin.post('/admin/cohorts', {
    name: 'Pastry',
    startDate: '2023-09-01',
    endDate: '2024-08-31',
  });
  await enroll(newcomer, { cohortId: past.id });
  await enroll(newcomer, { tutorIds: [] });
  await expect(shown(phone, 'Apprentice · Bakery, first year')).toBeVisible();
  await expect(row(phone, 'Apprenticeship record')).toContainText('Pastry');
  await row(phone, 'My tutor and referent').click();
  await expect(shown(phone, 'No tutor yet')).toBeVisible();
  await button(phone, 'Close').click();

  await row(phone, 'Switch training').click();
  await choice(phone, 'Pastry').click();
  await openTab(phone, 'Skills');
  await expect(shown(phone, 'No skills yet')).toBeVisible();
});

test('offline, Support says so, and a change of language waits to reach the account', async ({
  center,
  openPhone,
}) => {
  await center.admin.patch('/admin/organization', {
    name: 'Rive <b>Gauche</b>',
    contactEmail: 'office@example.org',
  });
  const phone = await openPhone(center.apprentice);
  await openTab(phone, 'Profile');
  await expect(row(phone, 'My tutor and referent')).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, 'Support').click();
  await expect(shown(phone, 'Support needs a connection')).toBeVisible();
  await button(phone, 'Back').click();
  await row(phone, 'Language').click();
  await choice(phone, 'Français').click();
  await button(phone, 'Assistance').click();

  await phone.context().setOffline(false);
  const support = phone.frameLocator('iframe');
  await expect(support.getByText('Contactez Rive <b>Gauche</b>.')).toBeVisible();
  await expect(support.getByRole('link', { name: 'office@example.org' })).toBeVisible();
  const me = async () =>
    (await center.apprentice.get('/sync')).users.find(({ role }) => role === 'apprentice');
  await expect.poll(me).toMatchObject({ language: 'fr' });
});

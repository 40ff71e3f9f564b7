import { button, confirm, field, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { signInOnPhone } from '../../support/browser/phone';
import { checkScreen } from '../../support/browser/screens';
import { submitPassword } from '../../support/browser/signIn';
import { addPhoto, restartOffline } from '../activities/forms';
import { inStore } from './storage';

const title = 'Follow-up point';
const conflictNotice = 'Updated by another user—check answers';

const answersOnServer = async ({ referent }) => (await referent.get('/sync')).activities[0].answers;

async function draftAdviceOffline(tutor) {
  await row(tutor, 'Léa Martin').click();
  await row(tutor, title).click();
  await tutor.context().setOffline(true);
  await field(tutor, 'Advice for the apprentice').fill('Preheat earlier');
  await expect(button(tutor, 'pending sync')).toBeVisible();
}

test('acceptance 11: a tutor with an unsynced draft is warned before signing out', async ({
  center,
  openPhone,
  server,
}) => {
  await center.distribute();
  const tutor = await openPhone(center.tutor);
  await draftAdviceOffline(tutor);
  await tutor.route(`${server.url}/changes`, (route) => route.abort());
  await button(tutor, 'Back').click();
  await tutor.getByRole('tab', { name: 'Profile' }).click();
  await row(tutor, 'Sign out').click();

  const warning = tutor.getByRole('dialog');
  await expect(warning).toContainText('Some of your work is not synced');
  await expect(warning).toContainText(/Follow-up point · due .+Léa Martin · Draft/);
  await confirm(tutor, 'Sync, then sign out');
  await expect(warning).toContainText('Not everything could be sent');
  await confirm(tutor, 'Stay signed in');

  await row(tutor, 'Sign out').click();
  const sending = new Promise((resolve) => void tutor.route(`${server.url}/changes`, resolve));
  await tutor.context().setOffline(false);
  await confirm(tutor, 'Sync, then sign out');
  await (await sending).continue();
  await expect(field(tutor, 'E-mail')).toBeVisible();
  expect(await answersOnServer(center)).toEqual({ advice: 'Preheat earlier' });

  // The tutorial does not come back.
  await submitPassword(tutor, center.tutor);
  await expect(row(tutor, 'Léa Martin')).toBeVisible();
});

test('a photo shows offline to its author and to its reviewer, until its booklet leaves', async ({
  center,
  openPhone,
  server,
}) => {
  const { admin, addPerson, enroll, enrollment } = center;
  const other = await enroll(await addPerson('apprentice', 'Hugo Petit'));
  await center.distribute();
  const [author, tutor] = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  const expectPhoto = (phone) =>
    expect(phone.getByRole('img', { name: 'A photo of your work' })).toHaveJSProperty('naturalHeight', 1600);
  await author.route('**/files/*', (route) => route.abort());
  // The tutor's token lapses just as the photo is asked for.
  const lapsed = { status: 401, json: { error: 'unauthorized', message: '' } };
  await tutor.route('**/files/*', (route) => route.fulfill(lapsed), { times: 1 });
  const renewal = tutor.waitForRequest('**/auth/refresh');
  await row(tutor, 'Léa Martin').click();
  await row(author, title).click();
  await field(author, 'What was hardest').fill('Scoring');
  await addPhoto(author);
  await expectPhoto(author);
  await button(author, 'Submit').click();
  await renewal;
  await expect.poll(() => inStore(tutor, 'downloads', 'count')).toBe(1);
  await expect.poll(() => inStore(author, 'photos', 'count')).toBe(0);

  await admin.patch(`/admin/enrollments/${other.id}`, { tutorIds: [] });
  await tutor.reload();
  await row(tutor, 'Léa Martin').waitFor();
  await expect(row(tutor, 'Hugo Petit')).toBeHidden();
  for (const phone of [author, tutor]) {
    await restartOffline(phone, server);
    if (phone === tutor) await row(tutor, 'Léa Martin').click();
    await row(phone, title).click();
    await expectPhoto(phone);
  }

  // The system purges the author's copy.
  await inStore(author, 'downloads', 'clear');
  await button(author, 'Back').click();
  await row(author, title).click();
  await shown(author, 'Shows when you’re online').scrollIntoViewIfNeeded();
  await checkScreen(author, 'sync-photo-offline');
  await author.unroute('**/files/*');
  await author.context().setOffline(false);
  await expectPhoto(author);

  await admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [] });
  await tutor.context().setOffline(false);
  await expect.poll(() => inStore(tutor, 'downloads', 'count')).toBe(0);
});

test('two devices answer one question: the later is told, and restores the other answer', async ({
  center,
  openPhone,
}) => {
  await center.distribute();
  const [phone, tablet] = await Promise.all([openPhone(center.apprentice), openPhone(center.apprentice)]);
  for (const device of [phone, tablet]) await row(device, title).click();
  await phone.context().setOffline(true);
  await field(phone, 'Goal for next month').fill('Run the morning bake alone');
  await field(tablet, 'What was hardest').fill('The early start');
  await field(tablet, 'Goal for next month').fill('Learn the deck oven');
  await button(tablet, 'Save draft').click();
  await expect(button(tablet, 'pending sync')).toBeHidden();

  await phone.context().setOffline(false);
  await expect(shown(phone, conflictNotice)).toBeVisible();
  await expect(shown(phone, 'Answered on two devices')).toHaveCount(1);
  await expect(field(phone, 'What was hardest')).toHaveValue('The early start');
  await expect(field(tablet, 'Goal for next month')).toHaveValue('Run the morning bake alone');

  await button(phone, 'Restore').click();
  await expect(field(tablet, 'Goal for next month')).toHaveValue('Learn the deck oven');
  await button(phone, 'Undo').click();
  await expect(field(phone, 'Goal for next month')).toHaveValue('Run the morning bake alone');
  await button(phone, 'Back').click();
  await row(phone, conflictNotice).click();
  await expect(shown(phone, 'Learn the deck oven')).toBeVisible();
  await button(phone, 'I have checked').click();
  await expect(shown(phone, conflictNotice)).toBeHidden();
  await expect(shown(phone, 'Everything is synced')).toBeVisible();
});

test('a rejected draft outlives its booklet, and is read, copied, retried and discarded', async ({
  center,
  openPhone,
}) => {
  await center.distribute();
  const tutor = await openPhone(center.tutor, { permissions: ['clipboard-read', 'clipboard-write'] });
  await draftAdviceOffline(tutor);
  await button(tutor, 'pending sync').click();
  await expect(shown(tutor, '1 change is safe on this phone')).toBeVisible();
  await center.admin.patch(`/admin/enrollments/${center.enrollment.id}`, { tutorIds: [] });
  await tutor.context().setOffline(false);
  await expect(row(tutor, 'A change was not accepted')).toBeVisible();

  await tutor.reload();
  await row(tutor, 'A change was not accepted').click();
  await expect(shown(tutor, /You no longer have access to this booklet/)).toBeVisible();
  await expect(shown(tutor, 'Preheat earlier')).toBeVisible();
  await button(tutor, 'Copy').click();
  await expect(shown(tutor, 'Copied')).toBeVisible();
  expect(await tutor.evaluate(() => navigator.clipboard.readText())).toBe(
    'Advice for the apprentice\nPreheat earlier',
  );
  await button(tutor, 'Try again').click();
  await expect(shown(tutor, 'It still can’t be sent')).toBeVisible();
  await button(tutor, 'Discard').click();
  await confirm(tutor, 'Discard');
  await expect(shown(tutor, 'Everything is synced')).toBeVisible();
});

test('a disabled user is signed out and told why, and their draft is sent once they are back', async ({
  center,
  openPhone,
}) => {
  await center.distribute();
  const tutor = await openPhone(center.tutor);
  await draftAdviceOffline(tutor);
  await center.admin.patch(`/admin/users/${center.tutor.id}`, { status: 'disabled' });
  await tutor.context().setOffline(false);
  await expect(shown(tutor, 'This account is disabled')).toBeVisible();
  expect(await answersOnServer(center)).toEqual({});

  await center.admin.patch(`/admin/users/${center.tutor.id}`, { status: 'active' });
  await signInOnPhone(tutor, center.tutor);
  await expect.poll(() => answersOnServer(center)).toEqual({ advice: 'Preheat earlier' });
});

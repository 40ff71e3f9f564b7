import * as catalogues from '../../../apps/mobile/src/i18n/catalogues';
import { button, confirm, field, row, shown, step } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { signInOnPhone } from '../../support/browser/phone';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { activityChange } from '../../support/changes';
import { addPhoto } from '../activities/forms';
import { inStore, whileDiskIsFull } from './storage';

const longTitle = 'Mid-year review of sourdough, laminated doughs and workshop hygiene';

/** The first page says that more is to come, and the next waits until `laterPages` says what becomes of it. */
async function slowDownFirstSync(phone) {
  let fate, release;
  const decided = new Promise((resolve) => (release = resolve));
  await phone.route(/\/sync\?/, async (route) => {
    if (!route.request().url().endsWith('since=')) return decided.then(() => route[fate]());
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), more: true, progress: 0.4 } });
  });
  return { laterPages: (action) => release((fate = action)) };
}

function storeCutMessage(phone, { id }, words) {
  const cut = `{"entity":"message","payload":{"body":"${words}`;
  return inStore(phone, 'storage', 'put', cut, `tenon/${id}/queue/cut`);
}

for (const language of tourLanguages) {
  const [sync, unsent, form, common, shell, profile] = [
    'sync',
    'unsent',
    'form',
    'common',
    'shell',
    'profile',
  ].map((name) => catalogues[name][language]);

  test(`tour: sync (${language})`, async ({ center, openPhone, server }) => {
    const { apprentice, referent, distribute, skills } = center;
    const { activity: shared } = await distribute({ title: 'Workshop review' });
    const { activity: closed } = await distribute({ title: longTitle });
    await distribute({ title: 'Food safety', place: 'center', skillIds: [skills[1].id] });

    const phone = await openPhone(undefined, { locale: locales[language] });
    const visit = async (text, name) => {
      await shown(phone, text).first().scrollIntoViewIfNeeded();
      await checkScreen(phone, `sync-${name}`);
    };
    const back = () => button(phone, common.back).click();

    const download = await slowDownFirstSync(phone);
    await signInOnPhone(phone, apprentice);
    await visit(/40/, 'first');
    download.laterPages('abort');
    await visit(shell.firstSync.failed, 'first-cut');
    download.laterPages('continue');

    await row(phone, 'Workshop review').click();
    await phone.unrouteAll({ behavior: 'wait' });
    await phone.context().setOffline(true);
    await whileDiskIsFull(phone, async () => {
      await field(phone, 'Goal for next month').fill('Run the morning bake alone');
      await visit(sync.alarms.storage, 'form-disk-full');
      await row(phone, sync.alarms.storage).click();
      await visit(sync.waiting, 'disk-full');
    });
    await button(phone, sync.now).click();
    await expect(shown(phone, sync.alarms.storage)).toBeHidden();
    await back();
    await back();
    await row(phone, 'Food safety').click();
    await field(phone, 'What was hardest').fill('The cold chain');
    await step(phone, skills[1].label, '2').click();
    await button(phone, form.submit).click();
    await row(phone, longTitle).click();
    await field(phone, 'Goal for next month').fill(
      'Keep the starter alive over the weekend, and fold the croissants myself.',
    );
    await addPhoto(phone, form.photo.gallery);
    await phone.getByRole('img', { name: 'A photo of your work' }).click();
    await phone.getByRole('dialog').getByRole('img', { name: 'A photo of your work' }).waitFor();
    await checkScreen(phone, 'sync-photo');
    await confirm(phone, common.close);
    await button(phone, form.photo.remove).click();
    await visit(form.photo.removeTitle, 'photo-remove');
    await confirm(phone, common.cancel);
    await button(phone, common.pendingSync).click();
    await visit(sync.waiting, 'waiting');
    await back();
    await back();
    await phone.getByRole('tab', { name: shell.tabs.Profile }).click();
    await row(phone, profile.signOut).click();
    await visit(sync.signOut.title, 'sign-out');
    await confirm(phone, sync.signOut.stay);

    let serverDown = true;
    await phone.route(`${server.url}/changes`, (route) => (serverDown ? route.abort() : route.continue()));
    await phone.context().setOffline(false);
    await row(phone, sync.now).click();
    for (let attempt = 1; attempt <= 5; attempt++) await button(phone, sync.now).click();
    await visit(sync.summary.failingHint, 'failing');
    await back();
    await phone.getByRole('tab', { name: shell.tabs.Activities }).click();
    await visit(sync.alarms.failing, 'banner');

    await apprentice.push(activityChange(shared, 'save', { answers: { goal: 'Learn the deck oven' } }));
    const [{ record }] = await apprentice.push(
      activityChange(closed, 'submit', { answers: { hardest: 'Folding' } }),
    );
    await referent.push(activityChange(record, 'validate'));
    await row(phone, sync.alarms.failing).click();
    const upload = new Promise((resolve) => void phone.route(`${server.url}/files`, resolve, { times: 1 }));
    await phone.context().setOffline(true);
    await shown(phone, sync.summary.safeHint_other).waitFor();
    serverDown = false;
    await phone.context().setOffline(false);
    await visit(/photo 1 /, 'uploading');
    await (await upload).continue();
    await visit(unsent.discard, 'refused');
    await button(phone, unsent.open).click();
    await visit(unsent.seeOptions, 'form-refused');
    await button(phone, unsent.seeOptions).click();
    await button(phone, unsent.discard).click();
    await visit(unsent.discardTitle, 'discard');
    await confirm(phone, unsent.discard);
    await expect(shown(phone, unsent.refused)).toBeHidden();
    await visit(sync.checked, 'conflict');
    await back();
    await row(phone, 'Workshop review').click();
    await visit(sync.conflict.restore, 'form-conflict');
    await button(phone, sync.checked).click();

    await server.services.db.deleteFrom('syncTags').where('orgId', '=', center.orgId).execute();
    await distribute();
    await expect(row(phone, sync.alarms.restored)).toBeVisible();
    await storeCutMessage(phone, apprentice, 'I’ll bring the form on Mon');
    await phone.reload();
    await row(phone, sync.alarms.damaged).click();
    await visit('I’ll bring the form on Mon', 'damaged-restored');
    await button(phone, sync.checked).click();
    await button(phone, unsent.discard).click();
    await confirm(phone, unsent.discard);
    await expect(shown(phone, sync.attention)).toBeHidden();
    await visit(sync.summary.synced, 'done');
    await inStore(phone, 'storage', 'put', '{"version":999,"deviceId":""}', 'tenon/install');
    await phone.reload();
    await visit(shell.unreadable.title, 'unreadable');
  });
}

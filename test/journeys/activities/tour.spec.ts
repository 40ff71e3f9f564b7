import { addDays } from '@tenon/domain';
import * as catalogues from '../../../apps/mobile/src/i18n/catalogues';
import { button, choice, confirm, field, row, shown, step } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { activityChange } from '../../support/changes';
import { addPhoto, denyCamera, integration } from './forms';

const longTitle = 'Mid-year review of sourdough, laminated doughs and workshop hygiene';

async function fillBooklet({ apprentice, referent, distribute, skills, today }) {
  await distribute({ ...integration, skillIds: [skills[1].id] }, addDays(today, -2));
  await distribute(
    { title: 'Mid-year satisfaction', kind: 'satisfaction', place: 'center' },
    addDays(today, 14),
  );
  for (const title of [longTitle, 'Food safety', 'First week']) {
    const { activity } = await distribute({ title });
    const answers = {
      hardest: 'Judging when the dough has proofed enough.',
      goal: 'Run the morning bake alone',
    };
    const [{ record }] = await apprentice.push(activityChange(activity, 'submit', { answers }));
    if (title === 'First week') await referent.push(activityChange(record, 'validate'));
  }
}

for (const language of tourLanguages) {
  const [form, common, activities, shell] = ['form', 'common', 'activities', 'shell'].map(
    (name) => catalogues[name][language],
  );

  test(`tour: activities (${language})`, async ({ center, openPhone }) => {
    const phone = await openPhone(center.apprentice, { locale: locales[language] });
    await expect(shown(phone, activities.empty)).toBeVisible();
    await checkScreen(phone, 'activities-empty');
    await center.enroll(await center.addPerson('apprentice', 'Marie-Charlotte de La Rochefoucauld-Diallo'));
    await fillBooklet(center);
    await expect(shown(phone, `${common.groups.validated} · 1`)).toBeVisible();
    await checkScreen(phone, 'activities-list');

    await row(phone, integration.title).click();
    await phone.context().setOffline(true);
    await step(phone, 'How at ease', '4').click();
    await checkScreen(phone, 'activities-form');
    await phone.getByRole('checkbox', { name: 'Mixer' }).click();
    await button(phone, form.submit).click();
    await checkScreen(phone, 'activities-form-blocked');
    await row(phone, 'Which shift').click();
    await choice(phone, 'Night').click();
    await row(phone, 'Which shift').click();
    await expect(choice(phone, 'Night')).toBeChecked();
    // The library takes no name for its modal, which is a dialog only in a browser.
    await checkScreen(phone, 'activities-dropdown', { skippedRules: ['aria-dialog-name'] });
    await button(phone, common.close).click();
    await denyCamera(phone);
    await button(phone, form.photo.camera).click();
    await button(phone, form.photo.openSettings).scrollIntoViewIfNeeded();
    await checkScreen(phone, 'activities-camera-denied');
    await addPhoto(phone, form.photo.gallery);
    await expect(shown(phone, form.photo.local)).toBeVisible();
    await step(phone, 'Shape and score', '2').click();
    await phone.getByRole('listitem').scrollIntoViewIfNeeded();
    await checkScreen(phone, 'activities-photo-and-skills');

    for (const name of ['Chloé Roux', 'Hugo Petit', 'Thảo Nguyễn'])
      await center.enroll(await center.addPerson('apprentice', name));
    const tutor = await openPhone(center.tutor, { locale: locales[language] });
    await expect(row(tutor, 'Hugo Petit')).toBeVisible();
    await checkScreen(tutor, 'activities-picker');
    await row(tutor, 'Léa Martin').click();
    await expect(shown(tutor, shell.switch)).toBeVisible();
    await checkScreen(tutor, 'activities-list-tutor');
    await row(tutor, 'Mid-year satisfaction').click();
    await expect(shown(tutor, form.private)).toBeVisible();
    await checkScreen(tutor, 'activities-private');
    await button(tutor, common.back).click();

    await row(tutor, longTitle).click();
    await checkScreen(tutor, 'activities-review');
    await button(tutor, form.validate).click();
    await checkScreen(tutor, 'activities-validate');
    await confirm(tutor, common.cancel);
    await button(tutor, form.reopen).click();
    await field(tutor, form.comment).fill('Give an example of a dough that was over-proofed.');
    await checkScreen(tutor, 'activities-reopen');
    await confirm(tutor, form.reopen);
    await row(tutor, longTitle).click();
    await checkScreen(tutor, 'activities-reopened');
    await button(tutor, common.back).click();
    await row(tutor, 'First week').click();
    await checkScreen(tutor, 'activities-validated');
  });
}

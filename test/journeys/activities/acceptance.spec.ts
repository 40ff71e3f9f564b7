import { addDays, dayMoment } from '@tenon/domain';
import { button, confirm, field, heading, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { activityChange } from '../../support/changes';
import { addPhoto, denyCamera, integration } from './forms';

test('acceptance 3: a distributed template shows under To do with its due date', async ({
  center,
  openPhone,
}) => {
  const phone = await openPhone(center.apprentice);
  await expect(shown(phone, 'No activities assigned yet')).toBeVisible();

  const dueDate = addDays(center.today, 10);
  await center.distribute(integration, dueDate);

  await expect(heading(phone, 'To do · 1')).toBeVisible();
  await expect(row(phone, integration.title)).toContainText(
    `Company · due ${dayMoment(dueDate).locale('en').format('D MMM')}`,
  );
});

test('acceptance 4: a form submitted in airplane mode reaches the tutor on reconnecting', async ({
  center,
  openPhone,
}) => {
  await center.distribute();
  const [phone, tutor] = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  await row(tutor, 'Léa Martin').click();
  await row(phone, 'Follow-up point').click();

  await phone.context().setOffline(true);
  await expect(shown(phone, 'Offline')).toBeVisible();
  await field(phone, 'What was hardest').fill('Getting up at three');
  await button(phone, 'Submit').click();
  await expect(row(phone, 'Follow-up point')).toContainText('pending sync');
  await expect(heading(tutor, 'To do · 1')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(heading(tutor, 'Submitted · 1')).toBeVisible();
  await expect(row(phone, 'Follow-up point')).not.toContainText('pending sync');
});

test('acceptance 5: a blank required question blocks Submit, is highlighted and is scrolled to', async ({
  center,
  openPhone,
}) => {
  const questions = Array.from({ length: 40 }, (_, index) => ({
    id: `q${index}`,
    type: 'text',
    label: `Question ${index}`,
    required: index === 36,
  }));
  await center.distribute({ questions });
  const phone = await openPhone(center.apprentice);
  await row(phone, 'Follow-up point').click();
  const required = field(phone, 'Question 36');
  await expect(required).not.toBeInViewport();

  await button(phone, 'Submit').click();
  await expect(required).toBeInViewport();
  await expect(required).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.getByRole('alert')).toHaveText('Answer this before you submit.');
  expect((await center.apprentice.get('/sync')).activities[0].state).toBe('todo');

  await required.fill('Now answered');
  await expect(phone.getByRole('alert')).toBeHidden();
  await button(phone, 'Submit').click();
  await expect(heading(phone, 'Submitted · 1')).toBeVisible();
});

test('acceptance 6: once a referent validates, the activity is read-only and completion rises', async ({
  center,
  openPhone,
}) => {
  await center.distribute(integration);
  const { activity } = await center.distribute();
  await center.apprentice.push(
    activityChange(activity, 'submit', { answers: { hardest: 'Getting up at three' } }),
  );
  const [phone, referent] = await Promise.all([openPhone(center.apprentice), openPhone(center.referent)]);
  await expect(shown(phone, '0 of 2 done')).toBeVisible();

  await expect(row(referent, 'Léa Martin')).toContainText('1 to validate');
  await row(referent, 'Léa Martin').click();
  await row(referent, 'Follow-up point').click();
  await button(referent, 'Validate').click();
  await confirm(referent, 'Validate');
  await row(referent, 'Switch apprentice').click();
  await expect(row(referent, 'Léa Martin')).toContainText('50%');

  await expect(heading(phone, 'Validated · 1')).toBeVisible();
  await expect(shown(phone, '50%')).toBeVisible();
  await row(phone, 'Follow-up point').click();
  await expect(shown(phone, 'Validated by Nadia Benali')).toBeVisible();
  await expect(shown(phone, 'Getting up at three')).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await expect(button(phone, 'Submit')).toBeHidden();
});

test('acceptance 9: with the camera denied, the form explains and links to settings', async ({
  center,
  openPhone,
}) => {
  await center.distribute();
  const phone = await openPhone(center.apprentice);
  await denyCamera(phone);
  await row(phone, 'Follow-up point').click();

  await button(phone, 'Take a photo').click();
  await expect(shown(phone, 'Tenon isn’t allowed to use the camera')).toBeVisible();
  const settings = phone.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await button(phone, 'Open settings').click();
  await settings;

  await addPhoto(phone);
  await expect(phone.getByRole('img', { name: 'A photo of your work' })).toBeVisible();
  await expect(button(phone, 'Open settings')).toBeHidden();
});

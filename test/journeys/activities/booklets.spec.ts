import { addDays } from '@tenon/domain';
import { invite } from '../../support/accounts';
import { button, confirm, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { signInOnPhone } from '../../support/browser/phone';
import { activityChange } from '../../support/changes';

test('a tutor searches, switches apprentice from a tab, and loses a booklet when unpaired', async ({
  server,
  center,
  openPhone,
}) => {
  const enrollment = await center.enroll(await invite(server, center.admin, { displayName: 'Inès Kaci' }));
  const tutor = await openPhone(center.tutor);

  await expect(row(tutor, 'Inès Kaci')).toContainText('Has not joined yet');
  await tutor.getByRole('searchbox').fill('LEA');
  await expect(row(tutor, 'Inès Kaci')).toBeHidden();
  await row(tutor, 'Léa Martin').click();
  await tutor.getByRole('tab', { name: 'Skills' }).click();
  await row(tutor, 'Switch apprentice').click();
  await button(tutor, 'Clear the search').click();
  await row(tutor, 'Inès Kaci').click();
  await expect(tutor.getByRole('tab', { selected: true })).toHaveText('Skills');
  await expect(row(tutor, 'Switch apprentice')).toContainText('Inès Kaci');

  await center.admin.patch(`/admin/enrollments/${enrollment.id}`, { tutorIds: [] });
  await expect(shown(tutor, 'Your apprentices')).toBeVisible();
  await expect(row(tutor, 'Inès Kaci')).toBeHidden();
  await expect(tutor.getByRole('searchbox')).toBeHidden();
});

test('among a year of activities, a tutor is led to all that waits for them', async ({
  center,
  openPhone,
}) => {
  const questions = [
    { id: 'advice', type: 'text', label: 'Your advice', respondent: 'supervisor', required: true },
  ];
  for (const days of [60, 120, 180, 240])
    await center.distribute({ title: 'Quarterly review', questions }, addDays(center.today, days));
  await center.distribute({ title: 'First month', questions }, addDays(center.today, 3));
  const tutor = await openPhone(center.tutor);

  await row(tutor, 'Léa Martin').click();
  await expect(row(tutor, 'Your turn')).toHaveText([/First month/]);
  await row(tutor, 'First month').click();
  await tutor.getByRole('textbox').fill('Keep going');
  await button(tutor, 'Back').click();
  await row(tutor, 'Waiting for your answers').click();
  await button(tutor, 'Submit').click();
  await expect(shown(tutor, 'Handed in, ready for validation')).toBeVisible();
  await button(tutor, 'Back').click();
  await expect(row(tutor, 'Waiting for your review')).toContainText('First month');

  await center.distribute({ title: 'First week', questions }, addDays(center.today, -20));
  await expect(row(tutor, 'Waiting for your')).toHaveText([
    /answers.*First week.*Late/,
    /review.*First month/,
  ]);
  await tutor.context().setOffline(true);
  await row(tutor, 'Waiting for your review').click();
  await button(tutor, 'Validate').click();
  await confirm(tutor, 'Validate');
  await expect(shown(tutor, /^Saved on this phone/)).toBeVisible();
  await expect(row(tutor, 'pending sync Safe on this phone')).toBeInViewport();
});

test('after the training only what was handed in waits, and an erased apprentice has no completion', async ({
  center,
  openPhone,
}) => {
  const { admin, apprentice, today } = center;
  const { activity } = await center.distribute({}, addDays(today, -70));
  await center.distribute({ title: 'Never begun' }, addDays(today, -40));
  await apprentice.push(
    activityChange(activity, 'save', { answers: { hardest: 'The heat' } }),
    activityChange(activity, 'submit'),
  );
  await admin.patch(`/admin/cohorts/${center.cohort.id}`, { endDate: addDays(today, -40) });
  const tutor = await openPhone(center.tutor);

  await row(tutor, '1 to validate').click();
  await row(tutor, 'Follow-up point').click();
  await button(tutor, 'Validate').click();
  await confirm(tutor, 'Validate');
  await expect(row(tutor, 'Follow-up point')).toContainText('Company · validated');
  await tutor.getByRole('tab', { name: 'Calendar' }).click();
  await expect(row(tutor, /^Never begun Due/)).toBeVisible();
  await row(tutor, 'Switch apprentice').click();
  await expect(shown(tutor, 'Training finished')).toBeVisible();
  await expect(row(tutor, 'Léa Martin')).toContainText('50%');

  const request = await apprentice.post('/deletion-requests', {});
  await admin.post(`/admin/deletion-requests/${request.id}/execute`, {});
  await expect(row(tutor, 'Deleted user')).toContainText('—');
});

test('an apprentice opens on their current training, and can read a closed one', async ({
  center,
  openPhone,
}) => {
  const { admin, today } = center;
  await center.distribute();
  await admin.patch(`/admin/cohorts/${center.cohort.id}`, { closed: true });
  const next = await admin.post('/admin/cohorts', {
    name: 'Pastry',
    startDate: today,
    endDate: addDays(today, 300),
  });
  await center.enroll(center.apprentice, { cohortId: next.id });
  await admin.post(`/admin/cohorts/${next.id}/copy`, {
    name: 'Prepared for next year',
    startDate: addDays(today, 365),
    endDate: addDays(today, 665),
    withApprentices: true,
  });
  const phone = await openPhone(center.apprentice);

  await row(phone, 'Pastry. Switch training').click();
  await phone.getByRole('radio', { name: center.cohort.name }).click();
  await button(phone, 'See my record').click();
  await expect(button(phone, 'Download')).toBeVisible();
  await button(phone, 'Back').click();
  await row(phone, 'Follow-up point').click();
  await expect(shown(phone, 'What was hardest this month?')).toBeVisible();
  await expect(shown(phone, /This training is closed/)).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await expect(button(phone, 'Submit')).toBeHidden();
});

test('a first sync that fails says so, and an activity turns late at the center’s midnight', async ({
  server,
  center,
  openPhone,
}) => {
  const dueDate = `${Number(center.today.slice(0, 4)) + 1}-01-15`;
  await center.distribute({}, dueDate);
  const phone = await openPhone(undefined, { timezoneId: 'America/Martinique' });
  await phone.route(`${server.url}/sync*`, (route) => route.abort());
  await signInOnPhone(phone, center.apprentice);
  await expect(shown(phone, 'The download has not finished')).toBeVisible();
  await expect(shown(phone, 'No activities assigned yet')).toBeHidden();
  await phone.unrouteAll();

  async function returnToAppAt(instant) {
    await phone.clock.setFixedTime(instant);
    await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await returnToAppAt(`${dueDate}T23:59+01:00`);
  await expect(row(phone, 'Follow-up point')).toHaveText(/due 15 Jan$/);
  await returnToAppAt(`${addDays(dueDate, 1)}T00:01+01:00`);
  await expect(row(phone, 'Follow-up point')).toContainText('Late');
});

import { randomUUID } from 'node:crypto';
import { addDays } from '@tenon/domain';
import { expect, test } from '../../support/browser/fixtures';
import { createOrganization } from '../../support/center';
import { deskOf } from './desk';

test('the checklist leads from an empty organization to a running cohort', async ({
  server,
  openConsole,
}) => {
  const { admin, today, addPerson } = await createOrganization(server);
  await addPerson('referent', 'Nadia Benali');
  const page = await openConsole(admin);
  const { t, field, fill, press, choose, paste, says } = deskOf(page);
  const takeStep = (name) => says(`setup.steps.${name}.title`).click();
  async function invite(role, name) {
    await press(`enrollments.invite.${role}`);
    await fill('users.fields.displayName', name);
    await field('users.fields.email').fill(`${randomUUID()}@example.org`);
    await page.keyboard.press('Enter');
    await expect(says('users.invited', { name })).toBeVisible();
  }

  await press('setup.steps.contact.action');
  await fill('settings.fields.contactEmail.label', 'office@example.org');
  await press('common.save');

  await takeStep('framework');
  await press('frameworks.new');
  await fill('frameworks.editor.title', 'Baker');
  await fill('frameworks.editor.blockTitle', 'Bread');
  await field('frameworks.editor.skill', { position: 1 }).pressSequentially('Mix\n');
  await paste('• Shape\n\n- Bake\n');
  await page.keyboard.press('Enter');
  await press('common.save');
  await expect(page.getByRole('heading', { name: 'Baker' })).toBeVisible();

  await takeStep('template');
  await press('templates.starters.title');
  await press('templates.starters.add', { count: 3 });
  await expect(page.getByRole('row')).toHaveCount(4);

  await takeStep('cohort');
  await fill('cohorts.form.name', 'Bakery');
  await fill('cohorts.form.startDate', today.split('-').reverse().join('/'));
  await fill('cohorts.form.endDate', addDays(today, -1));
  await press('cohorts.form.create');
  await expect(says('cohorts.form.endBeforeStart')).toBeVisible();
  await fill('cohorts.form.endDate', addDays(today, 330));
  await expect(field('frameworks.one')).toHaveValue('Baker');
  await press('cohorts.form.create');

  await press('enrollments.add');
  await invite('apprentice', 'Léa Martin');
  await expect(field('terms.role.apprentice')).toHaveValue('Léa Martin');
  await invite('tutor', 'Marc Lefèvre');
  await choose('terms.roles.referent', 'Nadia Benali');
  await fill('enrollments.company', 'Maison Lefèvre');
  await says('enrollments.enroll.another').click();
  await press('enrollments.enroll.submit');
  await expect(field('terms.role.apprentice')).toHaveValue('');
  await expect(page.getByRole('dialog')).toContainText('Nadia Benali');
  await press('common.cancel');
  await expect(
    page.getByRole('row', { name: /Léa Martin.*Maison Lefèvre Marc Lefèvre Nadia Benali Not joined yet/ }),
  ).toBeVisible();

  await takeStep('calendar');
  for (const name of ['Preview', 'Apply']) await page.getByRole('button', { name }).click();

  await takeStep('distribution');
  await press('distributions.distribute');
  await choose('templates.one', 'Follow-up point');
  await fill('distributions.dueDate', addDays(today, 30));
  await press('distributions.form.repeat');
  await says('distributions.form.every.months', { count: 3 }).click();
  await press('distributions.form.submit', { count: 4 });
  const oneToDo = t('monitoring.tally', { validated: 0, submitted: 0, late: 0, inProgress: 0, todo: 1 });
  await expect(page.getByRole('row', { name: 'Follow-up point' }).getByLabel(oneToDo)).toHaveCount(4);

  expect((await admin.get('/admin/frameworks')).items).toMatchObject([{ skillCount: 3, cohortCount: 1 }]);
  await page.getByRole('link', { name: 'Monitoring' }).click();
  await expect(page.getByRole('row', { name: /Bakery/ })).toBeVisible();
  await expect(says('setup.title')).toBeHidden();
});

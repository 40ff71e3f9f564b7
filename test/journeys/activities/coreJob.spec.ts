import { addDays } from '@tenon/domain';
import { codeIn, newAddress } from '../../support/accounts';
import { button, confirm, heading, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { createOrganization } from '../../support/center';
import { choosePassword, enterCode } from '../accounts/steps';
import { deskOf } from '../administering/desk';
import { answerIntegration, integration, restartOffline } from './forms';

async function buildTemplate(page, { title, questions }) {
  const { t, field, fill, press, choose } = deskOf(page);
  await page.getByRole('link', { name: 'Templates', exact: true }).click();
  await press('templates.new');
  await fill('templates.editor.title', title);
  for (const [index, { label, type, options, required = false }] of questions.entries()) {
    if (index > 0) await press('templates.question.add');
    await fill('templates.question.label', label);
    await choose('templates.question.type', t(`templates.question.types.${type}`));
    if (options)
      await field('templates.question.option', { position: 1 }).pressSequentially(options.join('\n'));
    await page.getByRole('checkbox', { name: 'Required' }).setChecked(required);
  }
  await press('common.save');
  await expect(page.getByText('Template saved')).toBeVisible();
}

async function startCohort(page, today, people) {
  const { field, fill, press, choose, says } = deskOf(page);
  await page.getByRole('link', { name: 'Cohorts', exact: true }).click();
  await press('cohorts.new');
  await fill('cohorts.form.name', 'Bakery');
  await fill('cohorts.form.startDate', today);
  await fill('cohorts.form.endDate', addDays(today, 330));
  await press('cohorts.form.create');

  await press('enrollments.add');
  for (const { role, name, email } of people) {
    await press(`enrollments.invite.${role}`);
    await fill('users.fields.displayName', name);
    await field('users.fields.email').fill(email);
    await page.keyboard.press('Enter');
    await expect(says('users.invited', { name })).toBeVisible();
  }
  await press('enrollments.enroll.submit');

  await page.getByRole('main').getByText('Activities', { exact: true }).click();
  await press('distributions.distribute');
  await choose('templates.one', integration.title);
  await fill('distributions.dueDate', addDays(today, 30));
  await press('distributions.form.submit', { count: 1 });
}

test('from an empty organization, a form filled in offline reaches the tutor and is validated', async ({
  server,
  openConsole,
  openPhone,
}) => {
  const { admin, today } = await createOrganization(server);
  const people = [
    { role: 'apprentice', name: 'Léa Martin', email: newAddress('lea') },
    { role: 'tutor', name: 'Marc Lefèvre', email: newAddress('marc') },
  ];
  const desk = await openConsole(admin);
  await buildTemplate(desk, integration);
  await startCohort(desk, today, people);

  async function acceptInvitation({ email }) {
    const page = await openPhone();
    await enterCode(page, { email, code: codeIn(await server.inbox.waitFor(email)) });
    await choosePassword(page);
    await button(page, 'Skip').click();
    return page;
  }
  const [phone, tutor] = await Promise.all(people.map(acceptInvitation));

  await expect(shown(phone, '0 of 1 done')).toBeVisible();
  await phone.context().setOffline(true);
  await row(phone, integration.title).click();
  await answerIntegration(phone);
  await button(phone, 'Submit').click();
  await expect(heading(phone, 'Submitted · 1')).toBeVisible();
  await restartOffline(phone, server);
  await expect(row(phone, integration.title)).toContainText('pending sync');
  await expect(row(tutor, 'Léa Martin')).not.toContainText('to validate');

  await phone.context().setOffline(false);
  await expect(row(tutor, 'Léa Martin')).toContainText('1 to validate');
  await row(tutor, 'Léa Martin').click();
  await row(tutor, integration.title).click();
  for (const answer of [
    '4 out of 5',
    'Getting up at three',
    'Night',
    'Mixer',
    'Deck oven',
    '1 September 2026',
  ])
    await expect(shown(tutor, answer)).toBeVisible();
  await expect(tutor.getByRole('img', { name: 'A photo of your work' })).toHaveJSProperty(
    'naturalHeight',
    1600,
  );

  await button(tutor, 'Validate').click();
  await confirm(tutor, 'Validate');
  for (const page of [tutor, phone]) await expect(shown(page, '100%')).toBeVisible();
  await expect(desk.getByRole('row', { name: '1 validated' })).toBeVisible();
});

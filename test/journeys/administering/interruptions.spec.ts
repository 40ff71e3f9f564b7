import { addDays } from '@tenon/domain';
import { samplePassword } from '../../../dev/people';
import { signInOnConsole } from '../../support/browser/console';
import { menuItem, tableRow } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen } from '../../support/browser/screens';
import { createOrganization } from '../../support/center';
import { deskOf } from './desk';

test('edits outlive the end of a sign-in, and nothing is left for the next admin', async ({
  server,
  center: { admin, cohort },
  openConsole,
}) => {
  const page = await openConsole(admin);
  const { field, fill, press, says } = deskOf(page);
  await page.goto(`cohorts/${cohort.id}/settings`);
  await fill('cohorts.form.name', 'Pastry');
  await admin.post('/auth/logout-others', {});
  await fill('signIn.fields.password', 'not the right one');
  await press('signIn.steps.signIn.submit');
  await expect(says('errors.invalid_credentials')).toBeVisible();
  await checkScreen(page, 'admin-sign-in-again');
  await fill('signIn.fields.password', samplePassword);
  await press('signIn.steps.signIn.submit');
  await expect(field('cohorts.form.name')).toHaveValue('Pastry');
  await press('common.save');
  await expect(page.getByRole('heading', { name: 'Pastry' })).toBeVisible();

  await press('cohorts.close.action');
  const next = await (await createOrganization(server)).addPerson('admin', 'Odile Marchand');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await otherTab.getByRole('button', { name: admin.displayName }).click();
  await menuItem(otherTab, /^Sign out$/).click();
  await signInOnConsole(otherTab, next);
  await expect(otherTab).toHaveURL(/console\/?$/);
  await expect(page.getByRole('button', { name: next.displayName })).toBeVisible();
  await expect(page.getByText('Pastry')).toHaveCount(0);
});

test('a dialog outlives its row, and what it does not edit is no conflict', async ({
  center,
  openConsole,
}) => {
  const { admin, cohort, enrollment, today } = center;
  const { template, distribution } = await center.distribute();
  const page = await openConsole(admin);
  const { field, fill, press, act, says } = deskOf(page);

  await page.goto(`cohorts/${cohort.id}/apprentices?page=9`);
  await act(center.apprentice.displayName, 'enrollments.pairing.action');
  await fill('enrollments.company', 'Au Bon Pain');
  await admin.patch(`/admin/enrollments/${enrollment.id}`, { endedOn: addDays(today, 5) });
  await expect(tableRow(page, 'Last day')).toBeVisible();
  await press('common.save');
  await expect(tableRow(page, /Au Bon Pain.*Last day/)).toBeVisible();
  await act(center.apprentice.displayName, 'enrollments.earlyEnd.action');
  await fill('enrollments.earlyEnd.lastDay', '31/02/2027');
  await press('common.save');
  await expect(says('validation.required')).toBeVisible();

  await page.goto(`cohorts/${cohort.id}/activities?withdrawn=false`);
  await act(template.title, 'distributions.move.action');
  await fill('distributions.dueDate', '2 Sept 2031');
  await admin.patch(`/admin/distributions/${distribution.id}`, { withdrawn: true });
  await expect(says('common.table.noMatch')).toBeVisible();
  await expect(field('distributions.dueDate')).toHaveValue('2 Sep 2031');
  await page.goto(`monitoring/distributions/${distribution.id}`);
  await expect(says('monitoring.distribution.withdrawn')).toBeVisible();
});

test('a page whose code is slow allows no second save, and one whose code is gone reloads', async ({
  center,
  openConsole,
}) => {
  const page = await openConsole(center.admin);
  const { t, fill, press, says } = deskOf(page);
  await page.goto('cohorts/new');
  await fill('cohorts.form.name', 'Pastry');
  await fill('cohorts.form.startDate', center.today);
  await fill('cohorts.form.endDate', addDays(center.today, 300));
  const nextPage = new Promise((hold) => page.route('**/assets/ApprenticesTab-*.js', hold, { times: 1 }));
  await press('cohorts.form.create');
  await expect(tableRow(page, 'Pastry')).toBeVisible();
  await expect(page.getByRole('button', { name: t('cohorts.form.create') })).toBeDisabled();

  await (await nextPage).fulfill({ status: 404 });
  await press('shell.crash.reload');
  await expect(says('enrollments.empty.title')).toBeVisible();
});

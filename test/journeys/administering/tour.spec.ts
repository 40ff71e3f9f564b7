import { randomUUID } from 'node:crypto';
import { addDays } from '@tenon/domain';
import { seedSampleCenter } from '../../../dev/sample/center';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { createOrganization, signIn } from '../../support/center';
import { deskOf } from './desk';

function lookAt(page) {
  return async (name, sign) => {
    await expect(sign).toBeVisible();
    await checkScreen(page, `admin-${name}`);
  };
}

for (const language of tourLanguages) {
  const options = { locale: locales[language] };

  test(`tour: an empty organization (${language})`, async ({ server, openConsole }) => {
    const page = await openConsole((await createOrganization(server, { language })).admin, options);
    const { fill, press, says } = deskOf(page, language);
    const look = lookAt(page);

    await look('checklist', says('setup.title'));
    await press('setup.steps.template.action');
    await look('templates-empty', says('templates.empty.title'));
    await press('templates.starters.title');
    await says('templates.starters.when.satisfaction').click();
    await look('starters', says('templates.readers.notTutors'));
    await page.goto('templates/new');
    await press('common.save');
    await look('template-new', says('validation.required'));
    await says('shell.nav.frameworks').click();
    await look('frameworks-empty', says('frameworks.empty.title'));
    await press('frameworks.new');
    await press('common.save');
    await look('framework-new', says('validation.required'));
    await says('shell.nav.cohorts').click();
    await look('cohorts-empty', says('cohorts.empty.title'));
    await press('cohorts.new');
    await look('cohort-new', says('cohorts.form.create'));
    await fill('cohorts.form.name', 'Bakery');
    await fill('cohorts.form.startDate', '1/9/2024');
    await fill('cohorts.form.endDate', '31/8/2025');
    await press('cohorts.form.create');
    await look('cohort-ended', says('enrollments.empty.title'));
    await press('enrollments.add');
    await look('enroll', says('enrollments.enroll.effect'));
    await press('common.cancel');
    await press('cohorts.tabs.settings');
    await look('cohort-settings', says('cohorts.delete.title'));
    await page.goto('cohorts/gone');
    await look('not-found', says('shell.notFound.title'));
    await page.route('**/admin/frameworks?*', (route) => route.abort());
    await says('shell.nav.frameworks').click();
    await look('offline', says('shell.noConnection'));

    await says('shell.nav.settings').click();
    await fill('settings.fields.supportUrl.label', 'help.example.org');
    await press('common.save');
    await look('settings', says('validation.url'));
    await fill('settings.fields.supportUrl.label', 'https://help.example.org');
    await press('common.save');
    await expect(says('common.saved')).toBeVisible();
  });

  test(`tour: running a center (${language})`, async ({ server, openConsole }) => {
    const sample = await seedSampleCenter(server.services, {
      emailDomain: `${randomUUID().slice(0, 6)}.example`,
    });
    const { apprentice, referent, cohort, today } = sample;
    const admin = await signIn(server, sample.admin);
    const page = await openConsole(admin, options);
    const { t, fill, press, choose, act, says } = deskOf(page, language);
    const look = lookAt(page);
    const firstRow = page.locator('tbody tr').first();

    await says('shell.nav.templates').click();
    await look('templates', says('templates.lastSaved'));
    const [{ title }] = (await admin.get(`/admin/distributions?cohortId=${cohort.id}`)).items;
    await act(title, 'templates.versions.title');
    await look('template-versions', page.locator('main [aria-current]'));
    await page.getByRole('link', { name: title }).click();
    await page
      .getByRole('button', { name: t('templates.question.types.single') })
      .first()
      .click();
    await look('template-editor', says('templates.question.addOption'));
    await press('templates.skills.link');
    await look('skill-picker', page.getByRole('dialog').getByRole('checkbox').first());
    await page.keyboard.press('Escape');

    await act(title, 'templates.distribute');
    await choose('cohorts.one', cohort.name);
    await fill('distributions.dueDate', addDays(today, 30));
    await press('distributions.form.repeat');
    await says('distributions.form.every.months', { count: 2 }).click();
    await look('template-distribute', says('distributions.form.nthDate', { position: 2 }));
    await page.getByRole('dialog').locator('[type=submit]').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('checkbox').first().click();
    await press('common.save');
    await look('template-outdated', says('templates.redistribute.action', { version: 2 }));
    await press('templates.redistribute.action', { version: 2 });
    await look('template-redistribute', says('templates.redistribute.effect'));
    await press('templates.redistribute.action', { version: 2 });
    await expect(says('templates.redistribute.action', { version: 2 })).toBeHidden();

    await says('shell.nav.frameworks').click();
    await look('frameworks', says('frameworks.blocks'));
    await firstRow.getByRole('link').click();
    await look('framework-editor', says('frameworks.editor.addSkill'));
    await press('common.move', { name: t('frameworks.editor.skill', { position: 1 }) });
    await look('skill-move', says('frameworks.editor.move.effect'));
    await press('common.cancel');

    await says('shell.nav.cohorts').click();
    await look('cohorts', says('cohorts.dates'));
    await page.goto(`cohorts/${cohort.id}`);
    await expect(page).toHaveURL(`cohorts/${cohort.id}/calendar`);
    await press('cohorts.tabs.activities');
    await look('activities', says('monitoring.completion'));
    await act(title, 'distributions.move.action');
    await fill('distributions.dueDate', '31/02/2027');
    await press('common.save');
    await expect(says('validation.required')).toBeVisible();
    await fill('distributions.dueDate', today);
    await press('common.save');
    await act(title, 'distributions.withdraw.action');
    await look('withdraw', says('distributions.withdraw.effect.cohort'));
    await press('distributions.withdraw.action');
    await act(title, 'distributions.restore.cohort');
    await look('restore', says('distributions.restore.effect'));
    await press('distributions.restore.cohort');
    await press('distributions.distribute');
    await choose('templates.one', title);
    await fill('distributions.dueDate', addDays(today, -2));
    await press('distributions.form.addDate');
    await look('distribute', says('distributions.form.nthDate', { position: 2 }));
    await press('common.cancel');
    await says('common.unsaved.discard').click();

    await press('cohorts.tabs.apprentices');
    await look('apprentices', says('terms.roles.tutor'));
    await page.getByRole('searchbox').fill(apprentice.displayName);
    await expect(page).toHaveURL(/search=/);
    await act(apprentice.displayName, 'enrollments.pairing.action');
    await look('pairing', says('enrollments.pairing.effect'));
    await page.keyboard.press('Escape');
    await expect(firstRow.getByRole('button')).toBeFocused();
    await act(apprentice.displayName, 'enrollments.earlyEnd.action');
    await look('early-end', says('enrollments.earlyEnd.effect'));
    await press('common.save');
    await expect(says('enrollments.earlyEnd.done')).toBeVisible();

    const successor = 'Marie-Charlotte de La Tour d’Auvergne-Lauraguais';
    await admin.post('/admin/users', {
      displayName: successor,
      email: `${randomUUID()}@example.org`,
      role: 'referent',
    });
    await press('enrollments.handover.action');
    await choose('enrollments.handover.from', referent.displayName);
    await choose('enrollments.handover.to', successor);
    await look('handover', says('enrollments.handover.everywhere'));
    await press('enrollments.handover.submit');
    await expect(firstRow).toContainText(successor);

    await press('cohorts.tabs.settings');
    await press('cohorts.close.action');
    await look('cohort-close', page.getByRole('dialog').getByRole('alert'));
    await press('cohorts.close.action');
    await look('cohort-closed', says('cohorts.closedNotice'));

    await press('cohorts.prepareNext');
    await look('cohort-next', says('cohorts.form.withApprentices.label'));
    await fill('cohorts.form.name', 'Bakery, second year');
    await says('cohorts.form.withApprentices.label').click();
    await press('cohorts.form.create');
    await expect(page.locator('[data-due]').first()).toBeVisible();
    await press('cohorts.tabs.apprentices');
    await expect(page.getByRole('row', { name: successor }).first()).toBeVisible();
  });
}

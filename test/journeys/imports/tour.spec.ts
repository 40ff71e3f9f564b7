import * as catalogues from '../../../apps/console/src/i18n/catalogues';
import { csv } from '../../imports/files';
import { dropFile, press } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { asCsv, rosterRows } from './roster';

for (const language of tourLanguages) {
  const [words, roster, framework, cohorts] = ['imports', 'rosterImport', 'frameworkImport', 'cohorts'].map(
    (name) => catalogues[name][language],
  );

  test(`tour: imports (${language})`, async ({ center, openConsole }) => {
    const page = await openConsole(center.admin, {
      locale: locales[language],
      timezoneId: 'Pacific/Kiritimati',
    });
    async function look(name, text) {
      await expect(page.getByText(text).first()).toBeVisible();
      await checkScreen(page, `imports-${name}`);
    }
    await expect(page.getByRole('navigation')).toBeVisible();

    await page.goto('users/import');
    await dropFile(page, 'list.pdf', '%PDF-1.7\n');
    await look('file', words.file.unreadable);
    await dropFile(page, 'list.csv', csv('Nom;Téléphone', 'Léa Martin;06 12 34 56 78'));
    await look('no-email-column', catalogues.importProblems[language].no_email_column);
    await press(page, words.file.another);

    const [header, ...rows] = rosterRows(`${center.orgId.slice(0, 4)}.example.org`);
    const known = [
      'Martin',
      'Léa',
      '',
      center.apprentice.email,
      center.cohort.name,
      'Le Fournil',
      '',
      center.tutor.email,
    ];
    const wrong = [['Petit', 'Zoé', '', 'zoe.petit@gmail'], ['Morel', 'Adam'], rows[2]];
    await dropFile(page, 'Apprentis 2026.csv', asCsv([header, known, ...rows, ...wrong]));
    await look('columns', words.columns.title);
    await press(page, words.columns.next);
    await look('preview', words.problems.title);
    await page.getByRole('button', { name: /42/ }).click();
    await expect(page.locator('[aria-current=date]')).toHaveText(String(Number(center.today.slice(-2))));
    await look('dates-missing', catalogues.validation[language].required);
    await page.getByLabel(cohorts.form.startDate).fill('01/09/2026');
    await page.getByLabel(cohorts.form.endDate).fill('30/06/2028');
    await page.getByRole('searchbox').click();
    await page.getByRole('searchbox').evaluate((field) => field.scrollIntoView());
    await look('preview-rows', words.status.changed);

    const submit = page.getByRole('button', { name: /42/ });
    await page.route('**/admin/imports/roster', (route) => route.abort(), { times: 1 });
    await submit.click();
    await look('interrupted', roster.progress.stopped);
    await press(page, roster.progress.resume);
    await look('done', roster.done.title);

    await page.goto(`frameworks/import?into=${center.framework.id}`);
    const skills = csv(
      'Block;Skill',
      'Bread making;Weigh and mix a dough',
      `;${'Run a slow fermentation overnight, and adjust its time and temperature to the flour and the season. '.repeat(3)}`,
      'Selling;Label allergens',
      'Pastry;',
    );
    await dropFile(page, 'Baker.csv', skills);
    await press(page, words.columns.next);
    await look('framework-preview', framework.archiveHint);
    await press(page, framework.submit);
    await look('framework-done', framework.done.hint);
  });
}

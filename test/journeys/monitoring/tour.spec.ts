import { booklet, monitoring, reminders, shell } from '../../../apps/console/src/i18n/catalogues';
import { seedSampleCenter } from '../../../dev/sample/center';
import { button, confirm, follow, heading, press, tableRow } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { signIn } from '../../support/center';

/** Matches a catalogue's sentence, whatever fills its blanks. */
const like = (sentence) => new RegExp(sentence.replace(/{{.*?}}/g, '.+').replace(/\s/g, '\\s'));

for (const language of tourLanguages) {
  test(`tour: monitoring (${language})`, async ({ server, openConsole }) => {
    const [say, inBooklet, onReminders] = [monitoring[language], booklet[language], reminders[language]];
    const center = await seedSampleCenter(server.services, {
      emailDomain: `monitoring-${language}.example.org`,
    });
    const desk = await openConsole(center.admin, { locale: locales[language] });
    async function check(name, sign) {
      await expect(sign.first()).toBeVisible();
      await checkScreen(desk, `monitoring-${name}`);
    }

    await check('cohorts', desk.locator('.recharts-bar-rectangle path'));
    await follow(desk, onReminders.log.title);
    await check('log-empty', heading(desk, onReminders.log.none));
    await follow(desk, shell[language].nav.monitoring);
    await tableRow(desk, center.cohort.name).getByRole('link').click();
    await check('cohort', tableRow(desk, 'Léa Martin'));
    await press(desk, say.cohort.later);
    await expect(desk.getByRole('columnheader', { name: 'Mid-year satisfaction' })).toBeInViewport({
      ratio: 1,
    });

    await follow(desk, 'Integration assessment');
    await check('distribution', desk.getByRole('link', { name: like(say.distribution.seeAll) }));
    await desk
      .getByRole('region', { name: 'First impressions' })
      .getByRole('link', { name: like(say.distribution.seeAll) })
      .click();
    await check('answers', desk.getByRole('table'));

    await desk.goto(`monitoring/booklets/${center.enrollment.id}`);
    await follow(desk, 'follow-up 1');
    await check('booklet', desk.getByAltText('A photo of your work'));
    await desk.getByAltText('A photo of your work').click();
    await check('photo', desk.getByRole('dialog'));
    await desk.keyboard.press('Escape');
    await follow(desk, inBooklet.tabs.skills);
    await expect(desk.getByText(like(inBooklet.skills.share)).first()).toBeVisible();
    await button(desk, like(inBooklet.skills.ratings_other)).first().click();
    await check('skills', desk.getByRole('button', { expanded: true }));
    await follow(desk, inBooklet.tabs.history);
    await button(desk, like(inBooklet.history.changes_other)).first().click();
    await check('history', desk.getByRole('button', { expanded: true }));

    await follow(desk, center.cohort.name);
    await expect(heading(desk, center.cohort.name)).toBeVisible();
    await press(desk, new RegExp(`^${onReminders.remind}`));
    await check(
      'remind',
      heading(desk, like(onReminders.willMail_other)).or(heading(desk, like(onReminders.skipped_other))),
    );
    await confirm(desk, onReminders.send);
    await check('reminded', heading(desk, onReminders.doneTitle));
    await desk.getByRole('link', { name: onReminders.log.title }).click();
    await check('log', tableRow(desk, 'Léa Martin'));

    const admin = await signIn(server, center.admin);
    const { startDate, endDate } = center.cohort;
    const name = 'Advanced pastry, chocolate and confectionery, second year, evening group';
    await desk.goto(
      `monitoring/cohorts/${(await admin.post('/admin/cohorts', { name, startDate, endDate })).id}`,
    );
    await check('cohort-empty', heading(desk, say.cohort.noApprentices));
  });
}

import { booklet, common, monitoring, reminders, shell } from '../../../apps/console/src/i18n/catalogues';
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

    await check('cohorts', desk.getByRole('region', { name: say.overview.months }).getByRole('img'));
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
    await press(desk, common[language].export);
    await check('export', desk.getByRole('menu'));
    await desk.keyboard.press('Escape');
    await desk
      .getByRole('region', { name: 'First impressions' })
      .getByRole('link', { name: like(say.distribution.seeAll) })
      .click();
    await check('answers', desk.getByRole('table'));
    await desk.getByRole('searchbox').fill('croquembouche');
    await check('no-match', heading(desk, common[language].table.noMatch));

    await desk.goto(`monitoring/booklets/${center.enrollment.id}`);
    await follow(desk, 'follow-up 1');
    await check('booklet', desk.getByAltText('A photo of your work'));
    await desk.getByAltText('A photo of your work').click();
    await check('photo', desk.getByRole('dialog'));
    await desk.keyboard.press('Escape');
    await follow(desk, inBooklet.tabs.skills);
    await expect(heading(desk, 'Bread making')).toBeVisible();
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
    await check('cohort-empty', heading(desk, say.gaps.apprentices.title));

    const held = [];
    await desk.route('**/admin/monitoring/cohorts?*', (route) => held.push(route));
    await follow(desk, shell[language].nav.monitoring);
    await check('loading', desk.getByRole('status', { name: common[language].loading }));
    await desk.route('**/admin/monitoring/cohorts?*', (route) => route.fulfill({ status: 502 }));
    await Promise.all(held.map((route) => route.fulfill({ status: 502 })));
    await check('failed', heading(desk, shell[language].loadFailed));
    await desk.route('**/assets/UsersPage*', (route) => route.abort());
    await desk.getByRole('link', { name: shell[language].nav.users }).click();
    await check('crash', heading(desk, shell[language].crash.title));
    await desk.unrouteAll();
    await desk.route('**/auth/console/resume', (route) => route.abort(), { times: 1 });
    await press(desk, shell[language].crash.reload);
    await check('unreachable', heading(desk, shell[language].noConnection));
    await press(desk, common[language].retry);
    await expect(heading(desk, shell[language].nav.users)).toBeVisible();
  });
}

import * as deskCatalogues from '../../../apps/console/src/i18n/catalogues';
import * as catalogues from '../../../apps/mobile/src/i18n/catalogues';
import { button, choice, field, openTab, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { messageChange, ratingChange } from '../../support/changes';
import { closeCohort } from './steps';

const longSkill =
  'Take in deliveries, check their quantities, dates and temperatures, and report whatever does not match the order';
const blocks = {
  'Bread making': [
    'Weigh and mix a dough',
    'Shape and score baguettes',
    'Control fermentation',
    'Run a deck oven',
  ],
  'Hygiene and safety': ['Clean a workstation', 'Label allergens', 'Keep the cold chain', 'Lift safely'],
  'Supplies and stock': [longSkill, 'Rotate stock', 'Draw up an order'],
  Viennoiserie: ['Laminate a dough', 'Shape croissants'],
};

async function fillBooklet({ admin, apprentice, tutor, referent, cohort, enrollment, distribute }) {
  const framework = await admin.post('/admin/frameworks', {
    title: 'Baker, level 3',
    blocks: Object.entries(blocks).map(([title, labels]) => ({
      title,
      skills: labels.map((label) => ({ label })),
    })),
  });
  await admin.patch(`/admin/cohorts/${cohort.id}`, { frameworkId: framework.id });
  const skills = framework.blocks.flatMap((block) => block.skills);
  const { activity } = await distribute();
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  const rate = (levels, extra) =>
    levels.map((level, index) => ratingChange(enrollment, skills[index], level, extra));
  await apprentice.push(...rate([3, 2, 2, 1], { ratedAt: daysAgo(30) }));
  const comment = 'Steadier every week. Watch the dough, not the clock.';
  await tutor.push(
    ...rate([4, 3, 2, 1, 3, 3, 4], { ratedAt: daysAgo(27), activityId: activity.id, comment }),
  );
  await referent.push(...rate([3], { ratedAt: daysAgo(12) }));

  for (const [author, days, body] of [
    [referent, 9, 'I will visit the bakery on Thursday morning. Does 9:30 suit you both?'],
    [tutor, 9, 'Fine by me, the second bake is out by then.'],
    [apprentice, 1, 'I have filled in the follow-up point and added a photo of my baguettes.'],
    [tutor, 0, 'Nice scoring on those!'],
    [tutor, 0, 'Tomorrow you run the deck oven.'],
  ]) {
    const change = messageChange(enrollment, body);
    await author.push({ ...change, payload: { ...change.payload, sentAt: daysAgo(days) } });
  }
}

/** Answers as a server that refuses every change. */
function refuseChanges(route) {
  const results = route
    .request()
    .postDataJSON()
    .changes.map(({ clientId }) => ({ clientId, status: 'rejected', reason: 'not_allowed' }));
  return route.fulfill({ json: { results } });
}

for (const language of tourLanguages) {
  const wordsOf = (all) =>
    Object.fromEntries(Object.entries(all).map(([name, words]) => [name, words[language]]));
  const locale = locales[language];

  test(`tour: skills, messages and profile (${language})`, async ({ center, openPhone }) => {
    const { common, shell, skills, messages, profile, support, record, deletion } = wordsOf(catalogues);
    let phone = await openPhone(center.apprentice, { locale });
    const press = (name) => button(phone, name).click();
    async function check(name, text) {
      await expect(shown(phone, text).last()).toBeVisible();
      await checkScreen(phone, name);
    }

    await press(shell.messages);
    await check('messages-empty', messages.none.title);
    await press(common.back);
    await fillBooklet(center);
    await openTab(phone, shell.tabs.Skills);
    await expect(row(phone, new RegExp(`^${shell.messages}, 4`))).toBeVisible();
    await check('skills-list', skills.acquired);
    await row(phone, 'Control fermentation').click();
    await choice(phone, common.ownLevels[3]).click();
    await check('skills-rating', skills.history);
    await press(common.close);
    await phone.getByRole('checkbox').click();
    await phone.getByRole('searchbox').fill('stock');
    await check('skills-filtered', longSkill);
    await phone.getByRole('searchbox').fill('welding');
    await check('skills-no-match', skills.noMatch.title);
    await press(skills.showAll);

    await row(phone, shell.messages).click();
    await check('messages-thread', messages.unread);
    await phone.route('**/changes', refuseChanges);
    await field(phone, messages.write).fill('Thank you!');
    await press(messages.send);
    await expect(button(phone, messages.resolve)).toBeVisible();
    await phone.context().setOffline(true);
    await phone.unrouteAll({ behavior: 'wait' });
    await field(phone, messages.write).fill('I will be there at five.');
    await press(messages.send);
    await field(phone, messages.write).fill('One more thing about the oven. '.repeat(62));
    await check('messages-offline', common.offline);
    await press(common.back);

    await openTab(phone, shell.tabs.Profile);
    await press(support.title);
    await check('support-offline', support.offline);
    await phone.context().setOffline(false);
    await phone.frameLocator('iframe').locator('summary').first().click();
    await checkScreen(phone, 'support-page');
    await press(common.back);
    await check('profile', profile.signOut);
    await press(profile.myTeam);
    await check('profile-team', 'Nadia Benali');
    await press(common.close);

    await row(phone, profile.language).click();
    await check('profile-language', profile.languageHint);
    await press(common.close);

    await press(deletion.title);
    await check('deletion-request', deletion.intro);
    await press(deletion.send);
    await check('deletion-pending', deletion.pending);
    const ask = async () =>
      `/admin/deletion-requests/${(await center.apprentice.post('/deletion-requests')).id}`;
    const reason = 'Your contract runs until August. Ask again once you have downloaded your record.';
    await center.admin.post(`${await ask()}/reject`, { reason });
    await check('deletion-rejected', reason);
    await press(common.back);

    await closeCohort(center);
    await row(phone, record.title).scrollIntoViewIfNeeded();
    await checkScreen(phone, 'profile-record-ready');
    await row(phone, record.title).click();
    await check('record', record.byBlock);
    await press(common.back);
    await openTab(phone, shell.tabs.Skills);
    await row(phone, 'Weigh and mix').click();
    await check('skills-closed', skills.readOnly);

    await center.admin.post(`${await ask()}/execute`);
    phone = await openPhone(center.tutor, { locale });
    await row(phone, shell.tabs.Profile).click();
    await check('profile-own', profile.signOut);
    await press(common.back);
    await row(phone, common.deletedUser).click();
    await row(phone, shell.messages).click();
    await check('messages-erased', `${common.deletedUser} · ${common.roles.apprentice}`);
    await press(common.back);
    await openTab(phone, shell.tabs.Profile);
    await check('profile-tutor', profile.team);
  });

  test(`tour: deletion requests (${language})`, async ({ center, openConsole }) => {
    const { common, shell, deletion } = wordsOf(deskCatalogues);
    const { admin, addPerson } = center;
    const desk = await openConsole(admin, { locale });
    await desk.getByRole('link', { name: shell.nav.deletionRequests }).click();
    await expect(shown(desk, deletion.none.title)).toBeVisible();
    await checkScreen(desk, 'deletion-empty');

    const ask = async (person) => `/admin/deletion-requests/${(await person.post('/deletion-requests')).id}`;
    await admin.post(`${await ask(center.tutor)}/execute`);
    await admin.post(`${await ask(center.referent)}/reject`, {
      reason: 'You follow a cohort until the end of August.',
    });
    await ask(await addPerson('apprentice', 'Marie-Charlotte de La Rochefoucauld-Diallo'));
    await expect(desk.getByRole('row')).toHaveCount(4);
    await checkScreen(desk, 'deletion-list');
    for (const step of ['execute', 'reject']) {
      await button(desk, deletion[step].action).click();
      await expect(button(desk, deletion[step].confirm)).toBeVisible();
      await checkScreen(desk, `deletion-${step}`);
      await button(desk, common.cancel).click();
    }
  });
}

import { signInWords } from '@tenon/sign-in';
import * as consoleWords from '../../../apps/console/src/i18n/catalogues';
import * as phoneWords from '../../../apps/mobile/src/i18n/catalogues';
import { invite, inviteLongAgo, linkIn, newAddress } from '../../support/accounts';
import { field, heading, openTab, press } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { submitPassword } from '../../support/browser/signIn';
import { choosePassword, enterCode } from './steps';

const longName = 'Marie-Charlotte de La Rochefoucauld-Nguyễn';

async function stopAt(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await checkScreen(page, `accounts-${name}`);
}

for (const language of tourLanguages) {
  const say = signInWords[language];
  const locale = locales[language];

  test(`tour: accounts on the phone (${language})`, async ({ server, center, openPhone }) => {
    const cards = phoneWords.tutorial[language];
    const expired = await inviteLongAgo(server, center.admin);
    // The first card's picture differs by role, so each language shows one of them.
    const role = language === 'en' ? 'apprentice' : 'tutor';
    const invited = await invite(server, center.admin, { displayName: longName, role, language });
    const page = await openPhone(undefined, { locale });

    await press(page, say.steps.invitation.submit);
    await stopAt(page, 'mistakes', say.mistakes.code);
    await field(page, say.fields.email).fill('lea.martin@example.org');
    await field(page, say.fields.invitation).fill('K7QM4X');
    await stopAt(page, 'invitation', say.steps.invitation.title);
    await enterCode(page, expired, say);
    await stopAt(page, 'expired', say.problems.expiredCode.title);
    await press(page, say.steps.invitation.leave);
    await submitPassword(page, center.admin);
    await stopAt(page, 'admin', `${server.url}/console/`);
    await press(page, say.steps.forgot.title);
    await stopAt(page, 'forgot', say.steps.forgot.lead);
    await press(page, say.steps.forgot.submit);
    await stopAt(page, 'reset', say.codeSent);

    await press(page, say.steps.reset.leave);
    await press(page, say.steps.signIn.leave);
    await enterCode(page, invited, say);
    await field(page, say.fields.newPassword).fill('azertyuiop');
    await stopAt(page, 'password', say.guidance.common);
    await choosePassword(page, say);
    for (const [topic, { title }] of Object.entries(cards[role])) {
      await expect(heading(page, title)).toBeInViewport({ ratio: 1 });
      await checkScreen(page, `accounts-tutorial-${topic}`);
      await press(page, topic === 'messages' ? cards.start : cards.next);
    }

    if (role === 'apprentice') {
      const { tabs, noBooklet } = phoneWords.shell[language];
      await openTab(page, tabs.Skills);
      await stopAt(page, 'no-cohort', noBooklet.title);
    }
    await page.getByRole(role === 'tutor' ? 'button' : 'tab', { name: /^Profil/ }).click();
    await page.getByRole('button', { name: say.security.title }).click();
    await stopAt(page, 'security', say.security.devicesHint);
    await press(page, say.security.signOutOthers);
    await stopAt(page, 'other-devices', say.security.confirmBody);
    await center.admin.patch(`/admin/users/${invited.id}`, { email: newAddress() });
    await stopAt(page, 'signed-out', say.problems.unauthorized.title);
    await page.goto(linkIn(invited.mail));
    await stopAt(page, 'link', invited.code);
    await page.setContent(invited.mail.html);
    await stopAt(page, 'mail', invited.code);
  });

  test(`tour: accounts in the console (${language})`, async ({ server, center, openConsole }) => {
    const [users, terms, common] = ['users', 'terms', 'common'].map((name) => consoleWords[name][language]);
    const { admin } = center;
    const person = (displayName, role, name) => ({ displayName, role, email: newAddress(name) });
    await inviteLongAgo(server, admin, person('Paul Roche', 'tutor', 'paul.roche'));
    await center.enroll(
      await invite(server, admin, person(longName, 'apprentice', 'marie-charlotte.rochefoucauld')),
    );
    await center.enroll(
      await admin.post('/admin/users', {
        displayName: 'Zoé Bernard',
        role: 'apprentice',
        email: newAddress('zoe').replace('.org', '.invalid'),
      }),
    );
    await admin.patch(`/admin/users/${(await center.addPerson('tutor', 'Hugo Petit')).id}`, {
      status: 'disabled',
    });
    const colleague = await invite(server, admin, person('Karim Haddad', 'admin', 'karim'));
    const page = await openConsole(undefined, { locale });

    const logged = [];
    await page.on('console', (message) => logged.push(message.text())).reload();
    await expect(heading(page, say.steps.signIn.title)).toBeVisible();
    expect(logged).toEqual([]);
    await stopAt(page, 'sign-in', say.steps.signIn.lead);
    await press(page, say.steps.forgot.title);
    await field(page, say.fields.email).fill(admin.email);
    await stopAt(page, 'forgot', say.steps.forgot.lead);
    await press(page, say.steps.forgot.submit);
    await stopAt(page, 'reset', say.codeSent);
    await press(page, say.steps.reset.leave);
    await press(page, say.steps.signIn.leave);
    await enterCode(page, { ...colleague, code: 'K7QM-4XAB' }, say);
    await stopAt(page, 'wrong-code', say.problems.wrongCode.title);
    await enterCode(page, colleague, say);
    await stopAt(page, 'password', say.guidance.tip);
    await choosePassword(page, say);

    await page.getByRole('link', { name: consoleWords.shell[language].nav.users, exact: true }).click();
    await page.getByRole('checkbox', { name: 'Paul Roche' }).check();
    await stopAt(page, 'users', terms.mailFailure.addressRefused);
    await press(page, users.invite);
    await stopAt(page, 'invite', users.inviteHint);
    await press(page.getByRole('dialog'), common.cancel);
    await page.getByRole('button', { name: 'Paul Roche' }).click();
    await stopAt(page, 'user-menu', users.disable.action);
    await page.getByRole('menuitem', { name: common.edit }).click();
    await field(page, /^E-mail/).fill('paul@');
    await press(page, common.save);
    await stopAt(page, 'edit', consoleWords.validation[language].email);
    await page.keyboard.press('Escape');
    await stopAt(page, 'discard', common.unsaved.body);
    await press(page, common.unsaved.discard);
    await page.getByRole('link', { name: 'Paul Roche' }).click();
    await stopAt(page, 'person-unpaired', users.pairings.none);
    await page.goBack();
    await page.getByRole('link', { name: 'Nadia Benali' }).click();
    await stopAt(page, 'person', center.cohort.name);
    await page.getByRole('button', { name: 'Karim Haddad' }).click();
    await stopAt(page, 'menu', say.security.signOutOthers);
    await page.getByRole('menuitem', { name: say.security.change }).click();
    await stopAt(page, 'change-password', say.security.changeHint);
  });
}

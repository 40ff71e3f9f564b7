import { samplePassword } from '../../../dev/people';
import { invite, inviteLongAgo, linkIn, newAddress, newPassword } from '../../support/accounts';
import { field, heading, press } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { submitPassword } from '../../support/browser/signIn';
import { choosePassword } from './steps';

test('an admin accepts an invitation, stays signed in, changes and resets their password', async ({
  server,
  center,
  openConsole,
}) => {
  const { email, mail } = await invite(server, center.admin, { role: 'admin' });
  const page = await openConsole();
  const menu = page.getByRole('button', { name: 'Inès Moreau' });

  await submitPassword(page, center.tutor);
  await expect(page.getByRole('alert')).toContainText('Your booklet is in the phone app');

  await page.goto(linkIn(mail));
  await expect(page).toHaveURL(/\/console\/invitation$/);
  await press(page, 'Continue');
  await choosePassword(page);
  await expect(menu).toBeVisible();
  await page.reload();
  await menu.click();
  expect(await page.evaluate(() => [document.cookie, ...Object.values(localStorage)].join(''))).toBe('');

  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await field(page, 'Current password').fill(newPassword);
  await field(page, 'New password').fill(samplePassword);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your password is changed')).toBeVisible();
  await server.inbox.waitFor(email, 2);
  await menu.click();
  await page.getByRole('menuitem', { name: 'Sign out', exact: true }).click();

  await press(page, 'Forgot your password?');
  await field(page, 'E-mail').fill(email);
  await press(page, 'E-mail me a code');
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  await page.goto(linkIn(await server.inbox.waitFor(email, 3)));
  await expect(field(page, 'Code')).not.toBeEmpty();
  await press(page, 'Continue');
  await choosePassword(page);
  await expect(menu).toBeVisible();
});

test('an admin invites, corrects, resends, revokes, disables and re-pairs people', async ({
  server,
  center,
  openConsole,
}) => {
  const late = await inviteLongAgo(server, center.admin, { displayName: 'Paul Roche', role: 'tutor' });
  const page = await openConsole(center.admin);
  const row = (name) => page.getByRole('row').filter({ has: page.getByRole('link', { name }) });
  const dialog = page.getByRole('dialog');
  async function act(name, action) {
    await press(page, `Actions for ${name}`);
    await page.getByRole('menuitem', { name: action }).click();
  }

  await page.getByRole('link', { name: 'Users', exact: true }).click();
  await press(page, 'Invite someone');
  await field(page, 'Name').fill('Zoé Bernard');
  await field(page, /^E-mail/).fill(newAddress().replace('.org', '.invalid'));
  await press(page, 'Send invitation');
  await expect(row('Zoé Bernard')).toContainText('Invitation failedThe mail server refused this address.');

  await act('Zoé Bernard', 'Edit');
  await field(page, /^E-mail/).fill(newAddress());
  await expect(dialog).toContainText('signs this person out everywhere');
  await press(page, 'Save');
  await expect(row('Zoé Bernard')).toContainText('Invitation sent');
  await act('Zoé Bernard', 'Revoke invitation');
  await press(dialog, 'Revoke invitation');
  await expect(row('Zoé Bernard')).toContainText('Invitation revoked');
  await expect(row('Paul Roche')).toContainText('Invitation expired');

  await page.getByRole('checkbox', { name: 'Select those on this page' }).check();
  await press(page, 'Resend invitations');
  await press(dialog, 'Resend invitations');
  await expect(page.getByRole('row', { name: 'Invitation sent' })).toHaveCount(2);
  expect(server.inbox.mailsTo(late.email)).toHaveLength(2);

  await press(page, 'Tutors');
  await page.getByPlaceholder('Search by name or e-mail').fill('lefevre');
  await expect(page.getByRole('row')).toHaveCount(2);
  await act('Marc Lefèvre', 'Disable account');
  await press(dialog, 'Disable account');
  await expect(row('Marc Lefèvre')).toContainText('Disabled');
  await act('Marc Lefèvre', 'Enable account');
  await expect(row('Marc Lefèvre')).toContainText('Léa MartinInvitation accepted');

  await act('Marc Lefèvre', 'Pairings');
  await press(page, 'Change');
  await field(dialog, 'Tutors').fill('Paul');
  await page.getByRole('option', { name: 'Paul Roche' }).click();
  await dialog.getByRole('heading').click();
  await press(dialog, 'Save');
  await expect(page.getByRole('row', { name: 'Léa Martin' })).toContainText('Paul Roche');
});

import { samplePassword } from '../../../dev/people';
import { codeIn, invite, inviteLongAgo, linkIn, newPassword, visitor } from '../../support/accounts';
import { field, heading, press } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { submitPassword } from '../../support/browser/signIn';
import { choosePassword, enterCode } from './steps';

test('acceptance 1: an invitation leads to a password, the tutorial and an empty Activities tab', async ({
  server,
  center,
  openPhone,
}) => {
  const { email, code } = await invite(server, center.admin);
  const page = await openPhone();

  await field(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(code.toLowerCase().replace('-', ' '));
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('no network');
  await page.context().setOffline(false);
  await press(page, 'Try again');

  await field(page, 'New password').fill('password123');
  await expect(page.getByText('Too common')).toBeVisible();
  await expect(field(page, 'New password')).toHaveAttribute('type', 'password');
  await press(page, 'Show the password');
  await expect(field(page, 'New password')).not.toHaveAttribute('type', 'password');
  await choosePassword(page);

  await heading(page, 'See what’s due').hover();
  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 8 });
  await page.mouse.up();
  for (const title of ['No signal? Carry on', 'Watch your skills grow']) {
    await expect(heading(page, title)).toBeInViewport();
    await press(page, 'Next');
  }
  await press(page, 'Get started');
  await expect(page.getByText('No activities assigned yet')).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('No activities assigned yet')).toBeVisible();
});

test('acceptance 2: a used code says so, and leads to signing in', async ({ server, center, openPhone }) => {
  const { email, code } = await invite(server, center.admin);
  await visitor(server)('redeem', { email, code, password: newPassword });
  const page = await openPhone();

  await enterCode(page, { email, code });
  await expect(page.getByRole('alert')).toContainText('code already used');
  await press(page, 'Go to sign-in');
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await field(page, 'Password').fill(newPassword);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'See what’s due')).toBeVisible();
});

test('a tutor follows the link three weeks late, and gets a new code unaided', async ({
  server,
  center,
  newDevice,
  phoneSite,
}) => {
  const { email, code, mail } = await inviteLongAgo(server, center.admin, { role: 'tutor' });
  const page = await newDevice({ viewport: { width: 390, height: 844 } });

  await page.goto(linkIn(mail));
  const appLink = new URL(await page.getByRole('link', { name: 'Open Tenon' }).getAttribute('href'));
  expect(appLink.href).toMatch(/^tenon:\/\/invitation\?/);
  // A browser cannot follow the app's own scheme, so the link's fields are handed to the web build.
  await page.goto(`${phoneSite.url}/${appLink.search}&api=${server.url}`);
  await expect(field(page, 'Invitation code')).toHaveValue(code);

  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('expired code');
  await press(page, 'Send me a new code');
  await expect(page.getByText('a new code is on its way')).toBeVisible();
  await enterCode(page, { email, code });
  await expect(page.getByRole('alert')).toContainText('newest e-mail');
  await enterCode(page, { email, code: codeIn(await server.inbox.waitFor(email, 2)) });
  await choosePassword(page);
  await expect(heading(page, 'Your apprentices at a glance')).toBeVisible();
});

test('a forgotten password is reset, then changed, and a forced sign-out says why', async ({
  server,
  center,
  openPhone,
}) => {
  const { id, email } = center.apprentice;
  const page = await openPhone();

  await press(page, 'I already have an account');
  await submitPassword(page, { email, password: 'what was it again' });
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await press(page, 'Forgot your password?');
  await press(page, 'E-mail me a code');
  await field(page, 'Code').fill(codeIn(await server.inbox.waitFor(email)));
  await press(page, 'Continue');
  await choosePassword(page);
  await press(page, 'Skip');
  expect((await center.apprentice.send('GET', '/me')).status).toBe(401);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Tutorial' }).click();
  await press(page, 'Skip');
  await page.getByRole('button', { name: 'Password and devices' }).click();
  const auth = visitor(server);
  const otherDevice = await auth('login', { email, password: newPassword });
  await press(page, 'Sign out my other devices');
  await press(page, 'Sign them out');
  await expect(page.getByText('Your other devices are signed out')).toBeVisible();
  expect((await auth('refresh', otherDevice)).error).toBe('unauthorized');

  await field(page, 'Current password').fill('what was it again');
  await field(page, 'New password').fill(samplePassword);
  await press(page, 'Change password');
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(newPassword);
  await press(page, 'Change password');
  await expect(page.getByText('Your password is changed')).toBeVisible();

  await center.admin.patch(`/admin/users/${id}`, { status: 'disabled' });
  await expect(heading(page, 'This account is disabled')).toBeVisible();
});

import { submitPassword } from './signIn';

/** Signs in, and waits until the console is open. */
export async function signInOnConsole(page, admin) {
  await submitPassword(page, admin);
  await page.getByRole('navigation').first().waitFor();
}

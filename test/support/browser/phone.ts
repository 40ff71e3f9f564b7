import { signInWords } from '@tenon/sign-in';
import { tutorial } from '../../../apps/mobile/src/i18n/catalogues/tutorial';
import { inAnyLanguage, submitPassword } from './signIn';

/** Signs in from the first screen, skips the tutorial if it shows, and waits until the app is open. */
export async function signInOnPhone(page, person) {
  const button = (catalogue, pick) => page.getByRole('button', { name: inAnyLanguage(catalogue, pick) });
  const brand = page.getByText(inAnyLanguage(signInWords, ({ tagline }) => tagline));
  const haveAccount = button(signInWords, ({ steps }) => steps.invitation.leave);
  const skip = button(tutorial, (words) => words.skip);

  await brand.waitFor();
  if (await haveAccount.isVisible()) await haveAccount.click();
  await submitPassword(page, person);
  await brand.waitFor({ state: 'detached' });
  await page.getByRole('button').first().waitFor();
  if (await skip.isVisible()) await skip.click();
  await skip.waitFor({ state: 'detached' });
}

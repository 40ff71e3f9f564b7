import { samplePassword } from '../../../dev/people';

export async function signInOnPhone(page, { email }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel(/^(Password|Mot de passe)$/).fill(samplePassword);
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
}

import { signInWords } from '@tenon/sign-in';
import { samplePassword } from '../../../dev/people';

/** Matches exactly what a catalogue says, in either language. */
export function inAnyLanguage({ en, fr }, pick) {
  return new RegExp(`^(${pick(en)}|${pick(fr)})$`);
}

/** Fills in the sign-in form, which the phone and the console word alike. */
export async function submitPassword(page, { email, password = samplePassword }) {
  const words = (pick) => inAnyLanguage(signInWords, pick);
  await page.getByLabel(words(({ fields }) => fields.email)).fill(email);
  await page.getByLabel(words(({ fields }) => fields.password)).fill(password);
  await page.getByRole('button', { name: words(({ steps }) => steps.signIn.submit) }).click();
}

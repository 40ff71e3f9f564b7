import { signInWords } from '@tenon/sign-in';
import { newPassword } from '../../support/accounts';
import { field, press } from '../../support/browser/controls';

export async function enterCode(page, { email, code }, { fields, steps } = signInWords.en) {
  await field(page, fields.email).fill(email);
  await field(page, fields.invitation).fill(code);
  await press(page, steps.invitation.submit);
}

export async function choosePassword(page, { fields } = signInWords.en) {
  await field(page, fields.newPassword).fill(newPassword);
  await page.keyboard.press('Enter');
}

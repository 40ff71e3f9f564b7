import { button, confirm, field, heading, row, shown, step } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';

const title = 'Workshop review';
const skill = 'Shape and score baguettes';

test('both sides answer offline and hand in; the form is reopened, corrected and validated', async ({
  center,
  openPhone,
}) => {
  await center.distribute({
    title,
    skillIds: [center.skills[1].id],
    questions: [
      { id: 'learnt', type: 'text', label: 'What did you learn?', required: true },
      { id: 'advice', type: 'text', label: 'Your advice', required: true, respondent: 'supervisor' },
    ],
  });
  const [apprentice, tutor] = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  await row(tutor, 'Léa Martin').click();

  for (const [phone, answer, level, turn] of [
    [apprentice, 'Shaping', '2 With help', 'Tutor’s turn'],
    [tutor, 'Score deeper', '3 On their own', 'Apprentice’s turn'],
  ]) {
    await row(phone, title).click();
    await phone.context().setOffline(true);
    await phone.getByRole('textbox').fill(answer);
    await step(phone, skill, level).click();
    await button(phone, 'Save draft').click();
    await expect(shown(phone, 'Draft saved')).toBeVisible();
    await button(phone, 'Submit').click();
    await expect(row(phone, title)).toContainText(turn);
  }
  for (const phone of [apprentice, tutor]) await phone.context().setOffline(false);

  await expect(row(tutor, title)).toContainText('To validate');
  await expect(row(tutor, title)).not.toContainText('pending sync');
  await row(tutor, title).click();
  await expect(shown(tutor, 'Shaping')).toBeVisible();
  await expect(shown(tutor, 'Apprentice: 2 · With help')).toBeVisible();
  await button(tutor, 'Reopen').click();
  await confirm(tutor, 'Reopen');
  await expect(tutor.getByRole('alert')).toHaveText('Say what should change before you reopen.');
  await field(tutor, 'What should change?').fill('Say which breads.');
  // The comment waits while the tutor looks elsewhere.
  await button(tutor, 'Close').click();
  await button(tutor, 'Back').click();
  await row(tutor, title).click();
  await button(tutor, 'Reopen').click();
  await confirm(tutor, 'Reopen');

  await expect(row(apprentice, title)).toContainText('To correct');
  await row(apprentice, title).click();
  await expect(shown(apprentice, 'Reopened by Marc Lefèvre')).toBeVisible();
  await expect(shown(apprentice, 'Say which breads.')).toBeVisible();

  // The tutor's new answer arrives while the apprentice types.
  const correction = 'Shaping baguettes, bâtards and country loaves';
  await row(tutor, title).click();
  await field(tutor, 'Your advice').fill('Score deeper, at an angle');
  await field(apprentice, 'What did you learn?').clear();
  await Promise.all([
    field(apprentice, 'What did you learn?').pressSequentially(correction, { delay: 20 }),
    button(tutor, 'Submit').click(),
  ]);
  await expect(shown(apprentice, 'Score deeper, at an angle')).toBeVisible();
  await expect(field(apprentice, 'What did you learn?')).toHaveValue(correction);
  await button(apprentice, 'Submit').click();

  await row(tutor, title).click();
  await expect(shown(tutor, correction)).toBeVisible();
  await button(tutor, 'Validate').click();
  await confirm(tutor, 'Validate');

  await expect(heading(apprentice, 'Validated · 1')).toBeVisible();
  await row(apprentice, title).click();
  await expect(shown(apprentice, 'Tutor: 3 · On their own')).toBeVisible();
  await expect(apprentice.getByRole('listitem')).toContainText([
    'Léa Martin handed in their part',
    'Marc Lefèvre reopened it',
    'Léa Martin handed in their part',
    'Marc Lefèvre validated it',
  ]);
});

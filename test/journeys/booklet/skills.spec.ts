import { button, choice, field, openTab, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';

test('acceptance 8: a skill rated 2 by the apprentice and 3 by the tutor shows both, and counts', async ({
  center,
  openPhone,
}) => {
  const [apprentice, tutor] = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  const mixing = (page) => row(page, 'Weigh and mix a dough');

  await openTab(apprentice, 'Skills');
  await apprentice.context().setOffline(true);
  await mixing(apprentice).click();
  await button(apprentice, 'Save rating').click();
  await expect(shown(apprentice, 'Choose a level first.')).toBeVisible();
  await choice(apprentice, 'With help').click();
  await field(apprentice, 'Comment').fill('I still check the recipe');
  await button(apprentice, 'Close').click();
  await button(apprentice, 'Keep editing').click();
  await button(apprentice, 'Save rating').click();
  await expect(mixing(apprentice)).toHaveAccessibleName(/Self 2 Tutor not rated .* pending sync/);
  await expect(shown(apprentice, '0 of 4 acquired').last()).toBeVisible();
  await apprentice.context().setOffline(false);

  await row(tutor, 'Léa Martin').click();
  await openTab(tutor, 'Skills');
  await tutor.getByRole('checkbox', { name: 'To rate' }).click();
  await mixing(tutor).click();
  await expect(tutor.getByRole('dialog')).toContainText(/Léa Martin · Apprentice.*I still check the recipe/);
  await choice(tutor, 'On their own').click();
  await button(tutor, 'Save and next').click();
  await expect(tutor.getByRole('dialog', { name: 'Shape and score baguettes' })).toBeVisible();
  await choice(tutor, 'Not started').click();
  await button(tutor, 'Save rating').click();
  await expect(row(tutor, 'Label allergens')).toBeVisible();
  await expect(row(tutor, 'Bread making')).toBeHidden();

  await expect(mixing(apprentice)).toHaveAccessibleName(/Acquired Self 2 Tutor 3 Referent not rated$/);
  await expect(row(apprentice, 'Shape and score')).toHaveAccessibleName(/baguettes Self not rated Tutor 0/);
  await expect(shown(apprentice, '1 of 4 acquired').last()).toBeVisible();
  await expect(shown(apprentice, '25%').last()).toBeVisible();

  await apprentice.getByRole('searchbox').fill('ALLERGÈNS');
  await expect(mixing(apprentice)).toBeHidden();
  await expect(row(apprentice, 'Label allergens')).toBeVisible();
});

test('a rating’s comment outlives a restart, and goes only when the user says so', async ({
  center,
  openPhone,
}) => {
  const page = await openPhone(center.apprentice);
  const openSheet = async () => {
    await openTab(page, 'Skills');
    await row(page, 'Weigh and mix a dough').click();
  };
  await openSheet();
  await field(page, 'Comment').fill('I still check the recipe');
  await button(page, 'Close').click();
  await expect(shown(page, 'Discard this rating?')).toBeVisible();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);

  await page.reload();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('“I still check the recipe”');
  await button(page, 'Stay signed in').click();
  await openSheet();
  await expect(field(page, 'Comment')).toHaveValue('I still check the recipe');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await openSheet();
  await expect(field(page, 'Comment')).toHaveValue('');
});

import { button, confirm, field, row, step } from '../../support/browser/controls';
import { photoOf } from '../../support/photo';

/** A template with a question of each type, all for the apprentice. */
export const integration = {
  title: 'Integration assessment',
  kind: 'integration',
  place: 'company',
  questions: [
    { id: 'ease', type: 'scale', label: 'How at ease do you feel in the team?', required: true },
    { id: 'hardest', type: 'text', label: 'What was hardest this month?', required: true },
    {
      id: 'shift',
      type: 'single',
      label: 'Which shift do you work?',
      options: ['Night', 'Morning'],
      required: true,
    },
    { id: 'tools', type: 'multi', label: 'What have you used?', options: ['Mixer', 'Divider', 'Deck oven'] },
    { id: 'start', type: 'date', label: 'When was your first day?' },
    { id: 'photo', type: 'photo', label: 'A photo of your work' },
  ],
};

export async function addPhoto(page, buttonName = 'Choose a photo') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const buffer = await photoOf(1800, 2400).png().toBuffer();
  await (await chooser).setFiles({ name: 'loaves.png', mimeType: 'image/png', buffer });
}

export async function answerIntegration(page) {
  await step(page, 'How at ease', '4').click();
  await field(page, 'What was hardest').fill('Getting up at three');
  await row(page, 'Which shift').click();
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('checkbox', { name: 'Deck oven' }).click();
  await page.getByRole('checkbox', { name: 'Mixer' }).click();
  await row(page, 'first day').click();
  await page.locator('input[type=date]').fill('2026-09-01');
  await confirm(page, 'Done');
  await addPhoto(page);
  await page.getByRole('img', { name: 'A photo of your work' }).waitFor();
}

/** Restarts the app with no way to the server. A page cannot reload while offline, so only the API is cut. */
export async function restartOffline(page, server) {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await page.context().setOffline(true);
  await page.unroute(`${server.url}/**`);
}

export async function denyCamera(page) {
  // Granting a list of permissions denies all the others.
  await page.context().grantPermissions([]);
}

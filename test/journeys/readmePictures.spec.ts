import sharp from 'sharp';
import { seedSampleCenter } from '../../dev/sample/center';
import { field, follow, heading, openTab, row, shown, step, tableRow } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

async function keepPicture(page, name) {
  await page.waitForTimeout(500);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/pictures/${name}.png`);
}

test('tour: the README’s pictures', async ({ server, openPhone, openConsole }) => {
  const { apprentice, admin, cohort } = await seedSampleCenter(server.services, {
    emailDomain: 'readme.example.org',
  });
  const phone = await openPhone(apprentice, { deviceScaleFactor: 2 });
  await expect(row(phone, 'Bakery follow-up 2')).toBeVisible();
  await keepPicture(phone, 'activities');
  for (const name of ['Calendar', 'Skills']) {
    await openTab(phone, name);
    await expect(heading(phone, name)).toBeVisible();
    await keepPicture(phone, name.toLowerCase());
  }

  await openTab(phone, 'Activities');
  await row(phone, 'Bakery follow-up 2').click();
  await phone.context().setOffline(true);
  await step(phone, 'How at ease', '4').click();
  await field(phone, 'What was hardest').fill('Telling when the dough has proved enough.');
  await expect(shown(phone, 'pending sync')).toBeVisible();
  await keepPicture(phone, 'form');

  const desk = await openConsole(admin);
  await follow(desk, cohort.name);
  await expect(tableRow(desk, apprentice.displayName)).toBeVisible();
  await keepPicture(desk, 'monitoring');
});

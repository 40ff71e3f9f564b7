import { button, field, row, shown } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { messageChange } from '../../support/changes';

const composer = (page) => field(page, 'Write a message');

async function send(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

test('messages written offline on two phones arrive once each, in the same order for everyone', async ({
  center,
  openPhone,
}) => {
  const phones = await Promise.all([openPhone(center.apprentice), openPhone(center.tutor)]);
  const [apprentice, tutor] = phones;
  await center.referent.push(
    messageChange(center.enrollment, 'Note 1'),
    messageChange(center.enrollment, 'Note 2'),
  );
  await expect(row(tutor, 'Léa Martin')).toContainText('2 new messages');
  await row(tutor, 'Léa Martin').click();
  for (const phone of phones) {
    await button(phone, 'Messages, 2 unread').click();
    await expect(shown(phone, 'Nadia Benali · Referent')).toBeVisible();
    await phone.context().setOffline(true);
  }

  await send(apprentice, 'Note 5');
  await send(tutor, 'Note 3');
  await send(apprentice, 'Note 6');
  await send(tutor, 'Note 4');
  for (const phone of [tutor, apprentice]) {
    await expect(phone.getByText('Waiting to be sent')).toHaveCount(2);
    await phone.context().setOffline(false);
    await expect(phone.getByText(/· Sent$/)).toHaveCount(2);
  }
  const newestFirst = [6, 5, 4, 3, 2, 1].map((number) => `Note ${number}`);
  for (const phone of phones) await expect(phone.getByText(/^Note \d$/)).toHaveText(newestFirst);

  await composer(apprentice).fill('a'.repeat(1_990));
  await expect(shown(apprentice, '10 characters left')).toBeVisible();
  await composer(apprentice).fill('a'.repeat(2_001));
  await expect(shown(apprentice, '1 character over the limit of 2,000')).toBeVisible();
  await expect(button(apprentice, 'Send')).toBeDisabled();

  await composer(apprentice).fill('Half a thought');
  await button(apprentice, 'Back').click();
  await expect(button(apprentice, 'Messages')).toBeVisible();
  await apprentice.reload();
  await button(apprentice, 'Messages').click();
  await expect(composer(apprentice)).toHaveValue('Half a thought');
});

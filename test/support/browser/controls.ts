import { text } from 'node:stream/consumers';

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true });
const mentioning = (role) => (page, name) => page.getByRole(role, { name });

export const button = named('button');
export const heading = named('heading');
export const tab = named('tab');
export const figure = named('group');
export const field = mentioning('textbox');
export const choice = mentioning('radio');
export const menuItem = mentioning('menuitem');
export const tableRow = mentioning('row');
/** A row of a phone's list. */
export const row = mentioning('button');
export const step = (page, label, name) => choice(page.getByRole('radiogroup', { name: label }), name);
/** Screens under the one on show stay in the page. */
export const shown = (page, words) =>
  page.getByText(words, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)'));

export const press = (page, name) => button(page, name).click();
export const confirm = (page, name) => press(page.getByRole('dialog'), name);
export const openTab = (page, name) => tab(page, name).click();
export const follow = (page, name) => page.getByRole('main').getByRole('link', { name }).first().click();

export async function choose(page, label, option) {
  await named('textbox')(page, label).click();
  await named('option')(page, option).click();
}

export async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: download.suggestedFilename(), content: await text(await download.createReadStream()) };
}

export function dropFile(page, name, content) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

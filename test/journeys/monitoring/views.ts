import { text } from 'node:stream/consumers';

export const figure = (page, name) => page.getByRole('group', { name, exact: true });
export const rowOf = (page, name) => page.getByRole('row', { name });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const follow = (page, name) => page.getByRole('main').getByRole('link', { name }).first().click();
export const press = (page, name) => page.getByRole('button', { name }).first().click();
export const choose = (page, name) => page.getByRole('menuitem', { name }).click();

export async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: download.suggestedFilename(), content: await text(await download.createReadStream()) };
}

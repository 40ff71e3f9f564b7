import { createInstance } from 'i18next';
import * as catalogues from '../../../apps/console/src/i18n/catalogues';

/** Drives the console by the keys of its catalogues, and so in either language. It acts in the topmost dialog. */
export function deskOf(page, language = 'en') {
  const translation = Object.fromEntries(
    Object.entries(catalogues).map(([name, words]) => [name, words[language]]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  const { t } = i18n;

  const front = page.locator('main, .mantine-Modal-content').last();
  const find = (role, key, values) => front.getByRole(role, { name: t(key, values), exact: true }).first();
  const field = (key, values) => find('textbox', key, values);
  const press = (key, values) =>
    find('button', key, values)
      .or(find('link', key, values))
      .first()
      .click();

  return {
    t,
    field,
    press,
    says: (key, values) => page.getByText(t(key, values), { exact: true }).first(),
    async fill(key, text) {
      await field(key).fill(text);
      await field(key).blur();
    },
    async choose(key, option) {
      await front.getByLabel(t(key), { exact: true }).click();
      await page.getByRole('option', { name: option }).first().click();
    },
    async act(name, key) {
      await press('common.actionsFor', { name });
      await page.getByRole('menuitem', { name: t(key), exact: true }).click();
    },
    paste: (text) =>
      page.evaluate((pasted) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData('text', pasted);
        document.activeElement.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
      }, text),
  };
}

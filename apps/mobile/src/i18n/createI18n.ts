import { languages, languageSchema, type Language } from '@tenon/domain';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n as I18n } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { KeyValueStore } from '../infrastructure/storage';
import * as catalogues from './catalogues';

type Words = { [Feature in keyof typeof catalogues]: (typeof catalogues)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

export const languageKey = 'tenon/language';

function wordsIn(language: Language): object {
  return Object.fromEntries(Object.entries(catalogues).map(([feature, words]) => [feature, words[language]]));
}

function deviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [])[0] ?? 'en'
  );
}

/** Starts in the device's language. `restored` settles once a stored choice has replaced it. */
export function createI18n(storage: KeyValueStore): { i18n: I18n; restored: Promise<unknown> } {
  const i18n = createInstance();
  void i18n.init({
    lng: deviceLanguage(),
    resources: Object.fromEntries(
      languages.map((language) => [language, { translation: wordsIn(language) }]),
    ),
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  const restored = storage.getItem(languageKey).then(
    (stored) => i18n.changeLanguage(languageSchema.safeParse(stored).data ?? i18n.language),
    () => undefined,
  );
  return { i18n, restored };
}

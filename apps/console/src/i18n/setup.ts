import { languages, languageSchema, type Language } from '@tenon/domain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as catalogues from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof catalogues]: (typeof catalogues)[Name]['en'] } };
  }
}

const storageKey = 'tenon.language';

function wordsIn(language: Language): object {
  return Object.fromEntries(Object.entries(catalogues).map(([name, words]) => [name, words[language]]));
}

i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18next.use(initReactI18next).init({
  lng: languageSchema.catch('en').parse(localStorage.getItem(storageKey) ?? navigator.language.slice(0, 2)),
  resources: Object.fromEntries(languages.map((language) => [language, { translation: wordsIn(language) }])),
  interpolation: { escapeValue: false },
});

/** The browser's language is the default, until the admin chooses one. */
export function chooseLanguage(language: Language): void {
  localStorage.setItem(storageKey, language);
  void i18next.changeLanguage(language);
}

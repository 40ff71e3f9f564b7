import type { Language } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { languageKey } from '../i18n/createI18n';
import { useDevice } from './useServices';

export function useLanguage(): { language: Language; chooseLanguage(language: Language): Promise<void> } {
  const { i18n } = useTranslation();
  const { storage } = useDevice();
  return {
    language: i18n.language as Language,
    async chooseLanguage(language) {
      await i18n.changeLanguage(language);
      await storage.setItem(languageKey, language);
    },
  };
}

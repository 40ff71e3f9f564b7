import { languages, type Language } from '@tenon/domain';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../components/Choice';
import { MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../hooks/useLanguage';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useAccount();
  const write = useWrite();
  const { language: current, chooseLanguage } = useLanguage();
  const [open, setOpen] = useState(false);

  function choose(language: Language): void {
    setOpen(false);
    void write(Promise.all([chooseLanguage(language), notes.set('unsentLanguage', language)]));
  }

  return (
    <>
      <MenuRow
        icon={Global}
        label={t('profile.language')}
        value={t('profile.languageName')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('profile.language')}
        caption={t('profile.languageHint')}
        onDismiss={() => setOpen(false)}
      >
        {languages.map((language) => (
          <Choice
            key={language}
            label={t('profile.languageName', { lng: language })}
            checked={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </Sheet>
    </>
  );
}

import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useEngine } from '../hooks/useServices';

export function UnreadableScreen(): ReactNode {
  const { t } = useTranslation();
  const engine = useEngine();
  return (
    <Screen>
      <EmptyState
        icon={Warning2}
        tone="late"
        title={t('shell.unreadable.title')}
        hint={t('shell.unreadable.hint')}
        action={{ label: t('common.retry'), onPress: () => void engine.open() }}
      />
    </Screen>
  );
}

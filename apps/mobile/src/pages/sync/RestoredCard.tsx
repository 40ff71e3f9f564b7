import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { CardHeading } from './CardHeading';

export function RestoredCard(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useAccount();
  const write = useWrite();
  return (
    <Card>
      <CardHeading
        icon={Clock}
        tone="pending"
        title={t('sync.alarms.restored')}
        caption={t('sync.alarms.restoredHint')}
      />
      <Button
        compact
        variant="soft"
        label={t('sync.checked')}
        onPress={() => write(notes.set('serverRestored', false))}
      />
    </Card>
  );
}

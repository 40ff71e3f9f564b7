import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { salvageWords } from '../../sync/outbox/salvage';
import { CardHeading } from './CardHeading';
import { Inset } from './Inset';
import { Remedies } from './Remedies';

export function DamagedCard({ clientId, stored }: { clientId: string; stored: string }): ReactNode {
  const { t } = useTranslation();
  const words = salvageWords(stored);
  const caption = t(words ? 'sync.alarms.damagedHint' : 'unsent.unreadable');
  return (
    <Card>
      <CardHeading icon={Danger} tone="late" title={t('sync.alarms.damaged')} caption={caption} />
      {!!words && (
        <Inset>
          <Text selectable>{words}</Text>
        </Inset>
      )}
      <Remedies clientIds={[clientId]} text={words} />
    </Card>
  );
}

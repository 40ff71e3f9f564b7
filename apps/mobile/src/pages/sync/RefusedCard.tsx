import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useAccount, useEngine } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import type { UnsentItem } from '../../redux/attention';
import { GivenAnswer } from '../activity/questions/GivenAnswer';
import { CardHeading } from './CardHeading';
import { asPlainText, contentOf, reasonOf } from './content';
import { Inset } from './Inset';
import { Remedies } from './Remedies';
import { useDescribeUnsent } from './useDescribeUnsent';
import { useOpenUnsent } from './useOpenUnsent';

export function RefusedCard({ item }: { item: UnsentItem }): ReactNode {
  const { t } = useTranslation();
  const { store } = useEngine();
  const { writes, sync } = useAccount();
  const write = useWrite();
  const describe = useDescribeUnsent();
  const open = useOpenUnsent(item);
  const [retrying, setRetrying] = useState(false);
  const clientIds = item.map(({ clientId }) => clientId);
  const content = contentOf(item, t);

  async function retry(): Promise<void> {
    setRetrying(true);
    await write(writes.retry(...clientIds));
    await sync.now();
    setRetrying(false);
    const { changes } = store.getState().outbox;
    if (changes.some(({ clientId }) => clientIds.includes(clientId)))
      showToast(t('unsent.stillRefused'), 'error');
  }

  return (
    <Card>
      <CardHeading {...describe(item)} />
      <Notice tone="late" title={t('unsent.refused')} message={reasonOf(item, t)} />
      {content.map(({ answer, ...question }, index) => (
        <Inset key={index} label={question.label}>
          <GivenAnswer question={question} answer={answer} />
        </Inset>
      ))}
      <Remedies
        clientIds={clientIds}
        text={asPlainText(content)}
        others={[
          ...(open ? [{ label: t('unsent.open'), onPress: open }] : []),
          { label: t('common.retry'), busy: retrying, onPress: retry },
        ]}
      />
    </Card>
  );
}

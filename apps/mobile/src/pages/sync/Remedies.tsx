import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { showToast } from '../../components/toast';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';

interface Props {
  clientIds: string[];
  /** What Copy puts on the clipboard. */
  text: string;
  others?: ButtonProps[];
}

/** What can be done with changes that will not go: these buttons, then Copy and Discard. */
export function Remedies({ clientIds, text, others = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const write = useWrite();
  const [confirming, setConfirming] = useState(false);

  function discard(): void {
    setConfirming(false);
    void write(writes.discard(...clientIds));
  }

  const copy = (): void =>
    void setStringAsync(text).then((copied) => copied && showToast(t('unsent.copied')));
  const buttons = [
    ...others,
    ...(text ? [{ label: t('unsent.copy'), onPress: copy }] : []),
    { label: t('unsent.discard'), onPress: () => setConfirming(true) },
  ];
  return (
    <>
      <ButtonRow compact buttons={buttons.map((button) => ({ ...button, variant: 'soft' }))} />
      <Dialog
        visible={confirming}
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage')}
        onDismiss={() => setConfirming(false)}
        actions={[
          { label: t('unsent.discard'), variant: 'danger', onPress: discard },
          { label: t('unsent.keep'), variant: 'soft', onPress: () => setConfirming(false) },
        ]}
      />
    </>
  );
}

import { Modal, type ModalProps } from '@mantine/core';
import { useModals } from '@mantine/modals';
import { useEffect, useState, type ReactNode } from 'react';

/** A modal that is open for as long as it is mounted, so that each opening starts afresh. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  const underQuestion = useModals().modals.length > 0;
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return <Modal opened size="32rem" closeOnEscape={!underQuestion} {...props} />;
}

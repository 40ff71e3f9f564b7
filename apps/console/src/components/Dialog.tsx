import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type KeyboardEvent, type ReactNode } from 'react';

/** A modal that is open for as long as it is mounted, so that each opening starts afresh. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  // Mantine would close every open modal at once. An open dropdown marks its field, and closes first.
  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    if ((event.target as HTMLElement).dataset.mantineStopPropagation !== 'true') props.onClose();
  }

  return <Modal opened size="32rem" closeOnEscape={false} onKeyDown={closeOnEscape} {...props} />;
}

import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { FailureWords } from '../api/failures';
import { notifyOutcome } from './notify';

interface Question {
  title: string;
  /** What will happen. */
  body: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

function ask(question: Question): Promise<'confirmed' | 'declined' | 'dismissed'> {
  return new Promise((resolve) =>
    modals.openConfirmModal({
      title: question.title,
      size: '30rem',
      children: (
        <Text component="div" size="sm">
          {question.body}
        </Text>
      ),
      labels: { confirm: question.confirmLabel, cancel: question.cancelLabel ?? t('common.cancel') },
      confirmProps: { color: question.destructive ? 'late' : 'accent' },
      groupProps: { gap: 'sm', mt: 'lg' },
      onConfirm: () => resolve('confirmed'),
      // Mantine's own `onCancel` also fires on Escape.
      cancelProps: { onClick: () => resolve('declined') },
      onClose: () => resolve('dismissed'),
    }),
  );
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === 'confirmed';
}

/** Says what an action will do, runs it if the admin agrees, and resolves to whether it was done. */
export async function confirmAndRun(
  words: { question: string; effect: ReactNode; action: string; done: string },
  run: () => { unwrap(): Promise<unknown> },
  { destructive, failures }: { destructive?: boolean; failures?: FailureWords } = {},
): Promise<boolean> {
  const agreed = await confirm({
    title: words.question,
    body: words.effect,
    confirmLabel: words.action,
    destructive,
  });
  return agreed && notifyOutcome(run(), words.done, failures);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.unsaved.title'),
    body: t('common.unsaved.body'),
    confirmLabel: t('common.unsaved.discard'),
    cancelLabel: t('common.unsaved.stay'),
    destructive: true,
  });
}

/** After an `edit_conflict`: whose version to keep, or null to go on editing. */
export async function askWhoseVersion(): Promise<'mine' | 'theirs' | null> {
  const answer = await ask({
    title: t('common.conflict.title'),
    body: t('common.conflict.body'),
    confirmLabel: t('common.conflict.mine'),
    cancelLabel: t('common.conflict.theirs'),
  });
  return ({ confirmed: 'mine', declined: 'theirs', dismissed: null } as const)[answer];
}

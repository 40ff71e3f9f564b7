import { Button, Group } from '@mantine/core';
import { missingFrom, planAdditions, type Highlight, type HighlightDraft } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyOutcome } from '../../components/notify';
import type { PlannerDialogProps } from './usePlannerEdits';
import { usePlannerWords } from './usePlannerWords';

interface AdditionButtonsProps extends PlannerDialogProps {
  drafts: HighlightDraft[];
  dropped?: Highlight[];
  /** Another button, before these. */
  children?: ReactNode;
}

/** Ends an import or a copy, by adding those of its highlights that the calendar lacks. */
export function AdditionButtons({
  drafts,
  dropped = [],
  edits,
  onClose,
  children,
}: AdditionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePlannerWords();
  const [saving, setSaving] = useState(false);
  const count = drafts.flatMap(missingFrom(edits.highlights)).length;
  const [action, done] =
    dropped.length > 0
      ? [t('calendar.update', { count, removed: dropped.length }), t('calendar.updated')]
      : [t('calendar.add', { count }), t('calendar.added', { count })];

  async function add(): Promise<void> {
    setSaving(true);
    const unwrap = (): Promise<void> => edits.apply(planAdditions(edits.highlights, drafts, dropped));
    if (await notifyOutcome({ unwrap }, done, failures)) onClose();
    setSaving(false);
  }

  return (
    <Group gap="sm" justify="flex-end" mt="xs">
      {children}
      <Button variant="default" onClick={onClose}>
        {t('common.cancel')}
      </Button>
      <Button disabled={count + dropped.length === 0} loading={saving} onClick={add}>
        {action}
      </Button>
    </Group>
  );
}

import { Button, Group, SegmentedControl, TextInput } from '@mantine/core';
import {
  defaultTitles,
  everyWeekday,
  hasDefaultTitle,
  highlightInputSchema,
  highlightKinds,
  isPeriod,
  limits,
  planSave,
  type HighlightKind,
} from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayInput } from '../../components/forms/DayInput';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { Notice } from '../../components/Notice';
import { notifyFailure } from '../../components/notify';
import { useCohort } from '../cohorts/cohortTab';
import type { HighlightValues } from './plan';
import type { PlannerDialogProps } from './usePlannerEdits';
import { usePlannerWords } from './usePlannerWords';
import { WeekdaysInput } from './WeekdaysInput';

export function HighlightDialog({
  highlight,
  edits,
  onClose,
}: PlannerDialogProps & { highlight: HighlightValues }): ReactNode {
  const { t } = useTranslation();
  const { language, failures } = usePlannerWords();
  const held = edits.highlights.find(({ id }) => id === highlight.id);
  const { title, kind, start, end, weekdays } = held ?? highlight;
  const editor = useEditor({
    schema: highlightInputSchema,
    values: { cohortId: useCohort().id, title, kind, start, end, weekdays: weekdays ?? everyWeekday },
    rev: held && edits.rev,
    save(input, baseRev = edits.rev) {
      const saved = {
        ...input,
        id: held?.id,
        weekdays: input.weekdays?.length === 7 ? null : input.weekdays,
      };
      return edits.apply({ ...planSave(edits.highlights, saved), baseRev });
    },
    onSaved: onClose,
    rules: {
      end: t('calendar.form.badEnd', { years: limits.highlightYears }),
      weekdays: t('calendar.form.noDay'),
    },
    failures,
  });
  const { form } = editor;

  function chooseKind(chosen: HighlightKind): void {
    const unnamed = form.values.title === '' || hasDefaultTitle(form.values);
    if (unnamed)
      form.setFieldValue('title', isPeriod({ kind: chosen }) ? defaultTitles[language][chosen] : '');
    form.setFieldValue('kind', chosen);
  }

  const removal = held && (
    <Button
      variant="light"
      color="late"
      onClick={() =>
        edits.apply({ before: [held], after: [] }).then(onClose, (error) => notifyFailure(error, failures))
      }
    >
      {t('calendar.form.remove')}
    </Button>
  );
  return (
    <FormDialog
      title={t(highlight.id ? 'calendar.form.edit' : 'calendar.form.add')}
      editor={editor}
      aside={removal}
      onClose={onClose}
    >
      {highlight.id && !held && <Notice tone="pending">{t('calendar.form.gone')}</Notice>}
      <SegmentedControl
        aria-label={t('calendar.form.kind')}
        data={highlightKinds.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
        value={form.values.kind}
        onChange={(value) => chooseKind(value as HighlightKind)}
      />
      <TextInput data-autofocus label={t('calendar.form.title')} {...form.getInputProps('title')} />
      <Group grow align="flex-start">
        <DayInput label={t('calendar.form.start')} {...form.getInputProps('start')} />
        <DayInput label={t('calendar.form.end')} {...form.getInputProps('end')} />
      </Group>
      <WeekdaysInput label={t('calendar.form.weekdays')} {...form.getInputProps('weekdays')} />
    </FormDialog>
  );
}

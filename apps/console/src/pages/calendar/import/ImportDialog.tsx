import { Stack } from '@mantine/core';
import { limits } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewCalendarMutation } from '../../../api/calendar';
import { describeFailure } from '../../../api/failures';
import { Dialog } from '../../../components/Dialog';
import { FileDrop } from '../../../components/FileDrop';
import { Notice } from '../../../components/Notice';
import { useCohort } from '../../cohorts/cohortTab';
import type { PlannerDialogProps } from '../usePlannerEdits';
import { usePlannerWords } from '../usePlannerWords';
import { ImportPreview } from './ImportPreview';

export function ImportDialog(props: PlannerDialogProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePlannerWords();
  const cohortId = useCohort().id;
  const [read, { data: preview, error, isLoading, reset }] = usePreviewCalendarMutation();
  const failures = {
    unreadable_file: error?.message,
    too_large: t('calendar.import.tooLarge', {
      megabytes: limits.importBytes / 2 ** 20,
      events: limits.importRows,
    }),
  };

  return (
    <Dialog
      title={t('calendar.import.title')}
      size="46rem"
      closeOnClickOutside={!preview}
      onClose={props.onClose}
    >
      <Stack>
        {error && <Notice tone="late">{describeFailure(error, failures)}</Notice>}
        {preview ? (
          <ImportPreview {...props} preview={preview} onStartAgain={reset} />
        ) : (
          <FileDrop
            hint={t('calendar.import.sources')}
            reading={isLoading}
            onFile={(file) => read({ file, cohortId, language })}
          />
        )}
      </Stack>
    </Dialog>
  );
}

import { Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { limits } from '@tenon/domain';
import { Import } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewCalendarMutation } from '../../../api/calendar';
import { describeFailure } from '../../../api/failures';
import { Dialog } from '../../../components/Dialog';
import { IconSquare } from '../../../components/IconSquare';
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
    <Dialog title={t('calendar.import.title')} size="46rem" onClose={props.onClose}>
      <Stack>
        {error && <Notice tone="late">{describeFailure(error, failures)}</Notice>}
        {preview ? (
          <ImportPreview {...props} preview={preview} onStartAgain={reset} />
        ) : (
          <Dropzone
            multiple={false}
            useFsAccessApi={false}
            loading={isLoading}
            inputProps={{ 'aria-label': t('calendar.import.drop') }}
            onDrop={([file]) => file && void read({ file, cohortId, language })}
          >
            <Stack align="center" ta="center" gap={6} py="xl">
              <IconSquare icon={Import} size={52} />
              <Text fw={600}>{t('calendar.import.drop')}</Text>
              <Text size="sm" c="dimmed" maw="26rem">
                {t('calendar.import.sources')}
              </Text>
            </Stack>
          </Dropzone>
        )}
      </Stack>
    </Dialog>
  );
}

import { Button, Stack, type ButtonProps } from '@mantine/core';
import type { Cohort } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditCohortMutation } from '../../api/cohorts';
import { useCohortReportQuery } from '../../api/monitoring';
import { confirmAndRun } from '../../components/confirm';
import { Notice } from '../../components/Notice';

function StillToValidate({ cohortId }: { cohortId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useCohortReportQuery(cohortId).data?.tally.submitted ?? 0;
  return count > 0 && <Notice tone="pending">{t('cohorts.stillToValidate', { count })}</Notice>;
}

/** Closes a cohort, or reopens it. */
export function ClosingButton({ cohort, ...button }: ButtonProps & { cohort: Cohort }): ReactNode {
  const { t } = useTranslation();
  const { id, name, closed } = cohort;
  const [edit, { isLoading }] = useEditCohortMutation();
  const words = t(closed ? 'cohorts.reopen' : 'cohorts.close', { returnObjects: true, name });

  const effect = (
    <Stack gap="sm">
      {words.effect}
      {!closed && <StillToValidate cohortId={id} />}
    </Stack>
  );
  const toggle = () => confirmAndRun({ ...words, effect }, () => edit({ id, closed: !closed }));

  return (
    <Button loading={isLoading} onClick={toggle} {...button}>
      {words.action}
    </Button>
  );
}

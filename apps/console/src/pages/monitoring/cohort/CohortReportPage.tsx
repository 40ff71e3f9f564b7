import { Button } from '@mantine/core';
import { Setting4 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { useCohortReportQuery, useGridQuery } from '../../../api/monitoring';
import { Loaded } from '../../../components/states';
import { useListState } from '../../../components/table/useListState';
import { ExportButton } from '../parts/ExportButton';
import { Figures, TutorsFigure } from '../parts/Figures';
import { MonitoringHeader } from '../parts/MonitoringHeader';
import { monitoringPaths } from '../paths';
import { RemindButton } from '../reminders/RemindButton';
import { DistributionBars } from './DistributionBars';
import { Grid } from './Grid';

export function CohortReportPage(): ReactNode {
  const { t } = useTranslation();
  const id = useParams().cohortId!;
  const list = useListState({ sort: 'name', filters: ['filter'] });
  const grid = useGridQuery({ ...list.params, id });

  return (
    <Loaded query={useCohortReportQuery(id)}>
      {(cohort) => (
        <>
          <MonitoringHeader
            title={cohort.name}
            subtitle={`${t('terms.apprenticeCount', { count: cohort.apprentices })} · ${t('monitoring.live')}`}
          >
            <Button
              component={Link}
              to={`/cohorts/${id}/activities`}
              variant="default"
              leftSection={<Setting4 size={18} aria-hidden />}
            >
              {t('monitoring.cohort.manage')}
            </Button>
            <ExportButton
              sheets={[{ view: ['cohorts', id, 'apprentices'], params: list.params, name: cohort.name }]}
            />
            {!cohort.closed && <RemindButton late={cohort.tally.late} within={{ cohortId: id }} />}
          </MonitoringHeader>
          <Figures tally={cohort.tally} listOf={(filter) => monitoringPaths.grid(id, { filter })}>
            <TutorsFigure count={cohort.tutorsToJoin} />
          </Figures>
          <DistributionBars cohort={cohort} />
          <Grid cohort={cohort} list={list} query={grid} />
        </>
      )}
    </Loaded>
  );
}

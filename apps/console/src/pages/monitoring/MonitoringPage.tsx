import { Button, Flex, Skeleton } from '@mantine/core';
import { Sms } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, type LoaderFunctionArgs } from 'react-router';
import { monitoringApi, useOverviewQuery } from '../../api/monitoring';
import { PageHeader } from '../../components/PageHeader';
import { listParamsIn, useListState } from '../../components/table/useListState';
import { store } from '../../redux/store';
import { SetupChecklist } from '../setup/SetupChecklist';
import { CohortsTable } from './overview/CohortsTable';
import { MonthsCard } from './overview/MonthsCard';
import { MostLate } from './overview/MostLate';
import { ExportButton } from './parts/ExportButton';
import { Figures, TutorsFigure } from './parts/Figures';
import { monitoringPaths } from './paths';
import { RemindButton } from './reminders/RemindButton';

const listOptions = { sort: 'name', filters: ['filter'] } as const;

/** Has the server count while the shell is being drawn. */
export function prefetchOverview({ request }: LoaderFunctionArgs): void {
  if (store.getState().session.status !== 'signedIn') return;
  const params = listParamsIn(new URL(request.url).searchParams, listOptions);
  store.dispatch(monitoringApi.util.prefetch('overview', params));
}

export function MonitoringPage(): ReactNode {
  const { t } = useTranslation();
  const list = useListState(listOptions);
  const query = useOverviewQuery(list.params);
  const overview = query.data?.overall.cohorts ? query.data : undefined;
  const title = t('shell.nav.monitoring');
  const facts = overview && [
    t('monitoring.cohorts', { count: overview.overall.cohorts }),
    t('terms.apprenticeCount', { count: overview.overall.apprentices }),
    t('monitoring.live'),
  ];

  return (
    <>
      <PageHeader title={title} subtitle={facts?.join(' · ')}>
        {overview && (
          <>
            <Button
              component={Link}
              to={monitoringPaths.reminders}
              variant="default"
              leftSection={<Sms size={18} aria-hidden />}
            >
              {t('reminders.log.title')}
            </Button>
            <ExportButton sheets={[{ view: ['cohorts'], params: list.params, name: title }]} />
            {list.params.filter !== 'closed' && <RemindButton late={overview.overall.tally.late} />}
          </>
        )}
      </PageHeader>
      <SetupChecklist />
      {query.isLoading &&
        ['5.375rem', '18rem'].map((height) => <Skeleton key={height} h={height} radius="xl" />)}
      {overview && (
        <Figures tally={overview.overall.tally}>
          <TutorsFigure count={overview.overall.tutorsToJoin} />
        </Figures>
      )}
      {overview && overview.months.length > 0 && (
        <Flex gap="sm" wrap="wrap">
          <MonthsCard months={overview.months} />
          <MostLate cohorts={overview.mostLate} />
        </Flex>
      )}
      <CohortsTable list={list} query={query} />
    </>
  );
}

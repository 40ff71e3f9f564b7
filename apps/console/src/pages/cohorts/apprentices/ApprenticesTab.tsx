import { Button } from '@mantine/core';
import { Add, ArrowSwapHorizontal, People } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrollmentsQuery } from '../../../api/enrollments';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { DataTable } from '../../../components/table/DataTable';
import { useListState } from '../../../components/table/useListState';
import { useRowDialog } from '../../../components/table/useRowDialog';
import { monitoringPaths } from '../../monitoring/paths';
import { CohortActions, useCohort } from '../cohortTab';
import { ImportButton } from '../../imports/ImportButton';
import { EarlyEndDialog } from './EarlyEndDialog';
import { EnrollDialog } from './EnrollDialog';
import { EnrollmentMenu } from './EnrollmentMenu';
import { HandoverDialog } from './HandoverDialog';
import { PairingDialog } from './PairingDialog';
import { useEnrollmentColumns } from './useEnrollmentColumns';

export default function ApprenticesTab(): ReactNode {
  const { t } = useTranslation();
  const cohort = useCohort();
  const list = useListState({ sort: 'apprentice', filters: ['only'] });
  const query = useEnrollmentsQuery({ ...list.params, cohortId: cohort.id });
  const columns = useEnrollmentColumns();
  const [dialog, setDialog] = useState<'enroll' | 'handover' | null>(null);
  const close = () => setDialog(null);
  const pairing = useRowDialog(query);
  const ending = useRowDialog(query);

  const addButtons = !cohort.closed && (
    <>
      <ImportButton kind="roster" into={cohort.id} />
      <Button leftSection={<Add size={20} aria-hidden />} onClick={() => setDialog('enroll')}>
        {t('enrollments.add')}
      </Button>
    </>
  );

  return (
    <>
      <CohortActions>{addButtons}</CohortActions>
      <DataTable
        label={t('cohorts.tabs.apprentices')}
        searchLabel={t('enrollments.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => monitoringPaths.booklet(id)}
        rowActions={
          cohort.closed
            ? undefined
            : (enrollment) => (
                <EnrollmentMenu enrollment={enrollment} onPair={pairing.open} onEnd={ending.open} />
              )
        }
        toolbar={
          <>
            <FilterChips
              value={list.params.only}
              onChange={(only) => list.update({ only })}
              options={[
                { value: undefined, label: t('common.all') },
                { value: 'unpaired', label: t('enrollments.filters.unpaired') },
                { value: 'ended', label: t('enrollments.filters.ended') },
              ]}
            />
            {!cohort.closed && !!query.data?.total && (
              <Button
                variant="subtle"
                size="xs"
                ml="auto"
                px="xs"
                leftSection={<ArrowSwapHorizontal size={16} aria-hidden />}
                onClick={() => setDialog('handover')}
              >
                {t('enrollments.handover.action')}
              </Button>
            )}
          </>
        }
        empty={
          <EmptyState icon={People} title={t('enrollments.empty.title')} hint={t('enrollments.empty.hint')}>
            {addButtons}
          </EmptyState>
        }
      />
      {dialog === 'enroll' && <EnrollDialog cohortId={cohort.id} onClose={close} />}
      {dialog === 'handover' && <HandoverDialog cohortId={cohort.id} onClose={close} />}
      {pairing.row && <PairingDialog enrollment={pairing.row} onClose={pairing.close} />}
      {ending.row && <EarlyEndDialog enrollment={ending.row} onClose={ending.close} />}
    </>
  );
}

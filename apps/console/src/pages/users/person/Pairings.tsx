import { Anchor, Button, Text, Title } from '@mantine/core';
import type { EnrollmentRow } from '@tenon/domain';
import { Profile2User } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEnrollmentsQuery } from '../../../api/enrollments';
import { EmptyState } from '../../../components/EmptyState';
import { Person, shownName } from '../../../components/Person';
import { DataTable, type Column } from '../../../components/table/DataTable';
import { useListState } from '../../../components/table/useListState';
import { useRowDialog } from '../../../components/table/useRowDialog';
import { Titled } from '../../../components/Titled';
import { ToneChip } from '../../../components/ToneChip';
import { PairingDialog } from '../../cohorts/apprentices/PairingDialog';
import { monitoringPaths } from '../../monitoring/paths';

/** The booklets that someone is in, in any seat. */
export function Pairings({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const list = useListState({ sort: 'apprentice' });
  const query = useEnrollmentsQuery({ ...list.params, userId });
  const pairing = useRowDialog(query);

  const names = (people: EnrollmentRow['tutors']): ReactNode => (
    <Text size="sm" c={people.length === 0 ? 'dimmed' : undefined}>
      {people.map(({ displayName }) => shownName(displayName)).join(', ') || t('users.unpaired')}
    </Text>
  );
  const columns: Column<EnrollmentRow>[] = [
    {
      header: t('terms.role.apprentice'),
      sort: 'apprentice',
      cell: ({ apprentice, company }) => <Person name={apprentice.displayName} detail={company} />,
    },
    {
      header: t('cohorts.one'),
      cell: ({ cohortId, cohortName }) => (
        <Anchor component={Link} to={`/cohorts/${cohortId}/apprentices`}>
          <Titled title={cohortName} />
        </Anchor>
      ),
    },
    { header: t('terms.roles.tutor'), cell: ({ tutors }) => names(tutors) },
    { header: t('terms.roles.referent'), cell: ({ referents }) => names(referents) },
  ];

  return (
    <>
      <Title order={2} mt="xs">
        {t('users.pairings.title')}
      </Title>
      <DataTable
        label={t('users.pairings.title')}
        searchLabel={t('enrollments.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => monitoringPaths.booklet(id)}
        rowActions={(enrollment) =>
          enrollment.cohortClosed ? (
            <ToneChip tone="other">{t('cohorts.phase.closed')}</ToneChip>
          ) : (
            <Button variant="default" size="sm" onClick={() => pairing.open(enrollment)}>
              {t('users.pairings.change')}
            </Button>
          )
        }
        empty={
          <EmptyState
            icon={Profile2User}
            title={t('users.pairings.none')}
            hint={t('users.pairings.noneHint')}
          >
            <Button component={Link} to="/cohorts">
              {t('cohorts.seeAll')}
            </Button>
          </EmptyState>
        }
      />
      {pairing.row && <PairingDialog enrollment={pairing.row} onClose={pairing.close} />}
    </>
  );
}

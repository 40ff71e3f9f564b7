import type { EnrollmentRow, PairedPerson } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Email, Person } from '../../../components/Person';
import type { Column } from '../../../components/table/DataTable';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';

const statusTones = { invited: 'pending', active: 'done', disabled: 'other' } as const;

export function useEnrollmentColumns(): Column<EnrollmentRow>[] {
  const { t } = useTranslation();
  const format = useFormat();

  function namesOf(people: PairedPerson[]): ReactNode {
    if (people.length === 0) return <ToneChip tone="pending">{t('enrollments.nobody')}</ToneChip>;
    return people.map(({ displayName }) => displayName).join(', ');
  }

  return [
    {
      header: t('terms.role.apprentice'),
      sort: 'apprentice',
      width: '30%',
      cell: ({ apprentice }) => (
        <Person name={apprentice.displayName} detail={<Email address={apprentice.email} />} />
      ),
    },
    { header: t('enrollments.company'), sort: 'company', cell: ({ company }) => company || '—' },
    { header: t('terms.roles.tutor'), cell: ({ tutors }) => namesOf(tutors) },
    { header: t('terms.roles.referent'), cell: ({ referents }) => namesOf(referents) },
    {
      header: t('common.status'),
      cell: ({ endedOn, apprentice: { status } }) =>
        endedOn ? (
          <ToneChip tone="other">{t('enrollments.endsOn', { day: format.day(endedOn) })}</ToneChip>
        ) : (
          <ToneChip tone={statusTones[status]}>{t(`terms.status.${status}`)}</ToneChip>
        ),
    },
  ];
}

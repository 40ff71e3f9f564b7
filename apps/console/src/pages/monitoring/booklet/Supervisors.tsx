import { Group } from '@mantine/core';
import type { BookletReport } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Person } from '../../../components/Person';
import { ToneChip } from '../../../components/ToneChip';

export function Supervisors({ booklet: { enrollment, people } }: { booklet: BookletReport }): ReactNode {
  const { t } = useTranslation();

  function seatsOf(role: 'tutor' | 'referent'): ReactNode {
    const paired = enrollment[`${role}Ids`].flatMap((id) => people[id] ?? []);
    if (paired.length === 0) return <ToneChip tone="pending">{t(`booklet.unpaired.${role}`)}</ToneChip>;
    return paired.map(({ id, displayName, status, deleted }) => {
      const details = [t(`terms.role.${role}`), status === 'invited' && t('terms.status.invited')];
      return (
        <Person
          key={id}
          to={deleted ? undefined : `/users/${id}`}
          name={displayName}
          detail={details.filter(Boolean).join(' · ')}
        />
      );
    });
  }
  return (
    <Group gap="lg" pr="xs">
      {seatsOf('tutor')}
      {seatsOf('referent')}
    </Group>
  );
}

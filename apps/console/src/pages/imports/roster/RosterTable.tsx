import { Text } from '@mantine/core';
import type { RosterRow } from '@tenon/domain';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Email, Person } from '../../../components/Person';
import { PreviewTable } from '../PreviewTable';

const textOf = ({ displayName, email, cohort, company }: RosterRow): string =>
  `${displayName} ${email} ${cohort} ${company}`;

function TwoLines({ first, second }: { first: string; second: string }): ReactNode {
  return (
    <>
      <Text size="sm">{first || '—'}</Text>
      <Text size="xs" c="dimmed">
        {second}
      </Text>
    </>
  );
}

export const RosterTable = memo(function RosterTable({ rows }: { rows: RosterRow[] }): ReactNode {
  const { t } = useTranslation();
  const names = useMemo(() => new Map(rows.map(({ email, displayName }) => [email, displayName])), [rows]);
  const namesOf = (emails: string[]): string => emails.map((email) => names.get(email) ?? email).join(', ');

  return (
    <PreviewTable
      rows={rows}
      textOf={textOf}
      describeChanges={({ changes }) =>
        changes.map((change) => t(`rosterImport.changes.${change}`)).join(' · ')
      }
      columns={[
        {
          header: t('rosterImport.person'),
          width: '34%',
          cell: (row) => <Person name={row.displayName} detail={<Email address={row.email} />} />,
        },
        { header: t('imports.fields.role'), cell: ({ role }) => t(`terms.role.${role}`) },
        {
          header: t('rosterImport.cohortAndCompany'),
          cell: (row) => row.role === 'apprentice' && <TwoLines first={row.cohort} second={row.company} />,
        },
        {
          header: t('rosterImport.pairedWith'),
          cell: (row) =>
            row.role === 'apprentice' && (
              <TwoLines first={namesOf(row.tutors)} second={namesOf(row.referents)} />
            ),
        },
      ]}
    />
  );
});

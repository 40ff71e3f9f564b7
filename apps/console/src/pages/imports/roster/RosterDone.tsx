import { Button } from '@mantine/core';
import type { ImportProblem, RosterResult } from '@tenon/domain';
import { Calendar, Edit2, Sms, Teacher, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Figures } from '../Figures';
import { isError, Problems } from '../Problems';

const counts = [
  { name: 'invited', tone: 'done', icon: Sms },
  { name: 'changed', tone: 'center', icon: Edit2 },
  { name: 'enrolled', tone: 'accent', icon: Teacher },
  { name: 'cohortsCreated', tone: 'exam', icon: Calendar },
] as const;

interface RosterDoneProps {
  results: RosterResult[];
  /** Those of the preview. */
  problems: ImportProblem[];
  cohortId?: string;
}

export function RosterDone({ results, problems, cohortId }: RosterDoneProps): ReactNode {
  const { t } = useTranslation();
  const figures = counts.map(({ name, ...look }) => {
    const count = results.reduce((sum, result) => sum + result[name], 0);
    return { ...look, count, label: t(`rosterImport.done.${name}`, { count }) };
  });
  const leftOut = [...problems, ...results.flatMap((result) => result.problems)].filter(isError);

  return (
    <>
      <Card>
        <EmptyState
          icon={TickCircle}
          tone="done"
          title={t('rosterImport.done.title')}
          hint={t('rosterImport.done.hint')}
        >
          <Button component={Link} to="/users" variant="default">
            {t('rosterImport.done.users')}
          </Button>
          <Button component={Link} to={cohortId ? `/cohorts/${cohortId}/apprentices` : '/cohorts'}>
            {t(cohortId ? 'rosterImport.done.cohort' : 'cohorts.seeAll')}
          </Button>
        </EmptyState>
      </Card>
      <Figures figures={figures} />
      <Problems problems={leftOut} hint={t('imports.problems.afterHint')} />
    </>
  );
}

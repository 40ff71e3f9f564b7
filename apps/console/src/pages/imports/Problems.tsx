import { Button, Text } from '@mantine/core';
import type { ImportProblem } from '@tenon/domain';
import { t as translate } from 'i18next';
import { Danger, InfoCircle } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ToneChip } from '../../components/ToneChip';
import classes from './imports.module.css';

export const severityLooks = {
  error: { tone: 'late', icon: Danger },
  warning: { tone: 'pending', icon: InfoCircle },
} as const;

export function describeProblem({ code, values }: ImportProblem): string {
  return translate(`importProblems.${code}`, { replace: values });
}

export const isError = ({ severity }: ImportProblem): boolean => severity === 'error';

/** Errors first, each with its line. */
export function Problems({ problems, hint }: { problems: ImportProblem[]; hint: string }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(5);
  if (problems.length === 0) return null;
  const ordered = problems.toSorted((one, other) => Number(isError(other)) - Number(isError(one)));

  return (
    <Card title={t('imports.problems.title')} hint={problems.some(isError) && hint}>
      <div role="list">
        {ordered.slice(0, shown).map((problem, index) => (
          <div role="listitem" key={index} className={classes.problem}>
            <ToneChip {...severityLooks[problem.severity]}>
              {t(`imports.problems.${problem.severity}`)}
            </ToneChip>
            <Text size="sm" fw={600}>
              {problem.line
                ? t('imports.problems.line', { line: problem.line })
                : t('imports.problems.wholeFile')}
            </Text>
            <Text size="sm">{describeProblem(problem)}</Text>
          </div>
        ))}
      </div>
      {problems.length > shown && (
        <Button variant="subtle" size="sm" onClick={() => setShown(shown + 100)}>
          {t('imports.problems.more', { total: problems.length - shown })}
        </Button>
      )}
    </Card>
  );
}

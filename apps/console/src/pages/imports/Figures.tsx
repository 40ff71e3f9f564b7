import { importStatuses, type ImportProblem, type ImportStatus } from '@tenon/domain';
import { AddCircle, Edit2, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard, StatRow, type CountCardProps } from '../../components/StatCard';
import { isError, severityLooks } from './Problems';

export const statusLooks = {
  new: { tone: 'done', icon: AddCircle },
  changed: { tone: 'center', icon: Edit2 },
  unchanged: { tone: 'other', icon: TickCircle },
} as const;

export function Figures({ figures }: { figures: CountCardProps[] }): ReactNode {
  return (
    <StatRow>
      {figures.map((figure) => (
        <CountCard key={figure.label} {...figure} />
      ))}
    </StatRow>
  );
}

export function PreviewFigures({
  rows,
  problems,
}: {
  rows: { status: ImportStatus }[];
  problems: ImportProblem[];
}): ReactNode {
  const { t } = useTranslation();
  const wrongLines = new Set(problems.filter(isError).flatMap(({ line }) => line ?? []));
  const figures = importStatuses.map((status) => {
    const count = rows.filter((row) => row.status === status).length;
    return {
      ...statusLooks[status],
      count,
      label: t(`imports.${count < 2 ? 'status' : 'counts'}.${status}`),
    };
  });
  return (
    <Figures
      figures={[
        ...figures,
        {
          ...severityLooks.error,
          label: t('imports.counts.wrong', { count: wrongLines.size }),
          count: wrongLines.size,
        },
      ]}
    />
  );
}

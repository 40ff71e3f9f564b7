import { SimpleGrid } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import { importStatuses, type ImportProblem, type ImportStatus } from '@tenon/domain';
import { AddCircle, Edit2, TickCircle, type Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../components/IconSquare';
import { StatCard } from '../../components/StatCard';
import { useFormat } from '../../i18n/useFormat';
import { isError, severityLooks } from './Problems';

export const statusLooks = {
  new: { tone: 'done', icon: AddCircle },
  changed: { tone: 'center', icon: Edit2 },
  unchanged: { tone: 'other', icon: TickCircle },
} as const;

interface Figure {
  label: string;
  value: number;
  tone: Tone;
  icon: Icon;
}

export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const format = useFormat();
  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      {figures.map(({ label, value, ...look }) => (
        <StatCard key={label} label={label} value={format.number(value)} figure={<IconSquare {...look} />} />
      ))}
    </SimpleGrid>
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
  const figures = importStatuses.map((status) => ({
    ...statusLooks[status],
    label: t(`imports.counts.${status}`),
    value: rows.filter((row) => row.status === status).length,
  }));
  return (
    <Figures
      figures={[
        ...figures,
        { ...severityLooks.error, label: t('imports.counts.wrong'), value: wrongLines.size },
      ]}
    />
  );
}

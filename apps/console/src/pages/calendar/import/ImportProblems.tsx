import type { CalendarPreview } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

const shown = 6;

export function ImportProblems({ problems }: Pick<CalendarPreview, 'problems'>): ReactNode {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  // What concerns the whole file has no line, and comes first.
  const sorted = problems.toSorted((one, other) => (one.line ?? 0) - (other.line ?? 0));
  return (
    <Notice tone="pending">
      {sorted.slice(0, shown).map(({ line, message }, index) => (
        <div key={index}>{line ? t('calendar.import.line', { line, message }) : message}</div>
      ))}
      {problems.length > shown && t('calendar.import.moreProblems', { count: problems.length - shown })}
    </Notice>
  );
}

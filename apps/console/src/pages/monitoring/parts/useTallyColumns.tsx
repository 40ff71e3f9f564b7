import { completionIn, type Tally } from '@tenon/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../../components/table/DataTable';
import { PercentBar } from './PercentBar';
import { StandingCount } from './StandingChip';
import { TallyBar } from './TallyBar';

/** The columns of any table whose rows each sum up several activities. */
export function useTallyColumns(): Record<'completion' | 'late' | 'submitted', Column<{ tally: Tally }>> {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      completion: {
        header: t('monitoring.completion'),
        width: '28%',
        cell: ({ tally }) => (
          <PercentBar percent={completionIn(tally).percent}>
            <TallyBar tally={tally} />
          </PercentBar>
        ),
      },
      late: {
        header: t('terms.late'),
        cell: ({ tally }) => <StandingCount standing="late" count={tally.late} />,
      },
      submitted: {
        header: t('monitoring.toValidate'),
        cell: ({ tally }) => <StandingCount standing="submitted" count={tally.submitted} />,
      },
    }),
    [t],
  );
}

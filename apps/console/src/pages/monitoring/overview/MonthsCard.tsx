import { Box, Skeleton } from '@mantine/core';
import { withQuietMonths, type Overview } from '@tenon/domain';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { describeTally } from '../parts/standingLooks';
import { TallyLegend } from '../parts/TallyBar';

// The chart library is larger than the rest of the page, whose figures should not wait for it.
const TallyChart = lazy(() => import('./TallyChart'));

export function MonthsCard({ months }: Pick<Overview, 'months'>): ReactNode {
  const { t, i18n } = useTranslation();
  const names = new Intl.DateTimeFormat(i18n.language, { month: 'short', year: 'numeric', timeZone: 'UTC' });
  const bars = withQuietMonths(months).map(({ month, tally }) => ({
    ...tally,
    label: names.format(new Date(month)),
  }));
  return (
    <Card title={t('monitoring.overview.months')} actions={<TallyLegend />} flex="3 1 36rem">
      <Box
        role="img"
        aria-label={bars.map((bar) => `${bar.label}. ${describeTally(bar)}.`).join(' ')}
        h="14rem"
      >
        <Suspense fallback={<Skeleton h="100%" radius="md" />}>
          <TallyChart bars={bars} />
        </Suspense>
      </Box>
    </Card>
  );
}

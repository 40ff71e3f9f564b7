import { BarChart } from '@mantine/charts';
import { colors } from '@tenon/brand';
import { standings, type Tally } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { standingLooks, standingName } from '../parts/standingLooks';

export default function TallyChart({ bars }: { bars: (Tally & { label: string })[] }): ReactNode {
  return (
    <BarChart
      h="100%"
      type="stacked"
      data={bars}
      dataKey="label"
      series={standings.map((name) => ({ name, label: standingName(name), color: standingLooks[name].fill }))}
      valueFormatter={useFormat().number}
      maxBarWidth={36}
      tickLine="none"
      strokeDasharray={0}
      vars={() => ({ root: { '--chart-grid-color': colors.hairline } })}
      gridProps={{ yAxisId: 'left' }}
      yAxisProps={{ allowDecimals: false, width: 52 }}
      barChartProps={{ accessibilityLayer: false }}
    />
  );
}

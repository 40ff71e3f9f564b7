import { RingProgress, SimpleGrid, Text } from '@mantine/core';
import { colors, tones } from '@tenon/brand';
import { completionIn, type Progress, type Tally } from '@tenon/domain';
import { Clock, Send2, Sms } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard, StatCard } from '../../../components/StatCard';
import { useFormat } from '../../../i18n/useFormat';

export function ShareFigure({ label, progress }: { label: string; progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ring = (
    <RingProgress
      size={66}
      m={-5}
      thickness={6}
      roundCaps
      rootColor={tones.other.ground}
      sections={progress.percent ? [{ value: progress.percent, color: colors.accentBright }] : []}
      // Without it, the ring would not grow with the text.
      attributes={{ svg: { viewBox: '0 0 66 66' } }}
      styles={{ label: { insetInline: 0 } }}
      label={
        <Text fz={12} fw={700} ta="center">
          {format.percent(progress.percent)}
        </Text>
      }
    />
  );
  return <StatCard label={label} value={t('monitoring.share', { ...progress })} figure={ring} />;
}

export function TutorsFigure({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return <CountCard label={t('monitoring.figures.tutorsToJoin')} count={count} icon={Sms} tone="pending" />;
}

/** The three figures that head every view, and a fourth of the view's own. */
export function Figures({ tally, children }: { tally: Tally; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <SimpleGrid type="container" cols={{ base: 1, '30rem': 2, '62rem': 4 }} spacing="sm">
      <ShareFigure label={t('monitoring.figures.validated')} progress={completionIn(tally)} />
      <CountCard label={t('monitoring.figures.late')} count={tally.late} icon={Clock} tone="late" />
      <CountCard
        label={t('monitoring.figures.submitted')}
        count={tally.submitted}
        icon={Send2}
        tone="center"
      />
      {children}
    </SimpleGrid>
  );
}

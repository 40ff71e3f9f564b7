import { completionIn, type Progress, type Tally } from '@tenon/domain';
import { Clock, Send2, Sms } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard, StatCard, StatRow } from '../../../components/StatCard';
import { Ring } from './Ring';

export function ShareFigure({ label, progress }: { label: string; progress: Progress }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatCard
      label={label}
      value={t('monitoring.share', { ...progress })}
      figure={<Ring percent={progress.percent} />}
    />
  );
}

export function TutorsFigure({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <CountCard
      label={t('monitoring.figures.tutorsToJoin')}
      count={count}
      icon={Sms}
      tone="pending"
      to="/users?role=tutor&status=invited"
    />
  );
}

interface FiguresProps {
  tally: Tally;
  /** Where to see who is late, and who waits for validation. */
  listOf?(standing: 'late' | 'submitted'): string;
  children: ReactNode;
}

/** The three figures that head every view, and a fourth of the view's own. */
export function Figures({ tally, listOf, children }: FiguresProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'monitoring.figures' });
  return (
    <StatRow>
      <ShareFigure label={t('validated')} progress={completionIn(tally)} />
      <CountCard
        label={t('late', { count: tally.late })}
        count={tally.late}
        icon={Clock}
        tone="late"
        to={listOf?.('late')}
      />
      <CountCard
        label={t('submitted')}
        count={tally.submitted}
        icon={Send2}
        tone="center"
        to={listOf?.('submitted')}
      />
      {children}
    </StatRow>
  );
}

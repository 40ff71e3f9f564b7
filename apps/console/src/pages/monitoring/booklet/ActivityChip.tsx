import { standingOf, type Activity } from '@tenon/domain';
import { EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../../components/ToneChip';
import { StandingChip } from '../parts/StandingChip';
import { useBooklet } from './useBooklet';

export function ActivityChip({
  activity,
}: {
  activity: Pick<Activity, 'state' | 'dueDate' | 'withdrawn'>;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useBooklet();
  if (!activity.withdrawn) return <StandingChip standing={standingOf(activity, today)} />;
  return (
    <ToneChip tone="other" icon={EyeSlash}>
      {t('terms.withdrawn')}
    </ToneChip>
  );
}

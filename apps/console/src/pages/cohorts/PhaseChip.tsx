import { phaseOf, type Cohort } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/organization';
import { ToneChip } from '../../components/ToneChip';

const phaseTones = { upcoming: 'center', running: 'done', ended: 'pending', closed: 'other' } as const;

export function PhaseChip({ cohort }: { cohort: Cohort }): ReactNode {
  const { t } = useTranslation();
  const phase = phaseOf(cohort, useToday());
  return <ToneChip tone={phaseTones[phase]}>{t(`cohorts.phase.${phase}`)}</ToneChip>;
}

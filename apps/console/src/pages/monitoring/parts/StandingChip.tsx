import type { Standing } from '@tenon/domain';
import { t } from 'i18next';
import { EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';
import { standingLooks, standingName } from './standingLooks';

export function StandingChip({ standing }: { standing: Standing | 'withdrawn' }): ReactNode {
  if (standing === 'withdrawn') {
    return (
      <ToneChip tone="other" icon={EyeSlash}>
        {t('terms.withdrawn')}
      </ToneChip>
    );
  }
  return <ToneChip {...standingLooks[standing]}>{standingName(standing)}</ToneChip>;
}

/** A count that draws the eye only when it is not zero. */
export function StandingCount({ standing, count }: { standing: Standing; count: number }): ReactNode {
  const format = useFormat();
  return count === 0 ? '0' : <ToneChip {...standingLooks[standing]}>{format.number(count)}</ToneChip>;
}

import type { Place } from '@tenon/domain';
import { Building, Teacher } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from './ToneChip';

export function PlaceChip({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  return (
    <ToneChip tone={place} icon={place === 'company' ? Building : Teacher}>
      {t(`terms.place.${place}`)}
    </ToneChip>
  );
}

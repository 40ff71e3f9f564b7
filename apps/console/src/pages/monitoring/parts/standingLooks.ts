import { fills, tones, type Tone } from '@tenon/brand';
import type { Standing, Tally } from '@tenon/domain';
import { t } from 'i18next';
import { Clock, Edit2, Send2, TickCircle, type Icon } from 'iconsax-reactjs';

export const standingLooks: Record<Standing, { tone: Tone; fill: string; icon?: Icon }> = {
  validated: { tone: 'done', fill: tones.done.ink, icon: TickCircle },
  submitted: { tone: 'center', fill: fills.center, icon: Send2 },
  late: { tone: 'late', fill: tones.late.ink, icon: Clock },
  inProgress: { tone: 'pending', fill: fills.company, icon: Edit2 },
  todo: { tone: 'other', fill: tones.other.ground },
};

export function standingName(standing: Standing): string {
  return t(standing === 'late' ? 'terms.late' : `terms.state.${standing}`);
}

/** What a bar shows by color, in words. */
export function describeTally(tally: Tally): string {
  return t('monitoring.tally', tally);
}

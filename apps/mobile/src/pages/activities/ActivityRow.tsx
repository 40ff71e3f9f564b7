import { useNavigation } from '@react-navigation/native';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PendingChip } from '../../components/Chip';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { placeIcons } from '../../theme/placeIcons';
import type { ActivitySummary, Turn } from './summaries';
import { useActivityCaption } from './useActivityCaption';

const ownTurns: Turn[] = ['answer', 'correct', 'validate'];

export const ActivityRow = memo(function ActivityRow(summary: ActivitySummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caption, late } = useActivityCaption(summary);
  const { id, title, place, state, turn, pending } = summary;
  return (
    <Row
      title={title}
      caption={caption}
      leading={
        state === 'validated' ? (
          <IconSquare icon={TickCircle} tone="done" />
        ) : (
          <IconSquare icon={placeIcons[place]} tone={place} />
        )
      }
      chips={
        (late || turn || pending) && (
          <>
            {late && <Chip label={t('common.late')} tone="late" />}
            {turn && (
              <Chip
                label={t(`activities.turns.${turn}`)}
                tone={ownTurns.includes(turn) ? 'accent' : 'other'}
              />
            )}
            {pending && <PendingChip refused={pending === 'refused'} />}
          </>
        )
      }
      onPress={() => navigation.navigate('Activity', { activityId: id })}
    />
  );
});

import { useNavigation } from '@react-navigation/native';
import type { Tone } from '@tenon/brand';
import { groupOf, type DueMark } from '@tenon/domain';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PendingChip } from '../../components/Chip';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { selectActivityView } from '../../redux/booklets';
import { pendingStateOf } from '../../sync/outbox/pendingChange';
import type { DueActivity } from './schedule';

const markTones: Record<DueMark, Tone> = { late: 'late', open: 'accent', done: 'done' };

interface Props {
  due: DueActivity;
  /** A tile that shows the date, which the caption then need not repeat. */
  tile?: ReactNode;
  /** Called as the activity opens. */
  onLeave?(): void;
}

/** An activity by its due date. A tap opens it. */
export function DueRow({ due: { activity, template, dueDate, mark }, tile, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const pending = useAppSelector((state) =>
    pendingStateOf(selectActivityView(state, activity.id)?.pending ?? []),
  );
  const state = t(`common.groups.${groupOf(activity)}`).toLowerCase();
  const caption = tile
    ? [t('calendar.activity'), state]
    : [
        t('calendar.dueOn', { day: dates.withWeekday(dueDate) }),
        mark === 'done' ? state : dates.relative(dueDate),
      ];

  return (
    <Row
      title={template.title}
      caption={caption.join(' · ')}
      leading={tile ?? <IconSquare icon={mark === 'done' ? TickCircle : TaskSquare} tone={markTones[mark]} />}
      chips={
        (mark === 'late' || pending) && (
          <>
            {mark === 'late' && <Chip label={t('common.late')} tone="late" />}
            {pending && <PendingChip refused={pending === 'refused'} />}
          </>
        )
      }
      onPress={() => {
        onLeave?.();
        navigation.navigate('Activity', { activityId: activity.id });
      }}
    />
  );
}

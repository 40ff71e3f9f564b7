import type { TimelineEntry } from '@tenon/domain';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import MessageEdit from 'iconsax-react-nativejs/dist/esm/MessageEdit';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { SectionLabel } from '../../components/labels';
import { Text } from '../../components/Text';
import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useNameOf } from '../../hooks/usePeople';
import type { ActivityView } from '../../redux/booklets';
import { layout } from '../../theme/layout';
import { useActivity } from './useActivity';

const marks = {
  save: { icon: Edit2, tone: 'other' },
  submit: { icon: Send2, tone: 'center' },
  validate: { icon: TickCircle, tone: 'done' },
  reopen: { icon: MessageEdit, tone: 'pending' },
} as const;

const minuteMs = 60_000;

interface Line extends Pick<TimelineEntry, 'action' | 'userId' | 'comment'> {
  /** No finer than is shown, since each keystroke moves the draft's time on. */
  minute: number;
  count: number;
  questions: string;
}

function linesOf({ activity, template }: ActivityView): Line[] {
  return activity.timeline.map(({ action, userId, comment, at, changed }) => {
    const labels = template.questions.filter(({ id }) => changed[id]).map(({ label }) => label);
    const minute = Math.floor(Date.parse(at) / minuteMs);
    return { action, userId, comment, minute, count: labels.length, questions: labels.join(' · ') };
  });
}

export function Timeline(): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const nameOf = useNameOf();
  const lines = useActivity(linesOf, sameItems);
  // Its last line would call saved what the phone has failed to store.
  const storageFailing = useAppSelector(({ outbox }) => outbox.storageFailing);
  if (lines.length === 0 || storageFailing) return null;
  return (
    <>
      <SectionLabel>{t('form.history')}</SectionLabel>
      <Card role="list" style={styles.list}>
        {lines.map(({ action, userId, comment, minute, count, questions }, index) => (
          <View key={index} accessible role="listitem" style={styles.line}>
            <IconSquare {...marks[action]} size={30} />
            <View style={layout.fill}>
              <Text size={14} weight={600}>
                {t(`form.entries.${action}`, { name: nameOf(userId), count })}
              </Text>
              {!!comment && <Text size={14}>{t('form.entries.comment', { comment })}</Text>}
              {count > 0 && (
                <Text size={13} numberOfLines={2}>
                  {questions}
                </Text>
              )}
              <Text variant="caption" size={12}>
                {dayAndTime(new Date(minute * minuteMs).toISOString())}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  line: { flexDirection: 'row', gap: 12 },
});

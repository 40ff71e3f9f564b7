import { colors } from '@tenon/brand';
import { daysBetween, type Day } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useDates } from '../../hooks/useDates';
import { layout } from '../../theme/layout';
import { OwnBubble, TheirBubble } from './Bubble';
import type { ThreadLine } from './thread';

interface Props extends ThreadLine {
  own: boolean;
  firstUnread: boolean;
}

export const MessageLine = memo(function MessageLine(props: Props): ReactNode {
  const { message, reached, followsSameAuthor, own, firstUnread } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const day = dates.dayOf(message.sentAt);
  const dayReached = reached ? dates.dayOf(reached) : '';
  const opensDay = day > dayReached;
  const opensRun = opensDay || firstUnread || !followsSameAuthor;
  const time = day < dayReached ? dates.dayAndTime(message.sentAt) : dates.time(message.sentAt);
  return (
    <View style={[styles.line, opensRun && styles.apart]}>
      {opensDay && <DaySeparator day={day} />}
      {firstUnread && (
        <Separator label={t('messages.unread')} ink={colors.accent} rule={colors.accentBright} />
      )}
      {own ? (
        <OwnBubble message={message} time={time} />
      ) : (
        <TheirBubble message={message} time={time} signed={opensRun} />
      )}
    </View>
  );
});

function DaySeparator({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const { dayOf, withWeekday, withYear } = useDates();
  const age = daysBetween(day, dayOf(new Date().toISOString()));
  const label =
    [t('messages.today'), t('messages.yesterday')][age] ?? (age < 7 ? withWeekday(day) : withYear(day));
  return <Separator label={label} ink={colors.secondaryText} rule={colors.onTimberInactive} />;
}

function Separator({ label, ink, rule }: { label: string; ink: string; rule: string }): ReactNode {
  const line = <View style={[layout.fill, { height: StyleSheet.hairlineWidth, backgroundColor: rule }]} />;
  return (
    <View style={[layout.row, styles.separator]}>
      {line}
      <Text variant="chip" color={ink}>
        {label}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 8, paddingTop: 4 },
  apart: { paddingTop: 12 },
  separator: { paddingVertical: 4 },
});

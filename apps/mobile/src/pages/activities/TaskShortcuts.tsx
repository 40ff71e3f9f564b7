import { useNavigation } from '@react-navigation/native';
import { colors, sizes, tones } from '@tenon/brand';
import { isLate } from '@tenon/domain';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { compareSummaries, type ActivitySummary } from './summaries';
import { useDatedTitle } from './useDatedTitle';

const mostLines = 3;

/** Heads a list that runs past the screen with what waits for the user, the earliest due first. */
export function TaskShortcuts({ tasks }: { tasks: ActivitySummary[] }): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const sorted = [...tasks].sort(compareSummaries);
  const firstOfEachTurn = sorted.filter((task) => task === sorted.find(({ turn }) => turn === task.turn));
  const shown = unfolded || sorted.length <= mostLines ? sorted : firstOfEachTurn;
  const folded = sorted.length - shown.length;
  return (
    <Card style={styles.card}>
      {shown.map((task, index) => (
        <View key={task.id} style={index > 0 && styles.divided}>
          <Shortcut {...task} />
        </View>
      ))}
      {folded > 0 && (
        <Touchable style={[layout.row, styles.line, styles.divided]} onPress={() => setUnfolded(true)}>
          <Text size={14} weight={600} tone="accent" style={layout.fill}>
            {t('activities.showMore', { count: folded })}
          </Text>
          <ArrowDown2 size={16} color={tones.accent.ink} />
        </Touchable>
      )}
    </Card>
  );
}

function Shortcut(task: ActivitySummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const datedTitle = useDatedTitle();
  const late = isLate(task, useToday());
  const { id, title, dueDate, turn } = task;
  return (
    <Touchable
      style={[layout.row, styles.line]}
      onPress={() => navigation.navigate('Activity', { activityId: id })}
    >
      <View style={layout.fill}>
        <Text variant="row" tone="accent">
          {t(`activities.awaits.${turn === 'validate' || turn === 'correct' ? turn : 'answer'}`)}
        </Text>
        <Text size={14}>
          {datedTitle(title, dueDate)}
          {late && ' · '}
          {late && (
            <Text size={14} weight={600} tone="late">
              {t('common.late')}
            </Text>
          )}
        </Text>
      </View>
      <ArrowRight2 size={16} color={tones.accent.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: 10, paddingVertical: 2, backgroundColor: tones.accent.ground },
  line: { minHeight: sizes.touch, paddingVertical: 11 },
  divided: { borderTopWidth: 1, borderTopColor: colors.card },
});

import { useNavigation } from '@react-navigation/native';
import { tones } from '@tenon/brand';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import type { ActivitySummary } from './summaries';

/** Heads the list, and leads to an activity that waits for the user further down than they can see. */
export function TaskShortcut({ id, title, state }: ActivitySummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      style={[layout.row, styles.card]}
      onPress={() => navigation.navigate('Activity', { activityId: id })}
    >
      <View style={layout.fill}>
        <Text variant="row" tone="accent">
          {t(state === 'submitted' ? 'activities.awaitsValidation' : 'activities.awaitsAnswers')}
        </Text>
        <Text size={14}>{title}</Text>
      </View>
      <ArrowRight2 size={16} color={tones.accent.ink} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 10, backgroundColor: tones.accent.ground } });

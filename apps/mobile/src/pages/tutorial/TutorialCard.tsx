import { colors, radii, sizes, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/usePeople';
import { ActivitiesPicture, ApprenticesPicture } from './pictures/lists';
import { MessagesPicture } from './pictures/MessagesPicture';
import { OfflinePicture } from './pictures/OfflinePicture';
import { SkillsPicture } from './pictures/SkillsPicture';

const scenes = {
  activities: { Picture: ActivitiesPicture, ground: tones.company.ground },
  offline: { Picture: OfflinePicture, ground: tones.center.ground },
  skills: { Picture: SkillsPicture, ground: tones.done.ground },
  messages: { Picture: MessagesPicture, ground: tones.exam.ground },
};

type Topic = keyof typeof scenes;
export const topics = Object.keys(scenes) as Topic[];

export function TutorialCard({ topic, shown }: { topic: Topic; shown: boolean }): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const { Picture, ground } = scenes[topic];
  return (
    <ScrollView tabIndex={shown ? 0 : -1} contentContainerStyle={styles.page}>
      <View aria-hidden={!shown} style={styles.card}>
        <View aria-hidden style={[styles.picture, { backgroundColor: ground }]}>
          <Svg viewBox="0 0 280 260" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {topic === 'activities' && role !== 'apprentice' ? <ApprenticesPicture /> : <Picture />}
          </Svg>
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="title" size={24} maxFontSizeMultiplier={1.5}>
            {t(`tutorial.${role}.${topic}.title`)}
          </Text>
          <Text muted size={16}>
            {t(`tutorial.${role}.${topic}.body`)}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  card: { flexGrow: 1, padding: 8, gap: 10, borderRadius: radii.summary, backgroundColor: colors.card },
  picture: { flexGrow: 1, minHeight: 180, borderRadius: radii.card },
  words: { minHeight: 156, gap: 8, padding: 12 },
});

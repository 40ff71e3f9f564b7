import { useNavigation, useRoute } from '@react-navigation/native';
import { radii, sizes, tones } from '@tenon/brand';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAlarm, type Alarm } from '../../redux/attention';
import { layout } from '../../theme/layout';

// It does not scroll, so large text must leave room for the screen under it.
const largestScale = 1.3;

/** Under every screen's header, for as long as something about syncing needs the user. */
export const SyncBanner = memo(function SyncBanner(): ReactNode {
  const alarm = useAppSelector(selectAlarm);
  return alarm && <Banner alarm={alarm} />;
});

function Banner({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  // These screens say it themselves, and a form must not seem to have another form's trouble.
  if (name === 'Sync' || (name === 'Activity' && (alarm === 'conflict' || alarm === 'refused'))) return null;

  const tone = alarm === 'conflict' || alarm === 'restored' ? 'pending' : 'late';
  const { ink, ground } = tones[tone];
  return (
    <View role="alert" aria-live="polite">
      <Touchable
        onPress={() => navigation.navigate('Sync', undefined, { pop: true })}
        style={[layout.row, styles.banner, { backgroundColor: ground }]}
      >
        <Warning2 size={20} color={ink} />
        <View style={layout.fill}>
          <Text size={14} weight={600} tone={tone} maxFontSizeMultiplier={largestScale}>
            {t(`sync.alarms.${alarm}`)}
          </Text>
          <Text size={13} maxFontSizeMultiplier={largestScale}>
            {t(`sync.alarms.${alarm}Hint`)}
          </Text>
        </View>
        <ArrowRight2 size={16} color={ink} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: sizes.gutter,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});

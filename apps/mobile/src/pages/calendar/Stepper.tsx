import { sizes } from '@tenon/brand';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';

interface Props {
  title: string;
  /** For a narrow phone. */
  shortTitle?: string;
  caption?: string;
  unit: 'week' | 'month' | 'year';
  /** With nowhere to go either way, the arrows are left out. */
  canStep?(direction: number): boolean;
  onStep(direction: number): void;
  onToday?(): void;
}

const narrowWidth = 380;

/** Names the week, month or year on show, and leads to its neighbors. */
export function Stepper({
  title,
  shortTitle = title,
  caption,
  unit,
  canStep = () => true,
  onStep,
  onToday,
}: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < narrowWidth;
  return (
    <View style={styles.stepper}>
      <View style={[layout.fill, layout.chips, styles.words]}>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          size={18}
          maxFontSizeMultiplier={1.4}
        >
          {narrow ? shortTitle : title}
        </Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
      {onToday && (
        <Touchable aria-label={t('calendar.today')} onPress={onToday} style={[layout.centered, styles.today]}>
          <Chip label={t(narrow ? 'calendar.todayShort' : 'calendar.today')} />
        </Touchable>
      )}
      {(canStep(-1) || canStep(1)) && (
        <View style={styles.arrows}>
          <IconButton
            plain
            icon={ArrowLeft2}
            label={t(`calendar.previous.${unit}`)}
            disabled={!canStep(-1)}
            onPress={() => onStep(-1)}
          />
          <IconButton
            plain
            icon={ArrowRight2}
            label={t(`calendar.next.${unit}`)}
            disabled={!canStep(1)}
            onPress={() => onStep(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touch,
    marginTop: -10,
  },
  words: { justifyContent: 'space-between', minWidth: 100, rowGap: 0, paddingLeft: 2, paddingVertical: 6 },
  today: { minHeight: sizes.touch },
  arrows: { flexDirection: 'row', marginRight: -12 },
});

import { colors } from '@tenon/brand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface RingProps {
  /** Null, when there is nothing to count, shows as a dash. */
  percent: number | null;
  size?: number;
  color?: string;
}

export function ProgressRing({ percent, size = 52, color = colors.accentBright }: RingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Circle
        animated={false}
        progress={(percent ?? 0) / 100}
        size={size}
        thickness={Math.round(size / 10)}
        borderWidth={0}
        strokeCap={percent ? 'round' : 'butt'}
        color={color}
        unfilledColor={colors.hairline}
      />
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <Text
          size={Math.round(size * (percent === 100 ? 0.21 : 0.24))}
          weight={700}
          maxFontSizeMultiplier={1.1}
        >
          {percent === null ? '—' : t('common.percent', { percent })}
        </Text>
      </View>
    </View>
  );
}

interface BarProps {
  /** From 0 to 1. */
  share: number;
  color?: string;
  /** Without it the bar measures its room and draws twice, which a long list cannot afford. */
  width?: number | null;
}

/** Screen readers skip the bar, so say the figure in words beside it. */
export function ProgressBar({ share, color = colors.accentBright, width = null }: BarProps): ReactNode {
  return (
    <View aria-hidden>
      <Bar
        animated={false}
        progress={share}
        width={width}
        height={6}
        borderRadius={3}
        borderWidth={0}
        color={color}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}

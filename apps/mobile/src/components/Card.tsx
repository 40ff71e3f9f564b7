import { colors, radii } from '@tenon/brand';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The rounder card that heads a screen. */
  summary?: boolean;
  onPress?(): void;
}

export function Card({ summary, onPress, style, ...props }: Props): ReactNode {
  const look = [styles.card, summary && styles.summary, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: 14, gap: 10 },
  summary: { borderRadius: radii.summary },
});

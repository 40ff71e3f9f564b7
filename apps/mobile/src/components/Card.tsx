import { colors, radii } from '@tenon/brand';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Surface } from 'react-native-paper';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The rounder card that heads a screen. */
  summary?: boolean;
  children: ReactNode;
  onPress?(): void;
}

/** On iOS, Paper's surface is two views, and `flexGrow` stretches only the outer one. */
export function Card({ summary, onPress, style, ...props }: Props): ReactNode {
  const look = [styles.card, summary && styles.summary, style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={look} />;
  return <Surface {...props} mode="flat" elevation={0} style={look} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: 14, gap: 10 },
  summary: { borderRadius: radii.summary },
});

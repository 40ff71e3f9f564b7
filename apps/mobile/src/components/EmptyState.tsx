import { colors, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Button, type Action } from './Button';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface Props {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, hint, action }: Props): ReactNode {
  return (
    <View style={[layout.centered, styles.state]}>
      <IconSquare icon={icon} tone={tone} size={68} />
      <Text variant="heading" centered style={styles.spaced}>
        {title}
      </Text>
      {!!hint && (
        <Text muted centered>
          {hint}
        </Text>
      )}
      {action && <Button {...action} variant="dark" style={[styles.spaced, styles.action]} />}
    </View>
  );
}

export function LoadingState({ label, children }: { label?: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="status" style={[layout.centered, styles.state]}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text muted centered style={styles.spaced}>
        {label ?? t('common.loading')}
      </Text>
      {children && <View style={[styles.spaced, styles.wide]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: 6, paddingHorizontal: 20, paddingVertical: 32 },
  spaced: { marginTop: 12 },
  wide: { alignSelf: 'stretch' },
  action: { minWidth: 180 },
});

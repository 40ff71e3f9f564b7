import { tones, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAlert } from '../hooks/useVoiceOver';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title?: string;
  message?: string;
  /** `late` is an error, which screen readers announce. */
  tone?: Tone;
  icon?: Icon;
  action?: Action;
}

export function Notice({
  title,
  message,
  tone = 'pending',
  icon: Glyph = InfoCircle,
  action,
}: Props): ReactNode {
  useVoiceOverAlert(tone === 'late' && [title, message].filter(Boolean).join('. '));
  return (
    <Card
      role={tone === 'late' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].ground }]}
    >
      <Glyph size={20} color={tones[tone].ink} />
      <View style={styles.words}>
        {!!title && (
          <Text size={14} weight={600} tone={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text size={14}>{message}</Text>}
        {action && <Button {...action} compact variant="dark" style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 8 },
});

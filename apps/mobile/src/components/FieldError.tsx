import { tones } from '@tenon/brand';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceOverAlert } from '../hooks/useVoiceOver';
import { layout } from '../theme/layout';
import { FieldNote } from './labels';

interface Props {
  message: string;
  /** For one of many that appear together, and are announced as a whole. */
  silent?: boolean;
}

export function FieldError({ message, silent }: Props): ReactNode {
  useVoiceOverAlert(!silent && message);
  return (
    <View role="alert" aria-live={silent ? 'off' : 'polite'} style={[layout.row, { gap: 6 }]}>
      <Warning2 size={16} color={tones.late.ink} />
      <FieldNote type="error">{message}</FieldNote>
    </View>
  );
}

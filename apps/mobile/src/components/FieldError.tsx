import { tones } from '@tenon/brand';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite" style={[layout.row, { gap: 6 }]}>
      <Warning2 size={16} color={tones.late.ink} />
      <Text variant="caption" tone="late" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

import type { Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';

export interface Heading {
  icon: Icon;
  tone: Tone;
  title: string;
  caption: string;
}

export function CardHeading({ icon, tone, title, caption }: Heading): ReactNode {
  return (
    <View style={layout.row}>
      <IconSquare icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="row">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}

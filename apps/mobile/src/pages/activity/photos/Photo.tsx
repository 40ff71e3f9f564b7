import { colors, radii } from '@tenon/brand';
import { Image } from 'expo-image';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconSquare } from '../../../components/IconSquare';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { usePhotoSource } from './usePhotoSource';

const hints = {
  local: 'form.photo.localHint',
  refused: 'unsent.photo',
  attached: 'form.photo.attachedHint',
  unavailable: 'form.photo.unavailable',
} as const;

interface Props {
  fileId: string;
  label: string;
  trailing?: ReactNode;
}

/** A photo's thumbnail, which opens it at full width. */
export function Photo({ fileId, label, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const { source, status, onError } = usePhotoSource(fileId);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.photo}>
      <Touchable disabled={!source} onPress={() => setEnlarged(true)} style={[layout.row, layout.fill]}>
        <View style={styles.thumbnail}>
          <IconSquare icon={Gallery} tone="company" size={64} />
          {source && (
            <Image
              source={source}
              accessibilityLabel={label}
              onError={onError}
              onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={layout.fill}>
          <Text variant="row" size={14}>
            {t(status === 'local' || status === 'refused' ? 'form.photo.local' : 'form.photo.attached')}
          </Text>
          <Text variant="caption">{t(hints[status])}</Text>
        </View>
      </Touchable>
      {trailing}
      <Sheet visible={enlarged} title={label} onDismiss={() => setEnlarged(false)}>
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit="contain"
          style={[styles.enlarged, { aspectRatio }]}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  thumbnail: { overflow: 'hidden', borderRadius: radii.icon },
  enlarged: { width: '100%', borderRadius: radii.card },
});

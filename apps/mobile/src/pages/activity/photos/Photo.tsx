import { colors, radii } from '@tenon/brand';
import { Image } from 'expo-image';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconSquare } from '../../../components/IconSquare';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppSelector } from '../../../hooks/useAppSelector';
import type { AppState } from '../../../redux/store';
import { photoIdsOf } from '../../../sync/outbox/pendingChange';
import { layout } from '../../../theme/layout';
import { PhotoViewer } from './PhotoViewer';
import { usePhoto } from './usePhoto';

const hints = {
  waiting: 'form.photo.localHint',
  sending: 'sync.summary.sendingHint',
  refused: 'unsent.photo',
  shown: 'form.photo.attachedHint',
  loading: 'common.loading',
  offline: 'form.photo.unavailable',
  failed: 'form.photo.notLoaded',
} as const;

function selectDelivery({ outbox, syncStatus }: AppState, fileId: string): keyof typeof hints | undefined {
  const change = outbox.changes.find((queued) => photoIdsOf(queued).includes(fileId));
  if (!change || outbox.storageFailing) return undefined;
  if (change.rejection) return 'refused';
  const { offline, lastFailure, photoUpload } = syncStatus;
  return (offline || lastFailure) && !photoUpload ? 'waiting' : 'sending';
}

interface Props {
  fileId: string;
  label: string;
  trailing?: ReactNode;
}

/** A photo's thumbnail, which opens it on the whole screen. */
export function Photo({ fileId, label, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const { uri, absence, retry } = usePhoto(fileId);
  const delivery = useAppSelector((state) => selectDelivery(state, fileId));
  const [aspectRatio, setAspectRatio] = useState(1);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.photo}>
      <Touchable onPress={uri ? () => setEnlarged(true) : retry} style={[layout.row, layout.fill]}>
        <View style={styles.thumbnail}>
          <IconSquare icon={Gallery} tone="company" size={64} />
          {!!uri && (
            <Image
              source={uri}
              accessibilityLabel={label}
              // A second copy, in the library's cache, would outlive the booklet.
              cachePolicy="none"
              onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={layout.fill}>
          <Text variant="row" size={14}>
            {t(delivery ? 'form.photo.local' : 'form.photo.attached')}
          </Text>
          <Text variant="caption">{t(hints[delivery ?? (uri ? 'shown' : absence)])}</Text>
        </View>
      </Touchable>
      {trailing}
      {enlarged && !!uri && (
        <PhotoViewer uri={uri} label={label} aspectRatio={aspectRatio} onDismiss={() => setEnlarged(false)} />
      )}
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
});

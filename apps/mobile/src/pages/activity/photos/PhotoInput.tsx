import { colors, radii } from '@tenon/brand';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/Dialog';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../hooks/useServices';
import { field } from '../../../theme/field';
import type { InputProps } from '../questions/inputProps';
import { Photo } from './Photo';
import { useAddPhoto } from './useAddPhoto';

const sources = [
  ['camera', Camera],
  ['gallery', Gallery],
] as const;

export function PhotoInput({ question, answer, invalid, onChange }: InputProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { status, add } = useAddPhoto(question.id);
  const fileId = answer?.toString();
  return (
    <>
      {fileId ? (
        <Photo
          key={fileId}
          fileId={fileId}
          label={question.label}
          trailing={<RemoveButton onRemove={() => onChange(null)} />}
        />
      ) : (
        <View role="group" aria-label={question.label} style={[styles.sources, invalid && field.invalid]}>
          <ButtonRow
            compact
            buttons={sources.map(([source, icon]) => ({
              variant: 'soft',
              icon,
              label: t(`form.photo.${source}`),
              busy: status === source,
              onPress: () => add(source),
              style: styles.source,
            }))}
          />
        </View>
      )}
      {status === 'failed' && <FieldError message={t('form.photo.failed')} />}
      {status === 'denied' && (
        <Notice
          icon={CameraSlash}
          title={t('form.photo.denied')}
          message={t('form.photo.deniedHint')}
          action={{ label: t('form.photo.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}

/** It asks first, since a photo taken here is in no gallery. */
function RemoveButton({ onRemove }: { onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => setAsking(false);
  return (
    <>
      <IconButton
        plain
        icon={Trash}
        color={colors.secondaryText}
        label={t('form.photo.remove')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title={t('form.photo.removeTitle')}
        message={t('form.photo.removeHint')}
        onDismiss={dismiss}
        actions={[
          { label: t('form.photo.remove'), variant: 'danger', onPress: onRemove },
          { label: t('common.cancel'), variant: 'soft', onPress: dismiss },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: { margin: -4, padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card },
  source: { flexGrow: 1, flexShrink: 1 },
});

import { colors, sizes } from '@tenon/brand';
import { limits } from '@tenon/domain';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDraft } from '../../hooks/useDraft';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { layout } from '../../theme/layout';

const countdownFrom = 200;

export function Composer({ enrollmentId, onSend }: { enrollmentId: string; onSend(): void }): ReactNode {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const write = useWrite();
  const [draft, setDraft] = useDraft('messageDrafts', enrollmentId);
  // The field has no `maxLength`, which would silently cut what is pasted.
  const room = limits.messageLength - draft.trim().length;
  const sendable = draft.trim() !== '' && room >= 0;

  function send(): void {
    void write(writes.sendMessage(enrollmentId, draft));
    setDraft('');
    onSend();
  }

  return (
    <>
      {room < 0 && <FieldError message={t('messages.over', { count: -room, limit: limits.messageLength })} />}
      {room >= 0 && room <= countdownFrom && (
        <Text variant="caption">{t('messages.left', { count: room })}</Text>
      )}
      <View style={styles.composer}>
        <TextField
          multiline
          hideLabel
          label={t('messages.write')}
          placeholder={t('messages.write')}
          value={draft}
          onChangeText={setDraft}
          containerStyle={layout.fill}
          style={styles.input}
        />
        <IconButton
          icon={Send2}
          color={colors.card}
          label={t('messages.send')}
          disabled={!sendable}
          onPress={send}
          style={[styles.send, { backgroundColor: sendable ? colors.accent : colors.field }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: { maxHeight: 136 },
  send: { width: sizes.field, height: sizes.field, borderRadius: sizes.field / 2 },
});

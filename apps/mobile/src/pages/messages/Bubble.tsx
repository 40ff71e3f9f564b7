import { useNavigation } from '@react-navigation/native';
import { colors, radii, tones } from '@tenon/brand';
import type { Message } from '@tenon/domain';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNameOf } from '../../hooks/usePeople';
import { selectUsersById } from '../../redux/lookups';
import { deliveryOf } from './thread';

interface Props {
  message: Message;
  time: string;
}

const deliveries = {
  sent: { icon: TickCircle, ground: colors.timber, text: colors.card, ink: colors.onTimberInactive },
  queued: { icon: Clock, text: colors.text, ...tones.pending },
  failed: { icon: Warning2, text: colors.text, ...tones.late },
};

const avatarSize = 32;

export function OwnBubble({ message, time }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const delivery = useAppSelector(({ outbox }) => deliveryOf(message, outbox.changes));
  const { icon: Glyph, ground, text, ink } = deliveries[delivery];
  return (
    <View style={styles.own}>
      <View accessible style={[styles.bubble, styles.ownBubble, { backgroundColor: ground }]}>
        <Text selectable color={text}>
          {message.body}
        </Text>
        <View style={styles.stamp}>
          <Text variant="chip" weight={500} color={ink} style={styles.shrinking}>
            {time} · {t(`messages.states.${delivery}`)}
          </Text>
          <Glyph size={13} color={ink} />
        </View>
      </View>
      {delivery === 'failed' && (
        <Button variant="link" label={t('messages.resolve')} onPress={() => navigate('Sync')} />
      )}
    </View>
  );
}

export function TheirBubble({ message, time, signed }: Props & { signed: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useNameOf()(message.authorId);
  const role = useAppSelector((state) => selectUsersById(state).get(message.authorId)?.role);
  return (
    <View style={styles.theirs}>
      <View style={{ width: avatarSize }}>{signed && <Avatar name={name} size={avatarSize} />}</View>
      <View accessible style={[styles.bubble, styles.shrinking, signed && styles.signedBubble]}>
        {signed && (
          <Text variant="caption" weight={600} muted={false}>
            {name}
            {role && <Text variant="caption"> · {t(`common.roles.${role}`)}</Text>}
          </Text>
        )}
        <Text selectable>{message.body}</Text>
        <Text variant="chip" weight={500} muted style={styles.stamp}>
          {time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end', paddingLeft: 56 },
  theirs: { flexDirection: 'row', gap: 8, paddingRight: 24 },
  bubble: {
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ownBubble: { borderBottomRightRadius: 5 },
  signedBubble: { borderTopLeftRadius: 5 },
  shrinking: { flexShrink: 1 },
  stamp: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
});

import { isReadOnly, memberIdsOf } from '@tenon/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { AboveKeyboard } from '../../components/AboveKeyboard';
import { OfflineChip } from '../../components/Chip';
import { BackHeader } from '../../components/Header';
import { NextFrame } from '../../components/NextFrame';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe, useNameOf } from '../../hooks/usePeople';
import type { Booklet } from '../../redux/booklets';
import { layout } from '../../theme/layout';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { ThreadLine } from './thread';

export function MessagesScreen({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const nameOf = useNameOf();
  const list = useRef<FlatList<ThreadLine>>(null);
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const others = memberIdsOf(booklet.enrollment).filter((id) => id !== me.id);
  const names = others.map(nameOf).join(', ');

  const header = (
    <BackHeader
      title={t('shell.messages')}
      caption={names && t('messages.with', { names })}
      trailing={<OfflineChip />}
    />
  );
  const footer = (
    <Footer>
      {isReadOnly(booklet) ? (
        <Text variant="caption" centered>
          {t('messages.readOnly')}
        </Text>
      ) : (
        <Composer enrollmentId={booklet.enrollment.id} onSend={showLatest} />
      )}
    </Footer>
  );
  return (
    <AboveKeyboard>
      <Screen scroll={false} header={header}>
        <View style={layout.fill}>
          <NextFrame>
            <MessageList ref={list} booklet={booklet} onShowLatest={showLatest} />
          </NextFrame>
        </View>
        {footer}
      </Screen>
    </AboveKeyboard>
  );
}

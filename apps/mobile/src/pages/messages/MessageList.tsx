import { sizes } from '@tenon/brand';
import { isReadOnly } from '@tenon/domain';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMe } from '../../hooks/usePeople';
import { selectMessages, type Booklet } from '../../redux/booklets';
import { layout } from '../../theme/layout';
import { MessageLine } from './MessageLine';
import { threadOf, type ThreadLine } from './thread';
import { useReadMark } from './useReadMark';

interface Props {
  booklet: Booklet;
  ref: Ref<FlatList<ThreadLine>>;
  onShowLatest(): void;
}

/** Further back than this, a new message no longer moves the thread, and a button leads to it. */
const followingDistance = 200;

export function MessageList({ booklet, ref, onShowLatest }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const messages = useAppSelector((state) => selectMessages(state, booklet.enrollment.id));
  const lines = useMemo(() => threadOf(messages), [messages]);
  const firstUnreadId = useReadMark(booklet.enrollment.id, messages);
  const [readingBack, setReadingBack] = useState(false);

  if (lines.length === 0) {
    const hint = isReadOnly(booklet) ? undefined : t('messages.none.hint');
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <EmptyState icon={Messages2} title={t('messages.none.title')} hint={hint} />
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={ref}
        inverted
        role="group"
        aria-label={t('shell.messages')}
        tabIndex={0}
        data={lines}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageLine
            {...item}
            own={item.message.authorId === me.id}
            firstUnread={item.message.id === firstUnreadId}
          />
        )}
        maxToRenderPerBatch={6}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: followingDistance,
        }}
        onScroll={({ nativeEvent }) => setReadingBack(nativeEvent.contentOffset.y > followingDistance)}
        contentContainerStyle={styles.content}
      />
      {readingBack && (
        <IconButton
          icon={ArrowDown2}
          label={t('messages.latest')}
          onPress={onShowLatest}
          style={[layout.floating, styles.latest]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: 12 },
  latest: { position: 'absolute', right: sizes.gutter, bottom: 12 },
});

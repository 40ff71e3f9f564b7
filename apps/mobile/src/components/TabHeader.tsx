import { useNavigation } from '@react-navigation/native';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppSelector';
import { useBooklet } from '../hooks/useBooklet';
import { selectUnreadCount } from '../redux/unread';
import { BookletSwitch } from './BookletSwitch';
import { Header, type HeaderProps } from './Header';
import { IconButton } from './IconButton';

/** The header of a booklet's tabs, with the way to its messages and to other booklets. */
export function TabHeader({ children, ...props }: Omit<HeaderProps, 'trailing'>): ReactNode {
  const booklet = useBooklet();
  return (
    <Header {...props} trailing={booklet && <MessagesButton enrollmentId={booklet.enrollment.id} />}>
      <BookletSwitch />
      {children}
    </Header>
  );
}

function MessagesButton({ enrollmentId }: { enrollmentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectUnreadCount(state, enrollmentId));
  return (
    <IconButton
      icon={Messages2}
      label={count > 0 ? t('shell.messagesUnread', { count }) : t('shell.messages')}
      count={count}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}

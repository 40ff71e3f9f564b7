import { useNavigation, useRoute } from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookletSwitch } from '../../components/BookletSwitch';
import { BackHeader } from '../../components/Header';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBooklet } from '../../hooks/useBooklet';
import { useDates } from '../../hooks/useDates';
import { useAccount } from '../../hooks/useServices';
import { CalendarMenuRows } from '../calendar/CalendarMenuRows';
import { selectLatestRequest } from '../deletion/latestRequest';
import { RecordLinks } from '../record/RecordLinks';
import { useSignOut } from '../sync/useSignOut';
import { Identity } from './Identity';
import { LanguageRow } from './LanguageRow';
import { TeamRow } from './TeamRow';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { signOut, dialog } = useSignOut();
  const deletion = useAppSelector(selectLatestRequest);
  // From the list of apprentices, the profile opens outside any booklet.
  const standalone = useRoute().name === 'OwnProfile';
  const chosen = useBooklet();
  const booklet = standalone ? undefined : chosen;

  return (
    <Screen refreshable header={standalone && <BackHeader title={t('shell.tabs.Profile')} />}>
      <Identity booklet={booklet} />
      {booklet && <BookletSwitch />}
      <RecordLinks />
      <Menu title={t('profile.booklet')}>
        <SyncRow />
        {booklet && <TeamRow booklet={booklet} />}
        <LanguageRow />
        <CalendarMenuRows />
      </Menu>
      <Menu title={t('profile.help')}>
        <MenuRow icon={InfoCircle} label={t('profile.tutorial')} onPress={() => navigate('Tutorial')} />
        <MenuRow icon={MessageQuestion} label={t('support.title')} onPress={() => navigate('Support')} />
      </Menu>
      <Menu title={t('profile.account')}>
        <MenuRow icon={Lock} label={t('signIn.security.title')} onPress={() => navigate('Security')} />
        <MenuRow
          icon={Trash}
          label={t('deletion.title')}
          value={deletion && t(`deletion.states.${deletion.state}`)}
          onPress={() => navigate('Deletion')}
        />
        <MenuRow danger icon={LogoutCurve} label={t('profile.signOut')} onPress={signOut} />
      </Menu>
      {dialog}
    </Screen>
  );
}

function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { sync } = useAccount();
  const { dayAndTime } = useDates();
  const lastSyncAt = useAppSelector(({ notes }) => notes.lastSyncAt);
  return (
    <MenuRow
      icon={Refresh2}
      label={t('sync.now')}
      value={lastSyncAt ? dayAndTime(lastSyncAt) : t('profile.neverSynced')}
      onPress={() => {
        void sync.now();
        navigate('Sync');
      }}
    />
  );
}

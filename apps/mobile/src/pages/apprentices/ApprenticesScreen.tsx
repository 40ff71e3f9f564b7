import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { matchesSearch } from '@tenon/domain';
import People from 'iconsax-react-nativejs/dist/esm/People';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { AfterFirstSync } from '../../components/FirstSync';
import { GroupedList } from '../../components/GroupedList';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { selectChosenBooklet, useChooseBooklet } from '../../hooks/useBooklet';
import { useMe } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import { selectStandings, standingGroupOf, standingGroups, waitingIn } from '../../redux/standings';
import type { TabName } from '../../routes/TabBar';
import { WeekEntry } from '../calendar/week/WeekEntry';
import { ApprenticeRow } from './ApprenticeRow';

/** `tab` is where the user came from, and where the next apprentice's booklet opens. */
export function ApprenticesScreen({ route }: StaticScreenProps<{ tab: TabName } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const today = useToday();
  const standings = useAppSelector((state) => selectStandings(state, me.role, today), sameItems);
  const open = useOpenBooklet(route.params?.tab);
  const [typed, setTyped] = useState('');

  const any = standings.length > 0;
  const searchable = standings.length > 1;
  const search = searchable ? typed : '';
  const waiting = standings.reduce((sum, standing) => sum + waitingIn(standing), 0);
  const found = standings.filter(({ booklet: { apprentice, enrollment, cohort } }) =>
    matchesSearch(`${apprentice.displayName} ${enrollment.company} ${cohort.name}`, search),
  );
  const profileButton = (
    <Touchable aria-label={t('shell.tabs.Profile')} onPress={() => navigation.navigate('OwnProfile')}>
      <Avatar name={me.displayName} />
    </Touchable>
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('apprentices.title')}
          caption={any ? t('apprentices.waiting', { count: waiting }) : undefined}
          trailing={profileButton}
        >
          {searchable && (
            <SearchField label={t('apprentices.search')} value={search} onChangeText={setTyped} />
          )}
        </Header>
      }
    >
      <AfterFirstSync>
        <GroupedList
          groups={standingGroups.map((group) => ({
            label: t(`apprentices.groups.${group}`),
            items: found.filter((standing) => standingGroupOf(standing) === group),
          }))}
          renderItem={(standing) => <ApprenticeRow {...standing} onOpen={open} />}
          header={any && !search ? <WeekEntry /> : undefined}
          empty={
            any ? (
              <EmptyState
                icon={SearchNormal1}
                tone="other"
                title={t('apprentices.noMatch')}
                hint={t('apprentices.noMatchHint')}
              />
            ) : (
              <EmptyState icon={People} title={t('apprentices.none')} hint={t('apprentices.noneHint')} />
            )
          }
        />
      </AfterFirstSync>
    </Screen>
  );
}

function useOpenBooklet(tab: TabName = 'Activities'): (enrollmentId: string) => void {
  const navigation = useNavigation();
  const chooseBooklet = useChooseBooklet();
  const lost = useAppSelector((state) => selectChosenBooklet(state) === undefined);

  // Whoever is unpaired while they read a booklet comes back to this list.
  useEffect(() => {
    const reading = navigation.getState()?.routes.some(({ name }) => name === 'Home');
    if (lost && reading) navigation.dispatch(StackActions.popTo('Apprentices'));
  }, [lost, navigation]);

  return useCallback(
    (enrollmentId) => {
      chooseBooklet(enrollmentId);
      navigation.navigate('Home', { screen: tab === 'Profile' ? 'Activities' : tab });
    },
    [chooseBooklet, navigation, tab],
  );
}

import { useRoute } from '@react-navigation/native';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterOpening } from '../components/AfterOpening';
import { EmptyState } from '../components/EmptyState';
import { AfterFirstSync } from '../components/FirstSync';
import { BackHeader, Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { useBooklet } from '../hooks/useBooklet';
import type { Booklet } from '../redux/booklets';
import type { TabName } from './TabBar';

/** Hands a screen the chosen booklet, and starts it afresh when another is chosen. */
export function withBooklet(BookletScreen: ComponentType<{ booklet: Booklet }>): () => ReactNode {
  return function WithBooklet() {
    const { t } = useTranslation();
    const booklet = useBooklet();
    const name = useRoute().name as TabName | 'Messages';
    if (booklet) {
      return (
        <AfterOpening enrollmentId={booklet.enrollment.id}>
          <BookletScreen key={booklet.enrollment.id} booklet={booklet} />
        </AfterOpening>
      );
    }
    const header =
      name === 'Messages' ? (
        <BackHeader title={t('shell.messages')} />
      ) : (
        <Header title={t(`shell.tabs.${name}`)} />
      );
    return (
      <Screen refreshable header={header}>
        <AfterFirstSync>
          <EmptyState icon={Book1} title={t('shell.noBooklet.title')} hint={t('shell.noBooklet.hint')} />
        </AfterFirstSync>
      </Screen>
    );
  };
}

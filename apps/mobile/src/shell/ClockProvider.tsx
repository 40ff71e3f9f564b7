import { dayIn, type Day } from '@tenon/domain';
import { createContext, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLanguage } from '../hooks/useLanguage';
import { createDates, type Dates } from '../i18n/dates';

const tickMs = 15_000;

export const ClockContext = createContext({} as { today: Day; dates: Dates });

/** Timers stand still while the app is in the background, so coming back counts as a tick. */
function onEachTick(tick: () => void): () => void {
  const timer = setInterval(tick, tickMs);
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const timeZone = useAppSelector(({ cache }) => cache.organization?.timeZone ?? 'UTC');
  const today = useSyncExternalStore(onEachTick, () => dayIn(timeZone, new Date()));
  const clock = useMemo(() => ({ today, dates: createDates(language, today, t) }), [language, today, t]);
  return <ClockContext value={clock}>{children}</ClockContext>;
}

import { activityGroups, completionOf, groupOf, isReadOnly } from '@tenon/domain';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { AfterFirstSync } from '../../components/FirstSync';
import { GroupedList } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { useBooklet } from '../../hooks/useBooklet';
import { useMe } from '../../hooks/usePeople';
import { selectActivityViews } from '../../redux/booklets';
import { ActivitiesHeader } from './ActivitiesHeader';
import { ActivityRow } from './ActivityRow';
import { BookletProgress } from './BookletProgress';
import { compareSummaries, summaryOf, type ActivitySummary } from './summaries';

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const booklet = useBooklet();
  const summaries = useAppSelector(
    (state) => selectActivityViews(state, booklet?.enrollment.id ?? '').map((view) => summaryOf(view, role)),
    sameItems,
  );

  const groups = activityGroups.map((group) => {
    const items = summaries.filter((summary) => groupOf(summary) === group).sort(compareSummaries);
    return { label: `${t(`common.groups.${group}`)} · ${items.length}`, items };
  });

  // It goes without saying that an untouched activity waits for the apprentice.
  const obviousTurn = role === 'apprentice' ? 'answer' : 'apprentice';
  const showsTurn = ({ state, turn }: ActivitySummary): boolean =>
    !(booklet && isReadOnly(booklet)) && !(state === 'todo' && turn === obviousTurn);

  return (
    <Screen scroll={false} header={<ActivitiesHeader />}>
      <AfterFirstSync>
        <GroupedList
          groups={groups}
          renderItem={(summary) => (
            <ActivityRow {...summary} turn={showsTurn(summary) ? summary.turn : undefined} />
          )}
          header={booklet && <BookletProgress booklet={booklet} completion={completionOf(summaries)} />}
          empty={
            <EmptyState icon={TaskSquare} title={t('activities.empty')} hint={t('activities.emptyHint')} />
          }
        />
      </AfterFirstSync>
    </Screen>
  );
}

import { activityGroups, groupOf, isReadOnly } from '@tenon/domain';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AfterOpening } from '../../components/AfterOpening';
import { EmptyState } from '../../components/EmptyState';
import { AfterFirstSync } from '../../components/FirstSync';
import { GroupedList } from '../../components/GroupedList';
import { NextFrame } from '../../components/NextFrame';
import { Screen } from '../../components/Screen';
import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { useBooklet } from '../../hooks/useBooklet';
import { useMe } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import { selectActivityViews } from '../../redux/booklets';
import { bookletCompletion } from '../../redux/standings';
import { tasksIn } from '../../redux/tasks';
import { ActivitiesHeader } from './ActivitiesHeader';
import { ActivityRow } from './ActivityRow';
import { BookletProgress } from './BookletProgress';
import { compareSummaries, summaryOf, type ActivitySummary } from './summaries';
import { TaskShortcuts } from './TaskShortcuts';

/** Roughly: a row with its chips, and the header, the totals and the tab pill together. */
const rowHeight = 96;
const frameHeight = 400;

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const booklet = useBooklet();
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const enrollmentId = booklet?.enrollment.id ?? '';
  const summaries = useAppSelector(
    (state) => selectActivityViews(state, enrollmentId).map((view) => summaryOf(view, role)),
    sameItems,
  );
  const tasks = useAppSelector(
    (state) => (booklet ? tasksIn(selectActivityViews(state, enrollmentId), booklet, role, today) : []),
    sameItems,
  );

  const groups = activityGroups.map((group) => {
    const items = summaries.filter((summary) => groupOf(summary) === group).sort(compareSummaries);
    return { label: `${t(`common.groups.${group}`)} · ${items.length}`, items };
  });

  const writable = booklet !== undefined && !isReadOnly(booklet);
  const isTask = ({ id }: ActivitySummary): boolean => tasks.some((task) => task.id === id);
  const rowsInView = Math.max(1, Math.floor((height - frameHeight) / (rowHeight * fontScale)));
  const hidesTask = groups.flatMap(({ items }) => items).findLastIndex(isTask) >= rowsInView;

  function showsTurn(summary: ActivitySummary): boolean {
    if (!writable || summary.state !== 'todo') return writable;
    // It goes without saying that an untouched activity waits for the apprentice.
    return summary.turn === 'answer'
      ? role !== 'apprentice' && isTask(summary)
      : summary.turn !== 'apprentice';
  }

  return (
    <Screen scroll={false} header={<ActivitiesHeader />}>
      <AfterFirstSync>
        <AfterOpening enrollmentId={enrollmentId}>
          <NextFrame>
            <GroupedList
              key={enrollmentId}
              groups={groups}
              renderItem={(summary) => (
                <ActivityRow {...summary} turn={showsTurn(summary) ? summary.turn : undefined} />
              )}
              header={
                booklet && (
                  <>
                    <BookletProgress booklet={booklet} completion={bookletCompletion(booklet, summaries)} />
                    {hidesTask && <TaskShortcuts tasks={summaries.filter(isTask)} />}
                  </>
                )
              }
              empty={
                <EmptyState
                  icon={TaskSquare}
                  title={t('activities.empty')}
                  hint={t('activities.emptyHint')}
                />
              }
            />
          </NextFrame>
        </AfterOpening>
      </AfterFirstSync>
    </Screen>
  );
}

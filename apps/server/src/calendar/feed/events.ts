import {
  coveredDays,
  foldDays,
  highlightSchema,
  highlightsUntil,
  highlightTitle,
  openStates,
  type DayRange,
  type Language,
} from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf, fieldsOf } from '../../db/columns';
import type { Db } from '../../db/connect';
import { isItsVersion } from '../../templates/versions';
import type { Subscriber } from './links';

export interface FeedEvent extends DayRange {
  /** Stays the same when the event is moved or renamed, so that calendars update it in place. */
  id: string;
  title: string;
}

const en = {
  due: (title: string) => `Due: ${title}`,
  done: (title: string) => `Done: ${title}`,
  apprentices: (count: number) => `${count} apprentices`,
};
const words: Record<Language, typeof en> = {
  en,
  fr: {
    due: (title) => `À rendre : ${title}`,
    done: (title) => `Rendu : ${title}`,
    apprentices: (count) => `${count} apprentis`,
  },
};

function bookletsOf(db: Db, { id }: Subscriber) {
  return db
    .selectFrom('memberships')
    .innerJoin('enrollments', 'enrollments.id', 'memberships.enrollmentId')
    .innerJoin('users', 'users.id', 'apprenticeId')
    .where('memberships.userId', '=', id)
    .where('active', '=', true)
    .where('deleted', '=', false);
}

export async function readHighlightEvents(db: Db, subscriber: Subscriber): Promise<FeedEvent[]> {
  const lastEarlyEnd = sql<string | null>`case when every(ended_on is not null) then max(ended_on) end`;
  const cohorts = await bookletsOf(db, subscriber)
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    .select(['cohorts.id', 'name', lastEarlyEnd.as('endedOn')])
    .groupBy('cohorts.id')
    .execute();
  const highlights = await db
    .selectFrom('highlights')
    .select(fieldsOf(highlightSchema))
    .where('cohortId', '=', anyOf(cohorts.map(({ id }) => id)))
    .where('removed', '=', false)
    .execute();

  return cohorts.flatMap(({ id, name, endedOn }) => {
    const own = highlights.filter(({ cohortId }) => cohortId === id);
    return highlightsUntil(own, endedOn).flatMap((highlight) => {
      const title = highlightTitle(highlight, subscriber.language) + (cohorts.length > 1 ? ` (${name})` : '');
      // An event has no days off, so a fortnight without its weekend is two events.
      const runs = foldDays(coveredDays(highlight), null);
      return runs.map(({ start, end }, index) => ({ id: `${highlight.id}-${index}`, title, start, end }));
    });
  });
}

/** For someone who follows several apprentices, a cohort's due date is one event, and one apprentice's own is another. */
export async function readDueEvents(db: Db, subscriber: Subscriber): Promise<FeedEvent[]> {
  const isApprentice = subscriber.role === 'apprentice';
  const eventId = sql<string>`case
    when ${isApprentice} or activities.due_date <> distributions.due_date then activities.id else distributions.id end`;
  const dues = await bookletsOf(db, subscriber)
    .innerJoin('activities', 'activities.enrollmentId', 'enrollments.id')
    .innerJoin('templateVersions', (join) => join.on(isItsVersion))
    .innerJoin('distributions', 'distributions.id', 'distributionId')
    .select([
      'title',
      'activities.dueDate',
      eventId.as('eventId'),
      sql<string>`min(display_name)`.as('apprentice'),
      sql<number>`count(*)`.as('count'),
      sql<boolean>`bool_or(state = ${anyOf(openStates)})`.as('open'),
    ])
    .where('activities.withdrawn', '=', false)
    .where(sql<boolean>`(ended_on is null or activities.due_date <= ended_on)`)
    .groupBy(['eventId', 'title', 'activities.dueDate'])
    .execute();

  const say = words[subscriber.language];
  return dues.map(({ eventId: id, title, dueDate, apprentice, count, open }) => {
    const whose = isApprentice ? '' : ` (${count > 1 ? say.apprentices(count) : apprentice})`;
    return { id, title: (open ? say.due : say.done)(title) + whose, start: dueDate, end: dueDate };
  });
}

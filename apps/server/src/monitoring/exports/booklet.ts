import {
  compareRatings,
  isAcquired,
  latestRatingsBySkill,
  respondentRole,
  standingOf,
  type BookletReport,
} from '@tenon/domain';
import type { CsvCell } from '../../http/csv';
import { loadTemplates } from '../../templates/versions';
import { readBookletReport, readHistory } from '../booklet';
import { answerCell, nameCell } from './cells';
import type { ExportScope, Sheet } from './sheet';

const columns = [
  'section',
  'activityOrBlock',
  'dueDate',
  'state',
  'questionOrSkill',
  'answer',
  'comment',
  'by',
  'date',
] as const;
type Line = Partial<Record<(typeof columns)[number], CsvCell>>;

async function answerLines({ db, today, words }: ExportScope, enrollmentId: string): Promise<Line[]> {
  const activities = await db
    .selectFrom('activities')
    .select(['templateId', 'templateVersion', 'dueDate', 'state', 'withdrawn', 'answers'])
    .where((row) => row.and({ enrollmentId, superseded: false }))
    .orderBy('dueDate')
    .orderBy('distributionId')
    .execute();
  const templateOf = await loadTemplates(db, activities);
  return activities.flatMap((activity) => {
    const template = templateOf(activity);
    const heading = {
      section: words.activities,
      activityOrBlock: template.title,
      dueDate: activity.dueDate,
      state: activity.withdrawn ? words.withdrawn : words.standings[standingOf(activity, today)],
    };
    if (template.questions.length === 0) return [heading];
    return template.questions.map((question) => ({
      ...heading,
      questionOrSkill: question.label,
      answer: answerCell(question, activity.answers[question.id], words),
      by: words.roles[respondentRole(question.respondent, template)],
    }));
  });
}

function skillLines({ words, timeCell }: ExportScope, { blocks, ratings, people }: BookletReport): Line[] {
  const latest = latestRatingsBySkill(ratings);
  return blocks.flatMap(({ title, skills }) =>
    skills.flatMap(({ id, label }) => {
      const state = isAcquired(latest.get(id)) ? words.acquired : null;
      const skill = { section: words.skills, activityOrBlock: title, questionOrSkill: label, state };
      const given = ratings.filter(({ skillId }) => skillId === id).sort(compareRatings);
      if (given.length === 0) return [skill];
      return given.map(({ level, comment, raterId, raterRole, ratedAt }) => ({
        ...skill,
        answer: level,
        comment,
        by: `${nameCell(people[raterId], words)} (${words.roles[raterRole]})`,
        date: timeCell(ratedAt),
      }));
    }),
  );
}

async function historyLines(scope: ExportScope, enrollmentId: string): Promise<Line[]> {
  const { words, timeCell } = scope;
  const { items } = await readHistory(scope, enrollmentId, { page: 1, pageSize: Number.MAX_SAFE_INTEGER });
  return items.toReversed().flatMap(({ title, dueDate, action, comment, author, createdAt, changes }) => {
    const event = {
      section: words.history,
      activityOrBlock: title,
      dueDate,
      state: words.actions[action],
      comment,
      by: nameCell(author, words),
      date: timeCell(createdAt),
    };
    if (changes.length === 0) return [event];
    return changes.map(({ question, answer }) => ({
      ...event,
      questionOrSkill: question.label,
      answer: answerCell(question, answer, words),
    }));
  });
}

/** A whole booklet in one table: its answers, its ratings and its history. */
export async function bookletSheet(scope: ExportScope, enrollmentId: string): Promise<Sheet> {
  const { words } = scope;
  const booklet = await readBookletReport(scope, enrollmentId);
  const [answers, history] = await Promise.all([
    answerLines(scope, enrollmentId),
    historyLines(scope, enrollmentId),
  ]);
  const lines: Line[] = [words, ...answers, ...skillLines(scope, booklet), ...history];
  return {
    name: `${words.booklet} ${nameCell(booklet.people[booklet.enrollment.apprenticeId], words)}`,
    rows: lines.map((line) => columns.map((column) => line[column] ?? null)),
  };
}

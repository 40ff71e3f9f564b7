import { isAnswerFinal, progressOf, standingOf } from '@tenon/domain';
import { folded } from '../../db/lists';
import { findDistribution, readDistributionReport } from '../answers';
import { isPresent, personIn } from '../counting';
import { answerCell, nameCell } from './cells';
import type { ExportScope, Sheet } from './sheet';

/** An apprentice a row and a question a column. Like the summary, it leaves drafts out. */
export async function answersSheet(scope: ExportScope, distributionId: string): Promise<Sheet> {
  const { db, today, words } = scope;
  const { title, questions } = (await findDistribution(scope, distributionId)).template;
  const activities = await db
    .selectFrom('activities')
    .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
    .innerJoin('users', 'users.id', 'apprenticeId')
    .select(['company', 'dueDate', 'state', 'handedIn', 'answers', personIn('users').as('apprentice')])
    .where((row) => row.and({ distributionId, withdrawn: false }))
    .where(isPresent(today))
    .orderBy(folded('displayName'))
    .execute();
  const header = [words.roles.apprentice, words.company, words.dueDate, words.state];
  const rows = activities.map((activity) => [
    nameCell(activity.apprentice, words),
    activity.company,
    activity.dueDate,
    words.standings[standingOf(activity, today)],
    ...questions.map((question) =>
      isAnswerFinal(activity, question) ? answerCell(question, activity.answers[question.id], words) : null,
    ),
  ]);
  return { name: title, rows: [[...header, ...questions.map(({ label }) => label)], ...rows] };
}

/** A row for each choice of each question. */
export async function summarySheet(scope: ExportScope, distributionId: string): Promise<Sheet> {
  const { words } = scope;
  const { title, questions } = await readDistributionReport(scope, distributionId);
  const rows = questions.flatMap(({ question: { label }, answered, counts }) =>
    counts.length === 0
      ? [[label, answered, null, null, null]]
      : counts.map(({ choice, count }) => [
          label,
          answered,
          choice,
          count,
          progressOf(count, answered).percent,
        ]),
  );
  const header = [words.question, words.answered, words.answer, words.count, words.share];
  return { name: `${words.summary} ${title}`, rows: [header, ...rows] };
}

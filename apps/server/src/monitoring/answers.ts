import {
  choicesOf,
  isCountable,
  scaleSteps,
  type AnswersQuery,
  type Distribution,
  type DistributionReport,
  type ListedAnswer,
  type Page,
  type Question,
  type QuestionSummary,
  type Template,
} from '@tenon/domain';
import { sql } from 'kysely';
import { folded, matching, pageOf } from '../db/lists';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import { loadTemplates } from '../templates/versions';
import { isFinalFor, isPresent, personIn } from './counting';
import { tallyDistributions } from './figures';
import type { DayScope } from './scope';

/** How many gave a choice or, where that is null, how many answered at all. */
interface Count {
  questionId: string;
  choice: string | null;
  count: number;
}

export async function findDistribution(
  scope: OrgScope,
  id: string,
): Promise<Distribution & { template: Template; replacedBy: string | null }> {
  const distribution = await findOwned(scope, 'distributions', id);
  return { ...distribution, template: (await loadTemplates(scope.db, [distribution]))(distribution) };
}

async function countAnswers(
  { db, today }: DayScope,
  distributionId: string,
  questions: Question[],
): Promise<Count[]> {
  const asked = questions.map((question) => ({ ...question, countable: isCountable(question) }));
  const { rows } = await sql<Count>`
    with given as (
      select question.id as question_id, case when countable then '[]'::jsonb || answer.value end as choices
      from activities
      join enrollments on enrollments.id = enrollment_id
      cross join jsonb_each(answers) as answer
      join json_to_recordset(${JSON.stringify(asked)}) as question (id text, respondent text, countable boolean)
        on question.id = answer.key
      where distribution_id = ${distributionId} and not withdrawn and ${isPresent(today)}
        and ${isFinalFor(sql.ref('question.respondent'))}
    )
    select question_id, null as choice, count(*) from given group by question_id
    union all
    select question_id, choice, count(*)
    from (select question_id, jsonb_array_elements_text(choices) as choice from given) as chosen
    group by question_id, choice`.execute(db);
  return rows;
}

function summarize(question: Question, rows: Count[]): QuestionSummary {
  const own = rows.filter(({ questionId }) => questionId === question.id);
  const countOf = (choice: string | null): number => own.find((row) => row.choice === choice)?.count ?? 0;
  const answered = countOf(null);
  const points = scaleSteps.reduce((sum, step) => sum + step * countOf(String(step)), 0);
  return {
    question,
    answered,
    counts: choicesOf(question).map((choice) => ({ choice, count: countOf(choice) })),
    average: question.type === 'scale' && answered > 0 ? points / answered : null,
  };
}

export async function readDistributionReport(scope: DayScope, id: string): Promise<DistributionReport> {
  const { template, cohortId, dueDate, withdrawn, replacedBy } = await findDistribution(scope, id);
  const [cohort, tallyOf, counts] = await Promise.all([
    findOwned(scope, 'cohorts', cohortId),
    tallyDistributions(scope, [id]),
    countAnswers(scope, id, template.questions),
  ]);
  const questions = template.questions.map((question) => summarize(question, counts));
  return {
    ...template,
    id,
    dueDate,
    withdrawn,
    replaced: replacedBy !== null,
    cohort,
    tally: tallyOf(id),
    questions,
  };
}

/** The answers to one question, by apprentice. */
export async function listAnswers(
  scope: DayScope,
  id: string,
  query: AnswersQuery,
): Promise<Page<ListedAnswer>> {
  const { template } = await findDistribution(scope, id);
  const question = template.questions.find((one) => one.id === query.questionId);
  if (!question) throw new Refusal('not_found', 'There is no such question.');
  const given = scope.db
    .selectFrom('activities')
    .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
    .select(['activities.id as activityId', 'enrollmentId', 'apprenticeId'])
    .select(sql<ListedAnswer['answer']>`answers -> ${question.id}::text`.as('answer'))
    .where((row) => row.and({ distributionId: id, withdrawn: false }))
    .where(isPresent(scope.today))
    .where(isFinalFor(question.respondent));
  const answers = scope.db
    .selectFrom(given.as('given'))
    .innerJoin('users', 'users.id', 'apprenticeId')
    .select(['activityId as id', 'enrollmentId', 'answer', personIn('users').as('apprentice')])
    .where('answer', 'is not', null)
    .where(matching(query.search, 'displayName', 'answer'))
    .orderBy(folded('displayName'), query.order)
    .orderBy('activityId');
  return pageOf(answers, query);
}

import { z } from 'zod';
import { standingSchema, tallySchema } from '../../monitoring';
import { activityActionSchema, activitySchema, answerSchema } from '../../records/activities';
import { cohortSchema, enrollmentSchema } from '../../records/cohorts';
import { daySchema, idSchema, instantSchema, languageSchema, textSchema } from '../../records/fields';
import { userSchema } from '../../records/people';
import { ratingSchema, skillBlockSchema, skillSchema } from '../../records/skills';
import { questionSchema, templateSchema } from '../../records/templates';
import { listQuerySchema, pageSchema } from '../lists';

export const monitoredPersonSchema = userSchema.pick({
  id: true,
  displayName: true,
  role: true,
  status: true,
  deleted: true,
});
export type MonitoredPerson = z.infer<typeof monitoredPersonSchema>;

/** The language of a CSV file. By default, the admin's own. */
export const monitoringExportQuerySchema = z.object({ language: languageSchema.optional() });

const figures = { apprentices: z.int(), tally: tallySchema, tutorsToJoin: z.int() };
const activityHeading = templateSchema.pick({ title: true, kind: true, place: true }).shape;

export const overviewQuerySchema = listQuerySchema.extend({
  filter: z.enum(['open', 'closed']).default('open'),
  sort: z.enum(['name', 'apprentices', 'completion', 'late', 'submitted']).default('name'),
});
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

const cohortFiguresSchema = cohortSchema.extend(figures);
export type CohortFigures = z.infer<typeof cohortFiguresSchema>;

export const overviewSchema = pageSchema(cohortFiguresSchema).extend({
  /** Of all the open or all the closed cohorts, whatever the search and the page. */
  overall: z.object({ ...figures, cohorts: z.int() }),
  /** By the first day of the month in which activities are due. */
  months: z.array(z.object({ month: daySchema, tally: tallySchema })),
  mostLate: z.array(cohortFiguresSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

const distributionFiguresSchema = z.object({
  id: idSchema,
  ...activityHeading,
  dueDate: daySchema,
  tally: tallySchema,
});
export type DistributionFigures = z.infer<typeof distributionFiguresSchema>;

export const gridFilters = ['all', 'late', 'submitted', 'left'] as const;
export type GridFilter = (typeof gridFilters)[number];

export const cohortReportSchema = cohortFiguresSchema.extend({
  today: daySchema,
  /** How many apprentices each filter of the grid keeps. */
  filters: z.record(z.enum(gridFilters), z.int()),
  distributions: z.array(distributionFiguresSchema),
});
export type CohortReport = z.infer<typeof cohortReportSchema>;

export const gridQuerySchema = listQuerySchema.extend({
  filter: z.enum(gridFilters).default('all'),
  sort: z.enum(['name', 'completion', 'late', 'lastSync']).default('name'),
});
export type GridQuery = z.infer<typeof gridQuerySchema>;

export const gridRowSchema = enrollmentSchema.pick({ id: true, company: true, endedOn: true }).extend({
  apprentice: monitoredPersonSchema,
  email: z.string(),
  lastSyncAt: instantSchema.nullable(),
  tally: tallySchema,
  skills: z.object({ done: z.int(), total: z.int(), percent: z.int().nullable() }),
  /** The apprentice's activities by their distribution's id, without the withdrawn ones. */
  cells: z.record(z.string(), z.object({ id: z.string(), standing: standingSchema })),
});
export type GridRow = z.infer<typeof gridRowSchema>;

const bookletActivitySchema = activitySchema
  .pick({ id: true, dueDate: true, state: true, withdrawn: true })
  .extend(activityHeading);
export type MonitoredActivity = z.infer<typeof bookletActivitySchema>;

export const bookletReportSchema = z.object({
  today: daySchema,
  enrollment: enrollmentSchema,
  cohort: cohortSchema,
  /** All who are or have been on the booklet, by id. */
  people: z.record(z.string(), monitoredPersonSchema),
  activities: z.array(bookletActivitySchema),
  blocks: z.array(skillBlockSchema),
  ratings: z.array(ratingSchema),
});
export type BookletReport = z.infer<typeof bookletReportSchema>;

export const activityReportSchema = z.object({
  activity: activitySchema.extend({ distributionId: idSchema }),
  template: templateSchema,
  skills: z.array(skillSchema.pick({ id: true, label: true })),
});
export type ActivityReport = z.infer<typeof activityReportSchema>;

export const historyQuerySchema = listQuerySchema
  .pick({ page: true, pageSize: true })
  .extend({ activityId: idSchema.optional() });
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyEventSchema = z.object({
  activityId: idSchema,
  title: z.string(),
  dueDate: daySchema,
  rev: z.int(),
  action: activityActionSchema,
  author: monitoredPersonSchema,
  createdAt: instantSchema,
  comment: z.string().nullable(),
  /** In the form's order. Null is an answer that was cleared. */
  changes: z.array(z.object({ question: questionSchema, answer: answerSchema.nullable() })),
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

const questionSummarySchema = z.object({
  question: questionSchema,
  answered: z.int(),
  /** For each option or step of the scale, in order. Empty for the other types. */
  counts: z.array(z.object({ choice: z.string(), count: z.int() })),
  /** Of a scale that has answers. */
  average: z.number().nullable(),
});
export type QuestionSummary = z.infer<typeof questionSummarySchema>;

export const distributionReportSchema = distributionFiguresSchema.extend({
  cohort: cohortSchema,
  withdrawn: z.boolean(),
  /** Withdrawn for a newer version of its template. */
  replaced: z.boolean(),
  questions: z.array(questionSummarySchema),
});
export type DistributionReport = z.infer<typeof distributionReportSchema>;

export const answersQuerySchema = listQuerySchema.extend({ questionId: textSchema(200) });
export type AnswersQuery = z.infer<typeof answersQuerySchema>;

export const listedAnswerSchema = z.object({
  /** The activity's. */
  id: idSchema,
  enrollmentId: idSchema,
  apprentice: monitoredPersonSchema,
  answer: answerSchema,
});
export type ListedAnswer = z.infer<typeof listedAnswerSchema>;

import type { Faker } from '@faker-js/faker';
import {
  addDays,
  type Cohort,
  type Day,
  type Enrollment,
  type Framework,
  type Template,
  type User,
} from '@tenon/domain';
import sharp from 'sharp';
import { createCohort } from '../../apps/server/src/cohorts/save';
import { distribute } from '../../apps/server/src/distributions/assign';
import { createEnrollments } from '../../apps/server/src/enrollments/save';
import type { Services } from '../../apps/server/src/services';
import type { Stage } from './activityStory';
import { fillBooklet } from './booklet';
import { sampleHighlights } from './calendar';
import type { Trade } from './trades';

/** A trade as the center teaches it. */
export interface Course {
  trade: Trade;
  framework: Framework;
  forms: { template: Template; dueOnDay: number }[];
  tutors: User[];
  referent: User;
}

export interface CenterSetting {
  services: Services;
  orgId: string;
  random: Faker;
  today: Day;
}

const daysSinceStart = 128;

/** The first apprentice has an activity in every state. The others draw each stage from these. */
const showcase: Stage[] = ['validated', 'validated', 'untouched', 'handedIn', 'reopened', 'drafted'];
const likelyStages: Stage[][] = [
  ['validated'],
  ['validated', 'validated', 'validated', 'validated', 'validated', 'validated', 'submitted', 'drafted'],
  ['validated', 'validated', 'validated', 'submitted', 'submitted', 'handedIn', 'untouched'],
  ['validated', 'validated', 'handedIn', 'drafted', 'untouched'],
  ['validated', 'submitted', 'drafted', 'untouched', 'untouched'],
  ['validated', 'validated', 'handedIn', 'untouched'],
];

/** A cohort that is four months into its year, or the one before it, finished and closed. */
export async function seedCohort(
  center: CenterSetting,
  { trade, framework, forms, tutors, referent }: Course,
  apprentices: User[],
  closed = false,
): Promise<{ cohort: Cohort; enrollments: Enrollment[] }> {
  const { services, orgId, random, today } = center;
  const startDate = addDays(today, -daysSinceStart - (closed ? 365 : 0));
  const endDate = addDays(startDate, 364);

  const seeded = await services.writeSynced(orgId, async (write) => {
    const { db, stamp } = write;
    const name = `${trade.name} ${startDate.slice(0, 4)}`;
    const cohort = await createCohort(write, { name, startDate, endDate, frameworkId: framework.id });
    const pairings = apprentices.map((apprentice, index) => {
      const seat = (index + Number(closed)) % tutors.length;
      const company = trade.companies[seat]![0];
      return {
        cohortId: cohort.id,
        apprenticeId: apprentice.id,
        tutorIds: [tutors[seat]!.id],
        referentIds: [referent.id],
        company,
      };
    });
    const enrollments = await createEnrollments(write, pairings, startDate);
    for (const { template, dueOnDay } of forms) {
      await distribute(
        write,
        { cohortId: cohort.id, templateId: template.id, dueDate: addDays(startDate, dueOnDay) },
        startDate,
      );
    }
    const highlights = sampleHighlights(cohort).map((highlight) => ({
      ...highlight,
      cohortId: cohort.id,
      orgId,
      stamp,
    }));
    await db.insertInto('highlights').values(highlights).execute();
    await db.updateTable('cohorts').set({ closed }).where('id', '=', cohort.id).execute();
    return { cohort: { ...cohort, closed }, enrollments };
  });

  const photo = await sharp(Buffer.from(trade.workSvg)).jpeg().toBuffer();
  const setting = {
    ...center,
    trade,
    framework,
    photo,
    today: closed ? endDate : today,
    rated: closed ? 1 : 0.6,
  };
  for (const [index, enrollment] of seeded.enrollments.entries()) {
    const running =
      index === 0 ? showcase : likelyStages.map((stages) => random.helpers.arrayElement(stages));
    await fillBooklet(setting, enrollment, closed ? forms.map(() => 'validated') : running, index === 0);
  }
  return seeded;
}

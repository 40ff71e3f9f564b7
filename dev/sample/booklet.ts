import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import {
  addDays,
  bookletRoles,
  type BookletRole,
  type Day,
  type Enrollment,
  type Framework,
} from '@tenon/domain';
import type { Services } from '../../apps/server/src/services';
import { loadTemplates } from '../../apps/server/src/templates/versions';
import { activityStory, type Stage } from './activityStory';
import { play, type Deed } from './story';
import type { Trade } from './trades';

export interface BookletSetting {
  services: Services;
  orgId: string;
  random: Faker;
  trade: Trade;
  framework: Framework;
  photo: Buffer;
  /** Today, or the last day of a training that is over. */
  today: Day;
  /** The share of the framework that has been rated. */
  rated: number;
}

const conversation: [BookletRole, daysAgo: number, string][] = [
  ['referent', 40, 'Hello to you both. I would like to visit on Thursday at 10, if that suits the company.'],
  ['tutor', 39, 'Thursday is fine. The rush is over by 10:30, if you can come a little later.'],
  ['referent', 39, '10:30 it is. Thank you!'],
  ['apprentice', 6, 'Do I need to bring my work clothes to the center next time?'],
  ['referent', 6, 'Yes please, and your safety shoes. We have two practical sessions.'],
  ['tutor', 1, 'Let’s go through the follow-up form together tomorrow after the break.'],
];

function conversationStory(enrollmentId: string, { random, today }: BookletSetting, whole: boolean): Deed[] {
  return conversation
    .slice(0, whole ? undefined : random.helpers.arrayElement([0, 0, 3, 5]))
    .map(([role, daysAgo, body]) => {
      const day = addDays(today, -daysAgo);
      return {
        role,
        day,
        changes: [{ entity: 'message', payload: { enrollmentId, body, sentAt: `${day}T23:00:00Z` } }],
      };
    });
}

function ratingStory(enrollmentId: string, { random, framework, today, rated }: BookletSetting): Deed[] {
  const day = addDays(today, -27);
  const skills = framework.blocks.flatMap((block) =>
    block.skills.slice(0, Math.ceil(block.skills.length * rated)),
  );
  return bookletRoles.map((role) => ({
    role,
    day,
    changes: skills
      .filter(() => role !== 'referent' || random.datatype.boolean(rated))
      .map(({ id: skillId }) => {
        const level = random.helpers.arrayElement(
          rated === 1 ? ([2, 3, 3, 4, 4] as const) : ([1, 2, 2, 3, 3] as const),
        );
        const comment = role === 'tutor' && level === 3 ? 'Does this alone now, and does it well.' : '';
        return {
          entity: 'rating',
          payload: { enrollmentId, skillId, level, comment, activityId: null, ratedAt: `${day}T23:00:00Z` },
        };
      }),
  }));
}

/** Fills a booklet. `stages` says how far each of its activities has got, in the order of their due dates. */
export async function fillBooklet(
  setting: BookletSetting,
  enrollment: Enrollment,
  stages: Stage[],
  talkative: boolean,
): Promise<void> {
  const { services, orgId, photo } = setting;
  const { db } = services;
  const activities = await db
    .selectFrom('activities')
    .selectAll()
    .where('enrollmentId', '=', enrollment.id)
    .orderBy('dueDate')
    .execute();
  const templateOf = await loadTemplates(db, activities);
  const deeds = [
    ...ratingStory(enrollment.id, setting),
    ...conversationStory(enrollment.id, setting, talkative),
  ];

  for (const [index, activity] of activities.entries()) {
    const template = templateOf(activity);
    const photoId = randomUUID();
    const story = activityStory(stages[index] ?? 'untouched', { ...setting, activity, template, photoId });
    if (story.length > 1 && template.questions.some(({ type }) => type === 'photo')) {
      const file = {
        id: photoId,
        enrollmentId: enrollment.id,
        activityId: activity.id,
        uploadedBy: enrollment.apprenticeId,
      };
      await db
        .insertInto('files')
        .values({ ...file, content: photo })
        .execute();
    }
    deeds.push(...story);
  }
  await play(services, orgId, enrollment, deeds);
}

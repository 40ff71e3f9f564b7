import type { Faker } from '@faker-js/faker';
import {
  addDays,
  supervisorRole,
  type Activity,
  type ActivityPayload,
  type BookletRole,
  type Day,
  type Template,
} from '@tenon/domain';
import { sampleAnswers } from './answers';
import type { Deed } from './story';
import type { Trade } from './trades';

/** How far an activity has got. */
export type Stage = 'untouched' | 'drafted' | 'handedIn' | 'submitted' | 'reopened' | 'validated';

interface Setting {
  random: Faker;
  trade: Trade;
  activity: Pick<Activity, 'id' | 'enrollmentId' | 'dueDate'>;
  template: Template;
  photoId: string;
  today: Day;
}

export function activityStory(
  stage: Stage,
  { random, trade, activity, template, photoId, today }: Setting,
): Deed[] {
  const day = addDays(
    activity.dueDate < today ? activity.dueDate : today,
    -random.number.int({ min: 3, max: 6 }),
  );
  const occasion = { random, trade, day, photoId };
  const supervisor = supervisorRole(template);

  function deed(role: BookletRole, daysLater: number, payload: ActivityPayload): Deed {
    const on = addDays(day, daysLater);
    const ratings = (payload.action === 'submit' ? template.skillIds : []).map((skillId) => {
      const level = random.helpers.arrayElement([2, 2, 3, 3, 4] as const);
      const rating = { enrollmentId: activity.enrollmentId, activityId: activity.id, skillId, level };
      return { entity: 'rating' as const, payload: { ...rating, comment: '', ratedAt: `${on}T23:00:00Z` } };
    });
    return { role, day: on, changes: [{ entity: 'activity', recordId: activity.id, payload }, ...ratings] };
  }

  const answers = sampleAnswers(template, 'apprentice', occasion);
  const draft = deed('apprentice', -1, {
    action: 'save',
    answers: Object.fromEntries(Object.entries(answers).slice(0, 1)),
  });
  const handIn = deed('apprentice', 0, { action: 'submit', answers });
  const submitted = [
    draft,
    handIn,
    deed(supervisor, 1, { action: 'submit', answers: sampleAnswers(template, 'supervisor', occasion) }),
  ];
  const comment = 'A good start. Could you say more about what you want to practise, with an example?';
  return {
    untouched: [],
    drafted: [draft],
    handedIn: [draft, handIn],
    submitted,
    reopened: [...submitted, deed(supervisor, 2, { action: 'reopen', comment })],
    validated: [...submitted, deed(supervisor, 2, { action: 'validate' })],
  }[stage];
}

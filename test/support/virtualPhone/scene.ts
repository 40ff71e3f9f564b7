import { createCenter } from '../center';
import { VirtualPhone } from './phone';

/** A center with one activity, and the apprentice's phone, synced. */
export async function createScene(server, form) {
  const center = await createCenter(server);
  const { activity } = await center.distribute(form);
  const { enrollment, skills } = center;
  const phoneOf = (person, device) => VirtualPhone.signedIn(server.url, person, device);
  const column = async (query) =>
    (
      await server.services.pool.query({ text: query, values: [enrollment.id], rowMode: 'array' })
    ).rows.flat();

  return {
    ...center,
    activity,
    phoneOf,
    phone: await phoneOf(center.apprentice),
    rating: (comment) => ({
      enrollmentId: enrollment.id,
      skillId: skills[0].id,
      level: 2,
      comment,
      activityId: null,
    }),

    /** What the database holds of the booklet, each list in its order of arrival. */
    onServer: async () => ({
      activity: (await column('select to_json(activities) from activities where enrollment_id = $1')).find(
        ({ id }) => id === activity.id,
      ),
      actions: await column(`
        select action from activity_events join activities on id = activity_id
        where enrollment_id = $1 order by activity_events.rev`),
      ratings: await column('select comment from ratings where enrollment_id = $1 order by sequence'),
      messages: await column('select body from messages where enrollment_id = $1 order by sequence'),
      files: await column('select id from files where enrollment_id = $1'),
    }),
  };
}

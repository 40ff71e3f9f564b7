import { SimpleFaker } from '@faker-js/faker';
import { createCenter, signIn, simpleTemplate } from '../support/center';
import { activityChange } from '../support/changes';
import { VirtualPhone } from '../support/virtualPhone/phone';
import { Journal } from './journal';

/** A form that all three roles read, and a survey that tutors may not. */
const forms = [simpleTemplate, { ...simpleTemplate, title: 'Survey', kind: 'satisfaction', place: 'center' }];

/**
 * One run's organization: two booklets, and four phones of which two are the same apprentice's.
 * Every choice comes from `random`, among lists whose order does not depend on ids, so a seed replays.
 */
export async function createWorld(server, seed) {
  const center = await createCenter(server);
  const { admin, apprentice, tutor, referent, cohort, today } = center;
  const classmate = await center.addPerson('apprentice', 'Tom Girard');
  const enrollments = [center.enrollment, await center.enroll(classmate, { tutorIds: [] })];
  const world = {
    ...center,
    server,
    random: new SimpleFaker({ seed }),
    people: [apprentice, classmate, tutor, referent],
    booklets: enrollments.map((enrollment, index) => ({ ...enrollment, name: `booklet ${index + 1}` })),
    activities: [],
    phones: [],
    journal: new Journal(),
    steps: [],

    async distribute(form) {
      const template = await admin.post('/admin/templates', form);
      const input = { cohortId: cohort.id, templateId: template.id, dueDate: today };
      const distribution = await admin.post('/admin/distributions', input);
      const rows = await server.services.db
        .selectFrom('activities')
        .select(['id', 'enrollmentId'])
        .where('distributionId', '=', distribution.id)
        .execute();
      for (const booklet of world.booklets) {
        const { id } = rows.find(({ enrollmentId }) => enrollmentId === booklet.id);
        world.activities.push({ id, booklet, template, name: `activity ${world.activities.length + 1}` });
      }
    },
  };

  for (const form of forms) await world.distribute(form);
  // Some runs begin with a form handed in, or few would get as far as its review.
  if (world.random.datatype.boolean()) {
    const first = { id: world.activities[0].id, rev: 1 };
    await apprentice.push(activityChange(first, 'submit', { answers: { hardest: 'The oven' } }));
  }
  const owners = [apprentice, await signIn(server, apprentice.user), tutor, referent];
  for (const [index, owner] of owners.entries()) {
    const phone = await VirtualPhone.signedIn(server.url, owner);
    world.phones.push(
      Object.assign(phone, { name: `phone ${index + 1}`, person: owner, users: new Set([owner.user]) }),
    );
  }
  return world;
}

export async function signInOn(phone, user, { server }) {
  phone.person = await signIn(server, user);
  phone.users.add(user);
  await phone.signIn(phone.person);
}

/** Who may read what, written apart from the product's own rule so that it can catch that rule out. */
export function mayRead({ id, role }, booklet, activity) {
  const paired = [booklet.apprenticeId, ...booklet.tutorIds, ...booklet.referentIds].includes(id);
  return paired && !(role === 'tutor' && activity?.template.kind === 'satisfaction');
}

import { randomBytes } from 'node:crypto';
import { addDays, dayIn } from '@tenon/domain';
import { insertOrganization } from '../../apps/server/src/organizations/insert';
import { addActiveUsers, signInDirectly } from '../../dev/people';
import { httpClient } from './http';

/** A new sign-in, which counts as another device: the user's record, their tokens and an HTTP client. */
export async function signIn(server, user) {
  const signedIn = await signInDirectly(server.services, user);
  const client = httpClient(server.url, signedIn.accessToken);
  const push = async (...changes) => (await client.post('/changes', { changes })).results;
  return { ...user, ...client, user, signedIn, push };
}

/** An organization with nothing in it but its admin. Many can share one server. */
export async function createOrganization(server, settings = {}) {
  const organization = {
    name: 'Riverside Training Center',
    timeZone: 'Europe/Paris',
    language: 'en',
    ...settings,
  };
  const orgId = await insertOrganization(server.services.db, organization);

  async function addPerson(role, displayName, extra = {}) {
    const email = `${role}.${randomBytes(4).toString('hex')}@example.org`;
    const person = { email, displayName, role, language: organization.language, ...extra };
    const [user] = await addActiveUsers(server.services, orgId, [person]);
    return signIn(server, user);
  }

  const today = dayIn(organization.timeZone, server.services.now());
  return { orgId, today, addPerson, admin: await addPerson('admin', 'Amélie Durand') };
}

export const simpleTemplate = {
  title: 'Follow-up point',
  kind: 'followUp',
  place: 'company',
  questions: [
    { id: 'hardest', type: 'text', label: 'What was hardest this month?', required: true },
    { id: 'goal', type: 'text', label: 'Goal for next month' },
    { id: 'photo', type: 'photo', label: 'A photo of your work' },
    { id: 'advice', type: 'text', label: 'Advice for the apprentice', respondent: 'supervisor' },
  ],
};

/** An organization with a framework, a running cohort, and one apprentice paired with a tutor and a referent. */
export async function createCenter(server, settings = {}) {
  const organization = await createOrganization(server, settings);
  const { admin, addPerson, today } = organization;
  const apprentice = await addPerson('apprentice', 'Léa Martin');
  const tutor = await addPerson('tutor', 'Marc Lefèvre');
  const referent = await addPerson('referent', 'Nadia Benali');
  const framework = await admin.post('/admin/frameworks', {
    title: 'Baker, level 3',
    blocks: [
      {
        title: 'Bread making',
        skills: [{ label: 'Weigh and mix a dough' }, { label: 'Shape and score baguettes' }],
      },
      {
        title: 'Hygiene and safety',
        skills: [{ label: 'Clean a workstation' }, { label: 'Label allergens' }],
      },
    ],
  });
  const cohort = await admin.post('/admin/cohorts', {
    name: 'Bakery, first year',
    startDate: addDays(today, -120),
    endDate: addDays(today, 240),
    frameworkId: framework.id,
  });

  const enroll = (person, extra = {}) =>
    admin.post('/admin/enrollments', {
      cohortId: cohort.id,
      apprenticeId: person.id,
      tutorIds: [tutor.id],
      referentIds: [referent.id],
      company: 'Maison Lefèvre',
      ...extra,
    });

  /** Distributes a new template to the cohort, and returns the first apprentice's activity with it. */
  async function distribute(fields = {}, dueDate = addDays(today, 7)) {
    const template = await admin.post('/admin/templates', { ...simpleTemplate, ...fields });
    const distribution = await admin.post('/admin/distributions', {
      cohortId: cohort.id,
      templateId: template.id,
      dueDate,
    });
    const { activities } = await apprentice.get('/sync');
    return {
      template,
      distribution,
      activity: activities.find(({ templateId }) => templateId === template.id),
    };
  }

  const skills = framework.blocks.flatMap((block) => block.skills);
  const enrollment = await enroll(apprentice);
  return {
    ...organization,
    apprentice,
    tutor,
    referent,
    framework,
    skills,
    cohort,
    enrollment,
    enroll,
    distribute,
  };
}

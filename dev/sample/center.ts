import { en, Faker } from '@faker-js/faker';
import {
  dayIn,
  foldText,
  type Cohort,
  type Day,
  type Enrollment,
  type Role,
  type Template,
  type User,
} from '@tenon/domain';
import { sql } from 'kysely';
import { fileRequest } from '../../apps/server/src/deletion/requests';
import { createEnrollments } from '../../apps/server/src/enrollments/save';
import { createFramework } from '../../apps/server/src/frameworks/save';
import { insertOrganization } from '../../apps/server/src/organizations/insert';
import type { Services } from '../../apps/server/src/services';
import { createTemplate } from '../../apps/server/src/templates/save';
import { inviteUsers } from '../../apps/server/src/users/invite';
import { addActiveUsers } from '../people';
import { seedCohort, type CenterSetting, type Course } from './cohort';
import { yearOfForms } from './templates';
import { bakery, joinery, type Trade } from './trades';

const timeZone = 'Europe/Paris';

/** The people whose logins `npm run dev` prints. */
export const sampleNames = {
  apprentice: 'Léa Martin',
  tutor: bakery.companies[0]![1],
  referent: bakery.referent,
  admin: 'Amélie Durand',
  graduate: 'Camille Perrin',
  invitee: 'Sam Okafor',
};

const bakers = [
  sampleNames.apprentice,
  'Noah Garcia',
  'Chloé Roux',
  'Hugo Petit',
  'Yanis Diallo',
  'Maya Lopez',
  'Adam Morel',
  'Inès Kaci',
  'Thảo Nguyễn',
  'Lucas Bernard',
  'Zoé Lambert',
  'Oleksii Bondar',
  'Jade Rousseau',
  'Marie-Charlotte de La Villemarqué',
];
const joiners = [
  'Éloi Carpentier',
  'Salomé Weiss',
  'Malik Traoré',
  'Lina Ferreira',
  'Gabriel Simon',
  'Manon Leroy',
  'Łukasz Wójcik',
  'Aya Mansour',
  'Nathan Colin',
  'Louise Barbier',
  'Emre Yıldız',
  'Romane Picard',
];
const graduates = [sampleNames.graduate, 'Théo Masson', 'Sara Belkacem', 'Enzo Ricci'];

export function sampleEmail(name: string, domain = 'example.org'): string {
  return `${foldText(name).replaceAll(' ', '.')}@${domain}`;
}

export type SampleCenter = Record<keyof typeof sampleNames, User> & {
  orgId: string;
  today: Day;
  /** The bakers' running cohort, and the first apprentice's place in it. */
  cohort: Cohort;
  enrollment: Enrollment;
};

type AddPeople = (role: Role, names: string[]) => Promise<User[]>;

async function seedCourse(
  { services, orgId }: CenterSetting,
  trade: Trade,
  addPeople: AddPeople,
  existing: Template[],
): Promise<Course> {
  const tutors = await addPeople(
    'tutor',
    trade.companies.map(([, tutor]) => tutor),
  );
  const [referent] = await addPeople('referent', [trade.referent]);
  return services.writeSynced(orgId, async (write) => {
    const blocks = Object.entries(trade.blocks).map(([title, labels]) => ({
      title,
      skills: labels.map((label) => ({ label })),
    }));
    const framework = await createFramework(write, { title: trade.framework, blocks });
    const forms = [];
    for (const { template, dueOnDay } of yearOfForms(trade, framework)) {
      const shared = existing.find(({ title }) => title === template.title);
      forms.push({ dueOnDay, template: shared ?? (await createTemplate(write, template)) });
    }
    return { trade, framework, forms, tutors, referent: referent! };
  });
}

/** A training center in the middle of its year. Centers that share a server need an e-mail domain each. */
export async function seedSampleCenter(
  services: Services,
  { emailDomain }: { emailDomain?: string } = {},
): Promise<SampleCenter> {
  const contact = { contactEmail: sampleEmail('office', emailDomain), contactPhone: '+33 1 99 00 12 34' };
  const orgId = await insertOrganization(services.db, {
    name: 'Riverside Training Center',
    timeZone,
    language: 'en',
    ...contact,
  });
  const today = dayIn(timeZone, services.now());
  const center = { services, orgId, today, random: new Faker({ locale: en, seed: 7 }) };
  const person = (role: Role, displayName: string) => ({
    role,
    displayName,
    email: sampleEmail(displayName, emailDomain),
  });
  const addPeople: AddPeople = (role, names) =>
    addActiveUsers(
      services,
      orgId,
      names.map((name) => person(role, name)),
    );

  const admin = (await addPeople('admin', [sampleNames.admin]))[0]!;
  const baking = await seedCourse(center, bakery, addPeople, []);
  const joining = await seedCourse(
    center,
    joinery,
    addPeople,
    baking.forms.map(({ template }) => template),
  );
  const apprentices = await addPeople('apprentice', bakers);
  const alumni = await addPeople('apprentice', graduates);
  const { cohort, enrollments } = await seedCohort(center, baking, apprentices);
  await seedCohort(center, joining, await addPeople('apprentice', joiners));
  await seedCohort(center, baking, alumni, true);
  const lastWork = sql<string>`(select max(created_at) from activity_events where user_id = users.id)`;
  await services.db.updateTable('users').set({ lastSyncAt: lastWork }).where('orgId', '=', orgId).execute();
  await services.writeSynced(orgId, (write) => fileRequest(write, alumni.at(-1)!.id, services.now()));

  const enrollment = enrollments[0]!;
  const invitee = await services.writeSynced(orgId, async (write) => {
    const invitation = person('apprentice', sampleNames.invitee);
    const newcomer = (await inviteUsers(services, write, [invitation], { userId: admin.id }))[0]!.user;
    const { cohortId, tutorIds, referentIds, company } = enrollment;
    await createEnrollments(
      write,
      [{ cohortId, tutorIds, referentIds, company, apprenticeId: newcomer.id }],
      today,
    );
    return newcomer;
  });

  const people = { admin, apprentice: apprentices[0]!, tutor: baking.tutors[0]!, referent: baking.referent };
  return { ...people, graduate: alumni[0]!, invitee, orgId, today, cohort, enrollment };
}

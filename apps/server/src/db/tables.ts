import type {
  Activity,
  ActivityAction,
  AnswerEdits,
  Cohort,
  Day,
  DeletionRequest,
  Distribution,
  Enrollment,
  Framework,
  Highlight,
  Message,
  Organization,
  Rating,
  RhythmChoices,
  Skill,
  SkillBlock,
  Template,
  User,
} from '@tenon/domain';
import type { Generated } from 'kysely';
import type { SignInTables } from '../auth/tables';
import type { ReminderTables } from '../reminders/tables';

/** A row whose named columns have defaults, and so may be left out of an insert. */
type Defaults<Row, Column extends keyof Row> = Omit<Row, Column> & { [Name in Column]: Generated<Row[Name]> };
type Stamped<Row> = Row & { stamp: number };
type Owned<Row> = Stamped<Row> & { orgId: string };

type UserRow = Stamped<User> & { passwordHash: string | null; lastSyncAt: string | null };
type DistributionRow = Owned<Distribution> & { frameworkIds: string[]; replacedBy: string | null };
type ActivityRow = Owned<Activity> & {
  distributionId: string;
  withdrawnAlone: Generated<boolean>;
  ownDueDate: Day | null;
  catchUpDate: Day | null;
  superseded: Generated<boolean>;
};
type ActivityDefaults = Exclude<
  keyof Activity,
  'enrollmentId' | 'templateId' | 'templateVersion' | 'dueDate'
>;

export interface ActivityEvent {
  activityId: string;
  rev: number;
  action: ActivityAction;
  userId: string;
  answers: AnswerEdits;
  comment: string | null;
  createdAt: string;
}

interface FileRow {
  id: string;
  enrollmentId: string;
  activityId: string | null;
  uploadedBy: string;
  content: Buffer;
  createdAt: Generated<string>;
}

export interface Tables extends SignInTables, ReminderTables {
  organizations: Defaults<
    Stamped<Organization>,
    'id' | 'supportUrl' | 'contactEmail' | 'contactPhone' | 'stamp'
  >;
  syncCounters: { orgId: string; value: Generated<number>; tag: Generated<string> };
  syncTags: { orgId: string; value: number; tag: string; createdAt: Generated<string> };
  users: Defaults<UserRow, 'id' | 'status' | 'remindersEnabled' | 'deleted' | 'createdAt'>;

  frameworks: Defaults<Stamped<Omit<Framework, 'blocks'>>, 'id'>;
  skillBlocks: Omit<SkillBlock, 'skills'> & { frameworkId: string };
  skills: Skill & { orgId: string; frameworkId: string };
  templates: Owned<{ id: Generated<string>; version: number; archived: Generated<boolean> }>;
  templateVersions: Template & { savedAt: Generated<string> };

  cohorts: Defaults<Stamped<Cohort>, 'id' | 'closed'>;
  enrollments: Defaults<Owned<Enrollment>, 'id'>;
  memberships: Stamped<{ userId: string; enrollmentId: string; active: boolean }>;
  distributions: Defaults<DistributionRow, 'id' | 'withdrawn'>;
  activities: Defaults<ActivityRow, ActivityDefaults>;
  activityEvents: ActivityEvent;
  ratings: Stamped<Rating>;
  messages: Stamped<Message>;
  receipts: { userId: string; clientId: string; status: 'accepted' | 'conflict' };
  files: FileRow;

  highlights: Defaults<Owned<Highlight> & { removed: boolean }, 'id' | 'source' | 'removed'>;
  cohortRhythms: { cohortId: string; rhythm: RhythmChoices };
  calendarFeeds: { userId: string; tokenHash: Buffer; createdAt: string };

  recordExports: { id: Generated<string>; enrollmentId: string; fileId: string; generatedAt: string };
  deletionRequests: Defaults<Owned<DeletionRequest>, 'id' | 'state'>;
}

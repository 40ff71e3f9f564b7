import {
  activityAsSeenBy,
  memberIdsOf,
  settleChanges,
  type Activity,
  type Arrival,
  type Author,
  type ChangeResult,
  type CheckedChange,
  type DeletionRequest,
  type Enrollment,
  type Ledger,
  type SyncResponse,
  type Template,
  type User,
} from '@tenon/domain';

/** What an admin would have set up. The in-memory server has no admin routes, so it does not change. */
export type Setup = Required<
  Pick<
    SyncResponse,
    'organization' | 'users' | 'cohorts' | 'enrollments' | 'templates' | 'frameworks' | 'activities'
  >
> &
  Pick<SyncResponse, 'highlights'>;

/** One organization's booklets, as a ledger on which the domain's rules settle changes. */
export class Booklets implements Ledger {
  readonly activities: Ledger['activities'];
  readonly entries: Ledger['entries'] = new Map();
  readonly receipts: Ledger['receipts'] = new Map();
  readonly photos = new Map<string, { activityId: string; content: Buffer }>();
  readonly deletionRequests: DeletionRequest[] = [];
  private readonly stamps = new Map<string, number>();
  private counter = 1;

  constructor(readonly setup: Setup) {
    this.activities = new Map(setup.activities.map((activity) => [activity.id, activity]));
  }

  templateOf({ templateId, templateVersion }: Activity): Template {
    return this.setup.templates.find(({ id, version }) => id === templateId && version === templateVersion)!;
  }

  enrollmentsOf(userId: string): Enrollment[] {
    return this.setup.enrollments.filter((enrollment) => memberIdsOf(enrollment).includes(userId));
  }

  isMember(userId: string, enrollmentId: string): boolean {
    return this.enrollmentsOf(userId).some(({ id }) => id === enrollmentId);
  }

  hasSkill(skillId: string): boolean {
    return this.setup.frameworks
      .flatMap(({ blocks }) => blocks)
      .some(({ skills }) => skills.some(({ id }) => id === skillId));
  }

  hasPhoto(activityId: string, fileId: string): boolean {
    return this.photos.get(fileId)?.activityId === activityId;
  }

  nextArrival(): Arrival {
    return { at: new Date().toISOString(), sequence: ++this.counter };
  }

  markChanged({ id }: { id: string }): void {
    this.stamps.set(id, ++this.counter);
  }

  push(author: Author, changes: CheckedChange[]): ChangeResult[] {
    const { results, applied } = settleChanges(this, author, changes);
    for (const { record } of applied) this.markChanged(record);
    return results;
  }

  pull(user: User, cursor: string): SyncResponse {
    const reset = !(Number(cursor) <= this.counter);
    const since = reset ? 0 : Number(cursor);
    const { setup } = this;
    const enrollments = this.enrollmentsOf(user.id);
    const inBooklets = ({ enrollmentId }: { enrollmentId: string }): boolean =>
      this.isMember(user.id, enrollmentId);
    const isFollowed = (id: string): boolean => enrollments.some(({ cohortId }) => cohortId === id);
    const activities = [...this.activities.values()].filter(inBooklets);
    const entries = [...this.entries.values()].filter(inBooklets);
    const visible: Record<string, { id: string }[]> = {
      enrollments,
      users: setup.users.filter(({ id }) => id === user.id || enrollments.flatMap(memberIdsOf).includes(id)),
      cohorts: setup.cohorts.filter(({ id }) => isFollowed(id)),
      highlights: setup.highlights?.filter(({ cohortId }) => isFollowed(cohortId)) ?? [],
      templates: [...new Set(activities.map((activity) => this.templateOf(activity)))],
      frameworks: enrollments.length > 0 ? setup.frameworks : [],
      activities: activities.map((activity) =>
        activityAsSeenBy(user.role, this.templateOf(activity), activity),
      ),
      ratings: entries.filter((entry) => 'level' in entry),
      messages: entries.filter((entry) => 'body' in entry),
      deletionRequests: this.deletionRequests.filter(({ userId }) => userId === user.id),
    };
    const news = Object.entries(visible)
      .map(
        ([list, records]) => [list, records.filter(({ id }) => (this.stamps.get(id) ?? 1) > since)] as const,
      )
      .filter(([, records]) => records.length > 0);
    const organization = since === 0 ? setup.organization : undefined;
    return { cursor: String(this.counter), more: false, reset, organization, ...Object.fromEntries(news) };
  }
}

import type {
  Activity,
  Cohort,
  DeletionRequest,
  Enrollment,
  Framework,
  Highlight,
  Message,
  Organization,
  Rating,
  Template,
  User,
} from '@tenon/domain';

/** What a list of apprentices shows of one booklet. */
export interface BookletSummary {
  percent: number | null;
  toValidate: number;
  toAnswer: number;
  late: number;
  unread: number;
  finished: boolean;
}

/** By enrollment id. */
export type Summaries = Record<string, BookletSummary>;

/** The server's records as this phone last saw them. Queued changes are laid over it, never written into it. */
export interface Cache {
  /** Empty until the first page of a pull has been taken in. */
  cursor: string;
  /** A pull has reached its last page, so an empty list really is empty. */
  complete: boolean;
  organization: Organization | null;
  users: User[];
  cohorts: Cohort[];
  enrollments: Enrollment[];
  templates: Template[];
  frameworks: Framework[];
  highlights: Highlight[];
  deletionRequests: DeletionRequest[];
  /** These three are by enrollment id. */
  activities: Record<string, Activity[]>;
  ratings: Record<string, Rating[]>;
  messages: Record<string, Message[]>;
  /** For the first moments after a start: the booklets still to be read from storage, as they last stood. */
  unopened: Summaries;
}

export const bookletLists = ['activities', 'ratings', 'messages'] as const;

export const emptyCache: Cache = {
  cursor: '',
  complete: false,
  organization: null,
  users: [],
  cohorts: [],
  enrollments: [],
  templates: [],
  frameworks: [],
  highlights: [],
  deletionRequests: [],
  activities: {},
  ratings: {},
  messages: {},
  unopened: {},
};

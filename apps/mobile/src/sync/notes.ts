import type { Answer, AnswerConflict } from '@tenon/domain';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../infrastructure/storage';
import { notesChanged } from '../redux/notes';
import type { AppStore } from '../redux/store';
import { parseStored, readFolder } from './folder';
import type { Subject } from './outbox/pendingChange';

/** A change of ours that met another device's answers. It stays until the user has looked at it. */
export interface ConflictNotice {
  clientId: string;
  activityId: string;
  subject: Subject;
  editedAt: string;
  answers: (AnswerConflict & { ownAnswer: Answer | null })[];
}

/** What an account keeps on this phone alone. */
export interface Notes {
  /** By the change's `clientId`. */
  conflicts: Record<string, ConflictNotice>;
  /** The server was restored from a backup, and the user has yet to acknowledge it. */
  serverRestored: boolean;
  lastSyncAt: string | null;
  tutorialSeen: boolean;
  /** The booklet that the tabs show. */
  chosenEnrollmentId: string | null;
  /** The question that the camera was opened for, in case the system ends the app meanwhile. */
  awaitedPhoto: { activityId: string; questionId: string } | null;
  /** By enrollment id. */
  messageDrafts: Record<string, string>;
  /** By enrollment id: the `sequence` of the last message read. */
  messagesReadUpTo: Record<string, number>;
}

export class NoteStore {
  private readonly turn = new Mutex();

  constructor(
    private readonly store: AppStore,
    private readonly storage: KeyValueStore,
  ) {}

  async read(): Promise<Partial<Notes>> {
    const notes = (await readFolder(this.storage)).map(([name, text]) => [name, parseStored(text)]);
    return Object.fromEntries(notes.filter(([, value]) => value !== undefined));
  }

  get<Name extends keyof Notes>(name: Name): Notes[Name] {
    return this.store.getState().notes[name];
  }

  /** It shows at once, and the promise settles when it is stored. */
  set<Name extends keyof Notes>(name: Name, value: Notes[Name]): Promise<void> {
    this.store.dispatch(notesChanged({ [name]: value }));
    return this.turn.runExclusive(() => this.storage.setItem(name, JSON.stringify(value)));
  }
}

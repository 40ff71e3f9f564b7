import type { Language } from '@tenon/domain';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../infrastructure/storage';
import { notesChanged } from '../redux/notes';
import type { AppStore } from '../redux/store';
import { parseStored, readFolder } from './folder';

/**
 * A change of ours that met another device's answers. It stays until the user has looked at it.
 * Those answers are read from the activity's timeline, so that they leave the phone with their booklet.
 */
interface ConflictNotice {
  activityId: string;
  editedAt: string;
}

/** What an account keeps on this phone alone. */
export interface Notes {
  /** By the change's `clientId`. */
  conflicts: Record<string, ConflictNotice>;
  /** The server was restored from a backup, and the user has yet to acknowledge it. */
  serverRestored: boolean;
  lastSyncAt: string | null;
  /** Outlasts the cache, so that a phone without one can still learn of a restore. */
  lastCursor: string;
  /** The booklet that the tabs show. */
  chosenEnrollmentId: string | null;
  /** The question that the camera was opened for, in case the system ends the app meanwhile. */
  awaitedPhoto: { activityId: string; questionId: string } | null;
  /** A language chosen on this phone, of which the server has yet to be told. */
  unsentLanguage: Language | null;
  /** By enrollment id. */
  messageDrafts: Record<string, string>;
  /** A reopening's by its activity's id, and a rating's by its enrollment's and skill's. */
  commentDrafts: Record<string, string>;
  /** By enrollment id: the `sequence` of the last message read. */
  messagesReadUpTo: Record<string, number>;
}

export class NoteStore {
  private readonly turn = new Mutex();
  private closed = false;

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
  async set<Name extends keyof Notes>(name: Name, value: Notes[Name]): Promise<void> {
    if (this.closed) return;
    this.store.dispatch(notesChanged({ [name]: value }));
    await this.turn.runExclusive(() => this.storage.setItem(name, JSON.stringify(value)));
  }

  /** Screens that save as they close must not write into an account that has been wiped. */
  close(): Promise<void> {
    this.closed = true;
    return this.turn.waitForUnlock();
  }
}

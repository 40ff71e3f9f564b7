import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AnswerConflict, Question, TimelineEntry } from '@tenon/domain';
import type { Notes } from '../sync/notes';
import { attemptsBeforeAlarm, awaitsUser, type PendingChange } from '../sync/outbox/pendingChange';
import { selectActivityView, selectBooklet } from './booklets';
import type { AppState } from './store';

/** The unsent changes to one record, oldest first. To the user they are one thing: a form, a rating or a message. */
export type UnsentItem = [PendingChange, ...PendingChange[]];

export type QuestionConflict = AnswerConflict & { question: Question; editedAt: string };

/** These concern the whole record, so whatever waits behind them would be refused as well. */
const sweepingRejections = ['not_found', 'not_allowed', 'already_validated'];

function byRecord(changes: PendingChange[]): UnsentItem[] {
  const items = new Map<string, UnsentItem>();
  for (const change of changes) {
    if (!items.get(change.recordId)?.push(change)) items.set(change.recordId, [change]);
  }
  return [...items.values()];
}

export const selectUnsent = createSelector([(state: AppState) => state.outbox.changes], (changes) => {
  const swept = new Set<string>();
  const refused = new Set(
    changes.filter(({ recordId, rejection }) => {
      if (rejection && sweepingRejections.includes(rejection)) swept.add(recordId);
      return rejection || swept.has(recordId);
    }),
  );
  return {
    all: byRecord(changes),
    refused: byRecord([...refused]),
    waiting: byRecord(changes.filter((change) => !refused.has(change))),
  };
});

/** The messages and comments that were begun and never sent. */
export const selectUnfinishedTexts = createSelector(
  [(state: AppState) => state.notes.messageDrafts, (state: AppState) => state.notes.commentDrafts],
  (messages, comments) =>
    [
      ...Object.values(messages).map((text) => ({ kind: 'message' as const, text })),
      ...Object.values(comments).map((text) => ({ kind: 'comment' as const, text })),
    ].filter(({ text }) => text.trim() !== ''),
);

/** Whether signing out would erase something that the server lacks. */
export function selectHasUnsentWork(state: AppState): boolean {
  const { changes, damaged } = state.outbox;
  return changes.length > 0 || Object.keys(damaged).length > 0 || selectUnfinishedTexts(state).length > 0;
}

const none: never[] = [];

const conflictsOf = weakMapMemoize(
  (timeline: TimelineEntry[], questions: Question[], notices: Notes['conflicts']): QuestionConflict[] => {
    const met = timeline.flatMap(({ conflict }) => {
      const editedAt = conflict && notices[conflict.clientId]?.editedAt;
      return editedAt ? conflict.answers.map((answer) => ({ ...answer, editedAt })) : [];
    });
    // Clearing a question and then answering it meets the same answer twice.
    const distinct = new Map(met.map((one) => [JSON.stringify([one.questionId, one.otherAnswer]), one]));
    return questions.flatMap((question) =>
      [...distinct.values()].flatMap((one) => (one.questionId === question.id ? { ...one, question } : [])),
    );
  },
);

/** The answers of other devices that this phone's edits met, and that the user has yet to check. */
export function selectConflicts(state: AppState, activityId: string): QuestionConflict[] {
  const { conflicts } = state.notes;
  const noticed = Object.values(conflicts).some((notice) => notice.activityId === activityId);
  const view = noticed && selectActivityView(state, activityId);
  return view ? conflictsOf(view.activity.timeline, view.template.questions, conflicts) : none;
}

const sameIds = weakMapMemoize((...ids: string[]) => ids);

export function selectConflictedActivityIds(state: AppState): string[] {
  const ids = new Set(Object.values(state.notes.conflicts).map(({ activityId }) => activityId));
  return sameIds(...[...ids].filter((id) => selectConflicts(state, id).length > 0));
}

export type Alarm = 'storage' | 'refused' | 'failing' | 'damaged' | 'restored' | 'conflict';

/** Its booklet is gone, so no other screen can flag it while it runs out of attempts. */
function isStranded(state: AppState, { rejection, subject }: PendingChange): boolean {
  return rejection !== undefined && !selectBooklet(state, subject.enrollmentId);
}

/** The gravest thing that the user must be told wherever they are in the app, if any. */
export function selectAlarm(state: AppState): Alarm | null {
  const { outbox, syncStatus, notes } = state;
  const stuck = outbox.changes.some(({ attempts }) => attempts >= attemptsBeforeAlarm);
  if (outbox.storageFailing) return 'storage';
  if (outbox.changes.some((change) => awaitsUser(change) || isStranded(state, change))) return 'refused';
  if (!syncStatus.offline && (stuck || syncStatus.failures >= attemptsBeforeAlarm)) return 'failing';
  if (Object.keys(outbox.damaged).length > 0) return 'damaged';
  if (notes.serverRestored) return 'restored';
  return selectConflictedActivityIds(state).length > 0 ? 'conflict' : null;
}

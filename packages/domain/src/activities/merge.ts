import type { Activity, AnswerConflict, AnswerEdits } from '../records/activities';
import type { Author } from '../records/people';
import { isBlank, sameAnswer } from './answers';
import { isSameWriter, lastChangeSince } from './timeline';

interface Merge {
  /** The edits that change something. */
  applied: AnswerEdits;
  conflicts: AnswerConflict[];
}

/**
 * Settles edits that began at `baseRev`, question by question. Where another device has answered since,
 * its answer wins over a blank and loses to an answer, and either way the conflict is reported.
 */
export function mergeEdits(activity: Activity, edits: AnswerEdits, baseRev: number, author: Author): Merge {
  const merge: Merge = { applied: {}, conflicts: [] };
  for (const [questionId, edit] of Object.entries(edits)) {
    const current = activity.answers[questionId];
    if (sameAnswer(current, edit)) continue;
    const other = lastChangeSince(activity.timeline, questionId, baseRev);
    const conflicting = current !== undefined && other !== undefined && !isSameWriter(other, author);
    if (conflicting) {
      merge.conflicts.push({
        questionId,
        outcome: isBlank(edit) ? 'kept' : 'replaced',
        otherAnswer: current,
        otherUserId: other.userId,
        otherAt: other.at,
      });
    }
    if (!conflicting || !isBlank(edit)) merge.applied[questionId] = edit;
  }
  return merge;
}

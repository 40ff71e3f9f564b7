import { isBlank, type Answer, type AnswerEdits, type QuestionType } from '@tenon/domain';
import type { TFunction } from 'i18next';
import { unsent } from '../../i18n/catalogues/unsent';
import type { UnsentItem } from '../../redux/attention';
import { editsOf, type PendingChange, type Subject } from '../../sync/outbox/pendingChange';

interface Written {
  label: string;
  type: QuestionType;
  answer: Answer | undefined;
}

function wordsOf(change: PendingChange, t: TFunction): [label: string, text: string | undefined][] {
  if (change.entity === 'message') return [['', change.payload.body]];
  const level = change.entity === 'rating' ? String(change.payload.level) : undefined;
  return [
    [t('unsent.level'), level],
    [t('unsent.comment'), change.payload.comment],
  ];
}

/** All that the user wrote in these changes. It needs nothing from the booklet, which may be gone. */
export function contentOf(item: UnsentItem, t: TFunction): Written[] {
  const questions: Subject['questions'] = Object.assign({}, ...item.map(({ subject }) => subject.questions));
  const edits: AnswerEdits = Object.assign({}, ...item.map(editsOf));
  return [
    ...Object.entries(questions).map(([id, question]) => ({
      ...question,
      answer: isBlank(edits[id]) ? undefined : edits[id]!,
    })),
    ...item
      .flatMap((change) => wordsOf(change, t))
      .flatMap(([label, answer]) => (answer ? { label, type: 'text' as const, answer } : [])),
  ];
}

export function asPlainText(content: Written[]): string {
  return content
    .filter(({ type, answer }) => type !== 'photo' && answer !== undefined)
    .map(({ label, answer }) => [label, answer].flat().join('\n').trim())
    .join('\n\n');
}

const excerptLength = 60;

export function excerpt(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, excerptLength).join('') + (letters.length > excerptLength ? '…' : '');
}

/** A newer server may give a reason that this app has no words for. */
export function reasonOf([{ rejection = '' }]: UnsentItem, t: TFunction): string {
  const { reasons } = unsent.en;
  return t(`unsent.reasons.${rejection in reasons ? (rejection as keyof typeof reasons) : 'invalid_change'}`);
}

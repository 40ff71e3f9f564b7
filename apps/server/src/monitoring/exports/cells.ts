import {
  completionIn,
  standings,
  type Answer,
  type MonitoredPerson,
  type Question,
  type Tally,
} from '@tenon/domain';
import type { CsvCell } from '../../http/csv';
import type { Words } from './words';

export function nameCell(person: MonitoredPerson | undefined, words: Words): string {
  return !person || person.deleted ? words.deletedUser : person.displayName;
}

export function answerCell(question: Question, answer: Answer | null | undefined, words: Words): CsvCell {
  if (answer == null) return null;
  if (question.type === 'photo') return words.photo;
  // An option may hold a comma or a semicolon of its own.
  return Array.isArray(answer) ? answer.join(' | ') : answer;
}

export function tallyHeader(words: Words): string[] {
  return [words.completion, words.assigned, ...standings.map((standing) => words.standings[standing])];
}

export function tallyCells(tally: Tally): CsvCell[] {
  const { percent, total } = completionIn(tally);
  return [percent, total, ...standings.map((standing) => tally[standing])];
}

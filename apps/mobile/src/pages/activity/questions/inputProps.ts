import type { Answer, Question } from '@tenon/domain';

export interface InputProps {
  question: Question;
  answer: Answer | undefined;
  invalid: boolean;
  /** Null clears the answer. */
  onChange(answer: Answer | null): void;
}

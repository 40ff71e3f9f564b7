import type { FailureCode } from '@tenon/api-client';
import { t } from 'i18next';

export interface Failure {
  code: FailureCode;
  message: string;
}

/** Better words for the refusals that one action expects. */
export type FailureWords = Partial<Record<FailureCode, string>>;

/** The code of what a query, a mutation or the client failed with. */
export function codeOf(error: unknown): FailureCode {
  return (error as Partial<Failure> | undefined)?.code ?? 'internal_error';
}

export function describeFailure(error: unknown, words: FailureWords = {}): string {
  const general: FailureWords = t('errors', { returnObjects: true });
  return words[codeOf(error)] ?? general[codeOf(error)] ?? t('errors.internal_error');
}

import { errorStatuses, type ErrorCode } from '@tenon/domain';

/** An error that the caller is told about, by its code from the catalogue and a sentence. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = errorStatuses[code];
  }
}

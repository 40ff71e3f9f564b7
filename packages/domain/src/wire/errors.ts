import { z } from 'zod';

/** Every error that the API can answer, with its HTTP status. */
export const errorStatuses = {
  invalid_request: 400,
  weak_password: 400,
  code_expired: 400,
  code_used: 400,
  code_replaced: 400,
  code_revoked: 400,
  invalid_photo: 400,
  unreadable_file: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  user_disabled: 403,
  user_deleted: 403,
  record_not_ready: 403,
  not_found: 404,
  already_exists: 409,
  edit_conflict: 409,
  in_use: 409,
  wrong_state: 409,
  cohort_closed: 409,
  last_admin: 409,
  too_large: 413,
  unsupported_media_type: 415,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const errorBodySchema = z.object({ error: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

const fieldsNamed = 5;

/** What is wrong with an input, as `field: problem`, for its first few wrong fields. */
export function describeIssues(issues: { path: PropertyKey[]; message?: string }[]): string {
  const problems = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.join('.');
    if (!problems.has(field)) problems.set(field, `${field}: ${message}`);
    if (problems.size === fieldsNamed) break;
  }
  return [...problems.values()].join('; ');
}

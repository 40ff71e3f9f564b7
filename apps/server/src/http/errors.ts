import { describeIssues } from '@tenon/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseDown } from '../db/errors';
import { Refusal } from './refusal';

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.match(/[^/]+/g) ?? [String(error.validationContext)],
      message,
    }));
    return new Refusal('invalid_request', describeIssues(issues));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(
      'too_large',
      `This request may hold at most ${request.routeOptions.bodyLimit / 2 ** 20} MB.`,
    );
  }
  if (error.statusCode === 415)
    return new Refusal(
      'unsupported_media_type',
      'Send JSON as application/json, and a file as multipart/form-data.',
    );
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request', error.message);
  request.log.error(
    { err: error },
    isDatabaseDown(error) ? 'PostgreSQL does not answer' : 'A request failed',
  );
  return isDatabaseDown(error)
    ? new Refusal('unavailable', 'The database does not answer. Try again in a moment.', 5)
    : new Refusal('internal_error', 'Something went wrong on the server.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, retryAfterSeconds } = toRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(status).type('application/json').send({ error: code, message });
}

import { Mutex } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';

/** Runs one task at a time. Each organization has one place in the line, so its backlog delays only itself. */
export function createTurns(): <Result>(
  request: FastifyRequest,
  task: () => Promise<Result>,
) => Promise<Result> {
  const line = new Mutex();
  const places = new Map<string, Mutex>();

  return ({ caller: { orgId }, socket }, task) => {
    const place = places.get(orgId) ?? new Mutex();
    places.set(orgId, place);
    return place.runExclusive(() =>
      line.runExclusive(() => {
        if (socket.destroyed) throw new Refusal('invalid_request', 'The connection closed before its turn.');
        return task();
      }),
    );
  };
}

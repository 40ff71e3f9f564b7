import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SyncResponse } from '@tenon/domain';
import type { FastifyReply } from 'fastify';

const recordsPerPiece = 250;

function isLong(page: SyncResponse): boolean {
  return Object.values(page).some((list) => Array.isArray(list) && list.length > recordsPerPiece);
}

async function* piecesOf({ activities, ratings, messages, ...rest }: SyncResponse): AsyncGenerator<string> {
  yield JSON.stringify(rest).slice(0, -1);
  for (const [list, records] of Object.entries({ activities, ratings, messages })) {
    if (!records) continue;
    for (let start = 0; start < records.length; start += recordsPerPiece) {
      const piece = JSON.stringify(records.slice(start, start + recordsPerPiece)).slice(1, -1);
      yield `,${start === 0 ? `"${list}":[` : ''}${piece}`;
      await nextTurn();
    }
    yield ']';
  }
  yield '}';
}

/** A long page goes in pieces, so that writing, compressing and sending overlap, and other requests get a turn. */
export function sendPage(reply: FastifyReply, page: SyncResponse): FastifyReply {
  return reply.type('application/json').send(isLong(page) ? Readable.from(piecesOf(page)) : page);
}

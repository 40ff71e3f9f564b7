import { Readable } from 'node:stream';
import type { SyncResponse } from '@tenon/domain';
import type { FastifyReply } from 'fastify';
import type { WrittenEntries } from './pullEntries';

export interface Page {
  head: SyncResponse;
  entries: WrittenEntries;
}

/** Shorter pieces compress worse, since each is compressed by itself. */
const pieceLength = 64 * 1_024;

function piecesOf({ head, entries }: Page): string[] {
  const pieces: string[] = [];
  let piece = JSON.stringify(head).slice(0, -1);
  for (const [list, booklets] of Object.entries(entries)) {
    for (const [index, records] of booklets.entries()) {
      if (piece.length > pieceLength) {
        pieces.push(piece);
        piece = '';
      }
      piece += `,${index === 0 ? `"${list}":[` : ''}${records}`;
    }
    piece += ']';
  }
  return [...pieces, `${piece}}`];
}

/** A long page goes in pieces, so that the phone unpacks one while the next is being compressed. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const pieces = piecesOf(page);
  return reply.type('application/json').send(pieces.length > 1 ? Readable.from(pieces) : pieces[0]);
}

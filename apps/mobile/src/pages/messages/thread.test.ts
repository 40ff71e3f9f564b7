import { expect, test } from 'vitest';
import { selectUnread } from '../../redux/unread';
import { threadOf } from './thread';

const message = (sequence, authorId, day = 1) => ({
  sequence,
  authorId,
  sentAt: `2026-03-0${day}T12:00:00.000Z`,
});

test('a message that arrives late keeps its place, and does not turn the days back', () => {
  const lines = threadOf([
    message(1, 'marc', 2),
    message(2, 'marc', 3),
    message(3, 'lea', 1),
    message(4, 'lea', 3),
  ]);
  expect(
    lines.map((line) => [line.message.sequence, line.reached?.slice(8, 10), line.followsSameAuthor]),
  ).toEqual([
    [4, '03', true],
    [3, '03', false],
    [2, '02', true],
    [1, undefined, false],
  ]);
});

test('a new phone counts as unread only what came after my last reply', () => {
  const messages = {
    booklet: [message(4, 'marc'), message(1, 'marc'), message(2, 'nadia'), message(3, 'lea')],
  };
  const session = { status: 'signedIn', user: { id: 'lea', role: 'apprentice' } };
  const unread = (messagesReadUpTo) =>
    selectUnread({ session, cache: { messages, users: [] }, notes: { messagesReadUpTo } }, 'booklet').map(
      ({ sequence }) => sequence,
    );

  expect(unread({})).toEqual([4]);
  // A reply written offline says nothing about what arrived before it.
  expect(unread({ booklet: 1 })).toEqual([2, 4]);
});

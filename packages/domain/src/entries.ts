import type { Message } from './records/messages';
import type { Author } from './records/people';
import type { Rating } from './records/skills';
import type { ChangeTo } from './wire/changes';

/** When, and in which order, a change reached the server. */
export interface Arrival {
  at: string;
  sequence: number;
}

/** A phone's time, capped at the time of arrival so that a wrong clock cannot stay "latest" for ever. */
function believedTime(claimed: string, arrival: Arrival): string {
  return new Date(Math.max(0, Math.min(Date.parse(claimed), Date.parse(arrival.at)))).toISOString();
}

export function ratingFrom(change: ChangeTo<'rating'>, author: Author, arrival: Arrival): Rating {
  const { enrollmentId, skillId, level, comment, activityId, ratedAt } = change.payload;
  return {
    id: change.recordId,
    enrollmentId,
    skillId,
    raterId: author.userId,
    raterRole: author.role,
    level,
    comment,
    activityId,
    ratedAt: believedTime(ratedAt, arrival),
    sequence: arrival.sequence,
  };
}

export function messageFrom(change: ChangeTo<'message'>, author: Author, arrival: Arrival): Message {
  const { enrollmentId, body, sentAt } = change.payload;
  return {
    id: change.recordId,
    enrollmentId,
    authorId: author.userId,
    body,
    sentAt: believedTime(sentAt, arrival),
    clientId: change.clientId,
    sequence: arrival.sequence,
  };
}

/** All that the sender of a change lacks in order to make this same record from it. */
export function arrivalOf(entry: Rating | Message): Arrival {
  return { at: 'ratedAt' in entry ? entry.ratedAt : entry.sentAt, sequence: entry.sequence };
}

/** In order of arrival, so that a message written offline is not buried among those already read. */
export function compareMessages(one: Message, other: Message): number {
  return one.sequence - other.sequence;
}

/** Oldest first, and the same on every device. */
export function compareRatings(one: Rating, other: Rating): number {
  return Date.parse(one.ratedAt) - Date.parse(other.ratedAt) || one.sequence - other.sequence;
}

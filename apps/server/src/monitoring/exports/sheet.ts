import type { Language } from '@tenon/domain';
import type { FastifyReply } from 'fastify';
import { findOwned } from '../../db/owned';
import { sendCsv, type CsvFile } from '../../http/csv';
import type { Services } from '../../services';
import { dayScope, type DayScope } from '../scope';
import { wordsIn, type Words } from './words';

export type Sheet = Omit<CsvFile, 'language'>;
export type Unpaged<Query> = Omit<Query, 'page' | 'pageSize'>;

export interface ExportScope extends DayScope {
  words: Words;
  /** An instant on the organization's clock, in a form that Excel reads as a date and time. */
  timeCell(instant: string): string;
}

/** Builds a sheet in the language asked for, or else in the admin's, and sends it under today's date. */
export async function sendSheet(
  services: Services,
  reply: FastifyReply,
  asked: { language?: Language },
  build: (scope: ExportScope) => Promise<Sheet>,
): Promise<FastifyReply> {
  const { orgId, userId } = reply.request.caller;
  const scope = await dayScope(services, orgId);
  const language = asked.language ?? (await findOwned(scope, 'users', userId)).language;
  // Swedish is the locale that writes YYYY-MM-DD HH:mm.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: scope.timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const timeCell = (instant: string): string => clock.format(new Date(instant));
  const { name, rows } = await build({ ...scope, words: wordsIn[language], timeCell });
  return sendCsv(reply, { name: `${scope.today} ${name}`, language, rows });
}

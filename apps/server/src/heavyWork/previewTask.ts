import type { CalendarChoices, ErrorCode, FrameworkChoices, RosterChoices } from '@tenon/domain';
import { planImport, type ImportChoices } from '../calendar/ics/plan';
import { previewCalendar } from '../calendar/ics/preview';
import { connectDatabase } from '../db/connect';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import { previewFramework } from '../imports/framework/preview';
import { previewRoster } from '../imports/roster/preview';
import { createLog } from '../log';

export type PreviewTask = { content: Uint8Array } & (
  | { kind: 'roster'; fields: RosterChoices }
  | { kind: 'framework'; fields: FrameworkChoices }
  | { kind: 'calendar'; fields: CalendarChoices }
  | { kind: 'calendarImport'; fields: ImportChoices }
);

/** An error loses its class and its fields between processes, so a refusal travels as plain data. */
export type PreviewOutcome = { json: Uint8Array } | { code: ErrorCode; message: string } | { error: unknown };

function preview(scope: OrgScope, { kind, content, fields }: PreviewTask): Promise<object> {
  const file = Buffer.from(content);
  switch (kind) {
    case 'roster':
      return previewRoster(scope, file, fields);
    case 'framework':
      return previewFramework(scope, file, fields);
    case 'calendar':
      return previewCalendar(scope, file, fields);
    case 'calendarImport':
      return planImport(scope, file, fields);
  }
}

const log = createLog('warn');

export default async function previewTask(task: PreviewTask & { orgId: string }): Promise<PreviewOutcome> {
  const { db, pool } = connectDatabase(process.env.DATABASE_URL!, log);
  try {
    return { json: Buffer.from(JSON.stringify(await preview({ db, orgId: task.orgId }, task))) };
  } catch (error) {
    return error instanceof Refusal ? { code: error.code, message: error.message } : { error };
  } finally {
    await pool.end();
  }
}

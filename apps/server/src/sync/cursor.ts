import { idSchema } from '@tenon/domain';
import { z } from 'zod';

const stampSchema = z.int().min(0);
/** A value of the organization's counter, and the random tag that it was given. */
const markSchema = z.object({ value: stampSchema, tag: idSchema });
export type Mark = z.infer<typeof markSchema>;

const positionSchema = z.object({ enrollmentId: idSchema, stamp: stampSchema });
export type Position = z.infer<typeof positionSchema>;

const cursorSchema = z.object({
  /** The phone holds everything up to here, or will once it has the remaining pages. */
  upTo: markSchema,
  paging: z.object({ since: stampSchema, after: positionSchema }).optional(),
  /** A later commit, whose records the phone holds from the reply to its own changes. */
  wrote: markSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** The latest commit that the phone has seen. A server that does not know it was restored from a backup. */
export function lastSeen({ upTo, wrote }: Cursor): Mark {
  return wrote ?? upTo;
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

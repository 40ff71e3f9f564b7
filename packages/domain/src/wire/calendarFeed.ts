import { z } from 'zod';
import { instantSchema } from '../records/fields';

/** The server keeps only a hash of the address, so `url` comes once, when the feed is made. */
export const calendarFeedSchema = z.object({ createdAt: instantSchema.nullable(), url: z.url().optional() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

import { z } from 'zod';
import { isTimeZone } from '../days';
import { limits } from '../limits';
import { storableText } from '../text';

/** Lower case, as PostgreSQL gives ids back, so that they compare as strings. */
export const idSchema = z.guid().toLowerCase();

export const daySchema = z.iso
  .date()
  .refine((day) => day >= '1900' && day < '2200', 'Expected a year from 1900 to 2199');

export const instantSchema = z.iso.datetime({ offset: true });

export function textSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(storableText).trim().max(maxLength);
}

export const nameSchema = textSchema(limits.nameLength).min(1);
export const labelSchema = textSchema(limits.labelLength).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const timeZoneSchema = z.string().refine(isTimeZone, 'Expected a time zone such as Europe/Paris');

export const languages = ['en', 'fr'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

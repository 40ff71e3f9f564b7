import { z } from 'zod';
import { idSchema, instantSchema, languageSchema } from '../records/fields';

export const recordRequestSchema = z.object({
  /** By default, the training that ended last. */
  enrollmentId: idSchema.optional(),
  /** By default, the apprentice's own. */
  language: languageSchema.optional(),
});
export type RecordRequest = z.infer<typeof recordRequestSchema>;

export const recordExportSchema = z.object({
  id: idSchema,
  enrollmentId: idSchema,
  fileId: idSchema,
  generatedAt: instantSchema,
});
export type RecordExport = z.infer<typeof recordExportSchema>;

export const issuedRecordSchema = recordExportSchema.extend({
  /** Gives the PDF to the apprentice's own bearer token, and to no other. */
  url: z.string(),
});

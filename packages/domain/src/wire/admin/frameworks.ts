import { z } from 'zod';
import { limits } from '../../limits';
import { idSchema, labelSchema, nameSchema } from '../../records/fields';
import { frameworkSchema } from '../../records/skills';
import { baseRevField, listQuerySchema, revField } from '../lists';

const skillInputSchema = z.object({ id: idSchema.optional(), label: labelSchema });
const blockInputSchema = z.object({
  id: idSchema.optional(),
  title: labelSchema,
  skills: z.array(skillInputSchema).default([]),
});

/** Blocks and skills come in their order. Each is known by its id, or else by its text. Those left out are archived. */
export const frameworkInputSchema = z.object({
  title: nameSchema,
  blocks: z
    .array(blockInputSchema)
    .max(limits.skillsPerFramework)
    .refine(
      (blocks) => blocks.flatMap(({ skills }) => skills).length <= limits.skillsPerFramework,
      `A framework holds at most ${limits.skillsPerFramework} skills`,
    ),
});
export type FrameworkInput = z.infer<typeof frameworkInputSchema>;

export const frameworkEditSchema = frameworkInputSchema.partial().extend(baseRevField);
export type FrameworkEdit = z.infer<typeof frameworkEditSchema>;

export const adminFrameworkSchema = frameworkSchema.extend(revField);
export type AdminFramework = z.infer<typeof adminFrameworkSchema>;

export const frameworkListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['title', 'skillCount', 'cohortCount']).default('title'),
});
export type FrameworkListQuery = z.infer<typeof frameworkListQuerySchema>;

export const frameworkSummarySchema = adminFrameworkSchema
  .omit({ blocks: true })
  .extend({ blockCount: z.int(), skillCount: z.int(), cohortCount: z.int() });
export type FrameworkSummary = z.infer<typeof frameworkSummarySchema>;

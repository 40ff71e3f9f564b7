import { z } from 'zod';
import { limits } from '../../limits';
import { idSchema, labelSchema, nameSchema } from '../../records/fields';

const skillInputSchema = z.object({ id: idSchema.optional(), label: labelSchema });
const blockInputSchema = z.object({
  id: idSchema.optional(),
  title: labelSchema,
  skills: z.array(skillInputSchema).default([]),
});

/** Blocks and skills come in their order. One with an id is kept, one without is new, and the rest are archived. */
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

import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { bookletRoleSchema } from './people';

export const skillSchema = z.object({
  id: idSchema,
  blockId: idSchema,
  label: z.string(),
  order: z.int(),
  /** Taken out of the framework. It stays so that its ratings keep a label, and it no longer counts. */
  archived: z.boolean(),
});
export type Skill = z.infer<typeof skillSchema>;

export const skillBlockSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  title: z.string(),
  order: z.int(),
  archived: z.boolean(),
  skills: z.array(skillSchema),
});
export type SkillBlock = z.infer<typeof skillBlockSchema>;

export const frameworkSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  title: z.string(),
  blocks: z.array(skillBlockSchema),
});
export type Framework = z.infer<typeof frameworkSchema>;

export const skillLevels = [0, 1, 2, 3, 4] as const;
export const skillLevelSchema = z.literal(skillLevels);
export type SkillLevel = z.infer<typeof skillLevelSchema>;

export const ratingSchema = z.object({
  id: idSchema,
  enrollmentId: idSchema,
  skillId: idSchema,
  raterId: idSchema,
  raterRole: bookletRoleSchema,
  level: skillLevelSchema,
  comment: z.string(),
  activityId: idSchema.nullable(),
  ratedAt: instantSchema,
  /** Rises in the order of arrival at the server, and settles equal times. */
  sequence: z.int(),
});
export type Rating = z.infer<typeof ratingSchema>;

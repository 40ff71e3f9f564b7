import { z } from 'zod';
import { limits } from '../../limits';
import { idSchema, instantSchema, labelSchema, nameSchema, textSchema } from '../../records/fields';
import { skillSchema } from '../../records/skills';
import {
  placeSchema,
  questionTypeSchema,
  respondentSchema,
  templateKindSchema,
  templateSchema,
  type QuestionType,
} from '../../records/templates';
import { baseRevField, listQuerySchema, revField } from '../lists';

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export function takesOptions(type: QuestionType): boolean {
  return type === 'single' || type === 'multi';
}

const questionInputSchema = z
  .object({
    // Answers are keyed by this id, so it cannot be a name that every object already has.
    id: textSchema(64)
      .min(1)
      .refine((id) => !(id in Object.prototype), 'This id is reserved'),
    type: questionTypeSchema,
    label: labelSchema,
    options: z
      .array(labelSchema)
      .max(limits.optionsPerQuestion)
      .refine(allDiffer, 'Two options are the same')
      .default([]),
    required: z.boolean().default(false),
    respondent: respondentSchema.default('apprentice'),
  })
  .refine(({ type, options }) => options.length > 0 || !takesOptions(type), {
    path: ['options'],
    message: 'A choice needs at least one option',
  });

const skillIdsSchema = z
  .array(idSchema)
  .max(limits.skillsPerFramework)
  .refine(allDiffer, 'A skill is linked twice');

export const templateInputSchema = z.object({
  title: nameSchema,
  kind: templateKindSchema,
  place: placeSchema,
  questions: z
    .array(questionInputSchema)
    .max(limits.questionsPerTemplate)
    .refine((questions) => allDiffer(questions.map(({ id }) => id)), 'Two questions have the same id'),
  skillIds: skillIdsSchema.default([]),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const templateEditSchema = templateInputSchema
  .extend({ skillIds: skillIdsSchema, archived: z.boolean(), ...baseRevField })
  .partial();
export type TemplateEdit = z.infer<typeof templateEditSchema>;

const linkedSkillSchema = skillSchema.pick({ id: true, label: true, archived: true });
export type LinkedSkill = z.infer<typeof linkedSkillSchema>;

export const adminTemplateSchema = templateSchema.extend({
  ...revField,
  archived: z.boolean(),
  skills: z.array(linkedSkillSchema),
});
export type AdminTemplate = z.infer<typeof adminTemplateSchema>;

/** The current version by default. */
export const templateQuerySchema = z.object({
  version: z.coerce.number().int().min(1).max(1_000_000).optional(),
});

export const templateListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['title', 'place', 'distributionCount', 'savedAt']).default('title'),
  archived: z.stringbool().optional(),
});
export type TemplateListQuery = z.infer<typeof templateListQuerySchema>;

export const templateVersionRowSchema = templateSchema.pick({ version: true, title: true }).extend({
  savedAt: instantSchema,
  questionCount: z.int(),
  distributionCount: z.int(),
});
export type TemplateVersionRow = z.infer<typeof templateVersionRowSchema>;

export const templateRowSchema = adminTemplateSchema
  .omit({ questions: true, skills: true })
  .extend(templateVersionRowSchema.shape);
export type TemplateRow = z.infer<typeof templateRowSchema>;

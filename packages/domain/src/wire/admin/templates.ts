import { z } from 'zod';
import { limits } from '../../limits';
import { idSchema, labelSchema, nameSchema, textSchema } from '../../records/fields';
import {
  placeSchema,
  questionTypeSchema,
  respondentSchema,
  templateKindSchema,
} from '../../records/templates';

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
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
  .refine(({ type, options }) => options.length > 0 || (type !== 'single' && type !== 'multi'), {
    path: ['options'],
    message: 'A choice needs at least one option',
  });

export const templateInputSchema = z.object({
  title: nameSchema,
  kind: templateKindSchema,
  place: placeSchema,
  questions: z
    .array(questionInputSchema)
    .max(limits.questionsPerTemplate)
    .refine((questions) => allDiffer(questions.map(({ id }) => id)), 'Two questions have the same id'),
  skillIds: z
    .array(idSchema)
    .max(limits.skillsPerFramework)
    .refine(allDiffer, 'A skill is linked twice')
    .default([]),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

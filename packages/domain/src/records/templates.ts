import { z } from 'zod';
import { idSchema } from './fields';

export const questionTypes = ['text', 'single', 'multi', 'scale', 'date', 'photo'] as const;
export const questionTypeSchema = z.enum(questionTypes);
export type QuestionType = z.infer<typeof questionTypeSchema>;

export const scaleSteps = [1, 2, 3, 4, 5] as const;

/** The supervisor is a tutor when the place is the company, and a referent when it is the center. */
export const respondents = ['apprentice', 'supervisor'] as const;
export const respondentSchema = z.enum(respondents);
export type Respondent = z.infer<typeof respondentSchema>;

export const places = ['company', 'center'] as const;
export const placeSchema = z.enum(places);
export type Place = z.infer<typeof placeSchema>;

export const templateKinds = ['integration', 'followUp', 'satisfaction', 'assessment', 'other'] as const;
export const templateKindSchema = z.enum(templateKinds);
export type TemplateKind = z.infer<typeof templateKindSchema>;

export const questionSchema = z.object({
  id: z.string(),
  type: questionTypeSchema,
  label: z.string(),
  options: z.array(z.string()),
  required: z.boolean(),
  respondent: respondentSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** One immutable version of a template. */
export const templateSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  title: z.string(),
  kind: templateKindSchema,
  place: placeSchema,
  questions: z.array(questionSchema),
  skillIds: z.array(idSchema),
  version: z.int(),
});
export type Template = z.infer<typeof templateSchema>;

export function templateKey(templateId: string, version: number): string {
  return `${templateId}@${version}`;
}

import { nanoid } from '@reduxjs/toolkit';
import {
  takesOptions,
  templateInputSchema,
  type AdminTemplate,
  type Question,
  type TemplateInput,
} from '@tenon/domain';
import { z } from 'zod';
import { newLine, withoutBlankEnd, type Line } from '../../../components/lines/lines';

/** It keeps its options whatever its type, so that trying another type loses nothing. */
export type QuestionDraft = Omit<Question, 'options'> & { options: Line[] };

export type TemplateDraft = Pick<AdminTemplate, 'title' | 'kind' | 'place' | 'skills'> & {
  questions: QuestionDraft[];
};

/** A blank question, or a copy of one. Its id stays the same through every later version. */
export function newQuestion(original?: QuestionDraft): QuestionDraft {
  return {
    type: 'text',
    label: '',
    options: [newLine()],
    required: false,
    respondent: 'apprentice',
    ...original,
    id: nanoid(8),
  };
}

export function blankDraft(): TemplateDraft {
  return { title: '', kind: 'followUp', place: 'company', skills: [], questions: [newQuestion()] };
}

export function draftOf({ title, kind, place, skills, questions }: AdminTemplate): TemplateDraft {
  return {
    title,
    kind,
    place,
    skills,
    questions: questions.map((question) => ({
      ...question,
      options: question.options.map((label, index) => ({ key: `${question.id}-${index}`, label })),
    })),
  };
}

export function inputOf({ skills, questions, ...heading }: TemplateDraft): TemplateInput {
  return {
    ...heading,
    skillIds: skills.map(({ id }) => id),
    questions: questions.map((question) => ({
      ...question,
      options: takesOptions(question.type) ? withoutBlankEnd(question.options).map(({ label }) => label) : [],
    })),
  };
}

export const draftSchema: z.ZodType<TemplateInput> = z.preprocess(inputOf, templateInputSchema);

import { mixed } from 'yup';
import { limits } from '../limits';
import type { Answer, AnswerEdits, Answers } from '../records/activities';
import { daySchema, idSchema } from '../records/fields';
import { scaleSteps, type Question, type Respondent, type Template } from '../records/templates';

export function isBlank(answer: Answer | null | undefined): boolean {
  if (typeof answer === 'string') return answer.trim() === '';
  return Array.isArray(answer) ? answer.length === 0 : answer == null;
}

export function sameAnswer(one: Answer | null | undefined, other: Answer | null | undefined): boolean {
  if (Array.isArray(one) && Array.isArray(other)) {
    return one.length === other.length && one.every((option) => other.includes(option));
  }
  return one === other || (isBlank(one) && isBlank(other));
}

/** Blank answers are left out, so a stored answer is never blank. */
export function withEdits(answers: Answers, edits: AnswerEdits): Answers {
  const entries = Object.entries({ ...answers, ...edits });
  return Object.fromEntries(entries.filter((entry): entry is [string, Answer] => !isBlank(entry[1])));
}

export function isTooLong(answer: Answer | null): boolean {
  return typeof answer === 'string' && answer.length > limits.textAnswerLength;
}

export function fitsQuestion(question: Question, answer: Answer): boolean {
  switch (question.type) {
    case 'text':
      return typeof answer === 'string';
    case 'single':
      return typeof answer === 'string' && question.options.includes(answer);
    case 'multi':
      return (
        Array.isArray(answer) &&
        new Set(answer).size === answer.length &&
        answer.every((option) => question.options.includes(option))
      );
    case 'scale':
      return scaleSteps.some((step) => step === answer);
    case 'date':
      return daySchema.safeParse(answer).success;
    case 'photo':
      return idSchema.safeParse(answer).success;
  }
}

const requiredAnswer = mixed<Answer>()
  .required()
  .test('answered', (answer) => !isBlank(answer));

/** The required questions of one side that are still blank, in the form's order. */
export function missingRequired(template: Template, side: Respondent, answers: Answers): Question[] {
  return template.questions.filter(
    ({ id, required, respondent }) =>
      required && respondent === side && !requiredAnswer.isValidSync(answers[id]),
  );
}

/** The ids of the files that these answers name. */
export function photoIdsIn(template: Template, answers: AnswerEdits): string[] {
  return template.questions.flatMap(({ id, type }) => {
    const answer = answers[id];
    return type === 'photo' && typeof answer === 'string' && !isBlank(answer) ? [answer] : [];
  });
}

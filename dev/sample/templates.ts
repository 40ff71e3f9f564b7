import { templateInputSchema, type Framework, type TemplateInput } from '@tenon/domain';
import type { z } from 'zod';
import type { Trade } from './trades';

type Draft = z.input<typeof templateInputSchema>;

const required = true;
const respondent = 'supervisor';

const integration: Draft = {
  title: 'Integration assessment',
  kind: 'integration',
  place: 'company',
  questions: [
    { id: 'day', type: 'date', label: 'When was your first day at the company?', required },
    { id: 'welcome', type: 'scale', label: 'How welcome did you feel?', required },
    {
      id: 'shown',
      type: 'multi',
      label: 'What were you shown?',
      options: ['The premises', 'The team', 'The safety rules', 'Your working hours'],
    },
    {
      id: 'contact',
      type: 'single',
      label: 'How often do you talk with your tutor?',
      options: ['Every day', 'Every week', 'Less often'],
      required,
    },
    { id: 'difficulty', type: 'text', label: 'Is anything difficult so far?' },
    { id: 'advice', type: 'text', label: 'First impressions', respondent },
  ],
};

function satisfaction(title: string): Draft {
  return {
    title,
    kind: 'satisfaction',
    place: 'center',
    questions: [
      { id: 'lessons', type: 'scale', label: 'How useful are the lessons for your work?', required },
      { id: 'company', type: 'scale', label: 'How happy are you at your company?', required },
      {
        id: 'recommend',
        type: 'single',
        label: 'Would you recommend this training?',
        options: ['Yes', 'Perhaps', 'No'],
        required,
      },
      { id: 'wish', type: 'text', label: 'What should we change first?' },
    ],
  };
}

function followUp(trade: Trade, number: number, skillIds: string[]): Draft {
  return {
    title: `${trade.name} follow-up ${number}`,
    kind: 'followUp',
    place: 'company',
    skillIds,
    questions: [
      { id: 'ease', type: 'scale', label: 'How at ease do you feel in the team?', required },
      { id: 'difficulty', type: 'text', label: 'What was hardest this month?', required },
      { id: 'tasks', type: 'multi', label: 'What did you work on?', options: trade.tasks },
      { id: 'photo', type: 'photo', label: 'A photo of your work' },
      { id: 'goal', type: 'text', label: 'Goal for next month' },
      {
        id: 'progress',
        type: 'single',
        label: 'How is the apprentice progressing?',
        options: ['As expected', 'Ahead of expectations', 'Needs more support'],
        respondent,
        required,
      },
      { id: 'advice', type: 'text', label: 'Advice for the coming weeks', respondent },
    ],
  };
}

function review(title: string, place: Draft['place'], skillIds: string[]): Draft {
  return {
    title,
    kind: 'assessment',
    place,
    skillIds,
    questions: [
      { id: 'day', type: 'date', label: 'When did the session take place?', required },
      { id: 'confidence', type: 'scale', label: 'How confident did you feel?', required },
      { id: 'goal', type: 'text', label: 'What do you want to practise next?', required },
      { id: 'advice', type: 'text', label: 'Observations', respondent },
    ],
  };
}

/** A year's forms, each with the day of the training on which it is due. */
export function yearOfForms(
  trade: Trade,
  { blocks }: Framework,
): { template: TemplateInput; dueOnDay: number }[] {
  const skillsOf = (block: number, from = 0): string[] =>
    blocks[block]!.skills.slice(from, from + 2).map(({ id }) => id);
  const safetyBlock = blocks.findIndex(({ title }) => /safety/i.test(title));
  const drafts = [
    integration,
    followUp(trade, 1, skillsOf(0)),
    followUp(trade, 2, skillsOf(0, 1)),
    review(trade.safetyTitle, 'center', skillsOf(safetyBlock)),
    review(`${trade.name} workshop review`, 'company', skillsOf(1)),
    satisfaction('Mid-year satisfaction'),
    followUp(trade, 3, skillsOf(1, 2)),
    satisfaction('End-of-year satisfaction'),
  ];
  return drafts.map((draft, index) => ({
    dueOnDay: trade.dueOnDays[index]!,
    template: templateInputSchema.parse(draft),
  }));
}

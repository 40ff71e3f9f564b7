import {
  templateInputSchema,
  type Language,
  type Place,
  type Question,
  type TemplateInput,
} from '@tenon/domain';
import { starterWords } from './starterWords';

export const starterKinds = ['integration', 'followUp', 'satisfaction'] as const;
type StarterKind = (typeof starterKinds)[number];

type Shapes = {
  [Kind in StarterKind]: {
    place: Place;
    questions: Record<keyof (typeof starterWords.en)[Kind]['questions'], Partial<Question>>;
  };
};

const shapes: Shapes = {
  integration: {
    place: 'company',
    questions: {
      firstDay: { type: 'date', required: true },
      welcome: { type: 'scale', required: true },
      shown: { type: 'multi' },
      tutorTime: { type: 'single', required: true },
      tasks: { type: 'text', required: true },
      obstacles: { type: 'multi' },
      workplace: { type: 'photo' },
      firstImpressions: { type: 'text', respondent: 'supervisor' },
    },
  },
  followUp: {
    place: 'company',
    questions: {
      mood: { type: 'scale', required: true },
      learned: { type: 'text', required: true },
      hardest: { type: 'text' },
      proud: { type: 'photo' },
      autonomy: { type: 'single', required: true, respondent: 'supervisor' },
      strengths: { type: 'multi', respondent: 'supervisor' },
      goal: { type: 'text', required: true, respondent: 'supervisor' },
      nextTalk: { type: 'date', respondent: 'supervisor' },
    },
  },
  satisfaction: {
    place: 'center',
    questions: {
      classes: { type: 'scale', required: true },
      company: { type: 'scale', required: true },
      support: { type: 'scale', required: true },
      pace: { type: 'single', required: true },
      improve: { type: 'multi' },
      recommend: { type: 'single', required: true },
      comments: { type: 'text' },
    },
  },
};

export function starterTemplate(kind: StarterKind, language: Language): TemplateInput {
  const words: { title: string; questions: Record<string, { label: string; options?: object }> } =
    starterWords[language][kind];
  const questions = Object.entries(shapes[kind].questions).map(([id, shape]) => {
    const { label, options = {} } = words.questions[id]!;
    return { id, label, options: Object.values(options), ...shape };
  });
  return templateInputSchema.parse({ title: words.title, kind, place: shapes[kind].place, questions });
}

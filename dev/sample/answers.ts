import type { Faker } from '@faker-js/faker';
import type { Answer, Answers, Day, Question, Respondent, Template } from '@tenon/domain';
import type { Trade } from './trades';

const wishes = [
  'More practical sessions, in smaller groups.',
  'Get the timetable earlier, so that I can book my train.',
  'Nothing for now. The trainers take time with us.',
  'A mock exam before the spring.',
];

interface Occasion {
  random: Faker;
  trade: Trade;
  day: Day;
  photoId: string;
}

function answerTo({ id, type, options }: Question, { random, trade, day, photoId }: Occasion): Answer {
  const { arrayElement, arrayElements } = random.helpers;
  const texts: Record<string, string[]> = {
    difficulty: trade.difficulties,
    goal: trade.goals,
    advice: trade.advice,
  };
  switch (type) {
    case 'text':
      return arrayElement(texts[id] ?? wishes);
    case 'single':
      return arrayElement([options[0]!, options[0]!, ...options]);
    case 'multi':
      return arrayElements(options, { min: 2, max: 4 }).sort(
        (one, other) => options.indexOf(one) - options.indexOf(other),
      );
    case 'scale':
      return arrayElement([2, 3, 4, 4, 4, 5, 5]);
    case 'date':
      return day;
    case 'photo':
      return photoId;
  }
}

export function sampleAnswers({ questions }: Template, side: Respondent, occasion: Occasion): Answers {
  const own = questions.filter(({ respondent }) => respondent === side);
  return Object.fromEntries(own.map((question) => [question.id, answerTo(question, occasion)]));
}

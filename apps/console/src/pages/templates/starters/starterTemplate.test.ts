import { awaitedSides, canReadAnswers, languages } from '@tenon/domain';
import { expect, test } from 'vitest';
import { starterTemplate } from './starterTemplate';

test.each(languages)('the starter templates ask the right people (%s)', (language) => {
  const awaited = (kind) => awaitedSides({ state: 'todo', handedIn: [] }, starterTemplate(kind, language));
  expect(awaited('integration')).toEqual(['apprentice']);
  expect(awaited('followUp')).toEqual(['apprentice', 'supervisor']);
  expect(canReadAnswers('tutor', starterTemplate('satisfaction', language))).toBe(false);
});

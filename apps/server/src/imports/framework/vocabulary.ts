import { importProblem, type FrameworkField } from '@tenon/domain';
import { bestOf, columnName, mostly, wordsOf } from '../table/cells';
import type { Column, Mapping, Vocabulary } from '../table/sheet';
import { isBlockHeading, looseMeaningOf, meaningOf, type Meaning } from './words';

function rate(cells: string[]): number {
  const fields = new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? []));
  const listsPeople = !fields.has('skill') && cells.some((cell) => /mail\b|courriel/i.test(cell));
  if (listsPeople || cells.some(isBlockHeading)) return 0;
  return (
    fields.size + (fields.has('block') ? 4 : 0) + (fields.has('skill') ? 5 : 0) + (fields.size > 1 ? 5 : 0)
  );
}

type Guess = Column & Partial<Meaning>;

const looksLikeCode = (value: string): boolean =>
  /^([a-z.-]{0,10}|[a-z]{1,3} |block? )\d[\w.-]{0,15}$/i.test(value);

const holdsText = (column?: Column): boolean => Boolean(column?.values[0] && !mostly(column, looksLikeCode));
const variety = ({ values }: Column): number => new Set(values).size;

function choose(guesses: Guess[]): Partial<Record<FrameworkField, Guess>> {
  const surest = (field: Meaning['field'], but?: Guess): Guess | undefined =>
    bestOf(
      guesses.filter((guess) => guess.field === field && guess !== but),
      (guess) => guess.sureness! + (holdsText(guess) ? 10 : 0),
    );
  const [id, parentId, text] = [surest('id'), surest('parentId'), surest('text')];
  let [block, blockCode, skill] = [surest('block'), surest('blockCode'), surest('skill')];
  if (id && parentId && !block)
    return { id, parentId, skill: skill ?? text, isFramework: surest('isFramework') };

  block ??= parentId;
  // Of "Skill" and "Sub-skill", or "Skill" and "Task", the one that repeats is the block.
  const finer = surest('skill', skill);
  if (!block && !blockCode && skill && finer && finer.sureness! < 4 && variety(skill) < variety(finer)) {
    [block, skill] = [skill, finer];
  }
  // Under "Block" or "Skill" there may be only codes, with the words in a column of titles.
  if (block?.values[0] && !holdsText(block) && text) [blockCode, block] = [block, undefined];
  // Beside block codes that never repeat, a title is the block's own.
  const titlesBlocks = !block && blockCode && text && variety(blockCode) >= text.values.length;
  if (!holdsText(skill) && holdsText(text) && !titlesBlocks) skill = text;
  const title = surest('text', skill);
  if (!block && title?.sureness && blockCode) block = title;
  // The only other column of text beside the blocks can only be their skills.
  const [unnamed, another] = guesses.filter((guess) => !guess.field && holdsText(guess));
  if (block && !skill && unnamed && !another && variety(block) < variety(unnamed)) {
    skill = unnamed;
  }
  return { block, blockCode, skill, id: (block ?? blockCode) ? undefined : id };
}

/** With no header, one column is the skills, and two are blocks and skills. */
function chooseByPosition(guesses: Guess[]): Partial<Record<FrameworkField, Guess>> {
  const filled = guesses.filter(({ values }) => values[0]);
  const isRoster = filled.some(({ values }) => values.some((value) => /^\S+@\S+$/.test(value)));
  return filled.length > 2 || isRoster ? {} : { skill: filled.at(-1), block: filled.at(-2) };
}

function map(columns: Column[]): Mapping<FrameworkField> {
  const guesses = columns.map((column): Guess => ({ ...column, ...meaningOf(column.header) }));
  for (const guess of guesses.filter((one) => !one.field && holdsText(one))) {
    const loose = looseMeaningOf(guess.header);
    if (guesses.every(({ field }) => field !== loose?.field)) Object.assign(guess, loose);
  }
  const chosen = columns.some(({ header }) => header) ? choose(guesses) : chooseByPosition(guesses);
  const withoutNumber = (guess?: Guess): string => wordsOf(guess?.header.replace(/\d/g, '') ?? '');
  const fields = guesses.map((guess) => {
    // "Skill 1", "Skill 2" and so on.
    if (guess.field === 'skill' && withoutNumber(guess) === withoutNumber(chosen.skill)) return 'skill';
    return (Object.keys(chosen) as FrameworkField[]).find((field) => chosen[field] === guess) ?? null;
  });
  const problems = guesses.flatMap((guess, index) => {
    const rival = (guess.field === 'block' || guess.field === 'skill') && chosen[guess.field];
    if (fields[index] || !rival || !guess.values[0] || mostly(guess, looksLikeCode)) return [];
    return importProblem('second_column', undefined, {
      column: columnName(guess.header, index),
      value: rival.header,
    });
  });
  return { fields, problems };
}

export const frameworkVocabulary: Vocabulary<FrameworkField> = {
  knows: (header) => meaningOf(header) !== undefined,
  rate,
  convincing: 6,
  map,
};

import { importProblem, type FrameworkField } from '@tenon/domain';
import { anyWord, bestOf, columnName, mostly, parseHeader, wordsOf } from '../table/cells';
import type { Column, Mapping, Vocabulary } from '../table/sheet';

const headerWords = {
  isFramework: anyWord('is framework|est (un |le )?referentiel( de competences)?'),
  parent: anyWord('parente?'),
  block: anyWord('block?s?|work ?process(es)?|job functions?'),
  family: anyWord(
    'domaine?s?|unite?s?|ue|modules?|categor(y|ies?)|themes?|thematique|sections?|areas?|groupe?s?',
    'famille|family|poles?|dut(y|ies)|activit(y|ies|es?)( types?)?|ccp',
  ),
  ability: anyWord(
    '(sous|sub) ?(skills?|competenc(es?|y|ies))',
    'savoirs? faire|capacites?|taches?|tasks?|objecti(f|ve)s?|(learning )?outcomes?|abilit(y|ies)',
  ),
  skill: anyWord('skills?|competenc(es?|y|ies)'),
  code: anyWord('codes?|numero|num|number|no|n|id(number)?|identifiant|identification|ref|reference'),
  description: anyWord('description|descriptif|details?'),
  label: anyWord(
    'titles?|titres?|libelles?|intitules?|labels?|(short ?)?names?|noms?( abrege| court)?|enonce',
  ),
  filler: anyWord(
    '\\d+|s|de|du|des|d|l|la|le|of|the|liste?|required|obligatoire',
    '(professionnelle|visee|attestee|associee|evaluee)s?',
  ),
};

/** `text` is a title or a description that doesn't say of what. Of two columns, the surer one is read. */
interface Meaning {
  field: FrameworkField | 'text';
  sureness: number;
}

/** "Bloc 2 : Vendre" or "BC01 – Bake": a block's heading, wherever it stands. */
export function isBlockHeading(text: string): boolean {
  return /^(block?|bc|unite?|module|domaine?|pole|ccp)( de competences)?( no?)? (\d+|[ivx]+)\b/.test(
    wordsOf(text),
  );
}

function meaningOf(header: string): Meaning | undefined {
  const { has, unknown } = parseHeader(header, headerWords);
  if (unknown) return undefined;
  const ofBlock = has.has('block') || has.has('family');
  const sureness = (exact: boolean): number => (exact ? 4 : 2) + (has.has('description') ? 0 : 1);
  if (has.has('isFramework')) return { field: 'isFramework', sureness: 1 };
  if (has.has('parent')) return { field: 'parentId', sureness: 1 };
  if (has.has('code')) return { field: ofBlock ? 'blockCode' : 'id', sureness: 1 };
  if (ofBlock) return { field: 'block', sureness: sureness(has.has('block')) };
  if (has.has('skill') || has.has('ability')) return { field: 'skill', sureness: sureness(has.has('skill')) };
  if (has.has('label') || has.has('description'))
    return { field: 'text', sureness: has.has('label') ? 1 : 0 };
  return undefined;
}

function rate(cells: string[]): number {
  if (cells.some((cell) => isBlockHeading(cell) || /mail\b|courriel/i.test(cell))) return 0;
  const fields = new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? []));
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
  return { block, blockCode, skill };
}

/** With no header, one column is the skills, and two are blocks and skills. */
function chooseByPosition(guesses: Guess[]): Partial<Record<FrameworkField, Guess>> {
  const filled = guesses.filter(({ values }) => values[0]);
  const isRoster = filled.some((guess) => mostly(guess, (value) => /\w@\w/.test(value)));
  return filled.length > 2 || isRoster ? {} : { skill: filled.at(-1), block: filled.at(-2) };
}

function map(columns: Column[]): Mapping<FrameworkField> {
  const guesses = columns.map((column): Guess => ({ ...column, ...meaningOf(column.header) }));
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

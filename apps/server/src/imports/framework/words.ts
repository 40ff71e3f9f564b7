import type { FrameworkField } from '@tenon/domain';
import { anyWord, parseHeader, wordsOf } from '../table/cells';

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
export interface Meaning {
  field: FrameworkField | 'text';
  sureness: number;
}

/** "Bloc 2 : Vendre" or "BC01 – Bake": a block's heading, wherever it stands. */
export function isBlockHeading(text: string): boolean {
  return /^(block?|bc|unite?|module|domaine?|pole|ccp)( de competences)?( no?)? (\d+|[ivx]+)\b/.test(
    wordsOf(text),
  );
}

export function meaningOf(header: string): Meaning | undefined {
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

/** "Skills to master" will do where no column is plainly the skills. "Skill level" will not. */
export function looseMeaningOf(header: string): Meaning | undefined {
  const { has, unknown } = parseHeader(header, headerWords);
  if (/\b(order|ordre|level|niveau|hours|heures|option|type|critere?s?|criteria)\b/.test(unknown))
    return undefined;
  if (has.has('block') || has.has('family')) return { field: 'block', sureness: 1 };
  return has.has('skill') || has.has('ability') ? { field: 'skill', sureness: 1 } : undefined;
}

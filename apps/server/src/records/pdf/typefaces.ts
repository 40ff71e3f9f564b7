import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import memoize from 'memoize';
import { fontFile, type FontFace } from '../../fonts';

/** For what Inter lacks. A family is opened only for letters that it may have, since some weigh 10 MB. */
const otherFamilies = Object.entries({
  'Noto Emoji': /\p{Emoji}/u,
  'Noto Sans Arabic': /\p{scx=Arabic}/u,
  'Noto Sans Armenian': /\p{scx=Armenian}/u,
  'Noto Sans Bengali': /\p{scx=Bengali}/u,
  'Noto Sans Devanagari': /\p{scx=Devanagari}/u,
  'Noto Sans Ethiopic': /\p{scx=Ethiopic}/u,
  'Noto Sans Georgian': /\p{scx=Georgian}/u,
  'Noto Sans Hebrew': /\p{scx=Hebrew}/u,
  'Noto Sans Tamil': /\p{scx=Tamil}/u,
  'Noto Sans Thai': /\p{scx=Thai}/u,
  // It also has kana, traditional characters and most kanji, so that a name is seldom set in two families.
  'Noto Sans SC': /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Common}\p{sc=Latin}]/u,
  'Noto Sans JP': /\p{sc=Han}/u,
  'Noto Sans KR': /[\p{sc=Hangul}\p{sc=Han}]/u,
});

const fontOf = memoize(
  (family: string, face: FontFace) => create(readFileSync(fontFile(family, face))) as Font,
  {
    cacheKey: ([family, face]) => family + face,
  },
);

export function inter(face: FontFace): Font {
  return fontOf('Inter', face);
}

export function canPrint(font: Font, text: string): boolean {
  return [...text].every(
    (letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)!) || /\p{DI}/u.test(letter),
  );
}

export function fontFor(grapheme: string, face: FontFace): Font {
  if (canPrint(inter(face), grapheme)) return inter(face);
  // One bold is enough.
  const nearest = face === '400Regular' ? face : '600SemiBold';
  const found = otherFamilies.find(
    ([family, letters]) => letters.test(grapheme) && canPrint(fontOf(family, nearest), grapheme),
  );
  return found ? fontOf(found[0], nearest) : inter(face);
}

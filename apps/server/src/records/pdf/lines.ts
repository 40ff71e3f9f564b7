// PDFKit wraps text in one font and one direction only, and a name may need several of each.
import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import type { FontFace } from '../../fonts';
import { canPrint, fontFor, inter } from './typefaces';

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

type Direction = 'ltr' | 'rtl';

/** A stretch of a line that PDFKit draws in one go. */
export interface Run {
  font: Font;
  text: string;
}

export function directionOf(text: string): Direction {
  return /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(text) ? 'rtl' : 'ltr';
}

/** A line's runs, from left to right. */
export function runsOf(line: string, face: FontFace, direction?: Direction): Run[] {
  if (canPrint(inter(face), line.replace(/[ -~]+/g, ''))) return [{ font: inter(face), text: line }];

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runsByStart = new Map<number, Run & { level: number }>();
  let run: (Run & { level: number }) | undefined;
  for (const { segment, index } of graphemes.segment(line)) {
    const font = fontFor(segment, face);
    const level = embedding.levels[index]!;
    const leftward = level % 2 === 1;
    const text = (leftward && bidi.getMirroredCharacter(segment)) || segment;
    // PDFKit orders a run by its script. What goes against its script, as Arabic digits do, is placed piece by piece.
    const followsItsScript = leftward === (directionOf(segment) === 'rtl');
    if (run?.font === font && run.level === level && followsItsScript) run.text += text;
    else runsByStart.set(index, (run = { font, level, text }));
  }
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => runsByStart.get(index) ?? []);
}

export function wrap(text: string, width: number, widthOf: (text: string) => number): string[] {
  const words = [...new LineBreaker(text)].flatMap(({ substring: word }) =>
    widthOf(word) > width ? Array.from(graphemes.segment(word), ({ segment }) => segment) : word,
  );
  const lines: string[] = [];
  let room = -1;
  for (const word of words) {
    if (widthOf(word) > room) {
      lines.push('');
      room = width;
    }
    lines[lines.length - 1] += word;
    room -= widthOf(word);
  }
  return lines;
}

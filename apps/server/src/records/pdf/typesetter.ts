import { colors } from '@tenon/brand';
import memoize from 'memoize';
import type { FontFace } from '../../fonts';
import { directionOf, runsOf, wrap, type Run } from './lines';

const lineGap = 1.5;
/** Inter's, as shares of its size. Other typefaces sit on the same lines. */
const [ascent, lineHeight] = [0.969, 1.21];
const indents = { left: 0, center: 0.5, right: 1 };

const styles = {
  name: { face: '700Bold', size: 28, color: colors.text },
  figure: { face: '700Bold', size: 17, color: colors.text },
  heading: { face: '700Bold', size: 14, color: colors.text },
  lead: { face: '400Regular', size: 10.5, color: colors.secondaryText },
  strong: { face: '600SemiBold', size: 10, color: colors.text },
  body: { face: '400Regular', size: 9.5, color: colors.text },
  label: { face: '600SemiBold', size: 8, color: colors.secondaryText },
  note: { face: '400Regular', size: 7.5, color: colors.secondaryText },
} satisfies Record<string, { face: FontFace; size: number; color: string }>;

type Style = keyof typeof styles;

/** A text, and the column that it wraps in. */
export interface Paragraph {
  text: string;
  style: Style;
  x: number;
  width: number;
  color?: string;
  align?: keyof typeof indents;
  maxLines?: number;
}

/** Something measured before it is drawn, so that a page never breaks inside it. */
export interface Piece {
  height: number;
  draw(y: number): void;
}

export function typesetterFor(pdf: PDFKit.PDFDocument): (paragraph: Paragraph) => Piece {
  const widthOf = (runs: Run[], size: number): number =>
    runs.reduce((sum, { font, text }) => sum + pdf.font(font, size).widthOfString(text), 0);

  // A long record is the same few words, names and dates over and over.
  const rulerFor = memoize((style: Style) =>
    memoize((word: string) => widthOf(runsOf(word, styles[style].face), styles[style].size)),
  );
  const linesOf = memoize(
    (text: string, style: Style, width: number, maxLines: number): Run[][] => {
      const lines = wrap(text.normalize().replace(/[\t\n\r ]+/g, ' '), width, rulerFor(style));
      if (lines.splice(maxLines).length > 0) lines[maxLines - 1] += '…';
      return lines.map((line) => runsOf(line.trimEnd(), styles[style].face, directionOf(text)));
    },
    { cacheKey: (given) => given.join() },
  );

  return ({ text, style, x, width, color = styles[style].color, align = 'left', maxLines = Infinity }) => {
    const { size } = styles[style];
    const leading = size * lineHeight + lineGap;
    const lines = linesOf(text, style, width, maxLines);
    return {
      height: lines.length * leading,
      draw(y) {
        pdf.fillColor(color);
        lines.forEach((runs, index) => {
          const baseline = y + size * ascent + index * leading;
          pdf.x = x + (indents[align] && indents[align] * (width - widthOf(runs, size)));
          for (const run of runs) {
            pdf
              .font(run.font, size)
              .text(run.text, pdf.x, baseline, { lineBreak: false, baseline: 'alphabetic' });
          }
        });
      },
    };
  };
}

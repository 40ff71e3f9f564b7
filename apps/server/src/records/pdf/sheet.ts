import { colors } from '@tenon/brand';
import { fontFaces, fontFile, type FontFace } from '../../html/fonts';

/** An A4 page, in points. */
export const page = { width: 595.28, height: 841.89, left: 48, top: 52, bottom: 776, inner: 499.28 } as const;

const lineGap = 1.5;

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

/** A run of text, and the column that it wraps in. */
export interface Text {
  text: string;
  style: keyof typeof styles;
  x?: number;
  width?: number;
  color?: string;
  align?: 'center' | 'right';
  maxLines?: number;
}

/** Something measured before it is drawn, so that a page never breaks inside it. */
export interface Piece {
  height: number;
  draw(y: number): void;
}

/** A document being filled from top to bottom. `y` is where the next part goes. */
export class Sheet {
  y: number = page.top;

  constructor(readonly pdf: PDFKit.PDFDocument) {
    // The fonts built into PDF readers silently drop most letters beyond Western European ones.
    for (const face of fontFaces) pdf.registerFont(face, fontFile(face));
  }

  heightOf(text: Text): number {
    const [line, { height, ...options }] = this.prepare(text);
    return Math.min(height, this.pdf.heightOfString(line, options));
  }

  /** Returns where the text ends. */
  write(text: Text, y: number): number {
    const [line, options] = this.prepare(text);
    this.pdf.fillColor(text.color ?? styles[text.style].color);
    return this.pdf.text(line, text.x ?? page.left, y, options).y;
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= page.bottom) return false;
    this.pdf.addPage();
    this.y = page.top;
    return true;
  }

  /** Keeps `room` free below the heading, so that it never ends a page. */
  heading(text: string, room: number): void {
    this.y += 24;
    this.makeRoom(26 + room);
    this.y = this.write({ text, style: 'heading' }, this.y) + 7;
  }

  rule(y: number): void {
    this.pdf.rect(page.left, y, page.inner, 0.6).fill(colors.hairline);
  }

  /** Texts, one under the other. */
  stack(...texts: Text[]): Piece {
    return {
      height: texts.reduce((height, text) => height + this.heightOf(text), 0),
      draw: (y) => texts.reduce((top, text) => this.write(text, top), y),
    };
  }

  private prepare({ text, style, width = page.inner, align, maxLines = Infinity }: Text) {
    const { face, size } = styles[style];
    const height = maxLines * (this.pdf.font(face, size).currentLineHeight(true) + lineGap);
    const options = { width, height, align, lineGap, ellipsis: true };
    return [text.normalize().replace(/[\t\n\r ]+/g, ' '), options] as const;
  }
}

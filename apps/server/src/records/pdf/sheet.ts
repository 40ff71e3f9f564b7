import { colors } from '@tenon/brand';
import { typesetterFor, type Paragraph, type Piece } from './typesetter';

/** An A4 page, in points. */
export const page = { width: 595.28, height: 841.89, left: 48, top: 52, bottom: 776, inner: 499.28 } as const;

/** Across the page, unless it names a column. */
export type Text = Pick<Paragraph, 'text' | 'style'> & Partial<Paragraph>;

type Drawing = (pdf: PDFKit.PDFDocument) => unknown;

/**
 * A document being filled from top to bottom. `y` is where the next part goes. Nothing is drawn until the pages
 * can be numbered, since PDFKit holds half a megabyte for each one that is kept open.
 */
export class Sheet {
  y: number = page.top;
  private drawings: Drawing[] = [];
  private readonly pages = [this.drawings];
  private readonly typeset: (paragraph: Paragraph) => Piece;

  constructor(private readonly pdf: PDFKit.PDFDocument) {
    this.typeset = typesetterFor(pdf);
  }

  draw(drawing: Drawing): void {
    this.drawings.push(drawing);
  }

  /** Texts, one under the other. */
  stack(...texts: Text[]): Piece {
    const pieces = texts.map((text) => this.typeset({ x: page.left, width: page.inner, ...text }));
    return {
      height: pieces.reduce((sum, { height }) => sum + height, 0),
      draw: (y) =>
        this.draw(() => {
          for (const piece of pieces) {
            piece.draw(y);
            y += piece.height;
          }
        }),
    };
  }

  heightOf(text: Text): number {
    return this.stack(text).height;
  }

  /** Returns where the text ends. */
  write(text: Text, y: number): number {
    const piece = this.stack(text);
    piece.draw(y);
    return y + piece.height;
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= page.bottom) return false;
    this.drawings = [];
    this.pages.push(this.drawings);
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
    this.draw((pdf) => pdf.rect(page.left, y, page.inner, 0.6).fill(colors.hairline));
  }

  print(addFooter: (number: number, count: number) => void): void {
    this.pages.forEach((drawings, index) => {
      this.drawings = drawings;
      addFooter(index + 1, this.pages.length);
      this.pdf.addPage();
      for (const drawing of drawings.splice(0)) drawing(this.pdf);
    });
    this.pdf.end();
  }
}

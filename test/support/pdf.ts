import { extractText } from 'unpdf';

/** The text of each page, with its line breaks as spaces. */
export async function pagesOf(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

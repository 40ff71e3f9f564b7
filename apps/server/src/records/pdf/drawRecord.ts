import { buffer } from 'node:stream/consumers';
import type { Language } from '@tenon/domain';
import PdfDocument from 'pdfkit';
import type { RecordContents } from '../contents';
import { drawFacts, drawLetterhead, drawScale, drawStatement, drawTotals } from './opening';
import { drawActivities, drawSkills } from './sections';
import { page, Sheet } from './sheet';
import { wordingOf } from './wording';

export function drawRecord(contents: RecordContents, language: Language): Promise<Buffer> {
  const say = wordingOf(contents, language);
  const title = `${say.title} · ${say.nameOf(contents.training.apprenticeId)}`;
  const pdf = new PdfDocument({
    size: [page.width, page.height],
    margin: 0,
    autoFirstPage: false,
    lang: say.locale,
    displayTitle: true,
    info: { Title: title, Author: contents.organization.name, Creator: 'Tenon' },
  });
  const sheet = new Sheet(pdf);

  drawLetterhead(sheet, contents, say);
  drawStatement(sheet, contents, say);
  drawFacts(sheet, contents, say);
  drawTotals(sheet, contents, say);
  drawScale(sheet, say);
  drawSkills(sheet, contents, say);
  drawActivities(sheet, contents, say);
  sheet.print((number, count) => {
    sheet.rule(page.bottom + 14);
    sheet.write({ text: title, style: 'note', width: 410, maxLines: 1 }, page.bottom + 22);
    sheet.write({ text: say.page(number, count), style: 'note', align: 'right' }, page.bottom + 22);
  });
  return buffer(pdf);
}

import { buffer } from 'node:stream/consumers';
import { logoSvg } from '@tenon/brand';
import type { Language } from '@tenon/domain';
import sharp from 'sharp';
import type { RecordContents } from '../contents';
import { drawFacts, drawLetterhead, drawScale, drawStatement, drawTotals } from './opening';
import { drawActivities, drawSkills } from './sections';
import { page, Sheet } from './sheet';
import { wordingOf, type Wording } from './wording';

function drawFooters(sheet: Sheet, title: string, say: Wording): void {
  const { count } = sheet.pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    sheet.pdf.switchToPage(index);
    sheet.rule(page.bottom + 14);
    sheet.write({ text: title, style: 'note', width: 410, maxLines: 1 }, page.bottom + 22);
    sheet.write({ text: say.page(index + 1, count), style: 'note', align: 'right' }, page.bottom + 22);
  }
}

export async function drawRecord(contents: RecordContents, language: Language): Promise<Buffer> {
  // Loaded on demand: it is large, and a record is asked for once in a training.
  const { default: PdfDocument } = await import('pdfkit');
  const logo = await sharp(Buffer.from(logoSvg)).resize(320).png().toBuffer();
  const say = wordingOf(contents, language);
  const title = `${say.title} · ${say.nameOf(contents.training.apprenticeId)}`;
  const pdf = new PdfDocument({
    size: [page.width, page.height],
    margin: 0,
    bufferPages: true,
    lang: say.locale,
    displayTitle: true,
    info: { Title: title, Author: contents.organization.name, Creator: 'Tenon' },
  });
  const sheet = new Sheet(pdf);

  drawLetterhead(sheet, contents, say, logo);
  drawStatement(sheet, contents, say);
  drawFacts(sheet, contents, say);
  drawTotals(sheet, contents, say);
  drawScale(sheet, say);
  await drawSkills(sheet, contents, say);
  await drawActivities(sheet, contents, say);
  drawFooters(sheet, title, say);
  pdf.end();
  return buffer(pdf);
}

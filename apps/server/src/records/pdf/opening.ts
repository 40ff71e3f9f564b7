import { colors, tones } from '@tenon/brand';
import { acquiredLevel, completionOf, skillProgressOf, trainingEnd } from '@tenon/domain';
import type { RecordContents } from '../contents';
import { drawLevel, drawLogo, drawRing, drawTick } from './marks';
import { page, type Sheet, type Text } from './sheet';
import type { Wording } from './wording';

export function drawLetterhead(sheet: Sheet, contents: RecordContents, say: Wording): void {
  const { name, contactEmail, contactPhone } = contents.organization;
  const column = { x: page.left + 52, width: 310 };
  const title: Text = { ...column, text: name, style: 'heading' };
  const contact: Text = {
    ...column,
    text: [contactEmail, contactPhone].filter(Boolean).join(' · '),
    style: 'note',
  };
  const top = page.top + Math.max(0, (42 - sheet.heightOf(title) - sheet.heightOf(contact)) / 2);

  sheet.draw((pdf) => {
    pdf.rect(0, 0, page.width, 12).fill(colors.timber);
    pdf.rect(page.left, 0, 40, 12).fill(colors.accentBright);
    drawLogo(pdf, page.left, page.top, 40);
  });
  const issued = say.issuedOn(say.longDay(contents.issuedOn));
  sheet.write({ text: issued, style: 'label', align: 'right' }, page.top + 15);
  sheet.y = Math.max(page.top + 40, sheet.write(contact, sheet.write(title, top))) + 36;
}

export function drawStatement(sheet: Sheet, { training }: RecordContents, say: Wording): void {
  const [start, end] = [say.longDay(training.startDate), say.longDay(trainingEnd(training, training))];
  sheet.y = sheet.write({ text: say.title, style: 'heading', color: colors.accent }, sheet.y);
  sheet.y = sheet.write({ text: say.nameOf(training.apprenticeId), style: 'name' }, sheet.y) + 6;
  sheet.y = sheet.write({ text: say.statement(training.name, start, end), style: 'lead' }, sheet.y) + 16;
  sheet.rule(sheet.y);
  sheet.y += 16;
}

export function drawFacts(sheet: Sheet, { training, frameworkTitle }: RecordContents, say: Wording): void {
  const facts = [
    { label: say.facts.cohort, text: training.name },
    {
      label: say.facts.dates,
      text: `${say.shortDay(training.startDate)} – ${say.shortDay(training.endDate)}`,
    },
    { label: say.facts.framework, text: frameworkTitle },
    { label: say.facts.company, text: training.company },
    { label: say.roles.tutor, text: training.tutorIds.map(say.nameOf).join(', ') },
    { label: say.roles.referent, text: training.referentIds.map(say.nameOf).join(', ') },
    { label: say.endedEarly, text: training.endedOn ? say.shortDay(training.endedOn) : '' },
  ].filter(({ text }) => text);

  while (facts.length > 0) {
    const cells = facts.splice(0, 3).map(({ label, text }, index) => {
      const column = { x: page.left + index * 170, width: 159, maxLines: 40 };
      return sheet.stack({ ...column, text: label, style: 'label' }, { ...column, text, style: 'strong' });
    });
    const height = Math.max(...cells.map((cell) => cell.height));
    sheet.makeRoom(height);
    cells.forEach((cell) => cell.draw(sheet.y));
    sheet.y += height + 12;
  }
}

export function drawTotals(sheet: Sheet, { blocks, latest, activities }: RecordContents, say: Wording): void {
  const [width, height] = [(page.inner - 12) / 2, 76];
  const totals = [
    { label: say.skillsAcquired, tone: tones.done, ...skillProgressOf(blocks, latest) },
    { label: say.activitiesValidated, tone: tones.accent, ...completionOf(activities) },
  ];
  sheet.y += 6;
  sheet.makeRoom(height);
  const { y } = sheet;
  totals.forEach(({ label, tone, done, total, percent }, index) => {
    const x = page.left + index * (width + 12);
    sheet.draw((pdf) => pdf.roundedRect(x, y, width, height, 12).fill(tone.ground));
    sheet.draw((pdf) => drawRing(pdf, x + 41, y + height / 2, percent, tone.ink));
    sheet.write(
      { text: say.percent(percent), style: 'strong', x: x + 19, width: 44, align: 'center' },
      y + 32,
    );
    sheet.write({ text: say.share(done, total), style: 'figure', x: x + 80, width: 155 }, y + 20);
    sheet.write({ text: label, style: 'strong', color: tone.ink, x: x + 80, width: 155 }, y + 42);
  });
  sheet.y += height;
}

export function drawScale(sheet: Sheet, say: Wording): void {
  sheet.heading(say.scale, 56);
  const { y } = sheet;
  const width = page.inner / say.levels.length;
  say.levels.forEach((text, level) => {
    const x = page.left + level * width;
    sheet.write({ text: String(level), style: 'strong', x, width }, y);
    sheet.draw((pdf) => drawLevel(pdf, x + 12, y + 4, level, level >= acquiredLevel));
    sheet.write({ text, style: 'body', x, width }, y + 15);
  });
  sheet.draw((pdf) => drawTick(pdf, page.left, y + 38));
  const rule = { x: page.left + 17, width: page.inner - 17, color: colors.secondaryText };
  sheet.y = sheet.write({ ...rule, text: say.rule(acquiredLevel), style: 'body' }, y + 38);
}

import { colors } from '@tenon/brand';
import {
  bookletRoles,
  isAcquired,
  skillProgressOf,
  type LatestRatings,
  type Rating,
  type Skill,
} from '@tenon/domain';
import type { RecordContents, RecordedActivity } from '../contents';
import { drawLevel, drawTick } from './marks';
import { page, type Sheet, type Text } from './sheet';
import { columns, drawTable, openingHeight, type Table } from './table';
import type { Piece } from './typesetter';
import type { Wording } from './wording';

type Column = (typeof columns)[number];

function sideBySide(sheet: Sheet, ticked: boolean, cells: Piece[]): Piece {
  return {
    height: Math.max(...cells.map(({ height }) => height)),
    draw(y) {
      if (ticked) sheet.draw((pdf) => drawTick(pdf, page.left, y));
      cells.forEach((cell) => cell.draw(y));
    },
  };
}

function ratingCell(sheet: Sheet, say: Wording, column: Column, rating?: Rating): Piece {
  if (!rating) return sheet.stack({ ...column, text: '—', style: 'body', color: colors.secondaryText });
  const { level, raterId, raterRole, ratedAt } = rating;
  const notes = [...(raterRole === 'apprentice' ? [] : [say.nameOf(raterId)]), say.dayOf(ratedAt)];
  const lines = sheet.stack(
    { ...column, text: String(level), style: 'strong' },
    ...notes.map((text): Text => ({ ...column, text, style: 'note' })),
  );
  return {
    height: lines.height,
    draw(y) {
      lines.draw(y);
      sheet.draw((pdf) => drawLevel(pdf, column.x + 12, y + 4, level, isAcquired({ [raterRole]: rating })));
    },
  };
}

function skillRow(sheet: Sheet, say: Wording, { label }: Skill, latest?: LatestRatings): Piece {
  return sideBySide(sheet, isAcquired(latest), [
    sheet.stack({ ...columns[0], text: label, style: 'body' }),
    ...bookletRoles.map((role, index) => ratingCell(sheet, say, columns[index + 1]!, latest?.[role])),
  ]);
}

function blockBanner(sheet: Sheet, title: string, share: string): Piece {
  const heading: Text = { text: title, style: 'strong', x: columns[0].x, width: 360, maxLines: 7 };
  const height = sheet.heightOf(heading) + 15;
  return {
    height: height + 7,
    draw(y) {
      sheet.draw((pdf) => pdf.roundedRect(page.left, y, page.inner, height, 8).fill(colors.field));
      sheet.write(heading, y + 8);
      sheet.write({ text: share, style: 'label', width: page.inner - 14, align: 'right' }, y + 9.5);
    },
  };
}

function activityRow(sheet: Sheet, say: Wording, activity: RecordedActivity): Piece {
  const { title, place, dueDate, validatedBy, validatedAt } = activity;
  const texts = [
    say.dated(title, say.shortDay(dueDate)),
    say.places[place],
    say.nameOf(validatedBy!),
    say.dayOf(validatedAt!),
  ];
  const cells = texts.map((text, index) => sheet.stack({ ...columns[index], text, style: 'body' }));
  return sideBySide(sheet, true, cells);
}

function drawSection(sheet: Sheet, title: string, tables: Table[], whenEmpty: string): void {
  sheet.heading(title, tables[0] ? openingHeight(tables[0]) : 16);
  if (tables.length === 0) sheet.y = sheet.write({ text: whenEmpty, style: 'lead' }, sheet.y);
  for (const table of tables) {
    drawTable(sheet, table);
    sheet.y += 6;
  }
}

export function drawSkills(
  sheet: Sheet,
  { blocks, otherBlocks, latest }: RecordContents,
  say: Wording,
): void {
  const tables = [...blocks, ...otherBlocks].map((block) => {
    const { done, total } = skillProgressOf([block], latest);
    return {
      banner: blockBanner(sheet, block.title, say.blockShare(done, total)),
      titles: [say.skill, ...bookletRoles.map((role) => say.roles[role])],
      rows: block.skills.map((skill) => skillRow(sheet, say, skill, latest.get(skill.id))),
    };
  });
  drawSection(sheet, say.skills, tables, say.noSkills);
}

export function drawActivities(sheet: Sheet, { activities }: RecordContents, say: Wording): void {
  const rows = activities
    .filter(({ state }) => state === 'validated')
    .map((activity) => activityRow(sheet, say, activity));
  const tables = rows.length > 0 ? [{ titles: say.activityColumns, rows }] : [];
  drawSection(sheet, say.activities, tables, say.noActivities);
}

import { importProblem, limits } from '@tenon/domain';
import Papa from 'papaparse';
import { decodeText } from '../decodeText';
import { bestOf } from './cells';
import { refuseFile } from './refusals';
import { headLength, mostLines, mostLinesWithEmptyOnes, type Line, type Sheet } from './sheet';

type Rate = (cells: string[]) => number;

const separators = [',', ';', '\t', '|'];
const blanks = new Set([...separators, '\r', '\n']);
const longestLine = 2 ** 20;
const noSeparator = Papa.UNIT_SEP;

/** The separator that makes a header appear. Papa's own guess is misled by a title, or by commas in every label. */
function findSeparator(text: string, rate: Rate): string {
  const head = text.trimStart().slice(0, 50_000);
  const readings = separators.map((delimiter) => {
    const rows = Papa.parse<string[]>(head, {
      delimiter,
      preview: headLength,
      skipEmptyLines: 'greedy',
    }).data;
    const header = bestOf(rows, rate) ?? [];
    const shareSplit = rows.filter((cells) => cells.length > 1).length / (rows.length + 1);
    const rating = rate(header);
    return rating > 0 && header.length === 1
      ? { delimiter: noSeparator, score: rating }
      : { delimiter, score: rating + shareSplit };
  });
  return bestOf(readings, ({ score }) => score)!.delimiter;
}

/** In `a, "b, c"` the quotes are meant to count, though by the standard a space before them makes them text. */
function withoutSpacesBeforeQuotes(text: string, separator: string): string {
  if (!new RegExp(`(^|[${separator}]) +"`, 'm').test(text)) return text;
  return text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*){0,1000}")`, 'gm'), '$1$2');
}

/** A sheet that was formatted down to its last row ends in a million rows of bare separators. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && blanks.has(text[end - 1]!)) end -= 1;
  const [restOfLastLine] = /.*/.exec(text.slice(end))!;
  return text.slice(0, end + restOfLastLine.length).trimEnd();
}

/** Looks before the text is copied or parsed, which for millions of lines or cells takes far more memory than the file. */
function refuseVastText(text: string): void {
  let [count, lineStart] = [0, 0];
  for (const { index } of text.matchAll(/\r\n?|\n|$/g)) {
    if (++count > mostLinesWithEmptyOnes) throw refuseFile('rows');
    if (index - lineStart > longestLine) throw refuseFile('columns', `Line ${count} is too long. `);
    lineStart = index;
  }
}

export function parseCsv(content: Buffer, rate: Rate, encoding?: string): Sheet {
  const { text: raw, guess } = decodeText(content, encoding) ?? {};
  if (raw === undefined || /^\s*(<(\?xml|!doctype|html|table)|{\\rtf)/i.test(raw)) throw refuseFile('format');
  const [hint = '', stated] = /^"?sep=([,;\t|]).*/i.exec(raw) ?? [];
  const body = withoutEmptyTail(raw.slice(hint.length));
  refuseVastText(body);
  const text = body.replace(/\r\n?/g, '\n').replace(/^```\w*$/gm, '');
  const delimiter = stated ?? findSeparator(text, rate);

  const lines: Line[] = [];
  let number = 0;
  Papa.parse<string[]>(withoutSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file before the first step, so it could not stop at the limit.
    fastMode: false,
    step({ data: cells, errors }) {
      number += 1;
      if (lines.length === mostLines) throw refuseFile('rows');
      if (cells.length > limits.importColumns) throw refuseFile('columns');
      if (!cells.some((cell) => cell.trim())) return;
      const problem =
        errors[0] && importProblem('broken_quotes', number, { lines: cells.join().split('\n').length });
      lines.push({ number, cells, problem });
    },
  });
  return { name: '', lines, doubt: guess && importProblem('guessed_encoding', undefined, guess) };
}

import { limits } from '@tenon/domain';
import { Refusal } from '../../http/refusal';

const reasons = {
  format:
    'This is not a readable CSV or XLSX file. Save an .xls, .ods, Numbers or password-protected workbook ' +
    'as plain .xlsx first. A PDF, a picture or a web page cannot be imported.',
  size: `The file may be at most ${limits.importBytes / 2 ** 20} MB once unpacked. Split it, or save it as CSV.`,
  rows: `The file may hold at most ${limits.importRows.toLocaleString('en')} rows. Split it.`,
  columns: `The file may hold at most ${limits.importColumns.toLocaleString('en')} columns.`,
};

export type FileFailure = keyof typeof reasons;

export function refuseFile(failure: FileFailure, detail: string = ''): Refusal {
  return new Refusal(failure === 'format' ? 'unreadable_file' : 'too_large', detail + reasons[failure]);
}

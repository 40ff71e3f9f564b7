import writeExcelFile from 'write-excel-file/node';
import { multipart } from '../support/http';

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** Takes rows by sheet name. */
export const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const preview = (admin, kind, file, choices) =>
  admin.post(`/admin/imports/${kind}/preview`, multipart(file, choices));

export const problemsOf = ({ problems }) =>
  problems.map(({ line, code }) => (line ? `${line} ${code}` : code));

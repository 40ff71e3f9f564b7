import { z } from 'zod';

/** Each of these leaves something out of the import. */
const errors = {
  no_rows: 'The file has no lines to import.',
  no_email_column: 'No column is named “E-mail”. Choose the column that holds each person’s address.',
  no_skill_column: 'No column is named “Block” or “Skill”. Choose the columns that hold them.',
  broken_quotes:
    'A quotation mark opens here and is not closed properly. Lines that cannot be read because of it: {{lines}}.',
  above_header: 'This line is above the column names, which are on line {{other}}. Move it below them.',
  extra_cells:
    'This line has more cells than the header, from “{{value}}” on. Put text that holds a separator between quotation marks.',
  formula_error: 'Column “{{column}}” holds a formula with no result ({{value}}). Replace it with its value.',
  garbled_text:
    'Some letters of “{{value}}” cannot be read. Retype them, and save the file as XLSX or CSV UTF-8.',
  too_long: '“{{value}}” is longer than the limit of {{limit}} characters.',
  missing_email: '“{{value}}” has no e-mail address.',
  invalid_email: '“{{value}}” is not a valid e-mail address.',
  several_emails: '“{{value}}” holds several e-mail addresses for one person. Keep one.',
  missing_name: '{{email}} has no name.',
  unknown_role: '“{{value}}” is not a role. Write apprentice, tutor, referent or administrator.',
  two_names: '{{email}} is already the address of {{name}}, on line {{other}}. Each person needs their own.',
  two_roles: '{{email}} already has another role on line {{other}}. A person has only one.',
  two_cohorts: '{{email}} is already in another cohort on line {{other}}. Import this line separately.',
  role_differs: '{{email}} already has an account with another role. An import never changes a role.',
  email_taken: '{{email}} cannot be used: it has an account with another organization.',
  account_disabled: 'The account of {{email}} is disabled. Enable it first.',
  unpaired_name:
    '“{{value}}” has no e-mail address, and so is neither invited nor paired with this apprentice.',
  unpaired_email: '{{email}} cannot be paired with this apprentice in that role.',
  too_many_supervisors: 'An apprentice may have at most {{limit}} tutors and {{limit}} referents.',
  closed_cohort: 'The cohort “{{value}}” is closed. Reopen it first.',
  ambiguous_cohort:
    'Several cohorts are named “{{value}}”. Rename one, or import from the right cohort’s page.',
  missing_block: '“{{value}}” is in no block. Name its block on this line or above it.',
  missing_skill: 'This line names no skill.',
  unknown_parent: 'The parent “{{value}}” leads to no block of this file.',
  too_many_skills: 'A framework holds at most {{limit}} skills or blocks. Split the file.',
} as const;

/** These are imported as the sentence says, and are worth a look. */
const warnings = {
  guessed_encoding:
    'The file does not state its encoding. Read as {{name}}, it gives “{{value}}”. If those letters are wrong, choose another encoding, or save the file as XLSX or CSV UTF-8.',
  no_header: 'No column names were recognized, so this line is read as data. Check the columns.',
  other_sheet: 'The sheet “{{value}}” looks like a list too, and is not read. Import it separately.',
  guessed_column: 'Addresses are taken from column “{{column}}”, the only one that holds any.',
  second_column: 'Column “{{column}}” is not read, as “{{value}}” is used for the same thing.',
  unread_addresses: 'Column “{{column}}” holds e-mail addresses and is not read.',
  guessed_name: '{{email}} has no name in the file, and will be called “{{name}}”.',
  blank_role: '{{email}} has no role, and gets the default one.',
  unknown_language: '“{{value}}” is neither English nor French, so the organization’s language is used.',
  repeated: '“{{value}}” is a duplicate of line {{other}}, and is imported once.',
  other_spelling: '“{{value}}” is written “{{name}}” on line {{other}}, which is the one that is kept.',
  not_an_apprentice: 'The tutor and referent of this line are not read, as {{email}} is not an apprentice.',
  unknown_cohort:
    'There is no cohort “{{value}}” yet. Give its dates to create it, or its apprentices are invited without being enrolled or paired.',
  no_cohort:
    'Apprentices with no cohort: {{total}}. Choose one, or their company and pairings are not saved.',
  no_skills: 'The file has blocks and no skills. You can add the skills after the import.',
  no_blocks: 'The file names no blocks, so its skills go in one block, “{{value}}”.',
  empty_block: 'The block “{{value}}” has no skills.',
} as const;

/** What the API says of each problem. The console shows the same sentences, or their translation. */
export const importProblemTexts = { ...errors, ...warnings };
export type ImportProblemCode = keyof typeof importProblemTexts;

export const importProblemSchema = z.object({
  /** The row's number in a spreadsheet. A problem with the whole file has none. */
  line: z.int().optional(),
  message: z.string(),
  severity: z.enum(['error', 'warning']),
  code: z.enum(Object.keys(importProblemTexts) as ImportProblemCode[]),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const longestQuote = 100;

function quotable(value: string | number): string | number {
  return typeof value === 'string' && value.length > longestQuote
    ? `${value.slice(0, longestQuote)}…`
    : value;
}

export function importProblem(
  code: ImportProblemCode,
  line?: number,
  given: ImportProblem['values'] = {},
): ImportProblem {
  const values = Object.fromEntries(Object.entries(given).map(([name, value]) => [name, quotable(value)]));
  const message = importProblemTexts[code].replace(/{{(\w+)}}/g, (_match, name: string) => `${values[name]}`);
  return { line, message, severity: code in errors ? 'error' : 'warning', code, values };
}

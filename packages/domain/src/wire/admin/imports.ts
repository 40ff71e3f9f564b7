import { z } from 'zod';
import { limits } from '../../limits';
import { emailSchema, idSchema, labelSchema, nameSchema, textSchema } from '../../records/fields';
import { bookletRoleSchema } from '../../records/people';
import { baseRevField } from '../lists';
import { cohortInputSchema } from './cohorts';
import { importProblemSchema } from './importProblems';
import { userInputSchema } from './users';

export const importKinds = ['roster', 'framework'] as const;
export type ImportKind = (typeof importKinds)[number];

export const rosterFields = [
  'email',
  'name',
  'firstName',
  'lastName',
  'role',
  'language',
  'cohort',
  'company',
  'tutorEmail',
  'tutorName',
  'tutorFirstName',
  'tutorLastName',
  'referentEmail',
  'referentName',
  'referentFirstName',
  'referentLastName',
] as const;
export type RosterField = (typeof rosterFields)[number];

/** The last three describe a tree, in which each line names its parent, as Moodle exports it. */
export const frameworkFields = ['block', 'blockCode', 'skill', 'id', 'parentId', 'isFramework'] as const;
export type FrameworkField = (typeof frameworkFields)[number];

export type ImportField = RosterField | FrameworkField;

/** Several columns may hold tutors, referents or skills. Every other field has one. */
export function isRepeatableField(field: ImportField): boolean {
  return /^(tutor|referent|skill)/.test(field);
}

/** What an admin can choose from when a CSV file's accents come out wrong. */
export const importEncodings = ['utf-8', 'windows-1252', 'macintosh', 'cp850', 'windows-1250'] as const;

/** A part of a multipart request that holds JSON. */
function jsonPart<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((text, context) => {
    try {
      return JSON.parse(String(text));
    } catch {
      context.addIssue({ code: 'custom', message: 'Expected JSON' });
      return z.NEVER;
    }
  }, schema);
}

const tableChoicesSchema = z.object({
  sheet: z.string().optional(),
  /** 0 says that the file has no header. */
  headerLine: z.coerce.number().int().min(0).optional(),
  encoding: z.enum(importEncodings).optional(),
});
export type TableChoices<Field = ImportField> = z.infer<typeof tableChoicesSchema> & {
  /** What each column holds, from the left. Null leaves it out. */
  mapping?: (Field | null)[];
};

export const rosterChoicesSchema = tableChoicesSchema.extend({
  mapping: jsonPart(z.array(z.enum(rosterFields).nullable())).optional(),
  /** For lines that name no role. */
  role: bookletRoleSchema.optional(),
  /** For lines that name no cohort. */
  cohortId: idSchema.optional(),
  /** The cohorts that the file calls by another name. */
  aliases: jsonPart(z.array(z.object({ name: z.string(), cohortId: idSchema }))).optional(),
});
export type RosterChoices = z.infer<typeof rosterChoicesSchema>;

export const frameworkChoicesSchema = tableChoicesSchema.extend({
  mapping: jsonPart(z.array(z.enum(frameworkFields).nullable())).optional(),
  /** The framework to compare the file with. */
  frameworkId: idSchema.optional(),
});
export type FrameworkChoices = z.infer<typeof frameworkChoicesSchema>;

const importedTableSchema = z.object({
  /** Empty for a CSV file. */
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerLine: z.int(),
  columns: z.array(
    z.object({
      header: z.string(),
      field: z.enum([...rosterFields, ...frameworkFields]).nullable(),
      examples: z.array(z.string()),
    }),
  ),
});
export type ImportedTable = z.infer<typeof importedTableSchema>;

export const importStatuses = ['new', 'changed', 'unchanged'] as const;
export type ImportStatus = (typeof importStatuses)[number];

const previewedRow = { line: z.int(), status: z.enum(importStatuses) };
const preview = { problems: z.array(importProblemSchema), table: importedTableSchema };

const rosterPersonSchema = userInputSchema.extend({
  line: z.int().optional(),
  cohort: textSchema(limits.nameLength).default(''),
  cohortId: idSchema.nullable().default(null),
  company: textSchema(limits.nameLength).default(''),
  tutors: z.array(emailSchema).default([]),
  referents: z.array(emailSchema).default([]),
  /** The line names someone who cannot be paired, so it takes nobody's place. */
  keepPairings: z.boolean().default(false),
});
export type RosterPerson = z.infer<typeof rosterPersonSchema>;

const rosterChangeSchema = z.enum(['name', 'cohort', 'company', 'tutors', 'referents']);
export type RosterChange = z.infer<typeof rosterChangeSchema>;

export const rosterPreviewSchema = z.object({
  rows: z.array(rosterPersonSchema.extend({ ...previewedRow, changes: z.array(rosterChangeSchema) })),
  ...preview,
  defaultRole: bookletRoleSchema,
  /** The file's names that no cohort has, those given an alias included. An empty name counts the lines with none. */
  missingCohorts: z.array(z.object({ name: z.string(), apprentices: z.int() })),
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;
export type RosterRow = RosterPreview['rows'][number];

export const rosterImportSchema = z.object({
  rows: z.array(rosterPersonSchema).max(limits.importRows),
  /** Created first, unless a cohort already has the name. */
  cohorts: z.array(cohortInputSchema).max(limits.cohortsPerImport).default([]),
});
export type RosterImport = z.infer<typeof rosterImportSchema>;

export const rosterResultSchema = z.object({
  invited: z.int(),
  changed: z.int(),
  enrolled: z.int(),
  cohortsCreated: z.int(),
  problems: z.array(importProblemSchema),
});
export type RosterResult = z.infer<typeof rosterResultSchema>;

/** Cuts a roster into parts that can be saved one after the other: apprentices come after those they are paired with. */
export function rosterBatches<Row extends RosterPerson>(rows: Row[], size: number): Row[][] {
  const ordered = [
    ...rows.filter(({ role }) => role !== 'apprentice'),
    ...rows.filter(({ role }) => role === 'apprentice'),
  ];
  return Array.from({ length: Math.ceil(ordered.length / size) }, (_, index) =>
    ordered.slice(index * size, (index + 1) * size),
  );
}

/** A block with no skills is one row, whose `skill` is empty. */
const frameworkLineSchema = z.object({ block: labelSchema, skill: textSchema(limits.labelLength) });
export type FrameworkLine = z.infer<typeof frameworkLineSchema>;

export const frameworkPreviewSchema = z.object({
  rows: z.array(frameworkLineSchema.extend(previewedRow)),
  ...preview,
  /** The title that the file gives itself, if any. */
  title: z.string(),
  /** The skills that the framework has and the file doesn't. */
  absent: z.array(frameworkLineSchema),
  rev: z.int().optional(),
});
export type FrameworkPreview = z.infer<typeof frameworkPreviewSchema>;

export const frameworkImportSchema = z
  .object({
    rows: z.array(frameworkLineSchema).min(1).max(limits.importRows),
    title: nameSchema.optional(),
    frameworkId: idSchema.optional(),
    ...baseRevField,
    archiveAbsent: z.boolean().default(false),
  })
  .refine(({ title, frameworkId }) => title ?? frameworkId, {
    path: ['title'],
    message: 'Give a title for a new framework, or a frameworkId',
  });
export type FrameworkImport = z.infer<typeof frameworkImportSchema>;

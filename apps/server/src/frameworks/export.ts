import { currentBlocks, type Framework, type Language } from '@tenon/domain';
import type { CsvFile } from '../http/csv';

const headers: Record<Language, string[]> = { en: ['Block', 'Skill'], fr: ['Bloc', 'Compétence'] };

/** A skill a row, as the import reads it back. A block without skills keeps a row of its own. */
export function frameworkCsv(framework: Framework, language: Language): CsvFile {
  const rows = currentBlocks(framework).flatMap(({ title, skills }) =>
    skills.length > 0 ? skills.map(({ label }) => [title, label]) : [[title, '']],
  );
  return { name: framework.title, language, rows: [headers[language], ...rows] };
}

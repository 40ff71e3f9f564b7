import { Select } from '@mantine/core';
import { importEncodings, type ImportedTable } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFile } from './useImportFile';

const linesOffered = 30;

/** Where the table is in the file, and how its letters are coded. */
export function ReadingChoices({ source, table }: { source: ImportFile; table: ImportedTable }): ReactNode {
  const { t } = useTranslation();
  const { choices, choose } = source;
  const lines = Array.from({ length: linesOffered }, (_, index) => index + 1);
  const headerOptions = [...new Set([0, ...lines, table.headerLine])].map((line) => ({
    value: String(line),
    label: line === 0 ? t('imports.columns.noHeader') : t('imports.problems.line', { line }),
  }));

  return (
    <>
      {table.sheets.length > 1 && (
        <Select
          label={t('imports.columns.sheet')}
          data={table.sheets}
          value={choices.sheet ?? table.sheet}
          onChange={(sheet) => choose({ sheet: sheet!, headerLine: undefined, mapping: undefined })}
        />
      )}
      <Select
        label={t('imports.columns.headerLine')}
        data={headerOptions}
        value={String(choices.headerLine ?? table.headerLine)}
        onChange={(line) => choose({ sheet: table.sheet, headerLine: Number(line), mapping: undefined })}
      />
      {table.sheets.length === 0 && (
        <Select
          label={t('imports.columns.encoding')}
          data={[
            { value: 'automatic', label: t('imports.columns.automatic') },
            ...importEncodings.map((value) => ({ value, label: t(`imports.encodings.${value}`) })),
          ]}
          value={choices.encoding ?? 'automatic'}
          onChange={(chosen) => choose({ encoding: importEncodings.find((value) => value === chosen) })}
        />
      )}
    </>
  );
}

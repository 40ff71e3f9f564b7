import { Button, Select, Table, Text } from '@mantine/core';
import {
  frameworkFields,
  isRepeatableField,
  rosterFields,
  type ImportedTable,
  type ImportField,
} from '@tenon/domain';
import { MinusCirlce, TickCircle } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFile } from './useImportFile';

const fieldsByKind = { roster: rosterFields, framework: frameworkFields };
const fewColumns = 14;

export function ColumnsTable({
  source,
  table: { columns },
}: {
  source: ImportFile;
  table: ImportedTable;
}): ReactNode {
  const { t } = useTranslation();
  const mapping = source.choices.mapping ?? columns.map(({ field }) => field);
  // Settled once, so that a column doesn't vanish as the admin leaves it out.
  const [folded, setFolded] = useState(() =>
    columns.length > fewColumns && source.read?.preview.rows[0]
      ? mapping.flatMap((field, at) => (field ? [] : at))
      : [],
  );
  const fields: readonly ImportField[] = fieldsByKind[source.kind];
  const options = [
    { value: 'skip', label: t('imports.columns.skip') },
    ...fields.map((value) => ({ value, label: t(`imports.fields.${value}`) })),
  ];

  function assign(column: number, value: string | null): void {
    const chosen = fields.find((field) => field === value) ?? null;
    const freed = mapping.map((field) =>
      field && field === chosen && !isRepeatableField(field) ? null : field,
    );
    source.choose({ mapping: freed.with(column, chosen) });
  }

  return (
    <div>
      <Table layout="fixed" aria-label={t('imports.steps.columns')}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="26%">{t('imports.columns.column')}</Table.Th>
            <Table.Th>{t('imports.columns.examples')}</Table.Th>
            <Table.Th w="18rem">{t('imports.columns.field')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody style={{ overflowWrap: 'anywhere' }}>
          {columns.map(({ header, examples }, index) => {
            if (folded.includes(index)) return null;
            const name = header || t('imports.columns.unnamed', { number: index + 1 });
            const Mark = mapping[index] ? TickCircle : MinusCirlce;
            return (
              <Table.Tr key={index}>
                <Table.Td fw={600}>{name}</Table.Td>
                <Table.Td>
                  <Text size="sm" c="dimmed" lineClamp={2}>
                    {examples.join(' · ') || '—'}
                  </Text>
                </Table.Td>
                <Table.Td>
                  <Select
                    aria-label={t('imports.columns.fieldOf', { name })}
                    data={options}
                    value={mapping[index] ?? 'skip'}
                    onChange={(value) => assign(index, value)}
                    leftSection={
                      <Mark
                        size={18}
                        color={mapping[index] ? 'var(--tenon-done-ink)' : 'currentColor'}
                        aria-hidden
                      />
                    }
                    leftSectionPointerEvents="none"
                  />
                </Table.Td>
              </Table.Tr>
            );
          })}
        </Table.Tbody>
      </Table>
      {folded.length > 0 && (
        <Button variant="subtle" size="sm" mt="xs" onClick={() => setFolded([])}>
          {t('imports.columns.showUnread', { count: folded.length })}
        </Button>
      )}
    </div>
  );
}

import { Checkbox, Table } from '@mantine/core';
import type { Leftover } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';

interface LeftoversProps {
  leftovers: Leftover[];
  onChange(leftovers: Leftover[]): void;
}

/** The rows of an import's preview that offer to remove what the file no longer has. */
export function Leftovers({ leftovers, onChange }: LeftoversProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (leftovers.length === 0) return null;
  const all = leftovers.every(({ outdated }) => outdated);

  return (
    <Table.Tbody>
      <Table.Tr>
        <Table.Td colSpan={3}>
          <Checkbox
            fw={600}
            label={t('calendar.import.leftovers')}
            checked={all}
            indeterminate={!all && leftovers.some(({ outdated }) => outdated)}
            onChange={() => onChange(leftovers.map((leftover) => ({ ...leftover, outdated: !all })))}
          />
        </Table.Td>
      </Table.Tr>
      {leftovers.map((leftover, index) => {
        const { title, start, end, outdated } = leftover;
        return (
          <Table.Tr key={index}>
            <Table.Td pl="2.6rem">
              <Checkbox
                label={title}
                checked={outdated}
                onChange={() => onChange(leftovers.with(index, { ...leftover, outdated: !outdated }))}
              />
            </Table.Td>
            <Table.Td style={{ whiteSpace: 'nowrap' }}>{format.dayRange(start, end)}</Table.Td>
            <Table.Td>
              <ToneChip tone={outdated ? 'late' : 'other'}>
                {t(outdated ? 'calendar.import.goes' : 'calendar.import.stays')}
              </ToneChip>
            </Table.Td>
          </Table.Tr>
        );
      })}
      <Table.Tr>
        <Table.Td colSpan={3} pt="md" fw={600}>
          {t('calendar.import.inFile')}
        </Table.Td>
      </Table.Tr>
    </Table.Tbody>
  );
}

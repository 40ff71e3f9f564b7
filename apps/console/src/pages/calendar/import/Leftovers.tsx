import { Checkbox, Table } from '@mantine/core';
import type { Highlight } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';

interface LeftoversProps {
  leftovers: Highlight[];
  dropped: Highlight[];
  onChange(dropped: Highlight[]): void;
}

/** The rows of an import's preview that offer to remove what the file no longer has. */
export function Leftovers({ leftovers, dropped, onChange }: LeftoversProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (leftovers.length === 0) return null;
  const all = dropped.length === leftovers.length;

  return (
    <Table.Tbody>
      <Table.Tr>
        <Table.Td colSpan={3}>
          <Checkbox
            fw={600}
            label={t('calendar.import.leftovers')}
            checked={all}
            indeterminate={!all && dropped.length > 0}
            onChange={() => onChange(all ? [] : leftovers)}
          />
        </Table.Td>
      </Table.Tr>
      {leftovers.map((leftover, index) => {
        const { title, start, end } = leftover;
        const goes = dropped.includes(leftover);
        return (
          <Table.Tr key={index}>
            <Table.Td pl="2.6rem">
              <Checkbox
                label={title}
                checked={goes}
                onChange={() =>
                  onChange(goes ? dropped.filter((other) => other !== leftover) : [...dropped, leftover])
                }
              />
            </Table.Td>
            <Table.Td style={{ whiteSpace: 'nowrap' }}>{format.dayRange(start, end)}</Table.Td>
            <Table.Td>
              <ToneChip tone={goes ? 'late' : 'other'}>
                {t(goes ? 'calendar.import.goes' : 'calendar.import.stays')}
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

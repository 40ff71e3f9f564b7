import { Button, Checkbox, NativeSelect, Table } from '@mantine/core';
import {
  highlightKinds,
  leftoversOf,
  limits,
  missingFrom,
  type CalendarPreview,
  type Highlight,
  type HighlightDraft,
  type HighlightKind,
} from '@tenon/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../i18n/useFormat';
import { AdditionButtons } from '../AdditionButtons';
import { KindSwatch } from '../marks';
import type { PlannerDialogProps } from '../usePlannerEdits';
import { usePlannerWords } from '../usePlannerWords';
import { ImportProblems } from './ImportProblems';
import { Leftovers } from './Leftovers';

interface ImportPreviewProps extends PlannerDialogProps {
  preview: CalendarPreview;
  onStartAgain(): void;
}

type Row = HighlightDraft & { skipped?: boolean };

const keyOf = ({ id, start, end }: Highlight): string => id + start + end;

export function ImportPreview({ preview, edits, onStartAgain, onClose }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { failures } = usePlannerWords();
  const tooMany = preview.rows.length > limits.highlightsPerCohort;
  const [rows, setRows] = useState<Row[]>(tooMany ? [] : preview.rows);
  const leftovers = useMemo(() => leftoversOf(edits.highlights, rows), [edits.highlights, rows]);
  const [ticked, setTicked] = useState(new Set<string>());
  const dropped = leftovers.filter((leftover) => ticked.has(keyOf(leftover)));
  const missing = missingFrom(edits.highlights);
  const isKnown = (row: Row): boolean => missing(row).length === 0;

  return (
    <>
      <ImportProblems problems={preview.problems} />
      {tooMany && <Notice tone="late">{failures.too_large}</Notice>}
      {rows.length > 0 && rows.every(isKnown) && <Notice tone="done">{t('calendar.import.allKnown')}</Notice>}
      {rows.length > 0 && (
        <Table.ScrollContainer type="native" minWidth={0} maxHeight="45dvh">
          <Table stickyHeader verticalSpacing={6}>
            <Table.Thead>
              <Table.Tr>
                <Table.Th>{t('calendar.form.title')}</Table.Th>
                <Table.Th>{t('calendar.import.dates')}</Table.Th>
                <Table.Th w="10rem">{t('calendar.form.kind')}</Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Leftovers
              leftovers={leftovers}
              dropped={dropped}
              onChange={(chosen) => setTicked(new Set(chosen.map(keyOf)))}
            />
            <Table.Tbody>
              {rows.map((row, index) => (
                <Table.Tr key={index}>
                  <Table.Td>
                    <Checkbox
                      label={row.title}
                      description={isKnown(row) && t('calendar.import.known')}
                      disabled={isKnown(row)}
                      checked={!row.skipped && !isKnown(row)}
                      onChange={() => setRows(rows.with(index, { ...row, skipped: !row.skipped }))}
                    />
                  </Table.Td>
                  <Table.Td style={{ whiteSpace: 'nowrap' }}>{format.dayRange(row.start, row.end)}</Table.Td>
                  <Table.Td>
                    <NativeSelect
                      size="xs"
                      aria-label={t('calendar.import.kindOf', { title: row.title })}
                      leftSection={<KindSwatch kind={row.kind} />}
                      data={highlightKinds.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
                      value={row.kind}
                      onChange={({ target }) =>
                        setRows(rows.with(index, { ...row, kind: target.value as HighlightKind }))
                      }
                    />
                  </Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      )}
      <AdditionButtons
        drafts={rows.filter(({ skipped }) => !skipped)}
        dropped={dropped}
        edits={edits}
        onClose={onClose}
      >
        <Button variant="subtle" mr="auto" onClick={onStartAgain}>
          {t('imports.file.another')}
        </Button>
      </AdditionButtons>
    </>
  );
}

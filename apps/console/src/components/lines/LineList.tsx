import { arrayMove } from '@dnd-kit/sortable';
import { Button, Group, Stack } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { Add } from 'iconsax-reactjs';
import { useEffect, useState, type ReactNode } from 'react';
import { PageButtons } from '../PageButtons';
import { SortableList } from '../sortable/SortableList';
import { LineField } from './LineField';
import { lineFieldId, newLine, type Line } from './lines';

/** Only a page of fields is drawn, so that typing costs the same in a list of any length. */
const pageSize = 30;
const pageOf = (index: number): number => Math.floor(Math.max(0, index) / pageSize) + 1;

interface LineListProps {
  label: string;
  addLabel: string;
  nameOf(position: number): string;
  lines: Line[];
  errorOf(index: number): ReactNode;
  /** The line to show and focus at first. */
  startAt?: number;
  onChange(lines: Line[]): void;
  /** Offers to send a line further than dragging can. */
  onSendAway?(index: number): void;
}

/** Edits a list of short texts. Enter adds a line, and a pasted list becomes as many. */
export function LineList(props: LineListProps): ReactNode {
  const { label, addLabel, nameOf, lines, errorOf, startAt = -1, onChange } = props;
  const [chosenPage, setPage] = useState(pageOf(startAt));
  const [toFocus, setToFocus] = useState(lines[startAt]);
  useEffect(() => {
    if (toFocus) document.getElementById(lineFieldId(toFocus))?.focus();
  }, [toFocus]);
  const page = Math.min(chosenPage, pageOf(lines.length - 1));
  const first = (page - 1) * pageSize;

  function changeAndFocus(changed: Line[], index: number): void {
    onChange(changed);
    setPage(pageOf(index));
    setToFocus(changed[index] && { ...changed[index] });
  }
  const insertAfter = useCallbackRef((index: number, labels: string[]) => {
    const replaced = lines[index]?.label === '' ? 1 : 0;
    const start = index + 1 - replaced;
    changeAndFocus(lines.toSpliced(start, replaced, ...labels.map(newLine)), start + labels.length - 1);
  });
  const write = useCallbackRef((index: number, text: string) =>
    onChange(lines.with(index, { ...lines[index]!, label: text })),
  );
  const remove = useCallbackRef((index: number) =>
    changeAndFocus(lines.toSpliced(index, 1), Math.min(index, lines.length - 2)),
  );
  const sendAway = useCallbackRef(props.onSendAway);

  return (
    <Stack gap="xs">
      <SortableList
        label={label}
        ids={lines.map(({ key }) => key)}
        onMove={({ from, to }) => onChange(arrayMove(lines, from, to))}
      >
        {lines.slice(first, first + pageSize).map((line, offset) => (
          <LineField
            key={line.key}
            line={line}
            index={first + offset}
            name={nameOf(first + offset + 1)}
            error={errorOf(first + offset)}
            onWrite={write}
            onInsertAfter={insertAfter}
            onRemove={remove}
            onSendAway={props.onSendAway && sendAway}
          />
        ))}
      </SortableList>
      <Group justify="space-between" pl={lines.length > 0 ? 32 : 0}>
        <Button
          variant="light"
          size="xs"
          leftSection={<Add size={18} aria-hidden />}
          onClick={() => insertAfter(lines.length - 1, [''])}
        >
          {addLabel}
        </Button>
        <PageButtons total={pageOf(lines.length - 1)} value={page} onChange={setPage} />
      </Group>
    </Stack>
  );
}

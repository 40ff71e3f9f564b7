import { Textarea } from '@mantine/core';
import { ArrowSwapHorizontal, Trash } from 'iconsax-reactjs';
import { memo, type ClipboardEvent, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { SortableItem } from '../sortable/SortableList';
import { lineFieldId, splitPasted, type Line } from './lines';

interface LineFieldProps {
  line: Line;
  index: number;
  name: string;
  error: ReactNode;
  onWrite(index: number, text: string): void;
  onInsertAfter(index: number, texts: string[]): void;
  onRemove(index: number): void;
  onSendAway?(index: number): void;
}

export const LineField = memo(function LineField(props: LineFieldProps): ReactNode {
  const { line, index, name, error, onWrite, onInsertAfter, onRemove, onSendAway } = props;
  const { t } = useTranslation();

  function addOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onInsertAfter(index, ['']);
  }

  function spreadList(event: ClipboardEvent): void {
    const pasted = splitPasted(event.clipboardData.getData('text'));
    if (pasted.length < 2) return;
    event.preventDefault();
    onInsertAfter(index, pasted);
  }

  return (
    <SortableItem id={line.key} name={name}>
      <Textarea
        id={lineFieldId(line)}
        aria-label={name}
        placeholder={name}
        autosize
        flex={1}
        value={line.label}
        error={error}
        onChange={({ target }) => onWrite(index, target.value)}
        onKeyDown={addOnEnter}
        onPaste={spreadList}
      />
      {onSendAway && (
        <IconButton
          icon={ArrowSwapHorizontal}
          label={t('common.move', { name })}
          mt={4}
          onClick={() => onSendAway(index)}
        />
      )}
      <IconButton icon={Trash} label={t('common.remove', { name })} mt={4} onClick={() => onRemove(index)} />
    </SortableItem>
  );
});

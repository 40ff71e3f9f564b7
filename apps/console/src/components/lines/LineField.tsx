import { Textarea } from '@mantine/core';
import { ArrowSwapHorizontal, Trash } from 'iconsax-reactjs';
import { memo, type ClipboardEvent, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { splitPasted } from './lines';

interface LineFieldProps {
  id: string;
  index: number;
  name: string;
  text: string;
  error: ReactNode;
  onWrite(index: number, text: string): void;
  onInsertAfter(index: number, texts: string[]): void;
  onRemove(index: number): void;
  onSendAway?(index: number): void;
}

export const LineField = memo(function LineField(props: LineFieldProps): ReactNode {
  const { id, index, name, text, error, onWrite, onInsertAfter, onRemove, onSendAway } = props;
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
    <>
      <Textarea
        id={id}
        aria-label={name}
        placeholder={name}
        autosize
        flex={1}
        value={text}
        error={error}
        onChange={({ target }) => onWrite(index, target.value)}
        onKeyDown={addOnEnter}
        onPaste={spreadList}
      />
      {onSendAway && <IconButton icon={ArrowSwapHorizontal} label={t('common.move', { name })} mt={4} onClick={() => onSendAway(index)} />}
      <IconButton icon={Trash} label={t('common.remove', { name })} mt={4} onClick={() => onRemove(index)} />
    </>
  );
});

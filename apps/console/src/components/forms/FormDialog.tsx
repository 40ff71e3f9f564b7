import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../confirm';
import { Dialog } from '../Dialog';
import { EditorForm } from './EditorForm';
import type { EditorStatus } from './useEditor';

interface FormDialogProps {
  title: string;
  editor: EditorStatus;
  submitLabel?: string;
  destructive?: boolean;
  /** Another action, such as Delete, across from the buttons. */
  aside?: ReactNode;
  size?: string;
  onClose(): void;
  children: ReactNode;
}

/** A `useEditor` form in a dialog. Closing it with unsaved edits asks first. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const { editor, submitLabel, destructive, aside, onClose, children, ...dialog } = props;
  const { t } = useTranslation();

  async function close(): Promise<void> {
    if (!editor.dirty || (await confirmDiscard())) onClose();
  }

  const buttons = (
    <Group gap="sm" mt="xs">
      {aside}
      <Button variant="default" ml="auto" onClick={close}>
        {t('common.cancel')}
      </Button>
      <Button type="submit" color={destructive ? 'late' : 'accent'} loading={editor.saving}>
        {submitLabel ?? t('common.save')}
      </Button>
    </Group>
  );
  return (
    <Dialog {...dialog} onClose={close}>
      <EditorForm editor={editor} footer={buttons}>
        {children}
      </EditorForm>
    </Dialog>
  );
}

import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../Notice';
import { UnsavedGuard } from './UnsavedGuard';
import type { EditorStatus } from './useEditor';

interface EditorFormProps {
  editor: EditorStatus;
  /** What holds the submit button, above or below the fields. A failed save is shown next to it. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The form element of a `useEditor`, which guards unsaved edits and shows a failed save. */
export function EditorForm({ editor, header, footer, children }: EditorFormProps): ReactNode {
  const failure = editor.failure && <Notice tone="late">{editor.failure}</Notice>;
  return (
    <form noValidate onSubmit={editor.submit}>
      {editor.dirty && <UnsavedGuard />}
      <Stack>
        {header && (
          <Stack pos="sticky" top={0} py="sm" my="-sm" bg="var(--tenon-canvas)" style={{ zIndex: 5 }}>
            {header}
            {failure}
          </Stack>
        )}
        {children}
        {!header && failure}
        {footer}
      </Stack>
    </form>
  );
}

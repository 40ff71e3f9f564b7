import { failureCodeOf } from '@tenon/api-client';
import {
  limits,
  type FrameworkPreview,
  type ImportKind,
  type RosterPreview,
  type TableChoices,
} from '@tenon/domain';
import { useRef, useState } from 'react';
import { client } from '../../api/client';
import type { Failure } from '../../api/failures';

export interface ImportFile<Preview = RosterPreview | FrameworkPreview, Choices = TableChoices> {
  kind: ImportKind;
  /** Null until a file has been read. */
  read: { file: File; preview: Preview } | null;
  choices: Choices;
  reading: boolean;
  failure: Pick<Failure, 'code'> | null;
  open(file: File): void;
  /** Reads the file again with other choices. They are taken back if that fails. */
  choose(changes: Partial<Choices>): void;
  close(): void;
}

function formOf(file: File, choices: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) {
    if (value !== undefined) form.append(name, typeof value === 'object' ? JSON.stringify(value) : value);
  }
  form.append('file', file);
  return form;
}

/** A file and its preview. The server keeps neither, so the file is sent again with each choice. */
export function useImportFile<Preview, Choices extends object>(
  kind: ImportKind,
  initialChoices: Choices,
): ImportFile<Preview, Choices> {
  const [read, setRead] = useState<{ file: File; preview: Preview; choices: Choices } | null>(null);
  const [asked, setAsked] = useState<Choices | null>(null);
  const [failure, setFailure] = useState<ImportFile['failure']>(null);
  const latest = useRef<AbortController>(null);

  function begin(choices: Choices | null): AbortSignal {
    latest.current?.abort();
    latest.current = new AbortController();
    setAsked(choices);
    setFailure(null);
    return latest.current.signal;
  }

  async function send(picked: File, choices: Choices): Promise<void> {
    if (picked.size > limits.importBytes) return setFailure({ code: 'too_large' });
    const signal = begin(choices);
    try {
      // A copy, as the browser stops reading a file once it has been edited.
      const file = new File([await picked.arrayBuffer()], picked.name);
      const url = `/admin/imports/${kind}/preview`;
      const preview = await client.call<Preview>({
        method: 'POST',
        url,
        data: formOf(file, choices),
        signal,
      });
      setRead({ file, preview, choices });
    } catch (error) {
      if (signal.aborted) return;
      setFailure({ code: error instanceof DOMException ? 'unreadable_file' : failureCodeOf(error) });
    }
    setAsked(null);
  }

  const choices = asked ?? read?.choices ?? initialChoices;
  return {
    kind,
    read,
    choices,
    reading: asked !== null,
    failure,
    open: (file) => void send(file, initialChoices),
    choose: (changes) => void (read && send(read.file, { ...choices, ...changes })),
    close() {
      begin(null);
      setRead(null);
    },
  };
}

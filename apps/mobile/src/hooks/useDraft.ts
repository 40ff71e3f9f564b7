import { useAppSelector } from './useAppSelector';
import { useAccount } from './useServices';
import { useWrite } from './useWrite';

/** Like `useState` for a text that is not sent yet, except that it outlives its screen and the app's run. */
export function useDraft(
  kind: 'messageDrafts' | 'commentDrafts',
  key: string,
): [text: string, setText: (text: string) => void] {
  const { notes } = useAccount();
  const write = useWrite();

  function setText(text: string): void {
    const { [key]: replaced, ...others } = notes.get(kind);
    void write(notes.set(kind, text ? { ...others, [key]: text } : others));
  }

  return [useAppSelector((state) => state.notes[kind][key] ?? ''), setText];
}

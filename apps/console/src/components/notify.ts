import { notifications } from '@mantine/notifications';
import { describeFailure, type FailureWords } from '../api/failures';

/** It replaces earlier messages, and lets clicks through to what it covers. */
export function notifyDone(message: string): void {
  notifications.clean();
  notifications.show({ message, color: 'done', role: 'status', withCloseButton: false });
}

export function notifyFailure(error: unknown, words?: FailureWords): void {
  notifications.show({ message: describeFailure(error, words), color: 'late', autoClose: 10_000 });
}

/** Says how a mutation ended, and resolves to whether it worked. */
export async function notifyOutcome(
  mutation: { unwrap(): Promise<unknown> },
  done: string,
  words?: FailureWords,
): Promise<boolean> {
  try {
    await mutation.unwrap();
    notifyDone(done);
    return true;
  } catch (error) {
    notifyFailure(error, words);
    return false;
  }
}

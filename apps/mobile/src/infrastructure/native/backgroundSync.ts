import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const taskName = 'tenon.sync';
const intervalMinutes = 15;

export function syncInBackground(sync: () => Promise<boolean>): void {
  defineTask(taskName, async () =>
    (await sync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // The system may refuse, and the app then syncs only while it is open.
  registerTaskAsync(taskName, { minimumInterval: intervalMinutes }).catch(() => undefined);
}

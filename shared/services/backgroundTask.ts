import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'florin.upkeep';

/** Rates change once a day. The system picks the time, and may wait much longer than this. */
const INTERVAL_MINUTES = 120;

/** Call it from the entry file: the system starts the task with no screen mounted. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
}

/** Where the system refuses background work, the same work still runs each time the app opens. */
export async function scheduleBackgroundTask(): Promise<void> {
  await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}

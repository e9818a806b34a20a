import { create } from 'zustand';
import { notifier } from './notifier';

/** The system's last answer; null until it has been read. */
export const usePermissionStore = create<{ allowed: boolean | null }>(() => ({ allowed: null }));

async function remember(answer: Promise<boolean>): Promise<boolean> {
  const allowed = await answer.catch(() => false);
  usePermissionStore.setState({ allowed });
  return allowed;
}

/** Reads the permission afresh, without asking the user. */
export function checkPermission(): Promise<boolean> {
  return remember(notifier.isAllowed());
}

/** Call it when the user has just chosen something that notifies, never at launch. */
export function askPermission(): Promise<boolean> {
  return remember(notifier.requestPermission());
}

import { eraseData } from '@/shared/stores/useDataStore';
import { removeBackupCopies } from './backup';
import { notifier } from './notifications';

/** Removes all that Florin keeps on the device. False if the entries could not be deleted. */
export async function deleteAll(): Promise<boolean> {
  try {
    await eraseData();
  } catch {
    return false;
  }
  await Promise.allSettled([notifier.cancelAll(), removeBackupCopies()]);
  return true;
}

import { type PersonalData, wantsNotifications } from '@/shared/entities/personalData';
import { changeData, type SaveError, useDataStore } from '@/shared/stores/useDataStore';
import { today } from '../clock';
import { askPermission, notifier } from '../notifications';
import { rebuildReminders } from '../reminders';
import { writeDocument } from '../storage/document';
import { backupFiles } from './backupFiles';
import { type BackupReading, readBackup } from './readBackup';

/** False if no file could be offered. True does not mean that the user kept it. */
function offerFile(name: string, text: string): Promise<boolean> {
  return backupFiles.share(`florin-${name}-${today()}.json`, text).then(
    () => true,
    () => false,
  );
}

export function exportBackup(): Promise<boolean> {
  return offerFile('backup', writeDocument(useDataStore.getState().data, 2));
}

/** For data that Florin cannot understand: the text exactly as the device holds it. */
export function exportStoredText(): Promise<boolean> {
  return offerFile('stored-data', useDataStore.getState().storedText ?? '');
}

/** Null if the user chooses no file. */
export function chooseBackup(): Promise<BackupReading | null> {
  return backupFiles.choose(readBackup).catch(() => ({ fault: 'unreadable' }));
}

/** Replaces all data in one write. Notifications are touched only once that write has succeeded. */
export async function restoreBackup(data: PersonalData): Promise<SaveError | null> {
  const error = await changeData(() => data);
  if (error) return error;
  await notifier.cancelAll().catch(() => undefined);
  await rebuildReminders();
  // A new phone has never been asked.
  if (wantsNotifications(data)) void askPermission();
  return null;
}

/** For each start and for Delete all: a backup is plain text, so no copy may linger. Never rejects. */
export function removeBackupCopies(): Promise<void> {
  return backupFiles.removeCopies().catch(() => undefined);
}

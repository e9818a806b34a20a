import { MAX_BACKUP_BYTES, MAX_DATA_BYTES } from '@/shared/entities/limits';
import type { PersonalData } from '@/shared/entities/personalData';
import { byteLength } from '../storage/byteLength';
import { type DocumentFault, readDocument, writeDocument } from '../storage/document';
import { invalidValue, type InvalidValue } from './invalidValue';
import type { ChosenFile } from './types';

type FileFault = 'unreadable' | 'fileTooLarge' | 'notUtf8' | DocumentFault | 'dataTooLarge';

export type BackupFault = { fault: FileFault } | ({ fault: 'invalid' } & InvalidValue);

export type BackupReading = { data: PersonalData } | BackupFault;

/** Judges a file by its content alone, whatever its name or type, and changes nothing. */
export async function readBackup(file: ChosenFile): Promise<BackupReading> {
  if (file.size > MAX_BACKUP_BYTES) return { fault: 'fileTooLarge' };
  const bytes = await file.arrayBuffer();
  let text: string;
  try {
    // Drops a byte order mark, and refuses another encoding where a lenient reading would garble names.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { fault: 'notUtf8' };
  }

  const read = readDocument(text);
  if ('data' in read)
    return byteLength(writeDocument(read.data)) > MAX_DATA_BYTES ? { fault: 'dataTooLarge' } : read;
  return read.fault === 'invalid' ? { fault: 'invalid', ...invalidValue(read.issue, read.content) } : read;
}

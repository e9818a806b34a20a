import { type ReactNode, useState } from 'react';
import { chooseBackup } from '@/shared/services/backup';
import type { BackupReading } from '@/shared/services/backup/readBackup';
import { RefusalSheet } from './RefusalSheet';
import { RestoreSheet } from './RestoreSheet';
import { useOneAtATime } from './useOneAtATime';

/** `choose` opens the file picker. `sheet` then asks before restoring, or says what is wrong with the file. */
export function useImport(): { choose: () => void; sheet: ReactNode } {
  const [reading, setReading] = useState<BackupReading | null>(null);
  const choose = useOneAtATime(async () => setReading(await chooseBackup()));
  const close = (): void => setReading(null);

  if (!reading) return { choose, sheet: null };
  if ('fault' in reading)
    return { choose, sheet: <RefusalSheet fault={reading} onChoose={choose} onClose={close} /> };
  return { choose, sheet: <RestoreSheet backup={reading.data} onClose={close} /> };
}

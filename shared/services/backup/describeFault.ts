import type { Translate } from '@/shared/i18n/i18n';
import type { InvalidValue } from './invalidValue';
import type { BackupFault } from './readBackup';

function describeEntry(t: Translate, { part, position, name }: InvalidValue): string {
  const list = t(`backup.parts.${part}`);
  if (position === undefined) return list;
  return name === undefined
    ? t('backup.place.entry', { list, position })
    : t('backup.place.namedEntry', { list, position, name });
}

/** The field is given in the user's language and as the file spells it, so that it can be found there. */
function describePlace(t: Translate, invalid: InvalidValue): string {
  const entry = describeEntry(t, invalid);
  const { field } = invalid;
  if (field === undefined) return entry;
  return t('backup.place.field', {
    entry,
    field,
    label: t(`backup.fields.${field}`, { defaultValue: field }),
  });
}

export function describeFault(t: Translate, fault: BackupFault): string {
  if (fault.fault !== 'invalid') return t(`backup.faults.${fault.fault}`);
  return t(`backup.problems.${fault.problem}`, { place: describePlace(t, fault), value: fault.value });
}

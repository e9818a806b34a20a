interface NumberMarks {
  /** The dot or comma that groups thousands, or null where spaces or apostrophes do. */
  thousands: '.' | ',' | null;
  decimal: '.' | ',';
}

/** A fixed table, so that reading a number never depends on the device's settings. */
export function marksOf(locale: string): NumberMarks {
  if (locale.startsWith('en')) return { thousands: ',', decimal: '.' };
  if (['de-CH', 'de-LI', 'it-CH'].includes(locale)) return { thousands: null, decimal: '.' };
  if (locale.startsWith('fr') && locale !== 'fr-LU') return { thousands: null, decimal: ',' };
  return { thousands: '.', decimal: ',' };
}

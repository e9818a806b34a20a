import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day is `YYYY-MM-DD` text in the device's own time zone, never a timestamp. */
export function toDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function today(): string {
  return toDay(new Date());
}

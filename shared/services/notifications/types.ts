import type { Language } from '@/shared/i18n/languages';

/** iOS keeps 64 pending notifications and Android 50. */
export const MAX_SCHEDULED = 48;

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  /** The Android channel, which the system's settings list under its name in `language`. */
  channel: 'alerts' | 'reminders';
  language: Language;
  /** Plain text, as is the body. */
  title: string;
  body: string;
}

export interface ScheduledNotice extends Notice {
  at: Date;
}

export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question if it may still be asked. Resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Rejects where an app cannot open its own permissions. */
  openSettings(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Makes these, given soonest first, the only pending notices. Past times are not scheduled. */
  replaceScheduled(notices: readonly ScheduledNotice[]): Promise<void>;
  /** Removes every notice, pending or shown. */
  cancelAll(): Promise<void>;
  /** Runs `task` when a notice is delivered while the app is not in front. Call it from the entry file. */
  onBackgroundDelivery(task: () => Promise<void>): void;
}

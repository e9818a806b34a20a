import { silentNotifier } from './silentNotifier';
import type { Notice, Notifier, ScheduledNotice } from './types';

/** A longer delay overflows setTimeout, which then fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

const shown = new Map<string, Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];

async function show({ id, title, body }: Notice): Promise<void> {
  shown.set(id, new Notification(title, { body, tag: id }));
}

/** A page can only remind while it is open. */
async function replaceScheduled(notices: readonly ScheduledNotice[]): Promise<void> {
  timers.forEach((timer) => clearTimeout(timer));
  timers = notices.flatMap((notice) => {
    const delay = notice.at.getTime() - Date.now();
    return delay > 0 && delay <= LONGEST_DELAY_MS ? [setTimeout(() => void show(notice), delay)] : [];
  });
}

const browserNotifier: Notifier = {
  ...silentNotifier,
  isAllowed: async () => Notification.permission === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  show,
  replaceScheduled,
  async cancelAll() {
    await replaceScheduled([]);
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};

export const notifier: Notifier = 'Notification' in globalThis ? browserNotifier : silentNotifier;

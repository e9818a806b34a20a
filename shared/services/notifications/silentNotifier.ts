import type { Notifier } from './types';

/** For a host that has no notifications. The app then behaves as it does when permission is denied. */
export const silentNotifier: Notifier = {
  isAllowed: async () => false,
  requestPermission: async () => false,
  openSettings: () => Promise.reject(new Error('This host has no notification settings.')),
  show: async () => undefined,
  replaceScheduled: async () => undefined,
  cancelAll: async () => undefined,
  onBackgroundDelivery: () => undefined,
};

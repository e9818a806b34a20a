/**
 * Takes the phone's place in plain Node:
 * `jest.mock('@/shared/services/notifications/notifier', () => jest.requireActual('../support/fakeNotifier'))`.
 */
export const notifier = {
  isAllowed: jest.fn(async () => true),
  requestPermission: jest.fn(async () => true),
  show: jest.fn(async () => undefined),
  replaceScheduled: jest.fn(async () => undefined),
  cancelAll: jest.fn(async () => undefined),
  onBackgroundDelivery: jest.fn(),
};

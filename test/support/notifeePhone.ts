/**
 * Starts a fresh module registry in which notifee's own JavaScript, validators included, runs over a
 * stand-in for its native module. Require the code under test after calling it.
 */
export function startPhone({ os = 'android', version = 34, status = 1, answer = 1 } = {}) {
  jest.resetModules();
  jest.dontMock('@notifee/react-native');
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = os;
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true });

  const phone = { status, pending: new Map(), shown: new Map(), channels: new Map(), native: null };
  phone.native = NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: version,
    addListener: () => undefined,
    removeListeners: () => undefined,
    getNotificationSettings: async () => ({ authorizationStatus: phone.status }),
    requestPermission: jest.fn(async () => ({ authorizationStatus: (phone.status = answer) })),
    createChannel: async (channel) => phone.channels.set(channel.id, channel),
    displayNotification: async (notification) => phone.shown.set(notification.id, notification),
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      phone.pending.set(notification.id, { ...notification, trigger }),
    ),
    getTriggerNotificationIds: jest.fn(async () => [...phone.pending.keys()]),
    [os === 'android' ? 'cancelAllNotificationsWithIds' : 'cancelTriggerNotificationsWithIds']: async (ids) =>
      ids.forEach((id) => phone.pending.delete(id)),
    cancelAllNotifications: async () => [phone.pending, phone.shown].forEach((all) => all.clear()),
  };
  return phone;
}

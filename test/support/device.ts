const forever = () => new Promise(() => undefined);

/**
 * A phone whose storage outlives the app. `start()` launches the app afresh on it, and may be called
 * again while an earlier launch still runs, as a background task is. `beforeRead` and `beforeWrite`
 * are awaited for each key, so a test can delay, fail or stop any one of them.
 */
export function createDevice(contents = {}) {
  const device = {
    disk: new Map(Object.entries(contents)),
    beforeRead: jest.fn(),
    beforeWrite: jest.fn(),
    exported: [],
    chosenFile: null,

    /** The app dies after `count` more writes. Resolves if it tries another. */
    stopAfterWrites: (count) =>
      new Promise((resolve) => {
        device.beforeWrite.mockImplementation(() => {
          if (count-- > 0) return;
          resolve('stopped');
          return forever();
        });
      }),

    start() {
      jest.resetModules();
      jest.doMock('@react-native-async-storage/async-storage', () => storage);
      jest.doMock('@/shared/services/notifications/notifier', () => jest.requireActual('./fakeNotifier'));
      jest.doMock('@/shared/services/backup/backupFiles', () => ({ backupFiles }));
      const modules = [
        'stores/useDataStore',
        'stores/settings',
        'stores/rememberedInputs',
        'services/storage/cache',
        'services/backup',
        'services/deleteAll',
        'services/notifications',
      ];
      const app = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/shared/${name}`)));
      return { ...app, state: app.useDataStore.getState, backupFiles };
    },

    async startAndLoad() {
      const app = device.start();
      await Promise.all([app.loadData(), app.loadRememberedInputs()]);
      return app;
    },
  };

  const storage = {
    async getItem(key) {
      await device.beforeRead(key);
      return device.disk.get(key) ?? null;
    },
    async setItem(key, text) {
      await device.beforeWrite(key);
      device.disk.set(key, text);
    },
    async removeItem(key) {
      await device.beforeWrite(key);
      device.disk.delete(key);
    },
    // Key by key, as on iOS, where it is no transaction.
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
    getAllKeys: async () => [...device.disk.keys()],
  };

  const backupFiles = {
    share: jest.fn(async (name, text) => void device.exported.push({ name, text })),
    choose: jest.fn(async (read) => device.chosenFile && read(device.chosenFile)),
    removeCopies: jest.fn(async () => undefined),
  };

  return device;
}

import { NativeModules } from 'react-native';
import { createNotifeeNotifier } from './notifeeNotifier';
import { silentNotifier } from './silentNotifier';
import type { Notifier } from './types';

export const notifier: Notifier = NativeModules.NotifeeApiModule
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- without its native module, as in Expo Go, importing notifee throws
    createNotifeeNotifier(require('@notifee/react-native'))
  : silentNotifier;

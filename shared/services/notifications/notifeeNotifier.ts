import type * as Notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { translatorFor } from '@/shared/i18n/i18n';
import { MAX_SCHEDULED, type Notice, type Notifier, type ScheduledNotice } from './types';

/** Android 12. From here on exact alarms need a permission, and inexact ones are at most an hour late. */
const FIRST_API_WITH_ALARM_PERMISSION = 31;

/** On Android notifee reads titles and bodies as HTML; on iOS it shows them as they are. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function createNotifeeNotifier(library: typeof Notifee): Notifier {
  const { default: notifee, AlarmType, AuthorizationStatus, EventType, TriggerType } = library;

  function allows({ authorizationStatus }: Notifee.NotificationSettings): boolean {
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  async function prepare({ id, channel, language, title, body }: Notice): Promise<Notifee.Notification> {
    const name = translatorFor(language)(`notifications.channels.${channel}`);
    await notifee.createChannel({ id: channel, name, sound: 'default' });
    return {
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      android: { channelId: channel, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    };
  }

  async function schedule(notice: ScheduledNotice): Promise<void> {
    const mayBeExact = Platform.OS === 'android' && Platform.Version < FIRST_API_WITH_ALARM_PERMISSION;
    await notifee.createTriggerNotification(await prepare(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at.getTime(),
      alarmManager: {
        type: mayBeExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  }

  async function replaceScheduled(notices: readonly ScheduledNotice[]): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const isAhead = (notice: ScheduledNotice): boolean => notice.at.getTime() > Date.now();
    // One that is past its time but still pending is only running late: cancelling would lose it.
    const kept = notices
      .filter((notice) => isAhead(notice) || pendingIds.includes(notice.id))
      .slice(0, MAX_SCHEDULED);
    const keptIds = new Set(kept.map((notice) => notice.id));
    await notifee.cancelTriggerNotifications(pendingIds.filter((id) => !keptIds.has(id)));
    // One that the system refuses must not hold back the others.
    await Promise.allSettled(kept.filter(isAhead).map(schedule));
  }

  return {
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    requestPermission: async () => allows(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    async show(notice) {
      await notifee.displayNotification(await prepare(notice));
    },
    replaceScheduled,
    cancelAll: () => notifee.cancelAllNotifications(),
    onBackgroundDelivery(task) {
      notifee.onBackgroundEvent(async ({ type }) => {
        if (type === EventType.DELIVERED) await task();
      });
    },
  };
}

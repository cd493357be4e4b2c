import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderService } from '../DeviceServices';

const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Notifee rejects a trigger that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** On Android the learner can block the channel while the app stays authorized. */
async function canNotify({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Notifee requires a handler at start-up. A tap only opens the app. */
export function registerBackgroundHandler(): void {
  notifee.onBackgroundEvent(async () => {});
}

export const reminderService: ReminderService = {
  async requestPermission() {
    return canNotify(await notifee.requestPermission());
  },

  async hasPermission() {
    return canNotify(await notifee.getNotificationSettings());
  },

  async scheduleReminder({ firstTriggerAt, title, body, channelName }) {
    // Creating an existing channel renames it, which follows a language change.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(
          firstTriggerAt.getTime(),
          Date.now() + MIN_TRIGGER_DELAY_MS,
        ),
        repeatFrequency: RepeatFrequency.DAILY,
        // The default, an exact alarm, needs a permission that the app removes.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  async cancelReminder() {
    await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  },

  openSystemSettings() {
    // `openNotificationSettings` does nothing on iOS.
    return Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();
  },
};

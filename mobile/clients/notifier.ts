import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { i18n } from '../locales';
import type { AlertPermission, Notifier } from '../models/alerts';
import { takeNewAlerts } from './pushGateway';

const CHANNEL = 'low-balance';
const TASK = 'check-alerts';
/** The shortest that Android allows. Both systems may wait much longer. */
const TASK_INTERVAL_MINUTES = 15;

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android says "denied" before it has ever asked, and can keep `granted` true
// while the app's notifications are switched off.
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('account.alerts.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  permission: async () =>
    permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ id, title, body, studentId }) {
    if ((await notifier.permission()) !== 'granted') return false;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { studentId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
    return true;
  },

  onOpened(handler) {
    const open = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      const studentId = response?.notification.request.content.data?.studentId;
      if (typeof studentId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(studentId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  setBackgroundChecks: enabled =>
    enabled
      ? BackgroundTask.registerTaskAsync(TASK, {
          minimumInterval: TASK_INTERVAL_MINUTES,
        })
      : BackgroundTask.unregisterTaskAsync(TASK),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};

// It is defined on import, because the system runs it without drawing the app.
TaskManager.defineTask(TASK, async () => {
  try {
    // An alert that cannot be shown now is left for the open app.
    if ((await notifier.permission()) === 'granted')
      await Promise.all((await takeNewAlerts()).map(notifier.show));
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

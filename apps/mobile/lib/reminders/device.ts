import { isRunningInExpoGo } from 'expo';
import type * as Library from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission, Reminder } from './plan';

const CHANNEL = 'reminders';

/** Missing in Expo Go on Android, where importing it throws. */
const Notifications =
  Platform.OS === 'android' && isRunningInExpoGo()
    ? undefined
    : // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('expo-notifications') as typeof Library);

/** From Android 14, exact alarms are off until the person allows them. */
const ALARM_NOTE =
  Platform.OS === 'android' && Platform.Version >= 34
    ? ' They can come late until you allow “Alarms & reminders” for Hiring in the phone’s settings, and restart Hiring.'
    : '';

export const DEVICE_NOTE = Notifications
  ? `Reminders are set on this phone, and brought up to date whenever you open Hiring.${ALARM_NOTE}`
  : 'Expo Go on Android cannot set reminders.';

/** A browser asks only after a press; a phone may ask when the first reminder is due to be set. */
export const MAY_ASK_UNPROMPTED: boolean = true;

const simplified = ({ granted, canAskAgain, status }: Library.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain && `${status}` === 'undetermined' ? 'undetermined' : 'denied';

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
const ensureChannel = async (): Promise<unknown> =>
  Notifications?.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function readPermission(): Promise<Permission> {
  if (!Notifications) return 'denied';
  return simplified(await Notifications.getPermissionsAsync());
}

export async function requestPermission(): Promise<Permission> {
  if (!Notifications) return 'denied';
  await ensureChannel();
  return simplified(await Notifications.requestPermissionsAsync());
}

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  if (!Notifications) return;
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await ensureChannel();
  for (const { at, title, body, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

/** Shows reminders while the app is open too, and reports a tap, including one that started the app. */
export function onReminderOpened(open: (path: string) => void): () => void {
  if (!Notifications) return () => undefined;
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const follow = (response: Library.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

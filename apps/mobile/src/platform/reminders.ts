import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Reminder {
  /** Milliseconds since the Unix epoch. */
  time: number;
  title: string;
  body: string;
  /** The route that a press opens. */
  url: string;
}

export const ARE_REMINDERS_SUPPORTED: boolean = true;

const CHANNEL_ID = 'lawn-reminders';

// Without a handler, a reminder that is due while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Lawn reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function hasReminderPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestReminderPermission(): Promise<boolean> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function writeSchedule(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { time, title, body, url } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { url } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
    });
  }
}

let lastWrite: Promise<void> = Promise.resolve();

/** Calls run one at a time, so the schedule ends as the `reminders` of the last call. */
export function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  const startWrite = (): Promise<void> => writeSchedule(reminders);
  lastWrite = lastWrite.then(startWrite, startWrite);
  return lastWrite;
}

/** Removes scheduled and delivered reminders. */
export async function cancelReminders(): Promise<void> {
  await replaceReminders([]);
  await Notifications.dismissAllNotificationsAsync();
}

/** Includes the press that launched the app. Returns the function that unsubscribes `listener`. */
export function subscribeToReminderPresses(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(url);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

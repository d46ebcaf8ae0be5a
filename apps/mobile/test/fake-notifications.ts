import { Subject } from 'rxjs';

/** The state of the system's notification centre. Tests read and set it directly. */
export const notificationCenter = { isPermissionGranted: true, scheduled: [], responses: new Subject() };

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function getPermissionsAsync() {
  return { granted: notificationCenter.isPermissionGranted };
}

export async function scheduleNotificationAsync(request) {
  notificationCenter.scheduled.push(request);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.scheduled = [];
}

export function addNotificationResponseReceivedListener(listener) {
  const subscription = notificationCenter.responses.subscribe(listener);
  return { remove: () => subscription.unsubscribe() };
}

export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();

/** A browser cannot schedule a notification without a push server, so its schedule is always empty. */
export const ARE_REMINDERS_SUPPORTED = false;

export async function hasReminderPermission(): Promise<boolean> {
  return false;
}

export const requestReminderPermission = hasReminderPermission;

export async function replaceReminders(): Promise<void> {}

export async function cancelReminders(): Promise<void> {}

export function subscribeToReminderPresses(): () => void {
  return () => {};
}

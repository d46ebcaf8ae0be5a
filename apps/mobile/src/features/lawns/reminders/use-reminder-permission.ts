import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { hasReminderPermission, requestReminderPermission } from '@/platform/reminders';

interface ReminderPermission {
  /** Undefined while it loads. It is read again on return from the system settings. */
  isGranted: boolean | undefined;
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { data, refetch } = useQuery({ queryKey: ['reminder-permission'], queryFn: hasReminderPermission });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);
  return { isGranted: data, requestPermission: () => requestReminderPermission().finally(refetch) };
}

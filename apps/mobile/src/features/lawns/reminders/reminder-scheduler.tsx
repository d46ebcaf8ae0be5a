import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { observeLawns } from '@/database/lawns';
import { replaceReminders, subscribeToReminderPresses, type Reminder } from '@/platform/reminders';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import { showToast } from '@/ui';
import { useLawnPlan } from '../plan/use-lawn-plan';
import { buildReminders } from './build-reminders';
import { useReminderPermission } from './use-reminder-permission';

function applySchedule(reminders: Reminder[]): void {
  replaceReminders(reminders).catch(() => showToast('error', "Couldn't update your reminders"));
}

function EmptySchedule(): ReactNode {
  useEffect(() => applySchedule([]), []);
  return null;
}

function LawnSchedule({ lawnId, lawnCount }: { lawnId: string; lawnCount: number }): ReactNode {
  const { clock } = useServices();
  const plan = useLawnPlan(lawnId);
  useEffect(() => {
    if (plan) applySchedule(buildReminders(plan, lawnCount, clock.getTime()));
  }, [plan, lawnCount, clock]);
  return null;
}

function EnabledSchedule(): ReactNode {
  const { activeLawnId } = useSettings();
  const lawns = useLiveQuery(observeLawns);
  const { isGranted } = useReminderPermission();
  if (!lawns || isGranted === undefined) return null;
  const lawn = lawns.find(({ id }) => id === activeLawnId) ?? lawns[0];
  return lawn && isGranted ? <LawnSchedule lawnId={lawn.id} lawnCount={lawns.length} /> : <EmptySchedule />;
}

/** Keeps the system's schedule equal to the plan, and opens the route of a pressed reminder. Renders nothing. */
export function ReminderScheduler(): ReactNode {
  useEffect(() => subscribeToReminderPresses((url) => router.navigate(url)), []);
  return useSettings().remindersEnabled ? <EnabledSchedule /> : <EmptySchedule />;
}

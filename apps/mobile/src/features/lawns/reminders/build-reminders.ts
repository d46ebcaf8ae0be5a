import dayjs from 'dayjs';
import type { Reminder } from '@/platform/reminders';
import type { LawnPlan } from '../plan/use-lawn-plan';

const REMINDER_HOUR = 9;

/**
 * Returns one reminder for each month of `plan` that starts after `currentTime`. All lawns share it, because
 * iOS keeps only 64 scheduled notifications.
 */
export function buildReminders(
  { lawn, months }: LawnPlan,
  lawnCount: number,
  currentTime: number,
): Reminder[] {
  return months
    .map(({ startDate, name, tasks }) => ({
      time: dayjs(startDate).hour(REMINDER_HOUR).valueOf(),
      title: `${name} jobs for your ${lawnCount > 1 ? `${lawnCount} lawns` : 'lawn'}`,
      body: `${lawn.name}: ${tasks.map(({ title }) => title).join(' · ')}`,
      url: lawnCount > 1 ? '/lawns' : `/lawns/${lawn.id}`,
    }))
    .filter(({ time }) => time > currentTime);
}

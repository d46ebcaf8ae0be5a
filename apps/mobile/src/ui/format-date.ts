import dayjs from 'dayjs';

/** `time` is milliseconds since the Unix epoch, or a local date as YYYY-MM-DD. */
export function formatDate(time: number | string): string {
  return dayjs(time).format('D MMM YYYY');
}

export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, h:mm a');
}

/** Formats the calendar time between two local dates, such as "23 days". Null when they are the same day. */
export function formatInterval(startTime: number | string, endTime: number | string): string | null {
  const countUnits = (unit: 'day' | 'month' | 'year'): number =>
    Math.round(dayjs(endTime).startOf('day').diff(dayjs(startTime).startOf('day'), unit, true));
  const dayCount = countUnits('day');
  if (dayCount <= 1) return dayCount === 1 ? '1 day' : null;
  if (dayCount <= 60) return `${dayCount} days`;
  return countUnits('month') < 24 ? `${countUnits('month')} months` : `${countUnits('year')} years`;
}

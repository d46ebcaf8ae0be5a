import dayjs from 'dayjs';

/** `time` is milliseconds since the Unix epoch, or a local date as YYYY-MM-DD. */
export function formatDate(time: number | string): string {
  return dayjs(time).format('D MMM YYYY');
}

export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, h:mm a');
}

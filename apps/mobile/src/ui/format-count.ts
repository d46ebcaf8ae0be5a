import { formatNumber } from '@lawn/agronomy';

/** `noun` is singular, and must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

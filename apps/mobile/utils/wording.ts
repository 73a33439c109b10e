import { DAY_MS, HOUR_MS, MINUTE_MS } from '@arena/shared';

/** "1 item", "3 items" */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "just now", "4 min ago", "2 hours ago" */
export function showAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${counted(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${counted(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

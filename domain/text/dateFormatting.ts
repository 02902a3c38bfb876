import { format } from 'date-fns/format';

/** Formats as "10 Jan 2027". */
export function formatDate(date: number | Date): string {
  return format(date, 'd MMM yyyy');
}

/** Formats as "14:05". */
export function formatTime(date: number | Date): string {
  return format(date, 'HH:mm');
}

export function formatDateTime(date: number | Date): string {
  return `${formatDate(date)}, ${formatTime(date)}`;
}

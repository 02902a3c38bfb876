import { millisecondsInMinute } from 'date-fns/constants';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats as "1:24:07" or "4:07". Rounds up, so that 0:00 means the time has gone. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats as "1 h 55 min" or "58 min", and never as less than a minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / millisecondsInMinute));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "3 of the 7", or "all 7" when `count` equals `totalCount`. */
export function formatShare(count: number, totalCount: number): string {
  return count === totalCount ? `all ${totalCount}` : `${count} of the ${totalCount}`;
}

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { formatCount } from './plurals';

const TIME_UNITS = [
  { name: 'day', lengthMs: millisecondsInDay },
  { name: 'hour', lengthMs: millisecondsInHour },
  { name: 'minute', lengthMs: millisecondsInMinute },
];

/** Such as "3 hours ago", or "just now" below one minute. */
export function formatElapsedTime(elapsedMs: number): string {
  const unit = TIME_UNITS.find(({ lengthMs }) => elapsedMs >= lengthMs);
  return unit ? `${formatCount(Math.floor(elapsedMs / unit.lengthMs), unit.name)} ago` : 'just now';
}

import { padTwoDigits } from '@fridgeside/shared/dates/days';
import type { ClockTime } from '@fridgeside/shared/dates/zones';
import { collapseWhitespace } from '@fridgeside/shared/text';

export type DayPeriod = 'AM' | 'PM';

const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?m?\.?)?$/;

/**
 * Reads "4", "430", "4.30", "16:30" or "4:30 pm", or returns null. An hour from 1 to 12 with neither
 * a leading zero nor "am" or "pm" is in assumedPeriod, which is null on the 24-hour clock.
 */
export function parseTypedTime(text: string, assumedPeriod: DayPeriod | null): ClockTime | null {
  const match = TYPED_TIME.exec(collapseWhitespace(text.normalize('NFKC')).toLowerCase());
  if (!match) return null;
  const [, hourText = '', minuteText = '00', periodLetter] = match;
  const hour = Number(hourText);
  if (hour > 23 || (hour > 12 && periodLetter === 'a')) return null;
  const isOn24HourClock = !periodLetter && (assumedPeriod === null || hour > 12 || hourText.startsWith('0'));
  const isAfternoon = periodLetter ? periodLetter === 'p' : assumedPeriod === 'PM';
  return `${padTwoDigits(isOn24HourClock ? hour : (hour % 12) + (isAfternoon ? 12 : 0))}:${minuteText}`;
}

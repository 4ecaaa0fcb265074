import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { findTimingError } from '@fridgeside/shared/calendar/timing';
import fc from 'fast-check';
import { parseQuickLine } from '../../mobile/src/events/quickLine/parseQuickLine';
import { formatOccurrenceSpan } from '../../mobile/src/lib/occurrenceText';
import { HOME_ZONE, PROCESS_ZONES, setProcessZone } from './helpers';

const CONTEXT = {
  today: '2027-03-10',
  selectedDate: '2027-03-12',
  isMonthFirst: true,
  timeZone: HOME_ZONE,
  members: ['Mia', 'Leo', 'May', 'April', 'Zoë', 'Sam Rivera', 'Will', 'נועה'].map((name) => ({
    id: randomUUID(),
    name,
  })),
};

function summarizeLine(line, context = CONTEXT) {
  const { content, error } = parseQuickLine(line, context);
  if (!content) return error;
  const span = formatOccurrenceSpan(getOccurrence(content, HOME_ZONE), context.today, {
    timeZone: HOME_ZONE,
    uses24HourClock: true,
  });
  const names = content.memberIds.map((memberId) => context.members.find(({ id }) => id === memberId).name);
  const { title, rrule, recurrenceEnd, visibility } = content;
  return [title, span, names.join(), rrule, recurrenceEnd, visibility === 'private' && 'private']
    .filter(Boolean)
    .join(' | ');
}

const EXAMPLES = {
  'Dentist 3pm Mia': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | Mia',
  '  dentist,  3 P.M.,  mia ': 'dentist | Fri 12 Mar, 15:00 – 16:00 | Mia',
  'Dentist 3pm Mia.': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | Mia',
  '3.30pm Dentist for zoe': 'Dentist | Fri 12 Mar, 15:30 – 16:30 | Zoë',
  'Dentist (Mia) @ 15:00': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | Mia',
  'Mia dentist 3pm': 'Mia dentist | Fri 12 Mar, 15:00 – 16:00 | Mia',
  'swim 4-5 Mia and Leo': 'swim | Fri 12 Mar, 16:00 – 17:00 | Mia,Leo',
  'swim tomorrow 4-5': 'swim | Thu 11 Mar, 16:00 – 17:00',
  'swim 4-5 tomorrow': 'swim | Thu 11 Mar, 16:00 – 17:00',
  'swim 6-7am': 'swim | Fri 12 Mar, 06:00 – 07:00',
  'party tomorrow at 2': 'party | Thu 11 Mar, 14:00 – 15:00',
  'party tomorrow at 2 at the park': 'party at the park | Thu 11 Mar, 14:00 – 15:00',
  'Fair 11-1': 'Fair | Fri 12 Mar, 11:00 – 13:00',
  'Fair from 11am to 12pm': 'Fair | Fri 12 Mar, 11:00 – 12:00',
  'Course 9am till 5': 'Course | Fri 12 Mar, 09:00 – 17:00',
  'Flight 06:15': 'Flight | Fri 12 Mar, 06:15 – 07:15',
  'Shift 22:00-11:00': 'Shift | Fri 12 Mar, 22:00 – Sat 13 Mar, 11:00',
  'Shift 18:00-07:00': 'Shift | Fri 12 Mar, 18:00 – Sat 13 Mar, 07:00',
  'Sleepover 7pm-7am Leo': 'Sleepover | Fri 12 Mar, 19:00 – Sat 13 Mar, 07:00 | Leo',
  'Run 3pm for 45 min': 'Run | Fri 12 Mar, 15:00 – 15:45',
  'Lunch at noon with Sam': 'Lunch | Fri 12 Mar, 12:00 – 13:00 | Sam Rivera',
  'Breakfast club at 7:30': 'Breakfast club | Fri 12 Mar, 07:30 – 08:30',
  'Film night at 8': 'Film night | Fri 12 Mar, 20:00 – 21:00',
  'Quiz tonight at 8': 'Quiz | Wed 10 Mar, 20:00 – 21:00',
  'Film night': 'Film night | Fri 12 Mar, all day',
  'Parents’ evening 6pm': 'Parents’ evening | Fri 12 Mar, 18:00 – 19:00',
  'Vet 3pm cat': 'Vet cat | Fri 12 Mar, 15:00 – 16:00',
  'A day out': 'A day out | Fri 12 Mar, all day',
  '5 day challenge': '5 day challenge | Fri 12 Mar, all day',
  'Year 3-4 play': 'Year 3-4 play | Fri 12 Mar, all day',
  'Buy sun cream': 'Buy sun cream | Fri 12 Mar, all day',
  'Party at 5 Elm Road 3pm': 'Party at 5 Elm Road | Fri 12 Mar, 15:00 – 16:00',
  'Sunday school Sunday 10am': 'Sunday school | Sun 14 Mar, 10:00 – 11:00',
  'Match on Saturday 10am': 'Match | Sat 13 Mar, 10:00 – 11:00',
  'Match Wednesday 9am': 'Match | Wed 10 Mar, 09:00 – 10:00',
  'Camp 19-21 March Mia': 'Camp | Fri 19 Mar – Sun 21 Mar | Mia',
  'Camp Monday for 3 days': 'Camp | Mon 15 Mar – Wed 17 Mar',
  'Check-up in 2 weeks': 'Check-up | Wed 24 Mar, all day',
  'Check-up on the 15th at 4': 'Check-up | Mon 15 Mar, 16:00 – 17:00',
  'Check-up on the 2nd': 'Check-up | Fri 2 Apr, all day',
  'Meet on the 2nd floor': 'Meet on the 2nd floor | Fri 12 Mar, all day',
  'Tax 5 Jan': 'Tax | Wed 5 Jan 2028, all day',
  'Tax 4/5': 'Tax | Mon 5 Apr, all day',
  'Dentist 3pm May': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | May',
  'Dentist April 3pm': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | April',
  'Dentist at 3 May': 'Dentist | Fri 12 Mar, 15:00 – 16:00 | May',
  'Dentist 5 May April': 'Dentist | Wed 5 May, all day | April',
  'Dentist May 5 3pm April': 'Dentist | Wed 5 May, 15:00 – 16:00 | April',
  'Dentist March 20 May': 'Dentist | Sat 20 Mar, all day | May',
  'Mia’s 7th birthday': 'Mia’s 7th birthday | Fri 12 Mar, all day | Mia',
  'Pick up Leo 3pm': 'Pick up Leo | Fri 12 Mar, 15:00 – 16:00 | Leo',
  'Plumber will call 3pm': 'Plumber will call | Fri 12 Mar, 15:00 – 16:00',
  'Fly to Miami': 'Fly to Miami | Fri 12 Mar, all day',
  'חוג 16:00 נועה': 'חוג | Fri 12 Mar, 16:00 – 17:00 | נועה',
  'Judo every Tue and Thu 5pm Leo': 'Judo | Tue 16 Mar, 17:00 – 18:00 | Leo | FREQ=WEEKLY;BYDAY=TU,TH',
  'Bins every other Monday': 'Bins | Mon 15 Mar, all day | FREQ=WEEKLY;INTERVAL=2;BYDAY=MO',
  'Pills 8am every day': 'Pills | Fri 12 Mar, 08:00 – 09:00 | FREQ=DAILY',
  'Judo Tuesdays 5pm': 'Judo | Tue 16 Mar, 17:00 – 18:00 | FREQ=WEEKLY;BYDAY=TU',
  'Judo on Mondays and Fridays 4-5': 'Judo | Fri 12 Mar, 16:00 – 17:00 | FREQ=WEEKLY;BYDAY=MO,FR',
  'Sunday school Sundays': 'Sunday school | Sun 14 Mar, all day | FREQ=WEEKLY;BYDAY=SU',
  'Judo Tues 5pm': 'Judo | Tue 16 Mar, 17:00 – 18:00',
  'Judo Tuesdays 5pm until June 1': 'Judo | Tue 16 Mar, 17:00 – 18:00 | FREQ=WEEKLY;BYDAY=TU | 2027-06-01',
  'Judo Tuesdays until 4 May 5pm Leo':
    'Judo | Tue 16 Mar, 17:00 – 18:00 | Leo | FREQ=WEEKLY;BYDAY=TU | 2027-05-04',
  'Course Mondays 9am till 5': 'Course | Mon 15 Mar, 09:00 – 17:00 | FREQ=WEEKLY;BYDAY=MO',
  'Kit every Monday for 3 weeks': 'Kit | Mon 15 Mar, all day | FREQ=WEEKLY;BYDAY=MO | 2027-04-04',
  'Judo Tuesdays until 13 March': 'The repeat ends before it starts.',
  'Dinner out tomorrow 7': 'Dinner out | Thu 11 Mar, 19:00 – 20:00',
  'swim every saturday 9 zoe': 'swim | Sat 13 Mar, 09:00 – 10:00 | Zoë | FREQ=WEEKLY;BYDAY=SA',
  'Trip for Year 7 tomorrow': 'Trip for Year 7 | Thu 11 Mar, all day',
  'Therapy Mon 10am private': 'Therapy | Mon 15 Mar, 10:00 – 11:00 | private',
  'Private: interview 4-5': 'interview | Fri 12 Mar, 16:00 – 17:00 | private',
  'Buy the ring (private) tomorrow': 'Buy the ring | Thu 11 Mar, all day | private',
  'Private piano lesson 4pm Mia': 'Private piano lesson | Fri 12 Mar, 16:00 – 17:00 | Mia',
  'Therapy 4pm private after school': 'Therapy after school | Fri 12 Mar, 16:00 – 17:00 | private',
  'Talk 4pm private with tutor': 'Talk with tutor | Fri 12 Mar, 16:00 – 17:00 | private',
  'Private Monday school complaint': 'school complaint | Mon 15 Mar, all day | private',
  'Swim Mon and Wed 4pm Mia': 'Swim | Mon 15 Mar, 16:00 – 17:00 | Mia | FREQ=WEEKLY;BYDAY=MO,WE | 2027-03-21',
  'Exams on Tuesday, Thursday & Friday':
    'Exams | Tue 16 Mar, all day | FREQ=WEEKLY;BYDAY=TU,TH,FR | 2027-03-22',
  'Swim 4pm Mon/Wed for 2 weeks': 'Swim | Mon 15 Mar, 16:00 – 17:00 | FREQ=WEEKLY;BYDAY=MO,WE | 2027-03-28',
  'Swim Mon 4pm and Wed 5pm': 'This names two days. Add each on its own line.',
  'Swim Mon 4pm and Wed': 'This names two days. Add each on its own line.',
  'tomorrow 3pm': 'Give the event a title.',
};

for (const [line, expectedSummary] of Object.entries(EXAMPLES)) {
  test(`reads "${line}"`, () => assert.equal(summarizeLine(line), expectedSummary));
}

for (const processZone of PROCESS_ZONES) {
  test(`a device in ${processZone} reads dates and times as the household's`, (context) => {
    setProcessZone(context, processZone);
    assert.equal(summarizeLine('party tomorrow at 2'), EXAMPLES['party tomorrow at 2']);
  });
}

test('a numeric date has the day first outside the United States', () => {
  assert.equal(summarizeLine('Tax 4/5', { ...CONTEXT, isMonthFirst: false }), 'Tax | Tue 4 May, all day');
});

test('a title over the limit is refused, not cut', () => {
  assert.equal(summarizeLine('x'.repeat(101)), 'Use 100 characters or fewer.');
});

test('a very long paste is refused', () => {
  assert.match(summarizeLine('3pm '.repeat(100_000)), /too long/);
});

test('any line gives a valid event or a message', () => {
  const word = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(EXAMPLES).flatMap((line) => line.split(' '))) },
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(word, { maxLength: 9 }), (words) => {
    const { content, error } = parseQuickLine(words.join(' '), CONTEXT);
    assert.ok(content ? findTimingError(content) === null : error);
  });
  fc.assert(property, {
    seed: 1,
    numRuns: 3000,
    examples: [[['x in 9999999 days at 3']], [['x 3pm in 99999999999 weeks']]],
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCalendar, buildComponent, buildEntry } from '../support/calendarFiles';
import { expandCalendar, parseText } from './helpers';

const START = 'DTSTART;TZID=America/New_York:20270302T160000';
const ALL_DAY_START = 'DTSTART;VALUE=DATE:20270302';
const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';

function listStarts(...parts) {
  const calendar = parseText(buildCalendar(...parts));
  assert.deepEqual([calendar.skipped, calendar.warnings], [[], []]);
  return expandCalendar(calendar).map((line) => line.split(' ')[0].replace('2027-', ''));
}

const ZONE_CASES = [
  ['an IANA name without a VTIMEZONE', 'Europe/Berlin', '07:00'],
  ['an IANA name behind a vendor prefix', '/mozilla.org/20050126_1/Europe/Berlin', '07:00'],
  ['a Windows name', 'W. Europe Standard Time', '07:00'],
  ['a display name with cities', '"(UTC+01:00) Amsterdam, Berlin, Bern"', '07:00'],
  ['an unquoted display name', '(UTC-06:00) Central Time (US & Canada)', '14:00'],
  ['an abbreviation', 'BST', '08:00'],
  ['a bare offset', 'GMT+05:30', '03:30'],
];
for (const [name, tzid, expectedTime] of ZONE_CASES) {
  test(`a TZID is read from ${name}`, () => {
    assert.deepEqual(listStarts(buildEntry('Fair', `DTSTART;TZID=${tzid}:20270701T090000`)), [
      `07-01T${expectedTime}`,
    ]);
  });
}

// prettier-ignore
const START_CASES = [
  ['a floating time is in the household zone', ['DTSTART:20270302T160000'], ['03-02T21:00']],
  ['a date needs no VALUE=DATE', ['DTSTART:20270302'], ['03-02']],
  ['a TZID on a date is ignored', ['DTSTART;VALUE=DATE;TZID=Asia/Tokyo:20270302'], ['03-02']],
  ['an ISO 8601 time with an offset is read', ['DTSTART:2027-03-02T16:00:00+01:00'], ['03-02T15:00']],
  ['the Outlook all-day flag makes a date', ['DTSTART;TZID=Europe/Berlin:20270302T000000', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'], ['03-02']],
  ['a series keeps the wall clock of its own zone', ['DTSTART;TZID=Europe/London:20270323T160000', 'RRULE:FREQ=WEEKLY;COUNT=2'], ['03-23T16:00', '03-30T15:00']],
  ['spaces in BYDAY are ignored', [ALL_DAY_START, 'RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=TU, WE;'], ['03-02', '03-03']],
  ['a BYHOUR that restates the start is dropped', [START, 'RRULE:FREQ=DAILY;COUNT=1;BYHOUR=16;BYMINUTE=0'], ['03-02T21:00']],
  ['a yearly 29 February skips other years', ['DTSTART:20200229', 'RRULE:FREQ=YEARLY'], ['2028-02-29']],
  ['an UNTIL at local midnight includes that day', [ALL_DAY_START, 'RRULE:FREQ=WEEKLY;UNTIL=20270308T230000Z'], ['03-02', '03-09']],
  ['an UNTIL at the end of a local day excludes the next', [ALL_DAY_START, 'RRULE:FREQ=WEEKLY;UNTIL=20270309T045959Z'], ['03-02']],
  ['a date UNTIL includes that day in a timed series', [START, 'RRULE:FREQ=WEEKLY;UNTIL=20270309'], ['03-02T21:00', '03-09T21:00']],
  ['a start off its rule occurs and counts', [ALL_DAY_START, 'RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=3'], ['03-02', '03-05', '03-12']],
  ['an EXDATE removes a start that is off its rule', [START, 'RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2', 'EXDATE:20270302T210000Z'], ['03-05T21:00']],
  ['an EXDATE list can mix UTC times and dates', [START, THREE_WEEKS, 'EXDATE:20270302T210000Z,20270316'], ['03-09T21:00']],
  ['a midnight EXDATE applies to an all-day series', [ALL_DAY_START, THREE_WEEKS, 'EXDATE;TZID=Asia/Tokyo:20270309T000000', 'EXDATE:20270315T230000Z'], ['03-02']],
  ['an RDATE without a rule keeps the first date', [ALL_DAY_START, 'RDATE;VALUE=DATE:20270302,20270320'], ['03-02', '03-20']],
  ['an RDATE can add a second time on one day', [START, 'RDATE:20270302T230000Z'], ['03-02T21:00', '03-02T23:00']],
  ['BYYEARDAY counts from either end of the year', ['DTSTART:20270410', 'RRULE:FREQ=YEARLY;BYYEARDAY=100,-1;COUNT=3'], ['04-10', '12-31', '2028-04-09']],
  ['BYWEEKNO selects weeks by their ISO number', ['DTSTART:20270112', 'RRULE:FREQ=YEARLY;BYWEEKNO=2,4;BYDAY=TU;COUNT=3'], ['01-12', '01-26', '2028-01-11']],
  ['BYWEEKNO alone keeps the weekday of the start', ['DTSTART:20270112', 'RRULE:FREQ=YEARLY;BYWEEKNO=2,-1;COUNT=2'], ['01-12', '12-28']],
  ['a series that starts in a skipped hour keeps its written time', ['DTSTART;TZID=Europe/Berlin:20270328T023000', 'RRULE:FREQ=DAILY;COUNT=3'], ['03-28T01:30', '03-29T00:30', '03-30T00:30']],
  ['a cancelled entry is left out', [START, 'STATUS:CANCELLED'], []],
];
for (const [name, lines, expectedStarts] of START_CASES) {
  test(name, () => assert.deepEqual(listStarts(buildEntry('Swim', ...lines)), expectedStarts));
}

// prettier-ignore
const END_CASES = [
  ['an all-day DTEND is exclusive', [ALL_DAY_START, 'DTEND;VALUE=DATE:20270305'], '2027-03-04'],
  ['an all-day DTEND equal to the start is one day', [ALL_DAY_START, 'DTEND:20270302'], '2027-03-02'],
  ['a timed entry without an end has no length', [START], '2027-03-02T21:00'],
  ['a DURATION of a day follows a clock change', ['DTSTART:20270313T160000', 'DURATION:P1D'], '2027-03-14T20:00'],
  ['a series that starts in a skipped hour keeps its written length', ['DTSTART:20270314T023000', 'DTEND:20270314T030000', THREE_WEEKS], '2027-03-28T07:00'],
  ['an RDATE period has its own length', [START, 'RDATE;VALUE=PERIOD:20270305T100000Z/PT3H'], '2027-03-05T13:00'],
];
for (const [name, lines, expectedEnd] of END_CASES) {
  test(name, () => {
    const occurrences = expandCalendar(parseText(buildCalendar(buildEntry('Swim', ...lines))));
    assert.equal(occurrences.at(-1).split(' ')[1], expectedEnd);
  });
}

const SKIP_CASES = [
  ['no start', [], /no start date/],
  ['30 February', ['DTSTART:20270230'], /start date cannot be read/],
  ['an end before its start', [START, 'DTEND:20270301T100000Z'], /ends before it starts/],
  ['an hourly rule', [START, 'RRULE:FREQ=HOURLY'], /daily, weekly, monthly or yearly/],
  ['an unreadable EXDATE', [START, THREE_WEEKS, 'EXDATE:soon'], /removed dates cannot be read/],
];
for (const [name, lines, expectedReason] of SKIP_CASES) {
  test(`an entry with ${name} is named, and its neighbour arrives`, () => {
    const { series, skipped } = parseText(
      buildCalendar(buildEntry('Bad', ...lines), buildEntry('Good', START)),
    );
    assert.deepEqual([series.map(({ uid }) => uid), skipped.map(({ title }) => title)], [['Good'], ['Bad']]);
    assert.match(skipped[0].reason, expectedReason);
  });
}

const CLEAN_TEXT = buildCalendar(buildEntry('Swim\\, then caf\r\n é', START, THREE_WEEKS));
const SPELLINGS = {
  'a byte-order mark': `\uFEFF${CLEAN_TEXT}`,
  'lone CRs': CLEAN_TEXT.replaceAll('\r\n', '\r'),
  'lone LFs': CLEAN_TEXT.replaceAll('\r\n', '\n'),
  'a missing END:VEVENT': CLEAN_TEXT.replace('END:VEVENT', ''),
  'an unfolded line of text': CLEAN_TEXT.replace('RRULE', 'DESCRIPTION:Bring\r\na towel\r\nRRULE'),
  'a fold inside a character': Buffer.from(CLEAN_TEXT.replaceAll('é', '\xC3\r\n \xA9'), 'latin1'),
};
for (const [name, text] of Object.entries(SPELLINGS)) {
  test(`a file with ${name} reads like the clean one`, () => {
    assert.equal(expandCalendar(parseText(text)).at(-1), '2027-03-16T20:00 2027-03-16T20:00 Swim, then café');
  });
}

test('a custom VTIMEZONE gives a series its clock changes', () => {
  const buildPeriod = (name, from, to, month) =>
    buildComponent(
      name,
      'DTSTART:16010101T030000',
      `TZOFFSETFROM:${from}`,
      `TZOFFSETTO:${to}`,
      `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
    );
  const zone = buildComponent(
    'VTIMEZONE',
    'TZID:Club time',
    buildPeriod('STANDARD', '+0300', '+0200', 10),
    buildPeriod('DAYLIGHT', '+0200', '+0300', 3),
  );
  const entry = buildEntry('Swim', 'DTSTART;TZID=Club time:20270323T160000', 'RRULE:FREQ=WEEKLY;COUNT=2');
  assert.deepEqual(listStarts(entry, zone), ['03-23T14:00', '03-30T13:00']);
});

test('an override moves only the series with its UID', () => {
  const override = buildEntry('Swim', 'RECURRENCE-ID:20270302T210000Z', 'DTSTART:20270304T100000Z');
  const rule = 'RRULE:FREQ=WEEKLY;COUNT=1';
  assert.deepEqual(listStarts(override, buildEntry('Swim', START, rule), buildEntry('Piano', START, rule)), [
    '03-02T21:00',
    '03-04T10:00',
  ]);
});

test('a midnight RECURRENCE-ID applies to an all-day series', () => {
  const override = buildEntry(
    'Bins',
    'RECURRENCE-ID;TZID=GMT Standard Time:20270309T000000',
    'DTSTART:20270310',
  );
  assert.deepEqual(listStarts(buildEntry('Bins', ALL_DAY_START, THREE_WEEKS), override), [
    '03-02',
    '03-10',
    '03-16',
  ]);
});

test('a cancelled override removes its occurrence', () => {
  const override = buildEntry('Bins', 'RECURRENCE-ID:20270309', 'STATUS:CANCELLED');
  assert.deepEqual(listStarts(buildEntry('Bins', ALL_DAY_START, THREE_WEEKS), override), ['03-02', '03-16']);
});

test('an EXDATE also deletes a leftover override of its occurrence', () => {
  const override = buildEntry('Bins', 'RECURRENCE-ID:20270309', 'DTSTART:20270310');
  assert.deepEqual(listStarts(buildEntry('Bins', ALL_DAY_START, THREE_WEEKS, 'EXDATE:20270309'), override), [
    '03-02',
    '03-16',
  ]);
});

test('a small file whose RDATEs multiply a long description is refused', () => {
  const dates = Array.from({ length: 4000 }, (_, index) => `${3000 + index}0101`);
  const entry = buildEntry(
    'Fair',
    ALL_DAY_START,
    `DESCRIPTION:${'x'.repeat(10_000)}`,
    `RDATE:${dates.join()}`,
  );
  assert.throws(() => parseText(buildCalendar(entry)), { status: 413 });
});

function buildRangeOverride(recurrenceId, ...lines) {
  return buildEntry('Swim', `RECURRENCE-ID;RANGE=THISANDFUTURE:${recurrenceId}`, ...lines);
}

test('a THISANDFUTURE override changes the time of the later occurrences', () => {
  const override = buildRangeOverride('20270309T210000Z', 'DTSTART:20270309T220000Z');
  assert.deepEqual(listStarts(buildEntry('Swim', START, THREE_WEEKS), override), [
    '03-02T21:00',
    '03-09T22:00',
    '03-16T21:00',
  ]);
});

test('a THISANDFUTURE override moves the later weekdays, exclusions and end by its days', () => {
  const weekends = buildEntry(
    'Swim',
    'DTSTART:20270306',
    'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;UNTIL=20270404',
    'EXDATE:20270403',
  );
  const starts = listStarts(weekends, buildRangeOverride('20270320', 'DTSTART:20270321'));
  assert.deepEqual(starts, ['03-06', '03-07', '03-21', '03-22', '04-05']);
});

const SWIM_WITH_MOVED_END = [
  buildEntry('Swim', ALL_DAY_START, THREE_WEEKS),
  buildEntry('Swim', 'RECURRENCE-ID:20270316', 'DTSTART:20270317'),
];

test('a THISANDFUTURE cancellation removes a later moved occurrence', () => {
  assert.deepEqual(listStarts(SWIM_WITH_MOVED_END, buildRangeOverride('20270309', 'STATUS:CANCELLED')), [
    '03-02',
  ]);
});

test('a private THISANDFUTURE override makes a later moved occurrence private', () => {
  const text = buildCalendar(SWIM_WITH_MOVED_END, buildRangeOverride('20270309', 'CLASS:PRIVATE'));
  assert.equal(parseText(text).series[0].parts[0].isPrivate, true);
});

test('of two overrides of one day, the higher SEQUENCE wins whatever time each names', () => {
  const overrides = [
    buildEntry('Swim', 'RECURRENCE-ID:20270302T210000Z', 'DTSTART:20270304T100000Z', 'SEQUENCE:2'),
    buildEntry('Swim', 'RECURRENCE-ID:20270302T220000Z', 'DTSTART:20270303T100000Z'),
  ];
  assert.deepEqual(listStarts(buildEntry('Swim', START), overrides), ['03-04T10:00']);
});

test('entries without a UID all arrive, except exact copies', () => {
  const entries = ['Year 3', 'Year 4', 'Year 4'].map((notes) =>
    buildEntry('Swim', 'UID:', START, `DESCRIPTION:${notes}`),
  );
  assert.equal(listStarts(entries).length, 2);
});

test('a display name that is only an offset follows the summer time of the household', () => {
  const text = buildCalendar(buildEntry('Fair', 'DTSTART;TZID="(GMT -05:00)":20270701T090000'));
  assert.equal(parseText(text).series[0].main.start, '2027-07-01T13:00:00.000Z');
});

test('an override without its series is a single event', () => {
  assert.deepEqual(listStarts(buildEntry('Swim', 'RECURRENCE-ID:20270301T210000Z', START)), ['03-02T21:00']);
});

test('unrelated entries that share a UID all arrive', () => {
  assert.deepEqual(listStarts(buildEntry('Bins', ALL_DAY_START), buildEntry('Bins', 'DTSTART:20270309')), [
    '03-02',
    '03-09',
  ]);
});

test('the highest SEQUENCE of an entry wins', () => {
  assert.deepEqual(
    listStarts(buildEntry('Fair', 'DTSTART:20270309', 'SEQUENCE:2'), buildEntry('Fair', ALL_DAY_START)),
    ['03-09'],
  );
});

test('a long title is shortened and kept whole in the notes', () => {
  const title = '🌮'.repeat(101);
  const [{ main }] = parseText(buildCalendar(buildEntry(title, START, 'DESCRIPTION:Bring cash'))).series;
  assert.deepEqual([main.title, main.notes], ['🌮'.repeat(100), `${title}\n\nBring cash`]);
});

// prettier-ignore
const NOTES_CASES = [
  ['Google’s HTML notes become plain text', 'a@google.com', '<b>Hat</b> &amp\\; coat<br><a href="https://example.com/1">Form</a>', 'Hat & coat\nForm (https://example.com/1)'],
  ['Google’s plain notes keep their angle brackets', 'a@google.com', 'Ann <a@example.com> if x<3', 'Ann <a@example.com> if x<3'],
  ['notes from other programs keep their tags', 'a', '<b>Hat</b>', '<b>Hat</b>'],
];
for (const [name, uid, description, expectedNotes] of NOTES_CASES) {
  test(name, () => {
    const text = buildCalendar(buildEntry('Trip', `UID:${uid}`, START, `DESCRIPTION:${description}`));
    assert.equal(parseText(text).series[0].main.notes, expectedNotes);
  });
}

test('every CLASS but PUBLIC is private', () => {
  const entries = ['PUBLIC', 'private', 'CONFIDENTIAL', 'X-SECRET'].map((name) =>
    buildEntry(name, START, `CLASS:${name}`),
  );
  assert.deepEqual(
    parseText(buildCalendar(entries)).series.map(({ main }) => main.isPrivate),
    [false, true, true, true],
  );
});

const WARNING_CASES = [
  ['an unknown zone', CLEAN_TEXT.replace('America/New_York', 'Narnia'), /“Narnia” is unknown/],
  ['a cut-off end', CLEAN_TEXT.replace('END:VCALENDAR', ''), /stops part-way/],
  ['another encoding', Buffer.from(CLEAN_TEXT, 'latin1'), /not saved as UTF-8/],
];
for (const [name, text, expectedWarning] of WARNING_CASES) {
  test(`a file with ${name} gets a warning that names the cause`, () => {
    assert.match(parseText(text).warnings.join(), expectedWarning);
  });
}

import { randomUUID } from 'node:crypto';
import { buildSchoolCalendar } from '../support/calendarFiles';
import { chooseCalendarFile } from './calendarHelpers';
import { addItem } from './groceryHelpers';
import { blockApi, createErrorHandler } from './screenVisits';

const clickRole = (role, name) => (page) => page.getByRole(role, { name }).first().click();
const clickButton = (name) => clickRole('button', name);
const clickField = (label) => (page) => page.getByLabel(label, { exact: true }).click();
const fillField = (name, text) => (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
const waitForRole = (role, name) => (page) => page.getByRole(role, { name }).first().waitFor();
const waitForError = waitForRole('alert');
const waitForSheet = waitForRole('dialog');

const refuseGroceries = (page) => page.route('/groceries', createErrorHandler(400, 'The list is full.'));

/**
 * Every screen, with its sheets and other states.
 *
 * - `name` is the registered name, with a variant after a space if the screen has several rows.
 * - `path` is under /app/. Each {key} is an id from createScreenHousehold, so the row needs content.
 * - `actor` is one of createScreenHousehold's, by default the owner.
 * - `hasWideLayout` marks a screen that a tablet arranges differently, and `blocksApi` one that shows offline.
 * - `states` maps a name to its steps. States run in order on one page, and a sheet is closed after its state.
 */
export const SCREEN_TABLE = [
  {
    name: 'Welcome',
    title: 'Welcome',
    actor: 'signedOut',
    path: '',
    states: {
      error: [clickButton('Send code'), waitForError],
      code: [
        (page) => fillField('Email', `${randomUUID().slice(0, 8)}@example.com`)(page),
        clickButton('Send code'),
        waitForRole('textbox', 'Code'),
      ],
      wrongCode: [fillField('Code', '12345'), clickButton('Sign in'), waitForError],
    },
  },
  { name: 'ServerAddress', title: 'Server', actor: 'signedOut', path: 'server' },
  { name: 'NoHousehold', title: 'Welcome', actor: 'newUser', path: '' },
  {
    name: 'CreateHousehold',
    title: 'Create Household',
    actor: 'newUser',
    path: 'create',
    states: {
      errors: [clickButton('Create'), waitForError],
      timeZones: [clickButton('Time zone'), waitForSheet],
    },
  },
  { name: 'ScanInvite', title: 'Scan Invite', actor: 'newUser', path: 'scan' },
  { name: 'JoinHousehold', title: 'Join Household', actor: 'newUser', path: 'join/{invite}' },
  { name: 'FirstSync', title: 'Opening Your Household', actor: 'adult', path: '', blocksApi: true },
  { name: 'Household adult', title: 'Household', actor: 'adult', path: 'household' },
  { name: 'KioskSetup adult', title: 'Kiosk Setup', actor: 'adult', path: 'kiosk/setup' },
  { name: 'Today', title: 'Today', path: '', hasWideLayout: true },
  {
    name: 'Calendar',
    title: 'Calendar',
    path: 'calendar',
    hasWideLayout: true,
    states: {
      menu: [clickButton('Calendar options'), waitForSheet],
      quickAdd: [fillField('Quick add', 'Dentist 3pm Leo'), waitForRole('group', 'Event to add')],
      monthChooser: [fillField('Quick add', ''), clickButton('choose month and year')],
    },
  },
  {
    name: 'EventEditor new',
    title: 'New Event',
    path: 'event',
    states: {
      error: [clickButton('Save'), waitForError],
      date: [clickField('Start date'), waitForSheet],
      repeat: [clickButton('Repeat'), waitForSheet],
      discard: [fillField('Title', 'Picnic'), clickButton('Cancel'), waitForSheet],
    },
  },
  {
    name: 'EventEditor series',
    title: 'Edit Event',
    path: 'event?eventId={event}',
    states: {
      places: [clickButton('Riverside Pool'), waitForSheet],
      delete: [clickButton('Delete event'), waitForSheet],
    },
  },
  { name: 'EventEditor subscribed', title: 'Event', path: 'event?eventId={subscribedEvent}' },
  { name: 'EventEditor missing', title: 'Event', path: 'event?eventId=missing' },
  { name: 'Search', title: 'Search', path: 'search', states: { results: [fillField('Search', 'oo')] } },
  {
    name: 'DisplaySettings',
    title: 'Week and Clock',
    path: 'display',
    states: { clock: [clickButton('Clock'), waitForSheet] },
  },
  { name: 'PrintWeek', title: 'Print the Week', path: 'print' },
  { name: 'Chores', title: 'Chores', path: 'chores' },
  {
    name: 'ChoreEditor new',
    title: 'New Chore',
    path: 'chores/edit',
    states: { pictures: [clickButton('Picture'), waitForSheet], weekly: [clickRole('radio', 'Weekly')] },
  },
  { name: 'ChoreEditor rotation', title: 'Edit Chore', path: 'chores/edit?choreId={chore}' },
  { name: 'Groceries', title: 'Groceries', path: 'groceries' },
  {
    name: 'Groceries items',
    title: 'Groceries',
    path: 'groceries?focus=quickAdd',
    needsContent: true,
    states: {
      edit: [clickButton(/^Edit /), waitForSheet],
      checked: [clickButton(/^Checked/)],
      undo: [clickButton('Clear checked'), waitForRole('button', 'Undo')],
      refused: [refuseGroceries, (page) => addItem(page, 'Flour'), waitForRole('button', 'See why')],
      reasons: [clickButton('See why'), waitForSheet],
      offline: [
        clickButton('See why'),
        clickButton('Got it'),
        blockApi,
        (page) => addItem(page, 'Flour'),
        (page) => page.getByText('Offline').waitFor(),
      ],
    },
  },
  { name: 'Meals', title: 'Meals', path: 'meals' },
  {
    name: 'AddressBook',
    title: 'Address Book',
    path: 'address-book',
    states: { places: [clickRole('tab', 'Places')] },
  },
  { name: 'ContactEditor person', title: 'Edit Person', path: 'address-book/edit?contactId={person}' },
  { name: 'ContactEditor place', title: 'Edit Place', path: 'address-book/edit?contactId={place}' },
  {
    name: 'Household',
    title: 'Household',
    path: 'household',
    states: {
      holidays: [clickButton('Holidays'), waitForSheet],
      handOver: [clickButton('Leave household'), waitForSheet],
    },
  },
  { name: 'HouseholdEditor', title: 'Edit Household', path: 'household/edit' },
  { name: 'AddChild', title: 'Add Child', path: 'household/add-child' },
  { name: 'MemberEditor', title: 'Edit Member', path: 'household/members/{member}' },
  { name: 'InviteAdult', title: 'Invite Adult', path: 'household/invite' },
  { name: 'Devices', title: 'Devices', path: 'household/devices' },
  { name: 'CalendarExchange', title: 'Other Calendars', path: 'calendars' },
  {
    name: 'CalendarImport',
    title: 'Import a File',
    path: 'calendars/import',
    states: {
      error: [(page) => chooseCalendarFile(page, '<!doctype html>'), waitForError],
      preview: [(page) => chooseCalendarFile(page, buildSchoolCalendar()), waitForRole('radio', 'Family')],
    },
  },
  { name: 'NewSubscription', title: 'Subscribe', path: 'calendars/subscribe' },
  { name: 'SubscriptionEditor', title: 'Subscription', path: 'calendars/subscriptions/{subscription}' },
  {
    name: 'PublishedFeed',
    title: 'Calendar Link',
    path: 'calendars/link',
    states: { published: [clickButton('Make a link'), waitForRole('button', 'Share link')] },
  },
  {
    name: 'KioskSetup',
    title: 'Kiosk Setup',
    path: 'kiosk/setup',
    states: { lockdown: [clickRole('switch', 'Lockdown'), clickButton('Start Kiosk'), waitForError] },
  },
  { name: 'KioskPinReset', title: 'Reset Kiosk PIN', path: 'kiosk/pin' },
  {
    name: 'KioskDashboard',
    title: 'Kiosk',
    actor: 'kiosk',
    path: '',
    hasWideLayout: true,
    states: {
      pinPad: [(page) => page.getByRole('button', { name: 'Leave kiosk' }).press('Enter'), waitForSheet],
    },
  },
].map((row) => ({ actor: 'owner', states: {}, needsContent: row.path.includes('{'), ...row }));

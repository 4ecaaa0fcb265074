import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { buildCreate, buildDinner } from '../support/writes';
import { advancePastDoubleTap, pressControl, renderApp, startKiosk, typeText } from './renderApp';

const TODAY = '2027-03-16';

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectServerRecords(app, kind, expectedRecords) {
  return waitFor(() => expect(app.listServerRecords(kind)).toMatchObject(expectedRecords));
}

test('a new user signs in, creates a household and sees an empty Today', async () => {
  const { server } = await renderApp({ email: null });
  await typeText('Email', 'kim@example.com');
  await pressControl('Send code');
  await screen.findByLabelText('Code');
  await typeText('Code', server.codesByEmail.get('kim@example.com'));
  await pressControl('Sign in');
  await pressControl('Create Household');
  await typeText('Household name', 'Test Home');
  await typeText('Your name', 'Kim');
  await pressControl('Create');
  await expectText('Nothing scheduled');
  await expectText('No chores today');
});

test('a spent invite code is refused on Scan Invite', async () => {
  await renderApp({ email: 'kim@example.com' });
  await pressControl('Scan Invite');
  await typeText('Invite code', 'ACDEFHJK');
  await pressControl('Continue');
  await expectText('Invite no longer valid');
});

test('Today shows the day’s event, dinner and chore', async () => {
  await renderApp({ writes: [buildCreate('events'), buildDinner('Tacos', TODAY), buildCreate('chores')] });
  await expectText('Swimming');
  expect(screen.getByDisplayValue('Tacos')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Feed the cat' })).not.toBeChecked();
});

test('Today shows another device’s change without a tap', async () => {
  const app = await renderApp();
  await expectText('Nothing scheduled');
  await app.sendRemoteWrite(buildCreate('events'));
  await expectText('Swimming');
});

test('a chore ticked offline shows as done at once, and arrives when the network returns', async () => {
  const app = await renderApp({ writes: [buildCreate('chores')] });
  app.network.dropRequests();
  await pressControl('Feed the cat', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Feed the cat' })).toBeChecked();
  await expectText('Offline — changes will sync');
  app.network.clearFaults();
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;
  await act(async () => reportNetworkState({ type: 'WIFI', isConnected: true }));
  expect(app.listServerRecords('completions')).toMatchObject([{ date: TODAY }]);
});

test('Groceries lists the items and adds one on Return', async () => {
  const app = await renderApp({ writes: [buildCreate('groceries')] });
  await pressControl('Groceries');
  await typeText('Add an item', 'eggs', { submitEditing: true });
  expect(await screen.findByRole('checkbox', { name: 'eggs' })).not.toBeChecked();
  await pressControl('milk', 'checkbox');
  await expectServerRecords(app, 'groceries', [{ text: 'milk', checked: true }, { text: 'eggs' }]);
});

test('Calendar lists the day and saves a new event', async () => {
  const app = await renderApp({ writes: [buildCreate('events')] });
  await pressControl('Calendar');
  await expectText('March 2027');
  await pressControl('Add event');
  await typeText('Title', 'Dentist');
  await pressControl('Save');
  await expectText('Dentist');
  await expectServerRecords(app, 'events', [{ title: 'Swimming' }, { title: 'Dentist' }]);
});

test('Chores saves a new chore', async () => {
  const app = await renderApp();
  await pressControl('Chores');
  await pressControl('Add chore');
  await typeText('Title', 'Water the plants');
  await pressControl('Save');
  await expectText('Water the plants');
  await expectServerRecords(app, 'chores', [{ title: 'Water the plants', dueDate: TODAY }]);
});

test('Meals shows the week’s dinners', async () => {
  await renderApp({ writes: [buildDinner('Risotto', '2027-03-18')] });
  await pressControl('Meals');
  expect(await screen.findByDisplayValue('Risotto')).toBeOnTheScreen();
});

test('Address Book has people and places on their own tabs', async () => {
  await renderApp({
    writes: [buildCreate('contacts'), buildCreate('contacts', { kind: 'person', name: 'Grandma' })],
  });
  await pressControl('Address Book');
  await expectText('Grandma');
  await pressControl('Places', 'tab');
  await expectText('Pool');
  expect(screen.queryByText('Grandma')).toBeNull();
});

test('Household adds a child by name', async () => {
  const app = await renderApp();
  await pressControl('Household');
  await pressControl('Add Child');
  await typeText('Name', 'Mia');
  await pressControl('Save');
  await expectText('Mia');
  await expectServerRecords(app, 'members', [
    { name: 'Alex' },
    { name: 'Sam' },
    { name: 'Mia', role: 'child' },
  ]);
});

test('Invite Adult draws the invite’s QR code', async () => {
  await renderApp();
  await pressControl('Household');
  await pressControl('Invite Adult');
  expect(await screen.findByLabelText('Invite QR code')).toBeOnTheScreen();
});

test('the code of every screen loads', async () => {
  await expect(import('../../mobile/src/navigation/screenChunk')).resolves.toHaveProperty('WelcomeScreen');
});

test('the kiosk shows the family event and not the private one', async () => {
  await renderApp({
    writes: [buildCreate('events'), buildCreate('events', { title: 'Therapy', visibility: 'private' })],
  });
  await expectText('Therapy');
  await startKiosk();
  await expectText('Swimming');
  expect(screen.queryByText('Therapy', { includeHiddenElements: true })).toBeNull();
});

test('a slow save that finishes after its editor was left closes no other screen', async () => {
  const { network } = await renderApp();
  let releaseRequest;
  network.interceptRequests(
    (deliverRequest) => new Promise((resolve) => (releaseRequest = resolve)).then(deliverRequest),
    'createSubscription',
  );
  await pressControl('Household');
  await pressControl(/^Other Calendars/);
  await pressControl('Subscribe to a calendar');
  await typeText('Address', 'https://a.example');
  await pressControl('Save');
  await pressControl('Cancel');
  advancePastDoubleTap();
  await pressControl('Discard');
  await act(async () => releaseRequest());
  await expectText(/^Subscribed to/);
  expect(screen.getByText('Subscribe to a calendar')).toBeOnTheScreen();
});

test('a chore added outside the member filter is confirmed', async () => {
  await renderApp();
  await pressControl('Chores');
  await pressControl('Mine', 'radio');
  await pressControl('Add a chore');
  await typeText('Title', 'Bins');
  await pressControl('Unassigned', 'radio');
  await pressControl('Save');
  await expectText('Added “Bins”. Choose All to see it.');
});

import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal, Platform } from 'react-native';
import { confirmAction, DialogHost } from '../../mobile/src/components/dialogs';
import { OWNER_EMAIL, PARTNER_EMAIL } from '../support/memoryServer/memoryFamily';
import { buildCreate, buildUpdate } from '../support/writes';
import { advancePastDoubleTap, pressControl, renderApp, startKiosk, typeText } from './renderApp';

// 09:00 and 14:00 tomorrow in the household's zone.
const MORNING = { start: '2027-03-17T13:00:00.000Z', end: '2027-03-17T14:00:00.000Z' };
const AFTERNOON = { start: '2027-03-17T18:00:00.000Z', end: '2027-03-17T19:00:00.000Z' };

function createRecordingNotifier() {
  const remindersById = new Map();
  return {
    scheduleReminder: async (reminder) => void remindersById.set(reminder.id, reminder),
    cancel: async (id) => void remindersById.delete(id),
    notifyMembers: jest.fn(),
    dismissDelivered: jest.fn(),
    listPendingTimes: () => [...remindersById.values()].map(({ remindAt }) => remindAt.toISOString()),
  };
}

async function renderWithMorningReminder(email = OWNER_EMAIL) {
  const event = buildCreate('events', { ...MORNING, reminderMinutes: 0 });
  const notifier = createRecordingNotifier();
  const app = await renderApp({ writes: [event], email, notifier });
  await waitFor(() => expect(notifier.listPendingTimes()).toEqual([MORNING.start]));
  return { app, event, notifier };
}

async function signOut() {
  await pressControl('Household');
  await pressControl('Sign out');
  const confirmButton = await screen.findByLabelText('Sign out');
  advancePastDoubleTap();
  await userEvent.press(confirmButton);
  await screen.findByLabelText('Email');
}

test('an event that another adult moves from 09:00 to 14:00 has one reminder, for 14:00', async () => {
  const { app, event, notifier } = await renderWithMorningReminder(PARTNER_EMAIL);
  await app.sendRemoteWrite(buildUpdate(event, { ...AFTERNOON, allDay: false }));
  await waitFor(() => expect(notifier.listPendingTimes()).toEqual([AFTERNOON.start]));
});

describe.each([
  ['signing out', signOut],
  ['starting the kiosk', startKiosk],
])('%s', (_name, endSession) => {
  test('cancels pending reminders and dismisses delivered ones', async () => {
    const { notifier } = await renderWithMorningReminder();
    expect(notifier.dismissDelivered).not.toHaveBeenCalled();
    await endSession();
    await waitFor(() => expect(notifier.dismissDelivered).toHaveBeenCalled());
    expect(notifier.listPendingTimes()).toEqual([]);
  });

  test('deletes exported files', async () => {
    const deleteTemporaryFiles = jest.fn(async () => undefined);
    await renderApp({ deleteTemporaryFiles });
    await screen.findByText('Nothing scheduled');
    deleteTemporaryFiles.mockClear();
    await endSession();
    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});

test('a sheet closes the keyboard when it opens', async () => {
  await renderApp();
  await pressControl('Add event');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressControl('Repeat, None');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('VoiceOver’s escape gesture closes a sheet', async () => {
  await renderApp();
  await pressControl('Add event');
  await pressControl('Repeat, None');
  const option = await screen.findByRole('radio', { name: 'Weekly' });
  await act(async () => fireEvent(option, 'accessibilityEscape'));
  expect(option).not.toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a dialog that directly follows another stays in the same modal', async () => {
    render(<DialogHost />);
    await act(async () => {
      void confirmAction({ title: 'First', confirmLabel: 'Continue' }).then(() =>
        confirmAction({ title: 'Second', confirmLabel: 'Finish' }),
      );
    });
    const modal = screen.UNSAFE_getByType(Modal).instance;
    advancePastDoubleTap();
    await act(async () => fireEvent.press(screen.getByLabelText('Continue')));
    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
    advancePastDoubleTap();
    await pressControl('Finish');
  });
}

test('a switch has the label prop that a phone reads', async () => {
  await renderApp();
  await pressControl('Add event');
  expect(await screen.findByLabelText('All day')).toHaveProp('accessibilityLabel', 'All day');
});

test('a field’s error is announced to a screen reader', async () => {
  await renderApp({ email: 'kim@example.com' });
  await pressControl('Scan Invite');
  await typeText('Invite code', 'ACDEFHJK');
  await pressControl('Continue');
  await screen.findByText('Invite no longer valid');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Invite no longer valid');
});

test('a dialog ignores the second half of the double tap that opened it', async () => {
  render(<DialogHost />);
  await act(async () => void confirmAction({ title: 'Delete your account?', confirmLabel: 'Delete' }));
  fireEvent.press(screen.getByText('Delete'));
  expect(screen.getByText('Delete your account?')).toBeTruthy();

  advancePastDoubleTap();
  await act(async () => fireEvent.press(screen.getByText('Delete')));
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

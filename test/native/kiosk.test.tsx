import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { BackHandler } from 'react-native';
import { buildCreate } from '../support/writes';
import { pressControl, renderApp, typeText } from './renderApp';

async function submitKioskSetup({ lockdown = false } = {}) {
  await pressControl('Household');
  await pressControl('Kiosk Setup');
  await typeText('PIN', '1234');
  await typeText('Confirm PIN', '1234');
  fireEvent(screen.getByLabelText('Lockdown'), 'valueChange', lockdown);
  await pressControl('Start Kiosk');
}

/** Resolves to the exit corner. */
async function startKiosk(options) {
  await renderApp();
  await submitKioskSetup(options);
  return screen.findByLabelText('Leave kiosk');
}

test('a long press on the corner and the right PIN leave the kiosk', async () => {
  await userEvent.longPress(await startKiosk(), { duration: 1000 });
  for (const key of [...'1234', 'Unlock']) await pressControl(key);
  expect(await screen.findByText('Back to the wall')).toBeOnTheScreen();
});

test('a screen reader opens the PIN pad without a long press', async () => {
  fireEvent(await startKiosk(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByText('Enter PIN to leave')).toBeOnTheScreen();
});

test.each([true, false])(
  'the system’s Back is blocked only under lockdown (lockdown: %s)',
  async (lockdown) => {
    const backHandlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    await startKiosk({ lockdown });
    expect([...backHandlers].some((handler) => handler())).toBe(lockdown);
  },
);

test('starting the kiosk asks before it erases changes that the server has lost', async () => {
  const { household, sendRemoteWrite } = await renderApp();
  const restoreBackup = household.createBackup();
  await sendRemoteWrite(buildCreate('groceries'));
  await screen.findByText('1 item');
  restoreBackup();
  const [reportNetworkState] = addNetworkStateListener.mock.lastCall;
  await act(async () => reportNetworkState({ type: 'WIFI', isConnected: true }));
  await submitKioskSetup();
  expect(await screen.findByText('Sign out and lose 1 unsent change?')).toBeOnTheScreen();
});

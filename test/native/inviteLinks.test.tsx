import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAppInviteLink } from '../../mobile/src/lib/inviteLinks';
import { OWNER_EMAIL } from '../support/memoryServer/memoryFamily';
import { advancePastDoubleTap, pressControl, renderApp, typeText } from './renderApp';

const NEW_USER_EMAIL = 'kim@example.com';
const OTHER_SERVER_URL = 'https://other.example';
const OTHER_SERVER_LINK = buildAppInviteLink({ code: 'ACDE2345', serverUrl: OTHER_SERVER_URL });

const urlListeners = new Set();

beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

function openLink(url) {
  return act(async () => urlListeners.forEach((listener) => listener({ url })));
}

function createInviteLink({ server, network }) {
  const { code } = server.createHandlers(server.createSession(OWNER_EMAIL).token).createInvite();
  return buildAppInviteLink({ code, serverUrl: network.serverUrl });
}

async function submitServerAddress(address) {
  await pressControl('Server: fridgeside.test');
  await userEvent.paste(await screen.findByLabelText('Address'), address);
  await pressControl('Use this server');
}

test('the link that launched the app survives signing in, and is not replayed after joining', async () => {
  let resolveLaunchUrl;
  Linking.getInitialURL.mockReturnValue(new Promise((resolve) => (resolveLaunchUrl = resolve)));
  const app = await renderApp({ email: null });
  await act(async () => resolveLaunchUrl(createInviteLink(app)));
  await typeText('Email', NEW_USER_EMAIL);
  await pressControl('Send code');
  await screen.findByLabelText('Code');
  await typeText('Code', app.server.codesByEmail.get(NEW_USER_EMAIL));
  await pressControl('Sign in');
  await typeText('Your name', 'Kim');
  await pressControl('Join');
  await pressControl('Household');
  expect(await screen.findByRole('button', { name: 'Kim, Adult · You' })).toBeOnTheScreen();
});

test('a link that arrives while the app is running opens the invite', async () => {
  const app = await renderApp({ email: NEW_USER_EMAIL });
  await openLink(createInviteLink(app));
  expect(await screen.findByText('The Riveras')).toBeOnTheScreen();
});

test('another server is connected to only after the user agrees, and without the token', async () => {
  const { network } = await renderApp();
  const connectBackend = jest.spyOn(network, 'connectBackend');
  await openLink(OTHER_SERVER_LINK);
  await screen.findByText(/another server, other\.example/);
  expect(connectBackend).not.toHaveBeenCalled();

  await pressControl('Continue to other.example');
  await screen.findByLabelText('Sign out');
  advancePastDoubleTap();
  await pressControl('Sign out');
  await screen.findByText('Server: other.example');
  expect(screen.getByText(/You have an invite/)).toBeOnTheScreen();
  expect(connectBackend).not.toHaveBeenCalledWith(
    expect.objectContaining({ serverUrl: OTHER_SERVER_URL, token: expect.any(String) }),
  );
});

test('ignoring another server’s invite keeps the session', async () => {
  await renderApp();
  await openLink(OTHER_SERVER_LINK);
  await pressControl('Ignore invite');
  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

test('Welcome changes to a typed server address', async () => {
  await renderApp({ email: null });
  await submitServerAddress(' Other.Example/app/ ');
  expect(await screen.findByText('Server: other.example')).toBeOnTheScreen();
});

test('an address at which no server answers is refused', async () => {
  const { network } = await renderApp({ email: null });
  network.dropRequests();
  await submitServerAddress('other.example');
  expect(await screen.findByText(/No Fridgeside server answered/)).toBeOnTheScreen();
});

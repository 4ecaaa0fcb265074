import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { LINK_SCHEME } from '../config';
import { listGateScreens } from './screens';
import type { Gate, StackParams } from './types';

/** Only the current gate's screens have addresses, so no address leads out of the kiosk. */
export function buildLinking(gate: Gate): LinkingOptions<StackParams> {
  const screens = listGateScreens(gate);
  return {
    // The first sync leaves the address as it is, for the gate that follows.
    enabled: gate !== 'firstSync',
    prefixes: [`${LINK_SCHEME}://`],
    // The root keeps its trailing slash, or a reload would fall outside the service worker's scope.
    getPathFromState: (state, options) => getPathFromState(state, options).replace(/^\/app(?=$|\?)/, '/app/'),
    // A route's `path` lacks that slash, and would take precedence over getPathFromState.
    getStateFromPath: (path, options) => {
      const state = getStateFromPath(path, options);
      return state && { ...state, routes: state.routes.map(({ path: _path, ...route }) => route) };
    },
    config: {
      path: 'app',
      // Keeps the root under a screen that is opened by its address, so that Back works.
      initialRouteName: screens[0]?.name,
      screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  };
}

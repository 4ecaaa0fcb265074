import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { LINK_SCHEME } from '../config';
import type { ScreenDefinition, StackParams } from './types';

/** Only the current gate's screens have addresses, so no address leads out of the kiosk. */
export function buildLinking(screens: ScreenDefinition[]): LinkingOptions<StackParams> {
  return {
    prefixes: [`${LINK_SCHEME}://`],
    // The root keeps its trailing slash, or a reload would fall outside the service worker's scope.
    getPathFromState: (state, options) => getPathFromState(state, options).replace(/^\/app$/, '/app/'),
    config: {
      path: 'app',
      // Keeps the root under a screen that is opened by its address, so that Back works.
      initialRouteName: screens[0]?.name,
      screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  };
}

import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { HeaderActions } from '../components/HeaderActions';
import { IconButton } from '../components/IconButton';
import { colours, typography } from '../theme';
import { usePreloadedScreens } from './lazyScreen';
// Metro defers a named import until its first use, but this module's listeners must precede the navigator's.
import './browserBack';
import { buildLinking } from './linking';
import { ScreenFrame } from './ScreenFrame';
import { listGateScreens } from './screens';
import type { Gate, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colours.primary,
    background: colours.page,
    card: colours.page,
    text: colours.text,
  },
};

function getScreenOptions({
  navigation,
}: {
  navigation: { goBack: () => void };
}): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { ...typography.header, fontWeight: 'normal' },
    headerTintColor: colours.text,
    headerBackButtonDisplayMode: 'minimal',
    // The library's back button for browsers is smaller than a touch target.
    ...(Platform.OS === 'web' && {
      headerLeft: ({ canGoBack }) =>
        canGoBack && (
          <HeaderActions>
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          </HeaderActions>
        ),
    }),
  };
}

/** The stack of the screens that exist behind one gate. */
export function GateStack({ gate }: { gate: Gate }): ReactElement {
  const screens = useMemo(() => listGateScreens(gate), [gate]);
  const linking = useMemo(() => buildLinking(gate), [gate]);
  usePreloadedScreens();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, 'Fridgeside'].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator
        screenOptions={getScreenOptions}
        screenLayout={({ children }) => (
          <ScreenFrame showsSyncNotices={gate === 'household'}>{children}</ScreenFrame>
        )}
      >
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

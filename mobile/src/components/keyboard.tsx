import type { PropsWithChildren, ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';

export function KeyboardRoot({ children }: PropsWithChildren): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field, and the error under it, above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={2 * spacing.xl} {...props} />;
}

/** Ends above the keyboard. */
export function KeyboardInsetView(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

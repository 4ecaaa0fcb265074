import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

// A browser resizes the page and scrolls to the focused field by itself.
export { Fragment as KeyboardRoot } from 'react';
export { View as KeyboardInsetView } from 'react-native';

const FIELD_CLEARANCE_STYLE = { scrollPaddingBottom: 3 * spacing.xl } as ViewStyle;

/** Makes that scroll leave room for the error or preview under the field. */
export function KeyboardScrollView({ style, ...props }: ScrollViewProps): ReactElement {
  return <ScrollView {...props} style={[style, FIELD_CLEARANCE_STYLE]} />;
}

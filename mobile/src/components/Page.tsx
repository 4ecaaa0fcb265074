import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { KeyboardScrollView } from './keyboard';

// Lets the last row scroll clear of a toast.
const BOTTOM_CLEARANCE = 80;

interface PageProps {
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's content box: centred, limited in width and clear of the safe areas. For a list's contentContainerStyle. */
export function usePageContentStyle(maxWidth: number = sizes.contentWidth): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: maxWidth + insets.left + insets.right,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.md + insets.left,
    paddingRight: spacing.md + insets.right,
    paddingBottom: BOTTOM_CLEARANCE + insets.bottom,
  };
}

/** The scrolling body of a form or of a screen with a bounded amount of content. */
export function Page({ maxWidth, contentStyle, children }: PropsWithChildren<PageProps>): ReactElement {
  const pageContentStyle = usePageContentStyle(maxWidth);
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContentStyle, styles.content, contentStyle]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });

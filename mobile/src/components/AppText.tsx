import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colours, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
  isSecondary?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  colour,
  isSecondary,
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactElement {
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  const colourStyle = colour === undefined ? styles[isSecondary ? 'secondary' : 'normal'] : { color: colour };
  return <Text {...headingProps} {...props} style={[styles.text, styles[variant], colourStyle, style]} />;
}

const styles = StyleSheet.create({
  ...typography,
  text: {
    // In a browser, text in a row would otherwise not shrink below its longest word.
    minWidth: 0,
    // Keeps right-to-left text beside its checkbox or disc.
    textAlign: 'left',
  },
  normal: { color: colours.text },
  secondary: { color: colours.secondaryText },
});

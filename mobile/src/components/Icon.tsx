import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colours } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, colour = colours.text }: IconProps): ReactElement {
  // The Ionicons component wraps this Text in two class components, and a list has several icons a row.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: colour }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });

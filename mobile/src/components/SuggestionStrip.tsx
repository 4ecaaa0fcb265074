import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Pill } from './Pill';
import { PillStrip } from './PillStrip';

// A browser would move the focus to the pressed pill, which closes the keyboard.
const KEEP_FOCUS_PROPS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: MouseEvent) => event.preventDefault() } : {};

interface SuggestionStripProps {
  suggestions: string[];
  onChoose: (suggestion: string) => void;
  isLarge?: boolean;
}

/** Suggestions for the text field above it. Pressing one leaves the focus in that field. */
export function SuggestionStrip({
  suggestions,
  onChoose,
  isLarge,
}: SuggestionStripProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <View {...KEEP_FOCUS_PROPS}>
      <PillStrip label="Suggestions">
        {suggestions.map((suggestion) => (
          <View key={suggestion} style={styles.suggestion}>
            <Pill label={suggestion} isLarge={isLarge} onPress={() => onChoose(suggestion)} />
          </View>
        ))}
      </PillStrip>
    </View>
  );
}

// A long suggestion is shortened, so that it does not hide the others.
const styles = StyleSheet.create({ suggestion: { maxWidth: 240 } });

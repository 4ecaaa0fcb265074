import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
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
          <Pill key={suggestion} label={suggestion} isLarge={isLarge} onPress={() => onChoose(suggestion)} />
        ))}
      </PillStrip>
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { colours, radii, spacing } from '../../theme';

const EMOJI_BY_NAME = {
  Bed: '🛏️',
  Teeth: '🦷',
  Bath: '🛁',
  Clothes: '👕',
  Shoes: '👟',
  Toys: '🧸',
  'School bag': '🎒',
  Books: '📚',
  Homework: '✏️',
  Piano: '🎹',
  Sport: '⚽',
  Lunch: '🥪',
  Table: '🍽️',
  Cooking: '🍳',
  Sponge: '🧽',
  Broom: '🧹',
  Laundry: '🧺',
  Toilet: '🚽',
  Bin: '🗑️',
  Recycling: '♻️',
  Shopping: '🛒',
  Post: '📬',
  Car: '🚗',
  Medicine: '💊',
  Dog: '🐶',
  Cat: '🐱',
  Fish: '🐟',
  Rabbit: '🐰',
  Plant: '🌱',
  Leaves: '🍂',
};

interface EmojiRowProps {
  emoji: string | null;
  onChange: (emoji: string | null) => void;
}

export function EmojiRow({ emoji, onChange }: EmojiRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedEmoji: string | null): void {
    setIsOpen(false);
    onChange(selectedEmoji);
  }

  return (
    <>
      <ActionRow
        label="Picture"
        value={emoji ?? 'None'}
        trailingIcon="chevron-expand"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Picture" onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText isSecondary>For children who cannot read yet.</AppText>
            <View role="radiogroup" aria-label="Picture" {...getArrowKeyProps(6)} style={styles.grid}>
              {Object.entries(EMOJI_BY_NAME).map(([name, value]) => (
                <Touchable
                  key={name}
                  role="radio"
                  aria-label={name}
                  aria-checked={value === emoji}
                  onPress={() => handleSelect(value)}
                  style={[styles.cell, value === emoji && styles.selectedCell]}
                >
                  <AppText allowFontScaling={false} style={styles.emoji}>
                    {value}
                  </AppText>
                </Touchable>
              ))}
            </View>
            {emoji !== null && (
              <Button
                label="No picture"
                variant="text"
                accent={colours.chores}
                onPress={() => handleSelect(null)}
              />
            )}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.6%',
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colours.chores },
  emoji: { fontSize: 30 },
});

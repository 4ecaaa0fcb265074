import type { IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../lib/dateFormats';
import { colours, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

// With larger text a month's name would break in the middle.
const MAX_FONT_SCALE = 1.3;

interface MonthBarProps {
  /** Any date in the month. */
  month: IsoDate;
  isChooserOpen: boolean;
  onToggleChooser: () => void;
  onToday: () => void;
  onShift: (monthCount: number) => void;
}

export function MonthBar({
  month,
  isChooserOpen,
  onToggleChooser,
  onToday,
  onShift,
}: MonthBarProps): ReactElement {
  const title = formatDate(month, 'monthAndYear');
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${title}, choose month and year`}
        aria-expanded={isChooserOpen}
        onPress={onToggleChooser}
        style={[styles.button, styles.titleButton]}
      >
        <AppText
          variant="month"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-live="polite"
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name={isChooserOpen ? 'chevron-up' : 'chevron-down'} size={16} colour={colours.secondaryText} />
      </Touchable>
      <Touchable aria-label="Go to today" onPress={onToday} style={styles.button}>
        <AppText variant="row" maxFontSizeMultiplier={MAX_FONT_SCALE} colour={colours.primary}>
          Today
        </AppText>
      </Touchable>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => onShift(-1)} />
      <IconButton icon="chevron-forward" label="Next month" onPress={() => onShift(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.segment,
  },
  titleButton: { flex: 1 },
  title: { flexShrink: 1 },
});

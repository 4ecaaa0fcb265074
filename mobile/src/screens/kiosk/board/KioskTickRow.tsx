import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TickRow } from '../../../components/TickRow';
import { colours, sizes, spacing } from '../../../theme';

interface KioskTickRowProps {
  title: string;
  /** The accessible name, if it is not the title. */
  label?: string;
  emoji?: string | null;
  isLate?: boolean;
  isChecked: boolean;
  accent: string;
  onToggle: () => void;
}

export function KioskTickRow({
  title,
  label = title,
  emoji,
  isLate,
  ...tickProps
}: KioskTickRowProps): ReactElement {
  const { isChecked } = tickProps;
  return (
    <TickRow {...tickProps} label={label} tickSize={sizes.kioskDisc} style={styles.row}>
      <AppText variant="kioskBody" isSecondary={isChecked} style={styles.text}>
        {emoji ? `${emoji} ` : ''}
        <AppText variant="kioskBody" isSecondary={isChecked} style={isChecked && styles.checkedTitle}>
          {title}
        </AppText>
        {isLate && (
          <AppText variant="kioskLabel" colour={colours.warning}>
            {' Late'}
          </AppText>
        )}
      </AppText>
    </TickRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.kioskTarget, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
  checkedTitle: { textDecorationLine: 'line-through' },
});

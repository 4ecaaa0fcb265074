import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

interface ActionRowProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  value?: string;
  icon?: IconName;
  /** In place of an icon. */
  leading?: ReactNode;
  /** Of the label, and by default of the icon. */
  colour?: string;
  iconColour?: string;
  /** Null hides the chevron, for a row that acts instead of opening something. */
  trailingIcon?: IconName | null;
  isBusy?: boolean;
  /** Without it, the row only displays. */
  onPress?: () => void;
}

export function ActionRow({
  label,
  detail,
  value,
  icon,
  leading,
  colour,
  iconColour = colour ?? colours.secondaryText,
  trailingIcon = 'chevron-forward',
  isBusy = false,
  onPress,
}: ActionRowProps): ReactElement {
  const content = (
    <>
      {(icon !== undefined || leading !== undefined) && (
        <View style={styles.leading}>{icon ? <Icon name={icon} colour={iconColour} /> : leading}</View>
      )}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <AppText variant="field" colour={colour}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="detail" isSecondary>
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText variant="field" isSecondary style={styles.shrinking}>
            {value}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator color={colours.text} aria-label="In progress" />}
      {onPress && trailingIcon && <Icon name={trailingIcon} size={18} colour={colours.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={rowStyles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leading: { marginRight: spacing.xs, paddingVertical: spacing.sm },
  // The value moves under the label when large text leaves no room beside it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});

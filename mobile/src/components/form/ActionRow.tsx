import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  leading?: ReactNode;
  colour?: string;
  /** Null hides the chevron, for a row that acts instead of opening something. */
  trailingIcon?: IconName | null;
  /** Without it, the row only displays. */
  onPress?: () => void;
}

export function ActionRow({
  label,
  detail,
  value,
  leading,
  colour,
  trailingIcon = 'chevron-forward',
  onPress,
}: ActionRowProps): ReactElement {
  const content = (
    <>
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <AppText variant="field" colour={colour}>
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="detail" isQuiet>
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText variant="field" isQuiet style={styles.shrinking}>
            {value}
          </AppText>
        )}
      </View>
      {onPress && trailingIcon && <Icon name={trailingIcon} size={18} colour={colours.quietText} />}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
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

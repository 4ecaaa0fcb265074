import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colours, fonts, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';

interface StatusStripProps {
  icon: IconName;
  message: string;
  fill?: string;
  action?: { label: string; onPress: () => void };
}

/** A full-width notice under the header. */
export function StatusStrip({
  icon,
  message,
  fill = colours.warning,
  action,
}: StatusStripProps): ReactElement {
  useAnnouncement(Platform.OS === 'ios' ? message : null);
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor: fill }]}>
      <Icon name={icon} size={16} colour={colours.onFill} />
      <AppText variant="detail" colour={colours.onFill} numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="outlined" accent={colours.onFill} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  action: { minHeight: sizes.target, marginVertical: spacing.xs },
  message: { flexShrink: 1, marginVertical: 6, fontFamily: fonts.semiBold },
});

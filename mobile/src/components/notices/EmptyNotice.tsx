import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  accent?: string;
  action?: { label: string; onPress: () => void };
}

/** For an empty list, a missing record or a failed load. */
export function EmptyNotice({
  icon,
  title,
  detail,
  accent = colours.primary,
  action,
}: EmptyNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={40} colour={accent} />
      <AppText variant="header" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText isSecondary style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <Button {...action} variant="outlined" accent={accent} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.narrowContentWidth,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  action: { marginTop: spacing.sm },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { colours, spacing } from '../../theme';

interface NoticeCardProps {
  icon: IconName;
  message: string;
  accent?: string;
}

/** A message, with any buttons that answer it as children. */
export function NoticeCard({
  icon,
  message,
  accent = colours.primary,
  children,
}: PropsWithChildren<NoticeCardProps>): ReactElement {
  return (
    <Card style={styles.card}>
      <View role="status" style={styles.line}>
        <Icon name={icon} colour={accent} />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});

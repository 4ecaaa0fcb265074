import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { sizes, spacing } from '../../../theme';
import { useBoardLayout } from './useBoardLayout';

/** Half of the gap between two panels. */
export const CELL_PADDING = 6;

interface PanelProps {
  title: string;
  icon: IconName;
  accent: string;
  summary?: string;
}

export function Panel({
  title,
  icon,
  accent,
  summary,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  const { hasPanelTitles } = useBoardLayout();
  return (
    <Card role="region" aria-label={title} style={styles.panel}>
      {hasPanelTitles && (
        <View style={styles.titleRow}>
          <Icon name={icon} size={sizes.kioskText} colour={accent} />
          <AppText variant="kioskLabel" colour={accent} headingLevel={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="kioskBody" isSecondary>
            {summary}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

export function PanelEmptyNotice({ title, icon, accent }: Omit<PanelProps, 'summary'>): ReactElement {
  const { hasPanelTitles } = useBoardLayout();
  return (
    <View style={styles.emptyNotice}>
      <Icon name={icon} size={hasPanelTitles ? 48 : 32} colour={accent} />
      <AppText variant="kioskRow" isSecondary style={styles.emptyText}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, padding: spacing.sm, overflow: 'hidden' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  title: { flexGrow: 1 },
  emptyNotice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  emptyText: { textAlign: 'center' },
});

import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colours, radii, sizes, spacing } from '../../theme';

interface TodayCardProps {
  title: string;
  /** Beside the title, for a card without a body. */
  summary?: string;
  icon: IconName;
  accent: string;
  onOpen: () => void;
  addAction?: { label: string; onPress: () => void };
}

export function TodayCard({
  title,
  summary,
  icon,
  accent,
  onOpen,
  addAction,
  children,
}: PropsWithChildren<TodayCardProps>): ReactElement {
  const summaryId = useId();
  // Phones read the summary from the hint, and browsers from aria-describedby.
  const summaryProps = summary !== undefined && { accessibilityHint: summary, 'aria-describedby': summaryId };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable aria-label={title} {...summaryProps} onPress={onOpen} style={styles.heading}>
          <Icon name={icon} size={20} colour={accent} />
          <AppText variant="header">{title}</AppText>
          <Icon name="chevron-forward" size={16} colour={colours.secondaryText} />
        </Touchable>
        {/* Outside the button, whose visible text must match its accessible name. */}
        {summary !== undefined && (
          <Pressable accessible={false} tabIndex={-1} onPress={onOpen} style={styles.summary}>
            <AppText id={summaryId} isSecondary>
              {summary}
            </AppText>
          </Pressable>
        )}
        {addAction && <IconButton {...addAction} icon="add" colour={accent} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows' own height supplies the rest of the vertical padding.
  card: { paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
  summary: { justifyContent: 'center', minHeight: sizes.target, paddingRight: spacing.sm },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.target,
    borderRadius: radii.segment,
  },
});

import type { DayPlan } from '@fridgeside/shared/calendar/dayPlans';
import type { Member } from '@fridgeside/shared/records';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { KeyboardScrollView } from '../../components/keyboard';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { ObservanceRow } from '../../components/ObservanceRow';
import { OccurrenceRow } from '../../components/OccurrenceRow';
import { usePageContentStyle } from '../../components/Page';
import { useIsInOtherZone, useToday } from '../../hooks/useClock';
import { formatDate } from '../../lib/dateFormats';
import { getOccurrenceKey } from '../../lib/occurrenceText';
import { sizes, spacing } from '../../theme';

interface DayPlanListProps {
  plan: DayPlan;
  /** The member whose events are shown, if the list is filtered. */
  member: Member | undefined;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
  quickLine: ReactNode;
  onAdd: () => void;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScrollView {...props} />;
}

export function DayPlanList(props: DayPlanListProps): ReactElement {
  const { member, header, quickLine, onAdd } = props;
  // Deferred, so that the month grid paints before the rows of a crowded day are rendered.
  const plan = useDeferredValue(props.plan);
  const contentStyle = usePageContentStyle(sizes.columnsWidth);
  const today = useToday();
  const isInOtherZone = useIsInOtherZone();
  const notes = [plan.date === today && 'Today', isInOtherZone && 'home time'].filter(Boolean);
  return (
    <FlatList
      data={plan.occurrences}
      keyExtractor={getOccurrenceKey}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      // Android would detach the focused quick line when it scrolls out of view.
      removeClippedSubviews={false}
      style={styles.list}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.heading}>
            <AppText variant="header" headingLevel={2}>
              {formatDate(plan.date, 'long')}
            </AppText>
            <AppText isSecondary>{notes.join(' · ')}</AppText>
          </View>
          {quickLine}
          {plan.observances.map((observance, index) => (
            <Card key={index} style={styles.card}>
              <ObservanceRow observance={observance} />
            </Card>
          ))}
        </View>
      }
      ListEmptyComponent={
        <EmptyNotice
          icon="calendar-clear-outline"
          title={member ? `Nothing scheduled for ${member.name}` : 'Nothing scheduled'}
          action={{ label: 'Add an event', onPress: onAdd }}
        />
      }
      renderItem={({ item }) => (
        <Card style={[styles.card, styles.item]}>
          <OccurrenceRow occurrence={item} date={plan.date} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.row },
  item: { marginTop: spacing.sm },
});

import { addDays, listDates } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { formatDate, formatNearDate } from '../../lib/dateFormats';
import { colours, radii, spacing } from '../../theme';
import { DinnerField } from './DinnerField';

const DATE_BADGE_SIZE = 48;

function describeWeek(weekOffset: number): string {
  if (weekOffset === 0) return 'This week';
  if (weekOffset === 1) return 'Next week';
  if (weekOffset === -1) return 'Last week';
  return weekOffset > 0 ? `In ${weekOffset} weeks` : `${-weekOffset} weeks ago`;
}

/** Hidden from screen readers, because the field's label has the date. */
function DateBadge({ date, isToday }: { date: IsoDate; isToday: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const colour = isToday ? colours.onFill : undefined;
  return (
    <View
      aria-hidden
      style={[styles.badge, { minWidth: DATE_BADGE_SIZE * fontScale }, isToday && styles.todayBadge]}
    >
      <AppText variant="groupLabel" isQuiet colour={colour}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="month" colour={colour}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
    </View>
  );
}

export function MealsScreen(): ReactElement {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const firstDate = addDays(today, weekOffset * daysInWeek);
  const lastDate = addDays(firstDate, daysInWeek - 1);
  return (
    <Page contentStyle={styles.content}>
      <View style={styles.pager}>
        <View aria-live="polite" style={styles.weekTitle}>
          <AppText variant="month" headingLevel={2}>
            {describeWeek(weekOffset)}
          </AppText>
          <AppText isQuiet>
            {formatNearDate(firstDate, today)} – {formatNearDate(lastDate, today)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          colour={colours.food}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          colour={colours.food}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      {listDates(firstDate, daysInWeek).map((date) => (
        <Card key={date} style={styles.card}>
          <DinnerField
            date={date}
            label={`Dinner on ${formatDate(date, 'long')}`}
            emptyText={date === today ? 'Add tonight’s dinner' : 'Add dinner'}
            leading={<DateBadge date={date} isToday={date === today} />}
          />
        </Card>
      ))}
      {weekOffset !== 0 && (
        <Button
          label="Show this week"
          variant="text"
          accent={colours.food}
          onPress={() => setWeekOffset(0)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  weekTitle: { flex: 1 },
  card: { padding: spacing.sm },
  badge: {
    minHeight: DATE_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.segment,
  },
  todayBadge: { backgroundColor: colours.food },
});

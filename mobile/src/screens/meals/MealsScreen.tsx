import { addDays, listDates } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DinnerField } from '../../components/dinner/DinnerField';
import { Page } from '../../components/Page';
import { WeekPager } from '../../components/WeekPager';
import { useToday } from '../../hooks/useClock';
import { formatDate, formatNearDate } from '../../lib/dateFormats';
import { colours, radii, spacing } from '../../theme';

const DATE_BADGE_SIZE = 48;

/** Hidden from screen readers, because the field's label has the date. */
function DateBadge({ date, isToday }: { date: IsoDate; isToday: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const colour = isToday ? colours.onFill : undefined;
  return (
    <View
      aria-hidden
      style={[styles.badge, { minWidth: DATE_BADGE_SIZE * fontScale }, isToday && styles.todayBadge]}
    >
      <AppText variant="groupLabel" isSecondary colour={colour}>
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
    <Page>
      <WeekPager
        weekOffset={weekOffset}
        dateRange={`${formatNearDate(firstDate, today)} – ${formatNearDate(lastDate, today)}`}
        onChange={setWeekOffset}
      />
      <View style={styles.days}>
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
      </View>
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
  days: { gap: spacing.sm },
  card: { paddingVertical: spacing.sm },
  badge: {
    minHeight: DATE_BADGE_SIZE,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.segment,
  },
  todayBadge: { backgroundColor: colours.food },
});

import type { Observance } from '@fridgeside/shared/calendar/observances';
import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useCurrentMinuteMs } from '../../../hooks/useClock';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useHousehold, useHouseholdData } from '../../../hooks/useHousehold';
import { formatClockTime, formatDate } from '../../../lib/dateFormats';
import { colours, radii, spacing } from '../../../theme';
import { EXIT_CORNER_SIZE } from '../exit/ExitCorner';
import { useBoardLayout } from './useBoardLayout';

// A longer dinner takes smaller text, to stay on about two lines.
const MAX_LARGE_DINNER_LENGTH = 24;

function Clock(): ReactElement {
  const { uses24HourClock } = useDisplaySettings();
  const { time } = getZonedDateTime(useCurrentMinuteMs(), useHousehold().timeZone);
  const [digits, dayPeriod] = formatClockTime(time, uses24HourClock).split(/\s/);
  return (
    <AppText variant="kioskClock" maxFontSizeMultiplier={1}>
      {digits}
      {dayPeriod !== undefined && (
        <AppText variant="kioskLabel" isQuiet>
          {` ${dayPeriod}`}
        </AppText>
      )}
    </AppText>
  );
}

function Dinner({ today }: { today: IsoDate }): ReactElement {
  const dinner = useHouseholdData((data) => data.meals.get(today)?.dinner) ?? '';
  return (
    <View role="region" aria-label="Dinner" style={styles.dinner}>
      <View style={styles.dinnerDisc}>
        <Icon name="restaurant" size={28} colour={colours.onFill} />
      </View>
      <View style={styles.shrinking}>
        <AppText variant="kioskLabel" colour={colours.food} headingLevel={2}>
          Dinner
        </AppText>
        <AppText
          variant={dinner.length > MAX_LARGE_DINNER_LENGTH ? 'kioskLabel' : 'kioskTitle'}
          isQuiet={dinner === ''}
        >
          {dinner || 'Not planned yet'}
        </AppText>
      </View>
    </View>
  );
}

export function BoardHeader({
  today,
  observances,
}: {
  today: IsoDate;
  observances: Observance[];
}): ReactElement {
  const { hasHeaderRow } = useBoardLayout();
  const { name: householdName } = useHousehold();
  // Birthdays come from the address book's people, which are not for guests to see.
  const holidayNames = observances.filter(({ kind }) => kind === 'holiday').map(({ name }) => name);
  const isHoliday = holidayNames.length > 0;
  return (
    <View style={[styles.header, hasHeaderRow && styles.headerRow]}>
      <View style={[styles.clockAndDate, hasHeaderRow ? styles.leadingHalf : styles.besideCorner]}>
        <Clock />
        <View style={styles.date}>
          <AppText variant="kioskTitle" headingLevel={1}>
            {formatDate(today, 'long')}
          </AppText>
          <AppText
            variant="kioskBody"
            colour={isHoliday ? colours.warning : colours.quietText}
            numberOfLines={isHoliday ? 2 : 1}
          >
            {isHoliday ? holidayNames.join(' · ') : householdName}
          </AppText>
        </View>
      </View>
      <View style={hasHeaderRow && [styles.trailingHalf, styles.besideCorner]}>
        <Dinner today={today} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: spacing.md, paddingBottom: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: 0 },
  leadingHalf: { width: '60%' },
  trailingHalf: { flex: 1 },
  besideCorner: { marginRight: EXIT_CORNER_SIZE - spacing.xl },
  clockAndDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  shrinking: { flexShrink: 1 },
  dinner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  dinnerDisc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.food,
  },
});

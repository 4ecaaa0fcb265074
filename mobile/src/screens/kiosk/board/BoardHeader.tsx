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

// A longer dinner takes smaller text and the date's spare width, to keep the header low.
const MAX_LARGE_DINNER_LENGTH = 16;

function Clock(): ReactElement {
  const { uses24HourClock } = useDisplaySettings();
  const { time } = getZonedDateTime(useCurrentMinuteMs(), useHousehold().timeZone);
  const [digits, dayPeriod] = formatClockTime(time, uses24HourClock).split(/\s/);
  return (
    <AppText variant="kioskClock" maxFontSizeMultiplier={1} style={styles.clock}>
      {digits}
      {dayPeriod !== undefined && (
        <AppText variant="kioskLabel" isSecondary>
          {` ${dayPeriod}`}
        </AppText>
      )}
    </AppText>
  );
}

function Dinner({ dinner, isLong }: { dinner: string; isLong: boolean }): ReactElement {
  return (
    <View role="region" aria-label="Dinner" style={styles.dinner}>
      <View style={styles.dinnerDisc}>
        <Icon name="restaurant" size={28} colour={colours.onFill} />
      </View>
      <View style={styles.shrinking}>
        <AppText variant="kioskLabel" colour={colours.food} headingLevel={2}>
          Dinner
        </AppText>
        <AppText variant={isLong ? 'kioskLabel' : 'kioskTitle'} isSecondary={dinner === ''}>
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
  const dinner = useHouseholdData((data) => data.meals.get(today)?.dinner) ?? '';
  const isDinnerLong = dinner.length > MAX_LARGE_DINNER_LENGTH;
  const leadingStyle = isDinnerLong ? styles.fittedLeadingPart : styles.leadingPart;
  // Birthdays come from the address book's people, which are not for guests to see.
  const holidayNames = observances.filter(({ kind }) => kind === 'holiday').map(({ name }) => name);
  const isHoliday = holidayNames.length > 0;
  return (
    <View style={[styles.header, hasHeaderRow && styles.headerRow]}>
      <View style={[styles.clockAndDate, hasHeaderRow ? leadingStyle : styles.besideCorner]}>
        <Clock />
        <View style={hasHeaderRow ? styles.shrinking : styles.wrappingDate}>
          <AppText variant="kioskTitle" headingLevel={1}>
            {formatDate(today, 'long')}
          </AppText>
          <AppText
            variant="kioskBody"
            colour={isHoliday ? colours.warning : colours.secondaryText}
            numberOfLines={isHoliday ? 2 : 1}
          >
            {isHoliday ? holidayNames.join(' · ') : householdName}
          </AppText>
        </View>
      </View>
      <View style={hasHeaderRow && [styles.trailingPart, styles.besideCorner]}>
        <Dinner dinner={dinner} isLong={isDinnerLong} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: spacing.md, paddingBottom: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: 0 },
  leadingPart: { width: '60%', flexWrap: 'nowrap' },
  fittedLeadingPart: { maxWidth: '60%', flexWrap: 'nowrap', marginRight: spacing.sm },
  trailingPart: { flex: 1 },
  besideCorner: { marginRight: EXIT_CORNER_SIZE - spacing.xl },
  clockAndDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  clock: { flexShrink: 0 },
  wrappingDate: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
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

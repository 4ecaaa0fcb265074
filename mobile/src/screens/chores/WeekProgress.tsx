import type { DayProgress } from '@fridgeside/shared/chores/weekProgress';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatDate } from '../../lib/dateFormats';
import { colours, fonts, radii, spacing } from '../../theme';

// Seven columns must fit the narrowest phone at any text size.
const MAX_FONT_SCALE = 1.2;

interface WeekContext {
  today: IsoDate;
  accent: string;
}

/** At most three characters wide. */
function formatProgress(doneCount: number, totalCount: number): string {
  if (totalCount === 0) return '–';
  return totalCount < 10 ? `${doneCount}/${totalCount}` : `${Math.floor((100 * doneCount) / totalCount)}%`;
}

const DayMark = memo(function DayMark({
  date,
  doneCount,
  openCount,
  today,
  accent,
}: DayProgress & WeekContext): ReactElement {
  const totalCount = doneCount + openCount;
  const isComplete = totalCount > 0 && openCount === 0;
  const summary = totalCount === 0 ? 'no chores' : `${doneCount} of ${totalCount} done`;
  const ringColour = date <= today ? accent : colours.inactiveTrack;
  return (
    <View accessible role="img" aria-label={`${formatDate(date, 'weekday')}: ${summary}`} style={styles.day}>
      <AppText
        variant="detail"
        isSecondary={date !== today}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={date === today && styles.today}
      >
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <View
        style={[
          styles.mark,
          openCount > 0 && { borderColor: ringColour },
          isComplete && { backgroundColor: accent },
        ]}
      >
        {isComplete ? (
          <Icon name="checkmark-sharp" size={16} colour={colours.onFill} />
        ) : (
          <AppText variant="detail" isSecondary={totalCount === 0 || date > today} allowFontScaling={false}>
            {formatProgress(doneCount, totalCount)}
          </AppText>
        )}
      </View>
    </View>
  );
});

/** A mark per day: a tick when all its chores are done, else the share that is done. */
export function WeekProgress({
  days,
  memberName,
  ...context
}: WeekContext & { days: DayProgress[]; memberName: string }): ReactElement {
  return (
    <View role="group" aria-label={`${memberName}, this week`} style={styles.week}>
      {days.map((day) => (
        <DayMark key={day.date} {...day} {...context} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  today: { fontFamily: fonts.bold },
  mark: {
    alignSelf: 'stretch',
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

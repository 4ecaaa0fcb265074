import { countDaysBetween, getMonthWeeksRange, listDates } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, useMemo, type ReactElement } from 'react';
import { PanResponder, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { formatDate, listWeekdays, WEEKDAY_NAMES } from '../../lib/dateFormats';
import { colours, fonts, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { DayTitles, type DayTitle } from './DayTitles';

const WEEK_HEIGHT = 52;
const TITLED_WEEK_HEIGHT = 100;
const MAX_WEEK_COUNT = 6;
// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.4;
const SWIPE_START_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 48;
// Without it, a browser takes a sideways touch for its own scrolling or history gesture.
const WEB_SWIPE_STYLE = Platform.OS === 'web' && ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle);

export interface DayMarks {
  dotColours: string[];
  titles: DayTitle[];
  /** Says to a screen reader what the dots show. */
  summary: string;
}

interface DateButtonProps {
  date: IsoDate;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  /** Tab reaches one date, and the arrow keys the others. */
  isTabStop: boolean;
  marks: DayMarks | undefined;
  showsTitles: boolean;
  onSelect: (date: IsoDate) => void;
}

const DateButton = memo(function DateButton(props: DateButtonProps): ReactElement {
  const { date, isInMonth, isToday, isSelected, isTabStop, marks, showsTitles, onSelect } = props;
  const labelParts = [formatDate(date, 'long'), isToday && 'today', marks?.summary, isSelected && 'selected'];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      tabIndex={isTabStop || Platform.OS !== 'web' ? 0 : -1}
      onPress={() => onSelect(date)}
      style={[styles.cell, showsTitles && styles.titledCell]}
    >
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <AppText
          variant={isInMonth ? 'row' : 'field'}
          isSecondary={!isInMonth}
          colour={isToday ? colours.onFill : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
      {showsTitles ? (
        <DayTitles titles={marks?.titles ?? []} />
      ) : (
        <View style={[styles.dots, !isInMonth && styles.outsideDots]}>
          {marks?.dotColours.map((backgroundColor, index) => (
            <View key={index} style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

interface MonthTableProps {
  /** Any date in the month. */
  month: IsoDate;
  selectedDate: IsoDate;
  marksByDate?: ReadonlyMap<IsoDate, DayMarks>;
  /** Reserves six weeks, so that nothing around the table moves when the month turns. */
  hasFixedHeight?: boolean;
  /** Taller cells, with titles in place of dots. */
  showsTitles?: boolean;
  onSelect: (date: IsoDate) => void;
  /** Called by a sideways swipe, with 1 or -1. */
  onShift: (monthCount: number) => void;
}

export function MonthTable(props: MonthTableProps): ReactElement {
  const { month, selectedDate, marksByDate, hasFixedHeight, showsTitles = false, onSelect, onShift } = props;
  const { firstWeekday } = useDisplaySettings();
  const today = useToday();
  const { from, to } = getMonthWeeksRange(month, firstWeekday);
  const dates = listDates(from, countDaysBetween(from, to) + 1);
  const weeks = Array.from({ length: dates.length / 7 }, (_, index) => dates.slice(7 * index, 7 * index + 7));
  const tabStopDate = dates.includes(selectedDate) ? selectedDate : from;
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => {
          if (Math.abs(dx) > SWIPE_COMMIT_DISTANCE) onShift(dx < 0 ? 1 : -1);
        },
      }),
    [onShift],
  );

  // Keys are positions, so that turning the month updates the cells instead of replacing them.
  return (
    <View {...panHandlers} {...getArrowKeyProps(7)} style={WEB_SWIPE_STYLE}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="detail"
            isSecondary
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {WEEKDAY_NAMES[weekday]?.slice(0, 3)}
          </AppText>
        ))}
      </View>
      <View style={hasFixedHeight && styles.sixWeeks}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, index) => (
              <DateButton
                key={index}
                date={date}
                isInMonth={date.slice(0, 7) === month.slice(0, 7)}
                isToday={date === today}
                isSelected={date === selectedDate}
                isTabStop={date === tabStopDate}
                marks={marksByDate?.get(date)}
                showsTitles={showsTitles}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sixWeeks: { height: MAX_WEEK_COUNT * WEEK_HEIGHT },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center', fontFamily: fonts.semiBold },
  cell: {
    flex: 1,
    height: WEEK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.control,
  },
  titledCell: {
    height: TITLED_WEEK_HEIGHT,
    justifyContent: 'flex-start',
    paddingTop: 2,
    borderRadius: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.border,
  },
  disc: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  todayDisc: { backgroundColor: colours.primary },
  selectedDisc: { borderColor: colours.text },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
  outsideDots: { opacity: 0.45 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});

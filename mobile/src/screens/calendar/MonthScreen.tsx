import type { DayPlan } from '@fridgeside/shared/calendar/dayPlans';
import { getFirstOfMonth, getMonthWeeksRange, isSupportedDate } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MemberFilter } from '../../components/members/MemberFilter';
import { MonthPanel } from '../../components/month/MonthPanel';
import { usePageContentStyle } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { useDayPlans } from '../../hooks/useDayPlans';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useHasColumns } from '../../hooks/useHasColumns';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useActiveMembers } from '../../hooks/useHousehold';
import type { ScreenProps } from '../../navigation/types';
import { colours, sizes, spacing } from '../../theme';
import { CalendarMenu } from './CalendarMenu';
import { indexDayMarks } from './dayMarks';
import { DayPlanList } from './DayPlanList';
import { QuickLine } from './quickLine/QuickLine';

// Excludes a phone on its side.
const MIN_HEIGHT_FOR_TITLES = 600;

/** The plans of the weeks that cover the month of `date`, with only memberId's events if it is given. */
function useMonthPlans(date: IsoDate, memberId: string | undefined): DayPlan[] {
  const { firstWeekday } = useDisplaySettings();
  const { from, to } = getMonthWeeksRange(date, firstWeekday);
  const plans = useDayPlans(from, to);
  return useMemo(() => {
    if (memberId === undefined) return plans;
    return plans.map((plan) => ({
      ...plan,
      occurrences: plan.occurrences.filter(({ event }) => event.memberIds.includes(memberId)),
    }));
  }, [plans, memberId]);
}

export function MonthScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const today = useToday();
  const members = useActiveMembers();
  const monthColumnStyle = usePageContentStyle(sizes.columnsWidth);
  const { width, height } = useWindowDimensions();
  const isWide = useHasColumns();
  // An upright tablet gives the month its whole width.
  const hasColumns = isWide && width > height;
  const [selectedDate, setSelectedDate] = useState(
    isSupportedDate(route.params?.date) ? route.params.date : today,
  );
  const [memberId, setMemberId] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const member = members.find(({ id }) => id === memberId);
  const plans = useMonthPlans(selectedDate, member?.id);
  const marksByDate = useMemo(() => indexDayMarks(plans, members), [plans, members]);
  const selectedPlan = plans.find(({ date }) => date === selectedDate);

  // A ref keeps the header from redrawing with every selected day.
  const editorParams = useRef({});
  useLayoutEffect(() => {
    editorParams.current = { date: selectedDate, ...(member && { memberId: member.id }) };
  });
  const openEditor = useCallback(
    () => navigation.navigate('EventEditor', editorParams.current),
    [navigation],
  );

  useHeaderActions(
    useMemo(
      () => (
        <>
          <IconButton icon="search-outline" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton
            icon="ellipsis-horizontal"
            label="Calendar options"
            onPress={() => setIsMenuOpen(true)}
          />
          <IconButton icon="add" label="Add event" fill={colours.primary} onPress={openEditor} />
        </>
      ),
      [navigation, openEditor],
    ),
  );

  const showMonth = useCallback(
    (month: IsoDate) => setSelectedDate(month === getFirstOfMonth(today) ? today : month),
    [today],
  );

  function revealAddedEvent(date: IsoDate, memberIds: string[]): void {
    setSelectedDate(date);
    if (member && !memberIds.includes(member.id)) setMemberId(null);
  }

  const monthSection = (
    <View style={styles.monthSection}>
      {members.length > 1 && (
        <MemberFilter
          label="Whose events"
          accent={colours.primary}
          memberId={member?.id ?? null}
          onChange={setMemberId}
        />
      )}
      <MonthPanel
        month={getFirstOfMonth(selectedDate)}
        selectedDate={selectedDate}
        marksByDate={marksByDate}
        showsTitles={isWide && height >= MIN_HEIGHT_FOR_TITLES}
        onSelect={setSelectedDate}
        onMonthChange={showMonth}
      />
    </View>
  );

  // The list keeps its position in the tree in both layouts, so that turning a tablet keeps the typed text.
  return (
    <View style={[styles.screen, hasColumns && styles.columns]}>
      {hasColumns && (
        <ScrollView
          style={styles.monthColumn}
          contentContainerStyle={monthColumnStyle}
          keyboardShouldPersistTaps="handled"
        >
          {monthSection}
        </ScrollView>
      )}
      {selectedPlan && (
        <DayPlanList
          plan={selectedPlan}
          member={member}
          header={!hasColumns && monthSection}
          quickLine={
            <QuickLine selectedDate={selectedDate} defaultMemberId={member?.id} onAdded={revealAddedEvent} />
          }
          onAdd={openEditor}
        />
      )}
      {isMenuOpen && <CalendarMenu selectedDate={selectedDate} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flexDirection: 'row' },
  monthColumn: { flexGrow: 2, flexBasis: 0 },
  monthSection: { gap: spacing.xs },
});

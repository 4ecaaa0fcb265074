import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { useCurrentMinuteMs, useIsInOtherZone, useToday } from '../../hooks/useClock';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useHasColumns } from '../../hooks/useHasColumns';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useHousehold } from '../../hooks/useHousehold';
import { formatClockTime, formatDate } from '../../lib/dateFormats';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { AddFamilyCard } from './AddFamilyCard';
import { ChoresCard } from './ChoresCard';
import { DinnerCard } from './DinnerCard';
import { EventsCard } from './EventsCard';
import { GroceriesCard } from './GroceriesCard';

/** Adds the household's clock when the device's differs. */
function HouseholdLine(): ReactElement {
  const { name, timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const nowMs = useCurrentMinuteMs();
  const isInOtherZone = useIsInOtherZone();
  const householdTime = formatClockTime(getZonedDateTime(nowMs, timeZone).time, uses24HourClock);
  return <AppText isSecondary>{isInOtherZone ? `${name} · ${householdTime} home time` : name}</AppText>;
}

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const today = useToday();
  const hasColumns = useHasColumns();

  useHeaderActions(
    useMemo(
      () => (
        <>
          <IconButton
            icon="book-outline"
            label="Address Book"
            onPress={() => navigation.navigate('AddressBook')}
          />
          <IconButton
            icon="people-outline"
            label="Household"
            onPress={() => navigation.navigate('Household')}
          />
        </>
      ),
      [navigation],
    ),
  );

  // One tree for both layouts, so that turning a tablet keeps the dinner field's text and focus.
  return (
    <Page maxWidth={hasColumns ? sizes.columnsWidth : sizes.contentWidth}>
      <View>
        <AppText variant="title" headingLevel={2}>
          {formatDate(today, 'long')}
        </AppText>
        <HouseholdLine />
      </View>
      <View style={[styles.cards, hasColumns && styles.columns]}>
        <View style={[styles.cards, hasColumns && styles.column]}>
          <EventsCard today={today} />
          <DinnerCard today={today} />
          <GroceriesCard />
        </View>
        <View style={hasColumns && styles.column}>
          <ChoresCard today={today} />
        </View>
      </View>
      <AddFamilyCard />
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});

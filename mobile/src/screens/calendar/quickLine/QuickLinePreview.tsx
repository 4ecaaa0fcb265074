import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { getSeries } from '@fridgeside/shared/calendar/series';
import type { EventContent } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { describeSeries } from '../../../events/repeatText';
import { useToday } from '../../../hooks/useClock';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useHousehold, useMembers } from '../../../hooks/useHousehold';
import { joinMemberNames } from '../../../lib/members';
import { formatOccurrenceSpan } from '../../../lib/occurrenceText';
import { colours, spacing } from '../../../theme';

/** Shows what the quick line understood, before it is saved. */
export function QuickLinePreview({ content }: { content: EventContent }): ReactElement {
  const { timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const today = useToday();
  const members = useMembers(content.memberIds);
  const details = [
    content.visibility === 'private' && 'Private',
    formatOccurrenceSpan(getOccurrence(content, timeZone), today, { timeZone, uses24HourClock }),
    joinMemberNames(members),
    describeSeries(getSeries(content, timeZone), today),
  ];
  return (
    <View role="group" aria-label="Event to add" style={styles.preview}>
      <Icon name="return-down-forward" size={18} colour={colours.primary} />
      <View style={styles.texts}>
        <AppText variant="row">{content.title}</AppText>
        <AppText variant="detail" colour={colours.primary}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  texts: { flex: 1, gap: 2 },
});

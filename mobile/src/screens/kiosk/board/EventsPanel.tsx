import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import type { IsoDate } from '@fridgeside/shared/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinuteMs } from '../../../hooks/useClock';
import { getOccurrenceKey } from '../../../lib/occurrenceText';
import { colours } from '../../../theme';
import { AgendaRow } from './AgendaRow';
import { buildFamilyAgenda, type AgendaPhase } from './familyAgenda';
import { Panel, PanelEmptyNotice } from './Panel';
import { PanelScrollView } from './PanelScrollView';

interface EventsPanelProps {
  occurrences: Occurrence[];
  today: IsoDate;
}

export function EventsPanel({ occurrences, today }: EventsPanelProps): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const agenda = buildFamilyAgenda(occurrences, nowMs);
  const upcomingCount = agenda.next.length + agenda.later.length;
  const isEmpty = Object.values(agenda).every((group) => group.length === 0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [pastHeight, setPastHeight] = useState(0);
  const [currentHeight, setCurrentHeight] = useState(0);
  const [nextHeight, setNextHeight] = useState(0);
  // Skips the past events, and as much of the current ones as the next event needs to be in view.
  const overflowHeight = Math.max(currentHeight + nextHeight - viewportHeight, 0);
  const defaultOffset = pastHeight + Math.min(overflowHeight, currentHeight);

  function renderRows(phase: AgendaPhase): ReactElement[] {
    return agenda[phase].map((occurrence) => (
      <AgendaRow
        key={getOccurrenceKey(occurrence)}
        occurrence={occurrence}
        phase={phase}
        today={today}
        nowMs={nowMs}
      />
    ));
  }

  return (
    <Panel
      title="Today"
      icon="calendar"
      accent={colours.primary}
      summary={upcomingCount > 0 ? `${upcomingCount} to come` : undefined}
    >
      <PanelScrollView
        defaultOffset={defaultOffset}
        tabIndex={0}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View onLayout={({ nativeEvent }) => setPastHeight(nativeEvent.layout.height)}>
          {renderRows('past')}
        </View>
        <View onLayout={({ nativeEvent }) => setCurrentHeight(nativeEvent.layout.height)}>
          {renderRows('current')}
        </View>
        <View onLayout={({ nativeEvent }) => setNextHeight(nativeEvent.layout.height)}>
          {renderRows('next')}
        </View>
        {renderRows('later')}
        {isEmpty && (
          <PanelEmptyNotice icon="sunny-outline" accent={colours.primary} title="Nothing scheduled" />
        )}
      </PanelScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

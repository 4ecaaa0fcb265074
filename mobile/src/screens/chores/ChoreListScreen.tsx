import type { ChoreEntry } from '@fridgeside/shared/chores/entries';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { MemberProgress } from '../../components/chores/MemberProgress';
import { IconButton } from '../../components/IconButton';
import { MemberFilter } from '../../components/members/MemberFilter';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { usePageContentStyle } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useActiveMembers } from '../../hooks/useHousehold';
import { toggleItem } from '../../lib/lists';
import type { ScreenProps } from '../../navigation/types';
import { colours } from '../../theme';
import { ChoreEntryRow } from './ChoreEntryRow';
import { sectionStyles } from './sectionStyles';
import { useChoreSections, type ChoreSection } from './useChoreSections';
import { WeekProgress } from './WeekProgress';

function getAccent({ member }: ChoreSection): string {
  return member?.colour ?? colours.chores;
}

export function ChoreListScreen({ navigation }: ScreenProps<'Chores'>): ReactElement {
  const today = useToday();
  const contentStyle = usePageContentStyle();
  const [filterId, setFilterId] = useState<string | null>(null);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const filterMember = useActiveMembers().find(({ id }) => id === filterId);
  const memberId = filterMember?.id ?? null;
  const sections = useChoreSections(today, filterMember, expandedKeys);

  const openNewChore = useCallback(
    () => navigation.navigate('ChoreEditor', memberId === null ? undefined : { memberId }),
    [navigation, memberId],
  );
  useHeaderActions(
    useMemo(
      () => <IconButton icon="add" label="Add chore" fill={colours.chores} onPress={openNewChore} />,
      [openNewChore],
    ),
  );

  function renderHeader({ section }: { section: ChoreSection }): ReactElement {
    const { member, doneCount, dueCount, week } = section;
    return (
      <View style={sectionStyles.header}>
        <MemberProgress member={member} doneCount={doneCount} dueCount={dueCount} headingLevel={2} />
        {week && (
          <WeekProgress
            days={week}
            memberName={member?.name ?? 'Unassigned'}
            today={today}
            accent={getAccent(section)}
          />
        )}
      </View>
    );
  }

  function renderFooter({ section: { key, finishedCount } }: { section: ChoreSection }): ReactElement {
    return (
      <View style={sectionStyles.footer}>
        {finishedCount > 0 && (
          <Button
            label={`${expandedKeys.includes(key) ? 'Hide' : 'Show'} ${finishedCount} finished`}
            variant="text"
            accent={colours.secondaryText}
            onPress={() => setExpandedKeys(toggleItem(expandedKeys, key))}
          />
        )}
      </View>
    );
  }

  return (
    <GestureHandlerRootView>
      <View style={[contentStyle, styles.filter]}>
        <MemberFilter
          label="Whose chores"
          accent={colours.chores}
          memberId={memberId}
          onChange={setFilterId}
        />
      </View>
      <SectionList<ChoreEntry, ChoreSection>
        // A new filter starts at the top.
        key={memberId}
        sections={sections}
        keyExtractor={({ chore }) => chore.id}
        renderItem={({ item, section }) => (
          <ChoreEntryRow {...item} today={today} accent={getAccent(section)} />
        )}
        renderSectionHeader={renderHeader}
        renderSectionFooter={renderFooter}
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyNotice
            icon="checkmark-circle-outline"
            accent={colours.chores}
            title={filterMember ? `No chores for ${filterMember.name}` : 'No chores yet'}
            detail="Chores show on Today and on the wall when they are due."
            action={{ label: 'Add a chore', onPress: openNewChore }}
          />
        }
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: 0 } });

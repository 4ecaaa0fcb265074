import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { KeyboardInsetView } from '../../../components/keyboard';
import { EmptyNotice } from '../../../components/notices/EmptyNotice';
import { usePageContentStyle } from '../../../components/Page';
import { SearchBox } from '../../../components/SearchBox';
import { useToday } from '../../../hooks/useClock';
import { useHousehold, useHouseholdData } from '../../../hooks/useHousehold';
import { spacing } from '../../../theme';
import { searchHousehold } from './searchHousehold';
import { SearchRow, type SearchItem } from './SearchRow';

function useSearchSections(query: string): { key: string; data: SearchItem[] }[] {
  const householdData = useHouseholdData((data) => data);
  const { timeZone } = useHousehold();
  const today = useToday();
  return useMemo(() => {
    const { contacts, chores, upcoming, past } = searchHousehold(
      { ...householdData, timeZone, today },
      query,
    );
    // The short sections come first, where a long list of events cannot hide them.
    return [
      { key: 'Address Book', data: contacts },
      { key: 'Chores', data: chores },
      { key: 'Upcoming events', data: upcoming },
      { key: 'Past events', data: past },
    ].filter(({ data }) => data.length > 0);
  }, [householdData, timeZone, today, query]);
}

export function SearchScreen(): ReactElement {
  const contentStyle = usePageContentStyle();
  const today = useToday();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const sections = useSearchSections(query);
  return (
    <KeyboardInsetView style={styles.screen}>
      <View style={[contentStyle, styles.field]}>
        <SearchBox
          autoFocus
          placeholder="Events, chores, people, places"
          value={text}
          onChangeText={setText}
        />
      </View>
      <SectionList
        sections={sections}
        keyExtractor={(item) => ('event' in item ? item.event.id : item.id)}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section }) => (
          <AppText
            variant="groupLabel"
            isSecondary
            headingLevel={2}
            style={[styles.heading, section !== sections[0] && styles.laterHeading]}
          >
            {section.key}
          </AppText>
        )}
        renderItem={({ item }) => <SearchRow item={item} today={today} />}
        ListEmptyComponent={
          <EmptyNotice
            icon="search-outline"
            title={query ? `Nothing matches “${query}”` : 'Find anything at home'}
            detail={
              query
                ? 'Check the spelling, or try fewer words.'
                : 'Type a title, a name, an address or a word from the notes.'
            }
          />
        }
      />
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.md },
  laterHeading: { marginTop: spacing.lg },
});

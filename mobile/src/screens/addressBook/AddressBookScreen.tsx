import { filterContacts, indexContacts } from '@fridgeside/shared/contacts/contactSearch';
import type { ContactKind } from '@fridgeside/shared/records';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { KeyboardInsetView } from '../../components/keyboard';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { usePageContentStyle } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useHouseholdData } from '../../hooks/useHousehold';
import type { ScreenProps } from '../../navigation/types';
import { colours, spacing } from '../../theme';
import { ContactRow } from './ContactRow';
import { KindTabs, TAB_LABELS } from './KindTabs';

const EMPTY_NOTICES = {
  person: {
    icon: 'people-outline',
    title: 'No people yet',
    detail: 'Keep the babysitter, the doctor and the grandparents where every adult can call them.',
  },
  place: {
    icon: 'location-outline',
    title: 'No places yet',
    detail: 'Save the school or the pool, to add it to events and open it in maps.',
  },
} as const;

export function AddressBookScreen({ navigation }: ScreenProps<'AddressBook'>): ReactElement {
  const contentStyle = usePageContentStyle();
  const [kind, setKind] = useState<ContactKind>('person');
  const [query, setQuery] = useState('');
  const contacts = useHouseholdData((data) => data.contacts);
  const index = useMemo(() => indexContacts(contacts.values()), [contacts]);
  const matches = useMemo(() => filterContacts(index, query), [index, query]);
  const tabMatches = useMemo(() => matches.filter((contact) => contact.kind === kind), [matches, kind]);

  const openNewContact = useCallback(() => {
    // The search could hide the new contact.
    setQuery('');
    navigation.navigate('ContactEditor', { kind });
  }, [navigation, kind]);
  useHeaderActions(
    useMemo(
      () => <IconButton icon="add" label={`Add ${kind}`} fill={colours.primary} onPress={openNewContact} />,
      [kind, openNewContact],
    ),
  );

  function renderEmptyNotice(): ReactElement {
    if (query.trim() === '')
      return (
        <EmptyNotice {...EMPTY_NOTICES[kind]} action={{ label: `Add a ${kind}`, onPress: openNewContact }} />
      );
    const otherKind = matches[0]?.kind;
    const action = otherKind
      ? { label: `Show ${matches.length} in ${TAB_LABELS[otherKind]}`, onPress: () => setKind(otherKind) }
      : { label: 'Clear search', onPress: () => setQuery('') };
    return <EmptyNotice icon="search" title={`No ${TAB_LABELS[kind].toLowerCase()} match`} action={action} />;
  }

  return (
    <KeyboardInsetView style={styles.screen}>
      <View style={[contentStyle, styles.controls]}>
        <KindTabs selectedKind={kind} onSelect={setKind} />
        {(contacts.size > 0 || query !== '') && <SearchBox value={query} onChangeText={setQuery} />}
      </View>
      <FlatList
        // Each tab starts at the top.
        key={kind}
        data={tabMatches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow contact={item} />}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={renderEmptyNotice()}
      />
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
});

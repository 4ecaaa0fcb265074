import { getSearchKey } from '@fridgeside/shared/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { colours, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { EmptyNotice } from '../notices/EmptyNotice';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;
// A fixed height keeps the search field still while the matches change.
const SEARCHABLE_LIST_HEIGHT = 420;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Matched by the search field, and not shown. */
  keywords?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const queryKey = getSearchKey(query);
  const matches = queryKey
    ? options.filter(({ label, detail = '', keywords = '' }) =>
        getSearchKey(`${label} ${detail} ${keywords}`).includes(queryKey),
      )
    : options;

  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isSearchable && <SearchBox value={query} onChangeText={setQuery} />}
      <FlatList
        role="radiogroup"
        aria-label={title}
        {...getArrowKeyProps()}
        data={matches}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        style={[styles.list, isSearchable && styles.searchableList]}
        ListEmptyComponent={<EmptyNotice icon="search-outline" title="Nothing matches" />}
        renderItem={({ item: { value, label, detail, leading } }) => (
          <Touchable
            role="radio"
            aria-label={detail ? `${label}, ${detail}` : label}
            aria-checked={value === selectedValue}
            onPress={() => handleSelect(value)}
            style={styles.option}
          >
            {leading}
            <View style={styles.texts}>
              <AppText variant="field">{label}</AppText>
              {Boolean(detail) && (
                <AppText variant="detail" isSecondary numberOfLines={2}>
                  {detail}
                </AppText>
              )}
            </View>
            {value === selectedValue && <Icon name="checkmark" colour={colours.primary} />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Aligns the options' text, not their padding, with the title.
  list: { marginHorizontal: -spacing.sm },
  searchableList: { height: SEARCHABLE_LIST_HEIGHT },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: 48,
    padding: spacing.sm,
    borderRadius: radii.segment,
  },
  texts: { flex: 1 },
});

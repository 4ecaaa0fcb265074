import { suggestGroceries } from '@fridgeside/shared/suggestions';
import { splitLines } from '@fridgeside/shared/text';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type TextInput } from 'react-native';
import { useDraftText } from '../../hooks/useDraftText';
import { useExpiringState } from '../../hooks/useExpiringState';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { addGroceries, type AddGroceriesResult } from '../../store/actions/groceryActions';
import { colours, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ErrorText } from '../form/ErrorText';
import { Icon } from '../Icon';
import { SuggestionStrip } from '../SuggestionStrip';
import { Touchable } from '../Touchable';
import { WrappingTextBox } from '../WrappingTextBox';
import { describeAdditions } from './describeAdditions';

const NOTICE_DURATION_MS = 4000;

interface GroceryQuickAddProps {
  /** The kiosk's size. It also confirms each add in words, because the kiosk may not show the new row. */
  isLarge?: boolean;
  autoFocus?: boolean;
  onAdd?: (result: AddGroceriesResult) => void;
}

interface GrocerySuggestionsProps {
  query: string;
  isLarge: boolean;
  onChoose: (text: string) => void;
}

function GrocerySuggestions({ query, ...props }: GrocerySuggestionsProps): ReactElement {
  const purchases = useHouseholdData((data) => data.purchases);
  // Deferred, so that a tick or a keystroke paints before the whole list is searched.
  const groceries = useDeferredValue(useHouseholdData((data) => data.groceries));
  const deferredQuery = useDeferredValue(query);
  const suggestions = useMemo(
    () => suggestGroceries([...purchases.values()], [...groceries.values()], deferredQuery),
    [purchases, groceries, deferredQuery],
  );
  return <SuggestionStrip suggestions={suggestions} {...props} />;
}

/** The kiosk uses this too, so it must not import the drag libraries. */
export function GroceryQuickAdd({ isLarge = false, autoFocus, onAdd }: GroceryQuickAddProps): ReactElement {
  const replica = useReplica();
  const hasPurchases = useHouseholdData((data) => data.purchases.size > 0);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useDraftText('groceryQuickAdd');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [notice, setNotice] = useExpiringState<string | null>(null, NOTICE_DURATION_MS);

  function submitInput(input: string): void {
    const result = addGroceries(replica, input);
    const { additions, rejection } = result;
    setText(rejection?.text ?? '');
    setErrorMessage(rejection?.message ?? null);
    if (additions.length === 0) return;
    const description = describeAdditions(additions);
    setNotice(isLarge || additions.every(({ outcome }) => outcome === 'duplicate') ? description : null);
    AccessibilityInfo.announceForAccessibility(description);
    onAdd?.(result);
  }

  function submitTypedText(): void {
    if (text.trim() !== '') submitInput(text);
    inputRef.current?.focus();
  }

  function handleChangeText(nextText: string): void {
    setErrorMessage(null);
    setNotice(null);
    // Return never inserts a line break, so a new one comes from a paste.
    if (splitLines(nextText).length > splitLines(text).length) submitInput(nextText);
    else setText(nextText);
  }

  const messageStyle = [styles.message, isLarge && styles.largeText];
  const showsSuggestions = errorMessage === null && notice === null && (!isLarge || text !== '');
  return (
    <View>
      <View style={styles.row}>
        <WrappingTextBox
          ref={inputRef}
          label="Add an item"
          placeholder="Add an item"
          enterKeyHint="enter"
          autoFocus={autoFocus}
          value={text}
          onChangeText={handleChangeText}
          onSubmit={submitTypedText}
          style={[styles.input, isLarge && [styles.largeInput, styles.largeText]]}
        />
        <Touchable
          aria-label="Add"
          onPress={submitTypedText}
          style={[styles.button, isLarge && styles.largeButton]}
        >
          <Icon name="add" size={isLarge ? 36 : 26} colour={colours.onFill} />
        </Touchable>
      </View>
      <View style={[styles.footer, hasPurchases && !isLarge && styles.reservedFooter]}>
        <ErrorText message={errorMessage} style={messageStyle} />
        <View aria-live="polite">
          {notice !== null && (
            <AppText colour={colours.food} style={messageStyle}>
              {notice}
            </AppText>
          )}
        </View>
        {showsSuggestions && <GrocerySuggestions query={text} isLarge={isLarge} onChoose={submitInput} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  input: { flex: 1, maxHeight: 140 },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.food,
  },
  footer: { justifyContent: 'center', paddingVertical: spacing.xs },
  // Keeps the list still while suggestions come and go.
  reservedFooter: { minHeight: sizes.target + 2 * spacing.xs },
  message: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  largeInput: { minHeight: sizes.kioskTarget, paddingTop: spacing.md, paddingBottom: spacing.md },
  largeButton: { width: sizes.kioskTarget, height: sizes.kioskTarget },
  largeText: { fontSize: sizes.kioskText },
});

import { TEXT_LIMITS } from '@fridgeside/shared/limits';
import type { IsoDate } from '@fridgeside/shared/records';
import { suggestDinners } from '@fridgeside/shared/suggestions';
import { countCharacters } from '@fridgeside/shared/text';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { useHouseholdData } from '../../hooks/useHousehold';
import { colours, fonts, spacing } from '../../theme';
import { AppText } from '../AppText';
import { SuggestionStrip } from '../SuggestionStrip';
import { WrappingTextBox } from '../WrappingTextBox';
import { useDinnerDraft } from './useDinnerDraft';
import { useLengthLimit } from './useLengthLimit';

const COUNTER_THRESHOLD = 60;
// The press that blurs the field must end before the content under the suggestions moves up.
const COLLAPSE_DELAY_MS = 300;

interface DinnerFieldProps {
  /** Use it as the element's key too, so that a draft cannot move to another day. */
  date: IsoDate;
  label: string;
  /** Shown while there is no dinner and the field has no focus. */
  emptyText: string;
  leading?: ReactNode;
}

interface DinnerSuggestionsProps {
  date: IsoDate;
  query: string;
  onChoose: (dinner: string) => void;
}

function DinnerSuggestions({ date, query, onChoose }: DinnerSuggestionsProps): ReactElement {
  const meals = useHouseholdData((data) => data.meals);
  const deferredQuery = useDeferredValue(query);
  const suggestions = useMemo(
    () => suggestDinners([...meals.values()], date, deferredQuery),
    [meals, date, deferredQuery],
  );
  return <SuggestionStrip suggestions={suggestions} onChoose={onChoose} />;
}

function CharacterCounter({ text }: { text: string }): ReactElement | null {
  const count = countCharacters(text);
  if (count < COUNTER_THRESHOLD) return null;
  const isAtLimit = count >= TEXT_LIMITS.dinner;
  return (
    <AppText
      variant="detail"
      colour={isAtLimit ? colours.warning : colours.secondaryText}
      aria-live={isAtLimit ? 'polite' : 'off'}
      style={styles.counter}
    >
      {count}/{TEXT_LIMITS.dinner}
    </AppText>
  );
}

/** One day's dinner, saved as it is typed. */
export function DinnerField({ date, label, emptyText, leading }: DinnerFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { text, editText, commitDraft } = useDinnerDraft(date);
  const limitProps = useLengthLimit(text, editText, TEXT_LIMITS.dinner);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const showsEmptyText = text === '' && !isExpanded;

  useEffect(() => () => clearTimeout(collapseTimer.current), []);

  function handleFocus(): void {
    clearTimeout(collapseTimer.current);
    setIsExpanded(true);
  }

  function handleBlur(): void {
    commitDraft();
    clearTimeout(collapseTimer.current);
    collapseTimer.current = setTimeout(() => setIsExpanded(false), COLLAPSE_DELAY_MS);
  }

  function chooseSuggestion(dinner: string): void {
    editText(dinner);
    inputRef.current?.blur();
    // With a keyboard, the focus is on the suggestion, so the input reports no blur.
    handleBlur();
  }

  return (
    <View>
      <View style={styles.row}>
        {leading}
        <View style={styles.field}>
          <WrappingTextBox
            {...limitProps}
            ref={inputRef}
            isBorderless
            label={label}
            placeholder={showsEmptyText ? undefined : 'What’s for dinner?'}
            enterKeyHint="done"
            onFocus={handleFocus}
            onBlur={handleBlur}
            onSubmit={() => inputRef.current?.blur()}
            style={[text !== '' && styles.filledInput, showsEmptyText && StyleSheet.absoluteFill]}
          />
          {/* Text instead of a placeholder, which would not wrap at large sizes. */}
          {showsEmptyText && (
            <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
              <AppText variant="field" isSecondary style={styles.emptyText}>
                {emptyText}
              </AppText>
            </Pressable>
          )}
        </View>
      </View>
      {isExpanded && (
        <View onFocus={handleFocus} onBlur={handleBlur}>
          <CharacterCounter text={text} />
          <DinnerSuggestions date={date} query={text} onChoose={chooseSuggestion} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  filledInput: { fontFamily: fonts.semiBold },
  emptyText: { paddingHorizontal: spacing.sm, paddingVertical: 13 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});

import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/form/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextBox';
import { showToast } from '../../../components/toasts';
import { useToday } from '../../../hooks/useClock';
import { useActiveMembers, useHousehold, useReplica } from '../../../hooks/useHousehold';
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';
import { getDeviceCountryCode } from '../../../lib/deviceLocale';
import { colours, spacing } from '../../../theme';
import { QuickLinePreview } from './QuickLinePreview';

// Lets the month open and settle before the date parser loads.
const PARSER_PRELOAD_DELAY_MS = 1500;

const parserQuery = queryOptions({
  queryKey: ['quickLineParser'],
  queryFn: () => import('./parseQuickLine'),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

const isMonthFirst = getDeviceCountryCode() === 'US';

interface QuickLineProps {
  selectedDate: IsoDate;
  /** The member of an event whose line names none. */
  defaultMemberId: string | undefined;
  onAdded: (date: IsoDate, memberIds: string[]) => void;
}

export function QuickLine({ selectedDate, defaultMemberId, onAdded }: QuickLineProps): ReactElement {
  const replica = useReplica();
  const queryClient = useQueryClient();
  const { timeZone } = useHousehold();
  const members = useActiveMembers();
  const today = useToday();
  const [text, setText] = useState('');
  const [submitError, setSubmitError] = useState<string>();
  const hasText = text.trim() !== '';
  const { data: loadedParser } = useQuery({ ...parserQuery, enabled: hasText });
  const context = { today, selectedDate, isMonthFirst, timeZone, members, defaultMemberId };
  const preview = hasText ? loadedParser?.parseQuickLine(text, context).content : undefined;
  useUnloadWarning(hasText);

  useEffect(() => {
    const timer = setTimeout(() => void queryClient.prefetchQuery(parserQuery), PARSER_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setSubmitError(undefined);
  }

  async function addEvent(): Promise<void> {
    if (!hasText) return;
    // Clearing first keeps a second Return from adding the event again while the parser loads.
    setText('');
    const parser = loadedParser ?? (await queryClient.fetchQuery(parserQuery).catch(() => undefined));
    const { content, error } = parser?.parseQuickLine(text, context) ?? {};
    if (!content) {
      setText(text);
      setSubmitError(error ?? 'Quick add could not be loaded. Try again, or use + at the top.');
      return;
    }
    const id = replica.createId();
    replica.enqueue({ type: 'create', kind: 'events', id, content });
    showToast(`Added “${content.title}”`, () => replica.enqueue({ type: 'delete', kind: 'events', id }));
    onAdded(formatDay(getOccurrence(content, timeZone).firstDay), content.memberIds);
  }

  return (
    <View style={styles.quickLine}>
      <View style={styles.field}>
        <TextBox
          keepsFocusOnSubmit
          label="Quick add"
          placeholder={`Quick add: Dentist 3pm ${members[members.length - 1]?.name ?? ''}`}
          value={text}
          enterKeyHint="done"
          autoComplete="off"
          onChangeText={handleChangeText}
          onSubmitEditing={addEvent}
          style={styles.input}
        />
        {hasText && (
          <IconButton icon="arrow-up" label="Add to calendar" fill={colours.primary} onPress={addEvent} />
        )}
      </View>
      {preview && <QuickLinePreview content={preview} />}
      <ErrorText message={submitError} />
    </View>
  );
}

const styles = StyleSheet.create({
  quickLine: { gap: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
});

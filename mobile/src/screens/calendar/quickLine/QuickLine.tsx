import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/form/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextBox';
import { showToast } from '../../../components/toasts';
import { parseQuickLine } from '../../../events/quickLine/parseQuickLine';
import { useDraftText } from '../../../hooks/useDraftText';
import { useReplica } from '../../../hooks/useHousehold';
import { useUnloadWarning } from '../../../hooks/useUnloadWarning';
import { colours, spacing } from '../../../theme';
import { QuickLinePreview } from './QuickLinePreview';
import { useQuickLineContext } from './useQuickLineContext';

interface QuickLineProps {
  selectedDate: IsoDate;
  /** The member of an event whose line names none. */
  defaultMemberId: string | undefined;
  onAdded: (date: IsoDate, memberIds: string[]) => void;
}

export function QuickLine({ selectedDate, defaultMemberId, onAdded }: QuickLineProps): ReactElement {
  const replica = useReplica();
  const context = useQuickLineContext(selectedDate, defaultMemberId);
  const { members, timeZone } = context;
  const [text, setText] = useDraftText('quickLine');
  const [submitError, setSubmitError] = useState<string>();
  const hasText = text.trim() !== '';
  const preview = hasText ? parseQuickLine(text, context).content : undefined;
  useUnloadWarning(hasText);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setSubmitError(undefined);
  }

  function addEvent(): void {
    if (!hasText) return;
    const { content, error } = parseQuickLine(text, context);
    if (!content) {
      setSubmitError(error);
      return;
    }
    setText('');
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

import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormGroup } from '../../../components/form/FormGroup';
import { TextRow } from '../../../components/form/TextRow';
import { readEditorValues, type EditorValues } from '../../../events/editorValues';
import { parseQuickLine } from '../../../events/quickLine/parseQuickLine';
import { spacing } from '../../../theme';
import { QuickLinePreview } from '../quickLine/QuickLinePreview';
import { useQuickLineContext } from '../quickLine/useQuickLineContext';

interface TitleGroupProps {
  form: UseFormReturn<EditorValues>;
  isNewEvent: boolean;
}

/** For a new event, a title such as "Dentist Friday 3pm Mia" offers to fill in the other rows. */
export function TitleGroup({ form, isNewEvent }: TitleGroupProps): ReactElement {
  const { control, getValues, setValue } = form;
  const [title, startDate] = useWatch({ control, name: ['details.title', 'times.startDate'] });
  const context = useQuickLineContext(startDate);
  const result = isNewEvent && title !== '' ? parseQuickLine(title, context) : undefined;
  const suggestion = result?.hasTiming ? result.content : undefined;

  /** Keeps the members, repeat and privacy that were chosen in the rows. */
  function fillFromSuggestion(): void {
    if (!suggestion) return;
    const date = formatDay(getOccurrence(suggestion, context.timeZone).firstDay);
    const { times, repeat } = readEditorValues(suggestion, date, context.timeZone);
    const memberIds = [...new Set([...getValues('details.memberIds'), ...suggestion.memberIds])];
    const options = { shouldDirty: true };
    setValue('details.title', suggestion.title, options);
    setValue('details.memberIds', memberIds, options);
    setValue('times', times, options);
    if (suggestion.rrule !== null) setValue('repeat', repeat, options);
    if (suggestion.visibility === 'private') setValue('details.visibility', 'private', options);
  }

  return (
    <FormGroup>
      <TextRow
        control={control}
        name="details.title"
        label="Title"
        placeholder="What is happening?"
        autoFocus={isNewEvent}
        enterKeyHint="done"
        // Without a clock time the date may be part of the title, as in "Sunday roast", so Return leaves it.
        onSubmitEditing={suggestion?.allDay ? undefined : fillFromSuggestion}
      />
      {suggestion && (
        <View style={styles.suggestion}>
          <View style={styles.preview}>
            <QuickLinePreview content={suggestion} />
          </View>
          <Button label="Fill in" variant="outlined" onPress={fillFromSuggestion} />
        </View>
      )}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  preview: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

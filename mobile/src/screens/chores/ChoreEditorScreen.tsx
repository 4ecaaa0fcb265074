import type { DraftContext } from '@fridgeside/shared/chores/draft';
import { indexLatestCompletions } from '@fridgeside/shared/chores/dueChores';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { Chore, ChoreContent, IsoDate } from '@fridgeside/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { MissingNotice } from '../../components/notices/MissingNotice';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toasts';
import { useToday } from '../../hooks/useClock';
import { useEditorHeader } from '../../hooks/useEditorHeader';
import { useActiveMembers, useReplica } from '../../hooks/useHousehold';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { formatDueDate } from '../../lib/choreText';
import { deleteWithUndo } from '../../lib/deleteWithUndo';
import { listChildIds } from '../../lib/members';
import type { ScreenProps } from '../../navigation/types';
import { updateRecord } from '../../store/actions/recordActions';
import { pickChangedFields } from '../../store/changedFields';
import type { HouseholdData } from '../../store/householdData';
import { colours } from '../../theme';
import { AssigneeFields } from './AssigneeFields';
import {
  convertToChoreContent,
  createChoreValues,
  createChoreValuesSchema,
  type ChoreValues,
} from './choreValues';
import { EmojiRow } from './EmojiRow';
import { ScheduleFields } from './ScheduleFields';

interface ChoreEditorProps {
  /** Undefined for a new chore. */
  chore: Chore | undefined;
  memberId: string | undefined;
}

function createDraftContext(
  { chore, memberId = '' }: ChoreEditorProps,
  data: HouseholdData,
  today: IsoDate,
): DraftContext {
  if (!chore) {
    const assigneeId = data.members.get(memberId)?.active ? memberId : null;
    return {
      stored: { ...RECORD_DEFAULTS.chores, title: '', dueDate: today, assigneeId },
      lastDoneDate: null,
      today,
    };
  }
  const completion = indexLatestCompletions([chore], data.completions.values(), today).get(chore.id);
  return { stored: chore, lastDoneDate: completion?.date ?? null, today };
}

function ChoreEditor(props: ChoreEditorProps): ReactElement {
  const { chore, memberId } = props;
  const replica = useReplica();
  const members = useActiveMembers();
  const today = useToday();
  const [context] = useState(() => createDraftContext(props, replica.getData(), today));
  const [defaultValues] = useState(() => createChoreValues(context));
  const { control, formState, handleSubmit, setValue, trigger } = useForm<ChoreValues>({
    defaultValues,
    resolver: zodResolver(createChoreValuesSchema(context.today)),
  });
  const values = useWatch({ control }) as ChoreValues;

  const closeEditor = useEditorHeader({
    title: chore ? 'Edit Chore' : 'New Chore',
    accent: colours.chores,
    isDirty: formState.isDirty,
    onSave: () => void handleSubmit(saveChore)(),
  });

  function createChores(content: ChoreContent, isForEachChild: boolean): void {
    const assigneeIds = isForEachChild ? listChildIds(members) : [content.assigneeId];
    for (const assigneeId of assigneeIds) {
      const id = replica.createId();
      replica.enqueue({ type: 'create', kind: 'chores', id, content: { ...content, assigneeId } });
    }
    // The list behind the editor cannot confirm a chore that is due later, or is outside its member filter.
    const isOutsideFilter =
      memberId !== undefined && ![...assigneeIds, ...content.rotationIds].includes(memberId);
    if (isOutsideFilter) showToast(`Added “${content.title}”. Choose All to see it.`);
    else if (content.dueDate > today) showToast(`Added for ${formatDueDate(content.dueDate, today)}`);
  }

  function saveChore(validValues: ChoreValues): void {
    const content = convertToChoreContent(validValues, context);
    const changes = pickChangedFields(convertToChoreContent(defaultValues, context), content);
    if (!chore) createChores(content, validValues.isForEachChild);
    else updateRecord(replica, 'chores', chore.id, changes);
    closeEditor();
  }

  function deleteChore({ id, title }: Chore): void {
    closeEditor();
    deleteWithUndo(replica, 'chores', id, title);
  }

  function handleChange(changes: Partial<ChoreValues>): void {
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof ChoreValues, value, { shouldDirty: true });
    if (formState.isSubmitted) void trigger();
  }

  const fieldsProps = { values, errors: formState.errors, onChange: handleChange };
  return (
    <Page>
      <FormGroup>
        <TextRow
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          autoFocus={!chore}
          returnKeyType="done"
        />
        <EmojiRow emoji={values.emoji} onChange={(emoji) => handleChange({ emoji })} />
      </FormGroup>
      <AssigneeFields {...fieldsProps} isNewChore={!chore} />
      <ScheduleFields {...fieldsProps} context={context} canPause={chore !== undefined} />
      {chore && (
        <Button
          label="Delete chore"
          variant="outlined"
          accent={colours.error}
          onPress={() => deleteChore(chore)}
        />
      )}
    </Page>
  );
}

export function ChoreEditorScreen({ route }: ScreenProps<'ChoreEditor'>): ReactElement {
  const { choreId, memberId } = route.params ?? {};
  const chore = useOpenedRecord('chores', choreId);
  if (choreId !== undefined && !chore) return <MissingNotice noun="chore" />;
  return <ChoreEditor key={choreId} chore={chore} memberId={memberId} />;
}

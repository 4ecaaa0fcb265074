import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { Contact, ContactContent, ContactKind } from '@fridgeside/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { requestChoice } from '../../components/dialogs';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { MissingNotice } from '../../components/notices/MissingNotice';
import { Page } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { useEditorHeader } from '../../hooks/useEditorHeader';
import { useReplica } from '../../hooks/useHousehold';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { deleteWithUndo } from '../../lib/deleteWithUndo';
import type { ScreenProps } from '../../navigation/types';
import { updateRecord } from '../../store/actions/recordActions';
import { colours } from '../../theme';
import { BirthdayFields } from './BirthdayFields';
import {
  convertToContactContent,
  createContactValues,
  createContactValuesSchema,
  hasStaleCoordinates,
  pickChangedContactFields,
  type ContactValues,
} from './contactValues';

interface ContactEditorProps {
  /** Undefined for a new contact. */
  contact: Contact | undefined;
  kind: ContactKind;
}

/** Resolves to the content to save, or to null if the user goes back to editing. */
async function confirmCoordinates(content: ContactContent): Promise<ContactContent | null> {
  return requestChoice({
    title: 'Has this place moved?',
    message: 'The address has changed, but maps would still open at the saved coordinates.',
    choices: [
      { value: { ...content, lat: null, lng: null }, label: 'Use the new address' },
      { value: content, label: 'Keep the coordinates' },
    ],
  });
}

function ContactEditor({ contact, kind }: ContactEditorProps): ReactElement {
  const replica = useReplica();
  const today = useToday();
  const [defaultValues] = useState(() =>
    createContactValues(contact ?? { ...RECORD_DEFAULTS.contacts, kind, name: '' }),
  );
  const { control, formState, handleSubmit } = useForm<ContactValues>({
    defaultValues,
    resolver: zodResolver(createContactValuesSchema(defaultValues, today)),
  });

  const closeEditor = useEditorHeader({
    title: `${contact ? 'Edit' : 'New'} ${kind === 'person' ? 'Person' : 'Place'}`,
    isDirty: formState.isDirty,
    onSave: () => void handleSubmit(saveContact)(),
  });

  async function saveContact(values: ContactValues): Promise<void> {
    const openedContent = convertToContactContent(defaultValues);
    const enteredContent = convertToContactContent(values);
    const content = hasStaleCoordinates(openedContent, enteredContent)
      ? await confirmCoordinates(enteredContent)
      : enteredContent;
    if (!content) return;
    const changes = pickChangedContactFields(openedContent, content);
    if (!contact) replica.enqueue({ type: 'create', kind: 'contacts', id: replica.createId(), content });
    else updateRecord(replica, 'contacts', contact.id, changes);
    closeEditor();
  }

  function deleteContact({ id, name }: Contact): void {
    closeEditor();
    deleteWithUndo(replica, 'contacts', id, name);
  }

  return (
    <Page>
      <FormGroup
        footer={contact?.kind === 'place' ? 'Events at this place open its latest address.' : undefined}
      >
        <TextRow
          control={control}
          name="name"
          label="Name"
          placeholder="Required"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!contact}
        />
        {kind === 'person' ? (
          <TextRow control={control} name="phone" label="Phone" placeholder="Optional" inputMode="tel" />
        ) : (
          <TextRow
            control={control}
            name="address"
            label="Address"
            placeholder="Street and town"
            autoCapitalize="words"
            multiline
          />
        )}
      </FormGroup>
      {kind === 'person' ? (
        <BirthdayFields control={control} />
      ) : (
        <FormGroup footer="For an exact spot, such as a gate or a pitch, paste coordinates or a maps link. Maps then opens there instead of at the address.">
          <TextRow
            control={control}
            name="coordinates"
            label="Coordinates"
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FormGroup>
      )}
      <FormGroup>
        <TextRow
          control={control}
          name="note"
          label="Note"
          placeholder="Anything worth remembering"
          multiline
        />
      </FormGroup>
      {contact && (
        <Button
          label={`Delete ${kind}`}
          variant="outlined"
          accent={colours.error}
          onPress={() => deleteContact(contact)}
        />
      )}
    </Page>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const { contactId, kind } = route.params ?? {};
  const contact = useOpenedRecord('contacts', contactId);
  if (contactId !== undefined && !contact) return <MissingNotice noun="person or place" />;
  return (
    <ContactEditor
      key={contactId ?? kind}
      contact={contact}
      kind={contact?.kind ?? (kind === 'place' ? 'place' : 'person')}
    />
  );
}

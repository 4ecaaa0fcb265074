import { memberSchema, type MemberContent } from '@fridgeside/shared/schemas/households';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ColourRow } from '../../components/form/ColourRow';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { MemberDisc } from '../../components/members/MemberDisc';
import { Page } from '../../components/Page';
import { useEditorHeader } from '../../hooks/useEditorHeader';

interface MemberFormProps {
  initialValues: MemberContent;
  footer?: string;
  onSave: (content: MemberContent) => void;
}

/** Edits a name and colour, and closes its screen after saving. */
export function MemberForm({
  initialValues,
  footer,
  onSave,
  children,
}: PropsWithChildren<MemberFormProps>): ReactElement {
  const form = useForm({ resolver: zodResolver(memberSchema), defaultValues: initialValues });
  const [name, colour] = useWatch({ control: form.control, name: ['name', 'colour'] });
  const closeEditor = useEditorHeader({ isDirty: form.formState.isDirty, onSave: () => void submitMember() });

  const submitMember = form.handleSubmit((content) => {
    onSave(content);
    closeEditor();
  });

  return (
    <Page>
      <View style={styles.preview}>
        <MemberDisc member={{ name: name.trim() || '?', colour }} size={72} />
      </View>
      <FormGroup footer={footer}>
        <TextRow
          control={form.control}
          name="name"
          label="Name"
          placeholder="First name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={initialValues.name === ''}
          enterKeyHint="done"
          onSubmitEditing={() => void submitMember()}
        />
        <ColourRow control={form.control} name="colour" />
      </FormGroup>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });

import { GROCERY_TEXT_RULE } from '@fridgeside/shared/groceries/rules';
import { collapseWhitespace, findTextError } from '@fridgeside/shared/text';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/form/ErrorText';
import { Sheet } from '../../components/Sheet';
import { WrappingTextBox } from '../../components/WrappingTextBox';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { deleteWithUndo } from '../../lib/deleteWithUndo';
import { addGroceries, renameGrocery } from '../../store/actions/groceryActions';
import { colours, spacing } from '../../theme';
import { MoveButtons } from './MoveButtons';
import { closeEditSheet, useRowState } from './rowState';

function ItemSheet({ id }: { id: string }): ReactElement {
  const replica = useReplica();
  const item = useHouseholdData((data) => data.groceries.get(id));
  const [initialText] = useState(item?.text ?? '');
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const cleanText = collapseWhitespace(text);
  const errorMessage = findTextError(cleanText, GROCERY_TEXT_RULE);
  const isEdited = text !== initialText;

  function saveItem(): void {
    setHasSubmitted(true);
    if (errorMessage !== null) return;
    if (!item) addGroceries(replica, cleanText);
    else if (isEdited) renameGrocery(replica, id, cleanText);
    closeEditSheet();
  }

  function deleteItem(): void {
    deleteWithUndo(replica, 'groceries', id, initialText);
    closeEditSheet();
  }

  // Closing saves too, so that a tap outside the sheet does not discard typed text.
  return (
    <Sheet title="Edit item" onClose={isEdited && cleanText !== '' ? saveItem : closeEditSheet}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <WrappingTextBox
          label="Item name"
          placeholder="Item name"
          enterKeyHint="done"
          value={text}
          onChangeText={setText}
          onSubmit={saveItem}
          style={styles.input}
        />
        {hasSubmitted && <ErrorText message={errorMessage} />}
        {!item && <ErrorText message="Someone removed this item. Save to put it back on the list." />}
        <MoveButtons id={id} />
        <Button label="Save" accent={colours.food} onPress={saveItem} />
        {item && <Button label="Delete" variant="text" accent={colours.error} onPress={deleteItem} />}
      </ScrollView>
    </Sheet>
  );
}

export function GroceryEditSheet(): ReactElement | null {
  const editedId = useRowState((state) => state.editedId);
  // The browser's Back button can leave the screen while the sheet is open.
  useEffect(() => closeEditSheet, []);
  return editedId === null ? null : <ItemSheet key={editedId} id={editedId} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.sm }, input: { backgroundColor: colours.page } });

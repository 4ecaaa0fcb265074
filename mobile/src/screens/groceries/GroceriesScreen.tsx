import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { describeAdditions } from '../../components/groceries/describeAdditions';
import { GroceryQuickAdd } from '../../components/groceries/GroceryQuickAdd';
import { KeyboardInsetView } from '../../components/keyboard';
import { usePageContentStyle } from '../../components/Page';
import { showToast } from '../../components/toasts';
import type { ScreenProps } from '../../navigation/types';
import type { AddGroceriesResult } from '../../store/actions/groceryActions';
import { GroceryEditSheet } from './GroceryEditSheet';
import { GroceryList } from './GroceryList';
import { highlightRow } from './rowState';

function handleAdd({ additions, undo }: AddGroceriesResult): void {
  const changes = additions.filter(({ outcome }) => outcome !== 'duplicate');
  const shownAddition = changes[changes.length - 1] ?? additions[0];
  if (shownAddition) highlightRow(shownAddition.id);
  if (additions.length > 1 && changes.length > 0) showToast(describeAdditions(additions), undo);
}

export function GroceriesScreen({ route }: ScreenProps<'Groceries'>): ReactElement {
  const contentStyle = usePageContentStyle();
  return (
    <GestureHandlerRootView>
      <KeyboardInsetView style={styles.screen}>
        <View style={[contentStyle, styles.quickAdd]}>
          <GroceryQuickAdd autoFocus={route.params?.focus === 'quickAdd'} onAdd={handleAdd} />
        </View>
        <GroceryList />
      </KeyboardInsetView>
      <GroceryEditSheet />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, quickAdd: { paddingBottom: 0 } });

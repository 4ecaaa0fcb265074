import { formatCount } from '../../lib/plurals';
import type { GroceryAddition } from '../../store/actions/groceryActions';

export function describeAdditions(additions: GroceryAddition[]): string {
  const [firstAddition] = additions;
  if (firstAddition && additions.length === 1) {
    const { text, outcome } = firstAddition;
    return outcome === 'duplicate' ? `Already on the list: ${text}` : `Added ${text}`;
  }
  const duplicateCount = additions.filter(({ outcome }) => outcome === 'duplicate').length;
  if (duplicateCount === additions.length) return 'Those are all already on the list';
  const summary = `Added ${formatCount(additions.length - duplicateCount, 'item')}`;
  return duplicateCount === 0 ? summary : `${summary}, ${duplicateCount} already on the list`;
}

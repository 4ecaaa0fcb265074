import type { DeletableKind } from '../api/writes';
import { showToast } from '../components/toasts';
import { deleteRecord } from '../store/actions/recordActions';
import type { Replica } from '../store/sync/replica';

export function deleteWithUndo(replica: Replica, kind: DeletableKind, id: string, name: string): void {
  showToast(`Deleted “${name}”`, deleteRecord(replica, kind, id));
}

import { useState } from 'react';
import type { Replica } from '../store/sync/replica';
import { useReplica } from './useHousehold';

type DraftName = 'groceryQuickAdd' | 'quickLine';

// Keyed by replica, so that a draft ends with its session and never reaches the kiosk or the next user.
const draftsByReplica = new WeakMap<Replica, Partial<Record<DraftName, string>>>();

/** Text state that is still there when the user leaves the screen and comes back. */
export function useDraftText(name: DraftName): [string, (text: string) => void] {
  const replica = useReplica();
  const [text, setText] = useState(draftsByReplica.get(replica)?.[name] ?? '');

  function saveText(nextText: string): void {
    draftsByReplica.set(replica, { ...draftsByReplica.get(replica), [name]: nextText });
    setText(nextText);
  }

  return [text, saveText];
}

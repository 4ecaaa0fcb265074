import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';
import { useState } from 'react';
import type { RecordMaps } from '../store/householdData';
import { useHouseholdData } from './useHousehold';

/** The record as an editor first saw it. A later edit or delete on another device does not disturb the form. */
export function useOpenedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordByKind[Kind] | undefined {
  const record = useHouseholdData((maps: RecordMaps) => (id === undefined ? undefined : maps[kind].get(id)));
  const [openedEntry, setOpenedEntry] = useState({ id, record });
  if (openedEntry.id === id && (openedEntry.record || !record)) return openedEntry.record;
  setOpenedEntry({ id, record });
  return record;
}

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
  const [opened, setOpened] = useState({ id, record });
  if (opened.id === id && (opened.record || !record)) return opened.record;
  setOpened({ id, record });
  return record;
}

import type { IsoDate, Meal } from '@fridgeside/shared/records';
import { findRow } from '../db/records';
import type { UserWrite } from '../middleware/writes';
import { mergeChanges } from './merge';
import { buildRow, requireCapacity, saveLiveRow } from './records';

export async function setDinner(write: UserWrite, date: IsoDate, dinner: string): Promise<Meal> {
  const changes = { dinner, updatedBy: write.userId };
  const storedRow = await findRow(write, 'meals', date);
  if (!storedRow) await requireCapacity(write, 'meals');
  const row = storedRow ?? buildRow<'meals'>(write, { date, ...changes });
  return saveLiveRow(write, 'meals', mergeChanges('meals', row, changes, write.stamp));
}

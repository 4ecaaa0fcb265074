import {
  createChoreDraft,
  resolveChoreDraft,
  type ChoreDraft,
  type DraftContext,
} from '@fridgeside/shared/chores/draft';
import { hasRotation, isPaused } from '@fridgeside/shared/chores/schedule';
import type { ChoreContent, IsoDate } from '@fridgeside/shared/records';
import { choreSchema } from '@fridgeside/shared/schemas/chores';
import type { FieldErrors } from 'react-hook-form';
import * as z from 'zod/mini';

export interface ChoreValues extends ChoreDraft {
  takesTurns: boolean;
  /** Saves a copy of a new chore for every child. */
  isForEachChild: boolean;
}

export interface ChoreFieldsProps {
  values: ChoreValues;
  errors: FieldErrors<ChoreValues>;
  onChange: (changes: Partial<ChoreValues>) => void;
}

export function createChoreValuesSchema(today: IsoDate): z.ZodMiniType<ChoreValues, ChoreValues> {
  return z.extend(choreSchema, { takesTurns: z.boolean(), isForEachChild: z.boolean() }).check(
    z.refine((values) => values.repeat === 'none' || !values.takesTurns || hasRotation(values), {
      path: ['rotationIds'],
      error: 'Choose two or more members to take turns.',
    }),
    z.refine((values) => values.repeat === 'none' || values.pausedUntil === null || isPaused(values, today), {
      path: ['pausedUntil'],
      error: 'Choose a date after today.',
    }),
  );
}

export function createChoreValues(context: DraftContext): ChoreValues {
  return { ...createChoreDraft(context), takesTurns: hasRotation(context.stored), isForEachChild: false };
}

export function convertToChoreContent(
  { takesTurns, isForEachChild, ...draft }: ChoreValues,
  context: DraftContext,
): ChoreContent {
  return resolveChoreDraft(takesTurns ? draft : { ...draft, rotationIds: [] }, context);
}

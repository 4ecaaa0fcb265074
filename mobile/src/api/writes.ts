import type { SplitScope } from '@fridgeside/shared/calendar/timing';
import type {
  ChoreCompletion,
  ChoreContent,
  ContactContent,
  EventContent,
  EventTiming,
  GroceryContent,
  IsoDate,
  IsoInstant,
} from '@fridgeside/shared/records';
import type { MemberContent } from '@fridgeside/shared/schemas/households';
import type { RecordLists } from '@fridgeside/shared/wire';

export interface ContentByKind {
  members: MemberContent;
  events: EventContent;
  chores: ChoreContent;
  groceries: GroceryContent;
  contacts: ContactContent;
}

export type EditableKind = keyof ContentByKind;
export type DeletableKind = Exclude<EditableKind, 'members'>;

type RecordWrite = {
  [Kind in EditableKind]:
    | { type: 'create'; kind: Kind; id: string; content: ContentByKind[Kind] }
    | { type: 'update'; kind: Kind; id: string; changes: Partial<ContentByKind[Kind]> };
}[EditableKind];

/** One edit by a person. Writes are stored on the device, so a change here is a change of storage format. */
export type Write =
  | RecordWrite
  /** Deleting an event also deletes the parts split from it. */
  | { type: 'delete'; kind: DeletableKind; id: string }
  /** `records` is what the delete removed. It is shown until the server confirms, and is never sent. */
  | { type: 'restore'; kind: DeletableKind; id: string; records: Partial<RecordLists> }
  | { type: 'splitEvent'; id: string; date: IsoDate; scope: SplitScope; part: EventPart }
  | { type: 'setException'; eventId: string; date: IsoDate; isSkipped: boolean }
  | { type: 'setCompletion'; choreId: string; date: IsoDate; completion: CompletionContent | null }
  | { type: 'setDinner'; date: IsoDate; dinner: string }
  | { type: 'clearGroceries'; ids: string[] };

/** Omitted fields are inherited from the series. */
export type EventPart = { id: string } & EventTiming & Partial<EventContent>;
export type CompletionContent = Pick<ChoreCompletion, 'doneBy' | 'doneAt'>;

export interface StampedWrite {
  /** Lets the server recognize a replay. */
  id: string;
  editedAt: IsoInstant;
  write: Write;
}

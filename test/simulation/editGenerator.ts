import { createKeyAfter } from '@fridgeside/shared/groceries/ordering';
import {
  clearCheckedGroceries,
  listUncheckedIds,
  moveGrocery,
} from '../../mobile/src/store/actions/groceryActions';
import { deleteRecord } from '../../mobile/src/store/actions/recordActions';
import { MARKED_KINDS, MARKER_ID_PREFIX, MARKER_TEXT_PREFIX } from './privacyChecker';

// Few, so that edits collide, and far ahead, so that no completion is old enough to be pruned.
const DATES = ['2090-03-01', '2090-03-02', '2090-03-03', '2090-03-04'];
const CONTENDED_RECORD_COUNT = 2;
const DELETABLE_KINDS = ['events', 'events', 'chores', 'groceries', 'contacts'];
const EDITABLE_KINDS = [...DELETABLE_KINDS, 'events', 'groceries', 'members'];
const MAX_MEMBER_COUNT = 8;

/** Makes random edits of every type, from what a device shows. */
export class EditGenerator {
  #uniqueCount = 0;
  #undoByReplica = new WeakMap();

  constructor(public random) {}

  /** Enqueues nothing when the device has no record of the kind that the drawn edit needs. */
  makeEdit(replica) {
    const kioskEdits = [
      [3, () => this.#createRecord(replica, 'groceries')],
      [6, () => this.#toggleGrocery(replica)],
      [4, () => this.#toggleCompletion(replica)],
    ];
    const adultEdits = [
      [7, () => this.#createRecord(replica, this.random.pickItem([...DELETABLE_KINDS, 'members']))],
      [14, () => this.#updateRecord(replica, this.random.pickItem(EDITABLE_KINDS))],
      [6, () => this.#deleteRecord(replica, this.random.pickItem(DELETABLE_KINDS))],
      [4, () => this.#undoDelete(replica)],
      [4, () => this.#toggleVisibility(replica)],
      [3, () => this.#splitEvent(replica)],
      [3, () => this.#toggleException(replica)],
      [
        3,
        () =>
          replica.enqueue({ type: 'setDinner', date: this.#pickDate(), dinner: this.#createText('meals') }),
      ],
      [2, () => this.#moveGrocery(replica)],
      [3, () => this.#undoByReplica.set(replica, clearCheckedGroceries(replica).undo)],
    ];
    this.random.pickWeighted(replica.scope.userId === null ? kioskEdits : [...kioskEdits, ...adultEdits])();
  }

  /** Ids sort in the order of their creation, so that the choice of a record depends on the seed alone. */
  #createId(kind) {
    const prefix = MARKED_KINDS.includes(kind) ? MARKER_ID_PREFIX : '00000000';
    const serialNumber = String(this.#uniqueCount++).padStart(8, '0');
    return `${prefix}-${serialNumber.slice(0, 4)}-${serialNumber.slice(4)}-8000-000000000000`;
  }

  #createText(kind) {
    return `${MARKED_KINDS.includes(kind) ? MARKER_TEXT_PREFIX : 'text-'}${this.#uniqueCount++}`;
  }

  #pickDate() {
    return this.random.pickItem(DATES);
  }

  /** Prefers the oldest records, which every device has, and the newest, which may still be queued. */
  #pickRecord(replica, kind, isEligible = () => true) {
    const records = replica.getData()[kind];
    const ids = [...records.keys()].sort().filter((id) => isEligible(records.get(id)));
    const candidateIds = this.random.pickWeighted([
      [3, ids.slice(0, CONTENDED_RECORD_COUNT)],
      [2, ids.slice(-CONTENDED_RECORD_COUNT)],
      [1, ids],
    ]);
    return records.get(this.random.pickItem(candidateIds));
  }

  #buildTiming(isRecurring = this.random.drawBoolean(70)) {
    const date = this.#pickDate();
    const allDay = this.random.drawBoolean(30);
    const hour = 10 + this.random.drawInteger(10);
    return {
      allDay,
      start: allDay ? date : `${date}T${hour}:00:00.000Z`,
      end: allDay ? date : `${date}T${hour}:30:00.000Z`,
      rrule: isRecurring ? 'FREQ=DAILY' : null,
      recurrenceEnd: isRecurring && this.random.drawBoolean() ? '2090-04-01' : null,
      timeZone: null,
    };
  }

  /** Each builder makes the fields that an editor changes together. */
  #listFieldBuilders(replica, kind) {
    const createTextBuilder = (field) => () => ({ [field]: this.#createText(kind) });
    const pickMemberId = () => this.#pickMemberId(replica);
    const pickPlaceId = () =>
      this.#pickRecord(replica, 'contacts', (contact) => contact.kind === 'place')?.id ?? null;
    return {
      members: [
        createTextBuilder('name'),
        () => ({ colour: `#${100_000 + this.random.drawInteger(900_000)}` }),
      ],
      events: [
        ...['title', 'notes', 'locationText'].map(createTextBuilder),
        () => this.#buildTiming(),
        () => ({ memberIds: [pickMemberId()] }),
        () => ({ placeId: pickPlaceId() }),
      ],
      chores: [
        createTextBuilder('title'),
        () => ({ assigneeId: pickMemberId() }),
        () => ({ dueDate: this.#pickDate() }),
        () => ({ repeat: this.random.pickItem(['none', 'daily', 'weekly']) }),
      ],
      groceries: [createTextBuilder('text')],
      contacts: [
        ...['name', 'note', 'address'].map(createTextBuilder),
        () => ({ kind: this.random.pickItem(['person', 'place']) }),
      ],
    }[kind];
  }

  /** By name, because the server makes the adults' ids. */
  #pickMemberId(replica) {
    const members = [...replica.getData().members.values()];
    return this.random.pickItem(members.sort((left, right) => left.name.localeCompare(right.name))).id;
  }

  #createRecord(replica, kind) {
    if (kind === 'members' && replica.getData().members.size >= MAX_MEMBER_COUNT) return;
    const content = Object.assign(
      {},
      ...this.#listFieldBuilders(replica, kind).map((buildFields) => buildFields()),
    );
    if (kind === 'events') content.visibility = this.random.drawBoolean(30) ? 'private' : 'family';
    if (kind === 'groceries') {
      const sortKeys = [...replica.getData().groceries.values()].map(({ sortKey }) => sortKey);
      Object.assign(content, { checked: false, sortKey: createKeyAfter(sortKeys.sort().at(-1) ?? null) });
    }
    replica.enqueue({ type: 'create', kind, id: this.#createId(kind), content });
  }

  #updateRecord(replica, kind) {
    const id = kind === 'members' ? this.#pickMemberId(replica) : this.#pickRecord(replica, kind)?.id;
    const builders = this.#listFieldBuilders(replica, kind);
    const changes = { ...this.random.pickItem(builders)(), ...this.random.pickItem(builders)() };
    if (id) replica.enqueue({ type: 'update', kind, id, changes });
  }

  #deleteRecord(replica, kind) {
    const record = this.#pickRecord(replica, kind);
    if (record) this.#undoByReplica.set(replica, deleteRecord(replica, kind, record.id));
  }

  #undoDelete(replica) {
    this.#undoByReplica.get(replica)?.();
    this.#undoByReplica.delete(replica);
  }

  /** Sometimes on another adult's event, which the server must refuse. */
  #toggleVisibility(replica) {
    const isAnyEventEligible = this.random.drawBoolean(10);
    const event = this.#pickRecord(
      replica,
      'events',
      ({ createdBy }) => isAnyEventEligible || createdBy === replica.scope.userId,
    );
    if (!event) return;
    const visibility = event.visibility === 'family' ? 'private' : 'family';
    replica.enqueue({ type: 'update', kind: 'events', id: event.id, changes: { visibility } });
  }

  #splitEvent(replica) {
    const series = this.#pickRecord(replica, 'events', ({ rrule }) => rrule !== null);
    if (!series) return;
    const scope = this.random.pickItem(['one', 'following']);
    const part = {
      id: this.#createId('events'),
      title: this.#createText('events'),
      ...this.#buildTiming(scope === 'following'),
    };
    if (series.createdBy === replica.scope.userId && this.random.drawBoolean(25)) part.visibility = 'private';
    replica.enqueue({ type: 'splitEvent', id: series.id, date: this.#pickDate(), scope, part });
  }

  #toggleException(replica) {
    const event = this.#pickRecord(replica, 'events');
    const date = this.#pickDate();
    if (!event) return;
    const isSkipped = !replica.getData().exceptions.has(`${event.id}:${date}`);
    replica.enqueue({ type: 'setException', eventId: event.id, date, isSkipped });
  }

  #toggleCompletion(replica) {
    const chore = this.#pickRecord(replica, 'chores');
    const date = this.#pickDate();
    if (!chore) return;
    const isDone = replica.getData().completions.has(`${chore.id}:${date}`);
    const completion = isDone
      ? null
      : { doneBy: this.#pickMemberId(replica), doneAt: '2020-03-01T12:00:00.000Z' };
    replica.enqueue({ type: 'setCompletion', choreId: chore.id, date, completion });
  }

  #toggleGrocery(replica) {
    const item = this.#pickRecord(replica, 'groceries');
    if (item)
      replica.enqueue({
        type: 'update',
        kind: 'groceries',
        id: item.id,
        changes: { checked: !item.checked },
      });
  }

  #moveGrocery(replica) {
    const item = this.#pickRecord(replica, 'groceries', ({ checked }) => !checked);
    if (item) moveGrocery(replica, item.id, this.random.drawInteger(listUncheckedIds(replica).length));
  }
}

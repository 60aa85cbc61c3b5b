import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';
import type { SettingsStorage } from '../../platform/settings-storage';
import type { Sqlite } from '../../platform/sqlite';
import { hasUnsentChange, type LocalRecord } from './local-record';
import {
  readPendingQueue,
  writePendingQueue,
  type PendingQueue,
  type SyncFailure,
} from './pending-queue';
import { openRecordDatabase, type PullCursor, type RecordDatabase } from './record-database';

/** The records of every user of the phone, by item ID. A write replaces the whole state. */
export interface ItemState {
  records: ReadonlyMap<string, LocalRecord>;
  queue: ReadonlyMap<string, SyncFailure | null>;
}

export interface ItemUpdate {
  /** A record with an unsent change joins the queue, unless it is already there. */
  records?: LocalRecord[];
  /** The new state of each item in the queue. `synced` removes it. */
  outcomes?: [id: string, outcome: SyncFailure | 'pending' | 'synced'][];
}

export interface ItemStore {
  readState(): Promise<ItemState>;
  /** Calls `buildUpdate` after every earlier update is stored, and resolves when this one is. */
  update(buildUpdate: (state: ItemState) => ItemUpdate): Promise<void>;
  readCursor(ownerId: string): Promise<PullCursor>;
  writeCursor(ownerId: string, cursor: PullCursor): Promise<void>;
  deleteOwner(ownerId: string): Promise<void>;
}

interface OpenStore {
  database: RecordDatabase;
  state: ItemState;
}

function enqueueUnsentRecords(queue: PendingQueue, records: LocalRecord[]): void {
  for (const record of records)
    if (hasUnsentChange(record) && !queue.has(record.id)) queue.set(record.id, null);
}

async function openStore(sqlite: Sqlite, settingsStorage: SettingsStorage): Promise<OpenStore> {
  const database = await openRecordDatabase(sqlite);
  const records = await database.readRecords();
  const queue = await readPendingQueue(settingsStorage);
  // The app may have been killed between the write of a record and that of the queue.
  enqueueUnsentRecords(queue, records);
  return {
    database,
    state: { records: new Map(records.map((record) => [record.id, record])), queue },
  };
}

/** Opens the storage at first use. `onChange` receives the state once it is read, and after each write. */
export function createItemStore(
  { sqlite, settingsStorage }: { sqlite: Sqlite; settingsStorage: SettingsStorage },
  onChange: (state: ItemState) => void = () => {},
): ItemStore {
  let store: OpenStore | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(task: (store: OpenStore) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(async () => {
      if (!store) {
        store = await openStore(sqlite, settingsStorage);
        onChange(store.state);
      }
      return task(store);
    });
    // The caller receives the failure; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  }

  async function publishState(
    target: OpenStore,
    records: ItemState['records'],
    queue: PendingQueue,
  ): Promise<void> {
    target.state = { records, queue };
    onChange(target.state);
    await writePendingQueue(settingsStorage, queue);
  }

  return {
    readState: () => runExclusively(async ({ state }) => state),

    update: (buildUpdate) =>
      runExclusively(async (target) => {
        const { records: changedRecords = [], outcomes = [] } = buildUpdate(target.state);
        if (changedRecords.length + outcomes.length === 0) return;
        if (changedRecords.length > 0) await target.database.writeRecords(changedRecords);

        const records = new Map(target.state.records);
        for (const record of changedRecords) records.set(record.id, record);
        const queue = new Map(target.state.queue);
        enqueueUnsentRecords(queue, changedRecords);
        for (const [id, outcome] of outcomes) {
          if (outcome === 'synced') queue.delete(id);
          else queue.set(id, outcome === 'pending' ? null : outcome);
        }
        await publishState(target, records, queue);
      }),

    readCursor: (ownerId) => runExclusively(({ database }) => database.readCursor(ownerId)),

    writeCursor: (ownerId, cursor) =>
      runExclusively(({ database }) => database.writeCursor(ownerId, cursor)),

    deleteOwner: (ownerId) =>
      runExclusively(async (target) => {
        await target.database.deleteOwner(ownerId);
        const records = new Map(
          [...target.state.records].filter(([, record]) => record.ownerId !== ownerId),
        );
        await publishState(
          target,
          records,
          new Map([...target.state.queue].filter(([id]) => records.has(id))),
        );
      }),
  };
}

export function listRecords({ records }: ItemState, ownerId: string): LocalRecord[] {
  return [...records.values()].filter((record) => record.ownerId === ownerId);
}

/** Omits deleted items. */
export function listItems(state: ItemState, ownerId: string): SavedItem[] {
  return listRecords(state, ownerId).flatMap(({ item }) => item ?? []);
}

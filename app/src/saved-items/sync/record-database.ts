import type { Sqlite } from '../../platform/sqlite';
import type { LocalRecord } from './local-record';

const SCHEMA = `
  create table if not exists records (id text primary key, owner_id text not null, json text not null);
  create table if not exists cursors (owner_id text primary key, position integer not null, epoch text);
`;

/** How far the phone has pulled. `epoch` is the server's, and null before the first pull. */
export interface PullCursor {
  position: number;
  epoch: string | null;
}

export interface RecordDatabase {
  readRecords(): Promise<LocalRecord[]>;
  /** Writes all of `records` or none. */
  writeRecords(records: LocalRecord[]): Promise<void>;
  readCursor(ownerId: string): Promise<PullCursor>;
  writeCursor(ownerId: string, cursor: PullCursor): Promise<void>;
  deleteOwner(ownerId: string): Promise<void>;
}

export async function openRecordDatabase(sqlite: Sqlite): Promise<RecordDatabase> {
  const database = await sqlite.openDatabase('saved-items.db');
  await database.runScript(SCHEMA);
  return {
    async readRecords() {
      const rows = await database.selectRows<{ json: string }>('select json from records');
      return rows.map(({ json }) => JSON.parse(json) as LocalRecord);
    },
    // One statement is one transaction, and one call into the native module.
    writeRecords: (records) =>
      database.runStatement(
        'insert or replace into records select value ->> 0, value ->> 1, value ->> 2 from json_each(?)',
        [
          JSON.stringify(
            records.map((record) => [record.id, record.ownerId, JSON.stringify(record)]),
          ),
        ],
      ),
    async readCursor(ownerId) {
      const [row] = await database.selectRows<PullCursor>(
        'select position, epoch from cursors where owner_id = ?',
        [ownerId],
      );
      return row ?? { position: 0, epoch: null };
    },
    writeCursor: (ownerId, { position, epoch }) =>
      database.runStatement('insert or replace into cursors values (?, ?, ?)', [
        ownerId,
        position,
        epoch,
      ]),
    async deleteOwner(ownerId) {
      await database.runStatement('delete from cursors where owner_id = ?', [ownerId]);
      await database.runStatement('delete from records where owner_id = ?', [ownerId]);
    },
  };
}

export type SqlParameter = string | number | null;

/** Parameters are positional (`?`). Each statement is its own transaction. */
export interface SqliteDatabase {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlParameter[]): Promise<void>;
  /** A BLOB column is read as a `Uint8Array`. */
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /**
   * Opens a new connection, and creates the file if it is missing. `directory` is a `file://` URI;
   * the default is the app's database directory.
   */
  openDatabase(name: string, directory?: string): Promise<SqliteDatabase>;
}

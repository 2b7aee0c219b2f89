export type SqlValue = string | number | null;

/** One SQLite connection. */
export type SqlDriver = {
  /** Runs statements that have no parameters and return no rows. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

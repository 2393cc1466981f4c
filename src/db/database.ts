import { createTaskQueue } from "@/lib/task-queue";

/** SQLite stores a bound boolean as 0 or 1. */
export type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that repositories use. */
export type SqlExecutor = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
};

export type Database = SqlExecutor & {
  /**
   * Runs `task` in a transaction that rolls back if `task` throws. `task` must use its `sql`
   * parameter: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
};

async function runTransaction<Result>(
  connection: SqlExecutor,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/**
 * Serializes all access to `connection`. expo-sqlite's `withTransactionAsync` is not used because
 * it admits unrelated statements into the open transaction.
 */
export function createDatabase(connection: SqlExecutor): Database {
  const queue = createTaskQueue();
  return {
    execAsync: (source) => queue.enqueue(() => connection.execAsync(source)),
    runAsync: (source, params) => queue.enqueue(() => connection.runAsync(source, params)),
    getAllAsync: (source, params) => queue.enqueue(() => connection.getAllAsync(source, params)),
    runTransaction: (task) => queue.enqueue(() => runTransaction(connection, task)),
  };
}

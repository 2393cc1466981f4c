import { openDatabaseAsync } from "expo-sqlite";
import type { SqlExecutor } from "./database";

/**
 * Returns a function that opens `fileName` once and then reuses the connection. On Android, the
 * connections to one file share a native handle, which closes when any one is garbage-collected.
 */
export function createDatabaseOpener(fileName: string): () => Promise<SqlExecutor> {
  let connection: SqlExecutor | undefined;

  return async () => {
    connection ??= await openDatabaseAsync(fileName);
    return connection;
  };
}

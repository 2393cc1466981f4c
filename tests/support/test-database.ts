import { Database } from "node-sqlite3-wasm";
import { initializeDatabase } from "@/db/initialize-database";
import { replaceServiceRecord } from "@/db/service-record-repository";

/** Opens an in-memory SQLite database behind the `SqlExecutor` interface. */
export function openTestConnection() {
  const sqlite = new Database();
  // expo-sqlite opens with foreign keys off; this engine opens with them on.
  sqlite.exec("PRAGMA foreign_keys = OFF");
  return {
    execAsync: async (source) => sqlite.exec(source),
    runAsync: async (source, params) => sqlite.run(source, params),
    getAllAsync: async (source, params) => sqlite.all(source, params),
  };
}

/** Returns a migrated database that holds `record`, or no record if it is `null`. */
export async function createTestDatabase(record = null, connection = openTestConnection()) {
  const database = await initializeDatabase(connection);
  if (record) {
    await database.runTransaction((sql) => replaceServiceRecord(sql, record));
  }
  return database;
}

export function failNextWrite(connection) {
  jest.spyOn(connection, "runAsync").mockRejectedValueOnce(new Error("database or disk is full"));
}

export function failAllWrites(connection) {
  return connection.execAsync("PRAGMA query_only = ON");
}

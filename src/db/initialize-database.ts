import { createDatabase, type Database, type SqlExecutor } from "./database";
import { MIGRATIONS } from "./migrations";
import { selectOneRow } from "./statements";

export class DatabaseTooNewError extends Error {
  constructor(version: number) {
    super(`user_version ${version} exceeds the supported version ${MIGRATIONS.length}`);
    this.name = "DatabaseTooNewError";
  }
}

async function applyMigrations(sql: SqlExecutor): Promise<void> {
  const { user_version: version } = await selectOneRow<{ user_version: number }>(
    sql,
    "PRAGMA user_version",
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new DatabaseTooNewError(version);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      await sql.execAsync(migration);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    }
  }
}

/** Configures `connection` and migrates it to the current schema. A failure changes no data. */
export async function initializeDatabase(connection: SqlExecutor): Promise<Database> {
  const database = createDatabase(connection);
  await database.execAsync("PRAGMA foreign_keys = ON");
  await database.runTransaction(applyMigrations);
  return database;
}

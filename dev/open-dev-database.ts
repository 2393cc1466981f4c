import { openDatabaseAsync } from "expo-sqlite";
import { createDatabaseOpener } from "@/db/create-database-opener";
import type { SqlExecutor } from "@/db/database";
import { initializeDatabase } from "@/db/initialize-database";
import { MIGRATIONS } from "@/db/migrations";
import { replaceServiceRecord } from "@/db/service-record-repository";
import { toIsoDate } from "@/domain/dates";
import { BRANCHES, DEFAULT_BRANCH } from "@/domain/profile";
import { buildScenarioRecord, isScenarioName } from "./fixtures/scenarios";

// A separate file, so that a fixture never overwrites a real record.
const openConnection = createDatabaseOpener("reveille-dev.db");
const DEFAULT_SEED = 1;

async function openNewerDatabase(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(":memory:");
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return connection;
}

/** Opens the development database. A `scenario` link parameter replaces its record. */
export async function openDevDatabase(parameters: URLSearchParams): Promise<SqlExecutor> {
  const scenario = parameters.get("scenario");
  if (scenario === "newer-database") {
    return openNewerDatabase();
  }
  if (scenario === "unreadable-database") {
    throw new Error(`scenario ${scenario} simulates a failure to open the database`);
  }

  const connection = await openConnection();
  if (scenario === null) {
    return connection;
  }
  if (!isScenarioName(scenario)) {
    console.error(`Unknown scenario ${scenario}; the stored record is unchanged`);
    return connection;
  }

  const record = buildScenarioRecord(scenario, {
    today: toIsoDate(new Date()),
    branch: BRANCHES.find((branch) => branch === parameters.get("branch")) ?? DEFAULT_BRANCH,
    seed: Number(parameters.get("seed") ?? DEFAULT_SEED),
  });
  const database = await initializeDatabase(connection);
  await database.runTransaction((sql) => replaceServiceRecord(sql, record));
  return connection;
}

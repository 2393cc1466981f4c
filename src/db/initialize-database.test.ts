import { buildProfile, buildRecord } from "@tests/support/builders";
import { createTestDatabase, openTestConnection } from "@tests/support/test-database";
import { DatabaseTooNewError, initializeDatabase } from "./initialize-database";
import { findProfile } from "./profile-repository";

describe("initializeDatabase", () => {
  it("keeps the data of an existing database", async () => {
    const connection = openTestConnection();
    await createTestDatabase(buildRecord(), connection);

    const database = await initializeDatabase(connection);

    expect(await findProfile(database)).toEqual(buildProfile());
  });

  it("rejects a newer database without changing it", async () => {
    const connection = openTestConnection();
    await createTestDatabase(buildRecord(), connection);
    await connection.execAsync("PRAGMA user_version = 2");

    await expect(initializeDatabase(connection)).rejects.toThrow(DatabaseTooNewError);

    expect(await findProfile(connection)).toEqual(buildProfile());
  });
});

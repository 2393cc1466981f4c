import { openDatabaseAsync } from "expo-sqlite";
import { createDatabaseOpener } from "./create-database-opener";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async (name) => ({ name })) }));

describe("createDatabaseOpener", () => {
  it("returns the same connection on every call", async () => {
    const openDatabase = createDatabaseOpener("reveille.db");

    expect(await openDatabase()).toBe(await openDatabase());
  });

  it("opens again after a failure", async () => {
    const openDatabase = createDatabaseOpener("reveille.db");
    openDatabaseAsync.mockRejectedValueOnce(new Error("unable to open database file"));
    await Promise.allSettled([openDatabase()]);

    expect(await openDatabase()).toEqual({ name: "reveille.db" });
  });
});

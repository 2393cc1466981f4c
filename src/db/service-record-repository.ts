import { randomUUID } from "expo-crypto";
import type { IsoTimestamp } from "@/domain/dates";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import type { ProfileInput } from "@/domain/profile";
import type { ServiceRecord } from "@/domain/service-record";
import type { SqlExecutor } from "./database";
import { insertEntries, listEntries } from "./entry-repository";
import { insertEntryTypes, listEntryTypes } from "./entry-type-repository";
import { insertNotes, listNotes } from "./note-repository";
import { findProfile, insertProfile } from "./profile-repository";

// Each function here spans several tables, so its caller must provide a transaction.

/** Leaves out deleted entries. Fails if no profile exists. */
export async function getServiceRecord(sql: SqlExecutor): Promise<ServiceRecord> {
  const profile = await findProfile(sql);
  if (!profile) {
    throw new Error("getServiceRecord requires a stored profile");
  }
  return {
    profile,
    entryTypes: await listEntryTypes(sql),
    entries: await listEntries(sql),
    notes: await listNotes(sql),
  };
}

async function insertServiceRecord(sql: SqlExecutor, record: ServiceRecord): Promise<void> {
  await insertProfile(sql, record.profile);
  await insertEntryTypes(sql, record.entryTypes);
  await insertEntries(sql, record.entries);
  await insertNotes(sql, record.notes);
}

/** Stores a new profile with the built-in entry types. Fails if a profile exists. */
export function createServiceRecord(
  sql: SqlExecutor,
  input: ProfileInput,
  disclaimerAcceptedAt: IsoTimestamp,
): Promise<void> {
  const createdAt = new Date().toISOString();
  return insertServiceRecord(sql, {
    profile: { ...input, id: randomUUID(), disclaimerAcceptedAt, createdAt },
    entryTypes: BUILT_IN_ENTRY_TYPES,
    entries: [],
    notes: [],
  });
}

export function deleteServiceRecord(sql: SqlExecutor): Promise<void> {
  return sql.execAsync(`
    DELETE FROM entries;
    DELETE FROM entryTypes;
    DELETE FROM notes;
    DELETE FROM profile;
  `);
}

export async function replaceServiceRecord(sql: SqlExecutor, record: ServiceRecord): Promise<void> {
  await deleteServiceRecord(sql);
  await insertServiceRecord(sql, record);
}

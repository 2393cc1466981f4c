import type { BackupClient } from "@/services/google/backup-client";
import type { FakeGoogleAuth } from "./google-auth";
import type { FakeNetwork } from "./network";

export type FakeBackupClient = BackupClient;
export type FakeBackupState = object;

export function createFakeBackupState(): FakeBackupState {
  return {};
}

export function createFakeBackupClient(
  network: FakeNetwork,
  auth: FakeGoogleAuth,
  state: FakeBackupState,
): FakeBackupClient {
  return {} as FakeBackupClient;
}

import type { BackupMeta } from "@/domain/backup-meta";
import { toIsoDate, type IsoTimestamp } from "@/domain/dates";
import { countUtf8Bytes } from "@/services/backup/backup-format";
import type { BackupClient } from "@/services/google/backup-client";
import { GoogleError } from "@/services/google/google-error";
import { buildFixtureBackups } from "../fixtures/backups";
import type { FakeGoogleAuth } from "./google-auth";
import type { FakeNetwork } from "./network";

type FakeDriveFile = { meta: BackupMeta; json: string };

/** Plain data, so that the development entry point can store it. `files` is newest first. */
export type FakeBackupState = { files: FakeDriveFile[]; createdFileCount: number };

function addFile(
  state: FakeBackupState,
  json: string,
  schemaVersion: number,
  createdAt: IsoTimestamp,
): BackupMeta {
  state.createdFileCount += 1;
  const fileId = `file-${state.createdFileCount}`;
  const meta = { fileId, createdAt, sizeBytes: countUtf8Bytes(json), schemaVersion };
  state.files.unshift({ meta, json });
  return meta;
}

function getFile(state: FakeBackupState, fileId: string): FakeDriveFile {
  const file = state.files.find(({ meta }) => meta.fileId === fileId);
  if (!file) {
    throw new GoogleError("notFound", `Status 404: no file has the id ${fileId}`);
  }
  return file;
}

export function createFakeBackupState(): FakeBackupState {
  const state: FakeBackupState = { files: [], createdFileCount: 0 };
  for (const backup of buildFixtureBackups(toIsoDate(new Date()))) {
    addFile(state, JSON.stringify(backup), backup.schemaVersion, backup.createdAt);
  }
  return state;
}

export function createFakeBackupClient(
  network: FakeNetwork,
  auth: FakeGoogleAuth,
  state: FakeBackupState,
): BackupClient {
  function sendDriveRequest<Result>(
    method: keyof BackupClient,
    handleRequest: () => Result,
  ): Promise<Result> {
    return network.sendRequest(method, () => {
      auth.assertAccess("backup");
      return handleRequest();
    });
  }

  return {
    listBackups: () => sendDriveRequest("listBackups", () => state.files.map(({ meta }) => meta)),

    uploadBackup: (json, schemaVersion) =>
      sendDriveRequest("uploadBackup", () =>
        addFile(state, json, schemaVersion, new Date().toISOString()),
      ),

    downloadBackup: (fileId) =>
      sendDriveRequest("downloadBackup", () => getFile(state, fileId).json),

    deleteBackup: (fileId) =>
      sendDriveRequest("deleteBackup", () => {
        const deletedFile = getFile(state, fileId);
        state.files = state.files.filter((file) => file !== deletedFile);
      }),
  };
}

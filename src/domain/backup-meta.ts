import type { IsoTimestamp } from "./dates";

export type BackupMeta = {
  fileId: string;
  createdAt: IsoTimestamp;
  sizeBytes: number;
  schemaVersion: number;
};

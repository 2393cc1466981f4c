import { z } from "zod";
import type { BackupMeta } from "@/domain/backup-meta";
import type { BackupClient } from "./backup-client";
import { fetchPages } from "./fetch-pages";
import { parseResponse } from "./google-response";
import { downloadFile } from "./ranged-download";
import { uploadFile } from "./resumable-upload";
import { sendRequest, type TokenProvider } from "./send-request";

const FILES_URL = "https://www.googleapis.com/drive/v3/files";
const APP_DATA_FOLDER = "appDataFolder";
// Drive identifies a file by its id, so every backup has this name.
const FILE_NAME = "reveille-backup.json";
const FILE_FIELDS = "id,createdTime,size,appProperties";

const FILE_LIST_QUERY = {
  spaces: APP_DATA_FOLDER,
  q: `name = '${FILE_NAME}'`,
  orderBy: "createdTime desc",
  fields: `nextPageToken,files(${FILE_FIELDS})`,
};

const integerStringSchema = z.string().regex(/^\d+$/).transform(Number);
const fileSchema = z.object({
  id: z.string(),
  createdTime: z.iso.datetime({ offset: true }),
  size: integerStringSchema,
  appProperties: z.object({ schemaVersion: integerStringSchema }),
});
const filePageSchema = z.object({
  files: z.array(fileSchema).default([]),
  nextPageToken: z.string().optional(),
});

function getFileUrl(fileId: string): string {
  return `${FILES_URL}/${encodeURIComponent(fileId)}`;
}

function toBackupMeta(file: z.infer<typeof fileSchema>): BackupMeta {
  return {
    fileId: file.id,
    createdAt: file.createdTime,
    sizeBytes: file.size,
    schemaVersion: file.appProperties.schemaVersion,
  };
}

export function createHttpBackupClient(getAccessToken: TokenProvider): BackupClient {
  return {
    async listBackups() {
      const pages = await fetchPages(getAccessToken, FILES_URL, FILE_LIST_QUERY, filePageSchema);
      return pages.flatMap((page) => page.files).map(toBackupMeta);
    },

    async uploadBackup(json, schemaVersion) {
      const metadata = {
        name: FILE_NAME,
        mimeType: "application/json",
        parents: [APP_DATA_FOLDER],
        appProperties: { schemaVersion: String(schemaVersion) },
      };
      const content = new TextEncoder().encode(json);
      const response = await uploadFile(getAccessToken, metadata, content, FILE_FIELDS);
      return toBackupMeta(parseResponse(response, fileSchema));
    },

    async downloadBackup(fileId) {
      const url = getFileUrl(fileId);
      const query = { fields: "size" };
      const response = await sendRequest(getAccessToken, { method: "GET", url, query });
      const { size } = parseResponse(response, fileSchema.pick({ size: true }));
      return new TextDecoder().decode(await downloadFile(getAccessToken, url, size));
    },

    async deleteBackup(fileId) {
      await sendRequest(getAccessToken, { method: "DELETE", url: getFileUrl(fileId) });
    },
  };
}

import { buildBackupMeta } from "@tests/support/builders";
import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  createNetworkError,
  mockFetch,
  runTimersUntilSettled,
} from "@tests/support/mock-fetch";
import { createHttpBackupClient } from "./http-backup-client";

const FILES_URL = "https://www.googleapis.com/drive/v3/files";
const UPLOAD_URL = "https://www.googleapis.com/upload/drive/v3/files";

const DRIVE_FILE = {
  id: "file-1",
  createdTime: "2027-03-01T08:00:00.000Z",
  size: "14",
  appProperties: { schemaVersion: "1" },
};
const BACKUP_META = buildBackupMeta();

const client = createHttpBackupClient(async () => ({ value: "access-1" }));

beforeEach(() => jest.useFakeTimers());

describe("listBackups", () => {
  it("requests the backups in appDataFolder, newest first", async () => {
    const requests = mockFetch(createJsonResponse({ files: [] }));

    await client.listBackups();

    expect(requests[0]).toMatchObject({
      method: "GET",
      url: FILES_URL,
      query: {
        spaces: "appDataFolder",
        q: "name = 'reveille-backup.json'",
        orderBy: "createdTime desc",
        fields: "nextPageToken,files(id,createdTime,size,appProperties)",
      },
    });
  });

  it("continues after an empty page that has a next-page token", async () => {
    mockFetch(
      createJsonResponse({ files: [], nextPageToken: "page-2" }),
      createJsonResponse({ files: [DRIVE_FILE] }),
    );

    expect(await client.listBackups()).toEqual([BACKUP_META]);
  });

  it("rejects with unexpected when a size is not an integer", async () => {
    mockFetch(createJsonResponse({ files: [{ ...DRIVE_FILE, size: "" }] }));

    await expect(client.listBackups()).rejects.toMatchObject({ code: "unexpected" });
  });
});

describe("uploadBackup", () => {
  function mockUpload() {
    return mockFetch(
      createEmptyResponse(200, { Location: `${UPLOAD_URL}?upload_id=upload-1` }),
      createJsonResponse(DRIVE_FILE),
    );
  }

  it("starts a resumable upload with the size in UTF-8 bytes", async () => {
    const requests = mockUpload();

    await client.uploadBackup('"Σκοπιά"', 1);

    expect(requests[0]).toMatchObject({
      method: "POST",
      url: UPLOAD_URL,
      query: { uploadType: "resumable", fields: "id,createdTime,size,appProperties" },
      headers: { "X-Upload-Content-Type": "application/json", "X-Upload-Content-Length": "14" },
    });
  });

  it("creates the file in appDataFolder with its schemaVersion", async () => {
    const requests = mockUpload();

    await client.uploadBackup('"Σκοπιά"', 1);

    expect(JSON.parse(requests[0].body)).toEqual({
      name: "reveille-backup.json",
      mimeType: "application/json",
      parents: ["appDataFolder"],
      appProperties: { schemaVersion: "1" },
    });
  });

  it("sends the JSON to the upload session", async () => {
    const requests = mockUpload();

    await client.uploadBackup('"Σκοπιά"', 1);

    expect(requests[1]).toMatchObject({ method: "PUT", query: { upload_id: "upload-1" } });
    expect(Buffer.from(requests[1].body).toString()).toBe('"Σκοπιά"');
  });

  it("returns the metadata of the new file", async () => {
    mockUpload();

    expect(await client.uploadBackup('"Σκοπιά"', 1)).toEqual(BACKUP_META);
  });
});

describe("downloadBackup", () => {
  // The two bytes of the last character lie in different ranges.
  const LONG_TEXT = `${"a".repeat(131_071)}Σ`;

  function createRangeResponse(start, end) {
    return new Response(Buffer.from(LONG_TEXT).subarray(start, end), { status: 206 });
  }

  function mockDownload(...rangeResponses) {
    return mockFetch(createJsonResponse({ size: "131073" }), ...rangeResponses);
  }

  function downloadBackup() {
    return runTimersUntilSettled(client.downloadBackup("file-1"));
  }

  it("requests the size, then the content in ranges", async () => {
    const requests = mockDownload(createRangeResponse(0, 131_072), createRangeResponse(131_072));

    await downloadBackup();

    const url = `${FILES_URL}/file-1`;
    expect(requests).toMatchObject([
      { url, query: { fields: "size" } },
      { url, query: { alt: "media" }, headers: { Range: "bytes=0-131071" } },
      { url, query: { alt: "media" }, headers: { Range: "bytes=131072-131072" } },
    ]);
  });

  it("decodes a character that spans two ranges", async () => {
    mockDownload(createRangeResponse(0, 131_072), createRangeResponse(131_072));

    expect(await downloadBackup()).toBe(LONG_TEXT);
  });

  it("repeats only the interrupted range", async () => {
    mockDownload(
      createRangeResponse(0, 131_072),
      createNetworkError(),
      createRangeResponse(131_072),
    );

    expect(await downloadBackup()).toBe(LONG_TEXT);
  });

  it("rejects with offline when a range is truncated three times", async () => {
    mockDownload(createRangeResponse(0, 9), createRangeResponse(0, 9), createRangeResponse(0, 9));

    await expect(downloadBackup()).rejects.toMatchObject({ code: "offline" });
  });

  it("rejects with unexpected when a range is longer than requested", async () => {
    mockDownload(createRangeResponse(0));

    await expect(downloadBackup()).rejects.toMatchObject({ code: "unexpected" });
  });

  it("rejects with notFound for a deleted backup", async () => {
    mockFetch(createErrorResponse(404, "notFound"));

    await expect(downloadBackup()).rejects.toMatchObject({ code: "notFound" });
  });
});

describe("deleteBackup", () => {
  it("deletes the file's URL", async () => {
    const requests = mockFetch(createEmptyResponse());

    await client.deleteBackup("file-1");

    expect(requests).toMatchObject([{ method: "DELETE", url: `${FILES_URL}/file-1` }]);
  });
});

import { buildBackupJson } from "@tests/support/backup";
import { readBackupFile, readDriveBackup } from "./read-backup";

describe("readBackupFile", () => {
  it("accepts a file of 20,000,000 bytes", async () => {
    const file = { sizeBytes: 20_000_000, readText: async () => buildBackupJson() };

    await expect(readBackupFile(file)).resolves.toMatchObject({ schemaVersion: 1 });
  });

  it("rejects a file of 20,000,001 bytes without reading it", async () => {
    const file = { sizeBytes: 20_000_001, readText: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: "tooLarge" });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it("rejects a file that is not UTF-8 as foreign", async () => {
    const jpegBytes = Uint8Array.of(0xff, 0xd8, 0xff);
    const file = {
      sizeBytes: 3,
      readText: async () => new TextDecoder("utf-8", { fatal: true }).decode(jpegBytes),
    };

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: "foreign" });
  });

  it("rethrows an I/O error", async () => {
    const error = new Error("disk I/O error");
    const file = { sizeBytes: 3, readText: () => Promise.reject(error) };

    await expect(readBackupFile(file)).rejects.toBe(error);
  });
});

describe("readDriveBackup", () => {
  it.each([
    [{ sizeBytes: 20_000_001, schemaVersion: 1 }, "tooLarge"],
    [{ sizeBytes: 1000, schemaVersion: 2 }, "newer"],
  ])("rejects %j as %s without a download", async (meta, code) => {
    const client = { downloadBackup: jest.fn() };

    await expect(readDriveBackup(client, meta)).rejects.toMatchObject({ code });
    expect(client.downloadBackup).not.toHaveBeenCalled();
  });
});

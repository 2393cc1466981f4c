import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileService } from "./native-files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function mockPickedFile(content) {
  const file = new File(Paths.cache, "DocumentPicker", "picked.json");
  file.create({ intermediates: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

/** Returns the file that the share sheet received. */
async function shareContent(format, content) {
  await nativeFileService.shareFile({ baseName: "record", format, content });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => nativeFileService.clearExportCache());

describe("shareFile", () => {
  it("shares a cached file with the extension and type of its format", async () => {
    await shareContent("ics", "BEGIN:VCALENDAR");

    expect(shareAsync).toHaveBeenLastCalledWith("file:///mock/cache/exports/record.ics", {
      mimeType: "text/calendar",
      UTI: "com.apple.ical.ics",
    });
  });

  it("writes base64 content as bytes", async () => {
    const file = await shareContent("xlsx", "UEsDBA==");

    expect([...(await file.bytes())]).toEqual([0x50, 0x4b, 0x03, 0x04]);
  });

  it("replaces an earlier export of the same name", async () => {
    await shareContent("json", '"an earlier export"');

    const file = await shareContent("json", '"Σκοπιά"');

    expect(await file.text()).toBe('"Σκοπιά"');
  });
});

describe("pickTextFile", () => {
  it("returns null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFileService.pickTextFile()).toBeNull();
  });

  it("returns the size in bytes", async () => {
    mockPickedFile("Σκοπιά");

    expect(await nativeFileService.pickTextFile()).toMatchObject({ sizeBytes: 12 });
  });

  it("reads UTF-8 without its byte order mark", async () => {
    mockPickedFile("\uFEFFΣκοπιά");

    const file = await nativeFileService.pickTextFile();

    expect(await file.readText()).toBe("Σκοπιά");
  });

  it("rejects Greek text in Windows-1253", async () => {
    mockPickedFile(Uint8Array.of(0xd3, 0xea, 0xef, 0xf0, 0xe9, 0xdc));

    const file = await nativeFileService.pickTextFile();

    await expect(file.readText()).rejects.toMatchObject({ name: "TypeError" });
  });
});

describe("clearExportCache", () => {
  it("deletes shared and picked files", async () => {
    const sharedFile = await shareContent("json", "{}");
    const pickedFile = mockPickedFile("{}");

    await nativeFileService.clearExportCache();

    expect([sharedFile.exists, pickedFile.exists]).toEqual([false, false]);
  });
});

import {
  createDeferredResponse,
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
  createNetworkError,
  mockFetch,
  runTimersUntilSettled,
} from "@tests/support/mock-fetch";
import { uploadFile } from "./resumable-upload";

const SESSION_URL = "https://www.googleapis.com/upload/drive/v3/files?upload_id=upload-1";
const CONTENT = Uint8Array.from({ length: 300_000 }, (_value, index) => index % 251);

function mockUpload(...responses) {
  return mockFetch(createEmptyResponse(200, { Location: SESSION_URL }), ...responses);
}

function createIncompleteResponse(range = "bytes=0-262143") {
  return createEmptyResponse(308, { Range: range });
}

function createCompleteResponse() {
  return createJsonResponse({ id: "file-1" });
}

function uploadContent() {
  const metadata = { name: "file.json", mimeType: "application/json" };
  const result = uploadFile(async () => ({ value: "access-1" }), metadata, CONTENT, "id");
  return runTimersUntilSettled(result);
}

function getContentRanges(requests) {
  return requests.slice(1).map((request) => request.headers["Content-Range"]);
}

beforeEach(() => jest.useFakeTimers());

describe("uploadFile", () => {
  it("sends the content in chunks of 256 KiB", async () => {
    const requests = mockUpload(createIncompleteResponse(), createCompleteResponse());

    await uploadContent();

    expect(getContentRanges(requests)).toEqual([
      "bytes 0-262143/300000",
      "bytes 262144-299999/300000",
    ]);
    expect(Buffer.concat([requests[1].body, requests[2].body]).equals(CONTENT)).toBe(true);
  });

  it("continues from the last byte that Drive stored", async () => {
    const requests = mockUpload(
      createIncompleteResponse("bytes=0-99999"),
      createCompleteResponse(),
    );

    await uploadContent();

    expect(requests[2].headers["Content-Range"]).toBe("bytes 100000-299999/300000");
  });

  it("waits for a chunk that takes 40 seconds", async () => {
    const slowResponse = createDeferredResponse();
    setTimeout(() => slowResponse.resolve(createIncompleteResponse()), 40_000);
    const requests = mockUpload(slowResponse.promise, createCompleteResponse());

    await uploadContent();

    expect(requests[1].signal.aborted).toBe(false);
  });

  it.each([
    ["a network error", createNetworkError()],
    ["a timeout", createDeferredResponse().promise],
    ["status 503", createErrorResponse(503, "backendError")],
  ])("queries the status and repeats only the last chunk after %s", async (_title, failure) => {
    const requests = mockUpload(
      createIncompleteResponse(),
      failure,
      createIncompleteResponse(),
      createCompleteResponse(),
    );

    await uploadContent();

    expect(getContentRanges(requests)).toEqual([
      "bytes 0-262143/300000",
      "bytes 262144-299999/300000",
      "bytes */300000",
      "bytes 262144-299999/300000",
    ]);
  });

  it("starts from the first byte when Drive has stored none", async () => {
    const requests = mockUpload(
      createNetworkError(),
      createEmptyResponse(308),
      createIncompleteResponse(),
      createCompleteResponse(),
    );

    await uploadContent();

    expect(requests[3].headers["Content-Range"]).toBe("bytes 0-262143/300000");
  });

  it("sends nothing twice when only the last response was lost", async () => {
    const requests = mockUpload(
      createIncompleteResponse(),
      createNetworkError(),
      createCompleteResponse(),
    );

    await uploadContent();

    expect(getContentRanges(requests)).toEqual([
      "bytes 0-262143/300000",
      "bytes 262144-299999/300000",
      "bytes */300000",
    ]);
  });

  it("rejects after three failed attempts at one chunk", async () => {
    mockUpload(createNetworkError(), createNetworkError(), createNetworkError());

    await expect(uploadContent()).rejects.toMatchObject({ code: "offline" });
  });

  it("rejects when Drive keeps storing nothing", async () => {
    mockUpload(...Array(5).fill(createEmptyResponse(308)));

    await expect(uploadContent()).rejects.toMatchObject({ code: "serverError" });
  });

  it("does not retry when Drive is full", async () => {
    mockUpload(createErrorResponse(403, "storageQuotaExceeded"));

    await expect(uploadContent()).rejects.toMatchObject({ code: "storageFull" });
  });

  it.each([{}, { Location: "https://upload.example.com/session" }])(
    "sends no content when the session response has the headers %j",
    async (headers) => {
      const requests = mockFetch(createEmptyResponse(200, headers));

      await expect(uploadContent()).rejects.toMatchObject({ code: "unexpected" });
      expect(requests).toHaveLength(1);
    },
  );
});

import { GoogleError } from "./google-error";
import type { GoogleResponse } from "./google-response";
import { retryTransfer } from "./retry-transfer";
import { JSON_HEADERS, sendRequest, type TokenProvider } from "./send-request";

type FileMetadata = {
  name: string;
  mimeType: string;
  parents: string[];
  appProperties: Record<string, string>;
};

const UPLOAD_URL = "https://www.googleapis.com/upload/drive/v3/files";
const UPLOAD_SESSION_URL_PATTERN = /^https:\/\/[\w.-]+\.googleapis\.com\//;
// Every chunk but the last must be a multiple of this size.
const CHUNK_SIZE_BYTES = 256 * 1024;
const RESUME_INCOMPLETE_STATUS = 308;

/** Returns the URL of the new upload session. */
async function startUploadSession(
  getAccessToken: TokenProvider,
  metadata: FileMetadata,
  sizeBytes: number,
  fields: string,
): Promise<string> {
  const response = await sendRequest(getAccessToken, {
    method: "POST",
    url: UPLOAD_URL,
    query: { uploadType: "resumable", fields },
    headers: {
      ...JSON_HEADERS,
      "X-Upload-Content-Type": metadata.mimeType,
      "X-Upload-Content-Length": String(sizeBytes),
    },
    body: JSON.stringify(metadata),
  });
  const url = response.headers.get("Location");
  if (!url || !UPLOAD_SESSION_URL_PATTERN.test(url)) {
    throw new GoogleError("unexpected", "The Location header is not a googleapis.com URL");
  }
  return url;
}

/** Drive omits the `Range` header until it has stored a byte. */
function getStoredByteCount({ headers }: GoogleResponse): number {
  const lastByteIndex = headers.get("Range")?.match(/^bytes=0-(\d+)$/)?.[1];
  return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

function hasProgressed(response: GoogleResponse, offset: number): boolean {
  return response.status !== RESUME_INCOMPLETE_STATUS || getStoredByteCount(response) > offset;
}

/**
 * Creates a Drive file, and returns the response that holds its `fields`. The file exists only
 * after its last byte has arrived, so a failed upload leaves no partial file.
 */
export async function uploadFile(
  getAccessToken: TokenProvider,
  metadata: FileMetadata,
  content: Uint8Array,
  fields: string,
): Promise<GoogleResponse> {
  const url = await startUploadSession(getAccessToken, metadata, content.length, fields);

  function queryStatus(): Promise<GoogleResponse> {
    const headers = { "Content-Range": `bytes */${content.length}` };
    return sendRequest(getAccessToken, { method: "PUT", url, headers });
  }

  async function sendChunk(offset: number): Promise<GoogleResponse> {
    const chunk = content.slice(offset, offset + CHUNK_SIZE_BYTES);
    const response = await sendRequest(getAccessToken, {
      method: "PUT",
      url,
      headers: {
        "Content-Type": metadata.mimeType,
        "Content-Range": `bytes ${offset}-${offset + chunk.length - 1}/${content.length}`,
      },
      body: chunk,
      chunkSizeBytes: chunk.length,
    });
    if (!hasProgressed(response, offset)) {
      throw new GoogleError("serverError", `Drive stored no byte of the chunk at offset ${offset}`);
    }
    return response;
  }

  /** The chunk may have arrived although its response was lost. */
  async function resumeChunk(offset: number): Promise<GoogleResponse> {
    const response = await queryStatus();
    return hasProgressed(response, offset) ? response : sendChunk(offset);
  }

  function uploadChunk(offset: number): Promise<GoogleResponse> {
    return retryTransfer(({ isRetry }) => (isRetry ? resumeChunk(offset) : sendChunk(offset)));
  }

  let response = await uploadChunk(0);
  while (response.status === RESUME_INCOMPLETE_STATUS) {
    response = await uploadChunk(getStoredByteCount(response));
  }
  return response;
}

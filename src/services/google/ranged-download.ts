import { GoogleError } from "./google-error";
import { retryTransfer } from "./retry-transfer";
import { sendRequest, type TokenProvider } from "./send-request";

const RANGE_SIZE_BYTES = 128 * 1024;

async function downloadRange(
  getAccessToken: TokenProvider,
  fileUrl: string,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const { body } = await sendRequest(getAccessToken, {
    method: "GET",
    url: fileUrl,
    query: { alt: "media" },
    // A range addresses encoded bytes, and Expo's `fetch` requests compression by default.
    headers: { Range: `bytes=${offset}-${offset + byteCount - 1}`, "Accept-Encoding": "identity" },
    chunkSizeBytes: byteCount,
  });
  if (body.length !== byteCount) {
    const message = `The range at offset ${offset} has ${body.length} bytes, expected ${byteCount}`;
    throw new GoogleError(body.length < byteCount ? "offline" : "unexpected", message);
  }
  return body;
}

/** Downloads a Drive file in ranges, so that an interruption repeats only one range. */
export async function downloadFile(
  getAccessToken: TokenProvider,
  fileUrl: string,
  sizeBytes: number,
): Promise<Uint8Array> {
  const content = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += RANGE_SIZE_BYTES) {
    const byteCount = Math.min(RANGE_SIZE_BYTES, sizeBytes - offset);
    const range = await retryTransfer(() =>
      downloadRange(getAccessToken, fileUrl, offset, byteCount),
    );
    content.set(range, offset);
  }
  return content;
}

import type { z } from "zod";
import { parseResponse } from "./google-response";
import { sendRequest, type TokenProvider } from "./send-request";

/** Follows `nextPageToken` to the last page. A page without items can still carry a token. */
export async function fetchPages<Page extends { nextPageToken?: string }>(
  getAccessToken: TokenProvider,
  url: string,
  query: Record<string, string>,
  pageSchema: z.ZodType<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let pageToken: string | undefined;
  do {
    const response = await sendRequest(getAccessToken, {
      method: "GET",
      url,
      query: pageToken ? { ...query, pageToken } : query,
    });
    const page = parseResponse(response, pageSchema);
    pages.push(page);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return pages;
}

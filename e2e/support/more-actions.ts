import { openTab } from "./actions";

/** Presses the row whose accessible name is `title` followed by its details. */
export function pressRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) }).click();
}

export async function openFromMore(page, t, titleKey) {
  await openTab(page, t("app.tabs.More"));
  await pressRow(page, t(titleKey));
}

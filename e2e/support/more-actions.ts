import { openTab, pressRow } from "./actions";

export async function openFromMore(page, t, titleKey) {
  await openTab(page, t("app.tabs.More"));
  await pressRow(page, t(titleKey));
}

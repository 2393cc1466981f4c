import { openFromMore } from "./more-actions";

/** Presses the first button whose accessible name starts with `prefix`. */
export function pressButtonWithPrefix(page, prefix) {
  return page
    .getByRole("button", { name: new RegExp(`^${prefix}`) })
    .first()
    .click();
}

export async function openBackup(page, t) {
  await openFromMore(page, t, "app.screens.Backup");
}

/** `file` is a path, or an object with `name`, `mimeType` and `buffer`. */
export async function pickBackupFile(page, t, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButtonWithPrefix(page, t("backup.files.restoreFile.label"));
  await (await fileChooser).setFiles(file);
}

import { pressButton } from "../support/actions";
import { openBackup, pickBackupFile, pressButtonWithPrefix } from "../support/backup";
import { defineScreenshot } from "../support/screenshot";

const MID_TERM = "scenario=mid-term";
const NO_RESPONSE = "latency=60000";

async function signIn(page, t) {
  await openBackup(page, t);
  await pressButton(page, t("google.signIn"));
}

/** Signs in, then restarts the app with the link parameters `query`. */
async function restartSignedIn(page, t, query) {
  await signIn(page, t);
  await page.getByText(t("backup.yesterday", { time: "21:40" })).waitFor();
  await page.goto(`/?${query}`);
  await openBackup(page, t);
}

async function uploadBackup(page, t) {
  await signIn(page, t);
  await pressButton(page, t("backup.upload.label"));
}

function pressRowButton(page, t, action) {
  return pressButtonWithPrefix(page, t(`backup.${action}.accessibilityLabel`, { date: "" }));
}

async function deleteNewestBackup(page, t) {
  await pressRowButton(page, t, "delete");
  await pressButton(page, t("common.delete"));
}

async function openBackupAtFirstRun(page, t) {
  await pressButton(page, t("setup.accept"));
  await pressButton(page, t("setup.restore"));
}

defineScreenshot("backup", MID_TERM, signIn);

defineScreenshot("backup-signed-out", MID_TERM, openBackup);

defineScreenshot("backup-signed-out-offline", `${MID_TERM}&google=offline`, openBackup);

defineScreenshot("backup-not-set-up", `${MID_TERM}&google=not-set-up`, openBackup);

defineScreenshot("backup-refused", `${MID_TERM}&fail=signIn:notGranted`, signIn);

defineScreenshot("backup-revoked", `${MID_TERM}&fail=uploadBackup:notGranted`, uploadBackup);

defineScreenshot("backup-list-error", `${MID_TERM}&fail=listBackups:timeout`, signIn);

defineScreenshot("backup-drive-full", `${MID_TERM}&fail=uploadBackup:storageFull`, uploadBackup);

defineScreenshot("backup-success", MID_TERM, uploadBackup);

defineScreenshot("backup-loading", `${MID_TERM}&latency=6000`, async (page, t) => {
  await signIn(page, t);
  await page.getByText(t("backup.list.loading")).waitFor();
});

defineScreenshot("backup-offline", MID_TERM, (page, t) =>
  restartSignedIn(page, t, "google=offline"),
);

defineScreenshot("backup-uploading", MID_TERM, async (page, t) => {
  await restartSignedIn(page, t, NO_RESPONSE);
  await pressButton(page, t("backup.upload.label"));
});

defineScreenshot("backup-downloading", MID_TERM, async (page, t) => {
  await restartSignedIn(page, t, NO_RESPONSE);
  await pressRowButton(page, t, "restore");
});

defineScreenshot("backup-empty", MID_TERM, async (page, t) => {
  await signIn(page, t);
  await deleteNewestBackup(page, t);
  await deleteNewestBackup(page, t);
});

defineScreenshot("backup-restore-warning", MID_TERM, async (page, t) => {
  await signIn(page, t);
  await pressRowButton(page, t, "restore");
});

defineScreenshot("backup-damaged-file", MID_TERM, async (page, t) => {
  const buffer = Buffer.from('{"format":"reveille-backup",');
  await openBackup(page, t);
  await pickBackupFile(page, t, { name: "backup.json", mimeType: "application/json", buffer });
});

defineScreenshot("backup-first-run", "", openBackupAtFirstRun);

defineScreenshot("backup-first-run-signed-in", "", async (page, t) => {
  await openBackupAtFirstRun(page, t);
  await pressButton(page, t("google.signIn"));
});

import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(", ")}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export default defineConfig({
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: "en-GB",
    timezoneId: "Europe/Athens",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", fullyParallel: true },
    { name: "benchmark", testDir: "e2e/benchmark", workers: 1, timeout: 600_000 },
  ],
  webServer: { command: `npx expo serve dev/dist --port ${PORT}`, port: PORT },
});

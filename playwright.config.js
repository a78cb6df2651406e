import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium.js";
import { SCREENS } from "./tests/browser/support/screens.js";

const port = process.env.PORT ?? 8090;
const baseURL = `http://127.0.0.1:${port}/`;

export default defineConfig({
  testDir: "tests/browser",
  fullyParallel: true,
  workers: "100%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...SCREENS.phone,
    baseURL,
    locale: "en-US",
    actionTimeout: 20_000,
    // Tests of offline use allow it; for the rest, filling its cache is wasted work.
    serviceWorkers: "block",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npx sirv dist --quiet --host 127.0.0.1 --port ${port}`, url: baseURL },
});

import { test as base, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on an uncaught error or a request that leaves the machine. */
export const test = base.extend({
  watchdog: [
    async ({ context }, run) => {
      const faults = [];
      context.on("weberror", (webError) => faults.push(webError.error().message));
      context.on("request", (request) => {
        const { protocol, hostname, href } = new URL(request.url());
        if (protocol.startsWith("http") && hostname !== "127.0.0.1") faults.push(href);
      });
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** `await launchOnDisk()` starts a browser of the test's own, on one profile each time. */
  launchOnDisk: ({ playwright, launchOptions, baseURL }, run, testInfo) =>
    run(() =>
      playwright.chromium.launchPersistentContext(testInfo.outputPath("profile"), {
        ...launchOptions,
        baseURL,
      }),
    ),
});

export { expect };

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const heading = (scope, name) => scope.getByRole("heading", { name, exact: true });

export const radio = (scope, name) => scope.getByRole("radio", { name, exact: true });

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";

import { readFixture } from "../support/fixtures.js";
import { addPreset, openEmptyEditor } from "./support/editor.js";
import {
  chooseAction,
  downloadFrom,
  importFile,
  openSecondTab,
  openStudioWith,
  recordsOf,
  SAMPLE,
  schemeCards,
  storageDump,
} from "./support/library.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, openTab, test } from "./support/test.js";

const benches = (length) =>
  Array.from({ length }, (_, i) => ({
    ...SAMPLE,
    id: `bench${i}`,
    name: `Bench ${i}`,
    createdAt: new Date(Date.UTC(2026, 0, 1, i)).toISOString(),
  }));

test("a save outlasts a browser that is killed as it says Saved", async ({ launchOnDisk }) => {
  const doomed = await launchOnDisk();
  const session = await doomed.browser().newBrowserCDPSession();
  const page = await doomed.newPage();
  await openEmptyEditor(page);
  await addPreset(page, "Lens", "Biconvex");
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const { id } = processInfo.find(({ type }) => type === "browser");
  // Playwright starts each browser in a process group of its own.
  const group = Number(execFileSync("ps", ["-o", "pgid=", "-p", String(id)]));
  expect(group).toBeGreaterThan(1);
  const closed = doomed.waitForEvent("close");
  await button(page, "Save").click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  // The whole group, since its storage process would finish writing if it were spared.
  process.kill(-group, "SIGKILL");
  await closed;

  const next = await launchOnDisk();
  const studio = await openSecondTab(next);
  await expect(schemeCards(studio)).toHaveText(/Untitled 1.*1 element/);
  await expect(studio.getByText(/unsaved work/i)).toBeHidden();
  await next.close();
});

test("Settings backs up what 1.0.0 stored, and restores it in another browser", async ({
  browser,
  page,
}) => {
  const dump = JSON.parse(readFixture("version-1-storage.json"));
  await openStudioWith(page, dump);
  await button(page, "Keep for later").click();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await openTab(page, "Settings");
  const backup = await downloadFrom(page.getByRole("button", { name: "Back up everything" }));

  const other = await browser.newPage(SCREENS.phone);
  await other.goto("?page=settings");
  const choosing = other.waitForEvent("filechooser");
  await other.getByRole("button", { name: "Restore a backup" }).click();
  await (await choosing).setFiles(backup.path);
  await expect(other.getByRole("radio", { name: "Radians" })).toBeChecked();
  await openTab(other, "Studio");
  await expect(schemeCards(other)).toContainText(SAMPLE.name);
  await expect(button(other, `Restore ${SAMPLE.name}`)).toBeVisible();
  const progress = (await storageDump(other))["sundog:progress"];
  expect(JSON.parse(progress)).toMatchObject(JSON.parse(dump["sundog:progress"]));
  await other.close();
});

for (const agrees of [true, false]) {
  test(`Studio offers ${agrees ? "no backup where the browser keeps" : "a backup where the browser may erase"} its storage`, async ({
    page,
  }) => {
    await page.addInitScript((answer) => (navigator.storage.persist = async () => answer), agrees);
    await openStudioWith(page, recordsOf(benches(2)));
    await chooseAction(page, "Bench 0", "Duplicate");
    await expect(schemeCards(page)).toHaveCount(3);
    if (!agrees) {
      const { text } = await downloadFrom(button(page, "Back up"));
      expect(JSON.parse(text).schemes).toHaveLength(3);
    }
    await expect(page.getByText("may erase")).toBeHidden();
  });
}

test("5,000 schemes fit, reach another tab, and are drawn a screenful at a time", async ({
  context,
  page: other,
}) => {
  await openStudioWith(other, {});
  const page = await openSecondTab(context);
  await expect(other.getByText("No schemes yet")).toBeVisible();
  const path = test.info().outputPath("backup.json");
  await writeFile(path, JSON.stringify({ schemaVersion: 1, schemes: benches(5000) }));
  await importFile(page, path);
  const total = / · 5,?000$/;
  await expect(other.getByText(total)).toBeVisible({ timeout: 60_000 });

  await page.reload();
  await expect(page.getByText(total)).toBeVisible();
  expect(await schemeCards(page).count()).toBeLessThan(60);
  await page.getByRole("textbox", { name: "Search your schemes" }).fill("bench 4370");
  await expect(schemeCards(page)).toHaveText([/Bench 4370/]);
  await button(page, "Clear search").click();
  const { text } = await downloadFrom(button(page, "Export all"));
  expect(JSON.parse(text).schemes).toHaveLength(5000);
});

import { appendFile, cp, readFile, writeFile } from "node:fs/promises";

import { serveFolder } from "../../scripts/serveFolder.js";
import { addPreset } from "./support/editor.js";
import { button, expect, openTab, test as base } from "./support/test.js";
import { benchDrawn } from "./support/viewer.js";

// A copy of the site in a folder of a plain static host, which a test may change or switch off.
const test = base.extend({
  site: async ({ page }, run, testInfo) => {
    const folder = testInfo.outputPath("host/physics/sundog");
    await cp("dist", folder, { recursive: true });
    const host = await serveFolder(testInfo.outputPath("host"));
    const url = `${host.url}physics/sundog/`;
    const requests = [];
    page.context().on("request", (request) => requests.push(request.url()));
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
    await run({ url, folder, requests, switchOff: host.close });
    host.close();
  },
});

test.use({ serviceWorkers: "allow" });

test("after one visit, everything works offline and nothing has left the site", async ({
  page,
  site,
}) => {
  site.switchOff();
  await page.goto(`${site.url}?page=examples/white-light`);
  await benchDrawn(page);
  await button(page, "Open in Studio").tap();
  await button(page, "Save").tap();
  await expect(page.getByText("On this device")).toBeVisible();

  await page.goto(`${site.url}?page=puzzles`);
  await expect(button(page, "Play")).toBeVisible();
  const fonts = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(fonts).toEqual(Array(4).fill("loaded"));
  expect(
    site.requests.filter((url) => url.startsWith("http") && !url.startsWith(site.url)),
  ).toEqual([]);
});

test("the site can be installed from its folder", async ({ page, site }) => {
  const session = await page.context().newCDPSession(page);
  const { errors, manifest } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Sundog", startUrl: site.url, scope: site.url });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(["192x192", "512x512"]),
  );
  for (const icon of manifest.icons) await expect(await page.request.get(icon.url)).toBeOK();
});

test("a new release waits for work in progress, and loses none of it", async ({ page, site }) => {
  await openTab(page, "Studio");
  await button(page, "New scheme").first().tap();
  await addPreset(page, "Lens", "Biconvex");

  await appendFile(`${site.folder}/index.html`, '<meta name="next-release">');
  const worker = await readFile(`${site.folder}/sw.js`, "utf8");
  await writeFile(`${site.folder}/sw.js`, worker.replace('"index.html",revision:"', "$&next"));

  const secondTab = await page.context().newPage();
  await secondTab.goto(`${site.url}?page=settings`);
  await button(secondTab, "Update").tap();
  await expect(secondTab.locator("[name=next-release]")).toBeAttached();

  await page.bringToFront();
  await expect(page.locator("[name=next-release]")).not.toBeAttached();
  page.once("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(page.locator("[name=next-release]")).toBeAttached();
  await expect(page.getByRole("img", { name: "Board with 1 element" })).toBeVisible();
});

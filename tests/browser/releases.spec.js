import { readFile, writeFile } from "node:fs/promises";

import { addPreset } from "./support/editor.js";
import { nextRelease, publishRelease, storedScripts, test } from "./support/site.js";
import { button, expect, openTab } from "./support/test.js";
import { benchDrawn } from "./support/viewer.js";

test("an update in one tab leaves another working, offline too", async ({ page, site }) => {
  await openTab(page, "Studio");
  await button(page, "New scheme").first().tap();
  await addPreset(page, "Lens", "Biconvex");
  await publishRelease(site);

  const secondTab = await page.context().newPage();
  await secondTab.goto(`${site.url}?page=settings`);
  await button(secondTab, "Update").tap();
  await expect(nextRelease(secondTab)).toBeAttached();
  await expect(secondTab.getByRole("heading", { name: "Settings" })).toBeVisible();
  await secondTab.close();
  site.switchOff();

  await button(page, "3D view").tap();
  await benchDrawn(page);
  await button(page, "Back").last().tap();
  await expect(page).toHaveURL(/page=editor$/);
  await expect(nextRelease(page)).not.toBeAttached();

  page.once("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(nextRelease(page)).toBeAttached();
  await expect(page.getByRole("img", { name: "Board with 1 element" })).toBeVisible();
  const older = async () => (await storedScripts(page)).filter((name) => !name.startsWith("next-"));
  await expect.poll(older).toEqual([]);
});

test("a release that is half uploaded is left until it is whole", async ({ page, site }) => {
  const script = await publishRelease(site);
  const whole = await readFile(script);
  await writeFile(script, whole.subarray(0, whole.length / 2));

  const outcome = await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) => (installing.onstatechange = resolve));
    return installing.state;
  });
  expect(outcome).toBe("redundant");

  await writeFile(script, whole);
  await page.reload();
  await expect(nextRelease(page)).not.toBeAttached();
  await button(page, "Update").tap();
  await expect(nextRelease(page)).toBeAttached();
  await expect(page.getByRole("heading", { name: "Examples" })).toBeVisible();
});

test("the app starts in a frame that may only run scripts", async ({ page, site }) => {
  await writeFile(
    `${site.folder}/../lesson.html`,
    '<iframe sandbox="allow-scripts" src="sundog/" width="380" height="700"></iframe>',
  );
  await page.goto(`${site.url}../lesson.html`);
  const app = page.frameLocator("iframe");
  await openTab(app, "Puzzles");
  await button(app, "Play").click();
  await expect(button(app, "Fire beam")).toBeVisible();
});

import { test } from "./support/site.js";
import { button, expect } from "./support/test.js";
import { guideFor, LEGS } from "./support/tour.js";
import { benchDrawn } from "./support/viewer.js";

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

test("screens that were never opened work offline too", async ({ page, site }) => {
  test.slow();
  site.switchOff();
  const guide = guideFor(page, () => {}, { site: site.url });
  for (const leg of ["building", "designing", "learning", "teaching"]) await LEGS[leg](guide);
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

import { findChromium } from "../../scripts/findChromium.js";
import { rayPaths } from "./support/board.js";
import { openScheme } from "./support/editor.js";
import { button, expect, test } from "./support/test.js";
import { FOCUS, isGreenLight, sharedPicture, shareOf, viewerPath } from "./support/viewer.js";

test.use({ launchOptions: { executablePath: findChromium(), args: ["--disable-3d-apis"] } });

const NOTE = "This device has no 3D graphics. Showing the scheme in 2D.";

test("without a GPU an example is shown in 2D with a note", async ({ page }) => {
  await page.goto("?page=examples/tessar");
  await expect(page.getByRole("note").getByText(NOTE)).toBeVisible();
  await expect.poll(async () => (await rayPaths(page)).length).toBeGreaterThan(0);
});

test("without a GPU the board still exports, and the 3D image says why it cannot", async ({
  page,
}) => {
  await openScheme(page, FOCUS);
  await button(page, "Share").click();
  expect(shareOf(await sharedPicture(page, "Board image"), isGreenLight)).toBeGreaterThan(0.002);
  await page.getByRole("button", { name: "3D image" }).click();
  await expect(page.getByRole("alert").last()).toContainText("The image could not be made");
});

test("without a GPU the static viewer shows 2D with a note", async ({ page }) => {
  await page.goto(viewerPath(FOCUS));
  await expect(page.getByRole("status")).toHaveText(NOTE);
  await expect(page.getByRole("img", { name: "Focus" })).toBeVisible();
  await expect(button(page, "3D")).toBeDisabled();
});

import { createScheme, encodeFragment } from "../../modules/scheme/index.js";
import { readFixture } from "../support/fixtures.js";
import { schemeContent } from "../support/schemeContent.js";
import { board } from "./support/board.js";
import { addPreset, openEmptyEditor } from "./support/editor.js";
import {
  chooseAction,
  dialog,
  downloadFrom,
  openSecondTab,
  openStudioWith,
  recordsOf,
  SAMPLE,
  storedSchemes,
} from "./support/library.js";
import { scanScreen } from "./support/qrCode.js";
import { button, expect, test } from "./support/test.js";

const FRAGMENT = encodeFragment(SAMPLE);

const unsavedSample = (page) => button(page, `Rename ${SAMPLE.name}, Unsaved`);

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a copied link opens on a cold start as a new, unsaved scheme", async ({
  baseURL,
  context,
  page,
}) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  await chooseAction(page, SAMPLE.name, "Share");
  await page.getByRole("button", { name: "Copy link" }).click();
  await expect(page.getByRole("textbox", { name: "Link" })).toHaveValue(`${baseURL}#${FRAGMENT}`);
  const visitor = await openSecondTab(
    context,
    await page.evaluate(() => navigator.clipboard.readText()),
  );

  await expect(unsavedSample(visitor)).toBeVisible();
  await expect(visitor).toHaveURL(`${baseURL}?page=editor`);
  expect(await storedSchemes(visitor)).toHaveLength(1);
  await visitor.reload();
  await button(visitor, "Save").click();
  await expect.poll(() => storedSchemes(visitor)).toHaveLength(2);
  const [first, second] = (await storedSchemes(visitor)).map(schemeContent);
  expect(second).toEqual({ ...first, view: second.view });
});

const ARRIVALS = {
  "by loading the page again": (page) => page.goto(`#${FRAGMENT}`),
  "within the page": (page) => page.evaluate((hash) => (location.hash = hash), FRAGMENT),
};

for (const [how, arrive] of Object.entries(ARRIVALS)) {
  test(`a link that arrives ${how} asks about unsaved work`, async ({ page }) => {
    await openEmptyEditor(page);
    await addPreset(page, "Lens", "Biconvex");
    await arrive(page);
    await button(dialog(page, "Save changes?"), "Cancel").click();
    await expect(button(page, "Rename Untitled 1, Unsaved")).toBeVisible();
    await expect(page).toHaveURL(/page=editor$/);

    await arrive(page);
    await button(dialog(page, "Save changes?"), "Save").click();
    await expect(unsavedSample(page)).toBeVisible();
    expect(await storedSchemes(page)).toMatchObject([{ name: "Untitled 1", elements: [{}] }]);
    await button(page, "Back").click();
    await expect(page).not.toHaveURL(/editor|#/);
    await expect(board(page)).toBeHidden();
  });
}

test("a cut link says that it is damaged", async ({ page }) => {
  await page.goto(`#${FRAGMENT.slice(0, -20)}`);
  await expect(page.getByRole("alert")).toContainText("This link is damaged");
  await expect(page.getByTestId("example-card").first()).toBeVisible();
  await expect(board(page)).toBeHidden();
});

test("a link from the phone app can be pasted", async ({ page }) => {
  await openStudioWith(page, {});
  await button(page, "Import JSON").click();
  await page.evaluate(
    (link) => navigator.clipboard.writeText(link),
    readFixture("version-1-link.txt"),
  );
  await button(page, "Paste").click();
  await expect(page.getByRole("textbox")).toHaveValue(/^sundog:/);
  await button(page, "Import").click();
  await expect(unsavedSample(page)).toBeVisible();
});

test("past 8 KB the file is offered in place of the link", async ({ page }) => {
  const elements = Array.from({ length: 100 }, (_, i) => ({
    id: `source-${i}`,
    kind: "source",
    props: { wavelengthsNm: Array.from({ length: 10 }, (_, j) => 550 + 99 * Math.sin(10 * i + j)) },
  }));
  await openStudioWith(page, recordsOf([createScheme({ id: "a", name: "Lamps", elements })]));
  await chooseAction(page, "Lamps", "Share");
  const { text } = await downloadFrom(page.getByRole("button", { name: "Too large for a link" }));
  expect(JSON.parse(text).elements).toMatchObject(elements);
  await expect(page.getByRole("button", { name: "Copy link" })).toBeHidden();
});

test("a camera reads a scheme’s link from its QR code", async ({ baseURL, page }) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  await chooseAction(page, SAMPLE.name, "Share");
  await page.getByRole("button", { name: "QR code" }).click();
  await expect.poll(() => scanScreen(page)).toBe(`${baseURL}#${FRAGMENT}`);
});

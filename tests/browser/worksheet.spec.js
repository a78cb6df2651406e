import { spreadOf } from "../../modules/basics/index.js";
import { RAY_DIAGRAM } from "../teaching/support/schemes.js";
import { expectAccessible } from "./support/accessibility.js";
import { openScheme, savedElements, toggle } from "./support/editor.js";
import { pagesOf } from "./support/pdf.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, radio, test } from "./support/test.js";

test.use(SCREENS.desktop);

const QUESTION = `<b>Où</b> est l'image ? u < 2f & v > f`;

const spanOf = (points, axis) => spreadOf(points.map((point) => point[axis]));

async function openWorksheet(page) {
  await button(page, "Share").click();
  await page.getByRole("button", { name: /^Worksheet/ }).click();
}

/** Prints by the keyboard, with a PDF writer in place of the print dialog. */
async function print(page) {
  const asked = await page.evaluateHandle(() => ({
    html: new Promise((resolve) => {
      const replaceDialog = ({ target }) =>
        (target.contentWindow.print = () => resolve(target.srcdoc));
      document.addEventListener("load", replaceDialog, { capture: true, once: true });
    }),
  }));
  await page.keyboard.press("Control+p");
  const paper = await page.context().newPage();
  await paper.setContent(await asked.evaluate(({ html }) => html));
  const words = await paper.locator("body").textContent();
  const pages = pagesOf(await paper.pdf({ preferCSSPageSize: true }));
  await paper.close();
  return { words, pages };
}

test("in the PDF, the check bar, the grid and the diagram have the sizes that the page states", async ({
  page,
}) => {
  await openScheme(page, RAY_DIAGRAM);
  await openWorksheet(page);
  for (const [paper, scale, size] of [
    ["A4", "1:2", [210, 297]],
    ["Letter", "1:4", [215.9, 279.4]],
  ]) {
    await radio(page, paper).click();
    await radio(page, scale).click();
    const { words, pages } = await print(page);
    const reduction = Number(words.match(/Scale 1:(\d+)/)[1]);
    expect([`1:${reduction}`, pages.length]).toEqual([scale, 2]);

    const arrows = pages.map(({ size: printed, paths }) => {
      printed.forEach((mm, axis) => expect(mm).toBeCloseTo(size[axis], 0));
      const isInFooter = ({ points, isFilled }) => isFilled && points.every(([, y]) => y < 19);
      expect(
        spanOf(
          paths.filter(isInFooter).flatMap(({ points }) => points),
          0,
        ),
      ).toBeCloseTo(100, 1);

      // Of the two grids, the coarse one comes second. Its upright lines come first.
      const { points } = paths.filter((path) => path.points.length > 50)[1];
      expect(points[20][0] - points[0][0]).toBeCloseTo(100, 1);
      const isShaft = (path) => path.points.length === 2 && spanOf(path.points, 0) < 0.01;
      return paths.filter(isShaft).map((path) => path.points[0][0]);
    });
    // From the object to the image is u + v = 250 mm. The question has only the object, in the same place.
    const [[object, hidden], [again, image]] = arrows;
    expect(hidden).toBeUndefined();
    expect(again).toBeCloseTo(object, 2);
    expect(image - object).toBeCloseTo(250 / reduction, 1);
  }
});

test("the preview follows the teacher's choices, and their text is kept and printed as text", async ({
  page,
}) => {
  await openScheme(page, RAY_DIAGRAM);
  await openWorksheet(page);
  const preview = page.getByRole("img", { name: /^(Question|Answer) page$/ });
  const field = page.getByLabel("Your question or instructions");
  await field.fill("a\n".repeat(11));
  await expect(page.getByText("The page has room for 10 lines")).toBeVisible();
  await expect(button(page, "Print or save as PDF")).toBeDisabled();

  await field.fill(QUESTION);
  await expect(preview).toContainText(QUESTION);
  await expect(preview).not.toContainText("Real image");
  await toggle(page, "Values of the elements").press("Space");
  await expect(preview).not.toContainText("f = 60");
  await radio(page, "Answer page").press("Space");
  await expect(preview).toContainText("Real image");
  await expectAccessible(page, "worksheet");

  await radio(page, "Question").press("Space");
  const { words, pages } = await print(page);
  expect(pages).toHaveLength(1);
  expect(words).toContain(QUESTION);
  expect(words).not.toContain("Real");

  await page.goBack();
  await openWorksheet(page);
  await expect(field).toHaveValue(QUESTION);
});

test("after a reload, a saved scheme's worksheet waits for a slow library", async ({ page }) => {
  await openScheme(page, RAY_DIAGRAM);
  await savedElements(page);
  await openWorksheet(page);
  const field = page.getByLabel("Your question or instructions");
  await field.fill(QUESTION);

  await page.addInitScript(() => {
    // The tab forgets what its editor had open, so only the library has the scheme.
    sessionStorage.clear();
    const released = new Promise((resolve) => (window.releaseLibrary = resolve));
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      const request = getAllKeys.call(this);
      return Object.defineProperty(request, "onsuccess", {
        set: (answer) => request.addEventListener("success", () => released.then(answer)),
      });
    };
  });
  await page.reload({ waitUntil: "networkidle" });
  await expect(page.getByRole("progressbar", { name: "Loading" }).last()).toBeVisible();
  await page.evaluate(() => window.releaseLibrary());
  await expect(field).toHaveValue(QUESTION);
});

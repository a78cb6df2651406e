import { PNG } from "pngjs";

import { idealLens, lamp, object, screen } from "../imaging/support/bench.js";
import { expectAccessible } from "./support/accessibility.js";
import { dragOnBoard } from "./support/board.js";
import { openScheme, press, selectElement, toggle } from "./support/editor.js";
import { dialog, storageDump } from "./support/library.js";
import { button, expect, radio, test } from "./support/test.js";
import { exportedPicture, shareOf, viewChoice, viewerPath } from "./support/viewer.js";

const CAMERA = { name: "Camera", elements: [object({ x: -120 }), idealLens(), screen({ x: 120 })] };

/** The [r, g, b] that a picture shows at a place, in parts of its width. */
const colourAt = (holder, place) =>
  holder.locator("canvas").evaluate((canvas, [x, y]) => {
    const { data } = canvas
      .getContext("2d")
      .getImageData(x * canvas.width, y * canvas.height, 1, 1);
    return [...data.slice(0, 3)];
  }, place);

const strongestOf = (rgb) => ["red", "green", "blue"][rgb.indexOf(Math.max(...rgb, 100))];

async function openPicture(page, scheme) {
  await openScheme(page, scheme);
  await press(button(page, "Open the picture"));
  await expect(page.getByTestId("picture")).toHaveAttribute("aria-busy", "false");
}

async function chooseFile(page, buffer) {
  const choosing = page.waitForEvent("filechooser");
  await press(button(page, "Choose a picture from a file"));
  await (await choosing).setFiles({ name: "mine.png", mimeType: "image/png", buffer });
}

test("the inset follows a drag, and the picture from before it can be compared", async ({
  page,
}) => {
  await openPicture(page, CAMERA);
  await expect(dialog(page, "Picture")).toContainText("Inverted");
  await press(toggle(page, "Compare"));
  await press(button(page, "Close"));

  const inset = page.getByTestId("picture-inset");
  await expect(inset).toHaveAttribute("aria-label", "The image is in focus.");
  await selectElement(page, "Screen");
  await dragOnBoard(page, [120, 0], [90, 0], {
    during: () => expect(inset).toHaveAttribute("aria-label", /behind the screen/),
  });

  await press(button(page, "Open the picture"));
  const line = page.getByRole("slider", { name: "The line between before and after" });
  await line.press("ArrowRight");
  await expect(line).toHaveAttribute("aria-valuenow", "54");
  await expectAccessible(page, "Picture");
});

test("the focusing ruler moves the screen, as an edit that can be undone", async ({ page }) => {
  await openPicture(page, CAMERA);
  await page.getByRole("slider", { name: "Screen position, X" }).press("PageUp");
  await expect(page.getByTestId("picture")).toHaveAccessibleName(/in front of the screen/);
  await press(button(page, "Close"));
  await press(button(page, "Undo"));
  await expect(page.getByTestId("picture-inset")).toHaveAttribute("aria-label", /is in focus/);
});

test("the loupe magnifies, and the shutter exports a PNG", async ({ page }) => {
  await openPicture(page, CAMERA);
  await press(radio(page, "Letter F"));
  await press(toggle(page, "Loupe"));
  // The F's middle arm is blue, and a tenth of the picture high.
  await expect
    .poll(async () => strongestOf(await colourAt(page.getByTestId("loupe"), [0.5, 0.25])))
    .toBe("blue");

  const exported = await exportedPicture(button(page, "Export as PNG"));
  expect(exported).toMatchObject({ name: "Camera picture.png", width: 1024, height: 1024 });
  const isRedArm = ([r, , b]) => r > 200 && b < 120;
  expect(shareOf(exported, isRedArm)).toBeGreaterThan(0.01);
  expect(shareOf(exported, (pixel) => isRedArm(pixel) && pixel[4] < 512)).toBe(0);
});

test("a large picture of one's own is scaled down and kept, and a broken one is refused", async ({
  page,
}) => {
  const mine = new PNG({ width: 2000, height: 1500 });
  const half = mine.data.length / 2;
  mine.data.fill(Buffer.from([255, 0, 0, 255]), 0, half).fill(Buffer.from([0, 255, 0, 255]), half);
  const file = PNG.sync.write(mine, { filterType: 0, deflateLevel: 1 });
  await openPicture(page, CAMERA);

  await chooseFile(page, file.subarray(0, 40));
  await expect(dialog(page, "Picture")).toContainText("It is damaged");
  await chooseFile(page, file);
  await expect(radio(page, "Yours")).toBeChecked();
  await expect(dialog(page, "Picture")).not.toContainText("It is damaged");
  expect(strongestOf(await colourAt(page.getByTestId("picture"), [0.5, 0.4]))).toBe("green");

  const storedLength = async () => (await storageDump(page))["sundog:ownPicture"]?.length;
  await expect.poll(storedLength).toBeGreaterThan(1000);
  await press(button(page, "Remove your picture"));
  await expect(radio(page, "Candle")).toBeChecked();
  await expect.poll(storedLength).toBeLessThan(100);
});

test("Picture stays open, with its subject, when the phone is turned", async ({ page }) => {
  await openPicture(page, CAMERA);
  await press(radio(page, "Moon"));
  await expect(radio(page, "Moon")).toBeChecked();
  await page.setViewportSize({ width: 844, height: 390 });
  await press(button(page, "Close"));
  await press(button(page, "Open the picture"));
  await expect(radio(page, "Moon")).toBeChecked();
});

test("where no image forms it says why, and adds what is missing", async ({ page }) => {
  await openScheme(page, { elements: [lamp({ x: -150, spreadDeg: 20 }), screen({ x: 100 })] });
  await press(button(page, "Show the picture"));
  await press(button(page, "Open the picture"));
  await expect(dialog(page, "Picture")).toContainText("it forms no image");
  await press(button(page, "Add an eye"));
  await expect(dialog(page, "Picture")).toContainText("Field of view");
});

test.describe("with no GPU", () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (type, options) {
        return type === "2d" ? getContext.call(this, type, options) : null;
      };
    }),
  );

  test("an example with no screen shows what an eye would see", async ({ page }) => {
    await page.goto("?page=examples/kepler");
    await press(viewChoice(page, "Picture"));
    await expect(page.getByTestId("picture")).toHaveAccessibleName(/^Sharp/);
  });

  test("an embed offers Picture, with a choice of subject", async ({ page }) => {
    await page.goto(viewerPath(CAMERA));
    await button(page, "Picture").click();
    await page.getByLabel("Subject").selectOption("Letter F");
    await expect
      .poll(async () => strongestOf(await colourAt(page.locator("#picture-view"), [0.5, 0.5])))
      .toBe("blue");
  });
});

import { decodeFragment, findFragment } from "../../modules/scheme/index.js";
import { RAY_DIAGRAM } from "../teaching/support/schemes.js";
import { expectAccessible } from "./support/accessibility.js";
import { board, boardView, dragOnBoard, rayPaths } from "./support/board.js";
import { openScheme, press } from "./support/editor.js";
import { storageDump } from "./support/library.js";
import { scanScreen } from "./support/qrCode.js";
import { doubleTap } from "./support/taps.js";
import { button, expect, test } from "./support/test.js";

test.use({ viewport: { width: 1024, height: 768 }, isMobile: false });

const equation = (page) => page.getByRole("group", { name: "Live equation" });
const rayCount = async (page) => (await rayPaths(page)).at(-1)?.d.match(/M/g).length ?? 0;

test("a scheme fills the screen, reveals its light by a clicker, and is dragged, marked and handed over", async ({
  page,
}) => {
  await openScheme(page, RAY_DIAGRAM);
  await press(button(page, "Share"));
  await press(page.getByRole("button", { name: /^Present/ }));
  await expect(button(page, "Stop presenting")).toBeVisible();
  await page.waitForFunction(() => document.fullscreenElement);
  const { zoom } = await boardView(page);
  expect((await board(page).boundingBox()).width).toBeGreaterThan(960);
  expect((await board(page).getByText("Object").last().boundingBox()).height).toBeGreaterThan(24);

  await page.keyboard.press("b");
  await expect.poll(() => rayCount(page)).toBe(0);
  await expect(equation(page)).toBeHidden();
  await page.keyboard.press("PageDown");
  await expect.poll(() => rayCount(page)).toBe(3);
  await dragOnBoard(page, [-150, 2], [-120, 2], {
    during: async () => expect(await rayCount(page)).toBe(3),
  });
  await board(page).press("ArrowRight");
  await expect.poll(() => rayCount(page)).toBe(6);
  await expect(board(page)).not.toContainText("Real image");
  await page.keyboard.press("PageDown");
  await expect(equation(page)).toContainText("Real, inverted, same size");
  expect((await boardView(page)).zoom).toBeCloseTo(zoom, 3);

  await page.keyboard.press("Shift+ArrowRight");
  await expect(equation(page)).toContainText("magnified");
  await expectAccessible(page, "on black");
  await page.keyboard.press("w");
  await expect(board(page)).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await expectAccessible(page, "on white");

  await page.keyboard.press("p");
  await dragOnBoard(page, [0, 0], [40, 20]);
  await expect(button(page, "Erase all pen strokes")).toBeEnabled();
  await page.keyboard.press("e");
  await expect(button(page, "Erase all pen strokes")).toBeDisabled();

  await page.keyboard.press("q");
  await expect.poll(() => scanScreen(page)).toBeDefined();
  const [object, lens] = decodeFragment(findFragment(await scanScreen(page))).scheme.elements;
  expect(object.x).toBeGreaterThan(-120);
  expect([lens.x, lens.y]).toEqual([0, 0]);

  await press(button(page, "Close"));
  await press(button(page, "Stop presenting"));
  await page.waitForFunction(() => !document.fullscreenElement);
  await expect(equation(page)).toContainText("diminished");
  await expect(button(page, "Undo")).toBeDisabled();
});

test("a clicker takes a presented lesson through each answer to its idea, and records no progress", async ({
  page,
}) => {
  await page.goto("?page=course/law-of-reflection");
  await press(button(page, "Share"));
  await press(page.getByRole("button", { name: "Present" }));
  await expect(button(page, "Stop presenting")).toBeVisible();
  await page.keyboard.press("w");
  const meter = page.getByRole("progressbar");
  const count = Number(await meter.getAttribute("aria-valuemax"));
  for (let index = 0; index < count; index++) {
    await page.keyboard.press("ArrowRight");
    await expect(button(page, "Continue")).toBeVisible();
    if (index === 0) await expectAccessible(page, "a lesson on white");
    await page.keyboard.press("ArrowRight");
    await expect(page).toHaveURL(new RegExp(`present/${index + 2}$`));
    if (index === 1) await page.reload();
    await expect(meter).toHaveAttribute("aria-valuenow", String(index + 1));
  }
  await expect(page.getByRole("region", { name: "Law of reflection" })).toContainText(
    "angle of incidence",
  );
  expect((await storageDump(page))["sundog:lessons"]).toBeUndefined();
});

test("a double tap in a presented lesson does not give away the next answer", async ({ page }) => {
  await page.clock.install();
  await page.goto("?page=course/law-of-reflection/present");
  const forward = button(page, "Show the answer, or go to the next step");
  await forward.tap();
  await expect(button(page, "Continue")).toBeVisible();
  await doubleTap(forward);
  await forward.tap({ trial: true });
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "1");
  await expect(button(page, "Check")).toHaveAttribute("aria-busy", "false");
});

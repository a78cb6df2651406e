import { chapters } from "../../app/content/index.js";
import { predictionOf } from "../../modules/puzzles/index.js";
import {
  boardView,
  centreOf,
  dragOnBoard,
  handle,
  pagePoint,
  pinch,
  rayPaths,
  tapBoard,
  touchDrag,
} from "./support/board.js";
import { openPuzzle, placePiece, puzzleById, tool } from "./support/puzzles.js";
import { SCREENS } from "./support/screens.js";
import { doubleTap } from "./support/taps.js";
import { button, expect, heading, openTab, test } from "./support/test.js";

const [first, second] = chapters[0].puzzles;
const glancingBlow = puzzleById("glancing-blow");

const listed = (page, { title }, state, stars) =>
  button(page, `${title}, ${state}, ${stars} of 3 stars`);

async function solve(page, puzzle) {
  for (const piece of puzzle.solution) await placePiece(page, puzzle, piece);
  await button(page, "Fire beam").tap();
  await expect(heading(page, "Solved")).toBeVisible();
  await expect(page.getByRole("img", { name: "3 of 3 stars" })).toBeVisible();
}

test("Acceptance check 10: Route puzzle", async ({ page }) => {
  await page.goto("?page=puzzles");
  await expect(listed(page, second, "locked", 0)).toBeDisabled();
  await listed(page, first, "open", 0).tap();

  await button(page, "Fire beam").tap();
  await expect(page.getByText("The target got 0%. It needs 5%.", { exact: true })).toBeVisible();
  await solve(page, first);

  await button(page, "Back").tap();
  await expect(listed(page, second, "open", 0)).toBeEnabled();
  await expect(page).toHaveURL(/page=puzzles$/);
  await page.reload();
  await expect(listed(page, first, "solved", 3)).toContainText("2 attempts");
});

test("Acceptance check 11: Prediction puzzle", async ({ page }) => {
  const { hidden } = predictionOf(glancingBlow);
  await openPuzzle(page, glancingBlow);
  await expect(button(page, "Reveal")).toBeDisabled();
  expect(await rayPaths(page)).toEqual([]);

  await tapBoard(page, glancingBlow.misconception.at(-1));
  await button(page, "Reveal").tap();
  await expect(heading(page, "Fail")).toBeVisible();
  expect((await rayPaths(page)).length).toBeGreaterThan(0);

  await expect(page.getByText(/^Your line leaves the true path/)).toBeVisible();

  await button(page, "Try again").tap();
  await expect(button(page, "Clear guess")).toBeEnabled();
  await dragOnBoard(page, hidden[0], hidden.at(-1));
  await button(page, "Reveal").tap();
  await expect(heading(page, "Pass")).toBeVisible();
  await expect(page.getByText(/^Mean deviation 0\.\d mm/)).toBeVisible();
  await expect(page.getByText(glancingBlow.lesson)).toBeVisible();
  await expect(page.getByRole("img", { name: "1 of 3 stars" })).toBeVisible();
});

test("a double tap on Reveal leaves the verdict standing", async ({ page }) => {
  await page.clock.install();
  await openPuzzle(page, glancingBlow);
  await tapBoard(page, glancingBlow.misconception.at(-1));
  await doubleTap(button(page, "Reveal"));
  await expect(heading(page, "Fail")).toBeVisible();
});

test("a double tap on Next puzzle does not fire the next board", async ({ page }) => {
  await page.clock.install();
  await openPuzzle(page, first);
  await solve(page, first);
  await doubleTap(button(page, "Next puzzle"));
  await expect(heading(page, second.title)).toBeVisible();
  await button(page, "Back").tap();
  await openTab(page, "Puzzles");
  await expect(listed(page, second, "open", 0)).not.toContainText("attempt");
});

test.describe("on a small phone with large text", () => {
  test.use(SCREENS.smallPhone);

  test("Reveal refits a zoomed board, and the verdict's buttons show whole", async ({ page }) => {
    await page.goto("?page=settings");
    await page.getByRole("radio", { name: "Large" }).check();
    await openPuzzle(page, glancingBlow);
    const { zoom } = await boardView(page);
    await tapBoard(page, glancingBlow.misconception.at(-1));
    await pinch(page, 2);
    expect((await boardView(page)).zoom).toBeGreaterThan(1.5 * zoom);
    await button(page, "Reveal").tap();
    for (const name of ["Open in Studio", "Try again"]) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect.poll(async () => (await boardView(page)).zoom).toBeLessThanOrEqual(zoom);
  });
});

for (const chapter of chapters) {
  const puzzle = chapter.puzzles.findLast(({ type }) => type === "route");
  test(`the last route of chapter ${chapter.number} is solved by touch`, async ({ page }) => {
    await openPuzzle(page, puzzle);
    await solve(page, puzzle);
  });
}

test("a piece dragged out of the toolkit is kept through a reload, and can be taken back", async ({
  page,
}) => {
  await openPuzzle(page, first);
  await touchDrag(page, await centreOf(tool(page, 0)), await pagePoint(page, [60, 100]));
  await expect(tool(page, 0)).toHaveAccessibleName("Mirror, 0 left");

  await page.reload();
  await tapBoard(page, [60, 100]);
  await button(page, "Take back").tap();
  await expect(tool(page, 0)).toHaveAccessibleName("Mirror, 1 left");
  await button(page, "Undo").tap();
  await expect(tool(page, 0)).toHaveAccessibleName("Mirror, 0 left");
});

test("a placed piece is named, and goes back when it is dragged onto the toolkit", async ({
  page,
}) => {
  await openPuzzle(page, puzzleById("fair-shares"));
  await tool(page, 1).tap();
  await expect(page.getByTestId("board")).toContainText("8% mirror");
  await touchDrag(page, await centreOf(handle(page, "move")), await centreOf(tool(page, 0)));
  await expect(tool(page, 1)).toHaveAccessibleName("8% mirror, 1 left");
});

test("a puzzle that was begun is up next, with its hints still open", async ({ page }) => {
  const [puzzle] = chapters[1].puzzles;
  await page.goto("?page=puzzles");
  await listed(page, puzzle, "open", 0).tap();
  await button(page, "Hint").tap();
  await button(page, "Another hint").tap();
  await button(page, "Another hint").tap();
  await button(page, "Back to the puzzle").tap();
  await button(page, "Back").tap();
  await button(page, "Continue").tap();
  await button(page, "Hint").tap();
  await expect(page.getByRole("dialog")).toContainText(puzzle.hints[2]);
});

test("a mouse drags one piece at a time out of the toolkit", async ({ page }) => {
  await openPuzzle(page, second);
  const { x, y } = await pagePoint(page, [60, 35]);
  await tool(page, 0).hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();
  await expect(tool(page, 0)).toHaveAccessibleName("Mirror, 2 left");
  await button(page, "Undo").click();
  await expect(tool(page, 0)).toHaveAccessibleName("Mirror, 3 left");
});

test("a piece dropped on a target is moved aside, with the reason", async ({ page }) => {
  const [{ x, y, radiusMm }] = first.targets;
  await openPuzzle(page, first);
  await placePiece(page, first, { ...first.solution[0], x, y, angleDeg: 0 });
  await expect(
    page.getByText("A piece can’t cover a target.", { exact: true }).first(),
  ).toBeVisible();
  await expect(page.getByRole("main").getByText(first.goal)).toBeVisible();
  const landed = (await boardView(page)).toWorld(await centreOf(handle(page, "move")));
  expect(Math.hypot(landed[0] - x, landed[1] - y)).toBeGreaterThan(radiusMm);
});

test("a solved puzzle opens in Studio, leads to the next, and is erased by a reset", async ({
  page,
}) => {
  await openPuzzle(page, first);
  await solve(page, first);
  await button(page, "Open in Studio").tap();
  await expect(page.getByText("Unsaved", { exact: true })).toBeVisible();
  await button(page, "Back").tap();
  await button(page, "Next puzzle").tap();
  await expect(heading(page, second.title)).toBeVisible();
  await button(page, "Back").tap();

  for (const [answer, state, stars] of [
    ["Keep progress", "solved", 3],
    ["Reset", "open", 0],
  ]) {
    await openTab(page, "Settings");
    await button(page, "Reset progress").tap();
    await button(page, answer).tap();
    await openTab(page, "Puzzles");
    await expect(listed(page, first, state, stars)).toBeVisible();
  }
});

test("a locked puzzle does not open by its address", async ({ page }) => {
  await page.goto(`?page=puzzles/${second.id}`);
  await expect(page.getByText("This puzzle is locked")).toBeVisible();
});

test.describe("by keyboard alone", () => {
  test.use(SCREENS.desktop);

  async function pressTimes(page, key, times) {
    for (let i = 0; i < times; i++) await page.keyboard.press(key);
  }

  async function arrowBy(page, dx, dy) {
    await pressTimes(page, dx > 0 ? "ArrowRight" : "ArrowLeft", Math.round(Math.abs(dx) / 5));
    await pressTimes(page, dy > 0 ? "ArrowUp" : "ArrowDown", Math.round(Math.abs(dy) / 5));
  }

  test("a route is solved", async ({ page }) => {
    const [{ x, y, angleDeg }] = first.solution;
    await openPuzzle(page, first);
    await tool(page, 0).press("Enter");
    const start = (await boardView(page)).toWorld(await centreOf(handle(page, "move")));
    await arrowBy(page, x - start[0], y - start[1]);
    await pressTimes(page, "Shift+R", -angleDeg / 7.5);
    await button(page, "Fire beam").press("Enter");
    await expect(heading(page, "Solved")).toBeVisible();
  });

  test("a prediction is drawn", async ({ page }) => {
    const [from, to] = predictionOf(glancingBlow).hidden;
    await openPuzzle(page, glancingBlow);
    await arrowBy(page, to[0] - from[0], to[1] - from[1]);
    await button(page, "Reveal").press("Enter");
    await expect(heading(page, "Pass")).toBeVisible();
  });
});

import { puzzles } from "../../../app/content/index.js";
import { solvedProgress } from "../../../dev/solvedProgress.js";
import { toolkitPieces } from "../../../modules/puzzles/index.js";
import { boardView, centreOf, handle, touchDrag, turnSelection } from "./board.js";

export const puzzleById = (id) => puzzles.find((puzzle) => puzzle.id === id);

/** Opens a puzzle as a player who has solved the one before it. */
export async function openPuzzle(page, puzzle) {
  const before = puzzles.slice(0, puzzles.indexOf(puzzle)).slice(-1);
  await page.goto("manifest.json");
  await page.evaluate((items) => void Object.assign(localStorage, items), solvedProgress(before));
  await page.goto(`./?page=puzzles/${puzzle.id}`);
  await boardView(page);
}

export const tool = (page, index) =>
  page.getByRole("group", { name: "Toolkit" }).getByRole("button").nth(index);

async function dragSelectionTo(page, { x, y }) {
  const { toPage } = await boardView(page);
  const [from, to] = [await centreOf(handle(page, "move")), toPage([x, y])];
  if (Math.hypot(to.x - from.x, to.y - from.y) > 1) await touchDrag(page, from, to);
}

/** Takes a piece from the toolkit, turns it and drags it into place, all by touch. */
export async function placePiece(page, puzzle, piece) {
  const index = toolkitPieces(puzzle).findIndex((copies) =>
    copies.some(({ id }) => id === piece.id),
  );
  await tool(page, index).tap();
  if (piece.angleDeg !== 0) await turnSelection(page, piece.angleDeg);
  await dragSelectionTo(page, piece);
}

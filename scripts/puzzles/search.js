// npm run puzzles:search -- [puzzle or chapter ids]
// Checks each route puzzle's `minPieces`: the search must find a win with that many pieces, and
// none with fewer though it tries several times as long.
import { chapters } from "../../app/content/puzzles/index.js";
import { seededRandom } from "../../modules/basics/index.js";
import { findWin } from "./findWin.js";

const SEED = 1;
const MOST_SHOTS = 200_000;
const LEAST_SHOTS_FOR_FEWER = 20_000;
const EFFORT_FOR_FEWER = 3;

const describe = (pieces) =>
  pieces
    .map(({ id, x, y, angleDeg }) => `${id} at ${[x, y, angleDeg].map((n) => n.toFixed(2))}°`)
    .join("; ");

function check(puzzle) {
  const { minPieces } = puzzle;
  const search = (mostPieces, mostShots) =>
    findWin(puzzle, { mostPieces, mostShots, random: seededRandom(SEED) });
  const enough = search(minPieces, MOST_SHOTS);
  if (!enough.pieces) return { failed: true, report: `found no win with ${minPieces}` };
  const effort = Math.max(LEAST_SHOTS_FOR_FEWER, EFFORT_FOR_FEWER * enough.shots);
  const fewer = enough.pieces.length < minPieces ? enough : search(minPieces - 1, effort);
  if (fewer.pieces) return { failed: true, report: `fewer pieces win: ${describe(fewer.pieces)}` };
  return {
    report: `won with ${minPieces} at shot ${enough.shots}, never with fewer in ${fewer.shots}`,
  };
}

const ids = process.argv.slice(2);
const known = chapters.flatMap((chapter) => [chapter, ...chapter.puzzles]).map(({ id }) => id);
const unknown = ids.filter((id) => !known.includes(id));
if (unknown.length > 0) {
  console.error(`There is no puzzle or chapter called ${unknown.join(" or ")}.`);
  process.exit(1);
}

for (const chapter of chapters) {
  for (const puzzle of chapter.puzzles) {
    const isWanted = ids.length === 0 || ids.includes(chapter.id) || ids.includes(puzzle.id);
    if (puzzle.type !== "route" || !isWanted) continue;
    const { failed, report } = check(puzzle);
    console.log(`${failed ? "FAIL" : "ok  "} ${chapter.id}/${puzzle.id}: ${report}`);
    if (failed) process.exitCode = 1;
  }
}

import { KEY_PREFIX } from "../app/store/persistence/keys.js";
import { recordAttempt } from "../modules/puzzles/index.js";

/** The storage of a player who has solved the given puzzles with one star each. */
export function solvedProgress(puzzles) {
  const at = new Date().toISOString();
  const records = puzzles.map(({ id }) => [
    id,
    recordAttempt(undefined, { puzzleId: id, solved: true, stars: 1, at }),
  ]);
  return { [`${KEY_PREFIX}progress`]: JSON.stringify(Object.fromEntries(records)) };
}

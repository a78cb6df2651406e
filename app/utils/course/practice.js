import { seededRandom } from "../../../modules/basics/index.js";

export const ROUND_LENGTH = 5;

/** The steps of one round of a unit's practice: its problems in turn, with numbers from the seed. */
export function practiceRound({ problems }, seed) {
  const random = seededRandom(seed);
  const first = random.pick([...problems.keys()]);
  return Array.from({ length: ROUND_LENGTH }, (_, i) =>
    problems[(first + i) % problems.length].make(random, i + 1),
  );
}

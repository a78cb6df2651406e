import { seededRandom } from "../../../modules/basics/index.js";
import { inSyllabus } from "./progress.js";

export const ROUND_LENGTH = 5;

/**
 * The steps of one round of a unit's practice: a syllabus's problems in turn, with numbers from the
 * seed. A unit that lies outside the syllabus, and was opened by its address, gives all of its problems.
 */
export function practiceRound(unit, seed, syllabus = "all") {
  const wanted = inSyllabus(unit.problems, syllabus);
  const problems = wanted.length > 0 ? wanted : unit.problems;
  const random = seededRandom(seed);
  const first = random.pick([...problems.keys()]);
  return Array.from({ length: ROUND_LENGTH }, (_, i) =>
    problems[(first + i) % problems.length].make(random, i + 1),
  );
}

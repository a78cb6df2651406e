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

/**
 * The round that an address asks for: the `kept` one if that fits, or else a new one. An address with
 * a seed gives everyone the same round, so its own syllabus counts, not the reader's.
 */
export function roundToPlay(address, ownSyllabus, kept) {
  const asked = Number.isFinite(Number(address.seed)) && Number(address.seed);
  const syllabus = address.syllabus ?? (asked ? "all" : ownSyllabus);
  if (kept?.syllabus === syllabus && (!asked || kept.seed === asked)) return kept;
  return { seed: asked || 1 + Math.floor(1e6 * Math.random()), syllabus, firstTries: [], index: 0 };
}

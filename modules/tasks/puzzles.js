// Puzzles as questions, by the rules of modules/puzzles.
import * as v from "valibot";

import { groupBy } from "../basics/index.js";
import { elementName, isSource, isTank } from "../kinds/index.js";
import { fireBeam, judgeGuess, piecesFrom, toolkitPieces } from "../puzzles/index.js";
import { PLACE } from "../quantities/index.js";
import { ID, list, NUMBER, OWN_TEXT, POSITIVE } from "../steps/index.js";
import { damagedAt, readPart } from "./parts.js";

export const ROUTE_LIMITS = { pieces: 4, targets: 4, spanMm: 800 };
const MOST_POSES = 40;
const MOST_CORNERS = 200;

const [COORDINATE] = PLACE.items;
const spans = (from, to) => to > from && to - from <= ROUTE_LIMITS.spanMm;

const ROUTE = v.strictObject({
  id: ID,
  kind: v.string(),
  prompt: OWN_TEXT,
  pieces: list(v.string(), 1, ROUTE_LIMITS.pieces),
  targets: list(
    v.strictObject({ x: COORDINATE, y: COORDINATE, radiusMm: POSITIVE }),
    1,
    ROUTE_LIMITS.targets,
  ),
  bounds: v.pipe(
    v.strictObject({ left: COORDINATE, right: COORDINATE, bottom: COORDINATE, top: COORDINATE }),
    v.check(({ left, right, bottom, top }) => spans(left, right) && spans(bottom, top)),
  ),
});

const POSE = v.strictObject({ id: ID, x: COORDINATE, y: COORDINATE, angleDeg: NUMBER });

/** By a question's kind: what an answer to it is, and whether one solves it. */
export const PUZZLE_RULES = {
  route: {
    schema: v.strictObject({ poses: list(POSE, 1, MOST_POSES) }),
    isSolved: (puzzle, { poses }) => fireBeam(puzzle, piecesFrom(puzzle, poses)).solved,
  },
  predict: {
    schema: v.strictObject({ guess: list(PLACE, 1, MOST_CORNERS) }),
    isSolved: (puzzle, { guess }) => judgeGuess(puzzle, guess).solved,
  },
};

export const puzzleQuestion = (puzzle) => ({
  id: puzzle.id,
  kind: puzzle.type,
  get prompt() {
    return puzzle.goal;
  },
  puzzle,
});

/** Its `pieces` leave the scheme for the toolkit, and where they stood is its solution. */
export function readRoute(data, { name, elements, annotations }) {
  const { id, prompt, pieces, targets, bounds } = readPart("route", ROUTE, data);
  const taken = elements.filter((it) => pieces.includes(it.id));
  const board = elements.filter((it) => !taken.includes(it)).map((it) => ({ ...it, locked: true }));
  if (taken.length < pieces.length || !board.some(isSource)) throw damagedAt("pieces");

  const alike = [...groupBy(taken, ({ kind, props }) => JSON.stringify([kind, props])).values()];
  const samples = alike.map(([first]) => ({ ...first, name: "", number: 1 }));
  const toolkit = samples.map((sample, i) => ({
    kind: sample.kind,
    props: sample.props,
    count: alike[i].length,
    label: elementName(sample, samples),
  }));
  const solution = toolkitPieces({ toolkit })
    .flat()
    .map((piece, i) => {
      const { x, y, angleDeg } = alike.flat()[i];
      return { ...piece, x, y, angleDeg };
    });
  return puzzleQuestion({
    ...{ id, board, annotations, toolkit, targets, bounds, solution },
    type: "route",
    title: name,
    goal: prompt,
    hints: [],
    closed: [],
    minPieces: solution.length,
    liquidIds: board.filter(isTank).map((it) => it.id),
  });
}

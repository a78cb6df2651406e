import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { puzzles } from "../../app/content/puzzles/index.js";
import {
  between,
  directionOf,
  distance,
  gapToRun,
  plus,
  seededRandom,
  times,
} from "../../modules/basics/index.js";
import { endOf, startOf } from "../../modules/engine/index.js";
import { worldOutlineOf } from "../../modules/kinds/index.js";
import {
  cornersOf,
  evenSamples,
  judgeGuess,
  lengthOf,
  predictionOf,
} from "../../modules/puzzles/index.js";

// 3 pt on a 360-point phone.
const SHAKE_MM = 1.5;
const TRIES = 30;

// prettier-ignore
const RIGHT = {
  "glancing-blow": { "the right direction, stopping early": [[119, 92]] },
  cornered: { "both mirrors, stopping early": [[145, 53], [62, 105]] },
  pentaprism: { "ending 20 mm past the glass": [[126, 117], [87, 156], [87, 70]] },
  "tilted-slab": { "ending 53 mm past the glass": [[88, 135]] },
  "one-of-two": { "a shift that is half as large again": [[89, 110], [89, 151], [130, 151]] },
  "curved-light": { "the curve as one corner": [[85, 86], [145, 55]] },
};

// prettier-ignore
const WRONG = {
  pentaprism: { "the mirrors in the wrong order": [[87, 156], [126, 117], [87, 90], [87, 1]] },
  cassegrain: { "through the solid primary": [[65, 116], [62, 10]] },
  "one-of-two": { "the blocked ray, then right": [[76, 146], [159, 146]] },
  "tilted-slab": { "back on its old line": [[71, 178]] },
  "drowned-prism": { "straight on": [[74, 1]], "refracted toward the normal": [[60, 0]] },
  "air-prism": { "straight on": [[160, 85]] },
  "any-ray": { "parallel to the axis": [[160, 51]], "straight on": [[122, 0]] },
  "half-disc": { "along the flat face": [[160, 110]] },
  "glancing-blow": { "through the mirror": [[160, 40]] },
  cornered: { "back the way it came": [[145, 53], [100, 25], [20, 75]] },
  "diverging-ray": { "straight on": [[160, 105]] },
  "toward-the-focus": { "back the way it came": [[0, 180]], "through the mirror": [[130, 75]] },
  "curved-light": { "toward the lower index": [[85, 94], [145, 125]] },
};

/** Every order of up to `most` of the items, with none twice running. */
const ordersOf = (items, most) =>
  most === 0
    ? [[]]
    : [
        [],
        ...items.flatMap((item) =>
          ordersOf(items, most - 1)
            .filter(([next]) => next !== item)
            .map((rest) => [item, ...rest]),
        ),
      ];

for (const puzzle of puzzles.filter(({ type }) => type === "predict")) {
  describe(puzzle.id, () => {
    const { rays, shown, hidden } = predictionOf(puzzle);
    const turns = cornersOf(hidden, 0.1);
    const random = seededRandom(1);
    const shake = (point) => point.map((value) => value + random.between(-SHAKE_MM, SHAKE_MM));

    function withLastLeg(lengthMm) {
      const [from, to] = turns.slice(-2);
      return [...turns.slice(0, -1), between(from, to, lengthMm / distance(from, to))];
    }

    function assertSolved(expected, guess) {
      const { solved, deviationMm } = judgeGuess(puzzle, guess);
      assert.equal(solved, expected, `${JSON.stringify(guess)} is ${deviationMm} mm off`);
    }

    test("the true path earns three stars, however short its last leg", () => {
      assert.ok(judgeGuess(puzzle, hidden).deviationMm < 1e-6);
      for (const mm of [10, 20, 40]) assert.equal(judgeGuess(puzzle, withLastLeg(mm)).stars, 3);
    });

    test("a shaky finger passes, drawing from the source or tapping, to the end or not", () => {
      for (const path of [turns, withLastLeg(50)]) {
        const whole = [...shown, ...path];
        const stroke = evenSamples(whole, Math.round(lengthOf(whole) / 4));
        for (let i = 0; i < TRIES; i++) {
          assertSolved(true, stroke.map(shake));
          assertSolved(true, path.map(shake));
        }
      }
    });

    for (const [name, guess] of Object.entries(RIGHT[puzzle.id] ?? {})) {
      test(`${name} passes`, () => assertSolved(true, guess));
    }

    const wrong = { "the common misconception": puzzle.misconception, ...WRONG[puzzle.id] };
    for (const [name, guess] of Object.entries(wrong)) {
      test(`${name} fails`, () => assertSolved(false, guess));
    }

    test("every other branch and colour of the light fails", () => {
      const ends = [...rays.parent.keys()].filter((i) => !rays.parent.includes(i));
      for (const end of ends) {
        const branch = [endOf(rays, end)];
        for (let i = end; i >= 0; i = rays.parent[i]) branch.unshift(startOf(rays, i));
        const isTrue = hidden.every((point) => gapToRun(point, branch) < 0.01);
        if (!isTrue) assertSolved(false, branch);
      }
    });

    test("every way by the wrong mirrors, or by the right ones in the wrong order, fails", () => {
      const mirrors = puzzle.board.filter(({ kind }) => kind === "mirror").flatMap(worldOutlineOf);
      const mirrorsMet = (line) =>
        cornersOf(line, 6)
          .slice(1, -1)
          .map((corner) => mirrors.findIndex((run) => gapToRun(corner, run) < 0.1))
          .filter((index) => index >= 0)
          .join();
      const isMetAlready = (run) => shown.some((point) => gapToRun(point, run) < 0.1);
      const orders = ordersOf(mirrors, 3).filter(([first]) => !first || !isMetAlready(first));
      for (const order of orders) {
        for (let headingDeg = 0; headingDeg < 360; headingDeg += 3) {
          const corners = order.map((run) => evenSamples(run, 9)[Math.floor(random.between(0, 9))]);
          const way = [hidden[0], ...corners];
          way.push(plus(way.at(-1), times(directionOf(headingDeg), 60)));
          const isRight = [
            mirrorsMet(way),
            order.map((run) => mirrors.indexOf(run)).join(),
          ].includes(mirrorsMet(hidden));
          const isSlip = corners.some((corner, i) => distance(corner, way[i]) < 6);
          if (!isRight && !isSlip) assertSolved(false, way);
        }
      }
    });

    test("no line fails, and so does a scribble that covers the true path", () => {
      const { left, right, bottom, top } = puzzle.bounds;
      const zigzag = Array.from({ length: 31 }, (_, i) => [
        i % 2 === 0 ? left : right,
        bottom + ((top - bottom) * i) / 30,
      ]);
      assertSolved(false, []);
      assertSolved(false, zigzag);
      assertSolved(false, [...evenSamples(hidden, 30).slice(0, 20), ...zigzag]);
    });
  });
}

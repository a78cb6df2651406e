// Every figure that a hint or a lesson gives, against the solved board or a formula.
import assert from "node:assert/strict";
import { test } from "node:test";

import { puzzles } from "../../app/content/puzzles/index.js";
import {
  cosDeg,
  distance,
  headingDeg,
  legsOf,
  originOf,
  RADIANS_PER_DEGREE,
  sinDeg,
  turnDeg,
} from "../../modules/basics/index.js";
import { endsOf, trace } from "../../modules/engine/index.js";
import { isFilter } from "../../modules/kinds/index.js";
import { indexAt } from "../../modules/materials/index.js";
import { fireBeam, predictionOf, REQUIRED_SHARE } from "../../modules/puzzles/index.js";

const asinDeg = (sine) => Math.asin(sine) / RADIANS_PER_DEGREE;
const criticalDeg = (inside, outside = 1) => asinDeg(outside / inside);
const malus = (stepDeg) => cosDeg(stepDeg) ** 2;
const indexOf = ({ props }, nm = 550) => indexAt(props, nm);
const angleBetween = (...legs) => Math.abs(turnDeg(...legs.map((leg) => headingDeg(...leg))));
const incidenceFor = (turn) => (180 - turn) / 2;

// The two polarizations, by their definition.
const AXES = { inPlane: 0, across: 90 };

/** The legs of a source's ray, which takes the brighter way at every split. */
function brightestLegs(rays, ray) {
  const childrenOf = (parent) => [...rays.parent.keys()].filter((i) => rays.parent[i] === parent);
  const legs = [];
  for (let i = childrenOf(-1)[ray]; i !== undefined;) {
    legs.push(endsOf(rays, i));
    [i] = childrenOf(i).sort((a, b) => rays.share[b] - rays.share[a]);
  }
  return legs;
}

function solved(puzzle) {
  const { board, solution = [] } = puzzle;
  const { rays, shares } = fireBeam(puzzle, solution);
  const legs = brightestLegs(rays, 0);
  const turns = legsOf(legs).map((pair) => angleBetween(...pair));
  return {
    ...puzzle,
    puzzle,
    rays,
    shares,
    legs,
    turns,
    piece: solution[0],
    filters: board.filter(isFilter),
  };
}

/** How far a body rotates the polarization of light that crosses it lengthwise, from 0° to 180°. */
function rotationBy({ kind, props }, nm) {
  const lamp = {
    id: "lamp",
    kind: "source",
    x: -100,
    props: { wavelengthsNm: [nm], polarization: "linear" },
  };
  const { segments } = trace([lamp, { id: "body", kind, props }]);
  return segments.find(({ x2, intensity }) => x2 > 100 && intensity > 0.5).polAngleDeg;
}

const MEASURED = {
  "first-light": ({ turns: [turn] }) => ({ turn, incidence: incidenceFor(turn) }),
  "glancing-blow": ({ turns: [turn] }) => ({ turn, incidence: incidenceFor(turn) }),
  "whispering-gallery": ({ turns }) => ({ tilt: turns[0] - 90 }),
  "there-and-back": ({ legs }) => ({ offset: distance(...legs[2]) / 2 }),
  "ice-fishing": ({ turns }) => ({ incidence: turns[0] }),
  mirage: ({ turns }) => ({ incidence: turns[0] }),
  "no-silver": ({ turns, piece }) => ({
    incidence: incidenceFor(turns[1]),
    critical: criticalDeg(indexOf(piece)),
  }),
  "half-disc": ({ turns, board }) => ({
    incidence: incidenceFor(turns[1]),
    critical: criticalDeg(indexOf(board[1])),
  }),
  "drowned-prism": ({ turns, board: [, water, prism] }) => ({
    inAir: criticalDeg(indexOf(prism)),
    inWater: criticalDeg(indexOf(prism), indexOf(water)),
    incidence: prism.props.apexDeg / 2,
    turn: turns[1],
  }),
  "mirrors-of-air"({ turns, board }) {
    const critical = criticalDeg(indexOf(board[1]));
    return { turn: turns[0], critical, most: 180 - 2 * critical };
  },
  "the-long-way": ({ rays, legs }) => ({ apart: angleBetween(legs[2], brightestLegs(rays, 1)[2]) }),
  "one-raindrop"({ piece }) {
    const n = indexOf(piece);
    const incidence = asinDeg(Math.sqrt((4 - n * n) / 3));
    return { bow: 4 * asinDeg(sinDeg(incidence) / n) - 2 * incidence };
  },
  "brightest-exit"({ board }) {
    const [first, middle, reflectance] = board.slice(1).map(({ props }) => props.reflectance);
    const left = 1 - first;
    return {
      first,
      left,
      reflectance,
      second: left * middle,
      third: left * (1 - middle) * reflectance,
    };
  },
  "fair-shares"({ shares, filters }) {
    const { transmittance } = filters[0].props;
    return {
      needed: REQUIRED_SHARE / transmittance,
      each: shares[0] / transmittance,
      faint: shares[2],
      rest: 1 - shares[2],
    };
  },
  "echo-ladder": ({ shares: [first, second, third, fourth] }) => ({ first, second, third, fourth }),
  "the-third-filter": ({ shares, piece }) => ({ share: shares[0], step: piece.props.axisDeg }),
  "small-steps": ({ solution }) => ({ step: solution[1].props.axisDeg, loss: 1 - malus(45 / 2) }),
  "out-of-order"({ filters }) {
    const axes = filters.map(({ props }) => props.axisDeg);
    const [large, small, , , even] = legsOf(axes).map(([from, to]) => Math.abs(to - from));
    return {
      large,
      small,
      even,
      across: malus(large) ** 2 * malus(small),
      upward: malus(even) ** 2,
    };
  },
  "brewsters-pane": ({ piece }) => ({
    ...AXES,
    incidence: Math.atan(indexOf(piece)) / RADIANS_PER_DEGREE,
  }),
  "no-glare": ({ piece }) => ({ axis: piece.props.axisDeg, across: rotationBy(piece, 532) }),
  "one-of-two": ({ puzzle, board }) => ({
    ...AXES,
    shift: predictionOf(puzzle).hidden[1][0] - board[0].x,
  }),
  "twice-through": ({ piece: { props } }) => ({ axis: props.axisDeg, rotation: 2 * props.axisDeg }),
  pentaprism: ({ board, legs }) => ({
    between: 180 - Math.abs(turnDeg(board[2].angleDeg, board[3].angleDeg)),
    turn: angleBetween(legs[0], legs.at(-1)),
  }),
  cassegrain({ board: [star, primary, secondary, screen], legs }) {
    const slope = Math.tan((angleBetween(legs[0], legs.at(-1)) * RADIANS_PER_DEGREE) / 2);
    // A ray at the height h leaves the equivalent parabola with tan ½θ = h/2f.
    return { focal: (primary.x - star.x) / (2 * slope), length: secondary.y - screen.y };
  },
  "disc-reader": () => AXES,
  sundogs: ({ piece }) => ({ apex: 60, deviation: 2 * asinDeg(indexOf(piece) * sinDeg(30)) - 60 }),
  "same-size": ({ board, piece }) => ({ u: board[0].y - piece.y }),
  "beside-the-lamp": ({ board, piece }) => ({ u: board[0].y - piece.y }),
  "further-away"({ board: [lamp], piece }) {
    const u = piece.x - lamp.x;
    return { u, height: piece.y - lamp.y, v: 1 / (1 / u - 1 / piece.props.idealFocalMm) };
  },
  "move-the-image"({ board: [lamp, lens], targets, piece }) {
    const [u, reach] = [lamp, targets[0]].map((it) => distance(originOf(it), originOf(lens)));
    const shift = reach - 1 / (1 / lens.props.idealFocalMm - 1 / u);
    return { shift, thickness: shift / (1 - 1 / indexOf(piece)) };
  },
  "too-close": ({
    piece: {
      props: { idealFocalMm: f },
    },
  }) => ({ f, least: 4 * f, together: f / 2 }),
  "sugar-tubes": ({ board }) => ({
    most: rotationBy(board[5], 420),
    best: rotationBy(board[8], 420),
  }),
  "quartz-colours"({ piece: { kind, props } }) {
    const slice = { kind, props: { ...props, thicknessMm: 1 } };
    return {
      ...AXES,
      unit: 1,
      thickness: props.thicknessMm,
      red: rotationBy(slice, 640),
      blue: rotationBy(slice, 450),
    };
  },
  "soap-film"({ piece: { props } }) {
    const cosRefracted = (3 * 532) / (2 * props.filmIndex * props.filmNm);
    return { dark: asinDeg(props.filmIndex * Math.sqrt(1 - cosRefracted ** 2)) };
  },
};

for (const puzzle of puzzles.filter(({ figures }) => Object.keys(figures).length > 0)) {
  test(`the figures of ${puzzle.id} are right to their last digit`, () => {
    const bench = solved(puzzle);
    // A figure named `angle` is what the ruler shows for the solution's first piece.
    const measured = { angle: bench.piece?.angleDeg, ...MEASURED[puzzle.id]?.(bench) };
    for (const [name, { amount, unit }] of Object.entries(puzzle.figures)) {
      const scale = unit === "share" ? 100 : 1;
      const written = String(Number((amount * scale).toPrecision(6)));
      const decimals = written.split(".")[1]?.length ?? 0;
      assert.deepEqual([name, (measured[name] * scale).toFixed(decimals)], [name, written]);
    }
  });
}

test("the obvious place fails where a hint says that it does", () => {
  const tries = {
    "soap-film": { x: 50, y: 50, angleDeg: -45 },
    "through-the-haze": { x: 140, y: 160, angleDeg: 45 },
  };
  for (const [id, pose] of Object.entries(tries)) {
    const puzzle = puzzles.find((it) => it.id === id);
    assert.equal(fireBeam(puzzle, [{ ...puzzle.solution[0], ...pose }]).solved, false, id);
  }
});

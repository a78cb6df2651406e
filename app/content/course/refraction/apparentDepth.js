import { nameAt } from "../marks.js";
import { ALL_SYLLABI, along, eyeLookingAt, fanningFrom, wall } from "../parts.js";
import {
  APPARENT_DEPTH,
  coinAt,
  depthRulers,
  INDEX,
  indexOf,
  layer,
  normalAt,
  poolBench,
  REAL_DEPTH,
  withRays,
} from "./bench.js";

const cup = (isFull) => ({
  upright: true,
  elements: [
    coinAt([-10, -66]),
    ...(isFull ? [layer("pool", INDEX.water, { widthMm: 100, depthMm: 70 })] : []),
    wall("near", { x: 50, y: -33, lengthMm: 74 }),
    wall("far", { x: -50, y: -33, lengthMm: 74 }),
    wall("base", { y: -70, angleDeg: 90, lengthMm: 100 }),
    eyeLookingAt("eye", [95, 40], [40, 0]),
  ],
});
const IN_THE_CUP = {
  bounds: [[-70, -90], [125, 65]], // prettier-ignore
  marks: [nameAt([-29, -60], "coin")],
};
const SEES_COIN = ["sees", "eye"];

const WIDE_POOL = layer("pool", INDEX.water, { widthMm: 800, depthMm: 300 });
const NAMES = [nameAt([-92, 9], "air"), nameAt([-92, -11], "water")];

const COIN = [-10, -60];
/** Where each ray meets the surface, and its heading in the water. */
const LEAVING = { left: [[-47.5, 0], 122], right: [[44, 0], 48] }; // prettier-ignore
const coinShiningAt = (place, ends, normals) =>
  withRays([coinAt(place, { ...fanningFrom(place, ...ends), rayCount: 2 }), WIDE_POOL], normals);
const twoRays = (normals) => coinShiningAt(COIN, [LEAVING.left[0], LEAVING.right[0]], normals);

const SIDES = Object.entries({ left: -1, right: 1 });
const ASIDE_MM = 32;
const CROSSING = [0, ["/", -ASIDE_MM, ["tan", ["refraction", "coin", { through: [ASIDE_MM, 0] }]]]];
const TO_BOTH_EYES = coinShiningAt(
  [0, -80],
  SIDES.map(([, side]) => [side * ASIDE_MM, 0]),
  false,
);

export default {
  id: "apparent-depth",
  syllabi: ALL_SYLLABI,
  cover: twoRays(true),
  everyStep: { light: "sight", reveal: { light: "sight" } },
  steps: [
    {
      ...IN_THE_CUP,
      id: "cup",
      kind: "choose",
      phase: "predict",
      scheme: cup(false),
      reveal: {
        light: "sight",
        scheme: cup(true),
        controls: [{ of: "pool", set: "enabled", label: "water" }],
      },
      right: "appears",
      options: [
        { id: "hidden", holds: ["not", SEES_COIN] },
        { id: "appears", holds: ["and", SEES_COIN, ["<", APPARENT_DEPTH, REAL_DEPTH]] },
        { id: "inPlace", holds: ["near", APPARENT_DEPTH, REAL_DEPTH, 1] },
      ],
    },
    {
      id: "two-rays",
      kind: "draw",
      phase: "predict",
      bounds: [[-110, -85], [110, 60]], // prettier-ignore
      scheme: twoRays(false),
      light: "off",
      marks: [...NAMES, ...Object.values(LEAVING).map(([place]) => normalAt(place))],
      reveal: { scheme: twoRays(true), marks: NAMES },
      parts: Object.entries(LEAVING).map(([id, [through, headingDeg]]) => ({
        id,
        kind: "ray",
        of: "coin",
        through,
        given: 1,
        within: 10,
        mistakes: [{ id: "towards", points: [along(through, (headingDeg + 90) / 2, 40)] }],
      })),
    },
    {
      id: "extend",
      kind: "draw",
      phase: "observe",
      bounds: [[-105, -95], [105, 62]], // prettier-ignore
      scheme: TO_BOTH_EYES,
      light: "on",
      marks: [...NAMES, nameAt([32, -82], "coin"), nameAt([0, 42], "toEyes")],
      reveal: {},
      parts: [
        ...SIDES.map(([id, side]) => ({
          id,
          kind: "extension",
          of: "coin",
          through: [side * ASIDE_MM, 0],
          given: 2,
          mistakes: [{ id: "toCoin", points: [[0, -80]] }],
        })),
        {
          id: "image",
          kind: "point",
          at: CROSSING,
          mistakes: [{ id: "atCoin", points: [[0, -80]] }],
        },
      ],
    },
    {
      ...IN_THE_CUP,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: cup(true),
      right: "leaving",
      options: [
        { id: "sight" },
        { id: "entering" },
        { id: "leaving", holds: ["sees", "eye", { element: "pool" }] },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      bounds: [[-100, -118], [100, 46]], // prettier-ignore
      scheme: poolBench({ depthMm: 60, poolMm: 120 }),
      marks: depthRulers(32),
      controls: [{ of: "coin", set: "distance", range: [40, 80], step: 5, label: "realDepth" }],
      figures: { n: indexOf("pool") },
      rows: 3,
      columns: [
        { value: REAL_DEPTH, label: "real" },
        { value: APPARENT_DEPTH, label: "apparent" },
        {
          value: ["/", REAL_DEPTH, APPARENT_DEPTH],
          label: "depthRatio",
          isAsked: true,
          within: 0.035,
          mistakes: [{ id: "inverted", value: ["/", APPARENT_DEPTH, REAL_DEPTH] }],
        },
      ],
    },
    {
      id: "pool",
      kind: "number",
      bounds: [[-1400, -2250], [1400, 560]], // prettier-ignore
      scheme: poolBench({ depthMm: 1995 }),
      marks: depthRulers(480).slice(1),
      reveal: { light: "sight", marks: depthRulers(480) },
      figures: { n: indexOf("pool"), real: REAL_DEPTH, apparent: APPARENT_DEPTH },
      value: REAL_DEPTH,
      mistakes: [
        { id: "divided", value: ["/", APPARENT_DEPTH, indexOf("pool")] },
        { id: "same", value: APPARENT_DEPTH },
      ],
    },
  ],
};

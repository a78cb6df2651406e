import { sinDeg } from "../../../../modules/basics/index.js";
import { nameAt } from "../marks.js";
import { aimedAt, amountBetween, preset, prism } from "../parts.js";
import { ENTRY, indexOf, normalAt } from "../refraction/bench.js";
import {
  BLOCK_BOUNDS,
  blockBench,
  cardBench,
  cardStep,
  CRITICAL,
  DISPERSIVE_PRISM,
  FIBRE_BOUNDS,
  FIBRE_NAMES,
  fibreBench,
  FILTER_BOUNDS,
  filterBench,
  filterNames,
  glowing,
  INSIDE_I,
  LOOKS_BLACK,
  NM,
  receives,
  sees,
} from "./bench.js";

const N = indexOf("block");
const FIGURES = { c: CRITICAL, sinC: ["sin", CRITICAL] };
const IN_BLOCK = { bounds: BLOCK_BOUNDS, figures: { ...FIGURES, n: N, i: INSIDE_I } };
const FROM_SURFACE = { id: "fromSurface", value: ["-", 90, CRITICAL] };

const PRIMARIES = ["red", "green", "blue"];
const ORDERS_OF_THREE = [[0, 2, 1], [2, 0, 1], [1, 2, 0]]; // prettier-ignore

// prettier-ignore
const FILTER_PAIRS = [
  ["yellow", "cyan"], ["cyan", "magenta"], ["magenta", "yellow"], ["cyan", "red"],
  ["cyan", "yellow"], ["magenta", "cyan"], ["yellow", "magenta"], ["magenta", "green"],
];

export default {
  "critical-angle": (random) => ({
    ...IN_BLOCK,
    kind: "number",
    scheme: blockBench({ incidenceDeg: 55, index: amountBetween(random, 1.48, 2.4, 0.02) }),
    light: "off",
    value: CRITICAL,
    label: "critical",
    mistakes: [FROM_SURFACE],
  }),

  "in-or-out": (random) => ({
    ...IN_BLOCK,
    kind: "draw",
    scheme: blockBench({
      incidenceDeg: random.pick([24, 27, 30, 48, 52, 56]),
      index: amountBetween(random, 1.45, 1.75, 0.05),
    }),
    light: "off",
    marks: [normalAt(ENTRY)],
    reveal: { marks: [] },
    parts: [{ id: "onward", kind: "ray", of: "ray", given: 2, legs: 1, within: 10 }],
  }),

  "two-filters": (random) => {
    const tints = random.pick(FILTER_PAIRS);
    return {
      kind: "choose",
      scheme: filterBench(...tints),
      bounds: FILTER_BOUNDS,
      light: "off",
      marks: filterNames(...tints),
      options: [
        ...PRIMARIES.map((id) => ({ id, holds: receives("screen", NM[id]) })),
        { id: "none", holds: ["not", receives("screen")] },
      ],
    };
  },

  "index-from-critical": (random) => {
    const criticalDeg = amountBetween(random, 25, 42, 1);
    return {
      ...IN_BLOCK,
      kind: "number",
      // Just short of the critical angle a refracted ray is still drawn, but it would not read 90°.
      scheme: blockBench({
        incidenceDeg: criticalDeg - 0.01,
        index: 1 / sinDeg(criticalDeg),
        normals: false,
      }),
      marks: [normalAt(ENTRY)],
      value: N,
      label: "index",
      mistakes: [
        { id: "sine", value: FIGURES.sinC },
        { id: "angles", value: ["/", 90, CRITICAL] },
      ],
    };
  },

  "fibre-cladding": (random) => {
    const [core, cladding] = ["core", "cladding"].map(indexOf);
    return {
      kind: "number",
      scheme: fibreBench({
        entryDeg: 30,
        core: amountBetween(random, 1.54, 1.64, 0.01),
        cladding: amountBetween(random, 1.36, 1.44, 0.01),
      }),
      bounds: FIBRE_BOUNDS,
      marks: FIBRE_NAMES,
      showsReadings: false,
      figures: { ...FIGURES, core, cladding },
      value: CRITICAL,
      label: "critical",
      mistakes: [{ id: "inAir", value: ["asin", ["/", 1, core]] }, FROM_SURFACE],
    };
  },

  "card-in-light": (random) => {
    const surface = random.pick(["yellow", "cyan", "magenta"]);
    const light = random.pick(PRIMARIES);
    const { bounds, marks } = cardStep(surface);
    return {
      kind: "choose",
      scheme: cardBench(surface, light),
      bounds,
      light: "off",
      marks: [...marks, nameAt([-85, -20], light)],
      options: [
        ...PRIMARIES.map((id) => ({ id, holds: sees(id) })),
        { id: "black", holds: LOOKS_BLACK },
      ],
    };
  },

  "order-of-colours": (random) => {
    const shortestNm = amountBetween(random, 410, 470, 10);
    const wavelengthsNm = random.pick(ORDERS_OF_THREE).map((rank) => shortestNm + 100 * rank);
    const deviations = wavelengthsNm.map((wavelengthNm) => ["deviation", "ray", { wavelengthNm }]);
    const ids = ["first", "second", "third"];
    return {
      kind: "choose",
      scheme: glowing(
        preset("white-light", "ray", { ...aimedAt([-15, 0], 21, 45), wavelengthsNm }),
        prism("prism", DISPERSIVE_PRISM),
      ),
      bounds: [[-90, -70], [130, 40]], // prettier-ignore
      light: "off",
      figures: {
        ...Object.fromEntries(ids.map((id, i) => [id, ["nm", wavelengthsNm[i]]])),
        shortest: ["nm", shortestNm],
      },
      options: ids.map((id, i) => ({
        id,
        holds: ["near", deviations[i], ["max", ...deviations], 0.001],
      })),
    };
  },
};

export const taughtIn = {
  "critical-angle": ["critical-angle", "in-or-out", "index-from-critical"],
  "fibres-and-mirages": ["fibre-cladding"],
  "spectrum-and-rainbow": ["order-of-colours"],
  "filters-and-sky": ["two-filters", "card-in-light"],
};

import { sinDeg } from "../../../../modules/basics/index.js";
import { amountBetween } from "../parts.js";
import { ENTRY, indexOf, normalAt } from "../refraction/bench.js";
import {
  BLOCK_BOUNDS,
  blockBench,
  CRITICAL,
  FIBRE_BOUNDS,
  FIBRE_NAMES,
  fibreBench,
  FILTER_BOUNDS,
  filterBench,
  filterNames,
  INSIDE_I,
  NM,
  receives,
} from "./bench.js";

const N = indexOf("block");
const FIGURES = { c: CRITICAL, sinC: ["sin", CRITICAL] };
const IN_BLOCK = { bounds: BLOCK_BOUNDS, figures: { ...FIGURES, n: N, i: INSIDE_I } };
const FROM_SURFACE = { id: "fromSurface", value: ["-", 90, CRITICAL] };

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
        ...["red", "green", "blue"].map((id) => ({ id, holds: receives("screen", NM[id]) })),
        { id: "none", holds: ["not", receives("screen")] },
      ],
    };
  },

  "index-from-critical": (random) => {
    const criticalDeg = amountBetween(random, 25, 42, 1);
    return {
      ...IN_BLOCK,
      kind: "number",
      // Just short of the critical angle, where a refracted ray is still drawn.
      scheme: blockBench({ incidenceDeg: criticalDeg - 0.01, index: 1 / sinDeg(criticalDeg) }),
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
};

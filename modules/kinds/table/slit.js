import { amount, lowerLimit, upperLimit } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { sheet } from "../geometry/shapes.js";
import { diffracts, FEWEST_GRATING_OPENINGS, slitCurves } from "../geometry/slits.js";
import { ELEMENT_LIMITS } from "../limits.js";
import { ROLE } from "../roles.js";
import { hasNoPath, PATH_FIELDS, PATH_MODE, pathRule } from "./path.js";

const FINE = { unit: "fineMm", min: 0.00001, span: [0.01, 60], step: 0.01 };

function rule({ widthMm, count, pitchMm, path }) {
  if (path) return pathRule({ path });
  if (count < 2 || widthMm <= pitchMm) return null;
  return broken("pitchMm", "slitsOverlap", {
    width: lowerLimit(widthMm, "fineMm"),
    separation: upperLimit(pitchMm, "fineMm"),
  });
}

const spanMm = ({ count, widthMm, pitchMm }) => (count - 1) * pitchMm + widthMm;

// A grating is ruled to the edge of its plate, however many lines it is said to have.
const fitsPlate = (props) =>
  props.count === 0 || diffracts(props) || spanMm(props) < props.lengthMm;

function editRule(props, before) {
  const vanishes = slitCurves(props).length === 0 && slitCurves(before).length > 0;
  if (rule(props) || fitsPlate(props) || !(fitsPlate(before) || vanishes)) return null;
  return broken("lengthMm", "slitsOverrun", {
    count: props.count,
    span: amount(spanMm(props), "mm"),
    length: amount(props.lengthMm, "mm"),
  });
}

function diffractingVariety({ count }) {
  if (count >= FEWEST_GRATING_OPENINGS) return variety("grating");
  return count > 2 ? variety("slits", { count }) : variety(count > 1 ? "doubleSlit" : "singleSlit");
}

export const slit = defineKind("slit", {
  fields: {
    widthMm: field.length("slitWidth", 5, { ...FINE, usedWhen: hasNoPath }),
    count: field.count("slitCount", 1, {
      min: 0,
      max: 1_000_000,
      span: [0, 40],
      usedWhen: hasNoPath,
    }),
    pitchMm: field.length("slitSeparation", (props) => 2 * props.widthMm, {
      ...FINE,
      inverseUnit: "lines/mm",
      optional: true,
      max: 2 * ELEMENT_LIMITS.distanceMm,
      usedWhen: (props) => props.count > 1 && hasNoPath(props),
    }),
    lengthMm: field.length("length", 40, { optional: true, usedWhen: hasNoPath }),
    ...PATH_FIELDS,
  },
  rule,
  editRule,
  shape: (props) => sheet(slitCurves(props)),
  traits: { hasOpenings: true, isOpaque: true },
  essentials: ({ count }) =>
    count >= FEWEST_GRATING_OPENINGS
      ? ["linesPerMm", "x", "angle"]
      : ["slitWidth", "slitSeparation", "slitCount", "x"],
  pickMode(props) {
    if (props.path) return "path";
    if (props.count === 0) return "wall";
    return diffracts(props) ? "diffracting" : "aperture";
  },
  modes: {
    aperture: {
      role: ROLE.APERTURE,
      variety: ({ count }) => variety(count === 1 ? "iris" : "mask"),
    },
    diffracting: {
      role: ROLE.DIFFRACTOR,
      traits: { isDiffractor: true, hasOrders: true },
      variety: diffractingVariety,
      sample: { widthMm: 0.01 },
    },
    wall: {
      role: ROLE.WALL,
      variety: () => variety("wall"),
      essentials: () => ["length", "x", "y", "angle"],
      sample: { count: 0 },
    },
    path: { ...PATH_MODE, role: ROLE.WALL },
  },
});

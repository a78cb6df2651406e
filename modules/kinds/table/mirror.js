import { phrase, upperLimit } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { arc, curvatureOf } from "../geometry/curves.js";
import { widestConicMm } from "../geometry/lenses.js";
import { sheet } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";
import { hasNoPath, PATH_FIELDS, PATH_MODE, pathRule } from "./path.js";

const isCurved = (props) => props.curvatureMm !== null && hasNoPath(props);

const isIdeal = (props) => props.ideal && isCurved(props);

const isReal = (props) => !isIdeal(props) && hasNoPath(props);

const widestMm = (props) =>
  isIdeal(props) ? Infinity : widestConicMm(props.curvatureMm, props.conic);

/** One curve, or one on each side of a hole. */
function shape(props) {
  const { lengthMm, curvatureMm, conic, holeMm } = props;
  const edge = Math.min(lengthMm, widestMm(props)) / 2;
  const curvature = isIdeal(props) ? 0 : curvatureOf(curvatureMm);
  const piece = (fromV, toV) => arc("sheet", 0, curvature, conic, fromV, toV);
  if (holeMm === 0) return sheet([piece(-edge, edge)]);
  return sheet(holeMm / 2 < edge ? [piece(-edge, -holeMm / 2), piece(holeMm / 2, edge)] : []);
}

function rule(props) {
  if (props.path) return pathRule(props);
  if (props.holeMm >= props.lengthMm) return broken("holeMm", "holeTooLarge");
  if (props.lengthMm <= widestMm(props)) return null;
  return broken("lengthMm", "mirrorTooLong", { limit: upperLimit(widestMm(props), "mm") });
}

function varietyId({ reflectance, curvatureMm, conic }) {
  if (reflectance < 1) return "beamSplitter";
  if (curvatureMm === null) return "plane";
  return { 0: "spherical", "-1": "parabolic" }[conic] ?? (conic < -1 ? "hyperbolic" : "elliptical");
}

export const mirror = defineKind("mirror", {
  fields: {
    lengthMm: field.length("length", 40, { usedWhen: hasNoPath }),
    curvatureMm: field.radius("radius", null, { usedWhen: hasNoPath }),
    ideal: field.toggle("idealMirror", false, { optional: true, usedWhen: isCurved }),
    conic: field.conic("conic", {
      optional: true,
      usedWhen: (props) => isCurved(props) && !props.ideal,
    }),
    holeMm: field.length("hole", 0, {
      optional: true,
      min: 0,
      span: [0, 100],
      usedWhen: hasNoPath,
    }),
    reflectance: field.fraction("reflectance", 1, { optional: true }),
    opaqueBack: field.toggle("opaqueBack", false, { optional: true }),
    roughness: field.fraction("roughness", 0, { optional: true, usedWhen: isReal }),
    reflectBandNm: field.band("reflectedBand", null, {
      optional: true,
      nullLabel: phrase("kinds:nulls.all"),
    }),
    invertBand: field.toggle("invertBand", false, {
      optional: true,
      usedWhen: (props) => props.reflectBandNm !== null,
    }),
    dichroic: field.toggle("dichroic", false, {
      optional: true,
      usedWhen: (props) => props.reflectBandNm !== null,
    }),
    linesPerMm: field.number("gratingLines", 0, {
      optional: true,
      unit: "lines/mm",
      min: 0,
      max: 100_000,
      span: [0, 1500],
      step: 10,
      usedWhen: (props) => isReal(props) && props.roughness === 0,
    }),
    ...PATH_FIELDS,
  },
  rule,
  role: ROLE.MIRROR,
  shape,
  traits: { isMirror: true, isOpaque: true },
  variety: (props) => variety(varietyId(props)),
  essentials: () => ["focalLength", "x", "model", "angle"],
  flip: (element) =>
    isCurved(element.props) || element.props.opaqueBack ? halfTurn(element) : null,
  pickMode(props) {
    if (props.path) return "path";
    if (isIdeal(props)) return "ideal";
    if (props.roughness > 0) return "rough";
    if (props.linesPerMm > 0) return "grating";
    return isCurved(props) ? "curved" : "flat";
  },
  modes: {
    flat: {
      essentials: ({ reflectance }) => ["angle", reflectance < 1 ? "reflectance" : "x", "length"],
    },
    curved: {
      traits: { isCurvedMirror: true, hasOpticalAxis: true },
      sample: { curvatureMm: -100 },
    },
    ideal: {
      traits: { isCurvedMirror: true, hasOpticalAxis: true, isIdealOptic: true },
      variety: ({ curvatureMm }) => variety(curvatureMm < 0 ? "concave" : "convex"),
      sample: { curvatureMm: -100, ideal: true },
    },
    rough: {
      variety: ({ roughness }) => variety(roughness === 1 ? "mattCard" : "rough"),
      essentials: () => ["roughness", "surfaceColour", "angle"],
      sample: { roughness: 0.3 },
    },
    grating: {
      traits: { hasOrders: true },
      variety: () => variety("reflectionGrating"),
      essentials: () => ["gratingLines", "angle"],
      sample: { linesPerMm: 500 },
    },
    path: PATH_MODE,
  },
});

import { upperLimit } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { arc, curvatureOf } from "../geometry/curves.js";
import { sheet } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";

const isCurved = (props) => props.curvatureMm !== null;

/** A circle or an ellipse turns back on itself at this width. */
const widestMm = ({ curvatureMm, conic }) =>
  curvatureMm && conic > -1 ? (2 * Math.abs(curvatureMm)) / Math.sqrt(1 + conic) : Infinity;

/** One curve, or one on each side of a hole. */
function shape(props) {
  const { lengthMm, curvatureMm, conic, holeMm } = props;
  const edge = Math.min(lengthMm, widestMm(props)) / 2;
  const piece = (fromV, toV) => arc("sheet", 0, curvatureOf(curvatureMm), conic, fromV, toV);
  if (holeMm === 0) return sheet([piece(-edge, edge)]);
  return sheet(holeMm / 2 < edge ? [piece(-edge, -holeMm / 2), piece(holeMm / 2, edge)] : []);
}

function rule(props) {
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
    lengthMm: field.length("length", 40),
    curvatureMm: field.radius("radius", null),
    conic: field.number("conic", 0, {
      optional: true,
      min: -1000,
      max: 1000,
      span: [-5, 2],
      step: 0.05,
      usedWhen: isCurved,
    }),
    holeMm: field.length("hole", 0, { optional: true, min: 0, span: [0, 100] }),
    reflectance: field.fraction("reflectance", 1, { optional: true }),
    opaqueBack: field.toggle("opaqueBack", false, { optional: true }),
  },
  rule,
  role: ROLE.MIRROR,
  shape,
  traits: { isMirror: true, isOpaque: true, limitsBeam: true },
  variety: (props) => variety(varietyId(props)),
  essentials: () => ["focalLength", "x", "angle", "length"],
  flip: (element) =>
    isCurved(element.props) || element.props.opaqueBack ? halfTurn(element) : null,
  pickMode: (props) => (isCurved(props) ? "curved" : "flat"),
  modes: {
    flat: {
      essentials: ({ reflectance }) => ["angle", reflectance < 1 ? "reflectance" : "x", "length"],
    },
    curved: {
      traits: { isCurvedMirror: true, hasOpticalAxis: true },
      sample: { curvatureMm: -100 },
    },
  },
});

import { distance, originOf } from "../basics/index.js";
import { findContact, surveyFaces } from "../editing/index.js";
import { diffracts, FEWEST_GRATING_OPENINGS, JOINT_MM } from "../engine/index.js";
import { KINDS } from "../scheme/index.js";
import { focalLengthOf } from "./focalLength.js";

function lensVariety(props) {
  if (props.idealFocalMm !== null) return "Ideal";
  const bulges = [Math.sign(props.r1Mm), -Math.sign(props.r2Mm)];
  const named = { 2: "Biconvex", 1: "Plano-convex", "-1": "Plano-concave", "-2": "Biconcave" };
  if (bulges.every((bulge) => bulge === 0)) return "Flat plate";
  return (
    named[bulges[0] + bulges[1]] ?? `${focalLengthOf(props) > 0 ? "Positive" : "Negative"} meniscus`
  );
}

function mirrorVariety({ reflectance, curvatureMm, conic }) {
  if (reflectance < 1) return "Beam splitter";
  if (curvatureMm === null) return "Plane";
  return { 0: "Spherical", "-1": "Parabolic" }[conic] ?? (conic < -1 ? "Hyperbolic" : "Elliptical");
}

function slitVariety(props) {
  if (props.count === 0) return "Wall";
  if (!diffracts(props)) return props.count === 1 ? "Iris" : "Mask";
  if (props.count >= FEWEST_GRATING_OPENINGS) return "Grating";
  return { 1: "Single slit", 2: "Double slit" }[props.count] ?? `${props.count} slits`;
}

function filterVariety({ mode, dichroic }) {
  if (mode !== "band") return KINDS.filter.fields.mode.choices[mode];
  return dichroic ? "Dichroic" : "Colour filter";
}

const VARIETIES = {
  source: ({ spreadDeg, beamWidthMm }) =>
    spreadDeg > 0 ? "Lamp" : beamWidthMm > 0 ? "Beam" : "Single ray",
  lens: lensVariety,
  mirror: mirrorVariety,
  slit: slitVariety,
  filter: filterVariety,
  medium: ({ fluorescent, shape }) =>
    fluorescent ? "Dye cell" : KINDS.medium.fields.shape.choices[shape],
};

/** What sort of its kind an element is, such as "Biconvex", or null for a kind without sorts. */
export const varietyOf = ({ kind, props }) => VARIETIES[kind]?.(props) ?? null;

/** Whether a lens shares a face with another of the `elements`. */
export function isCemented(element, elements) {
  const mayTouch = (other) =>
    other !== element &&
    other.kind === "lens" &&
    distance(originOf(other), originOf(element)) <
      other.props.thicknessMm + element.props.thicknessMm;
  const neighbours = element.kind === "lens" ? elements.filter(mayTouch) : [];
  return neighbours.some((other) => findContact(element, surveyFaces([other]), JOINT_MM)?.isJoint);
}

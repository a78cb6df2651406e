import { amount, phrase, upperLimit } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { focalLengthOf } from "../focalLength.js";
import { sampleCurve } from "../geometry/curves.js";
import { glassLensShape, lensFacesOf, widestLensMm } from "../geometry/lenses.js";
import { flatSheet } from "../geometry/shapes.js";
import { ELEMENT_LIMITS } from "../limits.js";
import { ROLE } from "../roles.js";
import { substanceFields, substanceRule } from "./substance.js";

const isGlass = (props) => props.idealFocalMm === null;

/** Whether a lens's faces are more than two spheres of its own width. */
export const hasShapedFaces = ({ conic1, conic2, asphere1, asphere2, width1Mm, width2Mm }) =>
  conic1 !== 0 || conic2 !== 0 || (asphere1 ?? asphere2 ?? width1Mm ?? width2Mm) !== null;

const SHAPING = { optional: true, usedWhen: (props) => isGlass(props) && hasShapedFaces(props) };
const clearWidth = (id) =>
  field.length(id, null, { ...SHAPING, nullLabel: phrase("kinds:nulls.wholeFace") });

/** How wide a lens really is, which is less than `widthMm` where its faces meet. */
export const lensWidthMm = (props) =>
  isGlass(props)
    ? 2 * Math.max(...glassLensShape(props).curves.map(({ to }) => to[1]))
    : props.widthMm;

function widthRule(props) {
  const widest = widestLensMm(props);
  if (!isGlass(props) || props.widthMm <= widest) return null;
  const { conic } = lensFacesOf(props).find((face) => face.widestLensMm === widest);
  if (conic !== 0) return broken("widthMm", "faceTooWide", { limit: upperLimit(widest, "mm") });
  return broken("widthMm", "lensTooWide", {
    width: amount(props.widthMm, "mm"),
    radius: amount(widest / 2, "mm"),
    limit: upperLimit(widest, "mm"),
  });
}

/** High powers of the height soon run off the board. */
function asphereRule(props) {
  if (!isGlass(props) || (props.asphere1 ?? props.asphere2) === null) return null;
  const faces = glassLensShape(props).curves.filter(({ role }) => role === "face");
  const wild = faces.findIndex((face) =>
    sampleCurve(face).some(([u]) => !(Math.abs(u) <= ELEMENT_LIMITS.distanceMm)),
  );
  return wild < 0 ? null : broken(`asphere${wild + 1}`, "asphereTooDeep");
}

const rule = (props) => substanceRule(props) ?? widthRule(props) ?? asphereRule(props);

function editRule(props, before) {
  const width = lensWidthMm(props);
  const facesMeet = width < Math.min(props.widthMm, widestLensMm(props));
  if (props.widthMm === before.widthMm || !facesMeet) return null;
  return broken("widthMm", widthRule(props) ? "lensFarTooWide" : "facesMeet", {
    limit: upperLimit(width, "mm"),
  });
}

const BY_BULGES = { 2: "biconvex", 1: "planoConvex", "-1": "planoConcave", "-2": "biconcave" };

function glassVariety(props) {
  if (lensFacesOf(props).some((face) => face.asphere || face.conic * face.curvature !== 0))
    return variety("aspheric");
  if (props.r1Mm === null && props.r2Mm === null) return variety("flatPlate");
  const meniscus = focalLengthOf(props) > 0 ? "positiveMeniscus" : "negativeMeniscus";
  return variety(BY_BULGES[Math.sign(props.r1Mm) - Math.sign(props.r2Mm)] ?? meniscus);
}

export const lens = defineKind("lens", {
  fields: {
    widthMm: field.length("width", 40),
    thicknessMm: field.length("thickness", 6, { span: [0.5, 50], usedWhen: isGlass }),
    r1Mm: field.radius("frontRadius", 100, { usedWhen: isGlass }),
    r2Mm: field.radius("backRadius", -100, { usedWhen: isGlass }),
    ...substanceFields({ usedWhen: isGlass }),
    coated: field.toggle("coated", false, { optional: true, usedWhen: isGlass }),
    idealFocalMm: field.radius("idealFocalLength", null, {
      optional: true,
      minMagnitude: 0.1,
      nullLabel: phrase("kinds:nulls.realGlass"),
    }),
    conic1: field.conic("frontConic", SHAPING),
    asphere1: field.asphere("frontAsphere", SHAPING),
    width1Mm: clearWidth("frontWidth"),
    conic2: field.conic("backConic", SHAPING),
    asphere2: field.asphere("backAsphere", SHAPING),
    width2Mm: clearWidth("backWidth"),
  },
  rule,
  editRule,
  traits: { isLens: true, hasOpticalAxis: true },
  essentials: () => ["focalLength", "x", "model", "lensPower"],
  pickMode: (props) => (isGlass(props) ? "glass" : "ideal"),
  modes: {
    glass: {
      role: ROLE.BODY,
      shape: glassLensShape,
      traits: { isGlassLens: true },
      variety: glassVariety,
      flip: halfTurn,
    },
    ideal: {
      role: ROLE.IDEAL_LENS,
      shape: ({ widthMm }) => flatSheet(widthMm),
      traits: { isIdealOptic: true },
      variety: ({ idealFocalMm }) => variety(idealFocalMm > 0 ? "converging" : "diverging"),
      sample: { idealFocalMm: 100 },
    },
  },
});

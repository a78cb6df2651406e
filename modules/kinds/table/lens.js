import { amount, phrase, upperLimit } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { focalLengthOf } from "../focalLength.js";
import { arc, curvatureOf, line, sag } from "../geometry/curves.js";
import { body, flatSheet } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";

const isGlass = (props) => props.idealFocalMm === null;

/** Twice the radius of the more strongly curved face. */
export const widestLensMm = ({ r1Mm, r2Mm }) =>
  2 * Math.min(Math.abs(r1Mm || Infinity), Math.abs(r2Mm || Infinity));

/** The height at which two circles meet whose vertices are `thickness` apart. */
function knifeEdgeHeight(front, back, thickness) {
  const chordSquared =
    (thickness * (back * thickness + 2)) / (front * back * thickness + front - back);
  return Math.sqrt(chordSquared - ((front * chordSquared) / 2) ** 2);
}

/** The front face from +v to −v, a rim, the back face and a rim. A knife edge has no rims. */
function glassShape(props) {
  const { widthMm, thicknessMm, r1Mm, r2Mm } = props;
  const front = curvatureOf(r1Mm);
  const back = curvatureOf(r2Mm);
  const rimHeight = Math.min(widthMm, widestLensMm(props)) / 2;
  const rimThickness = thicknessMm + sag(back, 0, rimHeight) - sag(front, 0, rimHeight);
  const height = rimThickness >= 0 ? rimHeight : knifeEdgeHeight(front, back, thicknessMm);
  const frontFace = arc("face", -thicknessMm / 2, front, 0, height, -height);
  const backFace = arc("face", thicknessMm / 2, back, 0, -height, height);
  if (rimThickness <= 0) return body([frontFace, backFace]);
  return body([
    frontFace,
    line("rim", frontFace.to, backFace.from),
    backFace,
    line("rim", backFace.to, frontFace.from),
  ]);
}

/** How wide a lens really is, which is less than `widthMm` where its faces meet. */
export const lensWidthMm = (props) =>
  isGlass(props) ? 2 * glassShape(props).curves[0].from[1] : props.widthMm;

function rule(props) {
  const widest = widestLensMm(props);
  if (!isGlass(props) || props.widthMm <= widest) return null;
  return broken("widthMm", "lensTooWide", {
    width: amount(props.widthMm, "mm"),
    radius: amount(widest / 2, "mm"),
    limit: upperLimit(widest, "mm"),
  });
}

function editRule(props, before) {
  const width = lensWidthMm(props);
  const facesMeet = width < Math.min(props.widthMm, widestLensMm(props));
  if (props.widthMm === before.widthMm || !facesMeet) return null;
  return broken("widthMm", rule(props) ? "lensFarTooWide" : "facesMeet", {
    limit: upperLimit(width, "mm"),
  });
}

const BY_BULGES = { 2: "biconvex", 1: "planoConvex", "-1": "planoConcave", "-2": "biconcave" };

function glassVariety(props) {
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
    glass: { ...field.glass(), usedWhen: isGlass },
    coated: field.toggle("coated", false, { optional: true, usedWhen: isGlass }),
    idealFocalMm: field.radius("idealFocalLength", null, {
      optional: true,
      minMagnitude: 0.1,
      nullLabel: phrase("kinds:nulls.realGlass"),
    }),
  },
  rule,
  editRule,
  traits: { isLens: true, hasOpticalAxis: true, limitsBeam: true },
  essentials: () => ["focalLength", "lensPower", "x", "width"],
  pickMode: (props) => (isGlass(props) ? "glass" : "ideal"),
  modes: {
    glass: {
      role: ROLE.BODY,
      shape: glassShape,
      traits: { isGlassLens: true },
      variety: glassVariety,
      flip: halfTurn,
    },
    ideal: {
      role: ROLE.IDEAL_LENS,
      shape: ({ widthMm }) => flatSheet(widthMm),
      variety: () => variety("ideal"),
      sample: { idealFocalMm: 100 },
    },
  },
});

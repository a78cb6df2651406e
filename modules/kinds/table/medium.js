import { clamp } from "../../basics/index.js";
import { indexAt, LINE_NM } from "../../materials/index.js";
import { phrase } from "../../text/index.js";
import { broken, defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { mirroredBlock } from "../flips.js";
import { ROLE } from "../roles.js";
import { BLOCK_FIELDS, blockRule, blockShape } from "./block.js";
import { substanceFields, substanceRule } from "./substance.js";

const isFluorescent = (props) => props.fluorescent;

function essentials({ fluorescent, scatterPerMm, rotationDegPerMm, shape }) {
  if (fluorescent) return ["dye", "absorption", "emission"];
  const size = { box: "thickness", polygon: "vertices" }[shape] ?? "width";
  if (scatterPerMm > 0) return ["scattering", size];
  if (rotationDegPerMm !== 0) return ["opticalActivity", size];
  if (shape === "disc") return ["material", "refractiveIndex", size];
  return ["angle", "material", "refractiveIndex", size];
}

// No edit can take an index below 1, but a file can, and its rays must stay finite.
const LEAST_INDEX = 0.5;

/** n = n₀ + slope·g − fall·g², where the `grade` g is v, or the radius in a disc. */
export const gradedIndex = ({ indexSlopePerMm, indexFallPerMm2 }, baseIndex, grade) =>
  Math.max(LEAST_INDEX, baseIndex + (indexSlopePerMm - indexFallPerMm2 * grade) * grade);

/** dn/dg, where `gradedIndex` gives this `index`. */
export const gradedSlope = (props, index, grade) =>
  index > LEAST_INDEX ? props.indexSlopePerMm - 2 * props.indexFallPerMm2 * grade : 0;

/** The least and the greatest grade within a medium. */
export function gradeRangeOf({ shape, widthMm, vertices }) {
  if (shape !== "polygon") return [shape === "disc" ? 0 : -widthMm / 2, widthMm / 2];
  const heights = vertices.map(([, v]) => v);
  return [Math.min(...heights), Math.max(...heights)];
}

function leastIndexOf(props) {
  const ends = gradeRangeOf(props);
  const turning = clamp(props.indexSlopePerMm / (2 * props.indexFallPerMm2) || 0, ...ends);
  const baseIndex = indexAt(props, LINE_NM.d);
  return Math.min(...[...ends, turning].map((grade) => gradedIndex(props, baseIndex, grade)));
}

const hasGradient = (props) => props.indexSlopePerMm !== 0 || props.indexFallPerMm2 !== 0;

function editRule(props, before) {
  if (!hasGradient(props) || substanceRule(props)) return null;
  const falls = leastIndexOf(props) < Math.min(1, leastIndexOf(before)) - 1e-9;
  return falls ? broken("indexSlopePerMm", "indexBelowOne") : null;
}

function plainVariety({ fluorescent, scatterPerMm, rotationDegPerMm, shape }) {
  if (fluorescent) return variety("dyeCell");
  if (scatterPerMm > 0) return variety("haze");
  return rotationDegPerMm === 0 ? BLOCK_FIELDS.shape.choices[shape] : variety("opticallyActive");
}

const GRADIENT = { optional: true, min: -1000, max: 1000, span: [-0.01, 0.01], step: 0.0001 };

export const medium = defineKind("medium", {
  fields: {
    ...BLOCK_FIELDS,
    arcsDeg: field.arcs({ usedWhen: BLOCK_FIELDS.vertices.usedWhen }),
    ...substanceFields(),
    coated: field.toggle("coated", false, { optional: true }),
    absorptionPerMm: field.number("absorption", 0, {
      unit: "/mm",
      min: 0,
      max: 10_000,
      span: [0, 0.5],
      step: 0.005,
    }),
    absorbBandNm: field.band("absorptionBand", null, {
      optional: true,
      nullLabel: phrase("kinds:nulls.all"),
    }),
    fluorescent: field.toggle("fluorescent", false),
    emissionNm: field.wavelength("emission", 520, { usedWhen: isFluorescent }),
    quantumYield: field.fraction("quantumYield", 0.9, { optional: true, usedWhen: isFluorescent }),
    scatterPerMm: field.number("scattering", 0, {
      optional: true,
      unit: "/mm",
      min: 0,
      max: 10,
      span: [0, 0.05],
      step: 0.0005,
    }),
    indexSlopePerMm: field.number("indexSlope", 0, { ...GRADIENT, unit: "/mm" }),
    indexFallPerMm2: field.number("indexFall", 0, { ...GRADIENT, unit: "/mm²" }),
    rotationDegPerMm: field.rotation({ span: [-2, 2], step: 0.01 }),
  },
  rule: (props) => substanceRule(props) ?? blockRule(props),
  editRule,
  role: ROLE.BODY,
  shape: blockShape,
  traits: { isBlock: true, isTank: true },
  essentials,
  flip: mirroredBlock,
  pickMode: (props) => (hasGradient(props) ? "graded" : "plain"),
  modes: {
    plain: { variety: plainVariety },
    graded: {
      traits: { isGraded: true },
      variety: () => variety("gradedIndex"),
      essentials: ({ indexFallPerMm2 }) => [
        indexFallPerMm2 === 0 ? "indexSlope" : "indexFall",
        "angle",
        "y",
      ],
      sample: { indexSlopePerMm: 0.005 },
    },
  },
});

import { phrase } from "../../text/index.js";
import { defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { mirroredBlock } from "../flips.js";
import { ROLE } from "../roles.js";
import { BLOCK_FIELDS, blockRule, blockShape } from "./block.js";

const isFluorescent = (props) => props.fluorescent;

function essentials({ fluorescent, shape }) {
  if (fluorescent) return ["dye", "absorption", "emission"];
  if (shape === "disc") return ["material", "refractiveIndex", "width"];
  return ["angle", "material", "refractiveIndex", shape === "box" ? "thickness" : "vertices"];
}

export const medium = defineKind("medium", {
  fields: {
    ...BLOCK_FIELDS,
    glass: field.glass(),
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
  },
  rule: blockRule,
  role: ROLE.BODY,
  shape: blockShape,
  traits: { isBlock: true, isTank: true },
  essentials,
  flip: mirroredBlock,
  variety: ({ fluorescent, shape }) =>
    fluorescent ? variety("dyeCell") : BLOCK_FIELDS.shape.choices[shape],
});

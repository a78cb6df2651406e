import { defineKind } from "../defineKind.js";
import * as field from "../fields/types.js";
import { mirroredBlock } from "../flips.js";
import { ROLE } from "../roles.js";
import { BLOCK_FIELDS, blockRule, blockShape } from "./block.js";

function flip(element) {
  const { props } = mirroredBlock(element) ?? element;
  return { props: { ...props, axisDeg: 0 - props.axisDeg } };
}

export const crystal = defineKind("crystal", {
  fields: {
    ordinaryN: field.refractiveIndex("ordinaryIndex", 1.6584),
    extraordinaryN: field.refractiveIndex("extraordinaryIndex", 1.4864),
    axisDeg: field.angle("opticAxis", 45, {
      span: [0, 180],
      usedWhen: (props) => !props.axisOutOfPlane,
    }),
    axisOutOfPlane: field.toggle("axisOutOfPlane", false, { optional: true }),
    ...BLOCK_FIELDS,
    rotationDegPerMm: field.rotation({
      span: [-30, 30],
      step: 0.1,
      usedWhen: (props) => !props.axisOutOfPlane,
    }),
  },
  rule: blockRule,
  role: ROLE.BODY,
  shape: blockShape,
  traits: { isBlock: true, isBirefringent: true },
  essentials: () => ["opticAxis", "crystal", "angle", "thickness"],
  flip,
});

import { cosDeg, sinDeg } from "../../basics/index.js";
import { defineKind } from "../defineKind.js";
import * as field from "../fields/types.js";
import { halfTurn } from "../flips.js";
import { polygon } from "../geometry/shapes.js";
import { ROLE } from "../roles.js";
import { substanceFields, substanceRule } from "./substance.js";

/** From the apex: the −u leg, the base, the +u leg. */
function shape({ apexDeg, sideMm }) {
  const halfBase = sideMm * sinDeg(apexDeg / 2);
  const height = sideMm * cosDeg(apexDeg / 2);
  return polygon([
    [0, (2 * height) / 3],
    [-halfBase, -height / 3],
    [halfBase, -height / 3],
  ]);
}

export const prism = defineKind("prism", {
  fields: {
    apexDeg: field.angle("apexAngle", 60, { min: 0.1, max: 179, span: [1, 150] }),
    sideMm: field.length("side", 40),
    ...substanceFields(),
    coated: field.toggle("coated", false, { optional: true }),
  },
  rule: substanceRule,
  role: ROLE.BODY,
  shape,
  traits: { isBlock: true, isPrism: true },
  essentials: () => ["angle", "apexAngle", "material", "refractiveIndex"],
  flip: halfTurn,
});

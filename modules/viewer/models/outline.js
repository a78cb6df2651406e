import { outlineOf, shapeOf } from "../../kinds/index.js";
import { TINTS } from "../palette.js";
import { boxAround } from "../plan/extent.js";
import { around, wall } from "./forms.js";
import { buildBlock, edgeOf } from "./glass.js";
import { edgeClamp } from "./holders.js";

const PLAIN = { tint: TINTS.smoke, body: 0.13, opacity: 0.2 };
// One face stands for both sides.
const SHEET = { ...PLAIN, body: 0.25, opacity: 0.36 };

/** A mode that has no model of its own stands up from its outline. */
export function buildFromOutline(kit, element) {
  if (shapeOf(element).isBody) return buildBlock(kit, element, PLAIN);
  const runs = outlineOf(element);
  const [bottom, top] = around(kit.halfHeight);
  for (const run of runs) {
    const returning = [...run].reverse();
    const at = (points, z) => points.map((point) => [...point, z]);
    if (top > 0) kit.glass(wall(run, bottom, top), SHEET);
    kit.edge([...at(run, top), ...at(returning, bottom), [...run[0], top]], edgeOf(PLAIN.tint));
  }
  return edgeClamp(kit, [0, 0], boxAround(runs.flat()).size[1] / 2, kit.halfHeight);
}

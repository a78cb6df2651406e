import { createScheme } from "../../modules/scheme/index.js";
import { planScene } from "../../modules/viewer/plan/index.js";
import { assemble } from "../../modules/viewer/render/assemble.js";
import { createMaterials } from "../../modules/viewer/render/materials.js";

/** Everything that the 3D page works out before it needs a GPU. */
export function sceneOf(parts, notation) {
  const plan = planScene(createScheme(parts), notation);
  return { plan, ...assemble(plan, createMaterials()) };
}

/** The [x, y, z] of every vertex in one layer of a group, or another of their attributes. */
export function verticesOf(group, layer, attribute = "position") {
  const { count, array } = group.getObjectByName(layer).geometry.attributes[attribute];
  return Array.from({ length: count }, (_, i) => [...array.subarray(3 * i, 3 * i + 3)]);
}

export const partsOf = (...elements) => sceneOf({ elements }).elements;

/** The vertices of a layer that are bright in one channel of red, green and blue. */
export function brightVertices(group, layer, channel, least) {
  const shades = verticesOf(group, layer, "shade");
  return verticesOf(group, layer).filter((_, i) => shades[i][channel] > least);
}

import { Camera, PlaneGeometry } from "three";

import { FINISHES, TINTS } from "../palette.js";
import { alwaysDrawn, createPainter } from "./painter.js";
import { bakeShadows } from "./shadows.js";

/**
 * Draws a speck with each material. The GPU then compiles its shaders while the scheme is being
 * traced and built, and not after.
 */
export function warmUp(renderer, materials) {
  const speck = new PlaneGeometry(0, 0);
  const origin = { x: 0, y: 0, angleDeg: 0 };
  const row = Array(2).fill({ point: [0, 0, 0], color: TINTS.white });
  const paint = createPainter();
  paint.solid(speck, FINISHES.steel, origin);
  paint.glass(speck, { tint: TINTS.white, body: 0, opacity: 0 }, origin);
  paint.thread(row, 0);
  paint.glow(row, {});
  paint.haze([row, row]);

  const group = paint.toGroup(materials).add(alwaysDrawn(speck, materials.bench));
  renderer.render(group, new Camera());
  bakeShadows(renderer, materials, group).dispose();
  renderer.getContext().flush();
  for (const { geometry } of group.children) geometry.dispose();
}

import { extentOf } from "./extent.js";
import { beamsOf, visibleRays } from "./rays.js";
import { chooseSizes } from "./sizes.js";
import { findCones } from "./symmetry.js";

/** What there is to show of a scheme. The board is the plane z = 0, and z points up. */
export function planScene(scheme) {
  const elements = scheme.elements.filter((element) => element.enabled);
  const labels = scheme.annotations
    .filter(({ kind, text }) => kind === "label" && text.trim() !== "")
    .map(({ points, text }) => ({ point: [...points[0], 0], text }));
  const rays = visibleRays(elements, scheme.overlays.brightness);
  const beams = beamsOf(rays);
  const box = extentOf(elements, labels, beams);
  const plan = { elements, labels, rays, beams, box, cones: findCones(elements, rays) };
  return { ...plan, sizes: chooseSizes(plan) };
}

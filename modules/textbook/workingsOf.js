import { diffractionWorkings } from "./diffraction.js";
import { imageWorkings } from "./images.js";
import { surfaceWorkings } from "./surfaces.js";

/**
 * Every Working for a trace of whole elements. Single surfaces are worked only where there is
 * nothing else to work, or if the scheme `showsNormals`.
 * @returns {import("./working.js").Working[]}
 */
export function workingsOf(rays, { signConvention, showsNormals = false } = {}) {
  const workings = [...diffractionWorkings(rays), ...imageWorkings(rays, signConvention)];
  return showsNormals || workings.length === 0 ? [...workings, ...surfaceWorkings(rays)] : workings;
}

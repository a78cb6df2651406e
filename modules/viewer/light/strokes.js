import { sumOf, toLocal, toWorld } from "../../basics/index.js";
import { wavelengthRgb } from "../../drawing/index.js";
import { dimmed, fromBytes } from "../palette.js";
import { along, reachOf } from "../plan/extent.js";

const FADE_STEPS = 6;

const colors = new Map();

export function colorOf(nm) {
  if (!colors.has(nm)) colors.set(nm, fromBytes(wavelengthRgb(nm)));
  return colors.get(nm);
}

export const shareOf = (rays) => sumOf(rays, (ray) => ray.share);

/** How bright a linear level of light looks. */
export const apparent = (level) => Math.min(1, level) ** 0.42;

/** The `point` a part `t` of the way along a ray, and the part of its brightness `left` there. */
export function stationOf(ray, box, t) {
  const { length, fadesFrom } = reachOf(ray, box);
  const faded = t * length > fadesFrom ? (t * length - fadesFrom) / (length - fadesFrom) : 0;
  return { point: along(ray, t * length), left: apparent(ray.kept ** t) * (1 - faded ** 2) };
}

export const evenSteps = (count) => Array.from({ length: count + 1 }, (_, i) => i / count);

/** Where along a ray its brightness must be sampled: closely at first, if it is soon absorbed. */
export function stepsOf({ escapes, kept }) {
  if (!escapes && kept > 0.7) return [0, 1];
  return evenSteps(FADE_STEPS).map((t) => (kept < 0.01 ? t ** 3 : t));
}

/** A point of the board, turned out of it about a source's axis. */
export function turned(source, point, angle) {
  const [u, v] = toLocal(source, point);
  return [...toWorld(source, [u, v * Math.cos(angle)]), v * Math.sin(angle)];
}

/** A ray as stations of `{point, color}`, turned by `angle` about its source's axis. */
export const strokeOf = (ray, box, strength, angle = 0) =>
  stepsOf(ray).map((t) => {
    const { point, left } = stationOf(ray, box, t);
    return {
      point: turned(ray.source, point, angle),
      color: dimmed(colorOf(ray.nm), left * strength),
    };
  });

/** Rows of stations across rays that run side by side. */
export const sheetBetween = (rays, box, colorAt, steps) =>
  steps.map((t) =>
    rays.map((ray) => {
      const { point, left } = stationOf(ray, box, t);
      return { point: [...point, 0], color: dimmed(colorAt(ray), left) };
    }),
  );

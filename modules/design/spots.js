import { sumOf } from "../basics/index.js";
import { landingsOf } from "./bundles.js";

const RAYS = 384;

/** A spot is symmetrical about the board, so its centroid has only a v. */
export const centroidOf = (points) => sumOf(points, (point) => point[0]) / points.length;

export function rmsRadiusOf(points) {
  const centroid = centroidOf(points);
  const squares = sumOf(points, (point) => (point[0] - centroid) ** 2 + point[1] ** 2);
  return Math.sqrt(squares / points.length);
}

/** For each part of a TestedLens's field, and each of its colours, where the rays land. */
export const landingsBy = ({ field, parts, heightAt, wavelengthsNm }, count = RAYS) =>
  parts.map((part) => {
    const pupil = field.pupilAt(heightAt(part));
    return wavelengthsNm.map((nm) => landingsOf(pupil, field.path.tunedTo(nm), count));
  });

export const inAllColours = (byColour) => [].concat(...byColour);

/** One RMS radius for such landings, in which each part of the field counts equally. */
export const overallRadiusOf = (landings) =>
  Math.sqrt(sumOf(landings, (spot) => rmsRadiusOf(inAllColours(spot)) ** 2) / landings.length);

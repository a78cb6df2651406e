// The light that a prescription asks for: one bundle from each field point through the stop.
import { atanDeg, RADIANS_PER_DEGREE, toWorld } from "../basics/index.js";
import { firstOrderOf } from "./firstOrder.js";
import { createSequence } from "./sequence.js";
import { indexOf } from "./surfaces.js";

/**
 * A ray's `place` in a bundle is its distance from the first vertex, in millimetres across the beam,
 * or for a near object its heading in degrees.
 * @typedef {object} Bundle
 * @property {number} field  An angle in degrees, or a near object's height
 * @property {number[]} rims  The places of the rays that graze the stop
 * @property {(place: number) => {point: number[], angleDeg: number}} rayAt
 * @property {(place: number) => {point: number[], v: number}[]} hitsAt
 */

// A wide field bends rays too much to aim at in one go, so each aim starts from the last.
const STEPS = 8;
const LEAST_STEP = 1 / 64;
const MOST_TRIES = 12;
const WIDEST_SINE = 0.999;

/** Where `miss` is zero, by the secant method, or NaN. `size` is a usual size of the unknown. */
function solve(miss, guess, size) {
  let [a, b] = [guess, guess + 1e-4 * size];
  let [missA, missB] = [miss(a), miss(b)];
  for (let i = 0; i < MOST_TRIES && Number.isFinite(missA); i++) {
    if (Math.abs(b - a) < 1e-8 * size || missB === 0) return b;
    if (Number.isNaN(missB)) b = (a + b) / 2;
    else [a, missA, b] = [b, missB, b - (missB * (b - a)) / (missB - missA)];
    missB = miss(b);
  }
  return NaN;
}

/** Follows the zero of `miss(unknown, part)` as `part` goes from 0 to 1, as far as there is one. */
function approach(miss, from, firstStride, size) {
  let [found, part, step, rate] = [from, 0, 1 / STEPS, firstStride * STEPS];
  while (part < 1 && step >= LEAST_STEP) {
    const reached = Math.min(1, part + step);
    const next = solve((unknown) => miss(unknown, reached), found + rate * (reached - part), size);
    if (Number.isNaN(next)) step /= 2;
    else [found, part, rate] = [next, reached, (next - found) / (reached - part)];
  }
  return found;
}

/** The place of the axial bundle's rim. */
function marginalPlace({ aperture, objectMm, objectSubstance, wavelengthsNm }, figures, stop) {
  const { kind, value } = aperture;
  const isFar = objectMm === Infinity;
  const perPupilRadius = isFar ? 1 : 1 / (objectMm + figures.pupilMm);
  const sine = Math.min(WIDEST_SINE, value / indexOf(objectSubstance, wavelengthsNm[0]));
  const units = {
    pupil: (value / 2) * perPupilRadius,
    fNumber: (figures.focalMm / value / 2) * perPupilRadius,
    workingFNumber: 1 / (2 * value * figures.convergence),
    objectNa: isFar ? NaN : Math.tan(Math.asin(sine)),
    stop: stop.widthMm / 2 / figures.atStop,
  }[kind];
  return Math.abs(isFar ? units : atanDeg(units));
}

/** `{axial, bundles, stopMm}`: the Bundle on the axis, those of the fields, and the stop's width. */
export function aimBundles(prescription, placed) {
  const { objectMm, fields, aperture, wavelengthsNm } = prescription;
  const isFar = objectMm === Infinity;
  const follow = createSequence(placed, wavelengthsNm[0]);
  const figures = firstOrderOf(prescription);
  const stopAt = placed.findIndex(({ isStop }) => isStop);
  const stop = placed[stopAt];

  const rayOf = (field, place) =>
    isFar
      ? { point: toWorld({ x: 0, y: 0, angleDeg: field }, [0, place]), angleDeg: field }
      : { point: [-objectMm, field], angleDeg: place };
  const heightOn = (at, field, place) => follow(rayOf(field, place), at + 1)[at]?.v ?? NaN;
  const offStop = (field, place) => heightOn(stopAt, field, place) - stop.offsetMm;

  const marginal = marginalPlace(prescription, figures, stop);
  const units = isFar ? marginal : Math.tan(marginal * RADIANS_PER_DEGREE);
  const paraxialRim = figures.atStop * units;
  const stopRim = (aperture.kind !== "stop" && offStop(0, marginal)) || paraxialRim;

  function chiefOf(field) {
    const first = field / STEPS;
    const stride = isFar
      ? -figures.pupilMm * Math.sin(first * RADIANS_PER_DEGREE)
      : atanDeg(-first / (objectMm + figures.pupilMm));
    return approach((place, part) => offStop(part * field, place), 0, stride || 0, marginal);
  }

  function rimsOf(field) {
    if (field === 0 && aperture.kind !== "stop") return [-marginal, marginal];
    const chief = chiefOf(field);
    return [-1, 1].map((side) => {
      const miss = (place, part) => offStop(field, place) - side * part * stopRim;
      return approach(miss, chief, (side * marginal) / STEPS, marginal);
    });
  }

  function fieldOf(value) {
    if (value === 0) return 0;
    if (fields.kind === "imageHeight") {
      const landing = (field) => heightOn(placed.length - 1, field, chiefOf(field));
      const size = isFar ? 1 : Math.abs(value) / 100;
      const perField = (landing(size) - landing(0)) / size;
      const guess = isFar ? atanDeg((value / perField) * RADIANS_PER_DEGREE) : value / perField;
      return solve((field) => landing(field) - value, guess, size) || guess;
    }
    if (fields.kind !== "angle" || isFar) return value;
    return -(objectMm + figures.pupilMm) * Math.tan(value * RADIANS_PER_DEGREE);
  }

  const bundleOf = (field) => ({
    field,
    rims: rimsOf(field),
    rayAt: (place) => rayOf(field, place),
    hitsAt: (place) => follow(rayOf(field, place)),
  });
  return {
    axial: bundleOf(0),
    bundles: fields.values.map((value) => bundleOf(fieldOf(value))),
    stopMm: 2 * Math.abs(stopRim),
  };
}

/** So many places, evenly from rim to rim. */
export const placesAcross = ({ rims: [low, high] }, count) =>
  Array.from({ length: count }, (_, i) => low + ((high - low) * i) / (count - 1));

// How a piece of an opening looks from the end of a way, which decides how it diffracts there.
import { clamp, nearest, spreadOf, sumOf } from "../../basics/index.js";
import { slitPowerBelow } from "../../engine/index.js";

/**
 * @typedef {object} View
 * @property {import("./Piece.js").Piece} piece
 * @property {{x: number, wave: TubeWave}[]} fans  like waves from its places; the first is the anchor
 * @property {number} missedLobes  how far the anchor's light is from the undiffracted direction
 * @property {number[]} offsets  for each fan, how much more than the anchor's its light is turned
 * @property {number} tilt  how fast, with x, the sine that reaches one point changes
 * @property {number} unevenness  by what part the fans differ there in density
 * @property {boolean} isConverged  whether the anchor's rays have come together again
 */

const { abs, max, min, sign } = Math;

const EVEN_WITHIN = 0.25;
const CONVERGED_BELOW = 0.1;

const sinesOf = ({ amounts: { ys } }) => [ys[0], ys[ys.length - 1]];
const handOf = (wave) => sign(sinesOf(wave)[1] - sinesOf(wave)[0]);
const missOf = (wave, sine) =>
  abs(sine - clamp(sine, min(...sinesOf(wave)), max(...sinesOf(wave))));

/** Of a fan's waves, the one nearest to the undiffracted direction. */
export const centralWave = (piece, fan, way) =>
  nearest(fan.wavesBy(way), (wave) => missOf(wave, piece.sineAt(fan.x)), Infinity);

/** The view in which `wave`, of the fan `anchor`, is matched with waves of the `others`. */
export function viewOf(piece, anchor, wave, others) {
  const centre = wave.amounts.placeOf(piece.sineAt(anchor.x), 2);
  const sine = wave.amounts.valueAt(centre);
  const view = {
    piece,
    fans: [{ x: anchor.x, wave }],
    missedLobes: missOf(wave, piece.sineAt(anchor.x)) / piece.lobe,
    offsets: [0],
    tilt: 0,
    unevenness: 0,
    isConverged:
      1 < CONVERGED_BELOW * wave.paths.valueAt(centre) * abs(wave.amounts.slopeAt(centre)),
  };
  for (const fan of others) {
    const overlapping = fan
      .wavesBy(wave.way)
      .filter(
        (each) => handOf(each) === handOf(wave) && each.from < wave.to && each.to > wave.from,
      );
    const match = nearest(overlapping, (each) => missOf(each, sine), Infinity);
    if (match === null) continue;
    const v = clamp(centre, match.from, match.to);
    const turned = match.amounts.valueAt(v) - wave.amounts.valueAt(v);
    view.fans.push({ x: fan.x, wave: match });
    view.offsets.push(turned - piece.sineAt(fan.x) + piece.sineAt(anchor.x));
    view.tilt = turned / (fan.x - anchor.x);
    view.unevenness = max(
      view.unevenness,
      abs(match.amounts.slopeAt(v) / wave.amounts.slopeAt(v) - 1) || 0,
    );
  }
  return view;
}

export const isEven = ({ unevenness }) => unevenness < EVEN_WITHIN;

/** The range of turns, in n·sin θ, with which an opening so wide lights one point. */
function turnsAcross({ piece, fans, offsets }, widthMm) {
  if (fans.length === 1) return Infinity;
  return (spreadOf(offsets) * widthMm) / (spreadOf(fans.map(({ x }) => x)) * piece.halfMm);
}

/** For a bare slit this is (width/2)² / (λ·distance). */
export const fresnelNumber = (view, widthMm) =>
  (turnsAcross(view, widthMm) * widthMm) / (4 * view.piece.colour.wavelengthMm);

/** The stretches of the middle fan, in lobes, that get as far as the last leg of a way. */
function lobesPassed(piece, way) {
  const [{ spans, index }] = piece.fans;
  const inLobes = (angle) => (index * Math.sin(angle) - piece.sineAt(0)) / piece.lobe;
  return spans.get(way.before)?.map((span) => span.map(inLobes)) ?? [[-Infinity, Infinity]];
}

/** The part of a piece's far pattern that the optics on a way let through. */
export const partPassed = (piece, way) =>
  sumOf(lobesPassed(piece, way), ([from, to]) => slitPowerBelow(to) - slitPowerBelow(from));

const LOBES_PER_FRESNEL_NUMBER = 64;

/** Whether the view is from so near the opening's own image that its fans are caustics. */
export function isAtImage(view, widthMm) {
  const lobes = sumOf(lobesPassed(view.piece, view.fans[0].wave.way), ([from, to]) => to - from);
  const isCoarse = lobes < LOBES_PER_FRESNEL_NUMBER * fresnelNumber(view, widthMm);
  return view.isConverged && (!isEven(view) || isCoarse);
}

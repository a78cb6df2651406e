import { clamp, sumOf } from "../../basics/index.js";
import { isSource } from "../../kinds/index.js";
import { followPlane } from "../../light/plane/index.js";
import { inFormat } from "../../pixels/index.js";
import { phrase } from "../../text/index.js";
import { pointsPerMmUp } from "../edges.js";
import { addEnlarged } from "./addEnlarged.js";
import { addBloom } from "./bloom.js";
import { expose, inColour } from "./expose.js";
import { gainFor, toned } from "./tone.js";

const { max, min, sqrt } = Math;

// Each is a PlaneQuality, with limits on `pixels` and on `effort`. That is tubes times the picture's
// side in pixels, which is what laying them on the film costs.
// prettier-ignore
const QUALITIES = {
  draft: { work: 6000, lines: 6, colours: 12, loneColours: 24, slices: 36, points: 40, generations: 2, pixels: 120_000, effort: 1.6e6 },
  final: { work: 60_000, lines: 32, colours: 48, loneColours: 96, slices: 256, points: 300, generations: 4, pixels: 800_000, effort: 20e6, isSharp: true },
  print: { work: 200_000, lines: 32, colours: 96, loneColours: 200, slices: 512, points: 1000, generations: 4, pixels: 2_400_000, effort: 200e6, isSharp: true },
};

// Light from a haze, a dye or a rough mirror has little fine detail.
const DIFFUSE_EFFORT = 0.1;
const LEAST_PART_OF_SIDE = 0.3;
const LONE_RAY_POINTS = 4;
// Exposure adapts to a source's power only beyond this range, so that turning it up shows.
const SHOWN_POWERS = [0.1, 4];

function scaleFor(coloured, { width, height, pixelRatio }, pixels, effort) {
  const side = sqrt(width * height);
  const tubes = sumOf(coloured, ({ ribbon }) => ribbon.powers.length);
  return min(
    pixelRatio,
    clamp(effort / tubes, LEAST_PART_OF_SIDE * sqrt(pixels), sqrt(pixels)) / side,
  );
}

/** The linear light in each pixel of a frame, with the `scale` in pixels to a point. */
export function* glowLight({ elements, frame, isDraft, isForPrint }) {
  const still = isForPrint ? QUALITIES.print : QUALITIES.final;
  const { pixels, effort, ...quality } = isDraft ? QUALITIES.draft : still;
  const loneWidthMm = (LONE_RAY_POINTS * frame.symbolScale) / pointsPerMmUp(frame);
  const { ribbons, fanGain, isCut } = yield* followPlane(elements, { ...quality, loneWidthMm });

  const sharp = inColour(ribbons.filter(({ isDiffuse }) => !isDiffuse));
  const scale = scaleFor(sharp, frame, pixels, effort);
  const picture = yield* expose(sharp, frame, scale);
  const diffuse = inColour(ribbons.filter(({ isDiffuse }) => isDiffuse));
  if (diffuse.length > 0) {
    const coarser = min(scale, scaleFor(diffuse, frame, pixels, DIFFUSE_EFFORT * effort));
    yield* addEnlarged(picture, yield* expose(diffuse, frame, coarser));
  }
  return { ...picture, scale, fanGain, isCut };
}

/** The same as `pixels`, exposed as a camera would, with `notes` on what is brightened. */
export function* paintGlow(request) {
  const { elements, frame, brightness, format } = request;
  const { scale, fanGain, isCut, ...picture } = yield* glowLight(request);
  const sources = elements.filter((element) => isSource(element) && element.enabled);
  const power = clamp(max(...sources.map(({ props }) => props.power)), ...SHOWN_POWERS);
  const gain = power * gainFor(picture);
  yield* addBloom(picture, gain, scale * frame.symbolScale);
  const pixels = inFormat(yield* toned(picture, gain, brightness), format);
  return { pixels, isCut, notes: fanGain > 1 ? [phrase("light:notes.brightened")] : [] };
}

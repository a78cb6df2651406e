import { clamp, sumOf } from "../../basics/index.js";
import { isSource } from "../../kinds/index.js";
import { followPlane } from "../../light/index.js";
import { inFormat } from "../../pixels/index.js";
import { phrase } from "../../text/index.js";
import { addEnlarged } from "./addEnlarged.js";
import { addBloom } from "./bloom.js";
import { expose, inColour } from "./expose.js";
import { gainFor, toned } from "./tone.js";

const { max, min, sqrt } = Math;

// `effort` is tubes times the picture's side in pixels, which is what laying them on the film costs.
const FINAL = {
  work: 70_000,
  lines: 32,
  colours: 64,
  loneColours: 200,
  slices: 256,
  points: 300,
  generations: 4,
  isSharp: true,
};
const DRAFT = {
  work: 6000,
  lines: 6,
  colours: 12,
  loneColours: 36,
  slices: 36,
  points: 40,
  generations: 2,
};
const SIZES = {
  final: { pixels: 800_000, effort: 22e6 },
  draft: { pixels: 120_000, effort: 1.6e6 },
  print: { pixels: 2_400_000, effort: 200e6 },
};

// Light from a haze, a dye or a rough mirror has no fine detail.
const DIFFUSE_SCALE = 0.3;
const LONE_RAY_POINTS = 4;
// Exposure adapts to a source's power only beyond this range, so that turning it up shows.
const SHOWN_POWERS = [0.1, 4];

function scaleFor(coloured, { width, height, pixelRatio }, { pixels, effort }) {
  const side = sqrt(width * height);
  const tubes = sumOf(coloured, ({ ribbon }) => ribbon.powers.length);
  return min(pixelRatio, sqrt(pixels) / side, max(0.3 * sqrt(pixels), effort / tubes) / side);
}

/** The linear light in each pixel of a frame, with the `scale` in pixels to a point. */
export function* glowLight({ elements, frame, isDraft, isForPrint }) {
  const loneWidthMm = (LONE_RAY_POINTS * frame.symbolScale) / frame.zoom;
  const { ribbons, fanGain } = yield* followPlane(elements, {
    ...(isDraft ? DRAFT : FINAL),
    loneWidthMm,
  });
  const still = isForPrint ? SIZES.print : SIZES.final;
  const [sharp, diffuse] = [false, true].map((kind) =>
    inColour(ribbons.filter(({ isDiffuse }) => isDiffuse === kind)),
  );
  const scale = scaleFor(sharp, frame, isDraft ? SIZES.draft : still);
  const picture = yield* expose(sharp, frame, scale);
  if (diffuse.length > 0)
    yield* addEnlarged(picture, yield* expose(diffuse, frame, DIFFUSE_SCALE * scale));
  return { ...picture, scale, fanGain };
}

/** The same as `pixels`, exposed as a camera would, with `notes` on what is brightened. */
export function* paintGlow(input) {
  const { scale, fanGain, ...picture } = yield* glowLight(input);
  const lit = input.elements.filter((element) => isSource(element) && element.enabled);
  const power = clamp(max(...lit.map(({ props }) => props.power)), ...SHOWN_POWERS);
  const gain = power * gainFor(picture);
  yield* addBloom(picture, gain, scale * input.frame.symbolScale);
  const pixels = inFormat(yield* toned(picture, gain, input.brightness), input.format);
  return { pixels, notes: fanGain > 1 ? [phrase("light:notes.brightened")] : [] };
}

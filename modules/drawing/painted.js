// What drawing knows of light that is shown as Glow or Waves. modules/painting works it out.
import { roundToDigits } from "../basics/index.js";
import { MM_PER_NM } from "../engine/index.js";
import { say } from "../text/index.js";
import { fromScreen, toScreen } from "./frame.js";
import { plated, text } from "./shapes.js";

/**
 * @typedef {object} PaintedLight
 * @property {object} frame  that it was made for, whose `light` is "glow" or "waves"
 * @property {object[]} notes  phrases that say what in it is not to scale
 * @property {object} [pixels]  a glow, which covers the frame
 * @property {CrestLayer[]} [crests]  waves
 *
 * @typedef {object} CrestLayer  Crests of one colour and brightness.
 * @property {string} color
 * @property {number} opacity
 * @property {string[]} phases  their path at even steps through one period, in CREST_UNITs
 */

/** In points. Whole numbers of it keep paths short. */
export const CREST_UNIT = 1 / 8;

export const MOST_SHOWN_OPENINGS = 5;

const GREEN_MM = 550 * MM_PER_NM;
const CREST_SPACING = 14;
const SLITS_PART_OF_PLATE = 0.35;
const NOTES = { margin: 12, lineHeight: 18 };

/** How light is shown in a palette. A glow needs the dark, so on white it is rays. */
export const lightOn = (palette, { light }) =>
  light === "glow" && palette === "light" ? "rays" : light;

/** How many times longer than they are the wavelengths in a frame are drawn. */
export const enlargementOf = ({ zoom, symbolScale }) =>
  roundToDigits((CREST_SPACING * symbolScale) / (GREEN_MM * zoom), 1);

/** The separation with which Waves draws a few fine slits: enlarged too, as far as their plate allows. */
export function drawnPitchMm({ count, pitchMm, lengthMm }, frame) {
  const roomMm = (SLITS_PART_OF_PLATE * lengthMm) / Math.max(1, count - 1);
  return Math.max(pitchMm, Math.min(roomMm, pitchMm * enlargementOf(frame)));
}

/** A crest is a fine line on a soft band. These are the styles of both, in CREST_UNITs. */
export function crestStrokes({ color, opacity }, { symbolScale }) {
  const stroke = (points, part) => ({
    stroke: color,
    strokeWidth: (points * symbolScale) / CREST_UNIT,
    strokeOpacity: part * opacity,
  });
  return [stroke(4.6, 0.2), stroke(1.5, 1)];
}

export const CREST_MATRIX = [CREST_UNIT, 0, 0, CREST_UNIT, 0, 0];

/**
 * Painted light as shapes in a frame, whose view may have moved since. A glow's pixels must be in the
 * format "png". Waves are at their first phase, and each path has the index of its `layer`.
 */
export function paintedShapes({ frame: own, pixels, crests }, frame) {
  const [[x, y], [right, bottom]] = [
    [0, 0],
    [own.width, own.height],
  ].map((corner) => toScreen(frame, fromScreen(own, corner)));
  const [width, height] = [right - x, bottom - y];
  if (pixels) return [{ type: "image", href: pixels.uri, x, y, width, height }];
  const matrix = [(CREST_UNIT * width) / own.width, 0, 0, (CREST_UNIT * height) / own.height, x, y];
  return crests.flatMap((layer, index) =>
    crestStrokes(layer, frame).map((style) => ({
      type: "path",
      d: layer.phases[0],
      layer: index,
      matrix,
      cap: "butt",
      ...style,
    })),
  );
}

/** Its notes, in the corner of a picture. */
export const paintedNoteShapes = (notes, frame, roomBelow) =>
  notes.flatMap((note, i) => {
    const y =
      frame.height -
      (roomBelow || NOTES.margin) -
      (notes.length - i - 0.5) * NOTES.lineHeight * frame.textScale;
    return plated(
      text(frame, [NOTES.margin, y], say(note, frame), {
        anchor: "start",
        fill: frame.colors.muted,
      }),
      frame,
    );
  });

export const WAVE_PERIOD_MS = 800;

/** The next quarter of a period. */
export const steppedPhase = (phase) => (Math.floor(4 * phase) + 1) / 4;

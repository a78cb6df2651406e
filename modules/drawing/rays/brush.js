import { directionOf, memoized, times } from "../../basics/index.js";
import { ONE_RAY } from "../../engine/index.js";
import { NONE } from "./bundles.js";
import { FAINTEST_LEVEL, stepOf } from "./exposure.js";
import { linesOnScreen, measureBundle } from "./lines.js";
import { createMixer } from "./mixer.js";

// Colours closer together than a line is wide are drawn as their sum. As they part, the sum
// lingers over them as a veil, so that white turns into a spectrum without a seam.
const UNSPLIT_WIDTH = 0.9;
const VEILS = [
  { width: 1.4, strength: 0.9 },
  { width: 1.9, strength: 0.5 },
  { width: 2.6, strength: 0.15 },
];
// A glow's lines stand for a wash of light, so only a prism's worth of dispersion parts them.
const UNSPLIT_GLOW_RADIANS = 0.025;
const FADE_PIECE_LENGTH = 4;
// Light that lands is marked across the thickness of the screen or detector.
const LANDING = { halfLength: 2.6, gain: 5 };

const { ceil, log, max, min, sqrt } = Math;

/** Returns a function that turns a run of an exposure's bundles into strokes on the screen. */
export function createBrush(exposure, frame, addStroke) {
  const { rays, levels, leaders, nextMember, isOfGlow } = exposure;
  const { share, endShare } = rays;
  const lineOf = linesOnScreen(rays, frame);
  const { lightOf, mix } = createMixer(exposure);
  const halfMarkOn = memoized(({ angleDeg }) =>
    times(directionOf(-angleDeg), LANDING.halfLength * frame.symbolScale),
  );

  function stroke({ x, y, dx, dy, landsOn }, from, to, light, level, isVeil) {
    const endX = x + to * dx;
    const endY = y + to * dy;
    addStroke(x + from * dx, y + from * dy, endX, endY, light, level, isVeil);
    if (landsOn === null || to < 1 || from === 1 || isVeil) return;
    const half = halfMarkOn(landsOn);
    const marked = LANDING.gain * level;
    addStroke(endX - half[0], endY - half[1], endX + half[0], endY + half[1], light, marked, false);
  }

  /** Draws the members from `first` until `stop` on part of a line, in pieces as they fade. */
  function draw(line, first, stop, from, to, strength) {
    let stepsLost = 0;
    let lasts = 0;
    for (let i = first; i !== stop; i = nextMember[i]) {
      const kept = max(endShare[i] / share[i], Number.MIN_VALUE);
      if (kept < 1) stepsLost = max(stepsLost, stepOf(levels[i]) - stepOf(levels[i] * kept));
      lasts = max(lasts, kept < 1 ? log(FAINTEST_LEVEL / levels[i]) / log(kept) : 1);
    }
    const span = min(to, lasts) - from;
    if (span <= 0) return;
    const fitting = (span * sqrt(line.dx * line.dx + line.dy * line.dy)) / FADE_PIECE_LENGTH;
    const pieces = max(1, ceil(min(fitting, stepsLost)));
    for (let piece = 0; piece < pieces; piece++) {
      const start = from + (span * piece) / pieces;
      const end = from + (span * (piece + 1)) / pieces;
      const { light, level } = mix(first, stop, stepsLost === 0 ? 0 : (start + end) / 2);
      stroke(line, start, end, light, level * strength, strength < 1);
    }
  }

  function drawAlone(i, from, to) {
    if (endShare[i] === share[i]) stroke(lineOf(i), from, to, lightOf(i), levels[i], false);
    else draw(lineOf(i), i, nextMember[i], from, to, 1);
  }

  function drawTogether(leader) {
    const { middle, atStart, atEnd } = measureBundle(leader, nextMember, lineOf);
    const unsplitWidth = isOfGlow[leader]
      ? ONE_RAY.mm * frame.zoom + UNSPLIT_GLOW_RADIANS * Math.hypot(middle.dx, middle.dy)
      : 0;
    if (max(atStart, atEnd) <= max(UNSPLIT_WIDTH, unsplitWidth))
      return draw(middle, leader, NONE, 0, 1, 1);
    const narrowEnd = atStart <= atEnd ? 0 : 1;
    const reaches = (limit) => min(1, max(0, (limit - atStart) / (atEnd - atStart)));
    const split = reaches(UNSPLIT_WIDTH);
    draw(middle, leader, NONE, min(narrowEnd, split), max(narrowEnd, split), 1);
    let from = split;
    for (const veil of VEILS) {
      const to = reaches(veil.width);
      if (to !== from) draw(middle, leader, NONE, min(from, to), max(from, to), veil.strength);
      from = to;
    }
    for (let i = leader; i !== NONE; i = nextMember[i]) {
      drawAlone(i, min(split, 1 - narrowEnd), max(split, 1 - narrowEnd));
    }
  }

  return (from, to) => {
    for (let i = from; i < to; i++) {
      const leader = leaders[i];
      if (nextMember[leader] === NONE) drawAlone(leader, 0, 1);
      else drawTogether(leader);
    }
  };
}

import { cosDeg, sinDeg } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { NONE } from "./bundles.js";
import { FAINTEST_LEVEL, stepOf } from "./exposure.js";
import { createLight, lightOfWavelength } from "./lights.js";

// Colours closer together than a line is wide are drawn as their sum. As they part, the sum
// lingers over them as a veil, so that white turns into a spectrum without a seam.
const UNSPLIT_WIDTH = 0.9;
const VEILS = [
  { width: 1.4, strength: 0.9 },
  { width: 1.9, strength: 0.5 },
  { width: 2.6, strength: 0.15 },
];
const FADE_PIECE_LENGTH = 4;
// Light that lands is marked across the thickness of the screen or detector.
const LANDING = { halfLength: 2.6, gain: 5 };

const { ceil, log, max, min, sqrt } = Math;
const { DETECTED, ESCAPED } = ENDED;

/** Returns a function that turns a run of the bundles into strokes on the screen. */
export function createBrush({ rays, levels, leaders, nextMember }, frame, addStroke) {
  const { x1, y1, x2, y2, wavelengthNm, share, endShare, ended, element, elements } = rays;
  const { zoom, width, height } = frame;
  const left = width / 2 - frame.cx * zoom;
  const top = height / 2 + frame.cy * zoom;
  const lights = new Map();
  let lastNm, lastLight, mixture;

  // The segment in hand, on screen: from (x, y) along (dx, dy).
  let x, y, dx, dy, landsOn;
  // Half of the mark where light last landed.
  let landedOn, markX, markY;

  function take(i) {
    const ending = ended[i];
    x = left + x1[i] * zoom;
    y = top - y1[i] * zoom;
    dx = left + x2[i] * zoom - x;
    dy = top - y2[i] * zoom - y;
    landsOn = ending === DETECTED ? elements[element[i]] : null;
    if (ending !== ESCAPED) return;
    const stretch = (sqrt(x * x + y * y) + width + height) / sqrt(dx * dx + dy * dy);
    dx *= stretch;
    dy *= stretch;
  }

  function lightOf(i) {
    const nm = wavelengthNm[i];
    if (nm === lastNm) return lastLight;
    lastNm = nm;
    lastLight = lights.get(nm);
    if (!lastLight) lights.set(nm, (lastLight = lightOfWavelength(nm)));
    return lastLight;
  }

  /** A segment's level, the part t of the way along it. */
  const levelAt = (i, t) => (t === 0 ? levels[i] : levels[i] * (endShare[i] / share[i]) ** t);

  /** Sums the members from `first` until `stop` into `mixture`, and returns the highest level. */
  function mix(first, stop, t) {
    mixture = lightOf(first);
    if (nextMember[first] === stop) return levelAt(first, t);
    let r = 0;
    let g = 0;
    let b = 0;
    let highest = 0;
    for (let i = first; i !== stop; i = nextMember[i]) {
      const light = lightOf(i);
      const level = levelAt(i, t);
      r += level * light.r;
      g += level * light.g;
      b += level * light.b;
      if (level > highest) highest = level;
    }
    const peak = max(r, g, b);
    mixture = createLight(r / peak, g / peak, b / peak, mixture.band);
    return highest;
  }

  function markLanding(endX, endY, light, level) {
    if (landedOn !== landsOn) {
      landedOn = landsOn;
      markX = LANDING.halfLength * frame.symbolScale * cosDeg(landsOn.angleDeg);
      markY = LANDING.halfLength * frame.symbolScale * sinDeg(landsOn.angleDeg);
    }
    addStroke(endX - markX, endY + markY, endX + markX, endY - markY, light, level, false);
  }

  function stroke(from, to, light, level, isVeil) {
    const endX = x + to * dx;
    const endY = y + to * dy;
    addStroke(x + from * dx, y + from * dy, endX, endY, light, level, isVeil);
    if (landsOn === null || to < 1 || from === 1 || isVeil) return;
    markLanding(endX, endY, light, LANDING.gain * level);
  }

  /** Draws part of the segment in hand, in as many pieces as its fading needs. */
  function draw(first, stop, from, to, strength) {
    let stepsLost = 0;
    let lasts = 0;
    for (let i = first; i !== stop; i = nextMember[i]) {
      const kept = max(endShare[i] / share[i], Number.MIN_VALUE);
      if (kept < 1) stepsLost = max(stepsLost, stepOf(levels[i]) - stepOf(levels[i] * kept));
      lasts = max(lasts, kept < 1 ? log(FAINTEST_LEVEL / levels[i]) / log(kept) : 1);
    }
    const span = min(to, lasts) - from;
    if (span <= 0) return;
    const fitting = (span * sqrt(dx * dx + dy * dy)) / FADE_PIECE_LENGTH;
    const pieces = max(1, ceil(min(fitting, stepsLost)));
    for (let piece = 0; piece < pieces; piece++) {
      const start = from + (span * piece) / pieces;
      const end = from + (span * (piece + 1)) / pieces;
      const level = mix(first, stop, stepsLost === 0 ? 0 : (start + end) / 2);
      stroke(start, end, mixture, level * strength, strength < 1);
    }
  }

  function drawAlone(i, from, to) {
    take(i);
    if (endShare[i] === share[i]) stroke(from, to, lightOf(i), levels[i], false);
    else draw(i, nextMember[i], from, to, 1);
  }

  /** Takes the middle line of a bundle in hand, and returns the bundle's width at both ends. */
  function takeMiddle(leader) {
    take(leader);
    const own = { x, y, dx, dy };
    const length = sqrt(dx * dx + dy * dy) || 1;
    const acrossX = -dy / length;
    const acrossY = dx / length;
    let [startLow, startHigh, endLow, endHigh] = [0, 0, 0, 0];
    for (let i = nextMember[leader]; i !== NONE; i = nextMember[i]) {
      take(i);
      const start = (x - own.x) * acrossX + (y - own.y) * acrossY;
      const end = start + dx * acrossX + dy * acrossY;
      if (start < startLow) startLow = start;
      if (start > startHigh) startHigh = start;
      if (end < endLow) endLow = end;
      if (end > endHigh) endHigh = end;
    }
    const shift = (startLow + startHigh) / 2;
    const lean = (endLow + endHigh) / 2 - shift;
    x = own.x + shift * acrossX;
    y = own.y + shift * acrossY;
    dx = own.dx + lean * acrossX;
    dy = own.dy + lean * acrossY;
    return { atStart: startHigh - startLow, atEnd: endHigh - endLow };
  }

  function drawTogether(leader) {
    const { atStart, atEnd } = takeMiddle(leader);
    if (max(atStart, atEnd) <= UNSPLIT_WIDTH) return draw(leader, NONE, 0, 1, 1);
    const narrowEnd = atStart <= atEnd ? 0 : 1;
    const reaches = (limit) => min(1, max(0, (limit - atStart) / (atEnd - atStart)));
    const split = reaches(UNSPLIT_WIDTH);
    draw(leader, NONE, min(narrowEnd, split), max(narrowEnd, split), 1);
    let from = split;
    for (const veil of VEILS) {
      const to = reaches(veil.width);
      if (to !== from) draw(leader, NONE, min(from, to), max(from, to), veil.strength);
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

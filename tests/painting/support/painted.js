import { runToEnd } from "../../../modules/basics/index.js";
import { createFrame, CREST_UNIT, fromScreen, toScreen } from "../../../modules/drawing/index.js";
import { withDefaults } from "../../../modules/kinds/index.js";
import { glowLight, paintLight } from "../../../modules/painting/index.js";

const HOME = { zoom: 2, cx: 0, cy: 0 };

export const frameFor = (light, view = HOME) =>
  createFrame({ view, light, width: 400, height: 200 });

const requestFor = (light, elements, { view, ...options } = {}) => ({
  elements: elements.map(withDefaults),
  frame: frameFor(light, view),
  ...options,
});

export const paint = (...given) => runToEnd(paintLight(requestFor(...given)));

/** `at(point)` is the linear light at a world point, and `across(x, from, to)` its sum up a line. */
export function linearGlow(elements, options) {
  const request = requestFor("glow", elements, options);
  const { light, width, scale } = runToEnd(glowLight(request));
  const pixelMm = 1 / (request.frame.zoom * scale);
  function rgbAt(point) {
    const [x, y] = toScreen(request.frame, point).map((place) => Math.floor(place * scale));
    return Array.from(light.subarray(3 * (y * width + x), 3 * (y * width + x + 1)));
  }
  const at = (point) => rgbAt(point).reduce((a, b) => a + b);
  function across(x, fromY, toY) {
    let sum = 0;
    for (let y = fromY + pixelMm / 2; y < toY; y += pixelMm) sum += at([x, y]);
    return sum;
  }
  return { rgbAt, at, across };
}

/** A glow's [r, g, b, alpha] at a world point. */
export function pixelAt({ frame, pixels: { width, data } }, point) {
  const [x, y] = toScreen(frame, point).map((place) => Math.floor((place * width) / frame.width));
  return Array.from(data.subarray(4 * (y * width + x), 4 * (y * width + x + 1)));
}

/** The crests, a `part` of a period on, as lists of world points. */
export const crestsAt = ({ frame, crests }, part = 0, leastOpacity = 0) =>
  crests
    .filter(({ opacity }) => opacity >= leastOpacity)
    .flatMap(({ phases }) => phases[part * phases.length].split("M").slice(1))
    .map((line) => {
      let [x, y] = [0, 0];
      return line.split("l").map((move) => {
        const [dx, dy] = move.split(" ").map(Number);
        return fromScreen(frame, [(x += dx) * CREST_UNIT, (y += dy) * CREST_UNIT]);
      });
    });

import { directionOf, memoized, sameData, toLocal, toWorld } from "../../basics/index.js";
import { startOf } from "../../engine/index.js";
import { takesReadings } from "../../kinds/index.js";
import { isOnScreen, shownDeg, toScreen, zoomToward } from "../frame.js";
import { bandShapes, patternColours } from "../pattern.js";

const BAND = { gap: 5, depth: 10, shortest: 2, shades: 32 };
const MOST_CELLS_PER_POINT = 2;

const lastBands = new WeakMap();

/** A drag moves a band without changing it, so each pattern keeps the last one made of it. */
function bandOf(pattern, mostCells) {
  if (lastBands.get(pattern)?.mostCells !== mostCells) {
    const colours = patternColours(pattern, mostCells);
    lastBands.set(pattern, {
      mostCells,
      cells: colours.length,
      shapes: bandShapes(colours, BAND.shades),
    });
  }
  return lastBands.get(pattern);
}

/** A band that has not moved keeps its shapes, so that they are not written again. */
function placed(band, matrix) {
  if (!sameData(band.shapes[0]?.matrix, matrix))
    band.shapes = band.shapes.map((shape) => ({ ...shape, matrix, isPattern: true }));
  return band.shapes;
}

/** By each screen's id: 1 if its +u side faces away from the light, and −1 if its other side does. */
export const darkSidesOf = memoized((rays) => {
  const sides = {};
  rays.elements.forEach((element, index) => {
    if (!takesReadings(element)) return;
    const first = rays.element.indexOf(index);
    sides[element.id] = first >= 0 && toLocal(element, startOf(rays, first))[0] > 0 ? -1 : 1;
  });
  return sides;
});

/** Behind each screen, a band that shows what lands on it as an eye would see it. */
export const patternShapes = (patterns, elements, darkSides, frame) =>
  patterns.flatMap((pattern) => {
    const { elementId, fromMm, toMm } = pattern;
    const screen = elements.find(({ id, enabled }) => id === elementId && enabled);
    if (!screen) return [];
    const alongDeg = screen.angleDeg + 90;
    const length = Math.max(BAND.shortest, (toMm - fromMm) * zoomToward(frame, alongDeg));
    const middle = toScreen(frame, toWorld(screen, [0, (fromMm + toMm) / 2]));
    if (!isOnScreen(frame, middle, length)) return [];

    const density = Math.min(MOST_CELLS_PER_POINT, frame.pixelRatio);
    const band = bandOf(pattern, Math.floor((length - 1) * density));
    const [cos, sin] = directionOf(shownDeg(frame, alongDeg) - 90);
    const away = darkSides[elementId] * frame.symbolScale;
    // On the picture, y runs down: the screen's u is (cos, −sin), and its v is (−sin, −cos).
    const step = (u, v) => [u * cos - v * sin, -u * sin - v * cos];
    const [x, y] = step(away * BAND.gap, -length / 2);
    const matrix = [
      ...step(0, length / band.cells),
      ...step(away * BAND.depth, 0),
      middle[0] + x,
      middle[1] + y,
    ];
    return placed(band, matrix);
  });

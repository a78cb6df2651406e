import { gapToRun } from "../../../modules/basics/index.js";
import { createFrame, fromScreen, rayShapes } from "../../../modules/drawing/index.js";
import { traceRays } from "../../../modules/engine/index.js";
import { createScheme } from "../../../modules/scheme/index.js";

export const frameOf = (options) =>
  createFrame({ view: { zoom: 2, cx: 0, cy: 0 }, width: 800, height: 600, ...options });

export const rgbOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const WIDEST_LINE = 2;

/** Reads ray paths back as lines on the board. `ink` is width times opacity; glows are left out. */
export function drawnLines(elements, { overlays, budget, ...options } = {}) {
  const scheme = createScheme({ elements, overlays });
  const frame = frameOf(options);
  return rayShapes(scheme, traceRays(scheme.elements, { budget }), frame).flatMap((shape) => {
    const [scale] = shape.matrix;
    const width = shape.strokeWidth * scale;
    if (width > WIDEST_LINE) return [];
    const style = { rgb: rgbOf(shape.stroke), ink: width * shape.strokeOpacity, dash: shape.dash };
    return shape.d
      .split("M")
      .slice(1)
      .map((line) => {
        const [x1, y1, x2, y2] = line.split(" ").map((value) => value * scale);
        return { ...style, ends: [fromScreen(frame, [x1, y1]), fromScreen(frame, [x2, y2])] };
      });
  });
}

export const linesThrough = (lines, point) =>
  lines.filter(({ ends }) => gapToRun(point, ends) < 0.1);

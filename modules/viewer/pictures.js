import {
  drawSchemeInSlices,
  paintRequestFor,
  PALETTES,
  PICTURE_BUDGET,
  shapesToSvg,
} from "../drawing/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices } from "../engine/index.js";
import { readScreensInSlices, searchAhead } from "../instruments/index.js";

/** The size, in points, of a picture made from the share sheet. */
export const PICTURE_SIZE = { width: 640, height: 400 };

/** Its pixels to the point. */
export const PICTURE_SCALE = 3;

/**
 * The whole board as an SVG document.
 * `paintLight`, which a glow or waves need, is handed in to keep it out of the app's first script.
 */
export function* exportBoard({ scheme, notation, size = PICTURE_SIZE }, paintLight) {
  const { elements, name } = scheme;
  const rays = yield* traceInSlices(elements, SEGMENTS_PER_SLICE, { budget: PICTURE_BUDGET });
  const readings = yield* readScreensInSlices({ elements });
  yield* searchAhead(scheme);
  const picture = { ...size, ...notation, pixelRatio: PICTURE_SCALE, hasScaleBar: true };
  const request = paintLight && paintRequestFor(scheme, { ...picture, rays });
  const painted = request && (yield* paintLight({ ...request, isForPrint: true }));
  const shapes = yield* drawSchemeInSlices(scheme, { ...picture, rays, readings, painted });
  const background = PALETTES.dark.ground;
  return shapesToSvg(shapes, { ...size, background, title: name, isForAnySize: true });
}

export const pngFile = (name, dataUrl) => ({
  name: `${name}.png`,
  mimeType: "image/png",
  base64: dataUrl.slice(dataUrl.indexOf(",") + 1),
});

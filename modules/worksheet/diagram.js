// What lies on the grid.
import { originOf } from "../basics/index.js";
import {
  axisShapes,
  captionsBeside,
  createFrame,
  drawSchemeInSlices,
  paintRequestFor,
  polylines,
  textBoxesIn,
  toScreen,
} from "../drawing/index.js";
import { findIncidences } from "../instruments/index.js";
import { isSource } from "../kinds/index.js";
import { inked } from "./ink.js";
import { MM, SQUARE_MM } from "./scale.js";
import { spectrumNameShapes } from "./spectra.js";

const GRID_LINES = [
  { everyMm: SQUARE_MM / 5, stroke: "#e3e3e3", strokeWidth: 0.4 },
  { everyMm: SQUARE_MM, stroke: "#adadad", strokeWidth: 0.6 },
];

// At fewer pixels to the point, glows and fringes would wash out.
const ON_PAPER = { palette: "light", pixelRatio: 3, rayWeight: 0.85 };

const KEPT_CLEAR = 16;

function boxAround(point, frame) {
  const [x, y] = toScreen(frame, point);
  const reach = KEPT_CLEAR;
  return { left: x - reach, right: x + reach, top: y - reach, bottom: y + reach };
}

const placesAlong = (length, step) =>
  Array.from({ length: Math.round(length / step) - 1 }, (_, i) => (i + 1) * step);

const graphPaper = ({ width, height }) =>
  GRID_LINES.map(({ everyMm, ...style }) => {
    const upright = placesAlong(width, everyMm * MM).map((x) => [0, height].map((y) => [x, y]));
    const level = placesAlong(height, everyMm * MM).map((y) => [0, width].map((x) => [x, y]));
    return polylines([...upright, ...level], { ...style, cap: "butt" });
  });

/** A Content on graph paper, as `{shapes, key}`. `picture` holds its size, view and notation. */
export function* drawDiagram(content, picture, { inks, paintLight }) {
  const { elements, overlays, rays, readings, values, hidesFoci } = content;
  const options = { ...picture, ...ON_PAPER, rays, readings };
  const frame = createFrame(options);
  const request = paintLight && paintRequestFor(content, options);
  const painted = request && (yield* paintLight({ ...request, isForPrint: true }));

  const hasBareAxis = overlays.axis && hidesFoci;
  const scheme = hasBareAxis ? { ...content, overlays: { ...overlays, axis: false } } : content;
  const drawn = [
    ...(yield* drawSchemeInSlices(scheme, { ...options, painted })),
    ...spectrumNameShapes(rays, frame),
  ];
  yield;
  const covered = [
    ...textBoxesIn(drawn),
    ...elements.filter(isSource).map((source) => boxAround(originOf(source), frame)),
  ];
  // Pupils draw and measure from these points.
  const avoided = findIncidences(rays)
    .flat()
    .map(({ point }) => boxAround(point, frame));
  return inked(
    [
      ...graphPaper(frame),
      ...(hasBareAxis ? axisShapes(elements, frame, { hidesFoci }) : []),
      ...drawn,
      ...captionsBeside(values, elements, frame, {
        covered,
        avoided,
        fill: frame.colors.ink,
        prefersAbove: true,
      }),
    ],
    inks,
  );
}

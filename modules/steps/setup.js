import { memoized, originOf, spreadOf } from "../basics/index.js";
import { imagesOf } from "../instruments/index.js";
import { boxCornersOf } from "../kinds/index.js";
import { withValues } from "./controls/controls.js";

const MARGIN = 0.15;
const LEAST_SPAN_MM = 60;
const FURTHEST_IMAGE_SPANS = 3;

export const isPrediction = ({ phase }) => phase === "predict";

/** The Setup of a step that has been answered. */
export const revealedSetup = memoized((step) => ({ ...step, light: "on", ...step.reveal }));

const spanOf = (points) =>
  Math.max(LEAST_SPAN_MM, ...[0, 1].map((axis) => spreadOf(points.map((point) => point[axis]))));

/** A setup's scheme as it starts, and with each control at each end of its range. */
const extremesOf = (setup) => [
  setup.scheme,
  ...setup.controls.flatMap((control) =>
    (control.range ?? []).map((end) => withValues({ ...setup, controls: [control] }, [end])),
  ),
];

/** A step's `bounds`, or else corners that hold its elements wherever they go, and their images. */
export const boundsOf = memoized((step) => {
  if (step.bounds) return step.bounds;
  const parts = [step, revealedSetup(step)]
    .flatMap(extremesOf)
    .flatMap(({ elements }) => elements)
    .flatMap((element) => [originOf(element), ...boxCornersOf(element)]);
  const images = imagesOf(revealedSetup(step).scheme.elements)
    .map(({ x, y }) => [x, y])
    .filter((image) => spanOf([...parts, image]) < FURTHEST_IMAGE_SPANS * spanOf(parts));
  const points = parts.length > 0 ? [...parts, ...images] : [[0, 0]];
  return cornersAround(points, MARGIN * spanOf(points));
});

function cornersAround(points, marginMm) {
  const along = (axis) => points.map((point) => point[axis]);
  return [
    [0, 1].map((axis) => Math.min(...along(axis)) - marginMm),
    [0, 1].map((axis) => Math.max(...along(axis)) + marginMm),
  ];
}

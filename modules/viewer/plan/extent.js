import { distance } from "../../basics/index.js";
import { boxCornersOf } from "../../kinds/index.js";

const SPAN_OF_A_POINT_MM = 100;
// A far image is worth a smaller picture of the bench, and a far focal point is not.
const NEAR_WITHIN_SPANS = { focus: 1.5, other: 4 };
const FRAMED_FROM_INTENSITY = 0.25;

// Light that leaves the scheme runs on for this part of its span, and fades as it goes.
const RUN_OUT = 0.34;
const GLOW_RUN_OUT = 0.15;
const FRAMED_RUN_OUT = 0.12;

export const along = ({ from, heading }, length) => [
  from[0] + heading[0] * length,
  from[1] + heading[1] * length,
];

export function boxAround(points) {
  const [first = [0, 0]] = points;
  const edge = (pick) =>
    [0, 1].map((axis) => points.reduce((most, point) => pick(most, point[axis]), first[axis]));
  const [low, high] = [edge(Math.min), edge(Math.max)];
  return {
    low,
    high,
    centre: [(low[0] + high[0]) / 2, (low[1] + high[1]) / 2],
    size: [high[0] - low[0], high[1] - low[1]],
    span: distance(low, high) || SPAN_OF_A_POINT_MM,
  };
}

/** Where the outer rays of a beam that leaves the scheme cross, if they do. */
function focusOf([rays]) {
  const [a, b] = [rays[0], rays.at(-1)];
  if (!a.escapes || a.intensity < FRAMED_FROM_INTENSITY) return [];
  const across = ([x, y]) => x * b.heading[1] - y * b.heading[0];
  const length = across([b.from[0] - a.from[0], b.from[1] - a.from[1]]) / across(a.heading);
  return length > 0 ? [along(a, length)] : [];
}

function lengthInside({ low, high }, { from, heading }) {
  const toWall = (axis) =>
    heading[axis] === 0
      ? Infinity
      : ((heading[axis] > 0 ? high : low)[axis] - from[axis]) / heading[axis];
  return Math.max(0, Math.min(toWall(0), toWall(1)));
}

/** The box that holds the elements, with the `landmarks` and the beams' foci that lie near them. */
export function extentOf(elements, landmarks, beams) {
  const points = elements.flatMap(boxCornersOf);
  const { centre, span } = boxAround(points);
  const isNear = ({ kind, point }) =>
    distance(point, centre) < (NEAR_WITHIN_SPANS[kind] ?? NEAR_WITHIN_SPANS.other) * span;
  const marked = [...landmarks, ...beams.flatMap(focusOf).map((point) => ({ point }))];
  return boxAround([...points, ...marked.filter(isNear).map(({ point }) => point)]);
}

/** How far a ray is drawn, and from where it fades out. */
export function reachOf(ray, box) {
  if (!ray.escapes) return { length: distance(ray.from, ray.to), fadesFrom: Infinity };
  if (ray.isGlow) return { length: GLOW_RUN_OUT * box.span, fadesFrom: 0 };
  const fadesFrom = lengthInside(box, ray);
  return { length: fadesFrom + RUN_OUT * box.span, fadesFrom };
}

/** Points that keep the light leaving the scheme in the picture. */
export const exitPoints = (rays, box) =>
  rays
    .filter((ray) => ray.escapes && !ray.fanRoot && ray.intensity >= FRAMED_FROM_INTENSITY)
    .map((ray) => [...along(ray, Math.max(lengthInside(box, ray), FRAMED_RUN_OUT * box.span)), 0]);

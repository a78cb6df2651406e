import { Vector3 } from "three";

import { clamp, directionOf, headingDeg, plus, times } from "../../basics/index.js";
import {
  annotationShapes,
  boxesOverlap,
  circle,
  createFrame,
  fromScreen,
  isOnScreen,
  PALETTES,
  polyline,
  polylines,
  shapesToSvg,
  textBox,
} from "../../drawing/index.js";

const { ink, muted, measure } = PALETTES.dark;

const EDGE_PT = 8;
const STALK_PT = 9;
const STEP_PT = 17;
const SPOT_RADIUS_PT = 3.5;
const BARB_PT = 6;
const STEPS_UP = { pinned: [0, 1, 2, 3, -2], centred: [0, 1, -1, 2, -2] };

// `barbs` are the angles of the short strokes at the first end and at the last.
const LINE_STYLES = {
  ruler: { stroke: measure, strokeOpacity: 0.8, barbs: [90, 90] },
  protractor: { stroke: measure, strokeOpacity: 0.7, dash: [3, 4] },
  extension: { stroke: muted, strokeOpacity: 0.8, dash: [3, 5] },
  spot: { stroke: ink, strokeWidth: 1.3 },
  real: { stroke: ink, strokeWidth: 1.8, barbs: [0, 30] },
  virtual: { stroke: ink, strokeWidth: 1.8, dash: [3, 5], barbs: [0, 30] },
};

function barbAt(tip, tail, angleDeg) {
  const end = (turn) => plus(tip, times(directionOf(headingDeg(tip, tail) + turn), BARB_PT));
  return [end(-angleDeg), tip, end(angleDeg)];
}

function lineShapes(points, { barbs, ...style }) {
  if (points.includes(null)) return [];
  if (points.length === 1) return [circle(points[0], SPOT_RADIUS_PT, style)];
  if (!barbs) return [polyline(points, style)];
  const ends = barbs.map((angleDeg, end) => barbAt(points[end], points[1 - end], angleDeg));
  return [polyline(points, style), polylines(ends, { ...style, dash: null })];
}

function lettering(text, at, frame) {
  const shapes = annotationShapes({ kind: "label", points: [fromScreen(frame, at)], text }, frame);
  const boxes = shapes.map(textBox);
  const half = Math.max(...boxes.map(({ right }) => right)) - at[0];
  const box = {
    left: at[0] - half,
    right: at[0] + half,
    top: boxes[0].top,
    bottom: boxes.at(-1).bottom,
  };
  return { shapes, box };
}

/** A caption slides to stay in the picture and steps aside from those already `taken`. */
function captionShapes({ text, isPinned }, [x, y], frame, taken) {
  const { box } = lettering(text, [0, 0], frame);
  const within = (value, half, side) =>
    half + EDGE_PT > side / 2 ? side / 2 : clamp(value, half + EDGE_PT, side - half - EDGE_PT);
  const rest = isPinned ? y - STALK_PT - box.bottom : y;
  const free = STEPS_UP[isPinned ? "pinned" : "centred"]
    .map((step) => [
      within(x, box.right, frame.width),
      within(rest - step * STEP_PT * frame.textScale, box.bottom, frame.height),
    ])
    .map((at) => lettering(text, at, frame))
    .find((choice) => !taken.some((other) => boxesOverlap(other, choice.box)));
  if (!free) return { stalks: [], letters: [] };
  taken.push(free.box);
  // prettier-ignore
  const stalk = polyline([[x, y], [x, clamp(y, free.box.top, free.box.bottom)]], { stroke: muted, strokeOpacity: 0.7 });
  return { stalks: isPinned ? [stalk] : [], letters: free.shapes };
}

/** The corners that the 2D/3D switch and the buttons lie over. */
const controlsIn = ({ width, height }) => [
  { left: 0, top: 0, right: 112, bottom: 58 },
  { left: width - 168, top: height - 58, right: width, bottom: height },
];

/** A scheme's labels, measures and images as an SVG to lay over the picture. */
export function marksSvg({ lines, captions }, camera, size, textScale) {
  const frame = createFrame({ view: { zoom: 1, cx: 0, cy: 0 }, ...size, textScale });
  const project = (point) => {
    const { x, y, z } = new Vector3(...point).project(camera);
    return Math.abs(z) > 1 ? null : [((1 + x) * size.width) / 2, ((1 - y) * size.height) / 2];
  };
  const taken = controlsIn(size);
  const written = captions.flatMap((caption) => {
    const at = project(caption.point);
    return at && isOnScreen(frame, at) ? [captionShapes(caption, at, frame, taken)] : [];
  });
  const shapes = [
    ...lines.flatMap(({ points, style }) => lineShapes(points.map(project), LINE_STYLES[style])),
    ...written.flatMap(({ stalks }) => stalks),
    ...written.flatMap(({ letters }) => letters),
  ];
  return shapesToSvg(shapes, size);
}

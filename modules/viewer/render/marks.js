import { Vector3 } from "three";

import { clamp, directionOf, headingDeg, plus, times } from "../../basics/index.js";
import {
  annotationShapes,
  boxesOverlap,
  createFrame,
  fromScreen,
  isOnScreen,
  overlayShapes,
  PALETTES,
  plated,
  polyline,
  polylines,
  textBox,
} from "../../drawing/index.js";

const { ground, ink, muted, measure } = PALETTES.dark;

const EDGE_PT = 8;
const STALK_PT = 9;
const STEP_PT = 17;
const END_STOP_PT = 6;
const STEPS_UP = { pinned: [0, 1, 2, 3, -2], centred: [0, 1, -1, 2, -2] };

function endStop(end, other) {
  const side = (turn) => plus(end, times(directionOf(headingDeg(end, other) + turn), END_STOP_PT));
  return [side(-90), side(90)];
}

const LINE_SHAPES = {
  ruler: ([a, b]) =>
    polylines([[a, b], endStop(a, b), endStop(b, a)], { stroke: measure, strokeOpacity: 0.8 }),
  protractor: (points) => polyline(points, { stroke: measure, strokeOpacity: 0.7, dash: [3, 4] }),
  dial: (points) =>
    polyline(points, { fill: ground, fillOpacity: 0.75, stroke: muted, strokeWidth: 0.8 }),
  field: (points) => polyline(points, { stroke: ink, strokeWidth: 1.6 }),
};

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
function captionShapes({ text, isPinned, isReading }, [x, y], frame, taken) {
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
  const letters = free.shapes.flatMap((shape) =>
    isReading ? plated({ ...shape, fill: measure }, frame) : shape,
  );
  return { stalks: isPinned ? [stalk] : [], letters };
}

/** A drawing's frame in which the board is seen through the camera, which looks `focus` ahead. */
function frameThrough(camera, stance, { focus, ...options }) {
  const { width, height } = options;
  function project([boardX, boardY, boardZ = 0]) {
    const seen = new Vector3(...stance.toRoom([boardX, boardY, boardZ]));
    seen.applyMatrix4(camera.matrixWorldInverse);
    // What is behind the camera goes far off to its own side, so a line to it still leaves the frame.
    const { x, y } = seen
      .setZ(Math.min(seen.z, -focus / 1000))
      .applyMatrix4(camera.projectionMatrix);
    return [((1 + x) * width) / 2, ((1 - y) * height) / 2];
  }
  const [cx, cy] = stance.toBoard(camera.localToWorld(new Vector3(0, 0, -focus)).toArray());
  const zoom = (height * camera.projectionMatrix.elements[5]) / (2 * focus);
  return createFrame({ ...options, view: { zoom, cx, cy }, project });
}

const isText = ({ type }) => type === "text";

/** Polarization has marks of its own. An arrow would hide the picture that it stands for. */
function overlaysIn(frame, { overlays, trace, hasPictures }) {
  const shapesWith = (changes) => {
    const shown = { ...overlays, polarization: false, ...changes };
    return overlayShapes(
      { elements: trace.elements, annotations: [], overlays: shown },
      trace,
      frame,
    );
  };
  if (!hasPictures) return shapesWith();
  const paths = shapesWith({ objectArrows: false }).filter((shape) => !isText(shape));
  return [...paths, ...shapesWith().filter(isText)];
}

/** The board's own overlays in perspective, then its measures, labels and readings. */
export function markShapes({ marks, stance }, camera, options) {
  const { lines, captions, units } = marks;
  const frame = frameThrough(camera, stance, { ...options, ...units });
  const flat = createFrame({ ...options, view: { zoom: 1, cx: 0, cy: 0 } });
  const overlaid = overlaysIn(frame, marks);
  const taken = overlaid.filter(isText).map(textBox);
  const written = captions.flatMap((caption) => {
    const at = frame.project(caption.point);
    return isOnScreen(frame, at) ? [captionShapes(caption, at, flat, taken)] : [];
  });
  return [
    ...overlaid,
    ...lines.map(({ points, style }) => LINE_SHAPES[style](points.map(frame.project))),
    ...written.flatMap(({ stalks }) => stalks),
    ...written.flatMap(({ letters }) => letters),
  ];
}

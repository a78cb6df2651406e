import { clamp } from "../basics/index.js";
import { BEGAN, ENDED, startsGlow } from "../engine/index.js";
import { landmarksOfOverlays } from "../instruments/index.js";
import { boxCornersOf, isEye, isObject } from "../kinds/index.js";
import { clampZoom, createFrame, fromScreen, isOnScreen, toScreen } from "./frame.js";
import { annotationShapes } from "./marks/index.js";
import { textBox } from "./shapes.js";
import { stretchOf } from "./stretch.js";

// What must be in view is a list of spots: a world point, and the room in points that its symbol
// or label needs on each side, as [left, right] and [below, above].

const SYMBOL_ROOM = { source: 22, filter: 18, detector: 6, screen: 14, mirror: 6 };
const LEAST_SPAN_MM = 10;
const EMPTY_SPAN_MM = 220;
const LONE_SOURCE_SPAN_MM = 120;
const ESCAPE = { part: 0.22, leastIntensity: 0.2, mostSegments: 2000 };
const MARK = { room: 24, mostSpans: 6, mostSpansIfAsked: 50 };
const DISTANCES_ROOM = 64;
const EYE_CAPTION_ROOM = 30;
const MOST_ROOM = 0.3;
const REVEAL_ROOM = 30;
const FOLLOWING_IMAGES = ["image", "imageFoot", "seen"];

const spot = (point, room = 0) => ({ point, room: [[room, room], [room, room]] }); // prettier-ignore

const elementSpots = (element, room) => boxCornersOf(element).map((point) => spot(point, room));

function extent(spots, axis, zoom, mostRoom) {
  let [low, high] = [Infinity, -Infinity];
  for (const { point, room } of spots) {
    low = Math.min(low, point[axis] * zoom - Math.min(room[axis][0], mostRoom));
    high = Math.max(high, point[axis] * zoom + Math.min(room[axis][1], mostRoom));
  }
  return { size: high - low, middle: (low + high) / 2 / zoom, low: low / zoom, high: high / zoom };
}

const spanOf = (spots, stretch = 1) =>
  Math.max(extent(spots, 0, 1, 0).size, extent(spots, 1, stretch, 0).size);

function viewAround(spots, { width, height, stretch, headroom = 0 }) {
  const margin = clamp(0.04 * Math.min(width, height), 6, 40);
  const sizes = [width - 2 * margin, height - headroom - 2 * margin].map((size) =>
    Math.max(size, 1),
  );
  const extents = (zoom) =>
    sizes.map((size, axis) => extent(spots, axis, zoom * stretch ** axis, MOST_ROOM * size));
  let zoom = Math.max(...sizes) / Math.max(spanOf(spots, stretch), LEAST_SPAN_MM);
  // Symbols keep their size as the zoom falls, so it takes a few rounds to close in.
  for (let round = 0; round < 6; round++) {
    zoom /= Math.max(1, ...extents(zoom).map(({ size }, axis) => size / sizes[axis]));
  }
  const [cx, cy] = extents(zoom).map(({ middle }) => middle);
  return { zoom: clampZoom(zoom, stretch), stretch, cx, cy: cy + headroom / 2 / zoom / stretch };
}

/** A first stretch of each bright ray that leaves the bench, so that one sees where it goes. */
function escapeSpots(rays, span) {
  const spots = [];
  const reach = span < LEAST_SPAN_MM ? LONE_SOURCE_SPAN_MM : ESCAPE.part * span;
  const meetsNothing = rays.ended.every((end) => end === ENDED.ESCAPED);
  const stride = Math.ceil(rays.count / ESCAPE.mostSegments);
  for (let i = 0; i < rays.count; i += stride) {
    const isSpill = startsGlow(rays, i) || rays.began[i] === BEGAN.EMITTED;
    const leaves = rays.ended[i] === ENDED.ESCAPED && rays.intensity[i] >= ESCAPE.leastIntensity;
    if (!leaves || (isSpill && !meetsNothing)) continue;
    const [dx, dy] = [rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]];
    const part = (meetsNothing ? Math.max(reach, LONE_SOURCE_SPAN_MM) : reach) / Math.hypot(dx, dy);
    spots.push(spot([rays.x1[i] + part * dx, rays.y1[i] + part * dy]));
  }
  return spots;
}

/** The points that are marked on the board, unless one is so far off that it would dwarf the bench. */
function markSpots({ scheme, rays, landmarks }, parts, symbolScale) {
  const shown = landmarksOfOverlays(scheme, rays);
  // A focus outside a bench that is too long already would only make it smaller.
  const showsFoci = scheme.elements.some(isObject) && stretchOf(scheme) === 1;
  const wanted = landmarks
    ? [...shown, ...landmarks]
    : shown.filter(({ kind }) => kind === "image" || showsFoci);
  const mostMm = spanOf(parts) * (landmarks ? MARK.mostSpansIfAsked : MARK.mostSpans);
  const [across, up] = [0, 1].map((axis) => extent(parts, axis, 1, 0));
  const corners = ["low", "high"].map((end) => spot([across[end], up[end]]));
  return wanted
    .map(({ point }) => spot(point, MARK.room * symbolScale))
    .filter((mark) => spanOf([...corners, mark]) <= mostMm);
}

/** The same spots with room for the lines of u and v. A tall picture has as much above, to centre the axis. */
function overDistances({ elements, overlays }, spots, { height, weight = 1 }) {
  if (!overlays.equation || !elements.some(isObject)) return spots;
  const below = DISTANCES_ROOM * weight;
  return spots.map(({ point, room: [sides, [, above]] }) => ({
    point,
    room: [sides, [below, height > 4 * below ? below : Math.max(above, MARK.room)]],
  }));
}

/** A point that follows an image can go any distance, so it is framed only as that image is. */
const ownPoints = ({ points, attachments = [] }) =>
  points.filter((_, i) => !FOLLOWING_IMAGES.includes(attachments[i]?.to));

/** Lettering has a size on the board, so its corners are points like any others. */
function pointsOf(annotation) {
  if (!annotation.heightMm) return ownPoints(annotation);
  const frame = createFrame({
    width: 1,
    height: 1,
    view: { zoom: 1 / annotation.heightMm, cx: 0, cy: 0 },
  });
  return annotationShapes(annotation, frame)
    .map(textBox)
    .flatMap(({ left, right, top, bottom }) => [
      fromScreen(frame, [left, top]),
      fromScreen(frame, [right, bottom]),
    ]);
}

const labelSpots = (annotations, frame) =>
  annotations
    .filter(({ heightMm }) => !heightMm)
    .filter((annotation) => ownPoints(annotation).length === annotation.points.length)
    .flatMap((annotation) => annotationShapes(annotation, frame))
    .filter(({ type }) => type === "text")
    .map((label) => {
      const { x, y } = label;
      const { left, right, top, bottom } = textBox(label);
      // prettier-ignore
      return { point: fromScreen(frame, [x, y]), room: [[x - left, right - x], [bottom - y, y - top]] };
    });

/**
 * The view in which a scheme fills a picture. Beside a frame's options it takes `rays`, to leave
 * room for light that leaves; `labels: false`, to leave none for text; or `points`, to frame
 * exactly those. With a list of `landmarks`, it shows them, every marked focus and far images too.
 */
export function fitView(scheme, { rays, points, landmarks, labels = true, ...size }) {
  const picture = { ...size, stretch: points ? (scheme.overlays.stretch ?? 1) : stretchOf(scheme) };
  if (points)
    return viewAround(
      points.map((point) => spot(point)),
      picture,
    );
  const { symbolScale } = createFrame({ ...picture, view: scheme.view });
  const parts = [
    ...scheme.elements.flatMap((element) =>
      elementSpots(
        element,
        symbolScale *
          (labels && isEye(element) ? EYE_CAPTION_ROOM : (SYMBOL_ROOM[element.kind] ?? 0)),
      ),
    ),
    ...scheme.annotations
      .filter(({ kind }) => labels || kind !== "label")
      .flatMap((annotation) => pointsOf(annotation).map((point) => spot(point))),
  ];
  if (parts.length === 0)
    return {
      zoom: Math.max(2, picture.width / EMPTY_SPAN_MM),
      stretch: picture.stretch,
      cx: 0,
      cy: 0,
    };
  const spots = rays
    ? [
        ...(labels ? overDistances(scheme, parts, picture) : parts),
        ...escapeSpots(rays, spanOf(parts)),
        ...markSpots({ scheme, rays, landmarks }, parts, symbolScale),
      ]
    : parts;
  const withLabels = (view) =>
    viewAround(
      spots.concat(labelSpots(scheme.annotations, createFrame({ ...picture, view }))),
      picture,
    );
  const bare = viewAround(spots, picture);
  return labels && scheme.annotations.length > 0 ? withLabels(withLabels(bare)) : bare;
}

/** The least change of view that shows some elements and annotations, or null if they show. */
export function revealingView(items, frame) {
  const spots = items.flatMap((item) =>
    item.points
      ? ownPoints(item).map((point) => spot(point, REVEAL_ROOM))
      : elementSpots(item, REVEAL_ROOM),
  );
  if (spots.every(({ point }) => isOnScreen(frame, toScreen(frame, point)))) return null;
  const zoom = Math.min(frame.zoom, viewAround(spots, frame).zoom);
  const [cx, cy] = [frame.width, frame.height].map((size, axis) => {
    const scale = zoom * frame.stretch ** axis;
    const { low, high } = extent(spots, axis, scale, REVEAL_ROOM);
    return clamp([frame.cx, frame.cy][axis], high - size / 2 / scale, low + size / 2 / scale);
  });
  return { zoom, stretch: frame.stretch, cx, cy };
}

import { evenlyPicked } from "../../basics/index.js";
import { findConstruction, findImages } from "../../instruments/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, polygon, polyline, polylines } from "../shapes.js";
import { arrowCaptions } from "./arrowCaptions.js";
import { dashed, facing, hasRoomForCaptions, visibleParts } from "./pen.js";
import { imagePointers, pointerShapes } from "./pointers.js";

const MOST_IMAGES = 16;
const MOST_CAPTIONED = 3;
const MOST_EXTENSIONS = 5;
const SHORTEST_ARROW = 5;
const HEAD = 9;

function extensionShape(images, toFoci, frame) {
  const each = images.length > MOST_CAPTIONED ? 2 : MOST_EXTENSIONS;
  const lines = images.flatMap(({ point, extendedFrom }) =>
    evenlyPicked(extendedFrom, each).map((from) => [from, point]),
  );
  return polylines(visibleParts(frame, [...lines, ...toFoci]), {
    stroke: frame.colors.muted,
    strokeWidth: frame.symbolScale,
    strokeOpacity: 0.8,
    dash: [4 * frame.symbolScale, 4 * frame.symbolScale],
    cap: "butt",
  });
}

function pointShape({ point, isReal }, frame) {
  const { ink, ground } = frame.colors;
  return circle(toScreen(frame, point), 3.8 * frame.symbolScale, {
    fill: isReal ? ink : ground,
    stroke: isReal ? ground : ink,
    strokeWidth: 1.3 * frame.symbolScale,
  });
}

/** Solid for an object or a real image, and broken and hollow for a virtual one. */
function arrowShapes({ point, foot, isReal = true }, frame) {
  if (!foot) return [];
  const [base, tip] = [toScreen(frame, foot), toScreen(frame, point)];
  const { at, length } = facing(base, tip);
  if (length < SHORTEST_ARROW || !isOnScreen(frame, base, length)) return [];
  const { ink, ground } = frame.colors;
  const head = Math.min(HEAD * frame.symbolScale, 0.6 * length);
  return [
    polyline([base, at(tip, -head)], {
      stroke: ink,
      strokeWidth: 2.2 * frame.symbolScale,
      dash: isReal ? undefined : [4 * frame.symbolScale, 3 * frame.symbolScale],
      cap: "butt",
    }),
    polygon([tip, at(tip, -head, head / 2), at(tip, -head, -head / 2)], {
      fill: isReal ? ink : ground,
      stroke: ink,
      strokeWidth: 1.2 * frame.symbolScale,
    }),
  ];
}

/** Where an ideal lens or mirror is extended, as on paper, to meet a principal ray. */
export function planeShapes(rays, frame) {
  const parts = visibleParts(frame, findConstruction(rays).planes);
  const line = { stroke: frame.colors.glassEdge, strokeOpacity: 0.7, ...dashed(frame, [2, 3]) };
  return parts.length > 0 ? [polylines(parts, line)] : [];
}

export function imageShapes(overlays, rays, frame, covered) {
  const found = findImages(rays);
  const images = found.images.slice(0, MOST_IMAGES);
  const pointers = imagePointers({ overlays, rays }, frame);
  const isCaptioned = images.length <= MOST_CAPTIONED && hasRoomForCaptions(frame);
  const named = { images, pointers, rays, withSize: overlays.objectArrows, covered };
  const arrowOf = (item) => (overlays.objectArrows ? arrowShapes(item, frame) : []);
  return [
    ...(overlays.images ? [extensionShape(images, findConstruction(rays).toFoci, frame)] : []),
    ...found.objects.flatMap(arrowOf),
    ...images.flatMap((image) => {
      const arrow = arrowOf(image);
      return arrow.length > 0 ? arrow : [pointShape(image, frame)];
    }),
    ...pointers.flatMap((pointer) => pointerShapes(pointer, frame)),
    ...(isCaptioned ? arrowCaptions(named, frame) : []),
  ];
}

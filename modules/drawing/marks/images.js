import { findImages } from "../../instruments/index.js";
import { formatReading, t, withoutTrailingZeros } from "../../text/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { boxesOverlap, circle, polygon, polyline, polylines, text, textBox } from "../shapes.js";
import { facing, hasRoomForCaptions, keptInside, visibleParts } from "./pen.js";

const MOST_IMAGES = 16;
const MOST_CAPTIONED = 3;
const MOST_EXTENSIONS = 5;
const SHORTEST_ARROW = 5;
const HEAD = 9;

/** A few of a list, evenly chosen, with its first and last. */
function sampled(list, most) {
  if (list.length <= most) return list;
  return Array.from(
    { length: most },
    (_, i) => list[Math.round((i * (list.length - 1)) / (most - 1))],
  );
}

function extensionShape(images, frame) {
  const each = images.length > MOST_CAPTIONED ? 2 : MOST_EXTENSIONS;
  const lines = images.flatMap(({ point, extendedFrom }) =>
    sampled(extendedFrom, each).map((from) => [from, point]),
  );
  return polylines(visibleParts(frame, lines), {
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

function captionShape({ point, foot, isReal, magnification }, withSize, frame) {
  const [x, y] = toScreen(frame, point);
  const side = foot && foot[1] > point[1] + 1 / frame.zoom ? 1 : -1;
  const kind = isReal ? "real" : "virtual";
  const name =
    withSize && magnification
      ? t(`board:images.${kind}Magnified`, {
          magnification: withoutTrailingZeros(formatReading(magnification, 1, 2)),
        })
      : t(`board:images.${kind}`);
  const at = [x, y + side * 15 * frame.textScale];
  return keptInside(frame, text(frame, at, name, { fontSize: 11 }));
}

function captionShapes(images, withSize, frame) {
  if (images.length > MOST_CAPTIONED || !hasRoomForCaptions(frame)) return [];
  const captions = [];
  for (const image of images.filter(({ point }) => isOnScreen(frame, toScreen(frame, point)))) {
    const caption = captionShape(image, withSize, frame);
    if (!captions.some((other) => boxesOverlap(textBox(other), textBox(caption))))
      captions.push(caption);
  }
  return captions;
}

export function imageShapes(overlays, rays, frame) {
  const found = findImages(rays);
  const images = found.images.slice(0, MOST_IMAGES);
  const arrowOf = (item) => (overlays.objectArrows ? arrowShapes(item, frame) : []);
  return [
    ...(overlays.images ? [extensionShape(images, frame)] : []),
    ...found.objects.flatMap(arrowOf),
    ...images.flatMap((image) => {
      const arrow = arrowOf(image);
      return arrow.length > 0 ? arrow : [pointShape(image, frame)];
    }),
    ...captionShapes(images, overlays.objectArrows, frame),
  ];
}

import { distance, midpoint, nearest, toLocal } from "../../basics/index.js";
import { annotationCaption, nameWavelengths } from "../../drawing/index.js";
import { outlineOf } from "../../engine/index.js";
import { findImages } from "../../instruments/index.js";
import { standsOnEdge } from "../../kinds/index.js";
import { boxAround } from "./extent.js";

const NAMES_WITHIN_GAUGES = 14;
const MOST_IMAGES = 8;
const MOST_CAPTIONED_IMAGES = 3;

const onBoard = ([x, y]) => [x, y, 0];
const lineOf = (points, style) => ({ points: points.map(onBoard), style });

function imageMarks({ images: showsExtensions, objectArrows }, trace) {
  if (!showsExtensions && !objectArrows) return { lines: [], captions: [] };
  const { objects, images: allImages } = findImages(trace);
  const images = allImages.slice(0, MOST_IMAGES);
  const extensions = images.flatMap(({ point, extendedFrom }) =>
    extendedFrom.length > 0
      ? [lineOf([extendedFrom[0], point, extendedFrom.at(-1)], "extension")]
      : [],
  );
  const arrows = [...objects, ...images]
    .filter(({ foot }) => foot)
    .map(({ foot, point, isReal = true }) => lineOf([foot, point], isReal ? "real" : "virtual"));
  return {
    lines: [
      ...(showsExtensions ? extensions : []),
      ...(objectArrows ? arrows : images.map(({ point }) => lineOf([point], "spot"))),
    ],
    captions: (images.length > MOST_CAPTIONED_IMAGES ? [] : images).map(({ point, isReal }) => ({
      point: onBoard(point),
      text: isReal ? "Real image" : "Virtual image",
      isPinned: true,
    })),
  };
}

/**
 * What is written over the picture: `captions` at points, and `lines` through points.
 * A caption that `isPinned` stands above its point on a stalk; any other is centred on it.
 */
export function marksOf({ annotations, overlays }, trace, units) {
  const { lines, captions } = imageMarks(overlays, trace);
  for (const annotation of annotations) {
    const { kind, points, text } = annotation;
    if (kind !== "label") {
      const point = onBoard(kind === "ruler" ? midpoint(...points) : points[1]);
      lines.push(lineOf(points, kind));
      captions.push({ point, text: annotationCaption(annotation, units), isPinned: true });
    } else if (text.trim()) captions.push({ point: onBoard(points[0]), text, isPinned: false });
  }
  return { lines, captions };
}

/** On the board a part is named beside its rim. On the bench, that place is above it. */
export function pinToParts(captions, elements, sizes) {
  const parts = elements
    .filter(standsOnEdge)
    .map((element) => ({ element, half: boxAround(outlineOf(element).flat()).size[1] / 2 }));
  const partOf = ({ point, isPinned }) => {
    const gapTo = ({ element, half }) => {
      const [u, v] = toLocal(element, point);
      return Math.abs(v) < half ? Infinity : distance([1.6 * u, Math.abs(v)], [0, half]);
    };
    return isPinned ? null : nearest(parts, gapTo, NAMES_WITHIN_GAUGES * sizes.gauge)?.element;
  };
  return captions.map((caption) => {
    const part = partOf(caption);
    if (!part) return caption;
    return { ...caption, point: [part.x, part.y, sizes.halfHeightOf(part)], isPinned: true };
  });
}

/** The wavelengths of each source and each glowing dye, written above it. */
export function wavelengthCaptions(rays, sizes) {
  const emitters = rays.map((ray) =>
    ray.fanRoot?.medium?.props.fluorescent ? ray.fanRoot.medium : ray.source,
  );
  return [...new Set(emitters)].map((emitter) => ({
    point: [
      emitter.x,
      emitter.y,
      sizes.isRound(emitter) ? sizes.halfHeightOf(emitter) : sizes.gauge,
    ],
    text: nameWavelengths(emitter.props.wavelengthsNm ?? [emitter.props.emissionNm]),
    isPinned: true,
  }));
}

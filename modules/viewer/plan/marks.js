import { distance, middleItem, midpoint, nearest, toLocal } from "../../basics/index.js";
import { annotationCaption, nameWavelengths } from "../../drawing/index.js";
import { formatIntensity, hitOn, polarizationFigure } from "../../instruments/index.js";
import { boxCornersOf, isDetector, outlineOf, standsOnEdge } from "../../kinds/index.js";
import { along, boxAround, reachOf } from "./extent.js";

/**
 * Words over the picture.
 * @typedef {object} Caption
 * @property {number[]} point of the board
 * @property {string} text
 * @property {boolean} isPinned it stands above its point on a stalk, and is not centred on it
 * @property {boolean} [isReading]
 */

const NAMES_WITHIN_GAUGES = 14;
const DIAL = { gauges: 5, fromIntensity: 0.05, most: 24 };
const CIRCLE = polarizationFigure([0, 0, 1])[0];

const onBoard = ([x, y]) => [x, y, 0];

/** The annotations, as `captions` and as `lines` through points. */
export function annotationMarks(annotations, units) {
  const [lines, captions] = [[], []];
  for (const annotation of annotations) {
    const { kind, points, text } = annotation;
    if (kind === "line" || kind === "arrow") {
      lines.push({ points: points.map(onBoard), style: "field" });
    } else if (kind !== "label") {
      const point = onBoard(kind === "ruler" ? midpoint(...points) : points[1]);
      lines.push({ points: points.map(onBoard), style: kind });
      captions.push({ point, text: annotationCaption(annotation, units), isPinned: true });
    } else if (text.trim()) captions.push({ point: onBoard(points[0]), text, isPinned: false });
  }
  return { lines, captions };
}

function topOf(element, { sizes, stance }) {
  if (stance.isUpright) {
    const { centre, high } = boxAround(boxCornersOf(element));
    return [centre[0], high[1] + sizes.gauge, 0];
  }
  const hasHeight = standsOnEdge(element) || sizes.isRound(element);
  return [element.x, element.y, hasHeight ? sizes.halfHeightOf(element) : sizes.gauge];
}

const above = (element, text, plan) => ({ point: topOf(element, plan), text, isPinned: true });

/** On the board a part is named beside its rim. When the board lies flat, that place is above it. */
export function pinToParts(captions, plan) {
  const { elements, sizes, stance } = plan;
  if (stance.isUpright) return captions;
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
    return part ? above(part, caption.text, plan) : caption;
  });
}

/** Each detector's reading, as the board gives it. */
export const readingCaptions = (plan, readings) =>
  plan.elements.filter(isDetector).map((detector) => ({
    ...above(detector, formatIntensity(hitOn(detector, readings)), plan),
    isReading: true,
  }));

/** The wavelengths of each source and each glowing dye. */
export function wavelengthCaptions(plan) {
  const emitters = plan.rays.map((ray) =>
    ray.fanRoot?.medium?.props.fluorescent ? ray.fanRoot.medium : ray.source,
  );
  return [...new Set(emitters)].map((emitter) => {
    const { wavelengthsNm, emissionNm } = emitter.props;
    return above(emitter, nameWavelengths(wavelengthsNm ?? [emissionNm]), plan);
  });
}

/** The board's dial on each beam, but set across the light, so that it shows the field's true direction. */
export function polarizationLines({ beams, box, sizes }, { s1, s2, s3 }) {
  const radius = DIAL.gauges * sizes.gauge;
  const centres = [];
  return beams.slice(0, DIAL.most).flatMap((beam) => {
    const ray = middleItem(middleItem(beam));
    const { length } = reachOf(ray, box);
    const [x, y] = along(ray, Math.min(length / 2, 5 * radius));
    const isCrowded =
      length < 2 * radius || centres.some((it) => distance(it, [x, y]) < 2 * radius);
    if (isCrowded || ray.intensity < DIAL.fromIntensity) return [];
    centres.push([x, y]);
    const [dx, dy] = ray.heading;
    const lineOf = (run, size, style) => ({
      points: run.map(([out, left]) => [x - size * left * dy, y + size * left * dx, size * out]),
      style,
    });
    const figure = polarizationFigure([s1, s2, s3].map((values) => values[ray.index]));
    return [
      lineOf(CIRCLE, radius, "dial"),
      ...figure.map((run) => lineOf(run, 0.8 * radius, "field")),
    ];
  });
}

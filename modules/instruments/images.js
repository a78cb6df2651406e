import { distance, memoized } from "../basics/index.js";
import { ENDED, endOf, startOf } from "../engine/index.js";
import {
  hasOpenings,
  isFilter,
  isMirror,
  isPrism,
  isSource,
  limitsBeam,
  sendsBundle,
} from "../kinds/index.js";
import { LINE_NM } from "../materials/index.js";
import { hasOpticalAxis } from "../scheme/index.js";
import { findBundles, meanAxis, waistOf } from "./bundles.js";
import { across, along, axisOf, footOn, pointOn } from "./axes.js";

const MOST_OBJECTS = 6;
const MOST_SEGMENTS_READ = 30_000;
const FURTHEST_MM = 20_000;
const NEAREST_MM = 0.01;
/** An image is sharp while its blur is under this part of the bundle's width where it set out. */
const SHARP_BELOW = 0.05;
/** Shorter stretches of air lie inside a compound lens, where nobody looks for an image. */
const OPEN_AIR_MM = 15;

const shinesBundle = (element) => isSource(element) && element.enabled && sendsBundle(element);

const isPoint = (element) => shinesBundle(element) && !element.props.beamWidthMm;

const isStar = (element) => shinesBundle(element) && !element.props.spreadDeg;

/** The segments of the one wavelength that is nearest to the middle of the spectrum. */
function ofOneColour({ wavelengthNm }, segments) {
  let chosen = wavelengthNm[segments[0]];
  for (let k = 1; k < segments.length; k++) {
    const nm = wavelengthNm[segments[k]];
    if (nm !== chosen && Math.abs(nm - LINE_NM.d) < Math.abs(chosen - LINE_NM.d)) chosen = nm;
  }
  return segments.filter((i) => wavelengthNm[i] === chosen);
}

function middleThree(rays, segments) {
  const { cos, sin } = meanAxis(rays, segments);
  return segments
    .map((i) => {
      const dx = rays.x2[i] - rays.x1[i];
      const dy = rays.y2[i] - rays.y1[i];
      return { i, alignment: (dx * cos + dy * sin) / Math.hypot(dx, dy) };
    })
    .sort((a, b) => b.alignment - a.alignment)
    .slice(0, 3)
    .map(({ i }) => i);
}

/** A wide bundle may have no one image. An eye takes in only a narrow pencil, which has. */
function sharpWaist(rays, segments) {
  const waist = waistOf(rays, segments);
  if (!waist) return null;
  const reach = Math.abs(waist.fromStartMm);
  if (waist.blurMm > SHARP_BELOW * waist.spread * reach) {
    return segments.length > 3 ? sharpWaist(rays, middleThree(rays, segments)) : null;
  }
  return reach > NEAREST_MM && reach < FURTHEST_MM ? { waist, segments } : null;
}

function imageOf(rays, bundle) {
  const { ended, medium } = rays;
  const isLast = (i) => ended[i] === ENDED.ESCAPED || ended[i] === ENDED.DETECTED;
  const found = sharpWaist(rays, ofOneColour(rays, bundle.segments));
  if (!found) return null;
  const { waist, segments } = found;
  const image = (isReal, extendedFrom) => ({ point: waist.point, isReal, extendedFrom });

  if (waist.fromStartMm < 0) {
    const isOpen = (i) => medium[i] < 0 && distance(startOf(rays, i), endOf(rays, i)) > OPEN_AIR_MM;
    const seen = segments.filter((i) => isLast(i) || isOpen(i)).map((i) => startOf(rays, i));
    return seen.length > 0 ? image(false, seen) : null;
  }
  if (waist.toEndMm >= 0 || segments.some((i) => ended[i] === ENDED.ESCAPED))
    return image(true, []);
  const caught = segments.filter(isLast).map((i) => endOf(rays, i));
  return caught.length > 0 ? image(true, caught) : null;
}

/** The axis as a flat mirror shows it. */
function mirrored(axis, mirror) {
  const normal = axisOf(mirror);
  const [x, y] = pointOn(normal, -along(normal, axis.x, axis.y), across(normal, axis.x, axis.y));
  const facing = 2 * (axis.cos * normal.cos + axis.sin * normal.sin);
  return { x, y, cos: axis.cos - facing * normal.cos, sin: axis.sin - facing * normal.sin };
}

/** The axis on which a bundle's image stands, or null once a prism has bent it. */
function axisAfter(before, element, reflected) {
  if (hasOpticalAxis(element)) return axisOf(element);
  if (!before || isPrism(element)) return null;
  if (!reflected) return before;
  return isMirror(element) || isFilter(element) ? mirrored(before, element) : null;
}

/** An object stands on the axis of the nearest lens or mirror, or else of the nearest pinhole. */
function axisNear(source, elements) {
  let nearest = null;
  let least = Infinity;
  for (const element of elements) {
    const { enabled, x, y } = element;
    if (!enabled || !limitsBeam(element)) continue;
    const rank = Math.hypot(x - source.x, y - source.y) + (hasOpenings(element) ? FURTHEST_MM : 0);
    if (rank < least) [nearest, least] = [element, rank];
  }
  return nearest && axisOf(nearest);
}

/**
 * `{objects, images}` of a trace. An object is `{point, foot}`: a point source, and its foot on the
 * axis. An image adds `isReal`, its `magnification` in size, and the points from which rays must be
 * `extendedFrom` to reach it. `foot` and `magnification` are null where they have no meaning.
 */
export const findImages = memoized((rays) => {
  const { elements } = rays;
  const objects = new Map();
  elements.forEach((source, index) => {
    if (objects.size === MOST_OBJECTS || !(isPoint(source) || isStar(source))) return;
    const point = [source.x, source.y];
    const axis = isPoint(source) ? axisNear(source, elements) : null;
    objects.set(index, { point, axis, foot: axis && footOn(axis, point) });
  });

  const axes = new Map();
  const images = [];
  const count = objects.size > 0 ? Math.min(rays.count, MOST_SEGMENTS_READ) : 0;
  for (const bundle of findBundles(rays, (index) => objects.has(index), count)) {
    const object = objects.get(bundle.source);
    const axis = bundle.parent
      ? axisAfter(axes.get(bundle.parent), elements[bundle.element], bundle.reflected)
      : object.axis;
    axes.set(bundle, axis);
    const image = bundle.parent && bundle.segments.length > 1 && imageOf(rays, bundle);
    const isThere = ({ point }) => distance(point, image.point) < NEAREST_MM;
    if (!image || isThere(object) || images.some(isThere)) continue;
    const foot = object.foot && axis && footOn(axis, image.point);
    const height = foot ? distance(object.point, object.foot) : 0;
    const magnification = height > NEAREST_MM ? distance(image.point, foot) / height : null;
    images.push({ ...image, foot, magnification });
  }
  return { objects: Array.from(objects.values()).filter(({ foot }) => foot), images };
});

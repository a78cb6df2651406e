import { distance, tanDeg } from "../basics/index.js";
import { isObject } from "../kinds/index.js";

/**
 * How large an object or image is: its height, or at infinity the tangent of its angular size. The
 * other is null. Both are negative when it is inverted.
 * @typedef {{heightMm: ?number, slope: ?number}} Size
 */

const near = (heightMm) => ({ heightMm, slope: null });
const distant = (slope) => ({ heightMm: null, slope });

function sizeOfSource(source, { point, foot }) {
  if (!isObject(source)) return point ? near(foot ? distance(point, foot) : 0) : distant(0);
  const { atInfinity, angularSizeDeg, heightMm } = source.props;
  return atInfinity ? distant(tanDeg(angularSizeDeg)) : near(heightMm);
}

function sizeAfter({ heightMm, slope }, { image, objectMm, imageMm, magnification }) {
  if (heightMm === null) return image.point ? near(-imageMm * slope) : distant(slope);
  return image.point ? near(magnification * heightMm) : distant(heightMm / objectMm);
}

function sizesFrom(first, stages) {
  let size = first;
  return [first, ...stages.map((stage) => (size = sizeAfter(size, stage)))];
}

/** The Size of a source, and then of its image by each of the `stages`. */
export const sizesAlong = (source, imaging, stages) =>
  sizesFrom(sizeOfSource(source, imaging.object), stages);

/** The same for a source whose own size is 1, so that each is a magnification. */
export const scalesAlong = (stages) =>
  sizesFrom(stages[0].object.point ? near(1) : distant(1), stages);

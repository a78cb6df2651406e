import { distance, groupBy, spreadOf, sumOf } from "../basics/index.js";
import { ENDED, endsOf, traceRays } from "../engine/index.js";
import { pathTo } from "../instruments/index.js";
import { isMirror } from "../kinds/index.js";

const MOST_SEGMENTS = 200;
const FAINTEST_ARM = 0.02;

const isSplitter = (element) => isMirror(element) && element.props.reflectance < 1;

/** Whether a mirror is on one of two ways by which a ray reaches a screen, within its coherence length. */
export function isInInterferometer(element, elements) {
  if (!isMirror(element) || !elements.some(isSplitter)) return false;
  const rays = traceRays(elements, { budget: MOST_SEGMENTS });
  const ways = [...rays.ended.keys()]
    .filter((i) => rays.ended[i] === ENDED.DETECTED && rays.intensity[i] > FAINTEST_ARM)
    .map((i) => pathTo(rays, i));
  const lengthOf = (way) => sumOf(way, (i) => distance(...endsOf(rays, i)));
  const together = groupBy(ways, (way) => `${way[0]} ${rays.element[way.at(-1)]}`);
  return [...together.values()].some(
    (arms) =>
      arms.length > 1 &&
      spreadOf(arms.map(lengthOf)) < 2 * elements[rays.source[arms[0][0]]].props.coherenceMm &&
      arms.flat().some((i) => elements[rays.element[i]] === element),
  );
}

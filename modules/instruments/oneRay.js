import { memoized, middleItem, turnDeg, withValueAt } from "../basics/index.js";
import { traceRays } from "../engine/index.js";
import { isSource } from "../kinds/index.js";
import { headingOf, pathFrom } from "./paths.js";

/** The brightest path is traced first, so a small budget loses nothing of it. */
const ONE_PATH_BUDGET = 2000;

const withoutGlow = (element) =>
  element.props.fluorescent ? withValueAt(element, ["props", "quantumYield"], 0) : element;

// Several readings are usually taken from one ray.
const tracesOf = memoized(() => new Map());

/** The middle ray of a source, in one wavelength, with every other source off. */
export function traceOneRay(
  source,
  elements,
  wavelengthNm = middleItem(source.props.wavelengthsNm),
) {
  const props = { ...source.props, wavelengthsNm: [wavelengthNm], rayCount: 1 };
  const [traces, key] = [tracesOf(elements), JSON.stringify({ ...source, props })];
  if (!traces.has(key)) {
    const others = elements.filter((element) => !isSource(element)).map(withoutGlow);
    traces.set(key, traceRays([{ ...source, props }, ...others], { budget: ONE_PATH_BUDGET }));
  }
  return traces.get(key);
}

/** How far such a ray is turned, on its brightest path unless another is given. */
export const deviationOf = (rays, path = pathFrom(rays, 0)) =>
  rays.count === 0 ? null : Math.abs(turnDeg(headingOf(rays, 0), headingOf(rays, path.at(-1))));

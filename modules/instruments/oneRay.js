import { clamp, memoized, middleItem, turnDeg, withValueAt } from "../basics/index.js";
import { traceRays } from "../engine/index.js";
import { faceCountOf, isSource } from "../kinds/index.js";
import { headingOf, pathFrom } from "./paths.js";

/** The brightest path is traced first, so a small budget loses nothing of it. */
const BUDGET = { timesFaces: 400_000, least: 100, most: 2000 };

/** As many segments as a search among some whole elements can trace without holding up a touch. */
export const searchBudget = (elements, mostSegments = BUDGET.most) =>
  clamp(BUDGET.timesFaces / faceCountOf(elements), BUDGET.least, mostSegments);

const withoutGlow = (element) =>
  element.props.fluorescent ? withValueAt(element, ["props", "quantumYield"], 0) : element;

// Several readings are usually taken from one ray.
const benchOf = memoized((elements) => ({
  others: elements.filter((element) => !isSource(element)).map(withoutGlow),
  traces: new Map(),
}));

/** The few rays of one source, with every other source off. */
export function traceAlone(source, elements, mostSegments) {
  const [{ others, traces }, key] = [benchOf(elements), JSON.stringify(source)];
  if (!traces.has(key)) {
    const budget = searchBudget(others, mostSegments);
    traces.set(key, traceRays([source, ...others], { budget }));
  }
  return traces.get(key);
}

/** The same for the middle ray of a source, in one wavelength. */
export function traceOneRay(
  source,
  elements,
  wavelengthNm = middleItem(source.props.wavelengthsNm),
) {
  const props = { ...source.props, wavelengthsNm: [wavelengthNm], rayCount: 1 };
  return traceAlone({ ...source, props }, elements);
}

/** How far such a ray is turned, on its brightest path unless another is given. */
export const deviationOf = (rays, path = pathFrom(rays, 0)) =>
  rays.count === 0 ? null : Math.abs(turnDeg(headingOf(rays, 0), headingOf(rays, path.at(-1))));

import { middleItem, turnDeg, withValueAt } from "../basics/index.js";
import { polarizationOf, traceRays } from "../engine/index.js";
import { elementLabel, hasOpticalAxis, isSource, takesReadings } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { focalLengths } from "./lens/report.js";
import { headingOf, pathFrom } from "./paths.js";

/** The brightest path is traced first, so a small budget loses nothing of it. */
const ONE_PATH_BUDGET = 2000;

const SCREEN_READINGS = [
  { id: "intensity", unit: "share", ofHit: ({ intensity }) => intensity },
  { id: "spot", unit: "mm", ofHit: ({ spotMm }) => spotMm },
  { id: "centroid", unit: "mm", ofHit: ({ centroidMm }) => centroidMm },
  {
    id: "polarization",
    unit: "share",
    ofHit: ({ stokes }) => stokes && polarizationOf(...stokes).degree,
  },
];

const withoutGlow = (element) =>
  element.props.fluorescent ? withValueAt(element, ["props", "quantumYield"], 0) : element;

/** How far the middle ray of a source's middle wavelength is turned, on its brightest path. */
function beamDeviation(elements, index) {
  const { props, ...source } = elements[index];
  const wavelengthsNm = [middleItem(props.wavelengthsNm)];
  const rays = traceRays(
    [
      { ...source, props: { ...props, wavelengthsNm, rayCount: 1 } },
      ...elements.filter((element) => !isSource(element)).map(withoutGlow),
    ],
    { budget: ONE_PATH_BUDGET },
  );
  if (rays.count === 0) return null;
  return Math.abs(turnDeg(headingOf(rays, 0), headingOf(rays, pathFrom(rays, 0).at(-1))));
}

/**
 * Everything that can be read from some elements, as `{id, label, unit}`; a unit is "mm", "deg" or
 * "share". Each has `ofElements`, which takes the same list with other numbers in it, or `ofHit`,
 * which takes what `measure` finds on its `element`. Both give null when there is nothing to read.
 */
export function readingsOf(elements) {
  const ofEach = (isWanted, readingsAt) =>
    elements.flatMap((element, index) =>
      (element.enabled && isWanted(element) ? readingsAt(index) : []).map(({ id, ...rest }) => ({
        id: `${id}:${element.id}`,
        label: phrase(`measure:sweep.readings.${id}`, { name: elementLabel(element, elements) }),
        element,
        ...rest,
      })),
    );
  const ofLenses = (id, figure) => ({
    id,
    label: phrase(`measure:figures.${id}`),
    unit: "mm",
    ofElements: (list) => focalLengths(list)[figure],
  });
  return [
    ...ofEach(takesReadings, () => SCREEN_READINGS),
    ...ofEach(isSource, (index) => [
      { id: "deviation", unit: "deg", ofElements: (list) => beamDeviation(list, index) },
    ]),
    ...(elements.some(hasOpticalAxis)
      ? [ofLenses("focalLength", "eflMm"), ofLenses("backFocalLength", "bflMm")]
      : []),
  ];
}

import { polarizationOf } from "../engine/index.js";
import { elementLabel, hasOpticalAxis, isSource, takesReadings } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { focalLengths } from "./lens/report.js";
import { deviationOf, traceOneRay } from "./oneRay.js";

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
      {
        id: "deviation",
        unit: "deg",
        ofElements: (list) => deviationOf(traceOneRay(list[index], list)),
      },
    ]),
    ...(elements.some(hasOpticalAxis)
      ? [ofLenses("focalLength", "eflMm"), ofLenses("backFocalLength", "bflMm")]
      : []),
  ];
}

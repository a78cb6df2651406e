// Which readings a table starts with: those that a teacher would ask for on such a bench.
import { imagingOf, stagesToShow } from "../instruments/index.js";
import {
  FEWEST_GRATING_OPENINGS,
  isDetector,
  isDiffractor,
  isEye,
  isPrism,
  isScreen,
  isSource,
} from "../kinds/index.js";
import { AT_TURNING_SURFACE, measuresOf, readQuantities } from "../quantities/index.js";

const MOST_OPTICS = 2;

const each = (names, element, ...options) => names.map((name) => [name, element.id, ...options]);

function ofImages(elements) {
  const imaging = imagingOf(elements).find(({ isObject, object }) => isObject || object.point);
  const ids = [...new Set(imaging ? stagesToShow(imaging).map(({ elementId }) => elementId) : [])];
  if (ids.length > MOST_OPTICS) {
    return [["objectDistance", ids[0]], ["imageDistance", ids.at(-1)], ["totalMagnification", imaging.sourceId]]; // prettier-ignore
  }
  const names = ["objectDistance", "imageDistance", ...(ids.length === 1 ? ["magnification"] : [])];
  return ids.flatMap((id) => each(names, { id }));
}

function ofRay(elements) {
  const source = elements.find((it) => it.enabled && isSource(it));
  if (!source) return [];
  const atSurface = (...names) => each(names, source, AT_TURNING_SURFACE);
  const [reflectance, reflection] = readQuantities(
    atSurface("reflectanceS", "reflection"),
    elements,
  );
  if (reflectance === null) return reflection === null ? [] : atSurface("incidence", "reflection");
  return [
    ...atSurface("incidence", "refraction"),
    ...each(elements.some(isPrism) ? ["deviation"] : [], source),
  ];
}

function ofPattern(elements) {
  const [plate, screen] = [isDiffractor, isScreen].map((is) =>
    elements.find((it) => it.enabled && is(it)),
  );
  if (!plate) return [];
  const { count } = plate.props;
  if (!screen || count >= FEWEST_GRATING_OPENINGS) return each(["orderAngle"], plate);
  return each([count > 1 ? "fringeSpacing" : "centralWidth"], screen);
}

/** The quantities of the bench's main law, and of every ruler, protractor and detector. */
export function suggestedReadings({ elements, annotations }) {
  const ofAll = (isWanted, ...names) =>
    elements.filter((it) => it.enabled && isWanted(it)).flatMap((it) => each(names, it));
  const ofLaw = [ofPattern, ofImages, ofRay].reduce(
    (found, of) => (found.length > 0 ? found : of(elements)),
    [],
  );
  const readings = [
    ...ofLaw,
    ...measuresOf(annotations),
    ...ofAll((it) => isDetector(it) && !isEye(it), "intensity"),
  ];
  return readings.length > 0 ? readings : ofAll(isScreen, "intensity", "litWidth");
}

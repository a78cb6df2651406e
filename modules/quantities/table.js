// Every named quantity. A new one is a row here, a name in quantities.json and a line in
// docs/contributing/quantities.md.
import { asinDeg, spreadOf } from "../basics/index.js";
import { polarizationOf } from "../engine/index.js";
import { deviationOf, focalLengths } from "../instruments/index.js";
import {
  hasOrders,
  isBlock,
  isEye,
  isLens,
  isMirror,
  isSource,
  takesReadings,
} from "../kinds/index.js";
import { ofImage, ofInstrument, ofOptic, ofSight, orderAngle, sightlinesOf } from "./images.js";
import { MEASURES } from "./measures.js";
import { TRUTH } from "./operators.js";
import * as ray from "./rays.js";
import * as screen from "./screens.js";

/**
 * @typedef {object} Quantity
 * @property {(element: object) => boolean} suits  which elements have it
 * @property {string} unit
 * @property {Function} read  `(element, options, {elements, signConvention})` gives its value, or
 *   nothing where it has none. It is a generator if the quantity `needsLight`
 * @property {boolean} [needsLight]  it asks `measure`, which can be too slow for the main thread
 */

const rows = (suits, table, more) =>
  Object.entries(table).map(([name, [unit, read]]) => [name, { suits, unit, read, ...more }]);

const formsImages = (element) => isLens(element) || isMirror(element) || isBlock(element);
const widthOf = (ends) => (ends ? spreadOf(ends) : 0);
const ofReport =
  (figure) =>
  (source, _options, { elements }) =>
    focalLengths(elements.filter((it) => it === source || !isSource(it)))[figure];
const { shadow, umbra } = screen.SHADE;

/** @type {Object<string, Quantity>} */
export const QUANTITIES = Object.fromEntries([
  ...rows(isSource, {
    incidence: ["deg", ray.atSurface((face) => face.incidenceDeg)],
    reflection: ["deg", ray.atSurface(ray.reflectionDeg)],
    refraction: ["deg", ray.atSurface((face) => face.refractionDeg)],
    criticalAngle: ["deg", ray.atSurface(({ n1, n2 }) => asinDeg(n2 / n1))],
    reflectanceS: ["share", ray.atSurface((face) => face.Rs)],
    reflectanceP: ["share", ray.atSurface((face) => face.Rp)],
    isTotallyReflected: [TRUTH, ray.atSurface((it) => it.isInterface && it.refractionDeg === null)],
    deviation: ["deg", ray.ofRay(({ rays, path }) => deviationOf(rays, path))],
    displacement: ["mm", ray.ofRay(ray.displacementMm)],
    reflections: ["", ray.ofRay(ray.reflectionCount)],
    meets: [TRUTH, ray.ofRay(ray.meets)],
    landingX: ["mm", ray.landingPlace(0)],
    landingY: ["mm", ray.landingPlace(1)],
    pathLength: ["mm", ray.onArrival(ray.pathLengthMm)],
    opticalPath: ["mm", ray.ofWave((wave) => wave.opticalPathMm)],
    speed: ["× 10⁸ m/s", ray.ofWave((wave) => wave.speedMPerS / 1e8)],
    frequency: ["THz", ray.ofWave((wave) => wave.frequencyHz / 1e12)],
    wavelength: ["nm", ray.ofWave((wave) => wave.wavelengthNm)],
    totalMagnification: ["", ofInstrument("totalMagnification")],
    angularMagnification: ["", ofInstrument("angularMagnification")],
    systemFocalLength: ["mm", ofReport("eflMm")],
    backFocalLength: ["mm", ofReport("bflMm")],
  }),
  ...rows(formsImages, {
    objectDistance: ["mm", ofOptic("objectDistance")],
    imageDistance: ["mm", ofOptic("imageDistance")],
    focalLength: ["mm", ofOptic("focalLength")],
    power: ["D", ofOptic("power")],
    imageHeight: ["mm", ofOptic("imageHeight")],
    magnification: ["", ofOptic("magnification")],
    imageX: ["mm", ofImage(({ point }) => point[0])],
    imageY: ["mm", ofImage(({ point }) => point[1])],
    isReal: [TRUTH, ofImage(({ isReal }) => isReal)],
    isVirtual: [TRUTH, ofImage(({ isReal }) => !isReal)],
  }),
  ...rows(isEye, {
    sees: [TRUTH, ofSight(Boolean)],
    seesFoot: [TRUTH, (...given) => sightlinesOf(...given, true).length > 0],
    seesSharply: [TRUTH, ofSight((line) => line?.focus === "sharp")],
    apparentDistance: ["mm", ofSight((line) => line?.distanceMm)],
    accommodation: ["D", ofSight((line) => line?.accommodationD)],
    focusError: ["D", ofSight((line) => line?.blurD)],
  }),
  ...MEASURES,
  ...rows(hasOrders, { orderAngle: ["deg", orderAngle] }),
  ...rows(
    takesReadings,
    {
      intensity: ["share", screen.ofHit(screen.intensityOf)],
      spot: ["mm", screen.ofHit((hit) => hit.spotMm)],
      centroid: ["mm", screen.ofHit((hit) => hit.centroidMm)],
      litWidth: ["mm", screen.ofHit((hit) => widthOf(hit.spanMm))],
      polarization: [
        "share",
        screen.ofHit((it) => it.stokes && polarizationOf(...it.stokes).degree),
      ],
      brightness: ["share", screen.atPlace("brightness")],
      pathDifference: ["nm", screen.atPlace("pathDifferenceNm")],
      fringeSpacing: ["fineMm", screen.fringeSpacing],
      centralWidth: ["fineMm", screen.centralWidth],
      shadowWidth: ["mm", screen.ofShade(shadow, widthOf)],
      shadowBottom: ["mm", screen.ofShade(shadow, (ends) => ends?.[0])],
      shadowTop: ["mm", screen.ofShade(shadow, (ends) => ends?.[1])],
      umbraWidth: ["mm", screen.ofShade(umbra, widthOf)],
    },
    { needsLight: true },
  ),
]);

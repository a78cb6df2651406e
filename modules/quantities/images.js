// Images and orders, with the numbers and signs that the live equation shows.
import { memoized, nearest } from "../basics/index.js";
import { traceRays } from "../engine/index.js";
import { imagingOf, searchBudget, sightsOf } from "../instruments/index.js";
import { diffractionWorkings, imageWorkings } from "../textbook/index.js";

const raysOf = memoized((elements) => traceRays(elements, { budget: searchBudget(elements) }));

/** What an optic makes of the light of the first source that it images, or of a given one. */
export const stageAt = (optic, elements, sourceId) =>
  imagingOf(elements)
    .filter((imaging) => !sourceId || imaging.sourceId === sourceId)
    .flatMap(({ chains }) => chains.flat())
    .find(({ elementId }) => elementId === optic.id);

export const ofImage = (read) => (optic, options, bench) => {
  const image = stageAt(optic, bench.elements, options.source)?.image;
  return image?.point ? read(image) : null;
};

const workingsFor = (sourceId, { elements, signConvention }) =>
  imageWorkings(raysOf(elements), signConvention).filter(
    ({ id }) => !sourceId || id.startsWith(`${sourceId} `),
  );

export const ofOptic = (id) => (optic, options, bench) =>
  workingsFor(options.source, bench).find(({ elementId }) => elementId === optic.id)?.quantities[id]
    ?.value;

/** Of all the optics that a source's light passes. */
export const ofInstrument = (id) => (source, _options, bench) =>
  workingsFor(source.id, bench).at(-1)?.quantities[id]?.value;

/** The ways by which an eye sees a source, or an Object's tip or foot, by way of any `element`. */
export const sightlinesOf = (eye, { source, element }, { elements }, isFoot = false) =>
  (sightsOf(elements).find(({ eyeId }) => eyeId === eye.id)?.sightlines ?? []).filter(
    (line) =>
      Boolean(line.isFoot) === isFoot &&
      (!source || line.sourceId === source) &&
      (!element || line.elementIds.includes(element)),
  );

export const ofSight = (read) => (eye, options, bench) =>
  read(sightlinesOf(eye, options, bench)[0]);

export function orderAngle(plate, { order = 1, wavelengthNm = 0 }, { elements }) {
  const working = nearest(
    diffractionWorkings(raysOf(elements)).filter(({ elementId }) => elementId === plate.id),
    ({ quantities }) => Math.abs(quantities.wavelength.value - wavelengthNm),
    Infinity,
  );
  return (working?.quantities[`maximum${order}`] ?? working?.quantities[`minimum${order}`])?.value;
}

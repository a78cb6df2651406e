// What the question page leaves out.
import { ENDED } from "../engine/index.js";
import {
  branchesOf,
  findFoci,
  findImages,
  findIncidences,
  showsImages,
} from "../instruments/index.js";
import {
  hasOpticalAxis,
  isDiffractor,
  isExtendedSource,
  isIdealOptic,
  isObject,
  isScreen,
} from "../kinds/index.js";
import { legCountOf, withFirstLegs } from "../reveal/index.js";
import { t } from "../text/index.js";

/**
 * All that the answer page draws: a LitScheme, with its `readings` and its elements' `values`.
 * @typedef {object} Content
 *
 * What the question page shows of it: `rays`, which is "none", "first" or "all", and true or false
 * for each of the PARTS.
 * @typedef {object} Shown
 */

const isLabel = ({ kind }) => kind === "label";
const isNearObject = (element) => isObject(element) && !element.props.atInfinity;
const hasImages = ({ overlays, rays }) =>
  showsImages(overlays) && findImages(rays).images.length > 0;
const always = () => true;

/** Whether a Content `has` each, and whether it `isGiven`: part of the question, never of the answer. */
const PARTS = {
  values: { has: ({ values }) => values.length > 0, isGiven: always },
  foci: {
    has: ({ overlays, elements }) => overlays.axis && findFoci(elements).foci.length > 0,
    // Parallel light goes to the focus, which is then the answer.
    isGiven: ({ elements }) => elements.some(isNearObject) && elements.some(isIdealOptic),
  },
  angles: {
    has: ({ overlays, rays }) => overlays.normals && findIncidences(rays).flat().length > 0,
    // They are drawn only on the rays that are.
    isGiven: always,
  },
  images: { has: (content) => hasImages(content) || content.elements.some(isObject) },
  screens: {
    has: ({ elements }) => elements.some(isScreen),
    // Behind a lens or a curved mirror, a screen marks the image.
    isGiven: ({ elements }) => elements.some(isDiffractor) || !elements.some(hasOpticalAxis),
  },
  readings: { has: ({ readings }) => readings.hits.length > 0 },
  rulers: { has: ({ annotations }) => !annotations.every(isLabel) },
  labels: { has: ({ annotations }) => annotations.some(isLabel) },
};

/** Which rays to draw from an Object or a wide lamp is part of the answer, and so is one that lands at once. */
function givenRays({ elements, rays }) {
  const areChosen = elements.some((it) => isNearObject(it) || isExtendedSource(it));
  const landAtOnce = branchesOf(rays, -1).some((i) => rays.ended[i] === ENDED.DETECTED);
  return areChosen || landAtOnce || legCountOf(rays) < 2 ? "none" : "first";
}

/** @returns {Shown} for the parts that a Content has: as `chosen`, or else only what is given. */
export function shownOf(content, chosen) {
  const parts = Object.entries(PARTS)
    .filter(([, { has }]) => has(content))
    .map(([id, { isGiven }]) => [id, chosen[id] ?? isGiven?.(content) ?? false]);
  return { rays: chosen.rays ?? givenRays(content), ...Object.fromEntries(parts) };
}

/** The Content of the question page. */
export function questionOf(content, shown) {
  const { elements, annotations, overlays, rays, readings, values } = content;
  const hasAllRays = shown.rays === "all";
  return {
    ...content,
    elements: shown.screens ? elements : elements.filter((it) => !isScreen(it)),
    annotations: annotations.filter((it) => (isLabel(it) ? shown.labels : shown.rulers)),
    overlays: {
      ...overlays,
      ...(!shown.images && { images: false, objectArrows: false, equation: false }),
      ...(!shown.angles && { normals: false }),
      ...(!hasAllRays && { light: "rays" }),
    },
    hidesFoci: !shown.foci,
    rays: hasAllRays ? rays : withFirstLegs(rays, shown.rays === "first" ? 1 : 0),
    readings: shown.readings ? readings : undefined,
    values: shown.values ? values : [],
  };
}

/** What the page says until the teacher writes something else. A scheme's name is often its answer. */
export function wordsFor(content) {
  const id = content.elements.some(isDiffractor)
    ? "pattern"
    : hasImages(content)
      ? "image"
      : "path";
  return { title: t(`worksheet:titles.${id}`), text: t(`worksheet:instructions.${id}`) };
}

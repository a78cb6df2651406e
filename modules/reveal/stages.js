import { showsImages } from "../instruments/index.js";
import { isEye } from "../kinds/index.js";
import { legCountOf, withFirstLegs } from "./legs.js";

const PLACES_ON_THE_BENCH = ["centre", "outline", "focus", "cardinalPoint", "objectFoot"];

const NO_FINDINGS = { images: false, objectArrows: false, equation: false, light: "rays" };

/** Whether an annotation tells nothing of where the light goes. A free ruler may well do. */
function isGiven({ kind, points, attachments = [] }) {
  return points.every((_, i) =>
    attachments[i] ? PLACES_ON_THE_BENCH.includes(attachments[i].to) : kind === "label",
  );
}

const hasFindings = ({ elements, overlays }) =>
  showsImages(overlays) || overlays.equation || overlays.light !== "rays" || elements.some(isEye);

/** The steps from no light to a whole LitScheme: one for each leg, and one for what follows from them. */
export const stageCountOf = (lit) =>
  Math.max(1, legCountOf(lit.rays.draft ?? lit.rays) + Number(hasFindings(lit)));

/** A LitScheme with so many legs of its light, and nothing that tells where the rest goes. */
export const revealedTo = ({ elements, annotations, overlays, rays }, legs) => ({
  elements,
  annotations: annotations.filter(isGiven),
  overlays: { ...overlays, ...NO_FINDINGS },
  rays: withFirstLegs(rays.draft ?? rays, legs),
});

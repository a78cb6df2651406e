import { atanDeg, gapToLine, MM_PER_METRE } from "../basics/index.js";
import { endsOf } from "../engine/index.js";
import { imagingOf, mainStagesOf, stagesToShow } from "../instruments/index.js";
import {
  elementLabel,
  hasOpticalAxis,
  isIdealOptic,
  isLens,
  isMirror,
  NORMAL_NEAR_POINT_MM,
} from "../kinds/index.js";
import { phrase, SIGN_CONVENTIONS, subscriptOf } from "../text/index.js";
import { scalesAlong, sizesAlong } from "./sizes.js";
import { equation, over, quantity, TIMES, working } from "./working.js";

const SAME_SIZE_WITHIN = 5e-4;
const HOLDS_WITHIN = 5e-3;
const MOST_SOURCES = 3;
const MOST_FACTORS = 12;
const RAYS_READ = { most: 2000, faintest: 0.3 };

/** "Real, inverted, diminished". Without a magnification, only the sign of the height is known. */
function natureOf({ isReal, magnification, isUpright = magnification > 0 }) {
  const kind = isReal ? "real" : "virtual";
  const way = isUpright ? "upright" : "inverted";
  const excess = Math.abs(magnification) - 1;
  let size = excess > 0 ? "magnified" : "diminished";
  if (Math.abs(excess) < SAME_SIZE_WITHIN) size = "sameSize";
  return phrase(`textbook:natures.${kind}.${way}.${magnification === null ? "plain" : size}`);
}

/** Of the image that some stages make together. */
function verdictOn(stages) {
  const { image } = stages.at(-1);
  if (!image.point) return phrase("textbook:natures.atInfinity");
  const scale = scalesAlong(stages).at(-1).heightMm;
  const magnification = stages[0].object.point ? scale : null;
  return natureOf({ isReal: image.isReal, magnification, isUpright: scale > 0 });
}

/** In the Cartesian convention, distances are positive in the direction of the incident light. */
const signsOf = (reflects, isCartesian) => (isCartesian ? [-1, reflects ? -1 : 1] : [1, 1]);

function distancesOf(stage, [before, after]) {
  return {
    u: quantity("objectDistance", before * stage.objectMm, "mm"),
    v: quantity("imageDistance", after * stage.imageMm, "mm"),
    f: stage.focalMm && quantity("focalLength", after * stage.focalMm, "mm"),
  };
}

/** It does not hold for a lens with another medium on each side, which has two focal lengths. */
const obeysLensEquation = ({ objectMm, imageMm, focalMm }) =>
  Math.abs(focalMm / objectMm + focalMm / imageMm - 1) < HOLDS_WITHIN;

function distanceEquation({ u, v, f }, stage, reflects, isCartesian) {
  if (!f) return reflects && equation("planeMirror", v, "=", "−", u);
  if (!obeysLensEquation(stage)) return null;
  const [ofU, ofV, ofF] = [u, v, f].map((it) => over("1", it));
  const sum = isCartesian ? [ofV, reflects ? "+" : "−", ofU] : [ofU, "+", ofV];
  return equation(reflects ? "mirror" : "lens", ...sum, "=", ofF);
}

/** How far from an image's tip the worst of the drawn rays passes. */
function missOf(rays, source, optic, { image: { point } }) {
  const { elements, element, parent, medium, intensity } = rays;
  let most = 0;
  for (let i = 0; i < Math.min(rays.count, RAYS_READ.most); i++) {
    const leaves = elements[element[parent[i]]] === optic && elements[medium[i]] !== optic;
    if (!leaves || elements[rays.source[i]] !== source || intensity[i] < RAYS_READ.faintest)
      continue;
    most = Math.max(most, gapToLine(point, endsOf(rays, i)));
  }
  return quantity("aberration", most, "mm");
}

const sizeQuantity = ({ heightMm, slope }, heightId, angleId) =>
  heightMm === null ? quantity(angleId, atanDeg(slope), "deg") : quantity(heightId, heightMm, "mm");

/** What an eye just behind the last lens gains, if it has an image to look at: `{M, law, others}`. */
function angularWorking(stages, lastOptic) {
  const last = stages.at(-1);
  const isTelescope = !stages[0].object.point;
  const powered = stages.filter(({ focalMm }) => focalMm);
  const isInstrument = isTelescope ? powered.length > 1 : last.focalMm > 0;
  if (!isInstrument || !isLens(lastOptic) || last.image.isReal || !last.object.point) return null;
  const slope = scalesAlong(stages).at(-2).heightMm / last.objectMm;
  const M = quantity("angularMagnification", isTelescope ? slope : slope * NORMAL_NEAR_POINT_MM);
  const result = (others, ...terms) => ({ M, others, law: equation("angular", M, "=", ...terms) });
  const u = quantity("eyepieceDistance", last.objectMm, "mm");
  if (!isTelescope) {
    const D = quantity("nearPoint", NORMAL_NEAR_POINT_MM, "mm");
    if (stages.length === 1) return result([D], over(D, u));
    const m = quantity("objectiveMagnification", slope * last.objectMm);
    return result([m, D, u], m, TIMES, over(D, u));
  }
  const objective = quantity("objectiveFocalLength", -slope * last.objectMm, "mm");
  const isNormallyAdjusted = Math.abs(last.objectMm / last.focalMm - 1) < 1e-5;
  const eyepiece = isNormallyAdjusted ? quantity("eyepieceFocalLength", last.focalMm, "mm") : u;
  return result([objective, eyepiece], "−", over(objective, eyepiece));
}

function stageWorking({ rays, source, stages, optics, sizes, convention }, i) {
  const [stage, optic] = [stages[i], optics[i]];
  const [reflects, isCartesian] = [isMirror(optic), convention === "cartesian"];
  const signs = signsOf(reflects, isCartesian);
  const { u, v, f } = distancesOf(stage, signs);
  const law = distanceEquation({ u, v, f }, stage, reflects, isCartesian);
  const before = sizeQuantity(sizes[i], "objectHeight", "objectAngle");
  const after = sizeQuantity(sizes[i + 1], "imageHeight", "imageAngle");
  const hasSize = before.value !== 0;
  const m = stage.magnification !== null && quantity("magnification", stage.magnification);
  const byDistances = isCartesian && !reflects ? ["=", over(v, u)] : ["=", "−", over(v, u)];
  const ratios = [...(law ? byDistances : []), ...(hasSize ? ["=", over(after, before)] : [])];
  const isFromAfar = hasSize && f && !stage.object.point && stage.image.point;
  const sign = isCartesian && reflects ? [] : ["−"];
  const P = f && quantity("power", MM_PER_METRE / stage.focalMm, "D");
  const R = f && reflects && quantity("radius", 2 * f.value, "mm");
  const isAberrated = hasOpticalAxis(optic) && !isIdealOptic(optic);
  const miss = isAberrated && stage.image.point && missOf(rays, source, optic, stage);
  const angular = stages.length === 1 && angularWorking(stages, optic);
  return working({
    id: `${source.id} image ${i}`,
    elementId: optic.id,
    title: elementLabel(optic, rays.elements),
    equations: [
      law,
      m && ratios.length > 0 && equation("magnification", m, ...ratios),
      isFromAfar && equation("distantImage", after, "=", ...sign, f, TIMES, "tan", before),
      R && equation("radius", R, "=", "2", TIMES, f),
      angular?.law,
    ],
    quantities: [u, v, f, R, P, hasSize && before, hasSize && after, m, miss].concat(
      angular ? [...angular.others, angular.M] : [],
    ),
    highlights: [
      !(law && f) && u,
      !law && v,
      m,
      miss,
      hasSize && after,
      hasSize && before,
      angular?.M,
    ],
    verdict: verdictOn([stage]),
    ...(law && f && { basis: { law: "imaging", signs, sourceId: i === 0 ? source.id : null } }),
    notes: [
      phrase(`textbook:conventions.${convention}`),
      i > 0 && phrase(`textbook:notes.${stage.object.isReal ? "relayed" : "virtualObject"}`),
      miss?.value > 0 && phrase(`textbook:notes.${reflects ? "realMirror" : "realLens"}`),
    ],
  });
}

function instrumentWorking({ source, stages, optics, sizes }) {
  const { totalMagnification } = stages.at(-1);
  const total = totalMagnification !== null && quantity("totalMagnification", totalMagnification);
  const each = stages.map(({ magnification }, i) =>
    quantity("stageMagnification", magnification, "", { number: i + 1, mark: subscriptOf(i + 1) }),
  );
  const hasProduct = each.length <= MOST_FACTORS && each.every(({ value }) => value !== null);
  const factors = hasProduct ? each : [];
  const product = factors.flatMap((factor, i) => [i === 0 ? "=" : TIMES, factor]);
  const angular = angularWorking(stages, optics.at(-1));
  const first = sizeQuantity(sizes[0], "objectHeight", "objectAngle");
  const size = first.value !== 0 && sizeQuantity(sizes.at(-1), "imageHeight", "imageAngle");
  // Where the light between two optics is parallel, neither has a magnification of its own.
  const ratio = factors.length > 0 ? product : size && ["=", over(size, first)];
  return working({
    id: `${source.id} instrument`,
    elementId: null,
    title: phrase("textbook:titles.together"),
    equations: [total && ratio && equation("total", total, ...ratio), angular?.law],
    quantities: [...factors, total, size && first, size, ...(angular?.others ?? []), angular?.M],
    highlights: [total && angular?.M, size],
    verdict: verdictOn(stages),
    notes: [angular && phrase("textbook:notes.angular")],
  });
}

/** A Working for each optic in the light's order, and after several, one for them all together. */
export function imageWorkings(rays, convention = SIGN_CONVENTIONS[0]) {
  const withId = (id) => rays.elements.find((element) => element.id === id);
  return imagingOf(rays.elements)
    .slice(0, MOST_SOURCES)
    .flatMap((imaging) => {
      const stages = mainStagesOf(imaging);
      const source = withId(imaging.sourceId);
      const optics = stages.map(({ elementId }) => withId(elementId));
      const sizes = sizesAlong(source, imaging, stages);
      const chain = { rays, source, stages, optics, sizes, convention };
      const each = stagesToShow(imaging).map((it) => stageWorking(chain, stages.indexOf(it)));
      return stages.length > 1 ? [...each, instrumentWorking(chain)] : each;
    })
    .filter(({ equations }) => equations.length > 0);
}

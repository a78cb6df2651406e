// What to say when a leg of a ray is drawn wrongly, as an id under `steps:feedback`.
import { BEGAN, describeFace } from "../../engine/index.js";
import { hasOpticalAxis, isMirror } from "../../kinds/index.js";
import { stageAt } from "../../quantities/index.js";

const ALONG_NORMAL_DEG = 0.5;

function sortOf(optic, elements) {
  const converges = stageAt(optic, elements)?.focalMm > 0;
  if (isMirror(optic)) return converges ? "concave" : "convex";
  return converges ? "converging" : "diverging";
}

function surfaceAdvice({ isInterface, incidenceDeg, refractionDeg, n1, n2 }, isReflected) {
  if (isInterface && refractionDeg === null) return "totalReflection";
  if (isReflected) return "reflects";
  if (!isInterface) return "direction";
  if (incidenceDeg < ALONG_NORMAL_DEG) return "alongNormal";
  return n2 > n1 ? "towardsNormal" : "awayFromNormal";
}

/** `arrivals` are the segments that end each leg of a part's ray. */
export function legAdvice(part, rays, arrivals, leg, elements) {
  const elementAt = (arrival) => rays.elements[rays.element[arrivals[arrival].segment]];
  const isPrincipal = part.aim && leg <= 1 && hasOpticalAxis(elementAt(0) ?? {});
  if (isPrincipal)
    return `rays.${sortOf(elementAt(0), elements)}.${part.aim}.${leg === 0 ? "in" : "out"}`;
  if (leg === 0) return part.through ? "towardMark" : "direction";
  if (hasOpticalAxis(elementAt(leg - 1))) return "throughImage";
  const { segment, next } = arrivals[leg - 1];
  return surfaceAdvice(describeFace(rays, segment), rays.began[next] === BEGAN.REFLECTED);
}

// A textbook lens or mirror is flat, yet it stands for one that brings all the rays from a point to
// its image in step.
import { distance, dot, minus, originOf, times, toLocal } from "../../basics/index.js";
import { BEGAN, endOf, endsOf, idealLensPathMm, mirrorFocalMm } from "../../engine/index.js";
import { isIdealOptic, isLens } from "../../kinds/index.js";
import { isParallel } from "../axes.js";
import { imagingOf } from "../images/imaging.js";

const toward = (from, to) => times(minus(to, from), 1 / (distance(from, to) || 1));

/** The optical path that such an optic adds at the start of segment `i`. At its centre it adds none. */
export function focusingPathMm(rays, i) {
  const before = rays.parent[i];
  const optic = rays.elements[rays.element[before]];
  if (!optic || !isIdealOptic(optic)) return 0;
  if (!isLens(optic) && rays.began[i] !== BEGAN.REFLECTED) return 0;
  const [hit, centre] = [endOf(rays, before), originOf(optic)];
  const [arriving, leaving] = [before, i].map((k) => toward(...endsOf(rays, k)));

  const stage = imagingOf(rays.elements)
    .filter(({ sourceId }) => sourceId === rays.elements[rays.source[i]].id)
    .flatMap(({ chains }) => chains.flat())
    .find(
      ({ elementId, object: { point } }) =>
        elementId === optic.id && point && isParallel(toward(point, hit), arriving),
    );
  if (stage) {
    /** How much further a wave about `point`, or a plane one, goes to the hit than to the centre. */
    function lagOf({ point }, heading) {
      if (!point) return dot(minus(hit, centre), heading);
      const toHit = dot(minus(hit, point), heading);
      return toHit - Math.sign(toHit) * distance(point, centre);
    }
    return lagOf(stage.image, leaving) - lagOf(stage.object, arriving);
  }

  // Any other ray is taken for one of a parallel bundle.
  const [[du, dv], [duAfter]] = [arriving, leaving].map((it) =>
    toLocal({ ...optic, x: 0, y: 0 }, it),
  );
  if (du * duAfter === 0) return 0;
  const { idealFocalMm, curvatureMm } = optic.props;
  const focalMm = idealFocalMm ?? mirrorFocalMm(curvatureMm, du < 0);
  return idealLensPathMm(focalMm, toLocal(optic, hit)[1], dv, Math.abs(du), Math.abs(duAfter));
}

import { memoized, RADIANS_PER_DEGREE } from "../../basics/index.js";
import { ENDED } from "../constants.js";
import { CurveStep } from "../optics/CurveStep.js";
import { solveAnyFace } from "../optics/faces.js";
import { Fresnel } from "../optics/fresnel.js";
import { IndexSurface, ONWARD } from "../optics/IndexSurface.js";
import { turnAlong } from "../optics/media.js";
import { Ray } from "../optics/Ray.js";
import { Hit } from "../scene/Hit.js";
import { Scene } from "../scene/Scene.js";

const sceneOf = memoized((rays) => new Scene(rays.elements));

/** A chord has the direction that its curve has halfway along. */
function aimAlongCurve(ray, lengthMm) {
  const step = new CurveStep();
  step.beginAt({ ...ray, x: ray.x - lengthMm * ray.dx, y: ray.y - lengthMm * ray.dy });
  step.take(lengthMm);
  ray.dx = step.endDx;
  ray.dy = step.endDy;
}

function replay(rays, i) {
  const scene = sceneOf(rays);
  const distance = Math.hypot(rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]);
  const ray = Object.assign(new Ray(), {
    x: rays.x2[i],
    y: rays.y2[i],
    dx: (rays.x2[i] - rays.x1[i]) / distance,
    dy: (rays.y2[i] - rays.y1[i]) / distance,
    wavelengthNm: rays.wavelengthNm[i],
    s1: rays.s1[i],
    s2: rays.s2[i],
    s3: rays.s3[i],
    source: rays.source[i],
    wave: rays.wave[i],
    medium: scene.mediumOf(rays.medium[i]),
  });
  turnAlong(ray, distance, scene.coherenceOf(ray));
  if (ray.medium.isGraded) aimAlongCurve(ray, distance / 2);
  const surface = scene.surfaces[rays.surface[i]];
  const hit = Object.assign(new Hit(true), { surface, distance, x: rays.x2[i], y: rays.y2[i] });
  hit.survey(scene, ray);
  return { ray, hit };
}

const degreesFromNormal = ({ dx, dy }, { nx, ny }) =>
  Math.atan2(Math.abs(dy * nx - dx * ny), dx * nx + dy * ny) / RADIANS_PER_DEGREE;

export function describeFace(rays, i) {
  if (rays.surface[i] < 0) return null;
  const { ray, hit } = replay(rays, i);
  const waves = new IndexSurface().setFor(ray, hit);
  const tangential = waves.tangentialOf(ray);
  const n1 = waves.indexAt(tangential);
  const landing = {
    x: hit.x,
    y: hit.y,
    normal: [0 - hit.nx, 0 - hit.ny],
    isInterface: rays.ended[i] === ENDED.FACE,
    incidenceDeg: degreesFromNormal(ray, hit),
    n1,
    stokes: [ray.s1, ray.s2, ray.s3],
  };
  if (!landing.isInterface) return { ...landing, refractionDeg: null, n2: n1, Rs: null, Rp: null };

  const { reflection } = solveAnyFace({ fresnel: new Fresnel(), waves }, ray, hit, tangential);
  const refracts = waves.set(hit.beyond, ray.s1 > 0, ray, hit).aim(ray, tangential, ONWARD);
  return {
    ...landing,
    refractionDeg: refracts ? degreesFromNormal(ray, hit) : null,
    n2: waves.indexAt(tangential),
    Rs: reflection.s,
    Rp: reflection.p,
  };
}

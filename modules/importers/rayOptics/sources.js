// Each source gets the power that the other program's detectors count for it, so readings agree.
import {
  clamp,
  groupBy,
  headingDeg,
  RADIANS_PER_DEGREE,
  roundToDigits,
  sumOf,
} from "../../basics/index.js";
import { ELEMENT_LIMITS, KINDS } from "../../kinds/index.js";
import { elementAt } from "../../scheme/index.js";
import { boardPoint, frameAlong, numberAt, pointsAt } from "./values.js";

export const USUAL_NM = 540;
const RAYS_IN_CIRCLE_PER_DENSITY = 500;
// So many rays run together into a glow, in which stray light is fainter than Glow usually shows it.
const GLOW = { fromRays: 100, overlays: { light: "glow", brightness: -0.6 } };
const RAYS_BESIDE_IMAGES = 8;

const wavelengthOf = (object, { hasColours }) =>
  hasColours ? numberAt(object, "wavelength", USUAL_NM) : USUAL_NM;

function sourceAt(frame, object, reading, { rays: given, power, ...props }) {
  const rays = reading.hidesRays ? Math.min(given, RAYS_BESIDE_IMAGES) : given;
  if (rays > ELEMENT_LIMITS.raysPerSource)
    reading.note("fewerRays", { most: ELEMENT_LIMITS.raysPerSource });
  if (rays >= GLOW.fromRays) Object.assign(reading.overlays, GLOW.overlays);
  const element = elementAt(frame, "source", {
    ...props,
    rayCount: clamp(Math.round(rays), 1, ELEMENT_LIMITS.raysPerSource),
    wavelengthsNm: [wavelengthOf(object, reading)],
    power: Math.max(KINDS.source.fields.power.min, roundToDigits(power, 9)),
  });
  return { element: { ...element, enabled: power > 0 } };
}

function lampAt([x, y], angleDeg, spreadDeg, object, reading) {
  const part = (RAYS_IN_CIRCLE_PER_DENSITY * spreadDeg) / 360;
  const rays = Math.max(2, part * reading.density + (spreadDeg < 360 ? 1 : 0));
  const power = part * numberAt(object, "brightness", 0.5);
  return sourceAt({ x, y, angleDeg }, object, reading, { spreadDeg, rays, power });
}

export const SOURCES = {
  SingleRay(object, reading) {
    const [[x, y], toward] = pointsAt(object, "p1", "p2");
    const frame = { x, y, angleDeg: headingDeg([x, y], toward) };
    return sourceAt(frame, object, reading, { rays: 1, power: numberAt(object, "brightness", 1) });
  },

  PointSource: (object, reading) => lampAt(boardPoint(object), 90, 360, object, reading),

  AngleSource(object, reading) {
    const [point, toward] = pointsAt(object, "p1", "p2");
    const spreadDeg = clamp(numberAt(object, "emisAngle", 36), 0, 360);
    const angleDeg = headingDeg(point, toward) - (object.symmetric === false ? spreadDeg / 2 : 0);
    return lampAt(point, angleDeg, spreadDeg, object, reading);
  },

  Beam(object, reading) {
    const { lengthMm, ...frame } = frameAlong(...pointsAt(object, "p1", "p2"));
    const spreadDeg = clamp(numberAt(object, "emisAngle", 0), 0, 360);
    const fans =
      1 + 2 * Math.floor((RAYS_IN_CIRCLE_PER_DENSITY * reading.density * spreadDeg) / 720);
    const half = (spreadDeg / 2) * RADIANS_PER_DEGREE;
    const isLambertian = object.lambert && spreadDeg > 0;
    if (isLambertian) reading.note("lambertian");
    return sourceAt({ ...frame, angleDeg: frame.angleDeg + 90 }, object, reading, {
      mode: spreadDeg > 0 ? "extended" : "beam",
      beamWidthMm: roundToDigits(lengthMm, 12),
      spreadDeg,
      rays: (fans * lengthMm * reading.density) / reading.lengthScale,
      power:
        lengthMm * numberAt(object, "brightness", 0.5) * (isLambertian ? Math.sin(half) / half : 1),
    });
  },
};

/** White light is made there by stacking sources. Those that differ only in colour become one. */
export function withColoursJoined(sources) {
  const likeness = (source) =>
    JSON.stringify({ ...source, props: { ...source.props, wavelengthsNm: 0 } });
  return [...groupBy(sources, likeness).values()].flatMap((alike) => {
    if (alike.length === 1) return alike;
    const batches = groupBy(alike.keys(), (i) => Math.floor(i / ELEMENT_LIMITS.wavelengths));
    return [...batches.values()].map((batch) => {
      const wavelengthsNm = batch.flatMap((i) => alike[i].props.wavelengthsNm);
      const power = roundToDigits(
        sumOf(batch, (i) => alike[i].props.power),
        9,
      );
      return { ...alike[0], props: { ...alike[0].props, wavelengthsNm, power } };
    });
  });
}

// A source with no width and no spread is one ray. It stands for a beam of about a millimetre, so
// at narrow slits it lights all the openings.
import { ENDED, openPartOf } from "../../engine/index.js";
import { diffractingWindowMm } from "../../kinds/index.js";
import { Family } from "./Family.js";
import { heightAxisOf, Leg, sineOn } from "./legs.js";
import { beamLike, sampleOf, shareOf } from "./samples.js";

export const LONE_RAY_MM = 1;

const ROUNDING_MM = 1e-9;

function lightsOpenings({ props, plate }, { v, opening }) {
  const widthMm = plate.isRuled ? props.count * props.pitchMm : props.widthMm;
  if (widthMm > LONE_RAY_MM) return false;
  if (props.count === 1 && !plate.isFine) return opening >= 0;
  return Math.abs(v) <= diffractingWindowMm(props) / 2 + ROUNDING_MM;
}

/** The end of a segment, moved along its plate to another part of the same plane wave. */
function slidTo(segment, v, opening) {
  const [alongX, alongY] = heightAxisOf(segment);
  const shift = v - segment.v;
  const [x, y] = [segment.x2 + shift * alongX, segment.y2 + shift * alongY];
  return {
    ...segment,
    x1: x,
    y1: y,
    x2: x,
    y2: y,
    lengthMm: 0,
    bends: null,
    spread: [],
    v,
    opening,
    intensity: segment.endIntensity,
    pathMm: segment.pathMm + shift * sineOn(segment),
    groupMm: segment.groupMm + shift * sineOn(segment),
    focalMm: 0,
    ended: ENDED.SHEET,
    isLoneRay: false,
  };
}

/** The strips, one in each opening, that a lone ray becomes at a plate. Null if it stays a ray. */
export function widenedAtPlate(layout, strip) {
  const { leg } = strip.samples[0];
  const surface = layout.surfaces[leg.surface];
  if (!leg.segment.isLoneRay || !surface?.plate || !lightsOpenings(surface, leg.segment))
    return null;
  const { openings, isRuled } = surface.plate;
  const gain = (strip.gain * shareOf(strip) * openPartOf(surface.props)) / openings.size;
  return Array.from(openings, ([opening, { from, to }]) => {
    const family = new Family(strip.before, (t) => {
      const segment = slidTo(leg.segment, from + t * (to - from), isRuled ? -1 : opening);
      return [new Leg(layout, segment, leg, leg.branch, leg.order)];
    });
    const samples = [0, 1].map((t) => sampleOf(t, t, family.legsAt(t)[0]));
    // A grating takes its bars' part itself.
    const light = { ...strip, family, steps: null, gain: isRuled ? strip.gain : gain };
    return beamLike(light, strip.before.next(samples[0].leg), samples);
  });
}

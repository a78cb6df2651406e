import { clamp, cosDeg, sinDeg } from "../../basics/index.js";
import { isExtendedSource } from "../../kinds/index.js";
import { LIMITS } from "../../scheme/index.js";
import { BEGAN } from "../constants.js";
import { startInCrystal } from "../optics/crystals.js";
import { stokesOfSource } from "../optics/polarization.js";
import { Ray } from "../optics/Ray.js";

function placeOnSource(ray, { element, cos, sin }, across, turn) {
  const { x, y, angleDeg, props } = element;
  ray.x = x - across * props.beamWidthMm * sin;
  ray.y = y + across * props.beamWidthMm * cos;
  ray.dx = props.spreadDeg === 0 ? cos : cosDeg(angleDeg + turn * props.spreadDeg);
  ray.dy = props.spreadDeg === 0 ? sin : sinDeg(angleDeg + turn * props.spreadDeg);
}

/** A source's ray, by its place in the width and in the spread, each from −0.5 to 0.5. */
export function startOnSource(element, across, turn = across) {
  const { angleDeg, props } = element;
  const { s1, s2, s3 } = stokesOfSource(props);
  const start = { x: NaN, y: NaN, dx: NaN, dy: NaN, s1, s2, s3 };
  placeOnSource(start, { element, cos: cosDeg(angleDeg), sin: sinDeg(angleDeg) }, across, turn);
  return start;
}

const FEWEST_RAYS_PER_FAN = 5;
const MOST_FANS = 3;
const NEARLY_PARALLEL_DEG = 5;

/** Place i of `count` from −0.5 to 0.5. Where those are one place, as on a circle, it has no `ends`. */
const evenPlace = (i, count, ends = 1) => (count === 1 ? 0 : i / (count - ends) - 0.5);

/**
 * An extended source is drawn as textbooks draw it, with a fan from each end, whose shadows bound
 * the penumbra. Nearly parallel light, as the Sun's, is a beam along each edge of its spread.
 */
function placeOnExtendedSource(ray, lamp, i, count) {
  const { spreadDeg } = lamp.element.props;
  const groups = Math.min(count, clamp(Math.floor(count / FEWEST_RAYS_PER_FAN), 2, MOST_FANS));
  const group = Math.floor((i * groups) / count);
  const [first, end] = [group, group + 1].map((k) => Math.ceil((k * count) / groups));
  const member = evenPlace(i - first, end - first, spreadDeg >= 360 ? 0 : 1);
  if (spreadDeg < NEARLY_PARALLEL_DEG) placeOnSource(ray, lamp, member, evenPlace(group, groups));
  else placeOnSource(ray, lamp, evenPlace(group, groups), member);
}

/** A source element as an emitter (see tracing/schedule.js). */
export class Lamp {
  constructor({ element, index }) {
    this.element = element;
    this.fullRayCount = Math.min(element.props.rayCount, LIMITS.raysPerSource);
    this.cos = cosDeg(element.angleDeg);
    this.sin = sinDeg(element.angleDeg);
    // With no width, or no spread, its rays are one family like any other source's.
    this.isExtended =
      isExtendedSource(element) && element.props.beamWidthMm * element.props.spreadDeg > 0;
    this.rayCount = 0;
    this.colourCount = 0;
    this.next = Object.assign(new Ray(), stokesOfSource(element.props));
    this.next.beginAs(BEGAN.EMITTED, index, -1);
    this.next.intensity = 1;
  }

  /** Thinning takes rays first, and wavelengths only from a source that is down to one ray. */
  countAt(density) {
    const { wavelengthsNm } = this.element.props;
    const rays = this.fullRayCount * density;
    if (rays >= 1) return Math.floor(rays) * wavelengthsNm.length;
    return Math.max(1, Math.floor(rays * wavelengthsNm.length));
  }

  prepare(density) {
    const count = this.countAt(density);
    this.colourCount = Math.min(count, this.element.props.wavelengthsNm.length);
    this.rayCount = count / this.colourCount;
    this.next.weight = this.element.props.power / count;
    return count;
  }

  launch(run, i) {
    const { next, colourCount } = this;
    const { wavelengthsNm } = this.element.props;
    const colour = i % colourCount;
    if (colour === 0) this.aim(run.scene, i / colourCount);
    next.wavelengthNm = wavelengthsNm[(((colour + 0.5) * wavelengthsNm.length) / colourCount) | 0];
    run.ray.copy(next);
    if (next.medium.crystal !== null) startInCrystal(run, run.ray);
  }

  /** Thinned rays are some of the full set, so that a picture only gains lines as it refines. */
  aim(scene, i) {
    const { next, rayCount } = this;
    const { props } = this.element;
    const ends = props.spreadDeg >= 360 ? 0 : 1;
    const gaps = this.fullRayCount - ends;
    const t = rayCount === 1 ? 0 : Math.round((i * gaps) / (rayCount - ends)) / gaps - 0.5;
    if (this.isExtended) placeOnExtendedSource(next, this, i, rayCount);
    else placeOnSource(next, this, t, t);
    next.medium = scene.mediumAhead(next);
  }
}

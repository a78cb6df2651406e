import { clamp, cosDeg, middleItem, nearest, sinDeg } from "../../basics/index.js";
import { isExtendedSource, isNearlyParallel } from "../../kinds/index.js";
import { LIMITS } from "../../scheme/index.js";
import { BEGAN } from "../constants.js";
import { startInCrystal } from "../optics/crystals.js";
import { stokesOfSource } from "../optics/polarization.js";
import { Ray } from "../optics/Ray.js";
import { Box } from "../scene/Box.js";
import { aimsAtSlits } from "./slitAims.js";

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

/** Place i of `count` from −0.5 to 0.5. Where those are one place, as on a circle, it has no `ends`. */
const evenPlace = (i, count, ends = 1) => (count === 1 ? 0 : i / (count - ends) - 0.5);

/**
 * An extended source is drawn as textbooks draw it, with a fan from each end, whose shadows bound
 * the penumbra. Nearly parallel light, as the Sun's, is a beam along each edge of its spread.
 */
function placeOnExtendedSource(i, count, ends) {
  const groups = Math.min(count, clamp(Math.floor(count / FEWEST_RAYS_PER_FAN), 2, MOST_FANS));
  const group = Math.floor((i * groups) / count);
  const [first, end] = [group, group + 1].map((k) => Math.ceil((k * count) / groups));
  return { t: evenPlace(i - first, end - first, ends), group: evenPlace(group, groups) };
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
    this.aims = null;
    this.moves = null;
    const { s1, s2, s3 } = stokesOfSource(element.props);
    this.next = new Ray();
    this.next.s1 = s1;
    this.next.s2 = s2;
    this.next.s3 = s3;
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

  /** Whether its rays are parallel, and all set out from the open air. */
  isBeamClearOf(parts) {
    const { x, y, props } = this.element;
    if (props.spreadDeg !== 0 || props.beamWidthMm === 0 || this.fullRayCount < 3) return false;
    const halfX = (props.beamWidthMm * Math.abs(this.sin)) / 2;
    const halfY = (props.beamWidthMm * Math.abs(this.cos)) / 2;
    const own = new Box(x - halfX, x + halfX, y - halfY, y + halfY);
    return !parts.some(({ box }) => box.overlaps(own));
  }

  /** From the start of one ray of a full beam to that of the next. */
  stepBetweenRays() {
    const gapMm = this.element.props.beamWidthMm / (this.fullRayCount - 1);
    return [-gapMm * this.sin, gapMm * this.cos];
  }

  launch(run, i) {
    const colour = i % this.colourCount;
    if (colour === 0) this.aim(run.scene, i / this.colourCount);
    this.launchColour(run, colour);
  }

  /** Launches one colour of the ray last aimed. */
  launchColour(run, colour) {
    const { next, colourCount } = this;
    const { wavelengthsNm } = this.element.props;
    next.wavelengthNm = wavelengthsNm[(((colour + 0.5) * wavelengthsNm.length) / colourCount) | 0];
    run.ray.copy(next);
    if (next.medium.crystal !== null) startInCrystal(run, run.ray);
  }

  /**
   * The place `t` of ray i in its fan or beam, and for an extended source that of its `group`.
   * Thinned rays are some of the full set, so that a picture only gains lines as it refines.
   */
  placeOf(i) {
    const { rayCount } = this;
    const ends = this.element.props.spreadDeg >= 360 ? 0 : 1;
    if (this.isExtended) return placeOnExtendedSource(i, rayCount, ends);
    const gaps = this.fullRayCount - ends;
    const t = rayCount === 1 ? 0 : Math.round((i * gaps) / (rayCount - ends)) / gaps - 0.5;
    return { t, group: 0 };
  }

  placeRay(ray, { t, group }) {
    if (!this.isExtended) placeOnSource(ray, this, t, t);
    else if (isNearlyParallel(this.element)) placeOnSource(ray, this, t, group);
    else placeOnSource(ray, this, group, t);
    return ray;
  }

  /** The places to which rays are moved, by their numbers, so that every lit slit has one. */
  movesToSlits(scene) {
    const { beamWidthMm, spreadDeg, wavelengthsNm } = this.element.props;
    const { s1, s2, s3 } = this.next;
    const startAt = (t) =>
      this.placeRay({ wavelengthNm: middleItem(wavelengthsNm), s1, s2, s3 }, { t, group: 0 });
    this.aims ??= beamWidthMm + spreadDeg > 0 ? aimsAtSlits(scene, startAt) : [];
    const moves = new Map();
    for (const { t, isLitBy } of this.aims) {
      const rays = Array.from({ length: this.rayCount }, (_, i) => ({ i, ...this.placeOf(i) }));
      const gapOf = (ray) => Math.abs(ray.t - t) + Math.abs(ray.group);
      const ray = nearest(
        rays.filter(({ i }) => !moves.has(i)),
        gapOf,
        Infinity,
      );
      if (ray !== null) moves.set(ray.i, ray.group === 0 && isLitBy(ray.t) ? ray : { t, group: 0 });
    }
    return moves;
  }

  aim(scene, i) {
    const { next } = this;
    if (i === 0) this.moves = this.movesToSlits(scene);
    this.placeRay(next, this.moves.get(i) ?? this.placeOf(i));
    next.medium = scene.mediumAhead(next);
  }
}

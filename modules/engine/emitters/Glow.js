import { BEGAN } from "../constants.js";
import { ROLE } from "../scene/Part.js";

const FEWEST_RAYS = 2584;
const MOST_RAYS = 17711;
const RAYS_ON_SMALLEST_SHEET = 160;

/** The largest Fibonacci number up to `limit`, and the one before it. */
function fibonacciUpTo(limit) {
  let stride = 1;
  let count = 1;
  while (count + stride <= limit + 0.5) {
    count += stride;
    stride = count - stride;
  }
  return { count, stride };
}

/** Enough rays that the sheet which looks smallest from the dye gets its share within 2%. */
function raysNeeded(scene, dye) {
  let needed = FEWEST_RAYS;
  for (const { isBody, isAperture, role, props, x, y } of scene.parts) {
    if (isBody || role === ROLE.WALL) continue;
    const sizeMm = isAperture || role === ROLE.IDEAL_LENS ? props.widthMm : props.lengthMm;
    const partOfCircle = sizeMm / (2 * Math.PI * Math.hypot(x - dye.x, y - dye.y));
    needed = Math.max(needed, RAYS_ON_SMALLEST_SHEET / partOfCircle);
  }
  return Math.min(MOST_RAYS, needed);
}

/** The segment just traced by `ray`, of which a dye took the part `absorptance`. */
export class Streak {
  constructor(ray, intensity, absorptance) {
    this.x = ray.x;
    this.y = ray.y;
    this.dx = ray.dx;
    this.dy = ray.dy;
    this.dye = ray.medium;
    this.source = ray.source;
    this.parent = ray.parent;
    this.absorptance = absorptance;
    this.intensity = intensity;
    this.share = intensity * ray.weight;
  }
}

/**
 * The light that one dye gives back from some streaks of one source, as an emitter. Its rays are
 * a Fibonacci lattice: evenly spaced along the absorbed power, and evenly spaced in direction.
 */
export class Glow {
  constructor(streaks) {
    this.streaks = streaks;
    this.dye = streaks[0].dye;
    this.parent = streaks[0].parent;
    this.share = streaks.reduce((sum, { share }) => sum + share, 0);
    this.wanted = 0;
    this.lattice = null;
    this.cursor = 0;
    this.shareBeforeCursor = 0;
  }

  /** `portion` is its part of all that this dye has given back from this source. */
  plan(scene, portion) {
    this.wanted = portion * raysNeeded(scene, this.dye);
  }

  countAt(density) {
    return fibonacciUpTo(this.wanted * density).count;
  }

  prepare(density) {
    this.lattice = fibonacciUpTo(this.wanted * density);
    this.cursor = 0;
    this.shareBeforeCursor = 0;
    return this.lattice.count;
  }

  launch({ ray }, i) {
    const { dye, streaks } = this;
    const { count, stride } = this.lattice;
    const shareBefore = ((i + 0.5) / count) * this.share;
    // A ray that falls between two streaks goes to the first, whatever the rounding.
    while (this.shareBeforeCursor + streaks[this.cursor].share < shareBefore * (1 - 1e-9)) {
      this.shareBeforeCursor += streaks[this.cursor++].share;
    }
    const streak = streaks[this.cursor];
    const part = Math.min(1 - 1e-6, (shareBefore - this.shareBeforeCursor) / streak.share);
    const depthMm = -Math.log1p(-part * streak.absorptance) / dye.props.absorptionPerMm;
    const angle = (2 * Math.PI * (((i * stride) % count) + 0.5)) / count;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);

    ray.beginAs(BEGAN.FLUORESCED, streak.source, streak.parent);
    ray.x = streak.x + depthMm * streak.dx;
    ray.y = streak.y + depthMm * streak.dy;
    ray.dx = cos * dye.cos - sin * dye.sin;
    ray.dy = cos * dye.sin + sin * dye.cos;
    ray.medium = dye;
    ray.wavelengthNm = dye.props.emissionNm;
    ray.intensity = streak.intensity;
    ray.weight = this.share / count / ray.intensity;
    ray.s1 = 0;
    ray.s2 = 0;
    ray.s3 = 0;
  }
}

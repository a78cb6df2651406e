// Light that a dye or a haze gives off in one direction from all along a ray is a band of parallel
// rays. Flat faces keep it parallel, so one ray does for all of it, until a corner cuts it in two.
import { seededRandom } from "../../basics/index.js";
import { openingAt, ROLE } from "../../kinds/index.js";
import { BEGAN, JOINT_MM } from "../constants.js";
import { depthOfLoss, transmittanceOver } from "../laws/matter.js";
import { crossMedium } from "../optics/media.js";
import { endingOf, meet } from "../optics/meet.js";
import { Ray } from "../optics/Ray.js";
import { Run } from "../optics/Run.js";
import { isAmongOpenings, isGrating, meetGrating } from "../optics/slits.js";
import { followCurve } from "./followCurve.js";

const { abs, ceil, floor } = Math;

const DARK = 1e-7;
// Of the light with less than this part of a band, some is followed by chance.
const FAINT = 0.1;
// Light that is trapped in a guide may come out only after many.
const MOST_BOUNCES = 400;
// Bounds the work of one band, since a leg need not bounce.
const MOST_LEGS = 50_000;
const MOST_GENERATIONS = 40;
const NARROWEST_MM = 1e-6;
// The most by which the optical depth of one leg may differ across a band.
const EVEN_DEPTH = 0.15;

/**
 * The rays beside one. They left their origin `from` so many millimetres before it `to` so many
 * after it, and for each of those they now start (slideX, slideY) from it.
 */
class Width {
  constructor() {
    this.from = NaN;
    this.to = NaN;
    this.slideX = NaN;
    this.slideY = NaN;
    /** How fast the light fades along the origin. */
    this.fadePerMm = NaN;
    this.generation = 0;
  }

  copy(other) {
    this.from = other.from;
    this.to = other.to;
    this.slideX = other.slideX;
    this.slideY = other.slideY;
    this.fadePerMm = other.fadePerMm;
    this.generation = other.generation;
  }

  /** The part of the light that left before a place. */
  partBefore(place) {
    const { from, to, fadePerMm } = this;
    return (
      (1 - transmittanceOver(fadePerMm, place - from)) /
      (1 - transmittanceOver(fadePerMm, to - from))
    );
  }
}

const keepsParallel = ({ isFlat, part }) =>
  isFlat && !part.isGraded && part.role !== ROLE.IDEAL_LENS && part.mode !== "ideal";

/** Follows bands to their ends, and keeps nothing but the power that lands on one element. */
export class BandRun extends Run {
  /** Bands are cut at the `corners`, each `{x, y}`. With fewer of those, more bands are needed. */
  constructor(scene, { element, corners }) {
    super(scene, false);
    this.setLimits(DARK, MOST_BOUNCES);
    this.element = element;
    this.cornerXs = Float64Array.from(corners, ({ x }) => x);
    this.cornerYs = Float64Array.from(corners, ({ y }) => y);
    this.isAllFlat = scene.surfaces.every(({ isFlat, part }) => isFlat && !part.isGraded);
    this.width = new Width();
    this.waiting = [];
    this.waitingCount = 0;
    // Evenly spread numbers would tie each turn of a ray to the one before.
    this.random = seededRandom(1);
    this.landed = NaN;
    /** How many it traced for the last band. */
    this.legs = 0;
  }

  passesPlate(ray, hit) {
    const { part } = hit.surface;
    return isGrating(part) ? isAmongOpenings(hit, false) : openingAt(part.props, hit.v) >= 0;
  }

  meetOpenings(ray, hit) {
    if (isGrating(hit.surface.part)) meetGrating(this, hit);
  }

  detect(ray, { surface }) {
    if (surface.part.index === this.element) this.landed += ray.intensity * ray.weight;
    ray.intensity = 0;
  }

  /** Whether a ray goes on. Of the faint ones, a few go on with the power of all. */
  keeps(ray) {
    if (!this.admits(ray)) return false;
    const part = (ray.intensity * ray.weight) / FAINT;
    if (part >= 1) return true;
    if (!this.random.chance(part)) return false;
    ray.weight /= part;
    return true;
  }

  /** Room for a band, which waits once `waitingCount` takes it in. */
  room() {
    if (this.waitingCount === this.waiting.length)
      this.waiting.push({ ray: new Ray(), width: new Width() });
    return this.waiting[this.waitingCount];
  }

  postpone(ray) {
    const band = this.room();
    if (!this.keeps(band.ray.copy(ray))) return;
    band.width.copy(this.width);
    this.waitingCount += 1;
  }

  emit(origin, along, turn, power, generation) {
    const { ray, width } = this.room();
    const { way = null, incident } = origin;
    origin.emit(ray, along, turn);
    ray.intensity = 1;
    ray.weight = power;
    if (!this.keeps(ray)) return;
    const isStraight = way !== null && way.points === null;
    width.from = isStraight ? -origin.depthOf(ray) : 0;
    width.to = isStraight ? width.from + way.lengthMm : 0;
    width.fadePerMm = isStraight ? way.lossPerMm : 0;
    width.slideX = incident.dx;
    width.slideY = incident.dy;
    width.generation = generation;
    this.waitingCount += 1;
  }

  spread(origin) {
    const generation = this.width.generation + 1;
    if (generation < MOST_GENERATIONS)
      this.emit(
        origin,
        this.random.between(0, 1),
        this.random.between(0, 1),
        origin.share,
        generation,
      );
  }

  /** Lets a stretch of the present band wait with a `part` of its power, and a ray of its own. */
  setAside(from, to, part) {
    const { ray, width } = this.room();
    const { slideX, slideY, fadePerMm } = this.width;
    const faded = this.random.between(0, 1 - transmittanceOver(fadePerMm, to - from));
    const place = from + depthOfLoss(fadePerMm, faded);
    ray.copy(this.ray);
    ray.x += place * slideX;
    ray.y += place * slideY;
    ray.weight *= part;
    width.copy(this.width);
    width.from = from - place;
    width.to = to - place;
    if (part > DARK) this.waitingCount += 1;
  }

  /** Narrows the band to the rays that end as its own does. */
  cutAtCorners() {
    const { ray, hit, width, cornerXs, cornerYs } = this;
    const { x, y, dx, dy } = ray;
    const { slideX, slideY } = width;
    const across = 1 / (dx * slideY - dy * slideX);
    let from = width.from + NARROWEST_MM;
    let to = width.to - NARROWEST_MM;
    let isCut = false;
    // Only among flat faces do all the rays between two corners agree on which others are hidden.
    const hidesCorners = this.isAllFlat && hit.surface !== null;
    for (let i = 0; i < cornerXs.length; i++) {
      const toX = cornerXs[i] - x;
      const toY = cornerYs[i] - y;
      const place = (dx * toY - dy * toX) * across;
      if (!(place > from && place < to)) continue;
      const aheadMm = (toX * slideY - toY * slideX) * across;
      const beyondMm = (cornerXs[i] - hit.x) * hit.nx + (cornerYs[i] - hit.y) * hit.ny;
      if (aheadMm < JOINT_MM || (hidesCorners && beyondMm > JOINT_MM)) continue;
      if (place < 0) from = place;
      else to = place;
      isCut = true;
    }
    if (!isCut) return;
    const below = width.partBefore(from);
    const above = 1 - width.partBefore(to);
    if (from > width.from + 2 * NARROWEST_MM) this.setAside(width.from, from, below);
    if (to < width.to - 2 * NARROWEST_MM) this.setAside(to, width.to, above);
    ray.weight *= 1 - below - above;
    width.from = from;
    width.to = to;
  }

  /** Lays the band along the surface that it has reached, through matter with this loss. */
  arrive(lossPerMm) {
    const { ray, hit, width } = this;
    const shorterMm = (width.slideX * hit.nx + width.slideY * hit.ny) / hit.cos;
    width.slideX -= shorterMm * ray.dx;
    width.slideY -= shorterMm * ray.dy;
    // Where its rays are dimmed unequally, those nearest to its own stand for all.
    const parts = ceil((lossPerMm * abs(shorterMm) * (width.to - width.from)) / EVEN_DEPTH);
    if (parts <= 1) return;
    const partMm = (width.to - width.from) / parts;
    width.from += partMm * floor(-width.from / partMm);
    width.to = width.from + partMm;
  }

  follow() {
    const { scene, hit, width } = this;
    for (let { ray } = this; this.legs < MOST_LEGS;) {
      const { medium } = ray;
      const curve = medium.isGraded ? followCurve(this) : null;
      if (curve === null) hit.find(scene, ray);
      this.legs += curve === null ? 1 : 1 + curve.bends.length;
      if (width.to > width.from) this.cutAtCorners();
      const { surface } = hit;
      if (surface === null) return;
      const ending = endingOf(this, ray, hit);
      if (medium.changesLight)
        crossMedium(
          this,
          curve?.lengthMm ?? hit.distance,
          curve && [...curve.bends, [hit.x, hit.y]],
        );
      if (!keepsParallel(surface)) width.from = width.to = 0;
      else this.arrive(medium.changesLight ? medium.matter.at(ray.wavelengthNm).lossPerMm : 0);
      ray.began = BEGAN.TRANSMITTED;
      meet(this, ray, hit, ending);
      ({ ray } = this);
      // Light that goes straight through is soon done with, however faint it is.
      if (!(ray.began === BEGAN.TRANSMITTED ? this.admits(ray) : this.keeps(ray))) return;
    }
  }

  /** The part that lands of what a segment's `spread` light sends in one direction. */
  landedFrom({ origin }, along, turn) {
    this.landed = 0;
    this.legs = 0;
    this.emit(origin, along, turn, 1, 0);
    while (this.waitingCount > 0) {
      const { ray, width } = this.waiting[--this.waitingCount];
      this.ray.copy(ray);
      this.width.copy(width);
      this.follow();
    }
    return this.landed;
  }
}

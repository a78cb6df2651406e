import { openingAt, ROLE } from "../../kinds/index.js";
import { BEGAN } from "../constants.js";
import { diagonalJones } from "../laws/jones.js";
import { startInCrystal } from "../optics/crystals.js";
import { crossMedium } from "../optics/media.js";
import { endingOf, meet } from "../optics/meet.js";
import { Ray } from "../optics/Ray.js";
import { Run } from "../optics/Run.js";
import { isAmongOpenings, isGrating, meetGrating } from "../optics/slits.js";
import { LAST } from "../scene/Part.js";
import { followCurve } from "./followCurve.js";
import { Routes } from "./Routes.js";
import { branchOf, focusingPathMm, noteEnd, resumeAtEnd, Segment } from "./segment.js";
import { SpreadLight } from "./SpreadLight.js";

const UNCHANGED = diagonalJones(1, 0, 1, 0);

const hasOpenings = (part) =>
  part.role === ROLE.APERTURE || (part.role === ROLE.DIFFRACTOR && !isGrating(part));

/** Grows the tree of one ray's segments, a surface at a time. It makes no fans. */
export class TreeRun extends Run {
  constructor(scene, hasRoutes = true) {
    super(scene, false);
    this.routes = hasRoutes ? new Routes() : null;
    /** The rays that leave the present surface beside the current one. */
    this.siblings = [];
    this.siblingCount = 0;
    /** The segment that is being traced, or whose end is being met. */
    this.segment = null;
    this.isLoneRay = false;
  }

  postpone(ray) {
    if (this.admits(ray)) (this.siblings[this.siblingCount++] ??= new Ray()).copy(ray);
  }

  passesPlate(ray, hit) {
    const { part } = hit.surface;
    return isGrating(part)
      ? isAmongOpenings(hit, this.isLoneRay)
      : openingAt(part.props, hit.v) >= 0;
  }

  meetOpenings(ray, hit) {
    if (isGrating(hit.surface.part)) meetGrating(this, hit);
  }

  spread(origin) {
    const { segment } = this;
    const light = new SpreadLight(origin, segment, this.incident);
    // A medium may both glow and scatter.
    const [other] = segment.spread;
    segment.spread =
      other && other.cause !== light.cause ? Array.of(other, light) : Array.of(light);
  }

  first(start, hasPhase, cutOff) {
    const { ray, scene } = this;
    const { after = null, medium = after?.medium } = start;
    this.setLimits(cutOff, LAST);
    this.isLoneRay = start.isLoneRay === true;
    ray.beginAs(start.began ?? (after === null ? BEGAN.EMITTED : BEGAN.DIFFRACTED), -1, -1);
    ray.x = start.x;
    ray.y = start.y;
    ray.dx = start.dx;
    ray.dy = start.dy;
    ray.wavelengthNm = start.wavelengthNm;
    ray.intensity = 1;
    ray.weight = 1;
    ray.s1 = start.s1 ?? 0;
    ray.s2 = start.s2 ?? 0;
    ray.s3 = start.s3 ?? 0;
    ray.jones = hasPhase ? UNCHANGED : null;
    ray.medium = medium === undefined ? scene.mediumAhead(ray) : scene.mediumOf(medium);
    if (after !== null) {
      ray.surface = scene.surfaces[after.surface];
      const goesOn = ray.dx * after.nx + ray.dy * after.ny > 0;
      if (goesOn && ray.surface.isSheet) ray.passed = ray.surface.order;
    }
    if (ray.medium.crystal !== null) startInCrystal(this, ray);
    return this.traceSiblings(null);
  }

  meetEndOf(segment, cutOff) {
    this.setLimits(cutOff, LAST);
    this.segment = segment;
    this.isLoneRay = segment.isLoneRay;
    resumeAtEnd(segment, this.ray, this.hit, this.scene);
    meet(this, this.ray, this.hit, segment.ended);
  }

  next(segment, cutOff) {
    if (segment.surface < 0) return [];
    this.meetEndOf(segment, cutOff);
    return this.traceSiblings(segment);
  }

  nextBy(segment, branch, cutOff) {
    this.meetEndOf(segment, cutOff);
    const { ray, siblings, siblingCount } = this;
    this.siblingCount = 0;
    if (this.admits(ray) && branchOf(ray) === branch) return this.traceToEnd(segment);
    for (let i = 0; i < siblingCount; i++) {
      if (branchOf(siblings[i]) !== branch) continue;
      ray.copy(siblings[i]);
      return this.traceToEnd(segment);
    }
    return null;
  }

  traceSiblings(parent) {
    const segments = this.admits(this.ray) ? [this.traceToEnd(parent)] : [];
    for (let i = 0; i < this.siblingCount; i++) {
      this.ray.copy(this.siblings[i]);
      segments.push(this.traceToEnd(parent));
    }
    this.siblingCount = 0;
    return segments;
  }

  traceToEnd(parent) {
    const { ray, hit, routes, scene } = this;
    const focusMm = parent === null ? 0 : focusingPathMm(ray, parent);
    const curve = ray.medium.isGraded ? followCurve(this) : null;
    if (curve === null) hit.find(scene, ray);
    const { surface } = hit;
    const segment = new Segment(this, endingOf(this, ray, hit), parent, focusMm, curve);
    if (surface !== null && hasOpenings(surface.part)) {
      segment.opening = openingAt(surface.part.props, hit.v);
    }
    if (routes !== null) {
      const end = (segment.opening + 1) * scene.surfaces.length + segment.surface;
      segment.route = routes.after(routes.after(parent?.route ?? 0, segment.branch), end);
    }
    if (ray.medium.changesLight) {
      this.segment = segment;
      crossMedium(this, segment.lengthMm, curve && [...curve.bends, [hit.x, hit.y]]);
      noteEnd(segment, ray);
    }
    return segment;
  }
}

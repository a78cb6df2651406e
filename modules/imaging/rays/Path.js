import { JOINT_MM, transmittanceOver } from "../../engine/index.js";
import { bend } from "./bend.js";
import { clearanceAt, meetSurface } from "./surface.js";

const { min, sqrt } = Math;

const TOUCHING_MM = 10 * JOINT_MM;

/** A path's one ray. It is set going, traced, and read before the next. */
class SkewRay {
  constructor(edgeCount) {
    this.x = NaN;
    this.y = NaN;
    this.z = NaN;
    this.dx = NaN;
    this.dy = NaN;
    this.dz = NaN;
    // Its height and direction in the frame of the last surface, and the normal there.
    this.v = NaN;
    this.du = NaN;
    this.dv = NaN;
    this.nu = NaN;
    this.nv = NaN;
    this.nz = NaN;
    /** The part of its power that faces, filters and matter have left. */
    this.weight = NaN;
    // Where it met each of the path's edges, and by how much it was clear of it.
    this.edgeV = new Float64Array(edgeCount);
    this.edgeZ = new Float64Array(edgeCount);
    this.clearances = new Float64Array(edgeCount);
    /** A list that takes each [x, y, z] at which it turns, or null. */
    this.corners = null;
  }

  set(x, y, z, dx, dy, dz) {
    const scale = 1 / sqrt(dx * dx + dy * dy + dz * dz);
    this.x = x;
    this.y = y;
    this.z = z;
    this.dx = dx * scale;
    this.dy = dy * scale;
    this.dz = dz * scale;
  }

  setHeading(du, dv, dz) {
    const scale = 1 / sqrt(du * du + dv * dv + dz * dz);
    this.du = du * scale;
    this.dv = dv * scale;
    this.dz = dz * scale;
  }

  setNormal(nu, nv, nz) {
    const scale = 1 / sqrt(nu * nu + nv * nv + nz * nz);
    this.nu = nu * scale;
    this.nv = nv * scale;
    this.nz = nz * scale;
  }

  /** Whether it was within every edge, or every one of the first `count`. */
  isClear(count = this.clearances.length) {
    for (let edge = 0; edge < count; edge++) if (!(this.clearances[edge] >= 0)) return false;
    return true;
  }
}

function noteSheet(ray, edge, sheet, legMm) {
  const { cos, sin } = sheet;
  const x = ray.x - sheet.x;
  const y = ray.y - sheet.y;
  const t = -(x * cos + y * sin) / (ray.dx * cos + ray.dy * sin);
  const v = (y + t * ray.dy) * cos - (x + t * ray.dx) * sin;
  const z = ray.z + t * ray.dz;
  const isMet = !sheet.blocks || (t > -TOUCHING_MM && t < legMm + TOUCHING_MM);
  ray.edgeV[edge] = v;
  ray.edgeZ[edge] = z;
  ray.clearances[edge] = isMet ? clearanceAt(sheet, v, z) : Infinity;
}

/**
 * Surfaces in the order in which skew rays meet them. Each leg runs through a `medium`, past some
 * `sheets`, to a `surface`. The last surface only catches the light.
 */
export class Path {
  /** `gainAt(nm)` is the part of the light that filters, mirrors and polarization let through. */
  constructor(legs, gainAt) {
    this.legs = legs.map(({ medium, sheets, surface }, i) => {
      const nextMedium = legs[i + 1]?.medium ?? medium;
      const needsWaves = Boolean(medium.crystal || nextMedium.crystal || surface.kickPerNm);
      return { medium, sheets, surface, nextMedium, needsWaves };
    });
    this.edges = legs.flatMap(({ sheets, surface }) => [...sheets, surface]);
    this.ray = new SkewRay(this.edges.length);
    this.gainAt = gainAt;
    this.tunings = new Map();
  }

  /** All that depends on the wavelength. */
  tunedTo(wavelengthNm) {
    if (!this.tunings.has(wavelengthNm)) {
      const each = (figureOf) => Float64Array.from(this.legs, figureOf);
      const indexOf = (medium) => medium.indexAt(wavelengthNm);
      this.tunings.set(wavelengthNm, {
        wavelengthNm,
        gain: this.gainAt(wavelengthNm),
        indices: each(({ medium }) => indexOf(medium)),
        ratios: each((leg) => indexOf(leg.medium) / indexOf(leg.surface.outside ?? leg.nextMedium)),
        losses: each(({ medium }) => medium.lossAt(wavelengthNm)),
      });
    }
    return this.tunings.get(wavelengthNm);
  }

  /**
   * Takes the ray to the last surface, or just past `lastEdge`. No edge stops it, so that rays on
   * either side of one can be interpolated. False if it misses a surface, or cannot cross it.
   */
  trace(tuning, lastEdge = this.edges.length - 1) {
    const { ray, legs } = this;
    ray.weight = tuning.gain;
    for (let i = 0, edge = 0; ; i++, edge++) {
      const leg = legs[i];
      const { surface, sheets } = leg;
      const { cos, sin } = surface;
      const x = ray.x - surface.x;
      const y = ray.y - surface.y;
      const du = ray.dx * cos + ray.dy * sin;
      const dv = ray.dy * cos - ray.dx * sin;
      const fromV = y * cos - x * sin;
      const t = meetSurface(ray, surface, x * cos + y * sin, fromV, du, dv);
      if (!(t < Infinity)) return false;
      for (let k = 0; k < sheets.length; k++) noteSheet(ray, edge++, sheets[k], t);

      const v = fromV + t * dv;
      ray.x += t * ray.dx;
      ray.y += t * ray.dy;
      ray.z += t * ray.dz;
      ray.v = v;
      ray.du = du;
      ray.dv = dv;
      ray.edgeV[edge] = v;
      ray.edgeZ[edge] = ray.z;
      const clearance = clearanceAt(surface, v, ray.z);
      ray.clearances[edge] = t < -TOUCHING_MM ? min(clearance, t) : clearance;
      ray.corners?.push([ray.x, ray.y, ray.z]);
      if (tuning.losses[i] > 0 && t > 0) ray.weight *= transmittanceOver(tuning.losses[i], t);
      if (edge >= lastEdge) return true;

      if (!bend(ray, leg, tuning, i, v)) return false;
      ray.dx = ray.du * cos - ray.dv * sin;
      ray.dy = ray.du * sin + ray.dv * cos;
    }
  }
}

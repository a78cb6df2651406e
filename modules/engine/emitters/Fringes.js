// Directions are measured in lobes of one opening's pattern: x = width · n·(sin θ′ − sin θ) / λ.
import { IndexSurface, ONWARD } from "../optics/IndexSurface.js";
import { Ray } from "../optics/Ray.js";

const { abs, ceil, log, max, min, PI, sin, cos } = Math;

const RAYS_PER_FRINGE = 8;
const RAYS_PER_PATTERN = 3000;
const FEWEST_RAYS = 8;
// How far to each side fringes are drawn: at best, in one of many fans, and on a tight budget.
const LOBES = { most: 16, shared: 6, fewest: 1 };
const TAIL_RAYS_PER_RAY = 1 / 32;
const ROUNDING = 1e-6;

const sincSquared = (x) => (abs(x) < ROUNDING ? 1 : (sin(PI * x) / (PI * x)) ** 2);

/** The interference of `count` openings whose phases step by 2·`phase`, with a mean of 1. */
const interference = (count, phase) =>
  abs(sin(phase)) < ROUNDING ? count : (sin(count * phase) / sin(phase)) ** 2 / count;

/** The integral of sinc² from |x| ≥ 1 to infinity, by its asymptotic series. */
function powerBeyond(x) {
  const z = 2 * PI * abs(x);
  return (1 + sin(z) / z - (2 * cos(z)) / (z * z)) / (PI * z);
}

/** The far-field pattern that a few narrow openings make of one ray, as an emitter. */
export class Fringes {
  constructor(ray, hit) {
    const { count, widthMm, pitchMm } = hit.surface.part.props;
    this.ray = new Ray().copy(ray);
    this.share = ray.intensity * ray.weight;
    this.parent = ray.parent;
    this.openings = count;
    this.pitchInWidths = pitchMm / widthMm;
    this.fringesPerLobe = (count - 1) * this.pitchInWidths + 1;
    this.waves = new IndexSurface().setFor(ray, hit);
    this.tangential = this.waves.tangentialOf(ray);
    this.lobe = (ray.wavelengthNm * 1e-6) / widthMm;
    this.lowest = (-this.waves.grazingTangential() - this.tangential) / this.lobe;
    this.highest = (this.waves.grazingTangential() - this.tangential) / this.lobe;
    this.scene = null;
    this.wanted = 0;
    this.wantsScouting = false;
    this.directions = [];
    this.powers = [];
    this.totalPower = 0;
  }

  spanOf(lobes) {
    return min(lobes, this.highest) - max(-lobes, this.lowest);
  }

  /** `portion` is its part of all that this plate has diffracted from this source. */
  plan(scene, portion) {
    const perLobe = RAYS_PER_FRINGE * this.fringesPerLobe;
    const alone = max(RAYS_PER_PATTERN, perLobe * this.spanOf(LOBES.most));
    this.scene = scene;
    this.wanted = max(portion * alone, perLobe * this.spanOf(LOBES.shared), 4 * FEWEST_RAYS);
  }

  countAt(density) {
    const count = ceil(this.wanted * density - ROUNDING);
    return count < FEWEST_RAYS ? 1 : count;
  }

  /** The directions of the ends of each screen and detector in front of the plate. */
  readingEdges() {
    const { ray, waves } = this;
    const edges = [];
    for (const part of this.scene.parts) {
      if (!part.takesReadings) continue;
      for (const v of [-part.props.lengthMm / 2, part.props.lengthMm / 2]) {
        const toEnd = { dx: part.x - v * part.sin - ray.x, dy: part.y + v * part.cos - ray.y };
        if (toEnd.dx * waves.nx + toEnd.dy * waves.ny < ROUNDING) continue;
        edges.push((waves.tangentialOf(toEnd) - this.tangential) / this.lobe);
      }
    }
    return edges;
  }

  // Each ray carries the power of a cell of directions. No cell straddles the end of a detector,
  // so a reading in plain view of the plate does not depend on how many rays there are.
  prepare(density) {
    const count = this.countAt(density);
    this.directions = [];
    this.powers = [];
    this.totalPower = 0;
    if (count === 1) {
      this.addCell(0, 1);
      return 1;
    }
    const affordable = count / (RAYS_PER_FRINGE * this.fringesPerLobe);
    const coversAll = affordable + ROUNDING >= this.spanOf(LOBES.most);
    const lobes = coversAll ? LOBES.most : max(LOBES.fewest, Math.floor(affordable / 2 + ROUNDING));
    const breaks = [-lobes, lobes, ...this.readingEdges()]
      .filter((x) => x > this.lowest && x < this.highest)
      .concat(this.lowest, this.highest)
      .sort((a, b) => a - b);
    for (let i = 1; i < breaks.length; i++) {
      const from = breaks[i - 1];
      const to = breaks[i];
      if (abs(from + to) / 2 < lobes) this.addFringes(from, to, count / this.spanOf(lobes));
      else this.addTail(from, to, (count * TAIL_RAYS_PER_RAY) / log(this.spanOf(Infinity) / lobes));
    }
    return this.directions.length;
  }

  addCell(direction, power) {
    this.directions.push(direction);
    this.powers.push(power);
    this.totalPower += power;
  }

  addFringes(from, to, cellsPerLobe) {
    const cells = ceil((to - from) * cellsPerLobe - ROUNDING);
    const width = (to - from) / cells;
    // Too few rays would show false fringes, so they carry the envelope alone.
    const showsFringes = cellsPerLobe >= 2 * this.fringesPerLobe;
    for (let cell = 0; cell < cells; cell++) {
      const x = from + (cell + 0.5) * width;
      const contrast = showsFringes ? interference(this.openings, PI * x * this.pitchInWidths) : 1;
      this.addCell(x, sincSquared(x) * contrast * width);
    }
  }

  /** The faint outskirts, in ever wider cells that average over the fringes. */
  addTail(from, to, cellsPerEFold) {
    const cells = ceil(abs(log(to / from)) * cellsPerEFold - ROUNDING);
    const growth = (to / from) ** (1 / cells);
    for (let cell = 0, x = from; cell < cells; cell++, x *= growth) {
      this.addCell(x * Math.sqrt(growth), abs(powerBeyond(x) - powerBeyond(x * growth)));
    }
  }

  launch({ ray }, i) {
    ray.copy(this.ray).weight *= this.powers[i] / this.totalPower;
    this.waves.aim(ray, this.tangential + this.directions[i] * this.lobe, ONWARD);
  }
}

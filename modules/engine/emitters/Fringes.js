// Directions are measured in lobes of one opening's pattern: x = width · n·(sin θ′ − sin θ) / λ.
import { interferenceOfOpenings, orderSpacing, sinc, slitPowerBelow } from "../laws/waves.js";
import { IndexSurface, ONWARD } from "../optics/IndexSurface.js";

const { abs, ceil, log, max, min, PI } = Math;

const RAYS_PER_FRINGE = 8;
const RAYS_PER_PATTERN = 3000;
const FEWEST_RAYS = 8;
// How far to each side fringes are drawn: at best, in one of many fans, and on a tight budget.
const LOBES = { most: 16, shared: 6, fewest: 1 };
const TAIL_RAYS_PER_RAY = 1 / 32;
const ROUNDING = 1e-6;
// Gauss's two-point rule samples a cell this far to each side of its middle.
const GAUSS_OFFSET = 1 / Math.sqrt(12);

/** The far-field pattern that a few narrow openings make of one ray, as an emitter. */
export class Fringes {
  constructor(ray, share) {
    const { ux, uy, part } = ray.surface;
    const { count, widthMm, pitchMm } = part.props;
    const onward = Math.sign(ray.dx * ux + ray.dy * uy);
    this.ray = ray;
    this.share = share;
    this.parent = ray.parent;
    this.openings = count;
    this.pitchInWidths = pitchMm / widthMm;
    this.fringesPerLobe = (count - 1) * this.pitchInWidths + 1;
    this.waves = new IndexSurface().setFor(ray, { nx: onward * ux, ny: onward * uy });
    this.tangential = this.waves.tangentialOf(ray);
    this.lobe = orderSpacing(ray.wavelengthNm, widthMm);
    this.lowest = (-this.waves.grazingTangential() - this.tangential) / this.lobe;
    this.highest = (this.waves.grazingTangential() - this.tangential) / this.lobe;
    this.wanted = 0;
    /** The part of a cell by which its rays are shifted, to fall between those of like fans. */
    this.stagger = 0;
    this.directions = [];
    this.powers = [];
    this.totalPower = 0;
  }

  spanOf(lobes) {
    return min(lobes, this.highest) - max(-lobes, this.lowest);
  }

  /** `portion` is its part of all that this plate has diffracted from this source. */
  plan(portion) {
    const perLobe = RAYS_PER_FRINGE * this.fringesPerLobe;
    const alone = max(RAYS_PER_PATTERN, perLobe * this.spanOf(LOBES.most));
    this.wanted = max(portion * alone, perLobe * this.spanOf(LOBES.shared), 4 * FEWEST_RAYS);
  }

  countAt(density) {
    const count = ceil(this.wanted * density - ROUNDING);
    return count < FEWEST_RAYS ? 1 : count;
  }

  // Each ray carries the power of a cell of directions.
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
    const breaks = [-lobes, lobes]
      .filter((x) => x > this.lowest && x < this.highest)
      .concat(this.lowest, this.highest)
      .sort((a, b) => a - b);
    const perLobe = count / this.spanOf(lobes);
    const perEFold = (count * TAIL_RAYS_PER_RAY) / log(this.spanOf(Infinity) / lobes);
    for (let i = 1; i < breaks.length; i++) {
      const from = breaks[i - 1];
      const to = breaks[i];
      const middle = abs(from + to) / 2;
      if (middle < lobes) this.addFringes(from, to, perLobe);
      else this.addTail(from, to, perEFold);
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
    if (cells === 0) return;
    const width = (to - from) / cells;
    // Too few rays would show false fringes, so they carry the envelope alone.
    const showsFringes = cellsPerLobe >= 2 * this.fringesPerLobe;
    for (let cell = -this.stagger; cell < cells; cell++) {
      const start = from + max(0, cell) * width;
      const size = from + min(cells, cell + 1) * width - start;
      const x = start + size / 2;
      const below = this.brightnessAt(x - GAUSS_OFFSET * size, showsFringes);
      const above = this.brightnessAt(x + GAUSS_OFFSET * size, showsFringes);
      this.addCell(x, ((below + above) / 2) * size);
    }
  }

  brightnessAt(x, showsFringes) {
    const contrast = showsFringes
      ? interferenceOfOpenings(this.openings, PI * x * this.pitchInWidths)
      : 1;
    return sinc(x) ** 2 * contrast;
  }

  /** The faint outskirts, in ever wider cells that average over the fringes. */
  addTail(from, to, cellsPerEFold) {
    const cells = ceil(abs(log(to / from)) * cellsPerEFold - ROUNDING);
    const growth = (to / from) ** (1 / cells);
    for (let cell = 0, x = from; cell < cells; cell++, x *= growth) {
      this.addCell(x * Math.sqrt(growth), slitPowerBelow(x * growth) - slitPowerBelow(x));
    }
  }

  launch({ ray }, i) {
    ray.copy(this.ray).weight =
      (this.share * this.powers[i]) / this.totalPower / this.ray.intensity;
    this.waves.aim(ray, this.tangential + this.directions[i] * this.lobe, ONWARD);
  }
}

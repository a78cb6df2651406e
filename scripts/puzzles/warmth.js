// How near a layout is to winning. A shot only says hit or miss, and a search needs a slope.
import {
  distance,
  minus,
  originOf,
  plus,
  segmentsCross,
  times,
} from "../../modules/basics/index.js";
import { hasOpenings, worldOutlineOf } from "../../modules/kinds/index.js";
import { isInBox, isLit, REQUIRED_SHARE } from "../../modules/puzzles/index.js";

const CELL_MM = 2.5;
const STEP_MM = 4;
const FADE_MM = 25;
const FAINTEST = 0.02;

/** The opaque lines of a board, a little lengthened so that nothing slips through their joints. */
function wallsOf({ board }) {
  const runs = board.filter(hasOpenings).flatMap(worldOutlineOf);
  return runs.map(([from, to]) => {
    const overhang = times(minus(to, from), 0.1 / distance(from, to));
    return [minus(from, overhang), plus(to, overhang)];
  });
}

/** Gives the length of the shortest way round the walls from a point to the target. */
function wayToTarget(puzzle, target) {
  const { bounds } = puzzle;
  const walls = wallsOf(puzzle);
  const sees = (a, b) => !walls.some(([from, to]) => segmentsCross(a, b, from, to));
  // prettier-ignore
  const corners = walls.flat()
    .flatMap((end) => [[0.5, 0.5], [-0.5, 0.5], [0.5, -0.5], [-0.5, -0.5]].map((by) => plus(end, by)))
    .filter((point) => isInBox(bounds, point))
    .map((point) => ({ point, way: Infinity }));
  const stops = [{ point: originOf(target), way: 0 }, ...corners];
  const wayFrom = (point) =>
    stops.reduce((least, stop) => {
      const way = stop.way + distance(point, stop.point);
      return way < least && sees(point, stop.point) ? way : least;
    }, Infinity);
  for (let bends = 0; bends < 8; bends++) {
    for (const corner of corners) corner.way = wayFrom(corner.point);
  }

  const columns = Math.ceil((bounds.right - bounds.left) / CELL_MM) + 1;
  const cells = [];
  return (x, y) => {
    const column = Math.floor((x - bounds.left) / CELL_MM);
    const row = Math.floor((y - bounds.bottom) / CELL_MM);
    return (cells[row * columns + column] ??= wayFrom([
      bounds.left + (column + 0.5) * CELL_MM,
      bounds.bottom + (row + 0.5) * CELL_MM,
    ]));
  };
}

/** The light's share, each ray weighted by the nearest that it comes to the target. */
function glowAt(rays, { left, right, bottom, top }, wayFrom) {
  const nearness = new Float64Array(rays.count);
  let glow = 1e-12;
  for (let i = 0; i < rays.count; i++) {
    const before = rays.parent[i] >= 0 ? nearness[rays.parent[i]] : 0;
    nearness[i] = before;
    if (rays.intensity[i] < FAINTEST) continue;
    const [dx, dy] = [rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]];
    const steps = Math.ceil(Math.sqrt(dx * dx + dy * dy) / STEP_MM);
    let least = Infinity;
    for (let step = 0.5; step < steps; step++) {
      const x = rays.x1[i] + (dx * step) / steps;
      const y = rays.y1[i] + (dy * step) / steps;
      if (x < left || x > right || y < bottom || y > top) break;
      least = Math.min(least, wayFrom(x, y));
    }
    nearness[i] = Math.max(before, Math.exp(-least / FADE_MM));
    glow += rays.share[i] * (nearness[i] - before);
  }
  return glow;
}

/** Gives a shot's warmth: 0 when it wins, and the lower the further it is from winning. */
export function warmthMeter(puzzle) {
  const ways = puzzle.targets.map((target) => wayToTarget(puzzle, target));
  return ({ rays, shares }) =>
    shares.reduce((sum, share, i) => {
      if (isLit(share)) return sum;
      return (
        sum + Math.log(glowAt(rays, puzzle.bounds, ways[i])) + (2 * share) / REQUIRED_SHARE - 3
      );
    }, 0);
}

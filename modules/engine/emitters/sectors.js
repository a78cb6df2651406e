// A small detector gets a small part of a glow, and needs many rays to read it within 2%. So the
// circle of directions is cut into sectors of equal power, and those that feed one get more rays.
import { groupBy, sumOf } from "../../basics/index.js";

const SECTORS = 72;
const RAYS_PER_READING = 1600;
// Where scouts land one to a sector, this many on each side may have been missed by chance.
const WIDEST_REACH = 5;

/**
 * How many rays each sector wants. `landings` are the `{turn, detector}` of those of `scouts` even
 * rays that were read, `turn` being the direction in which one set out as a part of the circle.
 */
export function raysBySector(landings, scouts, fewest, mostAdded) {
  const added = new Array(SECTORS).fill(0);
  groupBy(landings, ({ detector }) => detector).forEach((ofOneDetector) => {
    const needed = ((RAYS_PER_READING * scouts) / ofOneDetector.length - fewest) / SECTORS;
    const struck = new Set(ofOneDetector.map(({ turn }) => Math.floor(turn * SECTORS)));
    const reach = Math.ceil((WIDEST_REACH * struck.size) / ofOneDetector.length);
    for (const middle of struck) {
      for (let beside = -reach; beside <= reach; beside++) {
        const sector = (middle + beside + SECTORS) % SECTORS;
        added[sector] = Math.max(added[sector], needed);
      }
    }
  });
  const scale = Math.min(1, mostAdded / sumOf(added));
  return added.map((rays) => fewest / SECTORS + rays * scale);
}

/** Shares `count` rays among sectors. Returns each one's `turn`, in order, and `part` of the power. */
export function spreadOver(sectorRays, count) {
  const total = sumOf(sectorRays);
  const turns = new Float64Array(count);
  const parts = new Float64Array(count);
  let wantedSoFar = 0;
  let first = 0;
  sectorRays.forEach((wanted, sector) => {
    wantedSoFar += wanted;
    const rays = Math.round((count * wantedSoFar) / total) - first;
    for (let i = 0; i < rays; i++) {
      turns[first + i] = (sector + (i + 0.5) / rays) / sectorRays.length;
      parts[first + i] = 1 / rays / sectorRays.length;
    }
    first += rays;
  });
  return { turns, parts };
}

import { clamp, groupBy, nearest, sumOf } from "../../basics/index.js";
import { LONE_RAY_MM } from "../tubes/loneRay.js";
import { lightOfWaves, lightWithoutFringes } from "./overlaps.js";

const { abs, ceil, floor, max, min } = Math;

// A sheet with all of a screen's light would be read at this many places, and a faint one at fewer.
const PLACES = { forAll: 20_000, fewest: 8, perSegment: 10 };
const LEAST_PART_FOR_PATH = 0.02;

/**
 * One slice of a wide light stands for all the light half way to its neighbours, so its sheet is
 * swept to half way to theirs. Otherwise an image would be a comb, and a penumbra a staircase.
 */
function sweepsOf({ sides }, { sheet, way }) {
  return sides.map(({ part, sheetsByWay }) => {
    const gapTo = (other) => abs(other.sheet.from - sheet.from) + abs(other.sheet.to - sheet.to);
    const other = nearest(sheetsByWay()?.get(way) ?? [], gapTo, Infinity)?.sheet ?? sheet;
    return { part, from: (sheet.from + other.from) / 2, to: (sheet.to + other.to) / 2 };
  });
}

function sweptPowerBelow(sheet, sweeps, v) {
  let power = 0;
  for (let i = 0; i < sweeps.length; i++) {
    const { part, from, to } = sweeps[i];
    const inside = clamp(v, from, to);
    const unswept =
      sheet.from + ((inside - from) * (sheet.to - sheet.from)) / (to - from) + v - inside;
    power += part * sheet.meanPowerBelow(v, unswept);
  }
  return power;
}

/** Adds a sheet to a window's cells, and returns at how many places it was read. */
function addSheet(powers, { from, to, cells }, patch, laid, allPower) {
  const { sheet, gain } = laid;
  const sweeps = sweepsOf(patch, laid);
  const cellMm = (to - from) / cells;
  const reach = (pick, end) =>
    (pick(sheet[end], ...sweeps.map((sweep) => sweep[end])) - from) / cellMm;
  const first = max(0, floor(reach(min, "from")));
  const last = min(cells, floor(reach(max, "to")) + 1);
  const places = max(PLACES.fewest, (PLACES.forAll * patch.weight * sheet.power) / allPower);
  const stride = max(1, ceil((last - first) / places));
  let below = sweptPowerBelow(sheet, sweeps, from + first * cellMm);
  for (let cell = first; cell < last;) {
    const next = min(last, cell + stride);
    const above = sweptPowerBelow(sheet, sweeps, from + next * cellMm);
    const power = (patch.weight * gain * (above - below)) / (next - cell);
    for (below = above; cell < next; cell++) powers[cell] += power;
  }
  return max(0, last - first) / stride;
}

/** Waves whose fringes there is no time for still have the power that the reading found. */
function* lightOfGroup({ waves, from, to, power }, colour, window, budget) {
  const light = yield* lightOfWaves(waves, colour, window, budget);
  if (!light.isCut) return light;
  const { stokes } = yield* lightWithoutFringes(waves, colour, { from, to, cells: 1 }, budget);
  return { ...light, powers: light.powers.map((each) => (each * power) / stokes[0] || 0) };
}

/** The difference in path at each cell's middle, for the brightest family on a screen. */
function pathDifferencesOf(patches, { from, to, cells }) {
  const differences = new Float64Array(cells).fill(NaN);
  const patch = nearest(patches, ({ weight, exposure }) => -weight * exposure.stokes[0], Infinity);
  // A glow may be traced without phase, and then has no path difference.
  const hasPhase = ({ pathsAt, segment }) => pathsAt && segment.jones !== null;
  const arrivals = (patch?.arrivals ?? []).filter(hasPhase);
  const least = LEAST_PART_FOR_PATH * arrivals.reduce((most, each) => max(most, each.intensity), 0);
  const bright = arrivals.filter(({ intensity }) => intensity >= least);
  const hasPaths = bright.length > 1 || bright[0]?.isDiffracted;
  for (let cell = 0; hasPaths && cell < cells; cell++) {
    const v = from + ((cell + 0.5) * (to - from)) / cells;
    const lies = (arrival) =>
      abs(v - clamp(v, arrival.from, arrival.to)) <=
      (arrival.segment.isLoneRay ? LONE_RAY_MM / 2 : 0);
    const first = bright.find(lies);
    const second = bright.find((arrival) => arrival.way !== first?.way && lies(arrival));
    if (second) differences[cell] = first.pathsAt(v).pathMm - second.pathsAt(v).pathMm;
    else if (first?.isDiffracted) differences[cell] = first.pathsAt(v).acrossMm;
  }
  return differences;
}

/** The light of one screen's patches in a Window: `{powers, layers, pathDifferenceMm, isCut}`. */
export function* patternOf(patches, window, budget) {
  const allPower = sumOf(patches, ({ weight, exposure }) => weight * exposure.stokes[0]);
  const pattern = { powers: new Float64Array(window.cells), layers: [], isCut: false };
  let groupsLeft = sumOf(patches, ({ exposure }) => exposure.groups.length);
  for (const layer of groupBy(
    patches,
    (each) => `${each.wavelengthNm} ${each.sourceId}`,
  ).values()) {
    const powers = new Float64Array(window.cells);
    for (const patch of layer) {
      for (const group of patch.exposure.groups) {
        const steps = lightOfGroup(group, patch.colour, window, budget);
        const light = yield* budget.within(1 / groupsLeft--, steps);
        light.powers.forEach((power, cell) => (powers[cell] += patch.weight * power));
        pattern.isCut ||= light.isCut;
      }
      for (const laid of patch.exposure.sheets) {
        budget.spent += 1 + addSheet(powers, window, patch, laid, allPower) / PLACES.perSegment;
        if (budget.takesPause()) yield;
      }
    }
    powers.forEach((power, cell) => (pattern.powers[cell] += powers[cell] = max(0, power)));
    pattern.layers.push({
      sourceId: layer[0].sourceId,
      wavelengthNm: layer[0].wavelengthNm,
      powers,
    });
  }
  return { ...pattern, pathDifferenceMm: pathDifferencesOf(patches, window) };
}

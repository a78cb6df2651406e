// Readers of the continuous light on a screen or detector. All are generators.
import { sumOf } from "../basics/index.js";
import { fringesInSlices, hitOn, readPatternAt } from "../instruments/index.js";
import { isWall } from "../kinds/index.js";
import { followLight, readPower } from "../light/index.js";

const CELLS = 2001;
/** Parts of the unshaded light under which a place lies in the shadow, and in the umbra. */
export const SHADE = { shadow: 0.99, umbra: 0.01 };

function* lightOn(bench) {
  const { elements, isDraft, powerOn, scale } = bench;
  bench.light ??= powerOn
    ? { hits: [yield* readPower(elements, powerOn, scale)] }
    : yield* followLight(elements, { isDraft });
  return bench.light;
}

function* patternOn(screen, bench, window) {
  return yield* (yield* lightOn(bench)).pattern({ elementId: screen.id, cells: CELLS, ...window });
}

const placeOf = ({ fromMm, toMm }, cell) => fromMm + ((toMm - fromMm) * cell) / CELLS;

export function ofHit(read) {
  function* reader(screen, options, bench) {
    const hit = hitOn(screen, yield* lightOn(bench));
    if (!hit) return null;
    if (!options.source) return read(hit, options);
    const ofSource = hit.sources.find(({ sourceId }) => sourceId === options.source);
    return read(ofSource ?? { intensity: 0 }, options);
  }
  return Object.assign(reader, { fromHit: (hit) => read(hit, {}) });
}

export function intensityOf({ intensity, spectrum = [] }, { wavelengthNm }) {
  const lines = spectrum.filter((line) => line.wavelengthNm === wavelengthNm);
  return wavelengthNm ? sumOf(lines, (line) => line.intensity) : intensity;
}

export const atPlace = (figure) =>
  function* (screen, { atMm = 0 }, bench) {
    const pattern = yield* patternOn(screen, bench);
    return pattern.layers.length > 0 ? readPatternAt(pattern, atMm)[figure] : null;
  };

export function* fringeSpacing(screen, { source }, { elements, isDraft }) {
  const wanted = { elements, elementId: screen.id, sourceId: source, isDraft };
  return (yield* fringesInSlices(wanted))?.spacingMm;
}

/** Between the first minima on the two sides of the brightest place. */
export function* centralWidth(screen, _options, bench) {
  const pattern = yield* patternOn(screen, bench);
  const { powers } = pattern;
  const peak = Math.max(...powers);
  const [from, to] = [-1, 1].map((way) => {
    let cell = powers.indexOf(peak);
    while (powers[cell] > peak / 2 || powers[cell + way] < powers[cell]) cell += way;
    return cell;
  });
  return from > 0 && to < CELLS - 1 ? placeOf(pattern, to) - placeOf(pattern, from) : null;
}

/** `read([from, to] | null)` gets the stretch that an `element`, or else the walls, darken so much. */
export const ofShade = (shade, read) =>
  function* (screen, { element }, bench) {
    const casts = element ? ({ id }) => id === element : isWall;
    const elements = bench.elements.filter((other) => other === screen || !casts(other));
    const openBench = { elements, isDraft: bench.isDraft };
    function* darkStretch(window) {
      const shaded = yield* patternOn(screen, bench, window);
      const open = yield* patternOn(screen, openBench, window);
      const isDark = Array.from(shaded.powers, (power, cell) => power < shade * open.powers[cell]);
      const edges = [isDark.indexOf(true), isDark.lastIndexOf(true) + 1];
      return edges[0] < 0 ? null : edges.map((cell) => placeOf(shaded, cell));
    }
    const ends = yield* darkStretch();
    // A second, closer look at each end, so that a sharp shadow has the size that is calculated.
    const cellMm = screen.props.lengthMm / CELLS;
    for (const [side, mm] of ends?.entries() ?? [])
      ends[side] = (yield* darkStretch({ fromMm: mm - cellMm, toMm: mm + cellMm }))?.[side] ?? mm;
    return read(ends);
  };

// From ribbons to the light in each pixel.
import { clamp, sumOf } from "../../basics/index.js";
import { edgesIn } from "../edges.js";
import { glowRgb } from "./colours.js";
import { Film } from "./Film.js";

const { abs, ceil, max, min, sqrt } = Math;

const LINE_PIXELS = 2.5;
const TUBES_PER_PAUSE = 300;
// A tube is cut lengthwise until the steps between its parts are this small, or this narrow.
// Stretched heights can also open it to a wider angle than the film takes.
const PARTS = { step: 0.015, narrowestPixels: 1.5, most: 32, widestCos: 0.8, ifWide: 8 };

/** How wide a tube starts, and how much it has widened or narrowed a `distance` on. */
const breadthOf = (a, b, distance) =>
  abs((b.x - a.x) * a.dy - (b.y - a.y) * a.dx) + abs(a.dx * b.dy - a.dy * b.dx) * distance;

/** The edge a part of the way from one to another, with its ends on the chords between theirs. */
function edgeBetween(a, b, part) {
  const mixed = (one, other) => one + part * (other - one);
  // The hair of length keeps a direction where neither has any.
  const [aLength, bLength] = [a.length + 1e-6, b.length + 1e-6];
  const dx = mixed(a.dx * aLength, b.dx * bLength);
  const dy = mixed(a.dy * aLength, b.dy * bLength);
  const length = sqrt(dx * dx + dy * dy);
  return {
    x: mixed(a.x, b.x),
    y: mixed(a.y, b.y),
    dx: dx / length,
    dy: dy / length,
    length,
    perMm: a.perMm,
  };
}

/** The brightness at the edge between two tubes, as a part of the `own` one's. */
const atEdge = (own, neighbour = own) => (2 * neighbour) / (own + neighbour) || 0;

/** Lays a ribbon on the film, with its brightness running smoothly from tube to tube. */
function addRibbon(film, edges, { powers, lossPerMm, coreMm, part }, rgb) {
  const { perMm } = edges[0];
  const farthest = edges.reduce((most, { length }) => max(most, length), 0);
  const breadths = powers.map((_, i) => 1e-9 + breadthOf(edges[i], edges[i + 1], farthest));
  const levels = powers.map((power, i) => power / breadths[i]);
  // A slanting line under a pixel wide would look like a rope. Widened tubes side by side would beat.
  const thinnest = sumOf(breadths) < LINE_PIXELS ? 1 : 0.001;
  const light = { rgb, loss: lossPerMm / perMm, core: coreMm * perMm, thinnest };
  powers.forEach((power, i) => {
    if (!(power > 0)) return;
    const [a, b] = [edges[i], edges[i + 1]];
    const first = atEdge(levels[i], levels[i - 1]);
    const last = atEdge(levels[i], levels[i + 1]);
    const seen = ((abs(first - 1) + abs(last - 1)) * sqrt(part)) / PARTS.step;
    const room = breadthOf(a, b, max(a.length, b.length)) / PARTS.narrowestPixels;
    const fewest = a.dx * b.dx + a.dy * b.dy < PARTS.widestCos ? PARTS.ifWide : 1;
    const count = clamp(ceil(min(seen, room)), fewest, PARTS.most);
    let [from, before] = [a, 0];
    for (let k = 1; k <= count; k++) {
      const u = k / count;
      // The cubic that has those slopes at its ends, and rises from none of the power to all of it.
      const below = u * u * (3 - 2 * u) + u * (1 - u) * (first * (1 - u) - last * u);
      const to = k === count ? b : edgeBetween(a, b, u);
      film.addTube(from, to, power * (below - before), light);
      [from, before] = [to, below];
    }
  });
}

const blendOf = ({ x, y, dx, dy, lengthMm }) =>
  x + Math.SQRT2 * y + Math.E * dx + Math.PI * dy + Math.LN2 / (1 + lengthMm);

/** Ribbons as `{ribbon, rgb}`. Colours that have not parted are one, which is laid only once. */
export function inColour(ribbons) {
  const mixed = new Map();
  for (const ribbon of ribbons) {
    const { rays, powers, lossPerMm, wavelengthsNm } = ribbon;
    const power = sumOf(powers);
    if (!(power > 0)) continue;
    const key =
      blendOf(rays[0]) +
      Math.LN10 * blendOf(rays.at(-1)) +
      lossPerMm +
      Math.fround(powers[0] / power);
    if (!mixed.has(key)) mixed.set(key, { ribbon, power, rgb: [0, 0, 0] });
    const first = mixed.get(key);
    first.rgb = glowRgb(wavelengthsNm).map(
      (value, i) => first.rgb[i] + (value * power) / first.power,
    );
  }
  return [...mixed.values()];
}

/** The linear light of some of those, `{width, height, light}`, with `scale` pixels to a point. */
export function* expose(coloured, frame, scale) {
  const film = new Film(ceil(frame.width * scale), ceil(frame.height * scale));
  const edgesOf = edgesIn(frame, film);
  let tubes = 0;
  for (const { ribbon, rgb } of coloured) {
    addRibbon(film, edgesOf(ribbon.rays), ribbon, rgb);
    tubes += ribbon.powers.length;
    if (tubes < TUBES_PER_PAUSE) continue;
    tubes = 0;
    yield;
  }
  return yield* film.develop();
}

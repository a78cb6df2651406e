import { clamp, RADIANS_PER_DEGREE } from "../../basics/index.js";
import {
  box,
  disc,
  EVERYWHERE,
  fill,
  lengthOf,
  line,
  mix,
  outline,
  polygon,
  rgb,
} from "./paint.js";

const PAPER = rgb(0xf6f3ea);
const INK = rgb(0x14161c);
const [RED, GREEN, BLUE, YELLOW] = [0xf0483c, 0x35c46a, 0x3d8bff, 0xffd23c].map((hex) => rgb(hex));

/** No turn or reflection leaves an F as it was. */
export const letter = () => [
  fill(box(0.3, 0.1, 0.76, 0.26, 0.022), rgb(0xff6a50)),
  fill(box(0.3, 0.43, 0.67, 0.58, 0.022), rgb(0x4cc3ff)),
  fill(box(0.26, 0.1, 0.43, 0.9, 0.022), rgb(0xffffff)),
];

const arc = (cx, cy, radius, fromDeg, toDeg) =>
  Array.from({ length: 21 }, (_, i) => {
    const angle = (fromDeg + ((toDeg - fromDeg) * i) / 20) * RADIANS_PER_DEGREE;
    return [cx + radius * Math.cos(angle), cy + radius * Math.sin(angle)];
  });

// The middle lines of letters that are five strokes high and wide, as an optician's are.
// prettier-ignore
const LETTERS = {
  C: [arc(2, 2, 2, 40, 320)],
  D: [[[0, 0], ...arc(2, 2, 2, -90, 90), [0, 4], [0, 0]]],
  E: [[[4, 0], [0, 0], [0, 4], [4, 4]], [[0, 2], [3, 2]]],
  F: [[[4, 0], [0, 0], [0, 4]], [[0, 2], [3, 2]]],
  H: [[[0, 0], [0, 4]], [[4, 0], [4, 4]], [[0, 2], [4, 2]]],
  K: [[[0, 0], [0, 4]], [[4, 0], [0.6, 2], [4, 4]]],
  L: [[[0, 0], [0, 4], [4, 4]]],
  N: [[[0, 4], [0, 0], [4, 4], [4, 0]]],
  O: [arc(2, 2, 2, 0, 180), arc(2, 2, 2, 180, 360)],
  P: [[[0, 4], [0, 0], ...arc(2.9, 1.1, 1.1, -90, 90), [0, 2.2]]],
  T: [[[0, 0], [4, 0]], [[2, 0], [2, 4]]],
  V: [[[0, 0], [2, 4], [4, 0]]],
  Z: [[[0, 0], [4, 0], [0, 4], [4, 4]]],
};

function rowOfLetters([letters, middle, height]) {
  const stroke = height / 5;
  return [...letters].flatMap((name, i) => {
    const left = 0.5 + (i - (letters.length - 1) / 2) * 8.4 * stroke;
    const placed = (run) =>
      run.map(([x, y]) => [left + (x - 2) * stroke, middle + (y - 2) * stroke]);
    return LETTERS[name].map((run) => fill(line(placed(run), stroke), INK));
  });
}

// prettier-ignore
const CHART_ROWS = [
  ["F", 0.19, 0.18], ["KP", 0.385, 0.115], ["NOZ", 0.525, 0.08], ["DLVE", 0.63, 0.056],
  ["HTCFK", 0.735, 0.04], ["ZEPNOLD", 0.795, 0.028], ["VCHKFTEZP", 0.868, 0.019], ["LDONEPVHCTK", 0.902, 0.013],
];

export const eyeChart = () => [
  fill(box(0.17, 0.05, 0.83, 0.95, 0.02), PAPER),
  ...CHART_ROWS.flatMap(rowOfLetters),
  fill(box(0.27, 0.68, 0.73, 0.693), GREEN),
  fill(box(0.27, 0.828, 0.73, 0.841), RED),
];

/** Spokes that grow finer toward the middle, where a blur shows as a grey disc. */
function spokes(cx, cy, radius, count, size) {
  function colour(x, y) {
    const pixelsPerRadian = (lengthOf(x - cx, y - cy) * size) / count;
    const wave = Math.sin(count * Math.atan2(y - cy, x - cx));
    return mix(
      INK,
      PAPER,
      clamp(0.5 + wave * pixelsPerRadian * Math.min(1, pixelsPerRadian), 0, 1),
    );
  }
  return [fill(disc(cx, cy, radius), colour), fill(outline(disc(cx, cy, radius), 0.006), PAPER)];
}

/** A square grid for distortion, spokes for sharpness, and colours and an arrow for which way is up. */
export function testChart(size) {
  const rules = Array.from({ length: 9 }, (_, i) => (i + 1) / 10);
  const tile = (x, y, colour) =>
    fill(box(x + 0.012, y + 0.012, x + 0.088, y + 0.088, 0.008), colour);
  return [
    fill(EVERYWHERE, INK),
    ...rules
      .flatMap((at) => [box(at - 0.002, 0, at + 0.002, 1), box(0, at - 0.002, 1, at + 0.002)])
      .map((rule) => fill(rule, PAPER)),
    ...spokes(0.5, 0.5, 0.2, 24, size),
    ...[0.2, 0.8].flatMap((x) => [0.2, 0.8].flatMap((y) => spokes(x, y, 0.1, 12, size))),
    ...[RED, YELLOW, GREEN, BLUE].map((colour, i) => tile(0.3 + i / 10, 0.8, colour)),
    ...[0.4, 0.5].map((y) => tile(0.1, y, PAPER)),
    ...[0.3, 0.6].map((part, i) => tile(0.8, 0.4 + i / 10, mix(INK, PAPER, part))),
    fill(polygon([[0.5, 0.105], [0.58, 0.245], [0.42, 0.245]]), RED), // prettier-ignore
  ];
}

// Reads the straight paths of a PDF as Chromium writes it, in millimetres on the paper.
import { inflateSync } from "node:zlib";

const MM_PER_POINT = 25.4 / 72;

const times = ([a, b, c, d, e, f], [A, B, C, D, E, F]) => [
  a * A + b * C,
  a * B + b * D,
  c * A + d * C,
  c * B + d * D,
  e * A + f * C + E,
  e * B + f * D + F,
];

function pathsIn(content) {
  const matrices = [[MM_PER_POINT, 0, 0, MM_PER_POINT, 0, 0]];
  const paths = [];
  let points = [];
  const add = (x, y) => points.push(times([1, 0, 0, 1, x, y], matrices.at(-1)).slice(4));
  for (const line of content.split("\n")) {
    const words = line.trim().split(" ");
    const operator = words.pop();
    const numbers = words.map(Number);
    const [x, y, width, height] = numbers;
    if (operator === "q") matrices.push(matrices.at(-1));
    else if (operator === "Q") matrices.pop();
    else if (operator === "cm") matrices.push(times(numbers, matrices.pop()));
    else if (["m", "l", "re"].includes(operator)) add(x, y);
    if (operator === "re") add(x + width, y + height);
    if (["f", "f*", "S"].includes(operator)) paths.push({ points, isFilled: operator !== "S" });
    if (["f", "f*", "S", "n"].includes(operator)) points = [];
  }
  return paths;
}

/** For each page, its `size` and its `paths`, each `{points, isFilled}`. */
export function pagesOf(pdf) {
  const text = pdf.toString("latin1");
  const pages = text.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\][^]*?\/Contents (\d+) 0 R/g);
  return Array.from(pages, ([, width, height, contents]) => {
    const start = text.indexOf("stream\n", text.indexOf(`\n${contents} 0 obj`)) + "stream\n".length;
    return {
      size: [width, height].map((points) => points * MM_PER_POINT),
      paths: pathsIn(inflateSync(pdf.subarray(start)).toString("latin1")),
    };
  });
}

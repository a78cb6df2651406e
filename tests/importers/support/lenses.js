import { importFile } from "../../../modules/importers/index.js";

const HEADER = ["UNIT MM X W X", "ENPD 10", "FTYP 0 0 1 1", "YFLN 0", "WAVM 1 0.58756 1", "PWAV 1"];

/**
 * A Zemax file. Each surface is `[radius, thickness, ...other lines]`, and the object and the image are
 * added. A line of the `header` overrides the usual one.
 */
export function zemax(surfaces, { header = [], footer = [], objectMm = "INFINITY" } = {}) {
  const blocks = [[0, objectMm], ...surfaces, [0, 0]].flatMap(
    ([radius, thickness, ...lines], i) => [
      `SURF ${i}`,
      ...[`CURV ${radius && 1 / radius}`, `DISZ ${thickness}`, ...lines].map((line) => `  ${line}`),
    ],
  );
  return ["MODE SEQ", ...HEADER, ...header, ...blocks, ...footer, ""].join("\n");
}

export const INDEX_1_5 = "GLAS ___BLANK 1 0 1.5 0";

/** Plano-convex, with a focal length of 100 and its focus 98 behind it. */
export const singlet = (glass = INDEX_1_5, ...lines) => [
  [50, 3, "STOP", glass, ...lines],
  [0, 98],
];

export const fold = (thickness, aboutX = 45) => [
  [0, 0, "TYPE COORDBRK", `PARM 3 ${aboutX}`],
  [0, 0, "GLAS MIRROR"],
  [0, thickness, "TYPE COORDBRK", `PARM 3 ${aboutX}`],
];

/** The Cooke triplet of the textbooks: 50 mm, f/5. */
export const TRIPLET = zemax(
  [
    [22.01359, 3.25896, "GLAS SK16 0 0 1.5 40"],
    [-435.76044, 6.00755],
    [-22.21328, 0.99997, "GLAS F2 0 0 1.5 40"],
    [20.29192, 4.75041, "STOP"],
    [79.6836, 2.95208, "GLAS SK16 0 0 1.5 40"],
    [-18.39533, 42.20778],
  ],
  {
    header: ["NAME Triplet 20°", "GCAT SCHOTT", "FTYP 0 0 3 1", "YFLN 0 14 20 0", "WAVM 1 0.55 1"],
  },
);

/** A cemented pair with a stop behind it, in two configurations. Its focal length is 100. */
export const OPTICAL_BENCH = `[descriptive data]
title\tPair
[variable distances]
Focal Length\t100\t100
Angle of View\t10\t9
F-Number\t10\t11
d0\tInfinity\t1100
Bf\t91\t101
[lens data]
1\t50\t4\t1.5\t20\t60
2\t-60\t2\t1.5\t20\t30
3\tInfinity\t5\t\t18
3AS\tAS\tBf\t\t9.2
[aspherical data]
1\t50\t-0.5\t1.0E-07\t-2E-11
`;

export const open = (text, answers) => importFile(Buffer.from(text), "lens.txt", answers);

export const elementsIn = async (text, answers) => (await open(text, answers)).scheme.elements;

// The numbers of twelve end-of-chapter problems in OpenStax's College Physics 2e, with the answers
// that the book prints. `source` is the section, and the problem's place among that section's own.
// A step adds a preset, as [kind, name], or sets parameters of the last one, by their labels.
// What is `known` beside is typed into the working, by the names of its quantities.
import assert from "node:assert/strict";

const OBJECT = ["Source", "Object"];
const LASER = ["Source", "Laser"];
const LENS = ["Lens", "Converging lens"];
const CONVEX_MIRROR = ["Mirror", "Convex mirror"];
const DISTANT = { "At infinity": true };

export const PROBLEMS = [
  {
    source: "25.4, no. 5",
    name: "corner reflector",
    steps: [
      ["Source", "Ray box"],
      ["Medium", "Semicircular block"],
    ],
    known: { "Critical angle": "45.0" },
    answers: { "Refractive index before the surface": ["1.414"] },
  },
  {
    source: "25.6, no. 6",
    name: "slide projector",
    steps: [OBJECT, { Height: "24.0" }, LENS, { "Focal length": "100", "Object distance": "103" }],
    // The book gives the size of the image, which is inverted, without a sign.
    answers: { "Image distance": ["3.43 m"], "Image height": ["−0.800 m"] },
  },
  {
    source: "25.6, no. 7",
    name: "magnifying glass",
    steps: [
      OBJECT,
      { Height: "5.00" },
      LENS,
      { "Focal length": "15.0 cm", "Object distance": "13.5 cm" },
    ],
    answers: {
      "Image distance": ["−1.35 m"],
      Magnification: ["10.0"],
      "Image height": ["5.00 cm"],
    },
  },
  {
    source: "25.6, no. 8",
    name: "reading glasses",
    steps: [OBJECT, DISTANT, LENS, { Power: "2.25" }],
    answers: { "Image distance": ["44.4 cm"] },
  },
  {
    source: "25.6, no. 16",
    name: "photograph of the Sun",
    steps: [
      OBJECT,
      { ...DISTANT, "Angular size": "1.40/150 rad" },
      LENS,
      { "Focal length": "100" },
    ],
    answers: { "Image height": ["−0.933 mm"] },
  },
  {
    source: "25.7, no. 3",
    name: "back of a spoon",
    steps: [OBJECT, CONVEX_MIRROR, { Radius: "3.00 cm" }],
    answers: { "Focal length": ["−1.5 cm"], Power: ["−66.7 D"] },
  },
  {
    source: "25.7, no. 7",
    name: "cornea as a mirror",
    steps: [OBJECT, CONVEX_MIRROR],
    known: { "Object height": "1.50 cm", "Object distance": "3.00 cm", "Image height": "0.167 cm" },
    // The book gives the radius without a sign.
    answers: {
      Magnification: ["0.111"],
      "Image distance": ["−0.334 cm"],
      "Radius of curvature": ["−0.752 cm"],
    },
  },
  {
    source: "26.4, no. 5",
    name: "microscope",
    steps: [
      OBJECT,
      LENS,
      { "Focal length": "0.300 cm", "Object distance": "0.305 cm" },
      LENS,
      { "Focal length": "2.00 cm", Separation: "20.0 cm" },
    ],
    answers: {
      "Image distance": ["18.3 cm", "−11.3 cm"],
      Magnification: ["−60.0", "6.67"],
      "Total magnification": ["−400"],
    },
  },
  {
    source: "26.5, no. 1",
    name: "telescope",
    steps: [
      OBJECT,
      DISTANT,
      LENS,
      { "Focal length": "100 cm" },
      LENS,
      { "Focal length": "2.50 cm", Separation: "102.5 cm" },
    ],
    answers: { "Angular magnification": ["−40.0"] },
  },
  {
    source: "27.3, no. 1",
    name: "double slit",
    steps: [
      LASER,
      { Wavelengths: "450" },
      ["Slit", "Double slit"],
      { "Slit separation": "0.0500" },
    ],
    answers: { "Angle of the maximum of order 1": ["0.516°"] },
  },
  {
    source: "27.4, no. 1",
    name: "grating",
    steps: [
      LASER,
      { Wavelengths: "520" },
      ["Slit", "Grating"],
      { "Lines per mm": "2000 lines/cm" },
    ],
    answers: { "Angle of the maximum of order 1": ["5.97°"] },
  },
  {
    source: "27.5, no. 7",
    name: "single slit",
    steps: [LASER, { Wavelengths: "589" }, ["Slit", "Single slit"], { "Slit width": "7.50 um" }],
    answers: { "Angle of the minimum of order 2": ["9.04°"] },
    verdict: "12 minima on each side",
  },
];

const MM_PER_UNIT = { m: 1000, cm: 10 };

function readFigure(figure) {
  const [, digits, decimals = "", unit] = figure
    .replace("−", "-")
    .match(/^(-?\d+(?:\.(\d+))?) ?(.*)/);
  const size = MM_PER_UNIT[unit] ?? 1;
  return { value: Number(digits) * size, lastDigit: 10 ** -decimals.length * size };
}

/** Whether the figures that are `shown` round to those that the book `printed`. */
export function assertAsPrinted(shown, printed) {
  assert.equal(shown.length, printed.length);
  printed.forEach((figure, i) => {
    const { value, lastDigit } = readFigure(figure);
    assert.ok(
      Math.abs(readFigure(shown[i]).value - value) <= lastDigit / 2,
      `${shown[i]} is not ${figure}`,
    );
  });
}

// The engine's answers in the last three units, against the formulas that the lessons teach.
import { test } from "node:test";

import { findLesson } from "../../app/content/course/index.js";
import { cosDeg, sinDeg } from "../../modules/basics/index.js";
import { rightAnswer } from "../../modules/steps/index.js";
import { assertWithin } from "../light/support/benches.js";

const ANSWERS = [
  ["microscope", "total", (72 / 24) * (200 / 40)],
  ["microscope", "angles", (80 / 20) * (250 / 50)],
  ["telescopes", "angles", 150 / 50],
  ["wavefronts", "count", 6],
  ["wavefronts", "in-water", 532 / 1.33],
  ["polarization", "another-angle", 0.5 * cosDeg(30) ** 2 * cosDeg(60) ** 2],
  ["double-slit", "spacing", (450e-6 * 2000) / 0.3],
  ["single-slit", "calculate", (2 * 450e-6 * 2000) / 0.1],
  ["diffraction-grating", "wavelength", 2000 * sinDeg(19)],
];

for (const [lessonId, stepId, expected] of ANSWERS) {
  test(`${lessonId} ${stepId} has the textbook’s answer`, async () => {
    const step = findLesson(lessonId).steps.find(({ id }) => id === stepId);
    assertWithin((await rightAnswer(step)).value, expected, 0.002);
  });
}

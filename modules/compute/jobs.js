import { improveLens, judgeLens } from "../design/index.js";
import { drawSchemeInSlices, traceAndPaint } from "../drawing/index.js";
import { traceStepLight } from "../editing/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices } from "../engine/index.js";
import {
  findBestFocus,
  lensReport,
  measureInSlices,
  profileInSlices,
  readScreensInSlices,
} from "../instruments/index.js";
import { paintLight } from "../painting/index.js";
import { readQuantitiesInSlices } from "../quantities/index.js";
import { firstSweep, planSweep, sweep } from "../sweep/index.js";
import { TASK_JOBS } from "../tasks/index.js";
import { picture, subjectThumbnails } from "./pictureJobs.js";
import { exportBoard } from "../viewer/index.js";
import { makeWorksheet, printableOf } from "../worksheet/index.js";

/**
 * Each job is `(input, report) => generator`. The generator yields every few milliseconds and
 * returns the result; `report(progress)` may be called at any rate. All three are plain data.
 */
export const JOBS = {
  trace: ({ elements }) => traceInSlices(elements, SEGMENTS_PER_SLICE),
  rayShapes: traceAndPaint,
  stepLight: traceStepLight,
  drawScheme: ({ scheme, ...options }) => drawSchemeInSlices(scheme, options),
  paintLight,
  firstSweep,
  sweep: ({ elements, choices }, report) => sweep(elements, planSweep(elements, choices), report),
  measure: ({ elements, ...options }) => measureInSlices(elements, options),
  readScreens: readScreensInSlices,
  profile: profileInSlices,
  exportBoard: (input) => exportBoard(input, paintLight),
  worksheet: (request) => makeWorksheet(request, paintLight),
  *printableWorksheet({ pageIds, ...request }) {
    return printableOf(yield* makeWorksheet(request, paintLight), pageIds);
  },
  *lensReport({ elements, wavelengthNm }) {
    yield;
    return lensReport(elements, wavelengthNm);
  },
  judgeLens,
  improveLens,
  quantities: readQuantitiesInSlices,
  picture,
  subjectThumbnails,
  bestFocus: ({ elements, screen }) => findBestFocus(elements, screen),
  ...TASK_JOBS,
};

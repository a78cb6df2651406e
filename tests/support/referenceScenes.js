// A reference scene is a JSON file of `elements` and what their trace is `expected` to give.
import { readdirSync } from "node:fs";

import { sumOf } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";
import { fixturePath, readFixture } from "./fixtures.js";

const FOLDER = "reference-scenes";
const LISTED_SEGMENTS = 6;
const COLUMNS = ["x1", "y1", "x2", "y2", "wavelengthNm", "intensity", "polAngleDeg"];

export const referenceScenes = () =>
  readdirSync(fixturePath(FOLDER)).map((name) => ({
    name,
    path: fixturePath(`${FOLDER}/${name}`),
    ...JSON.parse(readFixture(`${FOLDER}/${name}`)),
  }));

/** A trace in a few numbers: its first segments, and the mean of all of them weighted by share. */
export function summaryOf(elements) {
  const { segments, hits, power } = trace(elements);
  const weighted = (valueOf) => sumOf(segments, (one) => one.share * valueOf(one));
  return {
    segments: segments.length,
    hits: Object.fromEntries(hits.map(({ elementId, intensity }) => [elementId, intensity])),
    power,
    mean: COLUMNS.map((column) => weighted((segment) => segment[column]) / weighted(() => 1)),
    first: segments.slice(0, LISTED_SEGMENTS).map((one) => COLUMNS.map((column) => one[column])),
  };
}

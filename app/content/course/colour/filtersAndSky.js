import { nameAt } from "../marks.js";
import { aimedAt, eyeLookingAt, preset, screen } from "../parts.js";
import {
  cardBench,
  cardStep,
  FILTER_BOUNDS,
  filterBench,
  filterNames,
  glowing,
  LOOKS_BLACK,
  NM,
  receives,
  sees,
} from "./bench.js";

const [SEES_RED, SEES_BLUE] = ["red", "blue"].map(sees);

const spotlight = (colour, angleDeg) =>
  preset("beam", colour, {
    ...aimedAt([70, 0], angleDeg, 150),
    wavelengthsNm: [NM[colour]],
    beamWidthMm: 28,
  });
const OVERLAP = glowing(spotlight("red", -10), spotlight("green", 10), screen("screen", { x: 70 }));

/** Red, green and blue that look white together. */
const SUN_NM = [440, 550, 625];

const throughAir = (thicknessMm, receiver) =>
  glowing(
    preset("beam", "sun", { x: -100, wavelengthsNm: SUN_NM, rayCount: 3 }),
    preset("haze", "air", { thicknessMm, scatterPerMm: 0.007 }),
    receiver,
  );
const [BLUE_IN_EYE, RED_IN_EYE, BLUE_LEFT, RED_LEFT] = ["eye", "screen"].flatMap((id) =>
  [SUN_NM[0], SUN_NM[2]].map((wavelengthNm) => ["intensity", id, { wavelengthNm }]),
);
const SKY_NAMES = [nameAt([-98, 28], "sunlight"), nameAt([0, 30], "air")];

const spectrumOn = (of) => ({ kind: "spectrum", of });

export default {
  id: "filters-and-sky",
  syllabi: ["gcse", "cbse10"],
  cover: OVERLAP,
  everyStep: { bounds: FILTER_BOUNDS },
  steps: [
    {
      id: "one-filter",
      kind: "reach",
      phase: "explore",
      scheme: filterBench("yellow"),
      instrument: spectrumOn("screen"),
      controls: [
        {
          of: "filter-1",
          set: "tint",
          among: ["clear", "yellow", "red", "green", "blue"],
          label: "filter",
        },
      ],
      until: ["and", receives("screen", NM.red), ["not", receives("screen", NM.green)]],
      solution: ["red"],
      mistakes: [
        { id: "more", when: receives("screen", NM.red), example: ["yellow"] },
        { id: "shorter", when: receives("screen"), example: ["blue"] },
      ],
    },
    {
      id: "two-filters",
      kind: "choose",
      phase: "predict",
      scheme: filterBench("red", "green"),
      marks: filterNames("red", "green"),
      right: "none",
      options: [
        { id: "green", holds: receives("screen", NM.green) },
        { id: "none", holds: ["not", receives("screen")] },
        { id: "yellow", holds: receives("screen") },
      ],
    },
    {
      id: "blue-light",
      kind: "choose",
      phase: "predict",
      ...cardStep("red"),
      light: "on",
      reveal: { scheme: cardBench("red", "blue") },
      right: "black",
      options: [
        { id: "red", holds: SEES_RED },
        { id: "purple", holds: ["and", SEES_RED, SEES_BLUE] },
        { id: "black", holds: LOOKS_BLACK },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      ...cardStep("red"),
      right: "absorbs",
      options: [{ id: "own" }, { id: "absorbs" }, { id: "dyes" }],
    },
    {
      id: "overlap",
      kind: "choose",
      phase: "predict",
      scheme: OVERLAP,
      bounds: [[-135, -48], [95, 48]], // prettier-ignore
      marks: [nameAt([-115, 30], "red"), nameAt([-115, -30], "green")],
      reveal: { instrument: spectrumOn("screen") },
      right: "looksYellow",
      options: [
        {
          id: "looksYellow",
          holds: ["and", receives("screen", NM.red), receives("screen", NM.green)],
        },
        { id: "becomesYellow", holds: receives("screen", NM.yellow) },
        { id: "dark", holds: ["not", receives("screen")] },
      ],
    },
    {
      id: "yellow-card",
      kind: "reach",
      ...cardStep("yellow"),
      controls: [
        {
          of: "lamp",
          set: "colour",
          among: ["white", "red", "green", "blue"],
          label: "lampColour",
        },
      ],
      until: LOOKS_BLACK,
      solution: ["blue"],
      mistakes: [{ id: "reflects", when: receives("eye"), example: ["red"] }],
    },
    {
      id: "sky",
      kind: "choose",
      phase: "predict",
      scheme: throughAir(40, eyeLookingAt("eye", [0, -36], [0, 0], { lengthMm: 8 })),
      bounds: [[-125, -72], [100, 40]], // prettier-ignore
      marks: SKY_NAMES,
      reveal: { instrument: spectrumOn("eye") },
      right: "blue",
      options: [
        { id: "red", holds: [">", RED_IN_EYE, BLUE_IN_EYE] },
        { id: "equal", holds: ["near", ["/", BLUE_IN_EYE, RED_IN_EYE], 1, 0.2] },
        { id: "blue", holds: [">", BLUE_IN_EYE, ["*", 2, RED_IN_EYE]] },
      ],
    },
    {
      id: "sunset",
      kind: "reach",
      scheme: throughAir(20, screen("screen", { x: 100, lengthMm: 24 })),
      bounds: [[-125, -40], [115, 42]], // prettier-ignore
      marks: SKY_NAMES,
      instrument: spectrumOn("screen"),
      controls: [{ of: "air", set: "thickness", range: [20, 180], step: 20, label: "airPath" }],
      until: [">", RED_LEFT, ["*", 3, BLUE_LEFT]],
      solution: [160],
      mistakes: [{ id: "short", when: receives("screen"), example: [20] }],
    },
  ],
};

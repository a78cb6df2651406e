import { nameAt, ringAt } from "../marks.js";
import { aimedAt, ALL_SYLLABI, BLUE } from "../parts.js";
import {
  CARD_HEIGHT,
  CARD_X,
  DISTANCE_RULERS,
  landingOf,
  rayMark,
  rayPast,
  SCREEN_X,
  SHADOW,
  SHADOW_BOUNDS,
  shadowBench,
  smallLamp,
} from "./bench.js";

const EDGES = { top: 1, bottom: -1 };

const LEVEL = { cardMm: 80, heightMm: 32 };
const TWO_LAMPS = shadowBench({
  ...LEVEL,
  lamps: [
    smallLamp("lamp"),
    smallLamp("blue", {
      ...aimedAt([200, 0], -36, 105),
      wavelengthsNm: BLUE,
      spreadDeg: 14,
      power: 0.2,
    }),
  ],
});
const SECOND_LAMP = nameAt([108, 78], "secondLamp");
const IS_LIT = [">", ["brightness", "screen", { atMm: 0 }], 0.1];

const slidingCard = (step) => ({
  of: "card",
  set: "x",
  range: [40, 160],
  step,
  label: "cardDistance",
});

const FINAL = { cardMm: 45, heightMm: 25, screenMm: 180 };

export default {
  id: "shadow-size",
  syllabi: ALL_SYLLABI,
  cover: shadowBench(LEVEL),
  everyStep: {
    bounds: SHADOW_BOUNDS,
    figures: { h: CARD_HEIGHT, d: CARD_X, screen: SCREEN_X },
  },
  steps: [
    {
      id: "grow",
      kind: "reach",
      phase: "explore",
      scheme: shadowBench({ cardMm: 150, heightMm: 30 }),
      marks: [
        ringAt([200, 50]),
        ringAt([200, -50]),
        nameAt([0, 18], "lamp"),
        nameAt([200, 79], "screen"),
      ],
      controls: [slidingCard(2)],
      until: ["near", SHADOW, 100, 7.5],
      solution: [60],
      mistakes: [
        { id: "small", when: ["<", SHADOW, 100], example: [120] },
        { id: "large", when: [">", SHADOW, 100], example: [46] },
      ],
    },
    {
      id: "edges",
      kind: "draw",
      phase: "predict",
      scheme: shadowBench(LEVEL),
      reveal: { marks: Object.values(EDGES).map((side) => rayMark(rayPast(LEVEL, side))) },
      parts: Object.entries(EDGES).map(([id, side]) => ({
        id,
        kind: "point",
        at: landingOf(rayPast(LEVEL, side)),
        mistakes: [{ id: "level", points: [[200, (side * LEVEL.heightMm) / 2]] }],
      })),
    },
    {
      id: "second-lamp",
      kind: "choose",
      phase: "predict",
      scheme: TWO_LAMPS,
      marks: [SECOND_LAMP],
      right: "blue",
      options: [
        { id: "covers", holds: ["not", IS_LIT] },
        { id: "blue", holds: IS_LIT },
        { id: "pushed", holds: ["<", ["brightness", "screen", { atMm: -45 }], 0.1] },
      ],
    },
    {
      id: "what",
      kind: "choose",
      phase: "explain",
      scheme: TWO_LAMPS,
      marks: [SECOND_LAMP],
      right: "noLight",
      options: [{ id: "givenOff" }, { id: "reflection" }, { id: "noLight", holds: IS_LIT }],
    },
    {
      id: "triangles",
      kind: "table",
      phase: "measure",
      scheme: shadowBench({ cardMm: 100, heightMm: 20 }),
      marks: DISTANCE_RULERS,
      controls: [slidingCard(10)],
      rows: 3,
      columns: [
        { value: ["/", SCREEN_X, CARD_X], label: "distanceRatio" },
        { value: SHADOW, label: "shadowHeight" },
        {
          value: ["/", SHADOW, CARD_HEIGHT],
          label: "heightRatio",
          isAsked: true,
          within: 0.06,
          mistakes: [{ id: "inverted", value: ["/", CARD_HEIGHT, SHADOW] }],
        },
      ],
    },
    {
      id: "calculate",
      kind: "number",
      scheme: shadowBench(FINAL),
      light: "off",
      marks: DISTANCE_RULERS,
      figures: { shadow: SHADOW },
      value: SHADOW,
      mistakes: [
        { id: "sameSize", value: CARD_HEIGHT },
        { id: "fromCard", value: ["*", CARD_HEIGHT, ["/", ["-", SCREEN_X, CARD_X], CARD_X]] },
        { id: "inverted", value: ["*", CARD_HEIGHT, ["/", CARD_X, SCREEN_X]] },
      ],
    },
  ],
};

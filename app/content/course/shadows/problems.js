import { amountBetween } from "../parts.js";
import {
  cameraQuestion,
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
  wideLamp,
} from "./bench.js";

const GAP = ["-", SCREEN_X, CARD_X];

/** The screen is 2.5 to 4 times as far from the lamp as the card is. */
function shadowLayout(random) {
  const [cardMm, screenMm] = random.pick([[40, 160], [50, 150], [50, 200], [60, 150], [60, 180], [80, 200]]); // prettier-ignore
  return { cardMm, screenMm, heightMm: amountBetween(random, 12, 32, 2) };
}

const cameraLayout = (random) => ({
  objectMm: random.pick([160, 200, 240]),
  heightMm: amountBetween(random, 48, 108, 12),
  screenMm: random.pick([60, 80, 100]),
});

const unlit = (layout) => ({ scheme: shadowBench(layout), bounds: SHADOW_BOUNDS, light: "off" });

export default {
  "shadow-height": (random) => ({
    ...unlit(shadowLayout(random)),
    kind: "number",
    reveal: { marks: DISTANCE_RULERS },
    figures: { h: CARD_HEIGHT, d: CARD_X, gap: GAP, screen: SCREEN_X, shadow: SHADOW },
    value: SHADOW,
    mistakes: [
      { id: "fromCard", value: ["*", CARD_HEIGHT, ["/", GAP, CARD_X]] },
      { id: "inverted", value: ["*", CARD_HEIGHT, ["/", CARD_X, SCREEN_X]] },
    ],
  }),

  "shadow-edges": (random) => {
    const y = random.pick([-1, 1]) * amountBetween(random, 10, 25, 5);
    const layout = {
      lamps: [smallLamp("lamp", { y })],
      cardMm: amountBetween(random, 90, 120, 10),
      heightMm: 30,
    };
    const rays = { top: rayPast(layout, 1, y), bottom: rayPast(layout, -1, y) };
    return {
      ...unlit(layout),
      kind: "draw",
      reveal: { marks: Object.values(rays).map(rayMark) },
      parts: Object.entries(rays).map(([id, ray]) => ({ id, kind: "point", at: landingOf(ray) })),
    };
  },

  "pinhole-image": (random) => {
    const question = cameraQuestion(cameraLayout(random));
    const { u, v, h, image } = question.figures;
    return {
      ...question,
      value: image,
      mistakes: [{ id: "inverted", value: ["*", h, ["/", u, v]] }],
    };
  },

  "place-the-card": (random) => {
    const layout = shadowLayout(random);
    const wantedMm = (layout.heightMm * layout.screenMm) / layout.cardMm;
    return {
      ...unlit({ ...layout, cardMm: 120 }),
      kind: "reach",
      controls: [{ of: "card", set: "x", range: [35, 130], step: 5, label: "cardDistance" }],
      figures: { h: CARD_HEIGHT, d: CARD_X, screen: SCREEN_X, wanted: ["mm", wantedMm] },
      until: ["near", SHADOW, wantedMm, 0.5],
      solution: [layout.cardMm],
      mistakes: [
        { id: "small", when: ["<", SHADOW, wantedMm], example: [130] },
        { id: "large", when: [">", SHADOW, wantedMm], example: [35] },
      ],
    };
  },

  "penumbra-edges": (random) => {
    const halfMm = amountBetween(random, 12, 20, 2);
    const layout = {
      lamps: [wideLamp(2 * halfMm)],
      cardMm: amountBetween(random, 90, 100, 5),
      heightMm: amountBetween(random, 30, 38, 2),
    };
    const [inner, outer] = [halfMm, -halfMm].map((fromY) => rayPast(layout, 1, fromY));
    const edge = (id, ray, mistake, other) => ({
      id,
      kind: "point",
      at: landingOf(ray),
      mistakes: [{ id: mistake, points: [landingOf(other)] }],
    });
    return {
      ...unlit(layout),
      kind: "draw",
      reveal: { marks: [inner, outer].map(rayMark) },
      parts: [edge("umbra", inner, "outer", outer), edge("penumbra", outer, "inner", inner)],
    };
  },

  "pinhole-distance": (random) => {
    const question = cameraQuestion(cameraLayout(random));
    const { u, v, h, image } = question.figures;
    return {
      ...question,
      value: u,
      mistakes: [
        { id: "inverted", value: ["*", v, ["/", image, h]] },
        { id: "toScreen", value: ["+", u, v] },
      ],
    };
  },
};

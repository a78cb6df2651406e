// What each eye makes of its light, in a word or two beside it.
import { toWorld } from "../../basics/index.js";
import { hitOn, sightsOf } from "../../instruments/index.js";
import { eyeballOf } from "../../kinds/index.js";
import { formatAmount, t } from "../../text/index.js";
import { lightColor, mixedRgb } from "../colour.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, isClearOf, text } from "../shapes.js";
import { hasRoomForCaptions, keptInside } from "./pen.js";

const LINE_HEIGHT = 14;
const LEAST_RADIUS = 10;

/** Lines as `[words, colour]`. Light from a matt card or a haze has no sightline, only a `hit`. */
function verdictOf(main, hit, frame) {
  const { success, warning, muted } = frame.colors;
  if (!main && !hit) return [];
  if (!main)
    return [
      hit.intensity > 0 ? [t("board:sight.light"), success] : [t("board:sight.nothing"), muted],
    ];
  const { focus, vergenceD, distanceMm } = main;
  const distance = vergenceD > 0 && formatAmount(distanceMm, "mm", frame, { digits: 3 });
  const place = distance ? "away" : vergenceD < 0 ? "converging" : "atInfinity";
  return [
    [t(`board:sight.${focus}`), focus === "sharp" ? success : warning],
    [t(`board:sight.${place}`, { distance }), muted],
  ];
}

function captionShapes({ centre: [x, y], radius }, main, hit, frame, covered) {
  const lines = verdictOf(main, hit, frame);
  const lineHeight = LINE_HEIGHT * frame.textScale;
  const clear = Math.max(radius * frame.stretch, LEAST_RADIUS) + lineHeight;
  const [above, below] = [y - clear - (lines.length - 1) * lineHeight, y + clear];
  // The words prefer the side that the light does not come from.
  const sides = (main?.direction[1] > 0.3 ? [above, below] : [below, above]).map((top) =>
    lines.map(([words, fill], i) =>
      keptInside(frame, text(frame, [x, top + i * lineHeight], words, { fontSize: 11, fill })),
    ),
  );
  return sides.find((side) => side.every((line) => isClearOf(covered, line))) ?? sides[0];
}

/** With no rays to draw inside it, the eye is filled with the colour that enters. */
function fillShapes({ centre, radius }, { spectrum }, frame) {
  const rgb = mixedRgb(
    spectrum.map(({ wavelengthNm }) => wavelengthNm),
    spectrum.map(({ intensity }) => intensity),
  );
  const fill = lightColor(rgb, frame.colors);
  return [0.9, 0.65, 0.4].map((part) => circle(centre, part * radius, { fill, fillOpacity: 0.35 }));
}

export const eyeVerdictShapes = (elements, readings, frame, covered) =>
  sightsOf(elements).flatMap(({ eyeId, sightlines: [main] }) => {
    const eye = elements.find(({ id }) => id === eyeId);
    const { radius, centreU } = eyeballOf(eye.props);
    const ball = {
      centre: toScreen(frame, toWorld(eye, [centreU, 0])),
      radius: radius * frame.zoom,
    };
    if (!isOnScreen(frame, ball.centre)) return [];
    const hit = hitOn(eye, readings);
    return [
      ...(!main && hit?.intensity > 0 ? fillShapes(ball, hit, frame) : []),
      ...(hasRoomForCaptions(frame) ? captionShapes(ball, main, hit, frame, covered) : []),
    ];
  });

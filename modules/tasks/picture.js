// Everyone's drawn rays, over the true ones.
import { groupBy } from "../basics/index.js";
import {
  createFrame,
  drawScheme,
  fitView,
  isDrawable,
  polyline,
  toScreen,
} from "../drawing/index.js";
import { traceRays } from "../engine/index.js";
import {
  boardCorners,
  boardMarks,
  completeLine,
  lightMarks,
  playScheme,
  predictionOf,
} from "../puzzles/index.js";
import { boundsOf, sketchOf, sketchShapes } from "../steps/index.js";

// A large class is drawn as a few paths. Where they lie on one another, the line is brighter.
const LAYERS = 6;
const TRUE_BAND = { strokeWidth: 9, strokeOpacity: 0.3, dash: undefined };
// On top as well, where many right answers would hide the band.
const TRUE_LINE = { strokeWidth: 1, dash: undefined };

const lineOn = (frame, points) =>
  polyline(
    points.map((point) => toScreen(frame, point)),
    { stroke: frame.colors.ink },
  );

/** Each gives the `truth` in ink with what is given, and the `lines` of one Mark. */
const SUBJECTS = {
  draw(step) {
    const { targets } = sketchOf(step);
    return {
      scheme: step.scheme,
      points: boundsOf(step),
      truth: (frame) =>
        sketchShapes(
          { targets },
          targets.map(({ right }) => right),
          {},
          frame,
        ),
      lines: ({ answer, marks }, frame) =>
        targets.flatMap((target, i) =>
          sketchShapes({ targets: [target] }, [answer.parts[i]], { isOverLight: true }, frame)
            .filter((shape) => shape.stroke && isDrawable(shape))
            .map(({ d }) => ({ d, isRight: marks[i].isRight })),
        ),
    };
  },
  predict({ puzzle }) {
    const prediction = predictionOf(puzzle);
    return {
      scheme: playScheme(puzzle, []),
      points: boardCorners(puzzle),
      truth: (frame) => [
        ...boardMarks(puzzle, null, frame),
        ...lightMarks(prediction.shown, prediction.wavelengthNm, frame),
        lineOn(frame, prediction.hidden),
      ],
      lines: ({ answer, isRight }, frame) => [
        { ...lineOn(frame, completeLine(prediction, answer.guess)), isRight },
      ],
    };
  },
};

/** The shapes for the `marks` of a question that is drawn. `options` are those of a frame. */
export function classPicture({ question, marks, ...options }) {
  const { scheme, points, truth, lines } = SUBJECTS[question.kind](question);
  const view = fitView(scheme, { ...options, points });
  const frame = createFrame({ ...options, view });
  const { ink, success, warning } = frame.colors;
  const drawn = marks.flatMap((mark, i) =>
    lines(mark, frame).map((line) => ({ ...line, layer: i % LAYERS })),
  );
  const layers = groupBy(drawn, ({ isRight, layer }) => `${isRight} ${layer}`).values();
  const shown = truth(frame);
  return [
    ...drawScheme(scheme, { ...options, view, rays: traceRays([]) }),
    ...shown.map((shape) => (shape.stroke === ink ? { ...shape, ...TRUE_BAND } : shape)),
    ...Array.from(layers, (layer) => ({
      type: "path",
      d: layer.map(({ d }) => d).join(""),
      strokeWidth: 1.5,
      strokeOpacity: 0.7,
      ...(layer[0].isRight ? { stroke: success } : { stroke: warning, dash: [6, 4] }),
    })),
    ...shown.filter(({ stroke }) => stroke === ink).map((shape) => ({ ...shape, ...TRUE_LINE })),
  ];
}

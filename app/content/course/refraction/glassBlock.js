import { dashedLine, nameAt, rulerAlong } from "../marks.js";
import { ALL_SYLLABI, along } from "../parts.js";
import {
  ENTRY,
  EXIT,
  I,
  INDEX,
  layer,
  normalAt,
  ofRay,
  onward,
  R,
  rayBox,
  SPEED_INSIDE,
  SPEED_OUTSIDE,
  swingingRay,
  withRays,
} from "./bench.js";

const block = (incidenceDeg, normals, size = { x: 10, widthMm: 190, depthMm: 70 }) =>
  withRays([rayBox(incidenceDeg), layer("block", INDEX.glass, size)], normals);

/** Its far side is out of sight, so that the first prediction does not answer the second. */
const DEEP = { widthMm: 2000, depthMm: 600 };

const NAMES = [nameAt([-62, 9], "air"), nameAt([-62, -12], "glass")];
const DISPLACEMENT = ofRay("displacement");
const HEADING = ["-", I, 90];
const PAST_EXIT = onward(EXIT, HEADING, 24);

const airGap = (normals) =>
  withRays(
    [
      rayBox(42, { at: [-40, 0] }),
      layer("above", INDEX.water, { ...DEEP, top: DEEP.depthMm }),
      layer("below", INDEX.water, { ...DEEP, top: -40 }),
    ],
    normals,
  );

export default {
  id: "glass-block",
  syllabi: ALL_SYLLABI,
  cover: block(55, true),
  everyStep: {
    bounds: [[-110, -110], [140, 85]], // prettier-ignore
    figures: { i: I, r: R },
  },
  steps: [
    {
      id: "into-glass",
      kind: "draw",
      phase: "predict",
      scheme: block(60, false, DEEP),
      marks: [...NAMES, normalAt(ENTRY, "normal")],
      reveal: { scheme: block(60, true, DEEP), marks: NAMES },
      parts: [
        {
          id: "refracted",
          kind: "ray",
          of: "ray",
          legs: 1,
          within: 12,
          mistakes: [
            { id: "straightOn", points: [along(ENTRY, -30, 50)] },
            { id: "alongNormal", points: [along(ENTRY, -90, 50)] },
          ],
        },
      ],
    },
    {
      id: "out-again",
      kind: "draw",
      phase: "predict",
      scheme: block(60, false),
      marks: [...NAMES, normalAt(EXIT)],
      reveal: { scheme: block(60, true), marks: NAMES },
      parts: [
        {
          id: "emergent",
          kind: "ray",
          of: "ray",
          given: 2,
          within: 10,
          mistakes: [
            { id: "straightOn", points: [onward(EXIT, -55, 30)] },
            { id: "towards", points: [onward(EXIT, -75, 30)] },
          ],
        },
      ],
    },
    {
      id: "no-turn",
      kind: "reach",
      phase: "observe",
      scheme: block(45, true),
      marks: NAMES,
      controls: [swingingRay([0, 75], 5)],
      until: ["near", I, R, 0.1],
      solution: [0],
      mistakes: [{ id: "turns", when: [">", I, R] }],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: {
        elements: [
          {
            ...rayBox(50),
            props: { ...rayBox(50).props, mode: "beam", beamWidthMm: 34, rayCount: 5 },
          },
          layer("block", INDEX.glass, DEEP),
        ],
        overlays: { light: "waves", brightness: -1 },
      },
      marks: [nameAt([80, 9], "air"), nameAt([80, -12], "glass")],
      right: "slows",
      options: [
        { id: "pulls" },
        { id: "speedsUp", holds: [">", SPEED_INSIDE, SPEED_OUTSIDE] },
        { id: "slows", holds: ["<", SPEED_INSIDE, SPEED_OUTSIDE] },
      ],
    },
    {
      id: "displacement",
      kind: "table",
      phase: "measure",
      scheme: block(50, false),
      marks: [
        dashedLine(ENTRY, onward(ENTRY, HEADING, 180)),
        rulerAlong(PAST_EXIT, onward(PAST_EXIT, I, DISPLACEMENT)),
      ],
      controls: [swingingRay([20, 60], 10)],
      rows: 3,
      columns: [
        { value: I, label: "i" },
        { value: DISPLACEMENT, label: "displacement", isAsked: true, within: 0.6 },
      ],
    },
    {
      id: "air-gap",
      kind: "draw",
      scheme: airGap(false),
      light: "off",
      marks: [
        nameAt([75, 16], "water"),
        nameAt([-85, -20], "air"),
        nameAt([-85, -54], "water"),
        normalAt([-40, 0]),
      ],
      reveal: { scheme: airGap(true) },
      parts: [
        {
          id: "path",
          kind: "ray",
          of: "ray",
          legs: 2,
          within: 11,
          mistakes: [{ id: "towards", points: [[-20, -40], along([-20, -40], -48, 40)] }],
        },
      ],
    },
  ],
};

import { angleAt, dashedLine, rulerAlong } from "../marks.js";
import { along, amountBetween, parameter } from "../parts.js";
import { angleFromMirror, BOUNDS, INCIDENCE, MIDDLE, mirrorBench, REFLECTION } from "./bench.js";
import {
  bulbAt,
  EYE_HEIGHT,
  HEIGHT,
  IMAGE_BOUNDS,
  imageOf,
  MIRROR_BOTTOM,
  MIRROR_LENGTH,
  PERSON_IMAGE,
  personBench,
  uprightMirror,
} from "./imageBench.js";

const BETWEEN_RAYS = ["+", INCIDENCE, REFLECTION];
const FROM_MIRROR = ["-", 90, INCIDENCE];

export default {
  "between-the-rays": (random) => {
    // At 60° the two mistakes would give the same number.
    const incidenceDeg = 60 + random.pick([-1, 1]) * amountBetween(random, 2, 12, 1);
    return {
      kind: "number",
      scheme: mirrorBench({ incidenceDeg }),
      bounds: BOUNDS,
      light: "incident",
      marks: [angleFromMirror(incidenceDeg)],
      reveal: { scheme: mirrorBench({ incidenceDeg, normals: true }) },
      figures: {
        fromMirror: FROM_MIRROR,
        i: INCIDENCE,
        between: BETWEEN_RAYS,
        rightAngle: ["deg", 90],
      },
      value: BETWEEN_RAYS,
      mistakes: [
        { id: "fromMirror", value: ["*", 2, FROM_MIRROR] },
        { id: "oneAngle", value: INCIDENCE },
      ],
    };
  },

  "draw-the-reflection": (random) => {
    const layout = {
      incidenceDeg: amountBetween(random, 25, 55, 5),
      tiltDeg: random.pick([-20, -15, 15, 20]),
    };
    return {
      kind: "draw",
      scheme: mirrorBench(layout),
      bounds: BOUNDS,
      light: "off",
      reveal: { scheme: mirrorBench({ ...layout, normals: true }) },
      figures: { i: INCIDENCE },
      parts: [
        { id: "normal", kind: "normal", of: "laser" },
        { id: "reflected", kind: "ray", of: "laser" },
      ],
    };
  },

  "walk-to-the-mirror": (random) => {
    const [startMm, walkMm] = [
      amountBetween(random, 1500, 2000, 100),
      amountBetween(random, 300, 700, 100),
    ];
    const standing = (distanceMm) =>
      personBench({ heightMm: 1600, eyeMm: 1480, distanceMm, between: [0, 1800] });
    const personX = parameter("person", "x");
    const [imageX] = imageOf("person");
    const apart = ["-", imageX, personX];
    return {
      kind: "number",
      scheme: standing(startMm),
      bounds: [[-2150, -350], [1900, 1950]], // prettier-ignore
      light: "off",
      reveal: {
        scheme: standing(startMm - walkMm),
        light: "sight",
        marks: [PERSON_IMAGE, rulerAlong([personX, -150], [imageX, -150])],
      },
      figures: { start: ["mm", startMm], walk: ["mm", walkMm], now: imageX, apart },
      value: apart,
      mistakes: [
        { id: "toMirror", value: imageX },
        { id: "imageStays", value: ["-", ["before", imageX], personX] },
      ],
    };
  },

  "locate-the-image": (random) => {
    const angleDeg = random.pick([-25, -20, -15, 15, 20, 25]);
    const foot = along(MIDDLE, angleDeg + 90, amountBetween(random, -30, 30, 10));
    const distanceMm = amountBetween(random, 45, 75, 5);
    const lamp = along(foot, angleDeg, -distanceMm);
    const elements = [
      bulbAt("lamp", lamp, { angleDeg, spreadDeg: 40, rayCount: 2 }),
      uprightMirror({ angleDeg }),
    ];
    return {
      kind: "draw",
      scheme: { elements },
      bounds: IMAGE_BOUNDS,
      light: "off",
      reveal: {
        scheme: { elements, overlays: { arrows: true, images: true } },
        marks: [dashedLine(lamp, imageOf("lamp"))],
      },
      figures: { distance: ["mm", distanceMm] },
      parts: [
        {
          id: "image",
          kind: "point",
          at: imageOf("lamp"),
          within: 12,
          mistakes: [{ id: "onMirror", points: [foot] }],
        },
      ],
    };
  },

  "turned-mirror": (random) => {
    const [incidenceDeg, turnDeg] = [
      amountBetween(random, 55, 70, 5),
      amountBetween(random, 8, 16, 1),
    ];
    const swing = ["-", ["before", BETWEEN_RAYS], BETWEEN_RAYS];
    const arms = [0, 2 * turnDeg].map((deg) => along(MIDDLE, 90 - incidenceDeg + deg, 80));
    return {
      kind: "number",
      scheme: mirrorBench({ incidenceDeg, normals: true }),
      bounds: BOUNDS,
      reveal: {
        scheme: mirrorBench({ incidenceDeg: incidenceDeg - turnDeg, tiltDeg: turnDeg }),
        marks: [angleAt(MIDDLE, arms)],
      },
      figures: { turn: ["deg", turnDeg], first: ["before", INCIDENCE], i: INCIDENCE, swing },
      value: swing,
      mistakes: [
        { id: "same", value: ["deg", turnDeg] },
        { id: "newAngle", value: REFLECTION },
      ],
    };
  },

  "shortest-mirror": (random) => {
    const heightMm = amountBetween(random, 1400, 1900, 20);
    const person = { heightMm, eyeMm: heightMm - 120, distanceMm: random.pick([600, 1100, 1200]) };
    const shortest = [person.eyeMm / 2, (person.eyeMm + heightMm) / 2];
    return {
      kind: "number",
      scheme: personBench({ ...person, between: [0, 2000] }),
      bounds: [[-1450, -250], [1450, 2150]], // prettier-ignore
      light: "off",
      reveal: {
        scheme: personBench({ ...person, between: shortest }),
        light: "sight",
        marks: [PERSON_IMAGE],
      },
      figures: {
        height: HEIGHT,
        eye: EYE_HEIGHT,
        distance: ["mm", person.distanceMm],
        bottom: MIRROR_BOTTOM,
        top: ["+", MIRROR_BOTTOM, MIRROR_LENGTH],
        length: MIRROR_LENGTH,
      },
      value: MIRROR_LENGTH,
      mistakes: [
        { id: "whole", value: HEIGHT },
        { id: "toEyes", value: MIRROR_BOTTOM },
      ],
    };
  },
};

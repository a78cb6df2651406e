import assert from "node:assert/strict";
import { test } from "node:test";

import {
  describePolarization,
  describeWave,
  moveProbe,
  probeAt,
  probeNextRay,
  readProbe,
  snellsLaw,
} from "../../modules/instruments/index.js";
import { say } from "../../modules/text/index.js";
import {
  assertNear,
  beyond,
  crystal,
  degrees,
  filter,
  laser,
  linear,
  medium,
  radians,
} from "../support/optics.js";
import { assertAt, lit } from "./support/bench.js";

const block = medium("block", { x: 50, thicknessMm: 100, widthMm: 400 });
const arrivingAt = (angleDeg) => lit([laser(beyond([0, 0], angleDeg, -40)), block]);
const readAt = (rays, point) => readProbe(rays, probeAt(rays, point, 3));

test("at a face the probe gives Snell's angles and Fresnel's reflectances", () => {
  const { face } = readAt(arrivingAt(45), [1, 1]);
  const [incidence, refraction] = [radians(45), Math.asin(Math.SQRT1_2 / 1.5)];
  assertAt(face.normal, [-1, 0]);
  assertAt(
    [face.incidenceDeg, face.refractionDeg, face.n1, face.n2],
    [45, degrees(refraction), 1, 1.5],
  );
  assertNear(face.Rs, (Math.sin(incidence - refraction) / Math.sin(incidence + refraction)) ** 2);
  assertNear(face.Rp, (Math.tan(incidence - refraction) / Math.tan(incidence + refraction)) ** 2);
  assert.equal(snellsLaw(face).sum, "1.0000 sin 45.00° = 1.5000 sin 28.13°");
  assert.equal(
    snellsLaw(face, { angleUnit: "rad" }).sum,
    "1.0000 sin 0.7854 rad = 1.5000 sin 0.4909 rad",
  );
});

test("Snell's law is not claimed past the critical angle, nor for a ray that walks off", () => {
  const trapped = readAt(arrivingAt(120), [0, 0]).face;
  assert.match(say(snellsLaw(trapped).note), /critical angle of 41\.81°/);
  const walking = readAt(lit([laser(linear(0)), crystal("calcite", { x: 10 })]), [0, 0]).face;
  assert.match(snellsLaw(walking).sum, /≠ .* sin 6\.2\d°/);
});

test("on a ray it gives the whole path, the intensity and the polarization", () => {
  const brewsterDeg = degrees(Math.atan(1.5));
  const { x, y } = beyond([0, 0], 180 - brewsterDeg, 20);
  const reading = readAt(arrivingAt(brewsterDeg), [x, y]);
  assert.equal(reading.face, null);
  assert.equal(reading.path.length, 2);
  assertNear(reading.intensity, (1.25 / 3.25) ** 2 / 2);
  assertNear(reading.deviationDeg, 180 - 2 * brewsterDeg);
  assertAt(reading.stokes, [-1, 0, 0]);
  assert.equal(probeAt(arrivingAt(0), [-20, 30], 3), null);
});

test("a tap prefers the beam to the faint reflection that lies on top of it", () => {
  assert.equal(readAt(arrivingAt(0), [-20, 0]).intensity, 1);
});

test("a probe stays on its ray as the scheme changes, and goes with its source", () => {
  const probe = probeAt(arrivingAt(30), [0, 0], 3);
  assertNear(readProbe(arrivingAt(70), probe).face.incidenceDeg, 70);
  assert.equal(readProbe(lit([block]), probe), null);
});

test("a probe can be walked along a ray, down either branch, and on to the next ray", () => {
  const rays = lit([laser({ wavelengthsNm: [450, 650] }), block]);
  const walk = (...moves) =>
    moves.reduce(
      (probe, move) => moveProbe(rays, readProbe(rays, probe).moves[move]),
      probeNextRay(rays, null),
    );
  assert.equal(readProbe(rays, walk()).moves.back, null);
  assertNear(readProbe(rays, walk("forward")).face.Rs, 0.04);
  assertNear(readProbe(rays, walk("forward", "forward")).intensity, 0.96);
  assertNear(readProbe(rays, walk("forward", "branch")).intensity, 0.04);
  assert.deepEqual(walk("forward", "branch", "back", "back"), walk());
  const next = readProbe(rays, probeNextRay(rays, walk("forward", "forward")));
  assert.deepEqual([next.wavelengthNm, next.medium.id], [650, "block"]);
});

test("each state of polarization has its name", () => {
  const nameAfter = (retardanceDeg) => {
    const rays = lit([laser(linear(45)), filter("plate", { mode: "waveplate", retardanceDeg })]);
    return describePolarization(readAt(rays, [15, 0]).stokes).form;
  };
  assert.deepEqual([0, 45, 90].map(nameAfter), ["linear", "elliptical", "circular"]);
  assert.equal(describePolarization([0, 0, 0]).form, "none");
  assert.equal(describePolarization([0.4, 0, 0]).form, "partly.linear");
});

test("at a polarizer it reads the light on both sides", () => {
  const readWith = (axisDeg) =>
    readAt(lit([laser(linear(0)), filter("analyzer", { mode: "polarizer", axisDeg })]), [0, 0]);
  const { endIntensity, leaving } = readWith(60);
  assertAt(
    [endIntensity, leaving.intensity, describePolarization(leaving.stokes).angleDeg],
    [1, 0.25, 60],
  );
  assert.deepEqual(readWith(90).leaving, { intensity: 0, stokes: null });
});

test("in glass light is slower and shorter by n, keeps its frequency, and adds n × length of path", () => {
  const rays = lit([laser({ wavelengthsNm: [600] }), block]);
  const [before, inside, after] = [-20, 50, 150].map((x) =>
    describeWave(rays, readAt(rays, [x, 0]).segment),
  );
  assertAt([before.speedMPerS, inside.speedMPerS], [299_792_458, 299_792_458 / 1.5]);
  assertAt([before.wavelengthNm, inside.wavelengthNm], [600, 400]);
  for (const { frequencyHz } of [before, inside]) assertNear(frequencyHz, 4.9965e14, 1e10);
  assertAt(
    [before, inside, after].map(({ opticalPathMm }) => opticalPathMm),
    [50, 200, 200],
  );
});

test("a textbook lens or mirror brings every ray to its image by the same optical path", () => {
  const arrow = { id: "arrow", kind: "source", x: -90, props: { mode: "object", heightMm: 10 } };
  const beam = laser({ x: -90, beamWidthMm: 40, rayCount: 3 });
  const lens = { id: "lens", kind: "lens", props: { idealFocalMm: 60, widthMm: 60 } };
  const mirror = { id: "mirror", kind: "mirror", props: { curvatureMm: -120, ideal: true } };
  const throughCentre = Math.hypot(90, 10) + Math.hypot(180, 20);
  for (const [source, optic, [x, y], pathMm] of [
    [arrow, lens, [180, -20], throughCentre],
    [arrow, mirror, [-180, -20], throughCentre],
    [beam, lens, [60, 0], 150],
  ]) {
    const rays = lit([
      source,
      optic,
      { id: "screen", kind: "screen", x, y, props: { lengthMm: 4 } },
    ]);
    const landed = [...rays.element.keys()].filter((i) => rays.element[i] === 2);
    assertAt(
      landed.map((i) => describeWave(rays, i).opticalPathMm),
      [pathMm, pathMm, pathMm],
    );
  }
});

test("the speed follows the polarization in a crystal, and the height in a graded medium", () => {
  function indexIn(body, fields) {
    const rays = lit([laser(fields), body]);
    return (
      550 /
      describeWave(rays, readProbe(rays, probeAt(rays, [0, fields.y ?? 0], 0.5)).segment)
        .wavelengthNm
    );
  }
  const plate = crystal("plate", { ordinaryN: 1.66, extraordinaryN: 1.49, axisDeg: 90 });
  assertAt(
    [0, 90].map((angle) => indexIn(plate, linear(angle))),
    [1.49, 1.66],
  );
  assertNear(
    indexIn(medium("layers", { thicknessMm: 4, indexSlopePerMm: 0.01 }), { y: 10 }),
    1.6,
    1e-3,
  );
});

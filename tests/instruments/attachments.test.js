import assert from "node:assert/strict";
import { test } from "node:test";

import { between, directionOf, times } from "../../modules/basics/index.js";
import { annotationShapes, fitView } from "../../modules/drawing/index.js";
import { moveItems, withChanges } from "../../modules/editing/index.js";
import { endsOf, traceRays } from "../../modules/engine/index.js";
import {
  annotationReading,
  annotationValue,
  followAttachments,
  landmarksOfReport,
  lensReport,
  snapPoint,
} from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  parseScheme,
  readScheme,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import { frameOf } from "../drawing/support/picture.js";
import { dragHandle } from "../editing/support/bench.js";
import { build } from "../studio/support/bench.js";
import { sampleScheme } from "../support/fixtures.js";
import { assertNear, degrees, radians } from "../support/optics.js";
import { edited, lensBench, measured, tankBench } from "./support/practicals.js";

const valueIn = (scheme) => annotationValue(scheme.annotations.at(-1));
const toward = (headingDeg, mm) => times(directionOf(headingDeg), mm);
const refracted = (i, n) => degrees(Math.asin(Math.sin(radians(i)) / n));
const lensToImage = () => measured(lensBench(), [1, 1], [181, 1]);

test("a ruler from a lens to its image reads v = uf/(u − f) wherever the object is", () => {
  for (const u of [70, 120, 400, 40]) {
    const scheme = edited(lensToImage(), "object", { x: -u });
    assertNear(valueIn(scheme), Math.abs((60 * u) / (u - 60)), 1e-6);
  }
  const height = measured(lensBench(), [180, 1], [181, -40]);
  assertNear(valueIn(edited(height, "lens", { idealFocalMm: 30 })), 10, 1e-6);
});

test("with the image at infinity it reads nothing and is drawn broken, until the image is back", () => {
  const atFocus = edited(lensToImage(), "object", { x: -60 });
  const [ruler] = atFocus.annotations;
  assert.equal(annotationReading(ruler), "–");
  assert.ok(annotationShapes(ruler, frameOf())[0].dash);
  const reopened = parseScheme(serializeScheme(atFocus)).scheme;
  assertNear(valueIn(edited(reopened, "object", { x: -120 })), 120, 1e-6);
  assert.equal(valueIn(edited(lensToImage(), "object", { enabled: false })), null);
});

test("a far image does not shrink the bench, though a ruler reaches to it", () => {
  const far = edited(lensToImage(), "object", { x: -60.5 });
  assert.ok(fitView(far, { width: 400, height: 400, rays: traceRays(far.elements) }).zoom > 1);
});

test("it follows a focus, a principal plane and a rim as the lens is changed", () => {
  const focal = measured(lensBench(), [0, 1], [61, 0]);
  assertNear(valueIn(edited(focal, "lens", { x: 7, idealFocalMm: 45 })), 45, 1e-6);
  const width = measured(lensBench(), [1, 35], [1, -35]);
  assertNear(valueIn(edited(width, "lens", { angleDeg: 20, widthMm: 50 })), 50, 1e-6);

  const thick = edited(lensBench(), "lens", {
    idealFocalMm: null,
    r1Mm: 50,
    r2Mm: null,
    thicknessMm: 30,
  });
  const report = lensReport(thick.elements);
  const ends = [report.principalPoints[1], report.foci[1]];
  const efl = measured({ ...thick, landmarks: landmarksOfReport(report) }, ...ends);
  assertNear(valueIn(edited(efl, "lens", { glass: { A: 1.8, B: 0 } })), 50 / 0.8, 1e-4);
});

test("a protractor between the normal and the refracted ray obeys Snell's law as the block turns", () => {
  const scheme = measured(
    tankBench(),
    toward(40, 12),
    [0.5, 0],
    toward(40 - refracted(40, 1.5), 30),
  );
  for (const i of [10, 40, 70, -25]) {
    assertNear(
      valueIn(edited(scheme, "block", { angleDeg: 180 + i })),
      refracted(Math.abs(i), 1.5),
      1e-6,
    );
  }
  const filter = withDefaults({ id: "filter", kind: "filter", x: -60 });
  const filtered = { ...scheme, elements: [...scheme.elements, filter] };
  assertNear(valueIn(edited(filtered, "block", { angleDeg: 200 })), refracted(20, 1.5), 1e-6);
  assert.equal(valueIn(edited(scheme, "block", { y: 200 })), null);
});

test("past the critical angle there is no refracted ray to measure", () => {
  const inside = edited(tankBench(), "block", { angleDeg: 30 });
  const r = refracted(30, 1 / 1.5);
  const scheme = measured(inside, toward(30, 12), [0, 0], toward(30 - r, 30));
  assertNear(valueIn(edited(scheme, "block", { angleDeg: 40 })), refracted(40, 1 / 1.5), 1e-6);
  assert.equal(valueIn(edited(scheme, "block", { angleDeg: 45 })), null);
});

test("it keeps to one order of a grating as other orders come and go", () => {
  const orderDeg = (nm, pitchMm) => degrees(Math.asin((nm * 1e-6) / pitchMm));
  const grating = { count: 10_000, widthMm: 0.0005, pitchMm: 0.002 };
  const [laser] = tankBench().elements;
  const bench = createScheme({
    elements: [laser, { id: "grating", kind: "slit", props: grating }],
  });
  const scheme = measured(bench, [50, 0], [0, 0], toward(orderDeg(550, 0.002), 50));
  for (const pitchMm of [0.0009, 0.0033]) {
    assertNear(valueIn(edited(scheme, "grating", { pitchMm })), orderDeg(550, pitchMm), 1e-6);
  }
});

test("a ruler holds on to the rays of every kind of source, before and behind a lens", () => {
  for (const { name } of PRESETS.source) {
    const scheme = createScheme({ elements: build([name, "Biconvex"]) });
    const rays = traceRays(scheme.elements);
    const leaving = rays.parent.findLastIndex((parent, i) => parent >= 0 && rays.medium[i] < 0);
    for (const i of [0, leaving]) {
      const snap = snapPoint(between(...endsOf(rays, i), 0.4), { scheme, rays, reachMm: 0.01 });
      assert.equal(snap.attachment?.to, "ray", name);
    }
  }
});

test("moving a ruler or one end frees it, but moving it with its lens does not", () => {
  const scheme = lensToImage();
  const { elements, annotations, overlays } = scheme;
  assert.equal(
    moveItems({ elements: [], annotations }, [0, 9]).annotations[0].attachments,
    undefined,
  );
  const together = moveItems({ elements: [elements[1]], annotations }, [30, 0]);
  assertNear(valueIn(withChanges(scheme, together)), 120, 1e-6);

  const dragEnd = (shift) =>
    dragHandle(elements, "point-1", shift, {
      annotations,
      overlays,
      selection: [annotations[0].id],
    }).changes.annotations[0].attachments.map((attachment) => attachment?.to);
  assert.deepEqual(dragEnd([0, 90]), ["centre", undefined]);
  assert.deepEqual(dragEnd([-119, 1]), ["centre", "focus"]);
});

test("a deleted element leaves its points where they were, and free", () => {
  const scheme = lensToImage();
  const [ruler] = followAttachments({ ...scheme, elements: [scheme.elements[0]] }).annotations;
  assert.deepEqual([ruler.points, ruler.attachments], [scheme.annotations[0].points, undefined]);
});

test("attachments survive a link, whose elements get other ids", () => {
  const { scheme, notes } = decodeFragment(encodeFragment(lensToImage()));
  assertNear(valueIn(edited(scheme, scheme.elements[0].id, { x: -180 })), 90, 1e-6);
  assert.deepEqual(notes, []);
});

test("version 1's annotations stay as they are, whatever other keys they have", () => {
  const old = sampleScheme();
  assert.equal(edited(old, old.elements[0].id, { x: 5 }).annotations, old.annotations);
  const label = { id: "a", kind: "label", points: [[1, 2]], text: "" };
  const file = {
    schemaVersion: 1,
    elements: [],
    annotations: [{ ...label, attachments: "a.png" }],
  };
  const { scheme } = readScheme({ ...file, results: "good" });
  assert.deepEqual([scheme.annotations, scheme.results], [[label], null]);
  assert.throws(
    () => readScheme({ ...file, schemaVersion: 2 }),
    /attachments: This part is damaged/,
  );
});

test("an attachment that makes no sense for its elements is merely adrift", () => {
  const scheme = lensToImage();
  for (const to of ["outline", "focus", "cardinalPoint", "image", "seen", "hit", "normal", "ray"]) {
    for (const id of ["lens", "object"]) {
      const attachments = [null, { to, ids: [id, id], index: 99, ray: -3, colour: 0 }];
      const annotations = [{ ...scheme.annotations[0], attachments }];
      assert.equal(valueIn(followAttachments({ ...scheme, annotations })), null, to);
    }
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { runToEnd } from "../../modules/basics/index.js";
import { pictureOf, subjectPixels, SUBJECTS } from "../../modules/imaging/index.js";
import { decoded } from "../../modules/imaging/picture/film.js";
import { offersPicture } from "../../modules/instruments/index.js";
import { assertNear, indexOf, radians } from "../support/optics.js";
import {
  beam,
  crystal,
  eye,
  filter,
  idealLens,
  lamp,
  medium,
  mirror,
  object,
  prism,
  screen,
  slit,
  wall,
} from "./support/bench.js";

const SIZE = 96;

/** A white square, an eighth of the subject wide, whose middle is a quarter up and an eighth right. */
const DOT = { width: 64, height: 64, data: new Uint8ClampedArray(4 * 64 * 64) };
for (let row = 12; row < 20; row++) DOT.data.fill(255, 4 * (64 * row + 36), 4 * (64 * row + 44));

const shoot = (elements, options) =>
  runToEnd(pictureOf({ elements, subject: DOT, size: SIZE, isDraft: true, ...options }));

/** The sum of a channel's light, and its middle and mean squared spread, in the picture's own unit. */
function lightIn({ pixels, widthMm, widthDeg }, channel = 1) {
  const unit = (widthMm ?? 2 * Math.tan(radians(widthDeg / 2))) / SIZE;
  let [sum, right, up, wide, high] = [0, 0, 0, 0, 0];
  for (let i = 0; i < SIZE * SIZE; i++) {
    const light = decoded(pixels.data[4 * i + channel] / 255);
    // An eye also sees the faint light of the room.
    if (widthDeg && light < 0.012) continue;
    const [x, y] = [(i % SIZE) + 0.5 - SIZE / 2, SIZE / 2 - Math.floor(i / SIZE) - 0.5].map(
      (it) => it * unit,
    );
    [sum, right, up, wide, high] = [
      sum + light,
      right + light * x,
      up + light * y,
      wide + light * x * x,
      high + light * y * y,
    ];
  }
  [right, up] = [right / sum, up / sum];
  return { sum, right, up, wide: wide / sum - right ** 2, high: high / sum - up ** 2 };
}

// The subject of a 20 mm Object is 25 mm wide, so its dot is 16.25 mm above the axis and 3.125 mm right.
const [DOT_UP, DOT_RIGHT] = [16.25, 3.125];
const LIFE_SIZE = [
  object({ x: -120 }),
  idealLens({ widthMm: 20 }),
  screen({ x: 120, lengthMm: 48 }),
];

test("a lens turns the picture upside down and left to right, by v/u", () => {
  const picture = shoot([object({ x: -180 }), idealLens(), screen({ x: 90, lengthMm: 24 })]);
  const { up, right } = lightIn(picture);
  assertNear(up, -DOT_UP / 2, 0.02);
  assertNear(right, -DOT_RIGHT / 2, 0.02);
  assert.deepEqual([picture.finding.id, picture.isUpright], ["inFocus", false]);
});

test("half a lens gives the whole picture at half the brightness", () => {
  const whole = shoot(LIFE_SIZE);
  const half = shoot([...LIFE_SIZE, wall({ x: -0.01, y: 20 })], {
    hold: whole.hold,
    isDraft: false,
  });
  assertNear(lightIn(half).sum / lightIn(whole).sum, 0.5, 0.025);
  assertNear(lightIn(half).up, lightIn(whole).up, 0.02);
  assertNear(half.share, 0.5, 0.02);
});

test("out of focus, each point spreads over the disc that its cone cuts", () => {
  const soft = shoot([...LIFE_SIZE.slice(0, 2), screen({ x: 150, lengthMm: 48 })], {
    isDraft: false,
  });
  const [discMm, dotMm] = [(20 * 30) / 120, (3.125 * 150) / 120];
  assertNear(lightIn(soft).wide, discMm ** 2 / 16 + dotMm ** 2 / 12, 0.2);
  assert.equal(soft.finding.id, "focusInFront");
  assertNear(soft.finding.distanceMm, 30, 0.3);
});

test("a pinhole twice as wide is four times as bright", () => {
  const through = (widthMm, hold) =>
    shoot([object({ x: -80 }), slit({ widthMm }), screen({ x: 80 })], { hold });
  const wide = through(2);
  assertNear(through(1, wide.hold).stops, -2, 1e-3);
  assertNear(lightIn(wide).sum / lightIn(through(1, wide.hold)).sum, 4, 0.1);
});

test("a yellow filter takes the blue out", () => {
  const picture = shoot([...LIFE_SIZE, filter({ x: 10, passBandNm: [505, 780] })]);
  assert.equal(lightIn(picture, 2).sum, 0);
  assertNear(lightIn(picture, 0).sum / lightIn(shoot(LIFE_SIZE), 0).sum, 1, 0.01);
});

test("an eye sees the subject as it is, and in a mirror with left and right changed", () => {
  const direct = lightIn(shoot([object({ x: -400, y: -10 }), eye()]));
  const mirrored = lightIn(
    shoot([
      object({ x: -100, y: -10 }),
      mirror({ angleDeg: -45, lengthMm: 80 }),
      eye({ y: 300, angleDeg: 90 }),
    ]),
  );
  for (const [{ up, right }, side] of [
    [direct, 1],
    [mirrored, -1],
  ]) {
    assertNear(400 * up, 6.25, 0.05);
    assertNear(400 * right, side * DOT_RIGHT, 0.05);
  }
});

test("short sight blurs a far point over the pupil times the error, and spectacles mend it", () => {
  const far = object({ x: -50, atInfinity: true, angularSizeDeg: 4 });
  const seenBy = (props) => shoot([far, eye({ nearPointMm: 150, ...props })], { isDraft: false });
  const [normal, bare, aided] = [{}, { farPointMm: 250 }, { farPointMm: 250, spectaclesD: -4 }].map(
    seenBy,
  );
  assertNear(4 * Math.sqrt(lightIn(bare).wide - lightIn(normal).wide), 0.004 * 4, 0.001);
  assertNear(lightIn(aided).wide / lightIn(normal).wide, 1, 0.01);
  assert.deepEqual(
    [bare, aided].map(({ finding }) => finding.id),
    ["tooFar", "seenSharply"],
  );
});

test("with the scale held, a telescope magnifies by the ratio of its focal lengths", () => {
  const [far, watcher] = [object({ x: -50, atInfinity: true, angularSizeDeg: 1 }), eye({ x: 225 })];
  const bare = shoot([far, watcher]);
  const lenses = [
    idealLens({ idealFocalMm: 100 }),
    idealLens({ id: "eyepiece", x: 150, idealFocalMm: 50 }),
  ];
  assertNear(
    lightIn(shoot([far, ...lenses, watcher], { hold: bare.hold })).right / lightIn(bare).right,
    -2,
    0.03,
  );
});

test("calcite shows two pictures, apart by its walk-off", () => {
  const bench = [
    object({ x: -21, y: -10 }),
    crystal({ thicknessMm: 40, widthMm: 200 }),
    eye({ x: 1000 }),
  ];
  const { wide, high } = lightIn(shoot(bench));
  const rangeMm = 981 + 40 / 1.6;
  assertNear(2 * Math.sqrt(high - wide) * rangeMm, 40 * Math.tan(radians(6.22)), 0.1);
});

test("through a thin prism, blue is seen further toward the apex than red", () => {
  const glass = { A: 1.5, B: 0.02 };
  const picture = shoot([
    object({ x: -80, atInfinity: true, angularSizeDeg: 3 }),
    prism({ apexDeg: 10, glass }),
    eye({ x: 20 }),
  ]);
  const expected = radians(10) * glass.B * (0.462 ** -2 - 0.626 ** -2);
  assertNear(lightIn(picture, 2).up - lightIn(picture, 0).up, expected, 0.08 * expected);
});

test("a semicircular block is a cylinder, and magnifies by n only in the board", () => {
  const block = medium({ shape: "semicircle", angleDeg: 180, widthMm: 100, glass: indexOf(1.5) });
  const { up, right } = lightIn(
    shoot([object({ x: -0.1, y: -1, heightMm: 2 }), block, eye({ x: 3000, lengthMm: 1 })]),
  );
  assertNear(up / right / 2, 1.5, 0.03);
});

test("a bare screen shows a bulb's even glow, which fades as 1/r²", () => {
  const lit = (x, hold) => shoot([lamp(), screen({ x, lengthMm: 20 })], { hold });
  const [near, far] = [lit(200), lit(400, lit(200).hold)];
  assert.deepEqual([near.kind, near.finding.id], ["patch", "noImage"]);
  assertNear(lightIn(near).wide, 20 ** 2 / 12, 0.3);
  assertNear(lightIn(near).sum / lightIn(far).sum, 4, 0.08);
});

test("fringes show as their pattern", () => {
  const slits = slit({ count: 2, widthMm: 0.02, pitchMm: 0.1 });
  const { kind, finding } = shoot([
    beam({ x: -20, beamWidthMm: 0, coherenceMm: 20 }),
    slits,
    screen({ x: 500 }),
  ]);
  assert.equal(kind, "pattern");
  assertNear(finding.distanceMm, (550e-6 * 500) / 0.1, 0.03);
});

test("where there is no picture, the finding says why", () => {
  const benches = [
    [screen()],
    [lamp()],
    [beam({ x: 10 }), screen()],
    [object({ x: -300 }), wall({ x: -20 }), eye()],
  ];
  assert.deepEqual(
    benches.map((bench) => shoot(bench).finding.id),
    ["noSource", "noTarget", "dark", "unseen"],
  );
});

test("it names a filter that stops the source's colour, and light that is only scattered", () => {
  assert.equal(
    shoot([...LIFE_SIZE, filter({ x: 10, passBandNm: [600, 780] })]).finding.id,
    "filtered",
  );
  const card = mirror({ angleDeg: -45, roughness: 1 });
  assert.equal(
    shoot([beam({ x: -50 }), card, eye({ y: 60, angleDeg: 90 })]).finding.id,
    "scattered",
  );
});

test("no subject is the same when turned over or mirrored", () => {
  for (const id of SUBJECTS) {
    const pixels = Array.from(new Uint32Array(runToEnd(subjectPixels(id, 32)).data.buffer));
    for (const flip of [31, 31 * 32, 1023])
      assert.ok(pixels.filter((it, i) => it !== pixels[i ^ flip]).length > 20, id);
  }
});

test("every example that offers Picture has one, and every lens and telescope offers it", () => {
  for (const { id, categoryId, scheme } of examples) {
    const isOffered = offersPicture(scheme.elements);
    assert.ok(isOffered || !["lenses", "telescopes"].includes(categoryId), id);
    if (!isOffered) continue;
    const { pixels, finding } = shoot(scheme.elements, { subject: "letter", size: 32 });
    // Skew rays do not curve, and Picture says so.
    if (id === "mirage") assert.equal(finding.id, "curved");
    else
      assert.ok(
        pixels?.data.some((it, i) => i % 4 < 3 && it > 24),
        id,
      );
  }
});

test("with no lens, an Object lights the whole screen, as cos³ θ", () => {
  const { pixels } = shoot([object({ x: -200, y: -20 }), screen()], { isDraft: false });
  const lightAt = (pixel) => decoded(pixels.data[4 * pixel * (SIZE + 1) + 1] / 255);
  const cornerMm = Math.SQRT2 * 30 * (1 - 12 / SIZE);
  assertNear(lightAt(6) / lightAt(SIZE / 2), (200 / Math.hypot(200, cornerMm)) ** 3, 0.05);
});

test("a screen shows every one of its images, or else all of their light", () => {
  const pictureOfRow = (count) => {
    const pairs = Array.from({ length: count }, (_, i) => 12 * i - 90).flatMap((y) => [
      { id: `object ${y}`, kind: "source", x: -40, y, props: { mode: "object", heightMm: 3 } },
      { id: `lens ${y}`, kind: "lens", y, props: { idealFocalMm: 20, widthMm: 10 } },
    ]);
    const wide = { id: "screen", kind: "screen", x: 40, props: { lengthMm: 220 } };
    return runToEnd(pictureOf({ elements: [...pairs, wide], isDraft: true }));
  };
  assert.equal(pictureOfRow(12).subjects.length, 12);
  assert.equal(pictureOfRow(16).kind, "pattern");
});

test("the short-sighted model eye is in focus with its glasses, and not without", () => {
  const { elements } = examples.find(({ id }) => id === "short-sight").scheme;
  const findingOf = (bench) => shoot(bench, { subject: "letter", size: 16 }).finding.id;
  assert.equal(findingOf(elements), "inFocus");
  assert.equal(findingOf(elements.filter(({ id }) => id !== "glasses")), "focusInFront");
});

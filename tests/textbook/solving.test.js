import assert from "node:assert/strict";
import { test } from "node:test";

import { seededRandom, sinDeg } from "../../modules/basics/index.js";
import { typableFields } from "../../modules/solving/index.js";
import { say, SIGN_CONVENTIONS } from "../../modules/text/index.js";
import { setUp, withKnown, worked } from "./support/diagram.js";

const LENS = [["Object"], ["Converging lens"]];
const MIRROR = [["Object"], ["Concave mirror"]];
const BLOCK = [["Ray box"], ["Semicircular block"]];

function assertSolved(steps, known, expected, options = {}) {
  const { elements, problem } = withKnown(setUp(steps), known, options);
  assert.equal(problem, undefined, JSON.stringify(known));
  const { quantities } = worked(elements, options)[options.place ?? 0];
  for (const [id, value] of Object.entries(expected)) {
    const found = quantities[id].value;
    assert.ok(Math.abs(found / value - 1) < 1e-6, `${id} is ${found}, not ${value}`);
  }
}

const typable = (elements, place = 0) =>
  Object.keys(typableFields(worked(elements)[place], elements));

test("any two of u, v, f and m give the other two, in either order and convention", () => {
  const random = seededRandom(19);
  const ids = ["objectDistance", "imageDistance", "focalLength", "magnification"];
  for (const signConvention of SIGN_CONVENTIONS) {
    for (const steps of [LENS, MIRROR]) {
      for (const focalLengths of [0.4, 2.5, -1.5]) {
        const objectMm = random.between(20, 320);
        const posed = { "Object distance": objectMm, "Focal length": objectMm / focalLengths };
        const [{ quantities }] = worked(setUp([...steps, posed]), { signConvention });
        const expected = Object.fromEntries(ids.map((id) => [id, quantities[id].value]));
        for (const pair of ids.flatMap((a) => ids.filter((b) => b !== a).map((b) => [a, b]))) {
          const known = pair.map((id) => [say(quantities[id].name), expected[id]]);
          assertSolved(steps, Object.fromEntries(known), expected, { signConvention });
        }
      }
    }
  }
});

test("one number moves the object, and changes the lens only if that cannot do it", () => {
  assertSolved(LENS, { "Image distance": 180 }, { objectDistance: 90, focalLength: 60 });
  assertSolved(LENS, { "Image height": 90 }, { objectDistance: 40, objectHeight: 30 });
  assertSolved(LENS, { "Image distance": 50 }, { objectDistance: 150, focalLength: 37.5 });
});

test("of too many numbers, the earliest gives way", () => {
  const known = { "Focal length": 50, "Object distance": 300, "Image distance": 150 };
  assertSolved(LENS, known, { focalLength: 100, objectDistance: 300 });
});

test("a glass lens, a second lens and a distant object are solved too", () => {
  const known = { "Object distance": 300, "Image distance": 150 };
  assertSolved([...LENS, { Model: "real" }], known, { focalLength: 100, objectDistance: 300 });
  const pair = [...LENS, ["Converging lens"]];
  assertSolved(pair, { Magnification: 4 }, { objectDistance: 45 }, { place: 1 });
  const distant = [["Object"], { "At infinity": true }, ["Converging lens"]];
  const moon = { "Angular size of the object": "0.01 rad", "Image height": -5 };
  assertSolved(distant, moon, { focalLength: 5 / Math.tan(0.01) });
});

test("numbers that no bench has are refused with the reason", () => {
  const refusalOf = (steps, known) => withKnown(setUp(steps), known).problem;
  assert.match(refusalOf(LENS, { "Focal length": 60, "Image distance": 50 }), /behind the lens/);
  assert.match(refusalOf(LENS, { "Object distance": 80, Magnification: 1 }), /cannot have/);
  const bentBack = { "Angle of incidence": 30, "Angle of refraction": 20 };
  assert.match(refusalOf(BLOCK, bentBack), /Refractive index/);
});

test("what is locked stays, and what cannot change cannot be typed", () => {
  const [object, lens] = setUp(LENS);
  const [heldObject, heldLens] = [object, lens].map((it) => ({ ...it, locked: true }));
  const { elements } = withKnown([heldObject, lens], { "Image distance": 300 });
  assert.equal(elements[0], heldObject);
  assert.equal(elements[1].props.idealFocalMm, 100);
  assert.ok(!typable([object, heldLens]).includes("power"));
  assert.deepEqual(typable([heldObject, heldLens]), []);
  assert.ok(!typable(setUp(BLOCK)).includes("secondIndex"));
});

test("Snell's law gives the index from two angles, for any colour, and i from r", () => {
  const angles = { "Angle of incidence": 50, "Angle of refraction": 28 };
  for (const source of ["Ray box", "Laser"]) {
    const steps = [[source], ["Block"], { Angle: 20 }];
    assertSolved(steps, angles, { secondIndex: sinDeg(50) / sinDeg(28), incidence: 50 });
  }
  const known = { "Refractive index before the surface": Math.SQRT2, "Angle of refraction": 45 };
  assertSolved(BLOCK, known, { incidence: 30 });
});

test("a typed angle leaves a named glass its name", () => {
  const [, block] = setUp(BLOCK);
  const { elements } = withKnown(setUp(BLOCK), { "Angle of refraction": 60 });
  assert.deepEqual(elements[1].props, block.props);
});

test("fringes give the wavelength, and an order's angle gives a grating's spacing", () => {
  const young = { "Slit separation": 0.4, "Distance to the screen": 1500, "Fringe spacing": 2.4 };
  assertSolved([["Laser"], ["Double slit"], ["Screen"]], young, { wavelength: 640 });
  const second = { Wavelength: 600, "Angle of the maximum of order 2": 30 };
  assertSolved([["Laser"], ["Grating"]], second, { lineSpacing: 0.0024 });
});

import assert from "node:assert/strict";
import { test } from "node:test";

import { CATALOGUE, findGlass, searchGlasses, substanceOf } from "../../modules/glasses/index.js";
import { findProblem, withDefaults } from "../../modules/kinds/index.js";
import { materialAbsorptionAt } from "../../modules/materials/index.js";
import { parametersOf } from "../../modules/studio/index.js";
import { assertNear } from "../support/optics.js";

const lensOf = (props) => withDefaults({ id: "lens", kind: "lens", props });
const parameter = (lens, id) => parametersOf(lens).find((each) => each.id === id);

test("glasses have the index and Abbe number of their makers' data sheets", () => {
  const sheets = {
    "S-LAH64": [1.788, 47.37],
    "S-FPL53": [1.43875, 94.94],
    "N-SF6": [1.80518, 25.36],
    "H-K9L": [1.5168, 64.2],
  };
  for (const [name, [nd, vd]] of Object.entries(sheets)) {
    const { glass } = findGlass(name);
    assertNear(glass.nd, nd, 1e-5);
    assertNear(glass.vd, vd, 0.02);
  }
});

test("every glass makes a valid lens that passes yellow light", () => {
  assert.ok(CATALOGUE.length > 1600);
  for (const glass of CATALOGUE) {
    const lens = lensOf(substanceOf(glass));
    assert.equal(findProblem(lens), null, glass.name);
    assert.ok(materialAbsorptionAt(lens.props, 590) < 0.05, glass.name);
  }
});

test("a file's own catalogue decides a name that two makers use", () => {
  assert.equal(findGlass("F2").glass.maker, "Schott");
  assert.equal(findGlass("F2", ["CDGM", "SCHOTT"]).glass.material, "F2 (CDGM)");
  assert.equal(findGlass("constructor"), null);
});

test("search knows old names, makers, figures and glass codes", () => {
  const first = (query) => searchGlasses(query)[0]?.name;
  assert.deepEqual(["bk7", "LaFN21", "K9", "s fpl 53", "schott sf57", "fluorite"].map(first), [
    "N-BK7",
    "N-LAF21",
    "H-K9L",
    "S-FPL53",
    "SF57",
    "Calcium fluoride",
  ]);
  assertNear(searchGlasses("805254")[0].nd, 1.805, 0.001);
  assertNear(searchGlasses("1,44 95")[0].vd, 95, 0.5);
  assert.deepEqual(searchGlasses("zzz"), []);
});

test("the inspector takes a catalogue glass, and names it", () => {
  const material = parameter(lensOf(), "material");
  const [lens] = material.set(lensOf(), substanceOf(findGlass("S-LAH64").glass)).elements;
  assert.equal(material.get(lens), "S-LAH64");
  assert.equal(material.set(lens, "water").elements[0].props.materialData, null);
});

test("the inspector offers each asphere term that a lens has, and the next", () => {
  const lens = lensOf({ asphere1: [0, 1e-6, 0, 2e-12] });
  const ids = parametersOf(lens)
    .map(({ id }) => id)
    .filter((id) => id.startsWith("frontAsphere"));
  assert.deepEqual(
    ids,
    [4, 6, 8, 10].map((power) => `frontAsphere${power}`),
  );
  assert.equal(parameter(lens, "frontAsphere8").get(lens), 2);
  const tiny = lensOf({ widthMm: 2, asphere1: [0, 0, 0, 0.09] });
  const { field, get } = parameter(tiny, "frontAsphere8");
  assert.deepEqual([get(tiny), field.unit], [90, "×10⁻³/mm⁷"]);
});

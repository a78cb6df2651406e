// Every mode of every kind, through everything that takes elements. A new mode joins by its sample.
import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { runToEnd, withValueAt } from "../../modules/basics/index.js";
import { drawScheme, elementShapes, shapesToSvg } from "../../modules/drawing/index.js";
import { handlesOf, startDrag } from "../../modules/editing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { conesOf, pictureOf, spotsOf } from "../../modules/imaging/index.js";
import {
  findBestFocus,
  findFoci,
  findImages,
  imagesOf,
  lensReport,
  measure,
  profileInSlices,
} from "../../modules/instruments/index.js";
import * as kinds from "../../modules/kinds/index.js";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  OVERLAY_FIELDS,
  parseScheme,
  serializeScheme,
} from "../../modules/scheme/index.js";
import {
  drawElement,
  essentialsOf,
  parametersOf,
  placeElement,
} from "../../modules/studio/index.js";
import { planSweep, sweep } from "../../modules/sweep/index.js";
import { say } from "../../modules/text/index.js";
import { paint } from "../painting/support/painted.js";
import { build, HOME } from "../studio/support/bench.js";
import { schemeContent } from "../support/schemeContent.js";
import { sceneOf } from "../support/viewerScene.js";

const { elementName, findProblem, flipped, KINDS, modeOf, varietyOf, withDefaults } = kinds;

const SIZE = { width: 200, height: 150 };
const EVERY_OVERLAY = Object.fromEntries(
  Object.entries(OVERLAY_FIELDS).flatMap(([name, { type }]) =>
    type === "toggle" ? [[name, true]] : [],
  ),
);

const assertNoNaN = (data) =>
  JSON.stringify(data, (key, value) =>
    Number.isNaN(value) ? assert.fail(`${key} is NaN`) : value,
  );

function assertDrawn(shapes) {
  assert.ok(shapes.length > 0);
  assert.doesNotMatch(shapesToSvg(shapes, SIZE), /NaN|Infinity|undefined/);
}

function assertModelled(elements) {
  let count = 0;
  sceneOf({ elements }).elements.traverse(({ geometry }) => {
    const coordinates = geometry?.attributes.position.array ?? [];
    assert.ok(coordinates.every(Number.isFinite));
    count += coordinates.length;
  });
  assert.ok(count > 0);
}

/** The element between a lamp and a screen. */
function benchAround(given) {
  const [lamp] = build(["Lamp"]);
  const element = placeElement(given, [lamp], HOME);
  const elements = [lamp, element, withDefaults({ id: "end", kind: "screen", x: 60 })];
  return { element, elements, scheme: createScheme({ elements, overlays: EVERY_OVERLAY }) };
}

const withoutReadouts = (scheme) => ({
  ...scheme,
  elements: scheme.elements.map((element) => withValueAt(element, ["props", "readout"], 0)),
});

const CONSUMERS = {
  "files and links"({ scheme }) {
    for (const copy of [
      parseScheme(serializeScheme(scheme)),
      decodeFragment(encodeFragment(scheme)),
    ]) {
      assert.deepEqual(...[copy.scheme, scheme].map(withoutReadouts).map(schemeContent));
    }
  },

  tracer({ elements }) {
    const { source, element, power, x2, y2, share } = traceRays(elements, { budget: 2000 });
    assert.ok(source.includes(1) || element.includes(1));
    assert.ok([x2, y2, share].every((column) => column.every(Number.isFinite)));
    assertNoNaN(power);
  },

  instruments({ elements }) {
    const focus = runToEnd(findBestFocus(elements, elements.at(-1)));
    assertNoNaN([focus, findFoci(elements), findImages(traceRays(elements)), lensReport(elements)]);
    const profile = runToEnd(profileInSlices({ elements, elementId: "end", isDraft: true }));
    assertNoNaN([profile?.hit, profile?.pattern.layers, profile?.fringes]);
  },

  "continuous light and images"({ elements }) {
    const { hits, power } = measure(elements);
    assert.ok(hits.length > 0 && hits.every(({ intensity }) => intensity >= 0));
    assertNoNaN([hits, power, imagesOf(elements)]);
  },

  sweep({ element, elements }) {
    for (const { id } of planSweep(elements, {}).readings) {
      const plan = planSweep(elements, { elementId: element.id, readingId: id, steps: 2 });
      assertNoNaN(runToEnd(sweep(elements, plan)));
    }
  },

  imaging({ elements }) {
    const eye = withDefaults({ id: "eye", kind: "detector", x: 30, props: { mode: "eye" } });
    const shoot = (all) =>
      runToEnd(pictureOf({ elements: all, isDraft: true, size: 32, subject: "letter" }));
    for (const { pixels, note, ...figures } of [elements, [...elements, eye]].map(shoot)) {
      assert.ok(say(note));
      assertNoNaN(figures);
    }
    assertNoNaN([spotsOf(elements), conesOf(elements)]);
  },

  "board and palette"({ element, scheme }) {
    assertDrawn(elementShapes(element, HOME));
    assertDrawn(elementShapes({ ...element, enabled: false }, HOME));
    assertDrawn(drawScheme(scheme, { ...SIZE, budget: 500 }));
    assertDrawn(drawElement(element, { ...SIZE, lit: true }));
  },

  "glow and waves"({ elements }) {
    assert.ok(paint("glow", elements, { isDraft: true }).pixels.data.some((value) => value > 0));
    const paths = paint("waves", elements, { isDraft: true }).crests.flatMap(
      ({ phases }) => phases,
    );
    assert.match(paths.join(""), /^[Ml\d -]+$/);
  },

  handles({ element, elements, scheme }) {
    const drag = { scheme, rays: traceRays(elements), selection: [element.id], zoom: HOME.zoom };
    for (const handle of handlesOf(scheme, drag.selection, HOME)) {
      const { changes } = startDrag({ ...drag, handle, snapping: true })([3, -2]);
      for (const changed of changes?.elements ?? []) assert.equal(findProblem(changed), null);
    }
  },

  inspector({ element, elements }) {
    const phrases = [varietyOf(element)];
    for (const { field, get, set } of parametersOf(element)) {
      phrases.push(field.label, field.nullLabel, ...Object.values(field.choices ?? {}));
      assert.deepEqual(set(element, get(element)), { elements: [element] });
    }
    assert.ok(phrases.every((phrase) => !phrase || say(phrase)) && elementName(element, elements));
    assert.ok([2, 3, 4].includes(essentialsOf(element).length));
    assert.equal(findProblem(flipped(element)), null);
    assert.deepEqual(flipped(flipped(element)), element);
  },

  "3D"({ element, elements }) {
    assertModelled([element]);
    assertModelled(elements);
  },
};

for (const [kind, { modes }] of Object.entries(KINDS)) {
  for (const mode of Object.values(modes)) {
    describe(`${kind}.${mode.id}`, () => {
      const element = withDefaults({ id: "it", kind, props: mode.sample });
      test("its sample is valid and in this mode, and its traits can be asked for", () => {
        assert.equal(findProblem(element), null);
        assert.equal(modeOf(element), mode);
        for (const [trait, holds] of Object.entries(mode.traits)) {
          assert.equal(Reflect.get(kinds, trait)?.(element), holds, trait);
        }
      });
      for (const [name, check] of Object.entries(CONSUMERS))
        test(name, () => check(benchAround(element)));
    });
  }
}

test("a mode that no registry lists is drawn and modelled from its outline", (t) => {
  const { modes } = KINDS.lens;
  t.mock.method(KINDS.lens, "pickMode", () => "unlisted");
  t.after(() => delete modes.unlisted);
  for (const like of ["screen", "prism"].map((kind) => withDefaults({ id: "like", kind }))) {
    const [role, shape] = [kinds.modeOf(like).role, () => kinds.shapeOf(like)];
    modes.unlisted = { ...modes.ideal, id: "unlisted", role, shape };
    const element = withDefaults({ id: "it", kind: "lens" });
    assertDrawn(elementShapes(element, HOME));
    assertModelled([element]);
  }
});

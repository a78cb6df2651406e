import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../../app/content/index.js";
import { annotationReading } from "../../../modules/instruments/index.js";
import { assertNear } from "../../support/optics.js";
import { createBench } from "./bench.js";
import { ELEMENT_NAME, follow, NUMBER, valueOf } from "./experiment.js";

const CITATION_OR_LIST_MARK = /^> .*|^\d\. /gm;
// Digits that touch a letter, as in SF11 and 3D, are part of a name.
const LONE_NUMBER = /.{0,25}(?<![A-Z\d])\d+(?![A-Z\d]).{0,25}/g;

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

const readingOf = (mark) => parseFloat(annotationReading(mark));

function assertRoundsTo(measured, written, where) {
  const decimals = written.split(".")[1]?.length ?? 0;
  const agrees = Math.abs(measured - valueOf(written)) <= 0.5001 * 10 ** -decimals;
  assert.ok(agrees, `${where} has ${written}, but the trace gives ${measured}.`);
}

export const checkedIds = new Set();

/**
 * The test of one example. `check` gets its `bench` and these, and must account for every number
 * in the note:
 *   figure(measured, "52.04", accuracy)  the trace gives the textbook figure: to its last digit,
 *                                        unless a relative accuracy is given
 *   says`a focus ${mm} mm away`          the note has these words, and each value, rounded
 *   marks(…measured)                     its rulers and protractors, in order, read these values
 *   tries(words, settings, start)        the note suggests this; returns the bench after it
 */
export function checkExample(id, check) {
  const { title, note, scheme } = examples.find((example) => example.id === id);
  checkedIds.add(id);

  test(`${title}: the trace bears out its figure, its note and its experiments`, () => {
    const bench = createBench(scheme.elements);
    const experiments = new Set();
    let figures = 0;
    let unchecked = note;

    function quote(pieces) {
      const found = new RegExp(pieces.map(escaped).join(`(${NUMBER})`)).exec(note);
      assert.ok(found, `The note does not say "${pieces.join("…")}".`);
      const [start, end] = [found.index, found.index + found[0].length];
      unchecked = unchecked.slice(0, start).padEnd(end) + unchecked.slice(end);
      return found;
    }

    check({
      bench,
      figure(measured, written, accuracy) {
        if (accuracy) assertNear(measured / valueOf(written), 1, accuracy);
        else assertRoundsTo(measured, written, "The figure");
        figures++;
      },
      says(pieces, ...measured) {
        const [words, ...written] = quote(pieces);
        written.forEach((number, i) => assertRoundsTo(measured[i], number, `"${words}"`));
      },
      marks(...measured) {
        const readings = scheme.annotations.filter(({ kind }) => kind !== "label").map(readingOf);
        assert.equal(readings.length, measured.length);
        readings.forEach((reading, i) => assertNear(reading, measured[i], 0.011));
      },
      tries(words, settings, start = bench) {
        quote([words]);
        experiments.add(words);
        return createBench(follow(words, settings, start.elements));
      },
    });

    assert.ok(figures > 0, "No figure was checked.");
    assert.ok(experiments.size >= 2, "Fewer than two experiments were tried.");
    const rest = unchecked.replace(CITATION_OR_LIST_MARK, "").replace(ELEMENT_NAME, "");
    assert.deepEqual(rest.match(LONE_NUMBER), null, `Not checked: ${rest.match(LONE_NUMBER)}`);
    assert.doesNotMatch(rest, /\*\*/, `Not tried: ${rest.match(/\*\*.+?\*\*/g)}`);
  });
}

import { PICTURE_BUDGET, stretchOf, suitedStretch } from "../drawing/index.js";
import { SEGMENTS_PER_SLICE, startsGlow, traceInSlices } from "../engine/index.js";
import { readScreensInSlices, searchAhead } from "../instruments/index.js";
import { say, t } from "../text/index.js";
import { summaryText, workingsOf } from "../textbook/index.js";
import { drawDiagram } from "./diagram.js";
import { inksOf } from "./ink.js";
import { layOut, MOST_LINES } from "./layout.js";
import { pageShapes } from "./page.js";
import { questionOf, shownOf, wordsFor } from "./question.js";
import { fitToGrid, ratioOf, scaleStatement, viewAt } from "./scale.js";
import { valuesOf } from "./values.js";

/**
 * @typedef {object} Request  All but the scheme may be left out.
 * @property {object} scheme
 * @property {"a4" | "letter"} paper
 * @property {string} title
 * @property {string} text
 * @property {object} shown  any part of a Shown; see question.js
 * @property {number} scaleStep  how many round scales smaller than the largest that fits
 * @property {boolean} isStretched  whether a long, thin bench has a larger scale for its heights
 * @property {object} notation  the reader's units, `wavelengthLabels` and `signConvention`
 *
 * @typedef {object} Worksheet  Sizes are in CSS pixels.
 * @property {number} width
 * @property {number} height
 * @property {{x: number, y: number, width: number, height: number}} grid
 * @property {object} view  of the bench, in the grid
 * @property {Object<"question" | "answer", {shapes: object[], diagram: object[]}>} pages
 * @property {object} choices  the Request's, with the defaults filled in. One that does not apply is absent.
 * @property {string[]} ratios  the scale at each `scaleStep`, such as "1:2"
 * @property {?number} cutAtLines  where the text was cut, if it is too long
 */

function* contentOf(scheme, stretch, notation) {
  const { elements, overlays } = scheme;
  const rays = yield* traceInSlices(elements, SEGMENTS_PER_SLICE, { budget: PICTURE_BUDGET });
  yield* searchAhead(scheme);
  // Examiners want an arrow on each ray, but on the faint lines of a glow they are only specks.
  const arrows = overlays.arrows || !rays.began.some((_, i) => startsGlow(rays, i));
  return {
    ...scheme,
    overlays: { ...overlays, arrows, stretch },
    rays,
    readings: yield* readScreensInSlices({ elements }),
    values: valuesOf(elements, notation),
  };
}

/** A whole instrument's comes first, since those of its lenses may fill the page. */
const workingTexts = ({ rays, overlays }, notation) =>
  workingsOf(rays, { ...notation, showsNormals: overlays.normals })
    .sort((a, b) => Number(b.elementId === null) - Number(a.elementId === null))
    .map((it) => t("common:labelled", { label: say(it.title), value: summaryText(it, notation) }));

/** The page lies on its side only if that allows a larger scale. */
function* bestLayout(content, page, notation) {
  function* fitted(isLandscape) {
    const layout = layOut({ ...page, isLandscape });
    return { layout, ...(yield* fitToGrid(content, layout.grid, notation)) };
  }
  const [upright, sideways] = [yield* fitted(false), yield* fitted(true)];
  return sideways.scales[0] > upright.scales[0] ? sideways : upright;
}

/**
 * Yields every few milliseconds. Without `paintLight`, waves are drawn as rays.
 * @param {Request} request
 * @returns {Worksheet}
 */
export function* makeWorksheet({ scheme, paper = "a4", notation = {}, ...chosen }, paintLight) {
  const ownStretch = stretchOf(scheme);
  const stretch = ownStretch > 1 ? ownStretch : suitedStretch(scheme.elements);
  const isStretched = stretch > 1 ? (chosen.isStretched ?? ownStretch > 1) : undefined;
  const content = yield* contentOf(scheme, isStretched ? stretch : 1, notation);
  const { title, text, scaleStep = 0 } = { ...wordsFor(content), ...chosen };
  const shown = shownOf(content, chosen.shown ?? {});
  const inks = inksOf(content.rays);

  const page = { paper, text, isStretched, keyLength: inks.length > 1 ? inks.length : 0 };
  const { layout, scales, view: fitted } = yield* bestLayout(content, page, notation);
  const { width, height, grid } = layout;
  const view = viewAt(scales[scaleStep] ?? scales.at(-1), fitted, scheme, grid);
  const picture = { ...notation, width: grid.width, height: grid.height, view };
  const scale = scaleStatement(view, notation);

  function* pageOf(pageContent, workings) {
    const { shapes, key } = yield* drawDiagram(pageContent, picture, { inks, paintLight });
    yield;
    return { shapes: pageShapes(layout, { title, scale, key, workings }), diagram: shapes };
  }

  return {
    width,
    height,
    grid,
    view,
    pages: {
      question: yield* pageOf(questionOf(content, shown)),
      answer: yield* pageOf(content, workingTexts(content, notation)),
    },
    choices: { title, text, shown, scaleStep, isStretched },
    ratios: scales.map(ratioOf),
    cutAtLines: layout.isTextCut ? MOST_LINES : null,
  };
}

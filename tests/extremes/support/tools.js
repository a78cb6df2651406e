// What the screens work out on the thread that draws. Each yields what one touch brings about.
import { splitParameters } from "../../../app/utils/editor/splitParameters.js";
import { describePoint, describeValue } from "../../../app/utils/fields/describeValue.js";
import { middleItem, originOf } from "../../../modules/basics/index.js";
import * as drawing from "../../../modules/drawing/index.js";
import * as editing from "../../../modules/editing/index.js";
import { exportZemax, importFile } from "../../../modules/importers/index.js";
import * as instruments from "../../../modules/instruments/index.js";
import { elementName, flipped, varietyOf } from "../../../modules/kinds/index.js";
import { numbersReadOn } from "../../../modules/quantities/index.js";
import { likeliestSetting } from "../../../modules/results/index.js";
import { revealedTo, stageCountOf } from "../../../modules/reveal/index.js";
import * as files from "../../../modules/scheme/index.js";
import { drawElement, placeCopies, placeElement } from "../../../modules/studio/index.js";
import { PhrasedError } from "../../../modules/text/index.js";
import * as textbook from "../../../modules/textbook/index.js";
import { boardOf, FIGURE, SIZE } from "./board.js";

const REACH_MM = 20;

/** The first, the middle and the last, which are mostly a source, a piece and a target. */
const someOf = (items) => [...new Set([items[0], middleItem(items), items.at(-1)])].filter(Boolean);

function refusalOf(error) {
  if (error instanceof PhrasedError) return error.phrase;
  throw error;
}

export const TOOLS = {
  *"files and links"(scheme) {
    const text = files.serializeScheme(scheme);
    yield text;
    yield files.parseScheme(text);
    const fragment = files.encodeFragment(scheme);
    yield;
    if (fragment.length <= files.LIMITS.linkLength) yield files.decodeFragment(fragment);
  },

  async *"lens file"(scheme) {
    const text = instruments.lensRouteOf(scheme.elements) && exportZemax(scheme);
    yield text;
    if (text) yield importFile(new TextEncoder().encode(text), "lens.zmx").catch(refusalOf);
  },

  *board(scheme) {
    const { rays, frame } = yield* boardOf(scheme);
    yield instruments.imagesOf(scheme.elements);
    yield instruments.sightsOf(scheme.elements);
    for (const view of [frame, scheme.view]) {
      const seen = drawing.createFrame({ ...SIZE, view });
      yield [
        drawing.drawScheme(scheme, { ...SIZE, view, rays, wavelengthLabels: true }),
        drawing.gridShapes(seen),
        drawing.truncationShapes(rays, seen),
        drawing.imagePointers({ ...scheme, rays }, seen),
      ];
    }
  },

  *descriptions({ elements, annotations }) {
    for (const element of someOf(elements)) {
      const { essentials, others } = splitParameters(element, elements);
      yield [
        [elementName(element, elements), varietyOf(element), describePoint(originOf(element))],
        [...essentials, ...others].map(({ field, get }) => describeValue(field, get(element))),
        drawElement(element, SIZE),
      ];
    }
    yield annotations.map((annotation) => instruments.annotationReading(annotation));
  },

  *handles(scheme) {
    const { rays, frame } = yield* boardOf(scheme);
    const { zoom, stretch } = frame;
    const items = [middleItem(scheme.elements), scheme.annotations[0]].filter(Boolean);
    for (const chosen of [...items.map((item) => [item]), files.itemsOf(scheme)]) {
      const selection = chosen.map(({ id }) => id);
      const handles = editing.handlesOf(scheme, selection, frame);
      yield handles.map(({ point }) => point);
      for (const handle of someOf(handles)) {
        const held = { scheme, rays, selection, handle, zoom, stretch, snapping: true };
        const { changes } = editing.startDrag(held)([30 / zoom, 20 / zoom]);
        yield editing.withChanges(scheme, changes);
      }
    }
  },

  *placing(scheme) {
    const { frame } = yield* boardOf(scheme);
    const { elements, annotations } = scheme;
    for (const element of someOf(elements)) {
      yield [flipped(element), placeElement(element, elements, frame)];
      yield placeCopies({ elements: [element], annotations: someOf(annotations) }, elements, frame);
    }
  },

  *rulers(scheme) {
    const { rays } = yield* boardOf(scheme);
    yield instruments.followAttachments(scheme);
    for (const { x, y } of someOf(scheme.elements))
      yield instruments.snapPoint([x - 3, y + 2], { scheme, rays, reachMm: 3 });
  },

  *probe(scheme) {
    const { rays, frame } = yield* boardOf(scheme);
    let probe =
      instruments.probeAt(rays, [-REACH_MM, 0], REACH_MM) ?? instruments.probeNextRay(rays, null);
    for (const move of probe ? ["forward", "forward", "branch", "forward", "back"] : []) {
      const reading = instruments.readProbe(rays, probe);
      const { segment, stokes, face, moves } = reading;
      yield [
        [reading, drawing.probeShapes(reading, frame), instruments.describeWave(rays, segment)],
        [instruments.describePolarization(stokes), drawing.polarizationPlot(stokes, FIGURE)],
        face?.isInterface && instruments.snellsLaw(face),
      ];
      probe = moves[move]
        ? instruments.moveProbe(rays, moves[move])
        : instruments.probeNextRay(rays, probe);
    }
  },

  *equations(scheme) {
    const { rays } = yield* boardOf(scheme);
    const signConvention = scheme.results?.signConvention;
    const workings = textbook.workingsOf(rays, { showsNormals: true, signConvention });
    for (const working of someOf(workings)) {
      yield [
        [textbook.summaryText(working), textbook.highlightsOf(working)],
        working.equations.map((equation) => textbook.equationText(equation, { isFilled: true })),
      ];
    }
  },

  *"table's choices"({ elements }) {
    yield likeliestSetting(elements, [])?.element;
    yield someOf(elements).map(numbersReadOn);
  },

  *reveal(scheme) {
    const { rays, frame: view } = yield* boardOf(scheme);
    const lit = { ...scheme, rays };
    for (const legs of new Set([0, 1, stageCountOf(lit) - 1])) {
      const part = revealedTo(lit, legs);
      yield drawing.drawScheme(part, { ...SIZE, view, rays: part.rays });
    }
  },
};

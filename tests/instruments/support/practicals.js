import { withChanges } from "../../../modules/editing/index.js";
import { traceRays } from "../../../modules/engine/index.js";
import { snapPoint } from "../../../modules/instruments/index.js";
import { createScheme, withAttachments } from "../../../modules/scheme/index.js";

/** An object 20 mm high, 90 mm before a lens of f = 60 mm. */
export const lensBench = () =>
  createScheme({
    elements: [
      { id: "object", kind: "source", x: -90, props: { mode: "object", heightMm: 20 } },
      { id: "lens", kind: "lens", props: { idealFocalMm: 60, widthMm: 70 } },
    ],
    overlays: { axis: true, images: true, objectArrows: true },
  });

/** A ray that meets the middle of the flat face of a half disc, n = 1.5, at the block's angle less 180°. */
export const tankBench = () =>
  createScheme({
    elements: [
      { id: "laser", kind: "source", x: -100 },
      { id: "block", kind: "medium", angleDeg: 220, props: { shape: "semicircle", widthMm: 80 } },
    ],
    overlays: { normals: true },
  });

/** A scheme after some fields or props of one element have been set. */
export function edited(scheme, id, values) {
  const element = structuredClone(scheme.elements.find((it) => it.id === id));
  for (const name in values) (name in element ? element : element.props)[name] = values[name];
  return withChanges(scheme, { elements: [element] });
}

/** A scheme with a ruler or protractor that is tapped out near some points. */
export function measured({ landmarks, ...scheme }, ...taps) {
  const board = { scheme, rays: traceRays(scheme.elements), landmarks, reachMm: 3 };
  const snaps = taps.map((tap) => snapPoint(tap, board) ?? { point: tap, attachment: null });
  const annotation = {
    id: `measure ${scheme.annotations.length + 1}`,
    kind: taps.length === 2 ? "ruler" : "protractor",
    points: snaps.map(({ point }) => point),
    text: "",
  };
  const attached = withAttachments(annotation, (_, i) => snaps[i].attachment);
  return { ...scheme, annotations: [...scheme.annotations, attached] };
}

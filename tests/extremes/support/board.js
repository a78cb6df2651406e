import { createFrame, fitView, traceDraft } from "../../../modules/drawing/index.js";
import { searchAhead } from "../../../modules/instruments/index.js";

export const SIZE = { width: 200, height: 150 };

export const FIGURE = createFrame({ ...SIZE, view: { zoom: 1, cx: 0, cy: 0 } });

/** The `rays` that a board shows at once, and the `frame` that it opens with. */
export function* boardOf(scheme) {
  const { elements } = scheme;
  const rays = traceDraft(elements, "browser");
  yield rays;
  yield* searchAhead(scheme);
  const view = fitView(scheme, { ...SIZE, rays });
  yield view;
  return { rays, frame: createFrame({ ...SIZE, view }) };
}

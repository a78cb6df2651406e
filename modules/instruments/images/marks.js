import { memoized } from "../../basics/index.js";
import { ENDED, endOf, startOf } from "../../engine/index.js";
import { imagingOf } from "./imaging.js";

const MOST_SEGMENTS_READ = 30_000;
const MOST_EXTENDED = 16;
const FAINTEST = 0.02;
/** Aberration turns a ray from its image. Beyond 3°, a line to the image would show a kink. */
const IN_LINE_ABOVE = Math.cos(Math.PI / 60);

export const showsImages = (overlays) => overlays.images || overlays.objectArrows;

/** Where drawn rays start that seem to come from an image, or are caught on their way to it. */
function extensionStarts(rays, sourceId, { elementId, image: { point, isReal } }) {
  const { elements, element, parent, ended, intensity, source, x1, y1, x2, y2 } = rays;
  const [sourceIndex, optic] = [sourceId, elementId].map((id) =>
    elements.findIndex((it) => it.id === id),
  );
  const starts = [];
  for (let i = 0; i < Math.min(rays.count, MOST_SEGMENTS_READ); i++) {
    if (source[i] !== sourceIndex || intensity[i] < FAINTEST || parent[i] < 0) continue;
    const leavesOptic = element[parent[i]] === optic && rays.medium[i] !== optic;
    if (isReal ? ended[i] !== ENDED.DETECTED : !leavesOptic) continue;
    const from = isReal ? endOf(rays, i) : startOf(rays, i);
    const [dx, dy, toX, toY] = [
      x2[i] - x1[i],
      y2[i] - y1[i],
      point[0] - from[0],
      point[1] - from[1],
    ];
    const alignment = (dx * toX + dy * toY) / (Math.hypot(dx, dy) * Math.hypot(toX, toY));
    if ((isReal ? alignment : -alignment) > IN_LINE_ABOVE) starts.push(from);
  }
  return starts;
}

/**
 * The `objects` and `images` to draw over a trace, each with its `point` and its `foot` on the axis,
 * or null. An image adds `isReal`, its `magnification` in size, or null, and the points from which
 * rays are `extendedFrom` to reach it.
 */
export const findImages = memoized((rays) => {
  const imagings = imagingOf(rays.elements);
  const stages = imagings.flatMap(({ sourceId, formed }) =>
    formed.map((stage) => ({ sourceId, stage })),
  );
  return {
    objects: imagings.filter((it) => !it.isObject && it.object.foot).map(({ object }) => object),
    images: stages.map(({ sourceId, stage }, i) => ({
      ...stage.image,
      magnification: stage.totalMagnification && Math.abs(stage.totalMagnification),
      extendedFrom: i < MOST_EXTENDED ? extensionStarts(rays, sourceId, stage) : [],
    })),
  };
});

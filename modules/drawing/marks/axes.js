import { distance } from "../../basics/index.js";
import { findFoci, focusLabel, footOn, liesAlong, pointOn } from "../../instruments/index.js";
import { isOnScreen, toScreen, zoomAcross } from "../frame.js";
import { circle, isClearOf, polylines, text } from "../shapes.js";
import { hasRoomForCaptions, visibleParts } from "./pen.js";

const MOST_FOCI = 24;
const TOGETHER_WITHIN = 10;
const PLANE_OVERHANG = 16;
const NAMES = { principalPoints: ["H", "H′"], foci: ["F", "F′"] };

function axisLines(axes, frame) {
  const reach = (frame.width + frame.height) / frame.zoom;
  const lines = axes.map((axis) => {
    const [x, y] = footOn(axis, [frame.cx, frame.cy]);
    return [-reach, reach].map((end) => pointOn({ ...axis, x, y }, end));
  });
  return polylines(visibleParts(frame, lines), {
    stroke: frame.colors.muted,
    strokeWidth: 0.9 * frame.symbolScale,
    strokeOpacity: 0.55,
    dash: [9, 4, 1.5, 4],
    cap: "butt",
  });
}

function focusShapes(foci, frame, { labelOf = ({ name }) => name, covered = [] } = {}) {
  const { ink, ground } = frame.colors;
  const named = [];
  return foci
    .map((focus) => ({ focus, at: toScreen(frame, focus.point) }))
    .filter(({ at }) => isOnScreen(frame, at))
    .slice(0, MOST_FOCI)
    .flatMap(({ focus, at: [x, y] }) => {
      const dot = circle([x, y], 3 * frame.symbolScale, { fill: ink, stroke: ground });
      const isNamed = named.some((other) => distance(other, [x, y]) < TOGETHER_WITHIN);
      if (isNamed || !hasRoomForCaptions(frame)) return [dot];
      named.push([x, y]);
      const sides = [1, -1].map((side) =>
        text(frame, [x, y + side * 13 * frame.textScale], labelOf(focus), { fontSize: 11 }),
      );
      return [dot, sides.find((name) => isClearOf(covered, name)) ?? sides[0]];
    });
}

export function axisShapes(elements, frame, { rays, hidesFoci = false, covered } = {}) {
  const { axes, foci } = findFoci(elements);
  const labelOf = (focus) => focusLabel(focus, elements, rays);
  return [
    axisLines(axes, frame),
    ...focusShapes(hidesFoci ? [] : foci, frame, { labelOf, covered }),
  ];
}

/** The principal planes of a lens report, and whichever of its axes and foci no overlay shows. */
export function lensReportShapes(report, { elements, overlays }, frame) {
  const { axis, backAxis, foci = [], principalPoints = [], pupilMm } = report;
  const { measure } = frame.colors;
  const axes = [axis, backAxis];
  const planes = principalPoints.flatMap(([x, y], i) => {
    const zoom = zoomAcross(frame, axes[i]);
    // The two often lie close together, so one is named at its top and the other at its foot.
    const at = (points) =>
      toScreen(frame, pointOn({ ...axes[i], x, y }, 0, ((i === 0 ? 1 : -1) * points) / zoom));
    const reach = (pupilMm / 2) * zoom + PLANE_OVERHANG;
    return [
      polylines([[at(-reach), at(reach)]], { stroke: measure, dash: [4, 3], cap: "butt" }),
      text(frame, at((axes[i].cos < 0 ? -1 : 1) * (reach + 10)), NAMES.principalPoints[i], {
        fill: measure,
        fontSize: 11,
      }),
    ];
  });
  const shown = overlays.axis ? findFoci(elements).foci : [];
  const unshown = foci
    .map((point, i) => ({ point, name: NAMES.foci[i] }))
    .filter(({ point }) => shown.every((other) => distance(other.point, point) * frame.zoom > 1));
  const lines = liesAlong(axis, backAxis, pupilMm ?? 1) ? [axis] : axes;
  return [axisLines(overlays.axis ? [] : lines, frame), ...planes, ...focusShapes(unshown, frame)];
}

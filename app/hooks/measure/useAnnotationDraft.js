import { useState } from "react";
import { useDispatch } from "react-redux";

import { distance } from "../../../modules/basics/index.js";
import { roundMm } from "../../../modules/editing/index.js";
import { snapPoint } from "../../../modules/instruments/index.js";
import { ANNOTATION_POINTS, LIMITS, withAttachments } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { itemsAdded, limitProblem, selected } from "../../store/editorSlice.js";
import { useSetting } from "../useSetting.js";

const SNAP_REACH = 14;
const IDLE = { kind: null, points: [], attachments: [] };

const rounded = ([x, y], { zoom, stretch }) => [roundMm(x, zoom), roundMm(y, zoom * stretch)];

/** A ruler, protractor or label while its points are being tapped out on the board. */
export function useAnnotationDraft({ scheme, rays, landmarks }) {
  const dispatch = useDispatch();
  const { warn } = useMessages();
  const { haptics, newId } = useServices();
  const [snapping] = useSetting("snapping");
  const [draft, setDraft] = useState(IDLE);

  function finish({ points, attachments = [] }) {
    const placed = { id: newId(), kind: draft.kind, points, text: "" };
    const annotation = withAttachments(placed, (_, i) => attachments[i] ?? null);
    const isOffBoard = points.flat().some((value) => Math.abs(value) > LIMITS.distanceMm);
    const problem = isOffBoard
      ? t("measure:rulers.offBoard", { metres: LIMITS.distanceMm / 1000 })
      : limitProblem(scheme, { annotations: [annotation] });
    setDraft(IDLE);
    if (problem) return void warn(problem);
    dispatch(itemsAdded({ annotations: [annotation] }));
    dispatch(selected([annotation.id]));
  }

  function addPoint(tapped, scale) {
    const reach = { reachMm: SNAP_REACH / scale.zoom, stretch: scale.stretch };
    const snap = snapping && snapPoint(tapped, { scheme, rays, landmarks, ...reach });
    const point = snap ? snap.point : rounded(tapped, scale);
    if (draft.points.some((earlier) => distance(earlier, point) === 0)) return true;
    if (snap) haptics.tick();
    const points = [...draft.points, point];
    const next = { ...draft, points, attachments: [...draft.attachments, snap?.attachment] };
    if (points.length === ANNOTATION_POINTS[draft.kind]) finish(next);
    else setDraft(next);
    return true;
  }

  return {
    ...draft,
    start(kind) {
      dispatch(selected([]));
      setDraft({ ...IDLE, kind });
    },
    cancel: () => setDraft(IDLE),
    addPoint,
    placeAt: (points, scale) => finish({ points: points.map((point) => rounded(point, scale)) }),
  };
}

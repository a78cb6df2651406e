import { useState } from "react";
import { useDispatch } from "react-redux";

import { distance } from "../../../modules/basics/index.js";
import { roundMm } from "../../../modules/editing/index.js";
import { snapPoint } from "../../../modules/instruments/index.js";
import { ANNOTATION_POINTS, LIMITS } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { itemsAdded, limitProblem, selected } from "../../store/editorSlice.js";
import { useSetting } from "../useSetting.js";

const SNAP_REACH = 14;
const IDLE = { kind: null, points: [] };

const rounded = (point, zoom) => point.map((mm) => roundMm(mm, zoom));

/** A ruler, protractor or label while its points are being tapped out on the board. */
export function useAnnotationDraft({ scheme, rays, landmarks }) {
  const dispatch = useDispatch();
  const { warn } = useMessages();
  const { haptics, newId } = useServices();
  const [snapping] = useSetting("snapping");
  const [draft, setDraft] = useState(IDLE);

  function finish(points) {
    const annotation = { id: newId(), kind: draft.kind, points, text: "" };
    const isOffBoard = points.flat().some((value) => Math.abs(value) > LIMITS.distanceMm);
    const problem = isOffBoard
      ? t("measure:rulers.offBoard", { metres: LIMITS.distanceMm / 1000 })
      : limitProblem(scheme, { annotations: [annotation] });
    setDraft(IDLE);
    if (problem) return void warn(problem);
    dispatch(itemsAdded({ annotations: [annotation] }));
    dispatch(selected([annotation.id]));
  }

  function addPoint(tapped, zoom) {
    const snap =
      snapping && snapPoint(tapped, { scheme, rays, landmarks, reachMm: SNAP_REACH / zoom });
    const point = snap ? snap.point : rounded(tapped, zoom);
    if (draft.points.some((earlier) => distance(earlier, point) === 0)) return true;
    if (snap) haptics.tick();
    const points = [...draft.points, point];
    if (points.length === ANNOTATION_POINTS[draft.kind]) finish(points);
    else setDraft({ ...draft, points });
    return true;
  }

  return {
    ...draft,
    start(kind) {
      dispatch(selected([]));
      setDraft({ kind, points: [] });
    },
    cancel: () => setDraft(IDLE),
    addPoint,
    placeAt: (points, zoom) => finish(points.map((point) => rounded(point, zoom))),
  };
}

import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "react-redux";

import { originOf, spreadOf } from "../../../modules/basics/index.js";
import { isOnScreen, toScreen } from "../../../modules/drawing/index.js";
import { anchorsOf, centreOf } from "../../../modules/editing/index.js";
import { imagesOf } from "../../../modules/instruments/index.js";
import { isObject } from "../../../modules/kinds/index.js";
import { isInView } from "../../../modules/studio/index.js";
import { itemsAmong, selectChosenItems } from "../../store/editorCommands.js";
import {
  selectContent,
  selectInGesture,
  selectScheme,
  selectSelection,
} from "../../store/editorSlice.js";
import { MOTION } from "../../theme.js";
import { isCostly } from "../board/useTrace.js";
import { useOnStoreChange } from "../useOnStoreChange.js";
import { useOnUnmount } from "../useOnUnmount.js";

const SMALL_BENCH_MM = 100;
const SHRINKAGE = 2.5;
const LEAST_DIAGRAM = 0.6;

const spanOf = (content) =>
  Math.max(
    SMALL_BENCH_MM,
    ...[0, 1].map((axis) => spreadOf(anchorsOf(content).map((point) => point[axis]))),
  );

/** Whether an edit, such as the undoing of a far move, has left the bench a speck on the board. */
const isLeftTiny = (now, before, frame) =>
  now.elements.length > 0 &&
  SHRINKAGE * spanOf(now) < Math.min(spanOf(before), frame.width / frame.zoom);

const pointsOfDiagram = ({ elements }) => [...elements, ...imagesOf(elements)].map(originOf);

/**
 * Whether a ray diagram should be framed anew, because it has gained a part, or a typed number has
 * made it too large or too small. Someone who has zoomed in on a part of it is left there. A crowd is
 * no diagram, and framing its images would hold up the edit.
 */
function outgrowsView(now, before, frame) {
  const hasObject = now.elements.some(isObject);
  if (now.elements === before.elements || !(hasObject || now.overlays.normals)) return false;
  if (isCostly(now.elements)) return false;
  const isSeen = (point) => isOnScreen(frame, toScreen(frame, point));
  if (!before.elements.map(originOf).every(isSeen)) return false;
  if (now.elements.length > before.elements.length) return true;
  if (!hasObject) return false;
  const points = pointsOfDiagram(now);
  const isSmall = spreadOf(points.map(([x]) => x)) * frame.zoom < LEAST_DIAGRAM * frame.width;
  return isSmall || !points.every((point) => isInView(frame, point));
}

/**
 * Keeps the selection in sight on the board, but leaves alone someone who has zoomed in on its edge.
 *   onLayout     for the view around the board, which shrinks for the deck and the keyboard
 *   startEdit()  the board's
 *   showWhole()  after making a new selection
 *   getFrame()   the board as it is seen
 */
export function useSelectionInView(boardRef) {
  const store = useStore();
  const size = useRef({ width: 0, height: 0 });
  const resizing = useRef(null);
  useOnUnmount(() => clearTimeout(resizing.current?.timer));
  const [request, setRequest] = useState(null);
  const served = useRef(null);

  const sight = useMemo(() => {
    const getFrame = () => boardRef.current.getFrame();
    return {
      getFrame,
      startEdit: () => boardRef.current.startEdit(),
      showWhole: () =>
        setRequest((pending) =>
          pending?.refit && pending !== served.current ? pending : { whole: true },
        ),
      onLayout({ nativeEvent: { layout } }) {
        if (!layout.width) return;
        // The board passes through other sizes as the keyboard rises and the deck folds away.
        const formerSize = resizing.current?.formerSize ?? size.current;
        clearTimeout(resizing.current?.timer);
        const timer = setTimeout(() => {
          resizing.current = null;
          setRequest({ formerSize });
        }, MOTION.resizeRestMs);
        resizing.current = { formerSize, timer };
        size.current = { width: layout.width, height: layout.height };
      },
    };
  }, [boardRef]);

  useOnStoreChange(selectContent, (now, before) => {
    if (!now || !before || !boardRef.current) return;
    const state = store.getState();
    const frame = sight.getFrame();
    const isSeen = (content) =>
      isInView(frame, centreOf(itemsAmong(content, selectSelection(state))));
    const needsFit = () => isLeftTiny(now, before, frame) || outgrowsView(now, before, frame);
    if (!selectInGesture(state) && needsFit()) setRequest({ refit: true });
    else if (isSeen(before) && !isSeen(now)) setRequest({});
  });

  // An effect, because the board has to have the changed scheme and size first.
  useEffect(() => {
    served.current = request;
    const state = store.getState();
    const ids = selectSelection(state);
    if (request?.refit) boardRef.current.fitBench();
    if (!request || request.refit || ids.length === 0) return;
    const { whole, formerSize } = request;
    const frame = sight.getFrame();
    const centre = centreOf(selectChosenItems(state));
    const wasOutOfSight =
      formerSize?.width === frame.width && !isOnScreen(formerSize, toScreen(frame, centre));
    if (!whole && (wasOutOfSight || isInView(frame, centre))) return;
    const staying = selectScheme(state).elements.filter(
      (element) => !formerSize && isInView(frame, originOf(element)),
    );
    boardRef.current.reveal([...ids, ...staying.map(({ id }) => id)]);
  }, [boardRef, request, sight, store]);

  return sight;
}

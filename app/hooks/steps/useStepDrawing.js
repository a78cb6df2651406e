import { useMemo, useRef } from "react";

import { midpoint, plus, times, withValueAt } from "../../../modules/basics/index.js";
import { boundsOf, drawnAfter, isDrawn, sketchOf } from "../../../modules/steps/index.js";
import { useIsPresented } from "../present/usePen.js";
import { arrowShortcuts, useShortcuts } from "../useShortcuts.js";

// In points.
const PENCIL_STEPS = { "": 8, "shift+": 40, "alt+": 1 };
// In a presentation the plain arrows are a clicker's.
const PRESENTED_STEPS = { "shift+": 8, "alt+": 1 };

/**
 * The drawing of a play, by finger or by keys; null for any other kind of step. The part in hand is
 * the one that was picked, or else the first that is undrawn or marked wrong.
 */
export function useStepDrawing({ step, status, draft, attempts, changeDraft, reopen }, getZoom) {
  const sketch = step.parts && sketchOf(step);
  const { parts, picked, pencil, past = [] } = draft;
  const last = attempts.at(-1);
  const isOpen = status === "open" || status === "missed";
  const stroke = useRef(null);

  const { view, activeIn } = useMemo(() => {
    if (!sketch) return {};
    const marksOf = (drawn) =>
      drawn.map((points, i) => (points === last?.answer.parts[i] ? last.verdict.marks[i] : null));
    function activeIn(drawn, otherwise) {
      const needsWork = (i) =>
        !isDrawn(sketch.targets[i], drawn[i]) || marksOf(drawn)[i]?.isRight === false;
      return [otherwise, ...drawn.keys()].find(needsWork) ?? otherwise;
    }
    const active = status === "done" ? null : (picked ?? activeIn(parts, 0));
    return {
      activeIn,
      view: {
        sketch,
        parts,
        pencil,
        active,
        marks: marksOf(parts),
        isOverLight: status === "done",
      },
    };
  }, [sketch, parts, picked, pencil, last, status]);

  const withStroke = (before, points, zoom) =>
    withValueAt(before, [view.active], drawnAfter(sketch, before, view.active, points, zoom));

  function keep(before, after) {
    changeDraft({
      parts: after,
      picked: activeIn(after, view.active),
      past: [...past, { parts: before, picked: view.active }],
    });
    reopen();
  }

  function onTap(point, zoom) {
    if (isOpen) keep(parts, withStroke(parts, [point], zoom));
    return true;
  }

  function onStroke({ phase, point, zoom }) {
    if (phase === "start")
      stroke.current = isOpen ? { before: parts, after: parts, points: [point] } : null;
    if (!stroke.current || phase === "start") return;
    const { before, after, points } = stroke.current;
    if (phase === "end") return keep(before, after);
    points.push(point);
    stroke.current.after = phase === "cancel" ? before : withStroke(before, points, zoom);
    changeDraft({ parts: stroke.current.after, picked: view.active, pencil: null });
  }

  const undo = () => past.length > 0 && changeDraft({ ...past.at(-1), past: past.slice(0, -1) });
  function movePencil(shift) {
    const from = pencil ?? sketch.targets[view.active].start ?? midpoint(...boundsOf(step));
    changeDraft({ pencil: plus(from, times(shift, 1 / getZoom())) });
  }
  const keys = {
    ...arrowShortcuts(useIsPresented() ? PRESENTED_STEPS : PENCIL_STEPS, movePencil),
    n: () => pencil && onTap(pencil, getZoom()),
    Backspace: undo,
    "mod+z": undo,
  };
  useShortcuts(sketch && isOpen ? keys : {});

  if (!sketch) return null;
  return {
    view,
    undo,
    canUndo: past.length > 0,
    pick: (i) => changeDraft({ picked: i }),
    board: { onStroke, onTap },
  };
}

import { useRef, useState } from "react";

import { minus, withValueAt } from "../../../modules/basics/index.js";
import { controlledElements, gripAt, gripsOf, pulledValues } from "../../../modules/steps/index.js";

/**
 * Works a play's controls, from the board and from the deck. A drag or a scrub is an edit of the
 * Board's, so that its steps render nothing else.
 */
export function useControlEdits({ setup, scheme, values, setValues, reopen }, boardRef) {
  const [heldId, setHeldId] = useState(null);
  const [chosen, choose] = useState(null);
  const gesture = useRef(null);

  function begin(more) {
    gesture.current = {
      edit: boardRef.current.startEdit(),
      first: values,
      latest: values,
      ...more,
    };
  }

  function moveTo(next) {
    if (!gesture.current) return setValues(next);
    gesture.current.latest = next;
    gesture.current.edit.step({ elements: controlledElements(setup, next) });
  }

  function finish(how) {
    if (!gesture.current) return;
    gesture.current.edit[how]();
    if (how === "cancel") setValues(gesture.current.first);
    gesture.current = null;
    setHeldId(null);
    reopen();
  }

  function takeHold(start) {
    const frame = boardRef.current.getFrame();
    const grip = gripAt(gripsOf(setup.controls, scheme, frame), start, frame);
    if (!grip) return;
    begin({ grip, start });
    setHeldId(grip.id);
    choose(setup.controls[grip.indices[0]]);
  }

  function onStroke({ phase, point }) {
    if (phase === "start") return takeHold(point);
    if (phase !== "move") return finish(phase);
    const { first, grip, start } = gesture.current ?? {};
    if (grip) moveTo(pulledValues(setup.controls, first, grip, minus(point, start)));
  }

  return {
    heldId,
    chosen,
    choose,
    set: (index, value) => void moveTo(withValueAt(values, [index], value)),
    isScrubbing: () => gesture.current !== null,
    board: { onStroke, onDrag: () => setValues(gesture.current.latest) },
    ruler: {
      onScrubStart: () => begin(),
      onScrubEnd: () => finish("end"),
      onScrubCancel: () => finish("cancel"),
    },
  };
}

import { useEffect, useRef, useState } from "react";

import { replaceById } from "../../../modules/editing/index.js";

/**
 * Lets a Board's elements be moved and turned, with no editor around it, if there is an `onElements`
 * to hear of it. Gives `{isDragging, selection, board}`, the last being the Board's props.
 */
export function useHandling(elements, boardRef, onElements) {
  const [selection, setSelection] = useState([]);
  const [isDragging, setDragging] = useState(false);
  const beforeDrag = useRef(elements);
  const dragged = useRef(elements);

  // A change that no finger made, such as an experiment's, may lie outside the view.
  useEffect(() => {
    if (!isDragging && elements !== dragged.current) boardRef.current.fitBench();
    dragged.current = elements;
  }, [elements, isDragging, boardRef]);

  function drag(next) {
    dragged.current = next;
    onElements(next);
  }

  const board = onElements && {
    selection,
    handles: "move-turn",
    movable: elements.map(({ id }) => id),
    onSelect: setSelection,
    onDragStart() {
      beforeDrag.current = elements;
      setDragging(true);
    },
    onDrag: (changed) => drag(replaceById(beforeDrag.current, changed.elements)),
    onDragEnd: () => setDragging(false),
    onDragCancel() {
      drag(beforeDrag.current);
      setDragging(false);
    },
  };
  return { isDragging, selection, board };
}

import { useEffect, useRef, useState } from "react";

import { replaceById } from "../../../modules/editing/index.js";

const NONE = [];

/**
 * Lets a Board's elements be moved and turned, with no editor around it, if there is an `onElements`
 * to hear of it. Gives `{isDragging, selection, board}`, the last being the Board's props.
 */
export function useMovableElements(elements, boardRef, onElements) {
  // Handles go when anything but a finger changes the elements.
  const [picked, setPicked] = useState({ ids: NONE, elements });
  const [isDragging, setDragging] = useState(false);
  const selection = isDragging || picked.elements === elements ? picked.ids : NONE;
  const beforeDrag = useRef(elements);
  const dragged = useRef(elements);

  // A change that no finger made, such as an experiment's, may lie outside the view.
  useEffect(() => {
    if (!isDragging && elements !== dragged.current) boardRef.current.fitBench();
    dragged.current = elements;
  }, [elements, isDragging, boardRef]);

  function drag(next) {
    dragged.current = next;
    setPicked(({ ids }) => ({ ids, elements: next }));
    onElements(next);
  }

  const board = onElements && {
    selection,
    handles: "move-turn",
    movable: elements.map(({ id }) => id),
    onSelect: (ids) => setPicked({ ids, elements }),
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

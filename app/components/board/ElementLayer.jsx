import { memo, useDeferredValue } from "react";
import { shallowEqual } from "react-redux";

import { DrawnEach } from "./Drawn.jsx";
import Grid from "./Grid.jsx";
import { Layer } from "./Stage.jsx";

// Fewer elements are quicker to paint again than to keep in a layer of their own.
const CROWD = 24;
const NONE = [];

export const isCrowd = (elements) => elements.length >= CROWD;

/** The elements; but a crowd only after the first render, in one that touches can interrupt. */
export function useCrowdLater(elements) {
  return useDeferredValue(true, !isCrowd(elements)) ? elements : NONE;
}

const Backdrop = ({ hasGrid, ...drawn }) => (
  <>
    {hasGrid && <Grid frame={drawn.frame} />}
    <DrawnEach {...drawn} />
  </>
);

const StillLayer = memo(
  function StillLayer(backdrop) {
    return (
      <Layer frame={backdrop.frame} isCostly>
        <Backdrop {...backdrop} />
      </Layer>
    );
  },
  (before, now) =>
    shallowEqual(before.items, now.items) && shallowEqual(before, { ...now, items: before.items }),
);

/**
 * One part of each element, under the `children`. In a crowd, the elements that are neither selected
 * nor moving lie in a layer of their own, which a drag neither renders nor paints.
 */
export default function ElementLayer({ count, selection, moving, children, ...backdrop }) {
  const { draw, items, frame } = backdrop;
  const mayMove = ({ id }) => selection.includes(id) || moving?.has(id);
  if (count < CROWD) {
    return (
      <Layer frame={frame}>
        <Backdrop {...backdrop} moving={moving} />
        {children}
      </Layer>
    );
  }
  return (
    <>
      <StillLayer {...backdrop} items={items.filter((item) => !mayMove(item))} />
      <Layer frame={frame}>
        <DrawnEach draw={draw} items={items.filter(mayMove)} moving={moving} frame={frame} />
        {children}
      </Layer>
    </>
  );
}

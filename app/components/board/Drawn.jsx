import { memo, useMemo } from "react";

import { deriveSignal } from "../../utils/signals.js";
import { LiveShapes } from "./Live.jsx";
import Shapes from "./Shapes.jsx";

/**
 * The shapes of `draw(item, frame)`, redrawn only when one of the three changes. While there is a
 * signal `live`, its value takes the item's place.
 */
export const Drawn = memo(function Drawn({ draw, item, live, frame }) {
  const shapes = useMemo(
    () => live && deriveSignal(live, (value) => draw(value, frame)),
    [draw, live, frame],
  );
  return shapes ? <LiveShapes shapes={shapes} /> : <Shapes shapes={draw(item, frame)} />;
});

/** Draws each of a list by itself. `moving` maps the ids of those that move to their signals. */
export const DrawnEach = ({ draw, items, moving, frame }) =>
  items.map((item) => (
    <Drawn key={item.id} draw={draw} item={item} live={moving?.get(item.id)} frame={frame} />
  ));

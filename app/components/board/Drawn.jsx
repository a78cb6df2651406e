import { memo } from "react";

import Shapes from "./Shapes.jsx";

/** The shapes of `draw(item, frame)`, redrawn only when one of the three changes. */
export const Drawn = memo(function Drawn({ draw, item, frame }) {
  return <Shapes shapes={draw(item, frame)} />;
});

/** Draws each of a list by itself, so that a drag redraws only what moved. */
export const DrawnEach = ({ draw, items, frame }) =>
  items.map((item) => <Drawn key={item.id} draw={draw} item={item} frame={frame} />);

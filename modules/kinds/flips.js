// Ways to flip an element. Each gives the members that change.
import { roundToDecimals } from "../basics/index.js";
import { arcsBackward } from "./geometry/edges.js";

export const halfTurn = ({ angleDeg }) => ({
  angleDeg: roundToDecimals(angleDeg + (angleDeg > 0 ? -180 : 180), 9),
});

/** A block's mirror image, front to back. A box and a disc are their own. */
export function mirroredBlock(element) {
  const { props } = element;
  if (props.shape === "semicircle") return halfTurn(element);
  if (props.shape !== "polygon") return null;
  const vertices = props.vertices.map(([u, v]) => [0 - u, v]).reverse();
  return { props: { ...props, vertices, ...(props.arcsDeg && { arcsDeg: arcsBackward(props) }) } };
}

/** The part of a line that `clip` last found on screen, as fractions of the line's length. */
export const shown = { from: 0, to: 1 };

/** Liang–Barsky: whether the line from (x, y) along (dx, dy) enters the frame and its margin. */
export function clip(frame, margin, x, y, dx, dy) {
  const left = (-margin - x) / dx;
  const right = (frame.width + margin - x) / dx;
  const top = (-margin - y) / dy;
  const bottom = (frame.height + margin - y) / dy;
  const entersX = left < right ? left : right;
  const leavesX = left < right ? right : left;
  const entersY = top < bottom ? top : bottom;
  const leavesY = top < bottom ? bottom : top;
  const enters = entersX > entersY ? entersX : entersY;
  const leaves = leavesX < leavesY ? leavesX : leavesY;
  shown.from = enters < 0 ? 0 : enters;
  shown.to = leaves > 1 ? 1 : leaves;
  return shown.from < shown.to;
}

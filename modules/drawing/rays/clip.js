/**
 * Liang–Barsky: the part of the line from (x, y) along (dx, dy) that lies in the frame and its
 * margin, as `{from, to}` in fractions of its length, or null.
 */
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
  const from = enters < 0 ? 0 : enters;
  const to = leaves > 1 ? 1 : leaves;
  return from < to ? { from, to } : null;
}

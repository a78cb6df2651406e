/** An upright bounding box, as its centre and half sizes. */
export class Box {
  constructor(x, y, halfWidth, halfHeight) {
    this.x = x;
    this.y = y;
    this.halfWidth = halfWidth;
    this.halfHeight = halfHeight;
    // In a box tree, it holds either one part or two boxes, `low` and `high` along x or y.
    this.part = null;
    this.low = null;
    this.high = null;
    this.splitsX = false;
  }

  holds(point) {
    const dx = point.x - this.x;
    const dy = point.y - this.y;
    const { halfWidth, halfHeight } = this;
    return dx <= halfWidth && dx >= -halfWidth && dy <= halfHeight && dy >= -halfHeight;
  }

  overlaps(other) {
    const dx = other.x - this.x;
    const width = this.halfWidth + other.halfWidth;
    if (dx > width || dx < -width) return false;
    const dy = other.y - this.y;
    const height = this.halfHeight + other.halfHeight;
    return dy <= height && dy >= -height;
  }
}

export function boxAround(boxes) {
  let left = Infinity;
  let right = -Infinity;
  let bottom = Infinity;
  let top = -Infinity;
  for (let i = 0; i < boxes.length; i++) {
    const { x, y, halfWidth, halfHeight } = boxes[i];
    if (x - halfWidth < left) left = x - halfWidth;
    if (x + halfWidth > right) right = x + halfWidth;
    if (y - halfHeight < bottom) bottom = y - halfHeight;
    if (y + halfHeight > top) top = y + halfHeight;
  }
  return new Box((left + right) / 2, (bottom + top) / 2, (right - left) / 2, (top - bottom) / 2);
}

const byX = (a, b) => a.x - b.x;
const byY = (a, b) => a.y - b.y;

/** A bounding volume hierarchy: the boxes are halved along their longer side until one is left. */
export function buildBoxTree(boxes) {
  if (boxes.length <= 1) return boxes[0] ?? null;
  const tree = boxAround(boxes);
  tree.splitsX = tree.halfWidth >= tree.halfHeight;
  boxes.sort(tree.splitsX ? byX : byY);
  const half = boxes.length >> 1;
  tree.low = buildBoxTree(boxes.slice(0, half));
  tree.high = buildBoxTree(boxes.slice(half));
  return tree;
}

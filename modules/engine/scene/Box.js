/** An upright bounding box. */
export class Box {
  constructor(left, right, bottom, top) {
    this.left = left;
    this.right = right;
    this.bottom = bottom;
    this.top = top;
  }

  reachTo({ x, y }) {
    this.left = Math.min(this.left, x);
    this.right = Math.max(this.right, x);
    this.bottom = Math.min(this.bottom, y);
    this.top = Math.max(this.top, y);
  }

  overlaps({ left, right, bottom, top }) {
    return left <= this.right && right >= this.left && bottom <= this.top && top >= this.bottom;
  }

  holds({ x, y }) {
    return x >= this.left && x <= this.right && y >= this.bottom && y <= this.top;
  }
}

/** The box around things that each have a `box`. */
export function boxAround(things) {
  const around = new Box(Infinity, -Infinity, Infinity, -Infinity);
  for (let i = 0; i < things.length; i++) {
    const { left, right, bottom, top } = things[i].box;
    if (left < around.left) around.left = left;
    if (right > around.right) around.right = right;
    if (bottom < around.bottom) around.bottom = bottom;
    if (top > around.top) around.top = top;
  }
  return around;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

const QUARTER_TURN_COSINES = [1, 0, -1, 0];

/** Exact at right angles, so that a square bench stays square and crossed polarizers pass nothing. */
export function cosDeg(degrees) {
  const turned = degrees % 360;
  return turned % 90 === 0
    ? QUARTER_TURN_COSINES[Math.abs(turned) / 90]
    : Math.cos(turned * RADIANS_PER_DEGREE);
}

export function sinDeg(degrees) {
  const turned = degrees % 360;
  return turned % 90 === 0 ? cosDeg(turned - 90) : Math.sin(turned * RADIANS_PER_DEGREE);
}

/** The board's [x, y] of a point [u, v] in an element's own frame. */
export function toWorld({ x, y, angleDeg }, [u, v]) {
  const cos = cosDeg(angleDeg);
  const sin = sinDeg(angleDeg);
  return [x + u * cos - v * sin, y + u * sin + v * cos];
}

/** The [u, v], in an element's own frame, of a point [x, y] of the board. */
export function toLocal({ x, y, angleDeg }, [pointX, pointY]) {
  const cos = cosDeg(angleDeg);
  const sin = sinDeg(angleDeg);
  return [(pointX - x) * cos + (pointY - y) * sin, (pointY - y) * cos - (pointX - x) * sin];
}

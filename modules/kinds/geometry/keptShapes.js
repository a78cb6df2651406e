const numbersOf = (points, arcsDeg) => [].concat(...points, arcsDeg ?? []);

/**
 * `shapeFrom(points, arcsDeg)`, kept with its list of points. A free outline may have 200 curves, and
 * the tracer, each search and each drawing all ask for them. A script may change the list in place.
 */
export function keptWithPoints(shapeFrom) {
  const kept = new WeakMap();
  return (points, arcsDeg) => {
    const [numbers, last] = [numbersOf(points, arcsDeg), kept.get(points)];
    const isSame =
      last?.numbers.length === numbers.length && numbers.every((it, i) => it === last.numbers[i]);
    if (!isSame) kept.set(points, { numbers, shape: shapeFrom(points, arcsDeg) });
    return kept.get(points).shape;
  };
}

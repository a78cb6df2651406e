const { abs, min, sign } = Math;

const SAME_PLACE = 1e-11;

/** The slope at each point of the parabola through it and its neighbours, kept from overshooting. */
function steadySlopes(xs, ys) {
  const last = xs.length - 1;
  const chord = (i) => (ys[i + 1] - ys[i]) / (xs[i + 1] - xs[i]);
  if (last === 1) return [chord(0), chord(0)];
  return xs.map((x, i) => {
    const m = Math.max(1, min(last - 1, i));
    const before = chord(m - 1);
    const after = chord(m);
    const bend = (after - before) / (xs[m + 1] - xs[m - 1]);
    const slope = before + bend * (2 * x - xs[m - 1] - xs[m]);
    const steepest =
      3 * min(i === last ? Infinity : abs(chord(i)), i === 0 ? Infinity : abs(chord(i - 1)));
    const way = sign(before + after);
    return way * Math.max(0, min(steepest, way * slope));
  });
}

function intervalIn(values, value, way) {
  let low = 0;
  for (let high = values.length - 2; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (way * values[middle] <= way * value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** A smooth curve through points of rising x. Without `slopes`, y must only rise or only fall. */
export class Cubic {
  constructor(xs, ys, slopes = steadySlopes(xs, ys)) {
    this.xs = xs;
    this.ys = ys;
    this.slopes = slopes;
    this.squares = [];
    this.cubes = [];
    for (let i = 0; i + 1 < xs.length; i++) {
      const width = xs[i + 1] - xs[i];
      const chord = (ys[i + 1] - ys[i]) / width;
      this.squares.push((3 * chord - 2 * slopes[i] - slopes[i + 1]) / width);
      this.cubes.push((slopes[i] + slopes[i + 1] - 2 * chord) / width / width);
    }
  }

  intervalAt(x) {
    return intervalIn(this.xs, x, 1);
  }

  valueAt(x, i = this.intervalAt(x)) {
    const d = x - this.xs[i];
    return this.ys[i] + d * (this.slopes[i] + d * (this.squares[i] + d * this.cubes[i]));
  }

  slopeAt(x, i = this.intervalAt(x)) {
    const d = x - this.xs[i];
    return this.slopes[i] + d * (2 * this.squares[i] + 3 * d * this.cubes[i]);
  }

  /** The integral from the start of interval i. */
  areaTo(x, i) {
    const d = x - this.xs[i];
    const { ys, slopes, squares, cubes } = this;
    return d * (ys[i] + d * (slopes[i] / 2 + d * (squares[i] / 3 + (d * cubes[i]) / 4)));
  }

  /** About where a steady curve has a value, or its nearer end. Each of `steps` doubles the digits. */
  placeOf(y, steps = 0) {
    const { xs, ys } = this;
    const i = intervalIn(ys, y, sign(ys[ys.length - 1] - ys[0]));
    const within = (x) => Math.max(xs[i], min(xs[i + 1], x));
    let x = within(xs[i] + ((xs[i + 1] - xs[i]) * (y - ys[i])) / (ys[i + 1] - ys[i]));
    for (let step = 0; step < steps; step++) {
      x = within(x - ((this.valueAt(x, i) - y) / this.slopeAt(x, i) || 0));
    }
    return x;
  }
}

/** Cuts a list of places where it turns back. Each fold is a list of indices, in rising order of place. */
export function foldsOf(places) {
  const folds = [];
  let fold = [0];
  let way = 0;
  for (let i = 1; i < places.length; i++) {
    const step = places[i] - places[fold[fold.length - 1]];
    if (abs(step) < SAME_PLACE) {
      if (fold.length > 1 && abs(places[i] - places[fold.at(-2)]) >= SAME_PLACE)
        fold[fold.length - 1] = i;
      continue;
    }
    if (way * step < 0) {
      const turn = fold[fold.length - 1];
      folds.push(way < 0 ? fold.reverse() : fold);
      fold = [turn];
    }
    way = sign(step);
    fold.push(i);
  }
  if (fold.length > 1) folds.push(way < 0 ? fold.reverse() : fold);
  return folds;
}

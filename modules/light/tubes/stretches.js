/** What is kept of a strip once its rays are forgotten. */
export class Stretch {
  constructor({ way, samples }) {
    this.way = way;
    this.from = samples[0].t;
    this.to = samples[samples.length - 1].t;
  }
}

/** The stretches of t, each `[from, to]`, that go each way which ends on a surface. */
export function spansOf({ stretches }) {
  const spans = new Map();
  for (const { way, from, to } of stretches) {
    if (!spans.has(way)) spans.set(way, []);
    spans.get(way).push([from, to]);
  }
  return spans;
}

import { TRACE_LIMITS } from "../constants.js";
import { majorAxisDeg } from "../optics/polarization.js";
import { Run } from "./Run.js";
import { traceRun } from "./schedule.js";

// More than any run logs, passes that it takes back included.
const NO_PAUSE = 1 << 29;

function summarize(elements, { scene, readings, power, pruned, thinned }) {
  const hits = [];
  elements.forEach(({ id, kind }, i) => {
    if (kind === "screen" || kind === "detector")
      hits.push({ elementId: id, intensity: readings[i] });
  });
  return { hits, power: { emitted: scene.sources.length, ...power }, pruned, thinned };
}

/** `read` makes the result's own copy of the log, whose buffers then go to the next trace. */
function startTrace(elements, budget, read) {
  const run = new Run(elements, Math.floor(Math.min(budget, TRACE_LIMITS.segments)));
  const steps = traceRun(run);
  const tracer = {
    rays: null,
    advance(maxSegments = NO_PAUSE) {
      if (tracer.rays !== null) return true;
      run.pauseAt = run.log.count + Math.ceil(Math.min(maxSegments, NO_PAUSE));
      if (!steps.next().done) return false;
      tracer.rays = { ...read(run.log), ...summarize(elements, run) };
      run.release();
      return true;
    },
  };
  return tracer;
}

function finish(tracer) {
  tracer.advance();
  return tracer.rays;
}

function readSegments({ count, x1, y1, x2, y2, wavelengthNm, intensity, share, s1, s2 }) {
  const segments = new Array(count);
  for (let i = 0; i < count; i++) {
    segments[i] = {
      x1: x1[i],
      y1: y1[i],
      x2: x2[i],
      y2: y2[i],
      wavelengthNm: wavelengthNm[i],
      intensity: intensity[i],
      polAngleDeg: majorAxisDeg(s1[i], s2[i]),
      share: share[i],
    };
  }
  return { segments };
}

export const createTracer = (elements, { budget = TRACE_LIMITS.segments } = {}) =>
  startTrace(elements, budget, (log) => ({ elements, ...log.copyColumns() }));

export const traceRays = (elements, options) => finish(createTracer(elements, options));

export const trace = (elements) =>
  finish(startTrace(elements, TRACE_LIMITS.segments, readSegments));

import { sumOf } from "../../basics/index.js";
import { ENDED, TRACE_LIMITS } from "../constants.js";

const MOST_SEGMENTS = 20_000;

/** The whole tree of one ray within limits, and the account of its power. */
export function growTree(run, start, options = {}) {
  const { cutOff = TRACE_LIMITS.cutOff, bounces = TRACE_LIMITS.bounces } = options;
  const { mostSegments = MOST_SEGMENTS, hasPhase = true, stopsAt } = options;
  const segments = [];
  const power = { absorbed: 0, dropped: 0, escaped: 0, truncated: 0, stopped: 0, spread: 0 };
  run.power.absorbed = 0;
  run.power.dropped = 0;
  const waiting = run.first(start, hasPhase, cutOff).reverse();
  while (waiting.length > 0) {
    const segment = waiting.pop();
    if (segment.bounces > bounces || segments.length >= mostSegments) {
      power.truncated += segment.endIntensity;
    } else {
      segments.push(segment);
      segment.isStopped = segment.surface >= 0 && stopsAt?.(segment) === true;
      if (segment.isStopped) power.stopped += segment.endIntensity;
      else if (segment.ended === ENDED.ESCAPED) power.escaped += segment.endIntensity;
      else if (segment.ended === ENDED.BENT) power.truncated += segment.endIntensity;
      else waiting.push(...run.next(segment, cutOff).reverse());
    }
    power.spread += sumOf(segment.spread, (light) => light.power);
  }
  power.absorbed = run.power.absorbed;
  power.dropped = run.power.dropped;
  return { segments, power };
}

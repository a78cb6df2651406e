import { headingDeg, memoized } from "../basics/index.js";
import { endOf, startOf, startsGlow } from "../engine/index.js";

export const headingOf = (rays, i) => headingDeg(startOf(rays, i), endOf(rays, i));

/** The segments from the source to segment `i`, which is the last. */
export function pathTo({ parent }, i) {
  const path = [];
  for (let segment = i; segment >= 0; segment = parent[segment]) path.push(segment);
  return path.reverse();
}

const strongestBranches = memoized(({ count, parent, share, began }) => {
  const next = new Int32Array(count).fill(-1);
  for (let i = 0; i < count; i++) {
    const from = parent[i];
    if (from < 0 || startsGlow({ began }, i)) continue;
    if (next[from] < 0 || share[i] > share[next[from]]) next[from] = i;
  }
  return next;
});

/** Segment `i` and what follows it, taking the brightest branch at each face. */
export function pathFrom(rays, i) {
  const next = strongestBranches(rays);
  const path = [];
  for (let segment = i; segment >= 0; segment = next[segment]) path.push(segment);
  return path;
}

/** The segments that segment `i` gives rise to; with −1, those that leave the sources. */
export function branchesOf({ count, parent }, i) {
  const branches = [];
  for (let segment = i + 1; segment < count; segment++) {
    if (parent[segment] === i) branches.push(segment);
  }
  return branches;
}

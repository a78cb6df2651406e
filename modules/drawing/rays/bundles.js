import { BEGAN, lieTogether, startsGlow } from "../../engine/index.js";
import { bandOf } from "../colour.js";
import { FAINTEST_LEVEL } from "./exposure.js";

export const NONE = -1;

/**
 * Groups the wavelengths of one source ray for as long as they meet the same faces in the same
 * way. A bundle is named by its first segment, and `nextMember` leads on through the others.
 */
export function createBundles(rays, levels) {
  const { count, parent, source, surface, began, wave, wavelengthNm } = rays;
  const links = () => new Int32Array(count).fill(NONE);
  const leaderOf = links();
  const nextMember = links();
  const firstChild = links();
  const nextSibling = links();
  const leaders = new Int32Array(count);
  const isOfGlow = new Uint8Array(count);
  let leaderCount = 0;
  let lastRoot = NONE;
  const isMixed = rays.elements.map(({ props }) => props.wavelengthsNm?.length > 1);

  const goTogether = (a, b) =>
    surface[a] === surface[b] &&
    began[a] === began[b] &&
    wave[a] === wave[b] &&
    bandOf(wavelengthNm[a]) === bandOf(wavelengthNm[b]);

  // A source or a glow launches all the wavelengths of one ray before the next ray.
  const rootOfSameRay = (i) => (lieTogether(rays, i, lastRoot) ? lastRoot : NONE);

  function startsBundle(i) {
    leaderOf[i] = i;
    if (began[i] === BEGAN.DIFFRACTED) return true;
    const isRoot = parent[i] === NONE || startsGlow(rays, i);
    isOfGlow[i] = startsGlow(rays, i) || isOfGlow[parent[i]];
    const origin = isRoot ? NONE : leaderOf[parent[i]];
    if (!isRoot && origin === NONE) return true;
    const first = isRoot ? rootOfSameRay(i) : firstChild[origin];
    for (let leader = first; leader !== NONE; leader = nextSibling[leader]) {
      if (!goTogether(leader, i)) continue;
      leaderOf[i] = leader;
      nextMember[i] = nextMember[leader];
      nextMember[leader] = i;
      return false;
    }
    nextSibling[i] = first;
    if (isRoot) lastRoot = i;
    else firstChild[origin] = i;
    return true;
  }

  /** Adds those of a run of segments that can be seen. The runs must come in order. */
  function add(from, to) {
    for (let i = from; i < to; i++) {
      if (!(levels[i] >= FAINTEST_LEVEL)) continue;
      if (!isMixed[source[i]] || startsBundle(i)) leaders[leaderCount++] = i;
    }
  }

  return {
    add,
    close: () => ({ leaders: leaders.subarray(0, leaderCount), nextMember, isOfGlow }),
  };
}

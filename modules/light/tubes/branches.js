import { atStart, beamLike, sampleOf } from "./samples.js";

/** Gives sample i of each of the beams that leave a strip its leg, and adds any beam that is new. */
export function addBranches(beams, strip, i, legs) {
  for (let j = 0; j < legs.length; j++) {
    const leg = legs[j];
    // Neighbours nearly always list their branches in the same order.
    let k = j < beams.length && beams[j].branch === leg.branch ? j : 0;
    while (k < beams.length && beams[k].branch !== leg.branch) k++;
    if (k === beams.length) beams.push(emptyBeam(strip, leg));
    beams[k].samples[i].leg = leg;
  }
}

const withoutRay = ({ t, share, isPinned }) => sampleOf(t, share, null, isPinned);

/** A beam that leaves a strip by the branch of a `leg`, and has no rays yet. */
function emptyBeam(strip, leg) {
  const beam = beamLike(strip, null, strip.samples.map(withoutRay));
  beam.before = strip.way;
  beam.branch = leg.branch;
  beam.steps = null;
  beam.dimmest = atStart(leg) / 4;
  return beam;
}

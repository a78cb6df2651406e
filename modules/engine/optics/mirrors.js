import { Patch } from "../emitters/Patch.js";
import { isSelected, mirrorFocalMm } from "../laws/sheets.js";
import { reflect } from "./faces.js";
import { splitIntoOrders } from "./gratings.js";
import { BACK } from "./IndexSurface.js";
import { PERFECT_CONDUCTOR } from "./polarization.js";
import { focusRay } from "./sheets.js";

// A lossless splitter must put a quarter of a wave between its two outputs, or it would make power.
const SPLITTER_PHASE = Math.PI / 2;
// The part of a ruled mirror that is left between its lines. At a half, even orders would vanish.
const UNRULED_PART = 0.4;

/** Sends back the whole of the run's current ray, in the way of the mirror's mode. */
function sendBack(run, ray, hit) {
  const { mode, props } = hit.surface.part;
  if (mode === "rough") {
    if (ray.intensity > 0) run.spread(new Patch(ray, hit));
    ray.intensity = 0;
    return;
  }
  if (mode === "ideal") {
    focusRay(ray, hit, mirrorFocalMm(props.curvatureMm, hit.isFromBehind));
    hit.cos = ray.dx * hit.nx + ray.dy * hit.ny;
  }
  reflect(run, ray, hit, PERFECT_CONDUCTOR);
  if (mode === "grating") splitIntoOrders(run, hit, UNRULED_PART, BACK);
}

export function meetMirror(run, ray, hit) {
  const { mode, props } = hit.surface.part;
  const { reflectance } = props;
  if (!isSelected(props.reflectBandNm, props.invertBand, ray.wavelengthNm)) {
    if (!props.dichroic) run.absorb(ray, 0);
  } else if (props.opaqueBack || reflectance === 1 || mode === "rough" || mode === "grating") {
    run.absorb(ray, reflectance);
    sendBack(run, ray, hit);
  } else {
    const onward = run.twin.copy(ray);
    onward.dim(1 - reflectance);
    onward.delay(SPLITTER_PHASE);
    ray.dim(reflectance);
    sendBack(run, ray, hit);
    run.keepBrighter();
  }
}

import { Patch } from "../emitters/Patch.js";
import { isSelected, mirrorFocalMm } from "../laws/sheets.js";
import { reflect } from "./faces.js";
import { splitIntoOrders } from "./gratings.js";
import { BACK } from "./IndexSurface.js";
import { PERFECT_CONDUCTOR, Response } from "./polarization.js";
import { focusRay } from "./sheets.js";

// A lossless splitter must put a quarter of a wave between its two outputs, or it would make power.
const SPLITTER_PHASE = Math.PI / 2;
// The part of a ruled mirror that is left between its lines. At a half, even orders would vanish.
const UNRULED_PART = 0.4;
// Any real mirror has rp = −1 when it is grazed, or Lloyd's would show no fringes. Ours turns there
// from +1 between this cosine of incidence and half of it.
const GRAZING_COS = 0.1;

/** A splitter stays a perfect conductor, since its two outputs must keep their quarter of a wave. */
function responseOf({ reflectance, opaqueBack }, cos) {
  if (cos >= GRAZING_COS || !(opaqueBack || reflectance === 1)) return PERFECT_CONDUCTOR;
  const phase = Math.PI * Math.min(1, 2 * (1 - cos / GRAZING_COS));
  return new Response(Math.cos(phase), Math.sin(phase), -1, 0);
}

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
  reflect(run, ray, hit, responseOf(props, hit.cos));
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

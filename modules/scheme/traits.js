// What several modules ask about a whole element.

export const takesReadings = ({ kind }) => kind === "screen" || kind === "detector";

/** A body of glass, crystal or liquid that is not a lens. */
export const isBlock = ({ kind }) => kind === "medium" || kind === "prism" || kind === "crystal";

export const isCurvedMirror = ({ kind, props }) => kind === "mirror" && props.curvatureMm !== null;

export const hasOpticalAxis = (element) => element.kind === "lens" || isCurvedMirror(element);

/** Whether a source's rays take more than one path. */
export const sendsBundle = ({ props }) =>
  props.rayCount > 1 && (props.spreadDeg > 0 || props.beamWidthMm > 0);

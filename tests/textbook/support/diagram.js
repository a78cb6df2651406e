import { preset } from "../../instruments/support/bench.js";

export const object = (x, props) => preset("object", x, props);

export const lens = (x, idealFocalMm, props) =>
  preset("converging-lens", x, { id: `lens ${x}`, idealFocalMm, ...props });

/** At the origin, facing left. */
export const mirror = (focalMm, props) =>
  preset("concave-mirror", 0, { curvatureMm: -2 * focalMm, ...props });

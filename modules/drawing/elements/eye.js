import { eyeballOf } from "../../kinds/index.js";
import { polygon, polyline, polylines } from "../shapes.js";

const STEPS = 24;
/** On a long bench the eye is drawn larger than life. */
const LEAST_RADIUS_PT = 9;
// Lengths are in radii of the eyeball, from the pupil.
const CORNEA = { height: 0.62, bulge: 0.24 };
const LENS = { middle: 0.2, halfDepth: 0.17, height: 0.5 };
const SPECTACLES = { u: -0.62, height: 0.85, thin: 0.025, thick: 0.11 };

const run = (pointAt) => Array.from({ length: STEPS + 1 }, (_, i) => pointAt((2 * i) / STEPS - 1));

function spectacleOutline(powerD) {
  const { u, height, thin, thick } = SPECTACLES;
  const [middle, rim] = powerD > 0 ? [thick, thin] : [thin, thick];
  const face = (side) =>
    run((s) => [u + side * (middle + (rim - middle) * s * s), side * s * height]);
  return [...face(-1), ...face(1)];
}

/** The textbook's section: cornea, iris, lens and retina, behind any spectacles. */
export function eyeShapes({ props, pen, colors }) {
  const { radius, centreU } = eyeballOf(props);
  const [depth, height] = pen.zooms.map((zoom) =>
    Math.max(radius, pen.size(LEAST_RADIUS_PT) / zoom),
  );
  const place = (points) => points.map(([u, v]) => pen.at([u * depth, v * height]));
  const onBall = (angle, reach = 1) => [
    centreU / radius + reach * Math.cos(angle),
    reach * Math.sin(angle),
  ];
  const opening = Math.PI - Math.asin(CORNEA.height);
  const [rimU] = onBall(opening);
  const white = place(run((s) => onBall(s * opening)));
  const cornea = place(
    run((s) => [
      rimU - (rimU + CORNEA.bulge) * Math.cos((s * Math.PI) / 2) ** 0.8,
      s * CORNEA.height,
    ]),
  );
  const lens = run((s) => [
    LENS.middle + LENS.halfDepth * Math.cos(s * Math.PI),
    LENS.height * Math.sin(s * Math.PI),
  ]);
  const iris = (side) => place([[0, (side * props.lengthMm) / 2 / radius], [rimU / 2, side * 0.56]]); // prettier-ignore
  const glass = {
    fill: colors.glass,
    fillOpacity: 0.24,
    stroke: colors.glassEdge,
    strokeWidth: pen.size(1),
  };
  return [
    polygon(white, { fill: colors.paper, fillOpacity: 0.1, isLit: true }),
    polyline(place(run((s) => onBall(1.1 * s, 0.92))), {
      stroke: colors.warning,
      strokeWidth: pen.size(1.6),
    }),
    polyline(cornea, { ...glass, fillOpacity: 0.14 }),
    polygon(place(lens), glass),
    polyline(white, { stroke: colors.metal, strokeWidth: pen.size(1.7) }),
    polylines([iris(-1), iris(1)], {
      stroke: colors.sensor,
      strokeWidth: pen.size(2.6),
      cap: "butt",
    }),
    ...(props.spectaclesD === 0
      ? []
      : [polygon(place(spectacleOutline(props.spectaclesD)), glass)]),
  ];
}
